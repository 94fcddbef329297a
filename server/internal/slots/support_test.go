package slots_test

import (
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func getMarchDate(day int) types.Date {
	return types.Date{Time: time.Date(2027, time.March, day, 0, 0, 0, 0, time.UTC)}
}

func buildMove(day int) api.SlotBookingInput {
	return api.SlotBookingInput{Kind: api.SlotKindMove, Date: getMarchDate(day), Block: api.SlotBlockAm, Elevator: true}
}

func buildInspection(day int) api.SlotBookingInput {
	return api.SlotBookingInput{Kind: api.SlotKindInspection, Date: getMarchDate(day), Block: api.SlotBlockAm}
}

// requestSlot returns the path of the new request.
func requestSlot(client *testutil.Client, input api.SlotBookingInput) string {
	return "/slot-bookings/" + testutil.Decode[api.SlotBooking](client.Post("/slot-bookings", input)).ID.String()
}

func createApprovedSlot(server *testutil.Server, client *testutil.Client, input api.SlotBookingInput) string {
	path := requestSlot(client, input)
	server.NewManager().Post(path+"/approval", nil).RequireSuccess()
	return path
}

func listRequests(client *testutil.Client) []api.SlotBooking {
	return testutil.Decode[api.SlotBookingPage](client.Get("/slot-bookings")).Items
}

// getFirstDay returns the availability of 12 March, the earliest date at testutil.StartTime.
func getFirstDay(client *testutil.Client) api.SlotDay {
	return testutil.Decode[api.SlotAvailability](client.Get("/slot-availability?month=2027-03")).Days[0]
}

func listCalendar(client *testutil.Client) []api.CalendarEntry {
	return testutil.Decode[api.CalendarEntryList](client.Get("/calendar?month=2027-03")).Items
}
