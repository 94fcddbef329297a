package facilities_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestBookSessionRejectsFullSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 10)
	for _, neighbour := range f.NewResidentBatch(10) {
		bookSeat(neighbour, session)
	}

	problem := f.resident.Post(session+"/bookings", nil).RequireProblem(http.StatusConflict, "session_full")

	assert.Equal(t, "Full", problem.Title)
	assert.Equal(t, 10, f.getRoster(session).Session.BookedCount)
}

func TestRepeatedRequestReturnsSameBookingOfFullSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 1)

	firstBooking, secondBooking := bookSeat(f.resident, session), bookSeat(f.resident, session)

	assert.Equal(t, firstBooking, secondBooking)
}

func TestBookSessionRejectsStartedSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 10)
	f.SetTime(sessionStart)

	f.resident.Post(session+"/bookings", nil).RequireProblem(http.StatusConflict, "session_started")
}

func TestBookingOpensAtLocalTimeOfFacility(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.FacilityInput{Name: "요가", OpensDaysBefore: 1, OpensAtTime: "09:00"})
	session := f.createSession(sessionStart, 10)
	openTime := time.Date(2027, time.March, 11, 9, 0, 0, 0, testutil.Seoul)

	f.SetTime(openTime.Add(-time.Second))
	f.resident.Post(session+"/bookings", nil).RequireProblem(http.StatusConflict, "booking_not_open")
	f.SetTime(openTime)
	f.resident.Post(session+"/bookings", nil).RequireSuccess()
}

func newLimitedFixture(t *testing.T, weeklyLimit int) fixture {
	input := buildFacilityInput()
	input.WeeklyLimit = &weeklyLimit
	return newFixture(t, input)
}

func TestWeeklyLimitCountsWholeHouseholdUntilSaturday(t *testing.T) {
	t.Parallel()
	f := newLimitedFixture(t, 1)
	bookSeat(f.resident, f.createSession(sessionStart, 10))
	saturday, sunday := f.createSession(sessionStart.AddDate(0, 0, 1), 10), f.createSession(sessionStart.AddDate(0, 0, 2), 10)
	spouse := f.NewResident("101", "1203")

	spouse.Post(saturday+"/bookings", nil).RequireProblem(http.StatusConflict, "weekly_limit_reached")
	spouse.Post(sunday+"/bookings", nil).RequireSuccess()
}

func TestCancelledBookingDoesNotCountTowardsWeeklyLimit(t *testing.T) {
	t.Parallel()
	f := newLimitedFixture(t, 1)
	session := f.createSession(sessionStart, 10)
	f.resident.Post(bookSeat(f.resident, session)+"/cancellation", nil).RequireSuccess()

	f.resident.Post(session+"/bookings", nil).RequireSuccess()
}

func TestCancellationIsAllowedExactlyTwoHoursBeforeStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 10)
	booking := bookSeat(f.resident, session)
	f.SetTime(sessionStart.Add(-2 * time.Hour))

	f.resident.Post(booking+"/cancellation", nil).RequireSuccess()

	assert.Zero(t, f.getRoster(session).Session.BookedCount)
}

func TestCancellationIsRefusedOneSecondAfterDeadline(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	booking := bookSeat(f.resident, f.createSession(sessionStart, 10))
	f.SetTime(sessionStart.Add(-2*time.Hour + time.Second))

	f.resident.Post(booking+"/cancellation", nil).RequireProblem(http.StatusConflict, "cancellation_closed")
}

func TestRepeatedCancellationFreesOneSeat(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 10)
	bookSeat(f.NewResident("102", "101"), session)
	booking := bookSeat(f.resident, session)

	f.resident.Post(booking+"/cancellation", nil).RequireSuccess()
	f.resident.Post(booking+"/cancellation", nil).RequireSuccess()

	assert.Equal(t, 1, f.getRoster(session).Session.BookedCount)
}

func TestCancellationPromotesAndNotifiesFirstWaitingPerson(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 1)
	booking, first, second := bookSeat(f.resident, session), f.NewResident("102", "101"), f.NewResident("102", "102")
	joinWaitlist(first, session)
	joinWaitlist(second, session)

	f.resident.Post(booking+"/cancellation", nil).RequireSuccess()

	assert.Equal(t, api.FacilityBookingStatusBooked, listBookings(first, "upcoming")[0].Status)
	assert.Equal(t, []string{"/facilities?tab=history"}, first.ListNotificationLinks())
	assert.Equal(t, new(1), listBookings(second, "upcoming")[0].WaitlistPosition)
	assert.Empty(t, second.ListNotificationLinks())
}

func TestWaitingEntryExpiresAtStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 1)
	bookSeat(f.NewResident("102", "101"), session)
	joinWaitlist(f.resident, session)

	f.SetTime(sessionStart)

	assert.Equal(t, api.FacilityBookingStatusExpired, listBookings(f.resident, "past")[0].Status)
}

func TestSessionListShowsOnlyCallersBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	bookSeat(f.resident, f.createSession(sessionStart, 10))
	path := f.facilityPath + "/sessions?firstDate=2027-03-07"

	assert.NotNil(t, testutil.Decode[api.FacilitySessionList](f.resident.Get(path)).Items[0].Booking)
	assert.Nil(t, testutil.Decode[api.FacilitySessionList](f.NewResident("102", "101").Get(path)).Items[0].Booking)
}

func TestBookingOfAnotherResidentIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	booking := bookSeat(f.resident, f.createSession(sessionStart, 10))

	f.NewResident("102", "101").Post(booking+"/cancellation", nil).RequireNotFound()
	f.NewResident("101", "1203").Post(booking+"/cancellation", nil).RequireNotFound()
}

func TestIdentifiersOfAnotherComplexAreNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 10)
	booking, other := bookSeat(f.resident, session), f.NewComplex()
	resident, manager := other.NewResident("101", "1203"), other.NewManager()

	for _, response := range []testutil.Response{
		resident.Get(f.facilityPath),
		resident.Get(f.facilityPath + "/sessions?firstDate=2027-03-07"),
		resident.Post(session+"/bookings", nil),
		resident.Post(session+"/waitlist", nil),
		manager.Put(f.facilityPath, buildFacilityInput()),
		manager.Delete(f.facilityPath),
		manager.Post(f.facilityPath+"/sessions", buildSeries(sessionStart, 5)),
		manager.Get(session),
		manager.Put(session+"/capacity", api.SessionCapacityInput{Capacity: 5}),
		manager.Post(session+"/cancellation", api.BookingReasonInput{Reason: "휴강"}),
		manager.Post(session+"/office-bookings", api.OfficeBookingInput{Building: "101", Number: "101"}),
		manager.Post(booking+"/cancellation", nil),
		manager.Put(booking+"/attendance", api.BookingAttendanceInput{Status: "attended"}),
	} {
		response.RequireNotFound()
	}
}
