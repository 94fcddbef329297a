package votes_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestCalendarShowsDeadlineToAddressedBuildingOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := buildInput(api.VoteScopeHousehold)
	input.Buildings = []string{"101"}

	path := f.publishVote(input)

	assert.Equal(t, []string{"2027-03-17 " + path}, f.resident.ListCalendarLinks())
	assert.Empty(t, f.NewResident("102", "101").ListCalendarLinks())
	assert.Empty(t, f.NewApplicant("101", "101").ListCalendarLinks())
}

func TestCalendarShowsScheduledVoteToManagersOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := buildInput(api.VoteScopeHousehold)
	input.OpensAt = testutil.StartTime.AddDate(0, 0, 1)

	f.publishVote(input)

	assert.Len(t, f.manager.ListCalendarLinks(), 1)
	assert.Empty(t, f.resident.ListCalendarLinks())
}

func TestCalendarOmitsVoteThatClosedEarly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.closeVote(f.publishVote(buildInput(api.VoteScopeHousehold)))

	assert.Empty(t, f.resident.ListCalendarLinks())
}

func TestCalendarOmitsDeadlineWithoutAllKinds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.publishVote(buildInput(api.VoteScopeHousehold))

	assert.Empty(t, testutil.Decode[api.CalendarEntryList](f.resident.Get("/calendar?month=2027-03")).Items)
}

func TestManagerQueueCountsVoteAwaitingPaperCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput(api.VoteScopeHousehold))
	f.manager.Put(f.findPaperBallotPath(path, "102-101"), nil).RequireSuccess()

	f.closeVote(path)

	assert.Equal(t, 1, f.manager.CountQueuedItems("countingVotes"))
}

func TestMutingEventsStopsPushOfOpenedVote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.resident.RegisterPushToken()
	f.resident.Put("/me/notification-settings", map[string][]string{"enabledCategories": {"notices", "household"}}).RequireSuccess()
	unmutedToken := f.NewResident("102", "101").RegisterPushToken()

	f.publishVote(buildInput(api.VoteScopeHousehold))
	f.RunDueTasks()

	assert.Equal(t, []string{unmutedToken}, f.Fakes.Push.ListTokens())
}
