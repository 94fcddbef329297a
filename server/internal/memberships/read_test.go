package memberships_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func listMembers(manager *testutil.Client, query string) api.MemberPage {
	return testutil.Decode[api.MemberPage](manager.Get("/members?" + query))
}

func TestListMembersShowsWhoLivesInUnit(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.NewResident("101", "1203")
	submitRequest(server, buildRequest(server, "101", "1203"))

	member := listMembers(server.NewManager(), "status=pending").Items[0]

	assert.Equal(t, []string{"홍길동"}, member.OccupantNames)
	assert.True(t, member.UnitOccupied)
}

func TestUnitStaysOccupiedAfterLastMemberDeletesAccount(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.NewApplicant("101", "1203")

	server.NewResident("101", "1203").DeleteAccount(false)

	assert.True(t, listMembers(server.NewManager(), "status=pending").Items[0].UnitOccupied)
}

func TestListMembersSearchesNamePhoneAndAddress(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, applicant := server.NewManager(), submitRequest(server, buildRequest(server, "101", "1203"))
	server.NewApplicant("102", "501")

	for _, search := range []string{"새봄", "0001", "01000000001", "101-1203", "101동 1203호", "101동", "1203호"} {
		items := listMembers(manager, "status=pending&search="+url.QueryEscape(search)).Items

		require.Len(t, items, 1, search)
		assert.Equal(t, applicant.MembershipID, items[0].ID, search)
	}
}

func TestListMembersPagesOldestFirst(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, older := server.NewManager(), server.NewApplicant("102", "101")
	server.Clock.Advance(time.Minute)
	newer := server.NewApplicant("101", "101")

	firstPage := listMembers(manager, "status=pending&limit=1")
	secondPage := listMembers(manager, "status=pending&limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []uuid.UUID{older.MembershipID, newer.MembershipID}, []uuid.UUID{firstPage.Items[0].ID, secondPage.Items[0].ID})
}

func TestMemberCountsExcludeStaffAndOtherComplexes(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.NewResident("101", "101")
	server.NewApplicant("101", "102")
	server.NewComplex().NewApplicant("101", "102")

	assert.Equal(t, api.MemberCounts{Pending: 1, Verified: 1}, testutil.Decode[api.MemberCounts](server.NewManager().Get("/member-counts")))
}

func TestConsoleCountsPendingRequests(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.NewApplicant("101", "101")
	server.NewApplicant("101", "102")
	counts := map[string]int{}

	for _, queue := range testutil.Decode[api.Home](server.NewManager().Get("/home")).Queues {
		counts[queue.Name] = queue.Count
	}

	assert.Equal(t, 2, counts["memberApprovals"])
}

func TestMemberOperationsHideAnotherComplex(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	applicant, resident, manager := server.NewApplicant("101", "101"), server.NewResident("101", "102"), server.NewComplex().NewManager()

	assert.Empty(t, listMembers(manager, "status=pending").Items)
	manager.Get(buildMemberPath(applicant, "")).RequireNotFound()
	manager.Post(buildMemberPath(applicant, "/approval"), nil).RequireNotFound()
	manager.Post(buildMemberPath(applicant, "/rejection"), api.ReasonInput{Reason: "사유"}).RequireNotFound()
	manager.Put(buildMemberPath(resident, "/relation"), api.MemberRelationInput{Relation: api.MemberRelationFamily}).RequireNotFound()
	manager.Post("/member-relation-confirmations", api.MemberSelection{Ids: []uuid.UUID{resident.MembershipID}}).RequireNotFound()
	manager.Post("/households/"+resident.HouseholdID.String()+"/invitation", nil).RequireNotFound()
	manager.Put("/households/"+resident.HouseholdID.String()+"/move-in-date", api.MoveInDateInput{Date: *buildDate(0)}).RequireNotFound()
}
