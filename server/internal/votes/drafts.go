package votes

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/media"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/principal"
	"madang/server/internal/targeting"
	"madang/server/internal/votes/db"
)

// CreateVote stores a draft, which only managers see.
func (h Handler) CreateVote(ctx context.Context, request api.CreateVoteRequestObject) (api.CreateVoteResponseObject, error) {
	input, err := h.normalizeInput(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	var vote db.Vote
	err = h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		vote, err = db.New(tx).CreateVote(ctx, db.CreateVoteParams{
			ComplexID: principal.FromContext(ctx).ComplexID, Title: input.Title, Description: input.Description, AttachmentUrls: input.AttachmentUrls,
			Options: input.Options, Scope: string(input.Scope), Buildings: input.Buildings, Threshold: (*string)(input.Threshold),
			OpensAt: input.OpensAt, ClosesAt: input.ClosesAt,
		})
		if err != nil {
			return fmt.Errorf("create vote: %w", err)
		}
		return h.finishDraftSave(ctx, tx, vote, "vote_created")
	})
	return api.CreateVote201JSONResponse(toVote(vote, h.Clock.Now())), err
}

// UpdateVote replaces a vote that has not opened.
func (h Handler) UpdateVote(ctx context.Context, request api.UpdateVoteRequestObject) (api.UpdateVoteResponseObject, error) {
	input, err := h.normalizeInput(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	var vote db.Vote
	err = h.changeUnopenedVote(ctx, request.ID, func(tx pgx.Tx, _ db.Vote) (err error) {
		vote, err = db.New(tx).UpdateVote(ctx, db.UpdateVoteParams{
			ID: request.ID, Title: input.Title, Description: input.Description, AttachmentUrls: input.AttachmentUrls,
			Options: input.Options, Scope: string(input.Scope), Buildings: input.Buildings, Threshold: (*string)(input.Threshold),
			OpensAt: input.OpensAt, ClosesAt: input.ClosesAt,
		})
		if err != nil {
			return fmt.Errorf("update vote %s: %w", request.ID, err)
		}
		return h.finishDraftSave(ctx, tx, vote, "vote_updated")
	})
	return api.UpdateVote200JSONResponse(toVote(vote, h.Clock.Now())), err
}

// DeleteVote deletes a vote that has not opened.
func (h Handler) DeleteVote(ctx context.Context, request api.DeleteVoteRequestObject) (api.DeleteVoteResponseObject, error) {
	return api.DeleteVote204Response{}, h.changeUnopenedVote(ctx, request.ID, func(tx pgx.Tx, vote db.Vote) error {
		if err := db.New(tx).DeleteVote(ctx, vote.ID); err != nil {
			return fmt.Errorf("delete vote %s: %w", vote.ID, err)
		}
		if err := media.Detach(ctx, tx, getMediaOwner(vote.ID)); err != nil {
			return err
		}
		return h.recordChange(ctx, tx, vote, "vote_deleted")
	})
}

// PublishVote schedules a vote, or opens it if opensAt has passed.
func (h Handler) PublishVote(ctx context.Context, request api.PublishVoteRequestObject) (api.PublishVoteResponseObject, error) {
	return api.PublishVote204Response{}, h.changeUnopenedVote(ctx, request.ID, func(tx pgx.Tx, vote db.Vote) (err error) {
		switch now := h.Clock.Now(); {
		case !vote.ClosesAt.After(now):
			return apperror.Conflict("vote_closes_too_early", "closesAt %s has passed", vote.ClosesAt.Format(time.RFC3339))
		case vote.OpensAt.After(now):
			err = db.New(tx).SetStatus(ctx, db.SetStatusParams{ID: vote.ID, Status: "scheduled"})
		default:
			vote.OpensAt = now
			err = h.openVote(ctx, tx, vote)
		}
		if err != nil {
			return fmt.Errorf("publish vote %s: %w", vote.ID, err)
		}
		return h.recordChange(ctx, tx, vote, "vote_published")
	})
}

// UnpublishVote turns a scheduled vote back into a draft.
func (h Handler) UnpublishVote(ctx context.Context, request api.UnpublishVoteRequestObject) (api.UnpublishVoteResponseObject, error) {
	return api.UnpublishVote204Response{}, h.changeUnopenedVote(ctx, request.ID, func(tx pgx.Tx, vote db.Vote) error {
		if err := db.New(tx).SetStatus(ctx, db.SetStatusParams{ID: vote.ID, Status: "draft"}); err != nil {
			return fmt.Errorf("unpublish vote %s: %w", vote.ID, err)
		}
		return h.recordChange(ctx, tx, vote, "vote_unpublished")
	})
}

func (h Handler) changeUnopenedVote(ctx context.Context, id uuid.UUID, change func(pgx.Tx, db.Vote) error) error {
	return h.changeVote(ctx, id, func(tx pgx.Tx, vote db.Vote) error {
		if hasOpened(vote) {
			return apperror.Conflict("vote_already_opened", "vote %s has status %s and is frozen", id, vote.Status)
		}
		return change(tx, vote)
	})
}

func (h Handler) finishDraftSave(ctx context.Context, tx pgx.Tx, vote db.Vote, auditAction string) error {
	if err := media.Attach(ctx, tx, getMediaOwner(vote.ID), vote.AttachmentUrls, getManagers(vote.ComplexID)); err != nil {
		return err
	}
	return h.recordChange(ctx, tx, vote, auditAction)
}

func (h Handler) recordChange(ctx context.Context, tx pgx.Tx, vote db.Vote, auditAction string) error {
	h.PublishAfterCommit(tx, getManagers(vote.ComplexID), liveTopic)
	return audit.Record(ctx, tx, h.Clock.Now(), auditAction, vote.Title)
}

// normalizeInput trims the texts and checks the rules that the contract cannot express.
func (h Handler) normalizeInput(ctx context.Context, input api.VoteInput) (api.VoteInput, error) {
	now := h.Clock.Now()
	input.Title, input.Options = strings.TrimSpace(input.Title), convert.Slice(input.Options, strings.TrimSpace)
	switch {
	case len(slices.Compact(slices.Sorted(slices.Values(input.Options)))) < len(input.Options):
		return input, apperror.Invalid("options", "vote_options_repeat", "options contains the same text twice")
	case !input.ClosesAt.After(input.OpensAt) || !input.ClosesAt.After(now):
		return input, apperror.Invalid("closesAt", "vote_closes_too_early", "closesAt must be after opensAt and in the future")
	case input.ClosesAt.After(now.AddDate(1, 0, 0)):
		return input, apperror.Invalid("closesAt", "vote_period_out_of_range", "closesAt is more than a year ahead")
	case input.OpensAt.Before(now.AddDate(-1, 0, 0)):
		return input, apperror.Invalid("opensAt", "vote_period_out_of_range", "opensAt is more than a year ago")
	}
	var err error
	input.Buildings, err = targeting.ResolveBuildings(ctx, h.Pool, principal.FromContext(ctx).ComplexID, input.Buildings)
	return input, err
}
