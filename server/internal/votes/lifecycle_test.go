package votes_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestDraftIsHiddenFromResidents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	path := f.createDraft(buildInput("household"))

	f.resident.Get(path).RequireNotFound()
	sendBallot(f.resident, path, 0).RequireNotFound()
	assert.Empty(t, listVotes(f.resident, "preparing"))
	assert.Len(t, listVotes(f.manager, "preparing"), 1)
}

func TestInvalidDraftIsRefusedWithItsField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for code, changeInput := range map[string]func(*api.VoteInput){
		"vote_options_repeat":        func(input *api.VoteInput) { input.Options = []string{"찬성", " 찬성 "} },
		"vote_closes_too_early":      func(input *api.VoteInput) { input.ClosesAt = input.OpensAt },
		"vote_period_out_of_range":   func(input *api.VoteInput) { input.ClosesAt = closingTime.AddDate(2, 0, 0) },
		"unknown_addressed_building": func(input *api.VoteInput) { input.Buildings = []string{"999"} },
	} {
		input := buildInput("household")
		changeInput(&input)

		assert.NotNil(t, f.manager.Post("/votes", input).RequireProblem(http.StatusBadRequest, code).Errors)
	}
}

func TestScheduledVoteOpensAtOpensAtWithItsAttachments(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := buildInput("household")
	input.OpensAt, input.AttachmentUrls = testutil.StartTime.Add(time.Hour), []string{f.manager.UploadPhoto()}
	path := f.publishVote(input)
	f.RunDueTasks()
	f.resident.Get(input.AttachmentUrls[0]).RequireNotFound()

	f.SetTime(input.OpensAt)
	f.RunDueTasks()

	assert.Equal(t, api.VoteStatusOpen, getVote(f.resident, path).Status)
	assert.Equal(t, []string{path}, f.resident.ListNotificationLinks())
	f.resident.Get(input.AttachmentUrls[0]).RequireSuccess()
}

func TestUnpublishedVoteDoesNotOpen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := buildInput("household")
	input.OpensAt = testutil.StartTime.Add(time.Hour)
	path := f.publishVote(input)

	f.manager.Delete(path + "/publication").RequireSuccess()

	f.SetTime(input.OpensAt)
	f.RunDueTasks()
	assert.Equal(t, api.VoteStatusDraft, getVote(f.manager, path).Status)
}

func TestOpenVoteIsFrozen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput("household"))

	f.manager.Put(path, buildInput("member")).RequireProblem(http.StatusConflict, "vote_already_opened")
	f.manager.Delete(path).RequireProblem(http.StatusConflict, "vote_already_opened")
}

func TestReminderReachesOnlyThoseWhoHaveNotVoted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput("household"))
	voter, abstainer := f.NewResident("101", "101"), f.NewResident("101", "102")
	sendBallot(voter, path, 0).RequireSuccess()

	f.SetTime(closingTime.Add(-24 * time.Hour))
	f.RunDueTasks()

	assert.Equal(t, []string{path}, abstainer.ListNotificationLinks())
	assert.Empty(t, voter.ListNotificationLinks())
}

func TestVoteClosesOnScheduleAndReportsTie(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput("household"))
	sendBallot(f.resident, path, 0).RequireSuccess()
	sendBallot(f.NewResident("102", "101"), path, 2).RequireSuccess()

	f.SetTime(closingTime)
	f.RunDueTasks()

	assert.Equal(t, []int{0, 2}, getVote(f.resident, path).Result.LeadingIndexes)
	assert.Equal(t, 2, listVotes(f.resident, "closed")[0].BallotCount)
}

func TestThresholdIsMetExactlyAtItsBoundary(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	// With f.resident, the member votes have 10 eligible voters.
	members := f.NewResidentBatch(9)
	testCases := []struct {
		threshold     api.VoteThreshold
		optionIndexes []int
		expected      bool
	}{
		{"turnoutTenth", nil, false},
		{"turnoutTenth", []int{1}, true},
		{"turnoutOverHalf", []int{0, 0, 1, 1, 2}, false},
		{"turnoutOverHalf", []int{0, 0, 1, 1, 2, 2}, true},
		{"approvalOverHalf", []int{0, 0, 0, 0, 0, 1, 1}, false},
		{"approvalOverHalf", []int{0, 0, 0, 0, 0, 0}, true},
	}
	for _, testCase := range testCases {
		input := buildInput("member")
		input.Threshold = &testCase.threshold
		path := f.publishVote(input)
		for index, optionIndex := range testCase.optionIndexes {
			sendBallot(members[index], path, optionIndex).RequireSuccess()
		}

		assert.Equal(t, &testCase.expected, f.closeVote(path).Result.ThresholdMet, "%+v", testCase)
	}
}

func TestRetentionDeletesVoteAfterFiveYears(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.closeVote(f.publishVote(buildInput("household")))
	f.SetTime(testutil.StartTime.AddDate(5, 0, 1))

	f.RunRetention()

	assert.Zero(t, testutil.QueryValue[int](f.Server, `SELECT count(*) FROM votes`))
}
