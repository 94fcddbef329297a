package memberships_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func buildDate(dayCount int) *types.Date {
	return &types.Date{Time: testutil.StartTime.AddDate(0, 0, dayCount)}
}

func approveNewHousehold(manager, applicant *testutil.Client, dayCount int) testutil.Response {
	return manager.Post(buildMemberPath(applicant, "/approval"), api.MemberApprovalInput{Household: new(api.HouseholdChoiceNew), MoveInDate: buildDate(dayCount)})
}

func TestApprovalWithoutBodyJoinsCurrentHousehold(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident, applicant := server.NewResident("101", "1203"), server.NewApplicant("101", "1203")

	server.NewManager().Post(buildMemberPath(applicant, "/approval"), nil).RequireSuccess()

	assert.Equal(t, resident.HouseholdID, getHousehold(applicant).ID)
}

func TestApprovalNotifiesOnlyThatHousehold(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident, neighbour := server.NewResident("101", "1203"), server.NewResident("101", "1202")

	server.NewManager().Post(buildMemberPath(server.NewApplicant("101", "1203"), "/approval"), api.MemberApprovalInput{}).RequireSuccess()

	assert.Equal(t, []string{"/account/household"}, resident.ListNotificationLinks())
	assert.Empty(t, neighbour.ListNotificationLinks())
}

func TestApprovalStoresRelationThatManagerChose(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	request := buildRequest(server, "101", "1203")
	request.Relation = new(api.MemberRelationOwner)
	applicant := submitRequest(server, request)

	server.NewManager().Post(buildMemberPath(applicant, "/approval"), api.MemberApprovalInput{Relation: new(api.MemberRelationTenant)}).RequireSuccess()

	member := getHousehold(applicant).Members[0]
	assert.Equal(t, api.MemberRelationTenant, member.Relation)
	assert.True(t, member.RelationConfirmed)
}

func TestApprovalTakesMoveInMonthOfFirstMemberOnly(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, request := server.NewManager(), buildRequest(server, "101", "1203")
	request.MoveInMonth = new("2025-06")
	first := submitRequest(server, request)
	request.MoveInMonth = new("2020-01")
	second := submitRequest(server, request)

	manager.Post(buildMemberPath(first, "/approval"), nil).RequireSuccess()
	manager.Post(buildMemberPath(second, "/approval"), nil).RequireSuccess()

	assert.Equal(t, "2025-06-01", getHousehold(second).MoveInDate.String())
}

func TestApprovalRejectsDecidedRequest(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	response := server.NewManager().Post(buildMemberPath(server.NewResident("101", "1203"), "/approval"), nil)

	response.RequireProblem(http.StatusConflict, "already_decided")
}

func TestNewHouseholdIsIncomingUntilItsDate(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident, applicant := server.NewResident("101", "1203"), server.NewApplicant("101", "1203")

	approveNewHousehold(server.NewManager(), applicant, 10).RequireSuccess()

	assert.Equal(t, []api.Access{api.AccessResident, api.AccessIncoming}, []api.Access{getProfile(resident).Access, getProfile(applicant).Access})
	server.SetTime(buildDate(10).Time)
	assert.Equal(t, []api.Access{api.AccessUser, api.AccessResident}, []api.Access{getProfile(resident).Access, getProfile(applicant).Access})
}

func TestNewHouseholdOnPastDateReplacesCurrentOneAtOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident, applicant := server.NewResident("101", "1203"), server.NewApplicant("101", "1203")

	approveNewHousehold(server.NewManager(), applicant, -5).RequireSuccess()

	assert.Equal(t, api.AccessUser, getProfile(resident).Access)
	assert.Equal(t, api.HouseholdStatusCurrent, getHousehold(applicant).Status)
	assert.Equal(t, "2027-03-05", getHousehold(applicant).MoveInDate.String())
}

