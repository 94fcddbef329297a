package facilities_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

// sessionStart is the Friday after testutil.StartTime.
var sessionStart = time.Date(2027, time.March, 12, 19, 0, 0, 0, testutil.Seoul)

type fixture struct {
	*testutil.Server
	manager      *testutil.Client
	resident     *testutil.Client
	facilityPath string
}

func buildFacilityInput() api.FacilityInput {
	return api.FacilityInput{Name: "필라테스", OpensDaysBefore: 30, OpensAtTime: "09:00"}
}

func newFixture(t *testing.T, input api.FacilityInput) fixture {
	server := testutil.NewServer(t)
	manager := server.NewManager()
	facility := testutil.Decode[api.Facility](manager.Post("/facilities", input))
	return fixture{Server: server, manager: manager, resident: server.NewResident("101", "1203"), facilityPath: "/facilities/" + facility.ID.String()}
}

func buildSeries(startTime time.Time, capacity int) api.SessionSeriesInput {
	return api.SessionSeriesInput{
		FirstDate: types.Date{Time: startTime}, LastDate: types.Date{Time: startTime}, Weekdays: []int{int(startTime.Weekday())},
		StartTime: startTime.Format("15:04"), DurationMinutes: 50, Capacity: capacity,
	}
}

// createSession returns the path of a new session.
func (f fixture) createSession(startTime time.Time, capacity int) string {
	f.manager.Post(f.facilityPath+"/sessions", buildSeries(startTime, capacity)).RequireSuccess()
	return "/sessions/" + testutil.QueryValue[uuid.UUID](f.Server, `SELECT id FROM facility_sessions WHERE start_at = $1`, startTime).String()
}

func (f fixture) getRoster(sessionPath string) api.SessionRoster {
	return testutil.Decode[api.SessionRoster](f.manager.Get(sessionPath))
}

func (f fixture) countBookings(status string) int {
	return testutil.QueryValue[int](f.Server, `SELECT count(*) FROM facility_bookings WHERE status = $1`, status)
}

// bookSeat returns the path of the booking.
func bookSeat(client *testutil.Client, sessionPath string) string {
	return "/bookings/" + testutil.Decode[api.BookingReceipt](client.Post(sessionPath+"/bookings", nil)).ID.String()
}

// joinWaitlist returns the path of the waiting entry.
func joinWaitlist(client *testutil.Client, sessionPath string) string {
	return "/bookings/" + testutil.Decode[api.BookingReceipt](client.Post(sessionPath+"/waitlist", nil)).ID.String()
}

func listBookings(client *testutil.Client, period string) []api.FacilityBooking {
	return testutil.Decode[api.FacilityBookingPage](client.Get("/bookings?period=" + period)).Items
}
