//go:build integration

package integration

import (
	"net/http"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

// sendWhileKillingReplica spreads one request per client over both replicas, kills the first replica after its tenth
// success, and returns the users whose request was acknowledged.
func sendWhileKillingReplica(pair replicaPair, clients []*testutil.Client, method, path string, body any) []uuid.UUID {
	var acknowledgedUserIDs []uuid.UUID
	var firstSuccessCount atomic.Int32
	var mutex sync.Mutex
	var group sync.WaitGroup
	for index, client := range clients {
		replica := pair.selectReplica(index)
		group.Go(func() {
			if status := replica.TrySend(client, method, path, body); status == 0 || status >= http.StatusMultipleChoices {
				return
			}
			if replica == pair.first && firstSuccessCount.Add(1) == 10 {
				replica.Kill()
			}
			mutex.Lock()
			defer mutex.Unlock()
			acknowledgedUserIDs = append(acknowledgedUserIDs, client.UserID)
		})
	}
	group.Wait()
	require.GreaterOrEqual(pair.t, firstSuccessCount.Load(), int32(10), "the first replica was not killed")
	return acknowledgedUserIDs
}

func TestKilledReplicaLosesNoAcknowledgedBooking(t *testing.T) {
	t.Parallel()
	pair := startReplicaPair(t)

	userIDs := sendWhileKillingReplica(pair, pair.NewResidentBatch(300), http.MethodPost, pair.createSession(200), nil)

	assert.Equal(t, len(userIDs), pair.countRows(`facility_bookings WHERE user_id = ANY($1)`, userIDs))
	assert.Equal(t, 1, pair.countRows(`facility_sessions WHERE booked_count = (SELECT count(*) FROM facility_bookings)`))
}

func TestKilledReplicaLosesNoAcknowledgedBallot(t *testing.T) {
	t.Parallel()
	pair := startReplicaPair(t)
	voters := pair.NewResidentBatch(300)
	path := "/votes/" + testutil.Decode[api.Vote](pair.manager.Post("/votes", api.VoteInput{
		Title: "놀이터", Options: []string{"찬성", "반대"}, Scope: api.VoteScopeMember, Buildings: []string{}, AttachmentUrls: []string{},
		OpensAt: pair.Clock.Now(), ClosesAt: time.Now().AddDate(0, 0, 3),
	})).ID.String()
	pair.manager.Post(path+"/publication", nil).RequireSuccess()

	userIDs := sendWhileKillingReplica(pair, voters, http.MethodPut, path+"/ballot", api.VoteBallotInput{OptionIndex: 1})

	assert.Equal(t, len(userIDs), pair.countRows(`vote_voters JOIN memberships ON memberships.id = voter_key WHERE user_id = ANY($1) AND option_index = 1`, userIDs))
}

func TestBroadcastSurvivesKilledReplicas(t *testing.T) {
	t.Parallel()
	pair := startReplicaPair(t)
	pair.NewResidentBatch(99)
	release := pair.blockWrites("inbox_items")
	id := pair.sendBroadcast(pair.first, nil)
	pair.waitUntilWriteIsBlocked()

	// Either replica can hold the task.
	pair.first.Kill()
	pair.second.Kill()
	release()
	pair.second.Start()

	pair.waitUntilBroadcastIsSent(id)
	assert.Equal(t, 100, pair.countRows(`inbox_items`))
}

func TestReplicaKilledDuringFeePublicationPublishesNothing(t *testing.T) {
	t.Parallel()
	pair := startReplicaPair(t)
	path, input := pair.previewFees()
	release := pair.blockWrites("audit_entries")
	var request sync.WaitGroup
	request.Go(func() { pair.first.TrySend(pair.manager, http.MethodPost, path, input) })
	pair.waitUntilWriteIsBlocked()

	pair.first.Kill()
	request.Wait()
	release()

	assert.Zero(t, pair.countRows(`fee_statements`))
	pair.second.Connect(pair.manager).Post(path, input).RequireSuccess()
	assert.Equal(t, 2, pair.countRows(`fee_statements`))
}

func TestTerminatedReplicaFinishesItsRunningRequest(t *testing.T) {
	t.Parallel()
	pair := startReplicaPair(t)
	path, input := pair.previewFees()
	release := pair.blockWrites("audit_entries")
	status := make(chan int, 1)
	go func() { status <- pair.first.TrySend(pair.manager, http.MethodPost, path, input) }()
	pair.waitUntilWriteIsBlocked()

	pair.first.SendSignal(syscall.SIGTERM)
	testutil.WaitUntil(t, "the replica has stopped listening", func() bool { return !pair.first.IsListening() })
	release()

	assert.Equal(t, http.StatusOK, <-status)
	pair.first.WaitForExit()
}