func TestApprovalRejectsSecondIncomingHousehold(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.NewIncomingResident("101", "1203")

	approveNewHousehold(server.NewManager(), server.NewApplicant("101", "1203"), 10).RequireProblem(http.StatusConflict, "next_household_scheduled")
}

func TestApprovalJoinsIncomingHousehold(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	incoming, applicant := server.NewIncomingResident("101", "1203"), server.NewApplicant("101", "1203")

	server.NewManager().Post(buildMemberPath(applicant, "/approval"), api.MemberApprovalInput{Household: new(api.HouseholdChoiceIncoming)}).RequireSuccess()

	assert.Equal(t, incoming.HouseholdID, getHousehold(applicant).ID)
	assert.Equal(t, api.AccessIncoming, getProfile(applicant).Access)
}

func TestMemberWhoJoinsLeavingHouseholdLeavesWithIt(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, resident, applicant := server.NewManager(), server.NewResident("101", "1203"), server.NewApplicant("101", "1203")
	manager.Post("/households/"+resident.HouseholdID.String()+"/move-out", api.MoveOutInput{Date: buildDate(3)}).RequireSuccess()

	manager.Post(buildMemberPath(applicant, "/approval"), nil).RequireSuccess()

	server.SetTime(buildDate(3).Time)
	assert.Equal(t, api.AccessUser, getProfile(applicant).Access)
}

func TestReschedulingMoveInMovesBothHouseholds(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, resident, applicant := server.NewManager(), server.NewResident("101", "1203"), server.NewApplicant("101", "1203")
	approveNewHousehold(manager, applicant, 10).RequireSuccess()

	manager.Put("/households/"+getHousehold(applicant).ID.String()+"/move-in-date", api.MoveInDateInput{Date: *buildDate(12)}).RequireSuccess()

	server.SetTime(buildDate(11).Time)
	server.RunDueTasks()
	assert.Equal(t, []api.Access{api.AccessResident, api.AccessIncoming}, []api.Access{getProfile(resident).Access, getProfile(applicant).Access})
}

func TestBulkApprovalSkipsOccupiedUnitAndAnotherComplex(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.NewResident("101", "1203")
	vacant, occupied, foreign := server.NewApplicant("101", "101"), server.NewApplicant("101", "1203"), server.NewComplex().NewApplicant("101", "101")

	response := server.NewManager().Post("/member-approvals", api.MemberSelection{Ids: []uuid.UUID{occupied.MembershipID, foreign.MembershipID, vacant.MembershipID}})

	require.Equal(t, api.BulkApprovalResult{ApprovedCount: 1, SkippedCount: 2}, testutil.Decode[api.BulkApprovalResult](response))
	assert.Equal(t, api.AccessResident, getProfile(vacant).Access)
}

func submitFutureRequest(server *testutil.Server) *testutil.Client {
	request := buildRequest(server, "101", "1203")
	request.MoveInMonth = new("2027-04")
	return submitRequest(server, request)
}

func TestBulkApprovalSkipsFutureMoveIn(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	applicant := submitFutureRequest(server)

	server.NewManager().Post("/member-approvals", api.MemberSelection{Ids: []uuid.UUID{applicant.MembershipID}}).RequireSuccess()

	assert.Equal(t, api.AccessApplicant, getProfile(applicant).Access)
}

func TestApprovalIntoCurrentHouseholdIgnoresFutureMoveInMonth(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	applicant := submitFutureRequest(server)

	server.NewManager().Post(buildMemberPath(applicant, "/approval"), nil).RequireSuccess()

	assert.Nil(t, getHousehold(applicant).MoveInDate)
}

func TestRequestShowsHouseholdsToChooseFrom(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")

	member := testutil.Decode[api.Member](server.NewManager().Get(buildMemberPath(server.NewApplicant("101", "1203"), "")))

	assert.True(t, member.NeedsHouseholdChoice)
	require.Len(t, *member.Households, 1)
	assert.Equal(t, resident.HouseholdID, (*member.Households)[0].ID)
}
