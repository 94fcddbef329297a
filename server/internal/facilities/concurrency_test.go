package facilities_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/platform/live"
	"madang/server/internal/platform/principal"
	"madang/server/internal/testutil"
)

func TestTwoThousandConcurrentAttemptsFillExactlyTheCapacity(t *testing.T) {
	f := newFixture(t, buildFacilityInput())
	session, residents := f.createSession(sessionStart, 100), f.NewResidentBatch(2000)

	statusCounts := testutil.CountConcurrentStatuses(len(residents), func(index int) testutil.Response {
		return residents[index].Post(session+"/bookings", nil)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 100, http.StatusConflict: 1900}, statusCounts)
	assert.Equal(t, 100, f.countBookings("booked"))
	assert.Equal(t, 100, f.getRoster(session).Session.BookedCount)
}

func TestConcurrentBookingsCancellationsAndPromotionsKeepTheCapacity(t *testing.T) {
	f := newFixture(t, buildFacilityInput())
	session, residents := f.createSession(sessionStart, 100), f.NewResidentBatch(2000)
	// Of every 20 residents, the first holds a seat and cancels it, and the next two join the waiting list.
	bookings := map[int]string{}
	for index := 0; index < len(residents); index += 20 {
		bookings[index] = bookSeat(residents[index], session)
	}

	statusCounts := testutil.CountConcurrentStatuses(len(residents), func(index int) testutil.Response {
		switch index % 20 {
		case 0:
			return residents[index].Post(bookings[index]+"/cancellation", nil)
		case 1, 2:
			return residents[index].Post(session+"/waitlist", nil)
		default:
			return residents[index].Post(session+"/bookings", nil)
		}
	})

	counts := f.getRoster(session).Session
	assert.Equal(t, 100, statusCounts[http.StatusNoContent])
	assert.Equal(t, 1900, statusCounts[http.StatusCreated]+statusCounts[http.StatusConflict])
	assert.Equal(t, 100, f.countBookings("booked"))
	assert.Equal(t, 100, counts.BookedCount)
	assert.Equal(t, statusCounts[http.StatusCreated]-100, f.countBookings("waiting"))
	assert.Equal(t, f.countBookings("waiting"), counts.WaitingCount)
}

func TestConcurrentRepeatsOfOneUserAllReturnTheLastSeat(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 1)

	statusCounts := testutil.CountConcurrentStatuses(20, func(int) testutil.Response { return f.resident.Post(session+"/bookings", nil) })

	assert.Equal(t, map[int]int{http.StatusCreated: 20}, statusCounts)
	assert.Equal(t, 1, f.countBookings("booked"))
}

func TestConcurrentBookingsOfDifferentSessionsRespectWeeklyLimit(t *testing.T) {
	t.Parallel()
	f := newLimitedFixture(t, 2)
	sessions := make([]string, 12)
	for index := range sessions {
		sessions[index] = f.createSession(sessionStart.Add(time.Duration(index)*time.Hour), 10)
	}

	statusCounts := testutil.CountConcurrentStatuses(len(sessions), func(index int) testutil.Response {
		return f.resident.Post(sessions[index]+"/bookings", nil)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusConflict: 10}, statusCounts)
}

func TestBurstOfBookingsPublishesOneEventAndOneAfterTheInterval(t *testing.T) {
	t.Parallel()
	f := newFixture(t, buildFacilityInput())
	session := f.createSession(sessionStart, 100)
	socket := f.resident.OpenSocket()
	for _, neighbour := range f.NewResidentBatch(20) {
		bookSeat(neighbour, session)
	}

	f.Services.Live.Publish(principal.Audience{ComplexID: f.ComplexID}, live.Event{Topic: "sentinel"})
	assert.Equal(t, []testutil.LiveEvent{{Topic: "sessions"}, {Topic: "sentinel"}}, socket.ReadEventsThrough("sentinel"))
	f.Clock.Advance(time.Second)
	socket.WaitForEvent("sessions")
}
