package moveout_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/testutil"
)

// startOfThirdDay is when a move-out three days after StartTime takes effect.
var startOfThirdDay = time.Date(2027, time.March, 13, 0, 0, 0, 0, testutil.Seoul)

func TestDatedMoveOutEndsAccessAtLocalMidnightWithoutTask(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	server.NewManager().Post(buildHouseholdPath(resident, "move-out"), buildMoveOutInput(3)).RequireSuccess()

	server.SetTime(startOfThirdDay.Add(-time.Second))
	assert.Equal(t, api.AccessResident, getAccess(resident))
	server.SetTime(startOfThirdDay)
	assert.Equal(t, api.AccessUser, getAccess(resident))
}

func TestSettlementTaskRunsHooksOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident, ended := server.NewResident("101", "1203"), recordEndedHouseholds(server)
	server.NewManager().Post(buildHouseholdPath(resident, "move-out"), buildMoveOutInput(3)).RequireSuccess()
	server.SetTime(startOfThirdDay)

	server.RunDueTasks()
	server.RunDueTasks()

	assert.Equal(t, []backend.EndedHousehold{{ComplexID: server.ComplexID, HouseholdID: resident.HouseholdID, UnitID: resident.UnitID}}, *ended)
}

func TestCancelMoveOutKeepsOnlyEarlierEndOfOneMember(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, owner, child := server.NewManager(), server.NewResident("101", "1203"), server.NewResident("101", "1203")
	manager.Post(buildMemberPath(child), buildMoveOutInput(2)).RequireSuccess()
	manager.Post(buildHouseholdPath(owner, "move-out"), buildMoveOutInput(3)).RequireSuccess()

	manager.Delete(buildHouseholdPath(owner, "move-out")).RequireSuccess()

	server.SetTime(startOfThirdDay)
	server.RunDueTasks()
	assert.Equal(t, api.AccessResident, getAccess(owner))
	assert.Equal(t, api.AccessUser, getAccess(child))
}

func TestCancelMemberMoveOutKeepsAccess(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, resident := server.NewManager(), server.NewResident("101", "1203")
	manager.Post(buildMemberPath(resident), buildMoveOutInput(3)).RequireSuccess()

	manager.Delete(buildMemberPath(resident)).RequireSuccess()

	server.SetTime(startOfThirdDay)
	assert.Equal(t, api.AccessResident, getAccess(resident))
}

func TestMoveOutRejectsPastDate(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	response := server.NewManager().Post(buildHouseholdPath(server.NewResident("101", "1203"), "move-out"), buildMoveOutInput(-1))

	response.RequireProblem(http.StatusBadRequest, "invalid_move_out_date")
}

func TestMoveOutRejectsDateAfterNextMoveIn(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	server.NewIncomingResident("101", "1203")

	response := server.NewManager().Post(buildHouseholdPath(resident, "move-out"), buildMoveOutInput(31))

	response.RequireProblem(http.StatusConflict, "next_household_scheduled")
}

func TestLateTaskAppliesMoveOutAndLaterMoveIn(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident, incoming := server.NewResident("101", "1203"), server.NewIncomingResident("101", "1203")
	server.NewManager().Post(buildHouseholdPath(resident, "move-out"), buildMoveOutInput(3)).RequireSuccess()
	server.SetTime(testutil.StartTime.AddDate(0, 0, 31))

	server.RunDueTasks()

	assert.Equal(t, incoming.HouseholdID, server.NewResident("101", "1203").HouseholdID)
}

func TestEndingIncomingHouseholdKeepsCurrentOne(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident, incoming := server.NewResident("101", "1203"), server.NewIncomingResident("101", "1203")

	server.MoveOut(incoming)

	assert.Equal(t, api.AccessUser, getAccess(incoming))
	assert.Equal(t, api.AccessResident, getAccess(resident))
}
