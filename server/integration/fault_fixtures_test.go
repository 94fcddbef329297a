//go:build integration

package integration

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
	"madang/server/internal/testutil/cluster"
)

// recoveryTimeout covers asynq's lease on a task whose replica was killed.
const recoveryTimeout = 4 * time.Minute

// replicaPair is two production processes with real PostgreSQL and Redis.
type replicaPair struct {
	*cluster.Cluster
	first, second *cluster.Replica
	manager       *testutil.Client
	resident      *testutil.Client
	t             *testing.T
}

func startReplicaPair(t *testing.T, settings ...string) replicaPair {
	return startReplicaPairOn(t, testutil.NewServer(t), settings...)
}

func startReplicaPairOn(t *testing.T, server *testutil.Server, settings ...string) replicaPair {
	running := cluster.New(t, server, settings...)
	return replicaPair{
		Cluster: running, first: running.StartReplica(), second: running.StartReplica(),
		manager: running.NewManager(), resident: running.NewResident("101", "1203"), t: t,
	}
}

// selectReplica alternates between the replicas.
func (p replicaPair) selectReplica(index int) *cluster.Replica {
	return []*cluster.Replica{p.first, p.second}[index%2]
}

func (p replicaPair) countRows(fromClause string, arguments ...any) int {
	return testutil.QueryValue[int](p.Server, `SELECT count(*) FROM `+fromClause, arguments...)
}

// createSession returns the booking path of a session in three days.
func (p replicaPair) createSession(capacity int) string {
	facility := testutil.Decode[api.Facility](p.manager.Post("/facilities", api.FacilityInput{Name: "필라테스", OpensDaysBefore: 30, OpensAtTime: "09:00"}))
	date := types.Date{Time: time.Now().AddDate(0, 0, 3)}
	p.manager.Post("/facilities/"+facility.ID.String()+"/sessions", api.SessionSeriesInput{
		FirstDate: date, LastDate: date, Weekdays: []int{int(date.Weekday())}, StartTime: "10:00", DurationMinutes: 50, Capacity: capacity,
	}).RequireSuccess()
	return "/sessions/" + testutil.QueryValue[uuid.UUID](p.Server, `SELECT id FROM facility_sessions`).String() + "/bookings"
}

// previewFees returns the request that publishes the statements of two households.
func (p replicaPair) previewFees() (path string, input api.FeePublicationInput) {
	fields := map[string]string{"month": time.Now().AddDate(0, -2, 0).Format("2006-01"), "dueDate": time.Now().Format(time.DateOnly)}
	preview := testutil.Decode[api.FeeImport](p.manager.Upload("/fee-imports", "fees.csv", []byte("동,호,일반관리비\n101,1203,1000\n101,101,2000"), fields))
	return "/fee-imports/" + preview.ID.String() + "/publication", api.FeePublicationInput{HouseholdCount: 2, TotalAmount: 3000}
}

// sendBroadcast returns the id of a new broadcast to the whole complex.
func (p replicaPair) sendBroadcast(replica *cluster.Replica, sendAt *time.Time) uuid.UUID {
	input := api.BroadcastInput{ID: uuid.New(), Text: "단수 안내입니다", Buildings: []string{}, SendAt: sendAt}
	replica.Connect(p.manager).Post("/broadcasts", input).RequireSuccess()
	return input.ID
}

func (p replicaPair) waitUntilBroadcastIsSent(id uuid.UUID) {
	require.Eventually(p.t, func() bool { return p.countRows(`broadcasts WHERE id = $1 AND status = 'sent'`, id) == 1 }, recoveryTimeout, 100*time.Millisecond)
}

// blockWrites makes writes to table wait, which holds a request or task in the middle of its transaction.
func (p replicaPair) blockWrites(table string) (release func()) {
	tx, err := p.Services.Pool.Begin(p.t.Context())
	require.NoError(p.t, err)
	_, err = tx.Exec(p.t.Context(), `LOCK `+table+` IN SHARE MODE`)
	require.NoError(p.t, err)
	release = func() { _ = tx.Rollback(p.t.Context()) }
	p.t.Cleanup(release)
	return release
}

func (p replicaPair) waitUntilWriteIsBlocked() {
	testutil.WaitUntil(p.t, "a write waits for the lock", func() bool {
		return p.countRows(`pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'`) > 0
	})
}
