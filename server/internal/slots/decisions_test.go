package slots_test

import (
	"net/http"
	"testing"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/testutil"
)

func TestOneOfTwoConcurrentConflictingApprovalsSucceeds(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	managers := []*testutil.Client{server.NewManager(), server.NewManager()}
	first, second := server.NewResident("101", "101"), server.NewResident("101", "102")

	for day := 20; day < 25; day++ {
		paths := []string{requestSlot(first, buildMove(day)), requestSlot(second, buildMove(day))}

		statusCounts := testutil.CountConcurrentStatuses(2, func(index int) testutil.Response { return managers[index].Post(paths[index]+"/approval", nil) })

		assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 1}, statusCounts)
	}
}

func TestDatabaseRefusesSecondApprovedMove(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	requestSlot(server.NewResident("101", "101"), buildMove(20))
	requestSlot(server.NewResident("101", "102"), buildMove(20))

	_, err := server.Services.Pool.Exec(t.Context(), `UPDATE slot_bookings SET status = 'approved'`)

	assert.True(t, postgres.IsViolation(err, "slot_bookings_one_approved_move"), "error: %v", err)
}

func TestConcurrentApprovalsRespectInspectionsPerBlock(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	manager.Put("/slot-settings", api.SlotSettings{InspectionsPerBlock: 2, BlockedDates: []types.Date{}}).RequireSuccess()
	var paths []string
	for _, resident := range server.NewResidentBatch(6) {
		paths = append(paths, requestSlot(resident, buildInspection(20)))
	}

	statusCounts := testutil.CountConcurrentStatuses(len(paths), func(index int) testutil.Response { return manager.Post(paths[index]+"/approval", nil) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 2, http.StatusConflict: 4}, statusCounts)
}

func TestQueueShowsCompetitorsAndThenTheConflict(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, path := server.NewManager(), requestSlot(server.NewResident("101", "101"), buildMove(20))
	requestSlot(server.NewResident("101", "102"), buildMove(20))
	getFirstPending := func() api.SlotQueueItem {
		return testutil.Decode[api.SlotQueuePage](manager.Get("/slot-queue?status=pending")).Items[0]
	}
	assert.Equal(t, 1, getFirstPending().CompetingCount)

	manager.Post(path+"/approval", nil).RequireSuccess()

	assert.Equal(t, new(api.SlotQueueItemConflictTaken), getFirstPending().Conflict)
}

func TestEachDecisionNotifiesHousehold(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	path := createApprovedSlot(server, resident, buildMove(20))

	server.NewManager().Post(path+"/rejection", api.BookingReasonInput{Reason: "승강기 점검"}).RequireSuccess()

	assert.Equal(t, []string{"/moves", "/moves"}, resident.ListNotificationLinks())
	assert.Equal(t, new("승강기 점검"), listRequests(resident)[0].RejectionReason)
}

func TestCancelledRequestCannotBeApproved(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	path := requestSlot(resident, buildMove(20))
	resident.Post(path+"/cancellation", nil).RequireSuccess()

	server.NewManager().Post(path+"/approval", nil).RequireProblem(http.StatusConflict, "slot_already_decided")
}

func TestApprovedMoveAppearsOnItsBuildingsCalendarWithoutUnit(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	createApprovedSlot(server, resident, buildMove(20))

	entries := listCalendar(server.NewResident("101", "101"))

	require.Len(t, entries, 1)
	expected := api.CalendarEntry{ID: entries[0].ID, Kind: api.CalendarEntryKindElevator, Date: getMarchDate(20), Block: new(api.CalendarEntryBlockAm)}
	assert.Equal(t, expected, entries[0])
	assert.Equal(t, api.CalendarEntryKindMove, listCalendar(resident)[0].Kind)
	assert.Empty(t, listCalendar(server.NewResident("102", "101")))
	assert.Empty(t, listCalendar(server.NewApplicant("101", "102")))
}

func TestConsoleCountsPendingRequests(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	requestSlot(server.NewResident("101", "1203"), buildMove(20))

	counts := map[string]int{}
	for _, queue := range testutil.Decode[api.Home](server.NewManager().Get("/home")).Queues {
		counts[queue.Name] = queue.Count
	}

	assert.Equal(t, 1, counts["slotApprovals"])
}

func TestQueueOmitsPastDates(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	requestSlot(resident, buildMove(12))
	requestSlot(resident, buildMove(13))

	server.SetTime(getMarchDate(13).Time)

	items := testutil.Decode[api.SlotQueuePage](server.NewManager().Get("/slot-queue?status=pending")).Items
	require.Len(t, items, 1)
	assert.Equal(t, getMarchDate(13), items[0].Booking.Date)
}

func TestManagersCalendarEntryLinksToQueue(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	createApprovedSlot(server, server.NewResident("101", "1203"), buildMove(20))

	assert.Equal(t, new("/manager/moves"), listCalendar(server.NewManager())[0].Link)
}
