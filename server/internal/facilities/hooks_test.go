package facilities_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestReminderIsSentOnceAtItsTime(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ startTime, reminderTime time.Time }{
		"three hours before an evening session": {sessionStart, sessionStart.Add(-3 * time.Hour)},
		"at 20:00 before a 07:00 session":       {sessionStart.Add(-12 * time.Hour), sessionStart.Add(-23 * time.Hour)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, buildFacilityInput())
			bookSeat(f.resident, f.createSession(testCase.startTime, 5))
			f.SetTime(testCase.reminderTime.Add(-time.Second))
			f.RunDueTasks()
			require.Empty(t, f.resident.ListNotificationLinks())

			f.SetTime(testCase.reminderTime)
			f.RunDueTasks()

			assert.Len(t, f.resident.ListNotificationLinks(), 1)
		})
	}
}

func TestCalendarShowsBookingOnItsLocalDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	bookSeat(f.resident, f.createSession(time.Date(2027, time.April, 1, 6, 0, 0, 0, testutil.Seoul), 5))

	entries := testutil.Decode[api.CalendarEntryList](f.resident.Get("/calendar?month=2027-04")).Items

	require.Len(t, entries, 1)
	assert.Equal(t, "2027-04-01", entries[0].Date.String())
}

func TestLeavingResidentPassesSeatToWaitingList(t *testing.T) {
	t.Parallel()
	for name, removeResident := range map[string]func(fixture){
		"move-out":         func(f fixture) { f.MoveOut(f.resident) },
		"membership end":   func(f fixture) { f.EndMembership(f.resident) },
		"account deletion": func(f fixture) { f.resident.DeleteAccount(false) },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, buildFacilityInput())
			session, waiting := f.createSession(sessionStart, 1), f.NewResident("102", "101")
			bookSeat(f.resident, session)
			joinWaitlist(waiting, session)

			removeResident(f)

			assert.Equal(t, api.FacilityBookingStatusBooked, listBookings(waiting, "upcoming")[0].Status)
		})
	}
}

func TestPastBookingOfFormerResidentIsNotAnOfficeBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 1)
	bookSeat(f.resident, session)
	f.SetTime(sessionStart.Add(time.Hour))

	f.EndMembership(f.resident)

	attendee := f.getRoster(session).Attendees[0]
	assert.Nil(t, attendee.Name)
	assert.False(t, attendee.ByOffice)
}

func TestMoveOutReleasesOfficeBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 1)
	f.manager.Post(session+"/office-bookings", api.OfficeBookingInput{Building: "101", Number: "1203"}).RequireSuccess()

	f.MoveOut(f.resident)

	assert.Zero(t, f.getRoster(session).Session.BookedCount)
}

func TestTransferKeepsBookings(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	bookSeat(f.resident, f.createSession(sessionStart, 1))

	f.TransferHousehold(f.resident, "102", "501")

	assert.Len(t, listBookings(f.resident, "upcoming"), 1)
}

func TestRetentionDeletesBookingsAfterTwoYears(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	bookSeat(f.resident, f.createSession(sessionStart, 1))
	f.SetTime(sessionStart.AddDate(2, 0, 1))

	f.RunRetention()

	assert.Zero(t, f.countBookings("booked"))
}
