package complaints_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
	"madang/server/migrations"
)

// getCounts returns the manager's counts. query is empty or starts with "?".
func (f fixture) getCounts(query string) api.ComplaintCounts {
	return testutil.Decode[api.ComplaintCounts](f.manager.Get("/complaint-counts" + query))
}

func (f fixture) resolveComplaint() {
	f.setStatus(api.ComplaintStatusInputStatusResolved, "").RequireSuccess()
}

func TestCountsFollowStatusAndCategory(t *testing.T) {
	f := newFixture(t)
	f.fileComplaint(f.resident, buildComplaint("주방"))

	f.resolveComplaint()

	assert.Equal(t, api.ComplaintCounts{Received: 1, Resolved: 1}, f.getCounts(""))
	assert.Zero(t, f.getCounts("?category=complaint"))
}

func TestRatingLeavesCountsUnchanged(t *testing.T) {
	f := newFixture(t)
	f.resolveComplaint()

	f.resident.Put(f.path+"/rating", map[string]int{"rating": 5}).RequireSuccess()

	assert.Equal(t, api.ComplaintCounts{Resolved: 1}, f.getCounts(""))
}

func TestReopenedComplaintCountsAsReceivedOnly(t *testing.T) {
	f := newFixture(t)
	f.resolveComplaint()

	f.reopenComplaint().RequireSuccess()

	assert.Equal(t, api.ComplaintCounts{Received: 1}, f.getCounts(""))
}

func TestClosedComplaintCountsForItsAssignee(t *testing.T) {
	f := newFixture(t)
	f.assignTo(f.manager).RequireSuccess()

	f.resolveComplaint()

	assert.Equal(t, api.ComplaintCounts{Resolved: 1}, f.getCounts("?assignment=mine"))
	assert.Zero(t, f.getCounts("?assignment=unassigned"))
}

func TestClosedComplaintOfLeavingManagerCountsAsUnassigned(t *testing.T) {
	f := newFixture(t)
	assignee := f.NewManager()
	f.assignTo(assignee).RequireSuccess()
	f.resolveComplaint()

	f.EndMembership(assignee)

	assert.Equal(t, api.ComplaintCounts{Resolved: 1}, f.getCounts("?assignment=unassigned"))
}

func TestRetentionRemovesCountOfDeletedComplaint(t *testing.T) {
	f := newFixture(t)
	f.resolveComplaint()
	f.SetTime(f.Clock.Now().AddDate(3, 0, 1))

	f.RunRetention()

	assert.Zero(t, testutil.QueryValue[int](f.Server, `SELECT count(*) FROM closed_complaint_counts`))
}

func TestCountsExcludeAnotherComplex(t *testing.T) {
	f := newFixture(t)
	f.resolveComplaint()

	assert.Zero(t, testutil.Decode[api.ComplaintCounts](f.NewComplex().NewManager().Get("/complaint-counts")))
}

func TestMigrationCountsComplaintsClosedBeforeIt(t *testing.T) {
	f := newFixture(t)
	f.ExecuteSQL(`DROP TABLE closed_complaint_counts; DROP FUNCTION adjust_closed_complaint_counts CASCADE`)
	f.resolveComplaint()
	migration, err := migrations.Files.ReadFile("00171_closed_complaint_counts.sql")
	require.NoError(t, err)

	f.ExecuteSQL(string(migration))

	assert.Equal(t, api.ComplaintCounts{Resolved: 1}, f.getCounts(""))
}
