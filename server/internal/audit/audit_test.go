package audit_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

// recordTwoChanges approves a member of 101-1203 and, a day later, invites a guard.
func recordTwoChanges(server *testutil.Server) *testutil.Client {
	manager := server.NewManager()
	manager.Post("/members/"+server.NewApplicant("101", "1203").MembershipID.String()+"/approval", nil).RequireSuccess()
	server.Clock.Advance(24 * time.Hour)
	manager.Post("/staff-invitations", api.StaffInvitationInput{Role: api.StaffRoleGuard}).RequireSuccess()
	return manager
}

func listActions(manager *testutil.Client, query string) []string {
	page := testutil.Decode[api.AuditEntryPage](manager.Get("/audit-entries?" + query))
	return convert.Slice(page.Items, func(entry api.AuditEntry) string { return entry.Action })
}

func TestAuditLogListsNewestFirst(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{"guard_invited", "member_approved"}, listActions(recordTwoChanges(testutil.NewServer(t)), ""))
}

func TestAuditSearchMatchesSubject(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{"member_approved"}, listActions(recordTwoChanges(testutil.NewServer(t)), "search="+url.QueryEscape("1203호")))
}

func TestAuditSearchMatchesListedActions(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{"guard_invited"}, listActions(recordTwoChanges(testutil.NewServer(t)), "search=invited&actions=manager_invited,guard_invited"))
}

func TestAuditLogHidesAnotherComplex(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	recordTwoChanges(server)

	assert.Empty(t, listActions(server.NewComplex().NewManager(), ""))
}

func TestAuditEntriesOutliveAccountOfActor(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	successor := server.NewManager()

	recordTwoChanges(server).DeleteAccount(true)

	assert.Len(t, listActions(successor, "search="+url.QueryEscape("홍길동")), 2)
}

func TestRetentionDeletesAuditEntriesAfterThreeYears(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	recordTwoChanges(server)
	server.SetTime(testutil.StartTime.AddDate(3, 0, 0))

	server.RunRetention()

	assert.Equal(t, []string{"guard_invited"}, listActions(server.NewManager(), ""))
}
