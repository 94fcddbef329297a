package votes

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/media"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/principal"
	"madang/server/internal/votes/db"
)

const retentionYears = 5

// ListVoteDeadlines is the calendar source for the votes that address the caller's building.
func (h Handler) ListVoteDeadlines(ctx context.Context, firstDay, endDay time.Time) ([]api.CalendarEntry, error) {
	caller := principal.FromContext(ctx)
	if !getViewers(caller.ComplexID).Includes(caller) {
		return nil, nil
	}
	rows, err := db.New(h.Pool).ListDeadlines(ctx, db.ListDeadlinesParams{
		ComplexID: caller.ComplexID, IsManager: caller.Access == principal.Manager, Building: caller.Building,
		StartTime: dates.GetStartOfDay(firstDay, caller.Location), EndTime: dates.GetStartOfDay(endDay, caller.Location),
	})
	return convert.Slice(rows, func(row db.ListDeadlinesRow) api.CalendarEntry {
		return api.CalendarEntry{
			ID: row.ID, Kind: api.CalendarEntryKindVoteDeadline, Title: row.Title, StartAt: &row.ClosesAt,
			Date: types.Date{Time: dates.GetLocalDate(row.ClosesAt, caller.Location)}, Link: new(buildLink(row.ID)),
		}
	}), err
}

// CountVotesAwaitingCount is the managers' work queue of results that wait for a paper count or its confirmation.
func (h Handler) CountVotesAwaitingCount(ctx context.Context) ([]api.WorkQueue, error) {
	caller := principal.FromContext(ctx)
	if caller.Access != principal.Manager {
		return nil, nil
	}
	rows, err := db.New(h.Pool).ListCountingQueue(ctx, caller.ComplexID)
	return convert.Slice(rows, func(row db.ListCountingQueueRow) api.WorkQueue {
		return api.WorkQueue{Name: "countingVotes", Count: row.ItemCount, OldestAt: &row.OldestAt}
	}), err
}

// TransferVoters lets a family that moves within the complex keep its voter entries. A move-out changes nothing.
func TransferVoters(ctx context.Context, tx pgx.Tx, household backend.EndedHousehold) error {
	if household.SuccessorID == nil {
		return nil
	}
	return db.New(tx).TransferVoters(ctx, db.TransferVotersParams{HouseholdID: household.HouseholdID, SuccessorID: *household.SuccessorID})
}

// DeleteExpired deletes votes five years after their result.
func DeleteExpired(ctx context.Context, tx pgx.Tx, now time.Time) error {
	ids, err := db.New(tx).DeleteOldVotes(ctx, now.AddDate(-retentionYears, 0, 0))
	if err != nil {
		return fmt.Errorf("delete expired votes: %w", err)
	}
	for _, id := range ids {
		if err := media.Detach(ctx, tx, getMediaOwner(id)); err != nil {
			return err
		}
	}
	return nil
}
