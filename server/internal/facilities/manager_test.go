package facilities_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestSeriesCreatesChosenWeekdaysAndSkipsOverlaps(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	f.createSession(sessionStart.Add(30*time.Minute), 10)
	series := buildSeries(sessionStart, 10)
	series.Weekdays, series.LastDate = []int{1, 5}, types.Date{Time: sessionStart.AddDate(0, 0, 14)}

	result := testutil.Decode[api.SessionSeriesResult](f.manager.Post(f.facilityPath+"/sessions", series))

	assert.Equal(t, api.SessionSeriesResult{CreatedCount: 4, SkippedCount: 1}, result)
}

func TestSeriesRejectsDatesOutOfRange(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())

	for _, startTime := range []time.Time{sessionStart.AddDate(0, 0, -3), sessionStart.AddDate(2, 0, 0)} {
		f.manager.Post(f.facilityPath+"/sessions", buildSeries(startTime, 10)).RequireProblem(http.StatusBadRequest, "session_date_out_of_range")
	}
}

func TestFacilityPhotoIsReadableByResidents(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	input := buildFacilityInput()
	input.PhotoURL = new(f.manager.UploadPhoto())
	f.manager.Put(f.facilityPath, input).RequireSuccess()

	facility := testutil.Decode[api.Facility](f.resident.Get(f.facilityPath))

	f.resident.Get(*facility.PhotoURL).RequireSuccess()
}

func TestCapacityCannotFallBelowBookedCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 5)
	bookSeat(f.resident, session)
	bookSeat(f.NewResident("102", "101"), session)

	f.manager.Put(session+"/capacity", api.SessionCapacityInput{Capacity: 1}).RequireProblem(http.StatusBadRequest, "capacity_below_booked")
	f.manager.Put(session+"/capacity", api.SessionCapacityInput{Capacity: 2}).RequireSuccess()
}

func TestAddedCapacityGoesToWaitingList(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 1)
	for _, neighbour := range f.NewResidentBatch(4) {
		joinWaitlist(neighbour, session)
	}

	f.manager.Put(session+"/capacity", api.SessionCapacityInput{Capacity: 3}).RequireSuccess()

	counts := f.getRoster(session).Session
	assert.Equal(t, []int{3, 1}, []int{counts.BookedCount, counts.WaitingCount})
}

func TestCancelledSessionNotifiesBookedAndWaitingResidents(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session, waiting, uninvolved := f.createSession(sessionStart, 1), f.NewResident("102", "101"), f.NewResident("102", "102")
	bookSeat(f.resident, session)
	joinWaitlist(waiting, session)

	f.manager.Post(session+"/cancellation", api.BookingReasonInput{Reason: "강사 사정"}).RequireSuccess()

	assert.Equal(t, new("강사 사정"), listBookings(f.resident, "upcoming")[0].CancellationReason)
	assert.Len(t, f.resident.ListNotificationLinks(), 1)
	assert.Len(t, waiting.ListNotificationLinks(), 1)
	assert.Empty(t, uninvolved.ListNotificationLinks())
}

func TestCancelledSessionCannotBeBooked(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 1)
	f.manager.Post(session+"/cancellation", api.BookingReasonInput{Reason: "강사 사정"}).RequireSuccess()

	f.resident.Post(session+"/bookings", nil).RequireProblem(http.StatusConflict, "session_cancelled")
}

func TestOfficeBookingAppearsInHouseholdHistory(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 5)

	f.manager.Post(session+"/office-bookings", api.OfficeBookingInput{Building: "101동", Number: "1203호"}).RequireSuccess()

	assert.True(t, listBookings(f.resident, "upcoming")[0].ByOffice)
	assert.Len(t, f.resident.ListNotificationLinks(), 1)
}

func TestAttendanceIsRecordedFromThirtyMinutesBeforeStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 5)
	path, input := bookSeat(f.resident, session)+"/attendance", api.BookingAttendanceInput{Status: "noShow"}
	f.manager.Put(path, input).RequireProblem(http.StatusConflict, "attendance_not_open")
	f.SetTime(sessionStart.Add(-30 * time.Minute))

	f.manager.Put(path, input).RequireSuccess()

	assert.Equal(t, api.FacilityBookingStatusNoShow, f.getRoster(session).Attendees[0].Status)
}

func TestFacilityIsDeletedOnlyWithoutUpcomingBookings(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	bookSeat(f.resident, f.createSession(sessionStart, 5))
	f.manager.Delete(f.facilityPath).RequireProblem(http.StatusConflict, "facility_has_bookings")
	f.SetTime(sessionStart)

	f.manager.Delete(f.facilityPath).RequireSuccess()

	assert.Empty(t, testutil.Decode[api.FacilityList](f.resident.Get("/facilities")).Items)
	assert.Len(t, listBookings(f.resident, "past"), 1)
}
