package votes

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/votes/db"
)

// CastBallot stores or changes the one ballot of the caller's voter entry.
func (h Handler) CastBallot(ctx context.Context, request api.CastBallotRequestObject) (api.CastBallotResponseObject, error) {
	caller, optionIndex := principal.FromContext(ctx), request.Body.OptionIndex
	ballot := api.VoteBallot{Channel: api.VoteChannelApp, OptionIndex: &optionIndex, RecordedAt: h.Clock.Now()}
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		vote, err := h.lockVoteForBallot(ctx, tx, request.ID, optionIndex)
		if err != nil {
			return err
		}
		otherUserIDs, err := db.New(tx).CastBallot(ctx, db.CastBallotParams{
			ID: *vote.VoterID, OptionIndex: optionIndex, Now: ballot.RecordedAt, UserID: caller.UserID, OwnersOnly: vote.Scope == "owner",
		})
		if postgres.IsNoRows(err) {
			ballot, err = loadUnchangedBallot(ctx, tx, *vote.VoterID)
			return err
		}
		if err != nil {
			return fmt.Errorf("cast ballot in vote %s: %w", request.ID, err)
		}
		h.RunAfterCommit(tx, func() { h.turnoutUpdates.Publish(caller.ComplexID) })
		message := buildMessage(request.ID, vote.Title, ballotChangedTitle)
		message.Category = notifications.Household
		return h.notifyUsers(ctx, tx, caller.ComplexID, otherUserIDs, message)
	})
	return api.CastBallot200JSONResponse(ballot), err
}

// lockVoteForBallot takes the shared lock on the vote and checks that the caller may choose optionIndex now.
func (h Handler) lockVoteForBallot(ctx context.Context, tx pgx.Tx, voteID uuid.UUID, optionIndex int) (db.LockVoteForBallotRow, error) {
	caller := principal.FromContext(ctx)
	vote, err := db.New(tx).LockVoteForBallot(ctx, db.LockVoteForBallotParams{ComplexID: caller.ComplexID, ID: voteID, MembershipID: caller.MembershipID})
	if err != nil {
		return vote, postgres.WrapLookupError(err, "vote", voteID)
	}
	if err := requireOpen(vote.Status, vote.ClosesAt, h.Clock.Now()); err != nil {
		return vote, err
	}
	voter := eligibility{vote.Scope, vote.Buildings, vote.VoterID != nil, vote.Relation}
	if reason := voter.findIneligibility(caller); reason != nil {
		return vote, apperror.Conflict("vote_not_eligible", "the caller is not eligible in vote %s: %s", voteID, *reason)
	}
	if optionIndex >= vote.OptionCount {
		return vote, apperror.Invalid("optionIndex", "vote_unknown_option", "optionIndex must be less than %d", vote.OptionCount)
	}
	return vote, nil
}

// loadUnchangedBallot explains a ballot that changed no row: it repeats the stored choice, or the voter used paper.
func loadUnchangedBallot(ctx context.Context, tx pgx.Tx, voterID uuid.UUID) (api.VoteBallot, error) {
	stored, err := db.New(tx).GetBallot(ctx, voterID)
	if err != nil {
		return api.VoteBallot{}, postgres.WrapLookupError(err, "voter", voterID)
	}
	if stored.OptionIndex == nil {
		return api.VoteBallot{}, apperror.Conflict("voted_on_paper", "the office recorded a paper ballot for this voter")
	}
	return api.VoteBallot{Channel: api.VoteChannelApp, OptionIndex: stored.OptionIndex, RecordedAt: *stored.RecordedAt}, nil
}
