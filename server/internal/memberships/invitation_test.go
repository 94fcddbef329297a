package memberships_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func inviteBuilding(manager *testutil.Client, building string) []api.HouseholdInvitation {
	return testutil.Decode[api.HouseholdInvitationBatch](manager.Post("/building-invitations", api.BuildingInvitationInput{Building: building})).Items
}

func inviteHousehold(manager, member *testutil.Client) string {
	return testutil.Decode[api.HouseholdInvitationBatch](manager.Post("/households/"+member.HouseholdID.String()+"/invitation", nil)).Items[0].Code
}

func redeemCode(user *testutil.Client, code string) testutil.Response {
	return user.Post("/me/invitation", api.InvitationRedemption{Code: code, Name: "김새봄", Phone: "010-0000-0001", Relation: new(api.MemberRelationOwner)})
}

func requireInvalidCode(server *testutil.Server, code string) {
	redeemCode(server.NewUser(), code).RequireProblem(http.StatusBadRequest, "invalid_invitation")
}

func TestInviteBuildingOmitsRegisteredHouseholds(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.NewResident("101", "101")

	invitations := inviteBuilding(server.NewManager(), "101동")

	require.Len(t, invitations, 35)
	assert.Equal(t, api.UnitAddress{Building: "101", Number: "102"}, invitations[0].Unit)
}

func TestHouseholdCodeAsTypedVerifiesAtOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	invitation, applicant := inviteBuilding(server.NewManager(), "101")[0], server.NewApplicant("102", "501")

	redeemCode(applicant, strings.ToLower(strings.ReplaceAll(invitation.Code, "-", " "))).RequireSuccess()

	profile := getProfile(applicant)
	assert.Equal(t, api.AccessResident, profile.Access)
	assert.Equal(t, &invitation.Unit, profile.Membership.Unit)
}

func TestConcurrentRedemptionsAdmitOneUser(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code, statuses := inviteBuilding(server.NewManager(), "101")[0].Code, make(chan int)

	for _, user := range []*testutil.Client{server.NewUser(), server.NewUser(), server.NewUser()} {
		go func() { statuses <- redeemCode(user, code).Status }()
	}

	assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusBadRequest, http.StatusBadRequest}, []int{<-statuses, <-statuses, <-statuses})
}

func TestHouseholdCodeExpiresAfter30Days(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code := inviteBuilding(server.NewManager(), "101")[0].Code

	server.SetTime(testutil.StartTime.AddDate(0, 0, 30))

	requireInvalidCode(server, code)
}

func TestNewCodeReplacesUnusedOne(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	code := inviteBuilding(manager, "101")[0].Code

	inviteBuilding(manager, "101")

	requireInvalidCode(server, code)
}

func TestMoveOutRevokesHouseholdCode(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	code := inviteHousehold(server.NewManager(), resident)

	server.MoveOut(resident)

	requireInvalidCode(server, code)
}

func TestCodeOfIncomingHouseholdGrantsIncomingAccess(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code, user := inviteHousehold(server.NewManager(), server.NewIncomingResident("101", "1203")), server.NewUser()

	redeemCode(user, code).RequireSuccess()

	assert.Equal(t, api.AccessIncoming, getProfile(user).Access)
}

func TestRefusedRedemptionLeavesCodeUnused(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code := inviteBuilding(server.NewManager(), "101")[0].Code

	redeemCode(server.NewResident("102", "101"), code).RequireProblem(http.StatusConflict, "membership_exists")

	redeemCode(server.NewUser(), code).RequireSuccess()
}

func TestEleventhGuessIsRateLimited(t *testing.T) {
	t.Parallel()
	user := testutil.NewServer(t).NewUser()
	for range 10 {
		redeemCode(user, "AAAA-AAAA-AAAA").RequireProblem(http.StatusBadRequest, "invalid_invitation")
	}

	redeemCode(user, "AAAA-AAAA-AAAA").RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestRelationGivenWithCodeWaitsForManager(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	redeemCode(server.NewUser(), inviteBuilding(manager, "101")[0].Code).RequireSuccess()
	unconfirmed := listMembers(manager, "status=unconfirmed").Items
	require.Len(t, unconfirmed, 1)

	manager.Post("/member-relation-confirmations", api.MemberSelection{Ids: []uuid.UUID{unconfirmed[0].ID}}).RequireSuccess()

	member := listMembers(manager, "status=verified").Items[0]
	assert.Equal(t, api.MemberRelationOwner, member.Relation)
	assert.True(t, member.RelationConfirmed)
}

func TestInviteBuildingSkipsHouseholdWithRecordsOfFormerMembers(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.EndMembership(server.NewResident("101", "101"))
	input := api.BuildingInvitationInput{Building: "101", IncludesRegistered: true}

	batch := testutil.Decode[api.HouseholdInvitationBatch](server.NewManager().Post("/building-invitations", input))

	assert.Len(t, batch.Items, 35)
	assert.Equal(t, &[]api.UnitAddress{{Building: "101", Number: "101"}}, batch.SkippedUnits)
}

func TestRemovedMemberCannotReturnWithUnusedCode(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	code := inviteHousehold(server.NewManager(), resident)

	server.EndMembership(resident)

	redeemCode(resident, code).RequireProblem(http.StatusBadRequest, "invalid_invitation")
}

func TestRedemptionStoresMoveInMonth(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code, user := inviteBuilding(server.NewManager(), "101")[0].Code, server.NewUser()

	user.Post("/me/invitation", api.InvitationRedemption{Code: code, Name: "김새봄", Phone: "010-0000-0001", MoveInMonth: new("2024-05")}).RequireSuccess()

	assert.Equal(t, "2024-05-01", getHousehold(user).MoveInDate.String())
}
