package votes_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

// paperCount matches the paper ballots of createCountingVote.
var paperCount = api.VotePaperCountInput{Counts: []int{0, 2, 0}, InvalidCount: 1}

// createCountingVote closes a vote with one app ballot for option 0 and three paper ballots.
func (f fixture) createCountingVote() string {
	path := f.publishVote(buildInput("household"))
	sendBallot(f.resident, path, 0).RequireSuccess()
	for _, address := range []string{"102-101", "102동 102호", "102 103"} {
		f.manager.Put(f.findPaperBallotPath(path, address), nil).RequireSuccess()
	}
	f.closeVote(path)
	return path
}

func TestPaperBallotExcludesAppBallotUntilAuditedUndo(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput("household"))
	paperPath := f.findPaperBallotPath(path, "101-1203")
	f.manager.Put(paperPath, nil).RequireSuccess()
	sendBallot(f.resident, path, 0).RequireProblem(http.StatusConflict, "voted_on_paper")

	f.manager.Delete(paperPath).RequireSuccess()

	sendBallot(f.resident, path, 0).RequireSuccess()
	assert.Equal(t, 1, testutil.QueryValue[int](f.Server, `SELECT count(*) FROM audit_entries WHERE action = 'paper_ballot_undone'`))
}

func TestOfficeCannotReplaceOrUndoAppBallot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput("household"))
	paperPath := f.findPaperBallotPath(path, "101-1203")

	sendBallot(f.resident, path, 0).RequireSuccess()

	f.manager.Put(paperPath, nil).RequireProblem(http.StatusConflict, "voter_already_voted")
	f.manager.Delete(paperPath).RequireProblem(http.StatusConflict, "no_paper_ballot")
}

func TestParticipationIsFrozenAfterClose(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.createCountingVote()

	f.manager.Put(f.findPaperBallotPath(path, "101-101"), nil).RequireProblem(http.StatusConflict, "vote_not_open")
}

func TestPaperCountMustEqualRecordedParticipation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.createCountingVote() + "/paper-count"

	f.manager.Put(path, api.VotePaperCountInput{Counts: []int{0, 2, 0}}).RequireProblem(http.StatusBadRequest, "paper_count_mismatch")
	f.manager.Put(path, api.VotePaperCountInput{Counts: []int{1, 2}}).RequireProblem(http.StatusBadRequest, "paper_count_mismatch")
}

func TestOnlyManagerReleasesBothChannelsTogether(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.createCountingVote()
	assert.Nil(t, getVote(f.manager, path).Result)

	f.manager.Put(path+"/paper-count", paperCount).RequireSuccess()

	assert.Equal(t, &api.VoteResult{Counts: []int{1, 2, 0}, InvalidCount: 1, LeadingIndexes: []int{1}}, getVote(f.resident, path).Result)
}

func TestResultWaitsForMatchingCountOfSecondManager(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	secondManager, path := f.NewManager(), f.createCountingVote()
	confirmationPath := path + "/paper-count/confirmation"
	f.manager.Put(path+"/paper-count", paperCount).RequireSuccess()
	f.manager.Post(confirmationPath, paperCount).RequireProblem(http.StatusConflict, "second_manager_required")
	secondManager.Post(confirmationPath, api.VotePaperCountInput{Counts: []int{0, 3, 0}}).RequireProblem(http.StatusConflict, "paper_count_differs")
	assert.Nil(t, getVote(secondManager, path).Result)

	secondManager.Post(confirmationPath, paperCount).RequireSuccess()

	assert.Equal(t, api.VoteStatusClosed, getVote(f.resident, path).Status)
}

func TestRecordHasTurnoutByBuildingAndWhoClosed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.createCountingVote()
	f.manager.Put(path+"/paper-count", paperCount).RequireSuccess()

	record := testutil.Decode[api.VoteRecord](f.resident.Get(path + "/record"))

	expected := []api.VoteBuildingTurnout{{Building: "101", EligibleCount: 36, AppBallotCount: 1}, {Building: "102", EligibleCount: 36, PaperBallotCount: 3}}
	assert.Equal(t, expected, record.Buildings)
	assert.Equal(t, new("홍길동"), record.ClosedBy)
}

func TestVoterListPagesInUnitOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput("household")) + "/voters?limit=3"
	firstPage := testutil.Decode[api.VoteVoterPage](f.manager.Get(path))

	secondPage := testutil.Decode[api.VoteVoterPage](f.manager.Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, api.UnitAddress{Building: "101", Number: "201"}, secondPage.Items[0].Unit)
}
