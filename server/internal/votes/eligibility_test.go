package votes_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
)

func TestHouseholdVoteHasOneVoterPerActiveUnit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecuteSQL(`UPDATE units SET active = false WHERE building = '102' AND number = '101'`)

	assert.Equal(t, unitCount-1, getVote(f.manager, f.publishVote(buildInput("household"))).EligibleCount)
}

func TestMemberVoteGivesEachMemberABallot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	spouse := f.NewResident("101", "1203")
	f.NewIncomingResident("102", "101")
	path := f.publishVote(buildInput("member"))

	sendBallot(f.resident, path, 0).RequireSuccess()
	sendBallot(spouse, path, 1).RequireSuccess()

	vote := f.closeVote(path)
	assert.Equal(t, 2, vote.EligibleCount)
	assert.Equal(t, []int{1, 1, 0}, vote.Result.Counts)
}

func TestMemberVerifiedAfterOpeningIsNotOnVoterList(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput("member"))
	newcomer := f.NewResident("101", "101")

	sendBallot(newcomer, path, 0).RequireProblem(http.StatusConflict, "vote_not_eligible")
	assert.Equal(t, new(api.VoteIneligibilityNotOnVoterList), getVote(newcomer, path).Ineligibility)
}

func TestResidentOfAnotherBuildingIsToldWhy(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := buildInput("household")
	input.Buildings = []string{"102"}
	path := f.publishVote(input)

	sendBallot(f.resident, path, 0).RequireProblem(http.StatusConflict, "vote_not_eligible")
	assert.Equal(t, new(api.VoteIneligibilityOtherBuilding), listVotes(f.resident, "open")[0].Ineligibility)
}

func TestTenantNeitherCastsNorSeesBallotInOwnerVote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	tenant := f.NewResident("101", "1203")
	f.ExecuteSQL(`UPDATE memberships SET relation = 'tenant' WHERE id = $1`, tenant.MembershipID)
	path := f.publishVote(buildInput("owner"))
	sendBallot(f.resident, path, 0).RequireSuccess()

	sendBallot(tenant, path, 1).RequireProblem(http.StatusConflict, "vote_not_eligible")

	vote := getVote(tenant, path)
	assert.Equal(t, new(api.VoteIneligibilityNotOwner), vote.Ineligibility)
	assert.Nil(t, vote.Ballot)
	assert.Empty(t, tenant.ListNotificationLinks())
}

func TestNewHouseholdNeitherSeesNorChangesPreviousBallot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput("household"))
	sendBallot(f.resident, path, 2).RequireSuccess()
	f.MoveOut(f.resident)
	successor := f.NewResident("101", "1203")

	sendBallot(successor, path, 0).RequireProblem(http.StatusConflict, "vote_not_eligible")

	assert.Nil(t, getVote(successor, path).Ballot)
	assert.Equal(t, []int{0, 0, 1}, f.closeVote(path).Result.Counts)
}

func TestAccountDeletionChangesNoCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput("member"))
	sendBallot(f.resident, path, 2).RequireSuccess()

	f.resident.DeleteAccount(true)

	vote := f.closeVote(path)
	assert.Equal(t, 1, vote.EligibleCount)
	assert.Equal(t, []int{0, 0, 1}, vote.Result.Counts)
}

func TestTransferredHouseholdKeepsItsOneBallot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.publishVote(buildInput("household"))
	sendBallot(f.resident, path, 0).RequireSuccess()
	f.TransferHousehold(f.resident, "102", "501")

	sendBallot(f.resident, path, 1).RequireSuccess()

	assert.Equal(t, []int{0, 1, 0}, f.closeVote(path).Result.Counts)
}
