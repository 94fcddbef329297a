package votes

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/principal"
	"madang/server/internal/votes/db"
)

// SubmitPaperCount stores the count of the paper ballots, replacing an unconfirmed one.
// It releases the result only if the complex has no other manager to confirm it.
func (h Handler) SubmitPaperCount(ctx context.Context, request api.SubmitPaperCountRequestObject) (api.SubmitPaperCountResponseObject, error) {
	caller, input := principal.FromContext(ctx), *request.Body
	return api.SubmitPaperCount204Response{}, h.changeVote(ctx, request.ID, func(tx pgx.Tx, vote db.Vote) error {
		if err := validatePaperCount(vote, input); err != nil {
			return err
		}
		name, err := loadCallerName(ctx, tx)
		if err != nil {
			return err
		}
		err = db.New(tx).StorePaperCount(ctx, db.StorePaperCountParams{
			ID: vote.ID, PaperCounts: input.Counts, InvalidCount: input.InvalidCount, CountedBy: &caller.UserID, CountedByName: &name,
		})
		if err != nil {
			return fmt.Errorf("store paper count of vote %s: %w", vote.ID, err)
		}
		if err := h.recordChange(ctx, tx, vote, "paper_count_submitted"); err != nil {
			return err
		}
		hasOtherManager, err := db.New(tx).HasOtherManager(ctx, db.HasOtherManagerParams{ComplexID: vote.ComplexID, UserID: caller.UserID, Now: h.Clock.Now()})
		if err != nil {
			return fmt.Errorf("query other managers: %w", err)
		}
		if !hasOtherManager {
			return h.releaseResult(ctx, tx, vote, nil)
		}
		otherManagers := getManagers(vote.ComplexID)
		otherManagers.ExcludedUserID = caller.UserID
		return notifications.Send(ctx, tx, h.Services, otherManagers, buildMessage(vote.ID, vote.Title, confirmationNeededTitle))
	})
}

// ConfirmPaperCount releases the result when a second manager enters the same counts without having seen the first ones.
func (h Handler) ConfirmPaperCount(ctx context.Context, request api.ConfirmPaperCountRequestObject) (api.ConfirmPaperCountResponseObject, error) {
	input := *request.Body
	return api.ConfirmPaperCount204Response{}, h.changeVote(ctx, request.ID, func(tx pgx.Tx, vote db.Vote) error {
		if err := validatePaperCount(vote, input); err != nil {
			return err
		}
		switch {
		case vote.PaperCounts == nil:
			return apperror.Conflict("paper_count_missing", "vote %s has no paper count to confirm", vote.ID)
		case convert.ValueOrZero(vote.CountedBy) == principal.FromContext(ctx).UserID:
			return apperror.Conflict("second_manager_required", "the manager who entered the paper count cannot confirm it")
		case !slices.Equal(vote.PaperCounts, input.Counts):
			return apperror.Conflict("paper_count_differs", "counts differ from those of the first manager")
		}
		name, err := loadCallerName(ctx, tx)
		if err != nil {
			return err
		}
		if err := h.releaseResult(ctx, tx, vote, &name); err != nil {
			return err
		}
		return h.recordChange(ctx, tx, vote, "paper_count_confirmed")
	})
}

func validatePaperCount(vote db.Vote, input api.VotePaperCountInput) error {
	if vote.Status != "counting" {
		return apperror.Conflict("vote_not_counting", "vote %s has status %s", vote.ID, vote.Status)
	}
	if len(input.Counts) != len(vote.Options) {
		return apperror.Invalid("counts", "paper_count_mismatch", "counts has %d elements for %d options", len(input.Counts), len(vote.Options))
	}
	recordedCount := *vote.BallotCount - sumCounts(vote.AppCounts)
	if total := sumCounts(input.Counts) + input.InvalidCount; total != recordedCount {
		return apperror.Invalid("invalidCount", "paper_count_mismatch",
			"counts and invalidCount add up to %d, but %d paper ballots are recorded", total, recordedCount)
	}
	return nil
}
