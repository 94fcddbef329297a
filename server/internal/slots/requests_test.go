package slots_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestDateMustBeTwoDaysAheadInComplexTimeZone(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	midnight := time.Date(2027, time.March, 11, 0, 0, 0, 0, testutil.Seoul)

	server.SetTime(midnight.Add(-time.Second))
	server.NewResident("101", "101").Post("/slot-bookings", buildMove(12)).RequireSuccess()
	server.SetTime(midnight)
	server.NewResident("101", "102").Post("/slot-bookings", buildMove(12)).RequireProblem(http.StatusBadRequest, "slot_too_soon")
}

func TestIncomingResidentRequestIsPending(t *testing.T) {
	t.Parallel()
	incoming := testutil.NewServer(t).NewIncomingResident("101", "1203")

	requestSlot(incoming, buildInspection(20))

	assert.Equal(t, api.SlotBookingStatusPending, listRequests(incoming)[0].Status)
}

func TestMoveNeedsLadderTruckOrElevator(t *testing.T) {
	t.Parallel()
	input := buildMove(20)
	input.Elevator = false

	testutil.NewServer(t).NewResident("101", "1203").Post("/slot-bookings", input).RequireProblem(http.StatusBadRequest, "slot_equipment_mismatch")
}

func TestRepeatedRequestIsRefused(t *testing.T) {
	t.Parallel()
	resident := testutil.NewServer(t).NewResident("101", "1203")
	requestSlot(resident, buildMove(20))

	resident.Post("/slot-bookings", buildMove(20)).RequireProblem(http.StatusConflict, "slot_already_requested")
}

func TestHouseholdHasAtMostFiveUpcomingRequests(t *testing.T) {
	t.Parallel()
	resident := testutil.NewServer(t).NewResident("101", "1203")
	for day := 20; day < 25; day++ {
		requestSlot(resident, buildMove(day))
	}

	resident.Post("/slot-bookings", buildMove(25)).RequireProblem(http.StatusConflict, "too_many_slot_requests")
}

func TestApprovedMoveTakesTheBlockOfItsBuildingOnly(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	createApprovedSlot(server, server.NewResident("101", "1203"), buildMove(12))
	neighbour := server.NewResident("101", "101")

	neighbour.Post("/slot-bookings", buildMove(12)).RequireProblem(http.StatusConflict, "slot_taken")
	assert.Equal(t, []api.SlotBlock{"pm"}, getFirstDay(neighbour).Move)
	assert.Equal(t, []api.SlotBlock{"am", "pm"}, getFirstDay(server.NewResident("102", "101")).Move)
}

func TestBlockedDateTakesNoRequests(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")

	server.NewManager().Put("/slot-settings", api.SlotSettings{InspectionsPerBlock: 3, BlockedDates: []types.Date{getMarchDate(12)}}).RequireSuccess()

	resident.Post("/slot-bookings", buildMove(12)).RequireProblem(http.StatusConflict, "slot_blocked")
	assert.Empty(t, getFirstDay(resident).Inspection)
}

func TestCancellationFreesApprovedSlot(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	path := createApprovedSlot(server, resident, buildMove(12))

	resident.Post(path+"/cancellation", nil).RequireSuccess()

	assert.Len(t, getFirstDay(resident).Move, 2)
}

func TestRequestOfAnotherHouseholdOrComplexIsNotFound(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	path, otherManager := requestSlot(server.NewResident("101", "1203"), buildMove(20)), server.NewComplex().NewManager()

	server.NewResident("101", "101").Post(path+"/cancellation", nil).RequireNotFound()
	otherManager.Post(path+"/approval", nil).RequireNotFound()
	otherManager.Post(path+"/rejection", api.BookingReasonInput{Reason: "불가"}).RequireNotFound()
}

func TestMoveOutFreesFutureSlots(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	createApprovedSlot(server, resident, buildMove(12))

	server.MoveOut(resident)

	assert.Len(t, getFirstDay(server.NewResident("101", "1203")).Move, 2)
}

func TestTransferKeepsRequests(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	requestSlot(resident, buildMove(12))

	server.TransferHousehold(resident, "102", "501")

	assert.Len(t, listRequests(resident), 1)
}

func TestRetentionDeletesRequestsAfterTwoYears(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	requestSlot(server.NewResident("101", "1203"), buildMove(12))
	server.SetTime(testutil.StartTime.AddDate(2, 1, 0))

	server.RunRetention()

	assert.Zero(t, testutil.QueryValue[int](server, `SELECT count(*) FROM slot_bookings`))
}
