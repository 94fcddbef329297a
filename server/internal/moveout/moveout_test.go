package moveout_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func getAccess(client *testutil.Client) api.Access {
	return testutil.Decode[api.Profile](client.Get("/me")).Access
}

func buildHouseholdPath(resident *testutil.Client, action string) string {
	return "/households/" + resident.HouseholdID.String() + "/" + action
}

func buildMemberPath(resident *testutil.Client) string {
	return "/members/" + resident.MembershipID.String() + "/move-out"
}

func buildMoveOutInput(dayCount int) api.MoveOutInput {
	return api.MoveOutInput{Date: &types.Date{Time: testutil.StartTime.AddDate(0, 0, dayCount)}}
}

func recordEndedHouseholds(server *testutil.Server) *[]backend.EndedHousehold {
	var ended []backend.EndedHousehold
	hooks := server.Services.Hooks
	hooks.HouseholdEnd = append(hooks.HouseholdEnd, func(_ context.Context, _ pgx.Tx, household backend.EndedHousehold) error {
		ended = append(ended, household)
		return nil
	})
	return &ended
}

func TestMoveOutRefusesOldAccessTokenOfEveryMember(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	owner, spouse := server.NewResident("101", "1203"), server.NewResident("101", "1203")
	tokens := []string{owner.GetToken(), spouse.GetToken()}

	server.MoveOut(owner)

	for _, token := range tokens {
		server.NewClientWithToken(token).Get("/home").RequireProblem(http.StatusForbidden, "verification_required")
	}
}

func TestMoveOutClosesOpenSocketOnAnotherReplica(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	socket := resident.ConnectTo(server.StartReplica()).OpenSocket()

	server.MoveOut(resident)

	socket.RequireAccessClosed()
}

func TestMoveOutStartsNewHousehold(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")

	server.MoveOut(resident)

	assert.NotEqual(t, resident.HouseholdID, server.NewResident("101", "1203").HouseholdID)
}

func TestMoveOutChangesNothingWhenHookFails(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	hooks := server.Services.Hooks
	hooks.HouseholdEnd = append(hooks.HouseholdEnd, func(context.Context, pgx.Tx, backend.EndedHousehold) error { return errors.New("hook failure") })

	response := server.NewManager().Post(buildHouseholdPath(resident, "move-out"), api.MoveOutInput{})

	require.Equal(t, http.StatusInternalServerError, response.Status)
	assert.Equal(t, api.AccessResident, getAccess(resident))
}

func TestMoveOutOperationsHideAnotherComplex(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident, guard, manager := server.NewResident("101", "1203"), server.NewGuard(), server.NewComplex().NewManager()

	manager.Post(buildHouseholdPath(resident, "move-out"), api.MoveOutInput{}).RequireNotFound()
	manager.Delete(buildHouseholdPath(resident, "move-out")).RequireNotFound()
	manager.Post(buildHouseholdPath(resident, "transfer"), api.HouseholdTransferInput{Building: "102", Number: "101"}).RequireNotFound()
	manager.Post(buildMemberPath(resident), api.MoveOutInput{}).RequireNotFound()
	manager.Delete(buildMemberPath(resident)).RequireNotFound()
	manager.Delete("/staff/" + guard.MembershipID.String()).RequireNotFound()
}

func TestEndMembershipKeepsOtherMembers(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	leaving, remaining := server.NewResident("101", "1203"), server.NewResident("101", "1203")

	server.EndMembership(leaving)

	assert.Equal(t, api.AccessUser, getAccess(leaving))
	assert.Equal(t, api.AccessResident, getAccess(remaining))
}

func TestResidentEndsOnlyOwnMembership(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	leaving, remaining := server.NewResident("101", "1203"), server.NewResident("101", "1203")

	leaving.Post("/me/move-out", nil).RequireSuccess()

	assert.Equal(t, api.AccessUser, getAccess(leaving))
	assert.Equal(t, api.AccessResident, getAccess(remaining))
}

func TestTransferKeepsMembershipInNewUnit(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")

	server.TransferHousehold(resident, "102동", "501호")

	profile := testutil.Decode[api.Profile](resident.Get("/me"))
	assert.Equal(t, api.AccessResident, profile.Access)
	assert.Equal(t, &api.UnitAddress{Building: "102", Number: "501"}, profile.Membership.Unit)
}

func TestTransferPassesSuccessorToHooks(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident, ended := server.NewResident("101", "1203"), recordEndedHouseholds(server)
	expected := backend.EndedHousehold{ComplexID: server.ComplexID, HouseholdID: resident.HouseholdID, UnitID: resident.UnitID}

	server.TransferHousehold(resident, "102", "501")

	expected.SuccessorID = &resident.HouseholdID
	assert.Contains(t, *ended, expected)
}

func TestTransferRejectsOccupiedUnit(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	server.NewResident("102", "501")

	response := server.NewManager().Post(buildHouseholdPath(resident, "transfer"), api.HouseholdTransferInput{Building: "102", Number: "501"})

	response.RequireProblem(http.StatusConflict, "unit_occupied")
}

func TestRemoveStaffEndsGuardAccess(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guard := server.NewGuard()

	server.EndMembership(guard)

	assert.Equal(t, api.AccessUser, getAccess(guard))
}

func TestRemoveStaffRejectsLastManager(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()

	manager.Delete("/staff/"+manager.MembershipID.String()).RequireProblem(http.StatusConflict, "last_manager")
}

func TestConcurrentRemovalsKeepOneManager(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	first, second := server.NewManager(), server.NewManager()
	statuses := make(chan int)

	for manager, removedID := range map[*testutil.Client]uuid.UUID{first: second.MembershipID, second: first.MembershipID} {
		go func() { statuses <- manager.Delete("/staff/" + removedID.String()).Status }()
	}

	assert.Contains(t, []int{<-statuses, <-statuses}, http.StatusNoContent)
	assert.ElementsMatch(t, []api.Access{api.AccessManager, api.AccessUser}, []api.Access{getAccess(first), getAccess(second)})
}
