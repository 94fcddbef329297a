package votes

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/media"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/tasks"
	"madang/server/internal/votes/db"
)

// BuildVoteScheduleTask returns the task that opens votes, sends their reminders and closes them.
func (h Handler) BuildVoteScheduleTask() tasks.RowTask {
	return tasks.RowTask{Name: "vote:advance", ListDue: db.New(h.Pool).ListDueVotes, Process: h.advanceVote}
}

// CloseVote ends voting before closesAt.
func (h Handler) CloseVote(ctx context.Context, request api.CloseVoteRequestObject) (api.CloseVoteResponseObject, error) {
	return api.CloseVote204Response{}, h.changeVote(ctx, request.ID, func(tx pgx.Tx, vote db.Vote) error {
		now := h.Clock.Now()
		if err := requireOpen(vote.Status, vote.ClosesAt, now); err != nil {
			return err
		}
		name, err := loadCallerName(ctx, tx)
		if err != nil {
			return err
		}
		if err := h.endVoting(ctx, tx, vote, now, &name); err != nil {
			return err
		}
		return h.recordChange(ctx, tx, vote, "vote_closed")
	})
}

// changeVote runs change with the exclusive lock on a vote of the caller's complex, after every ballot in progress.
func (h Handler) changeVote(ctx context.Context, id uuid.UUID, change func(pgx.Tx, db.Vote) error) error {
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		vote, err := db.New(tx).LockVote(ctx, id)
		if err != nil {
			return postgres.WrapLookupError(err, "vote", id)
		}
		if vote.ComplexID != principal.FromContext(ctx).ComplexID {
			return apperror.NotFound("vote", id)
		}
		return change(tx, vote)
	})
}

func (h Handler) advanceVote(ctx context.Context, id uuid.UUID) error {
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		vote, err := db.New(tx).LockVote(ctx, id)
		switch now := h.Clock.Now(); {
		case postgres.IsNoRows(err):
			return nil
		case err != nil:
			return fmt.Errorf("lock vote %s: %w", id, err)
		case vote.Status == "scheduled" && !vote.OpensAt.After(now):
			return h.openVote(ctx, tx, vote)
		case vote.Status == "open" && !vote.ClosesAt.After(now):
			return h.endVoting(ctx, tx, vote, vote.ClosesAt, nil)
		case vote.RemindAt != nil && !vote.RemindAt.After(now):
			if err := db.New(tx).ClearReminder(ctx, id); err != nil {
				return fmt.Errorf("clear reminder of vote %s: %w", id, err)
			}
			return h.notifyVoters(ctx, tx, vote.ComplexID, db.ListVoterUsersParams{VoteID: id}, buildMessage(id, vote.Title, reminderTitle))
		}
		return nil
	})
}

// openVote freezes the voter list and invites the voters.
func (h Handler) openVote(ctx context.Context, tx pgx.Tx, vote db.Vote) (err error) {
	queries := db.New(tx)
	var eligibleCount int64
	if vote.Scope == "member" {
		eligibleCount, err = queries.FreezeMemberVoters(ctx, db.FreezeMemberVotersParams{VoteID: vote.ID, Now: h.Clock.Now()})
	} else {
		eligibleCount, err = queries.FreezeUnitVoters(ctx, vote.ID)
	}
	if err != nil {
		return fmt.Errorf("freeze voters of vote %s: %w", vote.ID, err)
	}
	err = queries.OpenVote(ctx, db.OpenVoteParams{
		ID: vote.ID, OpensAt: vote.OpensAt, EligibleCount: int(eligibleCount), RemindAt: new(getReminderTime(vote.OpensAt, vote.ClosesAt)),
	})
	if err != nil {
		return fmt.Errorf("open vote %s: %w", vote.ID, err)
	}
	if err := media.Attach(ctx, tx, getMediaOwner(vote.ID), vote.AttachmentUrls, getViewers(vote.ComplexID)); err != nil {
		return err
	}
	h.PublishAfterCommit(tx, getViewers(vote.ComplexID), liveTopic)
	return h.notifyVoters(ctx, tx, vote.ComplexID, db.ListVoterUsersParams{VoteID: vote.ID}, buildMessage(vote.ID, vote.Title, openedTitle))
}

// endVoting stores the app tally and erases the choices. With paper ballots, the result waits for their count.
func (h Handler) endVoting(ctx context.Context, tx pgx.Tx, vote db.Vote, closedAt time.Time, closedByName *string) error {
	queries := db.New(tx)
	choices, err := queries.CountChoices(ctx, vote.ID)
	if err != nil {
		return fmt.Errorf("count choices of vote %s: %w", vote.ID, err)
	}
	appCounts := make([]int, len(vote.Options))
	for _, choice := range choices {
		appCounts[choice.OptionIndex] = choice.BallotCount
	}
	turnout, err := queries.CountTurnout(ctx, vote.ID)
	if err != nil {
		return fmt.Errorf("count turnout of vote %s: %w", vote.ID, err)
	}
	err = queries.StoreTally(ctx, db.StoreTallyParams{
		ID: vote.ID, ClosedAt: &closedAt, ClosedByName: closedByName, AppCounts: appCounts, BallotCount: turnout.AppBallotCount + turnout.PaperBallotCount,
	})
	if err != nil {
		return fmt.Errorf("store tally of vote %s: %w", vote.ID, err)
	}
	if err := queries.EraseChoices(ctx, vote.ID); err != nil {
		return fmt.Errorf("erase choices of vote %s: %w", vote.ID, err)
	}
	if turnout.PaperBallotCount == 0 {
		return h.releaseResult(ctx, tx, vote, nil)
	}
	h.PublishAfterCommit(tx, getViewers(vote.ComplexID), liveTopic)
	return notifications.Send(ctx, tx, h.Services, getManagers(vote.ComplexID), buildMessage(vote.ID, vote.Title, countNeededTitle))
}

func (h Handler) releaseResult(ctx context.Context, tx pgx.Tx, vote db.Vote, confirmedByName *string) error {
	err := db.New(tx).ReleaseResult(ctx, db.ReleaseResultParams{ID: vote.ID, ReleasedAt: new(h.Clock.Now()), ConfirmedByName: confirmedByName})
	if err != nil {
		return fmt.Errorf("release result of vote %s: %w", vote.ID, err)
	}
	audience := getViewers(vote.ComplexID)
	h.PublishAfterCommit(tx, audience, liveTopic)
	audience.Buildings = vote.Buildings
	return notifications.Send(ctx, tx, h.Services, audience, buildMessage(vote.ID, vote.Title, resultTitle))
}

func loadCallerName(ctx context.Context, tx pgx.Tx) (string, error) {
	membershipID := principal.FromContext(ctx).MembershipID
	name, err := db.New(tx).GetMemberName(ctx, membershipID)
	if err != nil {
		return "", postgres.WrapLookupError(err, "membership", membershipID)
	}
	return name, nil
}
