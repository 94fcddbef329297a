package votes_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestChangedBallotLeavesOneBallotAndNoResult(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput("household"))
	sendBallot(f.NewResident("101", "1203"), path, 0).RequireSuccess()

	sendBallot(f.resident, path, 1).RequireSuccess()

	vote := getVote(f.resident, path)
	assert.Equal(t, 1, vote.AppBallotCount)
	assert.Equal(t, new(1), vote.Ballot.OptionIndex)
	assert.Nil(t, vote.Result)
}

func TestConcurrentBallotsOfOneHouseholdLeaveOneBallot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	members, path := []*testutil.Client{f.resident, f.NewResident("101", "1203")}, f.publishVote(buildInput("household"))

	statusCounts := testutil.CountConcurrentStatuses(30, func(index int) testutil.Response { return sendBallot(members[index%2], path, index%3) })

	assert.Equal(t, map[int]int{http.StatusOK: 30}, statusCounts)
	assert.ElementsMatch(t, []int{1, 0, 0}, f.closeVote(path).Result.Counts)
}

func TestBallotIsRefusedAtClosesAtWhileClosingTaskIsLate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput("household"))

	f.SetTime(closingTime.Add(-time.Second))
	sendBallot(f.resident, path, 0).RequireSuccess()
	f.SetTime(closingTime)
	sendBallot(f.resident, path, 1).RequireProblem(http.StatusConflict, "vote_not_open")
}

func (f fixture) waitForBlockedQueries(t *testing.T, expectedCount int) {
	testutil.WaitUntil(t, "the requests wait for their locks", func() bool {
		return expectedCount == testutil.QueryValue[int](f.Server,
			`SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`)
	})
}

func TestCloseWaitsForBallotInProgressAndCountsIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput("household"))
	// Locking the voter row holds the ballot between its status check and its write.
	blocker, err := f.Services.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = blocker.Rollback(t.Context()) }()
	_, err = blocker.Exec(t.Context(), `SELECT FROM vote_voters WHERE voter_key = $1 FOR UPDATE`, f.resident.HouseholdID)
	require.NoError(t, err)
	responses := make(chan testutil.Response, 2)
	go func() { responses <- sendBallot(f.resident, path, 2) }()
	f.waitForBlockedQueries(t, 1)
	go func() { responses <- f.manager.Post(path+"/closure", nil) }()
	f.waitForBlockedQueries(t, 2)

	require.NoError(t, blocker.Commit(t.Context()))

	(<-responses).RequireSuccess()
	(<-responses).RequireSuccess()
	assert.Equal(t, []int{0, 0, 1}, getVote(f.manager, path).Result.Counts)
}

func TestBallotsRacingTheCloseAreCountedOrRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	residents, path := f.NewResidentBatch(unitCount), f.publishVote(buildInput("household"))

	statusCounts := testutil.CountConcurrentStatuses(unitCount, func(index int) testutil.Response {
		if index == unitCount/2 {
			return f.manager.Post(path+"/closure", nil)
		}
		return sendBallot(residents[index], path, 0)
	})

	assert.Equal(t, unitCount-1, statusCounts[http.StatusOK]+statusCounts[http.StatusConflict])
	assert.Equal(t, statusCounts[http.StatusOK], getVote(f.manager, path).Result.Counts[0])
}

func TestBallotRejectsUnknownOption(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	sendBallot(f.resident, f.publishVote(buildInput("household")), 3).RequireProblem(http.StatusBadRequest, "vote_unknown_option")
}

func TestOtherHouseholdMembersAreNotifiedOnlyOfChanges(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput("household"))
	spouse, neighbour := f.NewResident("101", "1203"), f.NewResident("101", "101")

	for _, optionIndex := range []int{0, 0, 1} {
		sendBallot(f.resident, path, optionIndex).RequireSuccess()
	}

	assert.Equal(t, []string{path, path}, spouse.ListNotificationLinks())
	assert.Empty(t, neighbour.ListNotificationLinks())
}

func TestChoiceIsHiddenFromStaffAndOtherHouseholds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput("household"))

	sendBallot(f.resident, path, 1).RequireSuccess()

	for _, response := range []testutil.Response{f.manager.Get(path), f.manager.Get(path + "/voters?participation=app"), f.NewResident("101", "101").Get(path)} {
		response.RequireSuccess()
		assert.NotRegexp(t, "optionIndex|counts", string(response.Body))
	}
	f.manager.Get(path+"/record").RequireProblem(http.StatusConflict, "vote_not_closed")
}

func TestClosingErasesChoicesAndKeepsParticipation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput("household"))
	sendBallot(f.resident, path, 1).RequireSuccess()

	f.closeVote(path)

	assert.Zero(t, testutil.QueryValue[int](f.Server, `SELECT count(option_index) FROM vote_voters`))
	assert.True(t, getVote(f.resident, path).Ballot.RecordedAt.Equal(testutil.StartTime))
}

func TestVoteOfAnotherComplexIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path, other := f.publishVote(buildInput("household")), f.NewComplex()
	resident, manager := other.NewResident("101", "1203"), other.NewManager()
	paperPath, count := f.findPaperBallotPath(path, "101-1203"), api.VotePaperCountInput{Counts: []int{0, 0, 0}}

	for _, response := range []testutil.Response{
		resident.Get(path), sendBallot(resident, path, 0), resident.Get(path + "/record"),
		manager.Put(path, buildInput("household")), manager.Delete(path), manager.Post(path+"/publication", nil), manager.Delete(path + "/publication"),
		manager.Post(path+"/closure", nil), manager.Get(path + "/voters"), manager.Put(paperPath, nil), manager.Delete(paperPath),
		manager.Put(path+"/paper-count", count), manager.Post(path+"/paper-count/confirmation", count),
	} {
		response.RequireNotFound()
	}
}
