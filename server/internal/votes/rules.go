package votes

import (
	"slices"
	"time"

	"madang/server/internal/api"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/principal"
	"madang/server/internal/votes/db"
)

const reminderLeadTime = 24 * time.Hour

// getStatus reports a vote past closesAt as counting even if the closing task is late.
func getStatus(storedStatus string, closesAt, now time.Time) api.VoteStatus {
	if storedStatus == "open" && !now.Before(closesAt) {
		return api.VoteStatusCounting
	}
	return api.VoteStatus(storedStatus)
}

func hasOpened(vote db.Vote) bool { return vote.Status != "draft" && vote.Status != "scheduled" }

func requireOpen(storedStatus string, closesAt, now time.Time) error {
	if status := getStatus(storedStatus, closesAt, now); status != api.VoteStatusOpen {
		return apperror.Conflict("vote_not_open", "the vote has status %s and takes no ballots", status)
	}
	return nil
}

// getReminderTime is a day before the close, or halfway through a vote shorter than two days.
func getReminderTime(opensAt, closesAt time.Time) time.Time {
	return closesAt.Add(-min(reminderLeadTime, closesAt.Sub(opensAt)/2))
}

// eligibility is what decides whether a member can use a vote.
type eligibility struct {
	scope         string
	buildings     []string
	isOnVoterList bool
	relation      *string
}

// findIneligibility returns why caller cannot vote, or nil. It is nil for staff, who are never asked to vote.
func (e eligibility) findIneligibility(caller principal.Principal) *api.VoteIneligibility {
	switch {
	case caller.IsStaff():
		return nil
	case !e.isOnVoterList && len(e.buildings) > 0 && !slices.Contains(e.buildings, caller.Building):
		return new(api.VoteIneligibilityOtherBuilding)
	case e.scope == "owner" && convert.ValueOrZero(e.relation) != "owner":
		return new(api.VoteIneligibilityNotOwner)
	case !e.isOnVoterList:
		return new(api.VoteIneligibilityNotOnVoterList)
	}
	return nil
}

// buildResult adds up the channels of a closed vote. Invalid paper ballots count towards turnout only.
func buildResult(vote db.Vote) api.VoteResult {
	result := api.VoteResult{Counts: slices.Clone(vote.AppCounts), InvalidCount: vote.InvalidCount, LeadingIndexes: []int{}}
	for index, paperCount := range vote.PaperCounts {
		result.Counts[index] += paperCount
	}
	highestCount := slices.Max(result.Counts)
	for index, count := range result.Counts {
		if count == highestCount && count > 0 {
			result.LeadingIndexes = append(result.LeadingIndexes, index)
		}
	}
	if vote.Threshold != nil {
		result.ThresholdMet = new(isThresholdMet(api.VoteThreshold(*vote.Threshold), vote.EligibleCount, *vote.BallotCount, result.Counts[0]))
	}
	return result
}

// isThresholdMet compares integers, so that no rounding decides a boundary.
func isThresholdMet(threshold api.VoteThreshold, eligibleCount, ballotCount, approvalCount int) bool {
	switch threshold {
	case api.VoteThresholdTurnoutTenth:
		return ballotCount > 0 && 10*ballotCount >= eligibleCount
	case api.VoteThresholdApprovalOverHalf:
		return 2*approvalCount > eligibleCount
	default:
		return 2*ballotCount > eligibleCount
	}
}

func sumCounts(counts []int) int {
	total := 0
	for _, count := range counts {
		total += count
	}
	return total
}
