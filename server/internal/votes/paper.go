package votes

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/unitname"
	"madang/server/internal/votes/db"
)

// ListVoteVoters returns one page of the voter list with each entry's participation.
func (h Handler) ListVoteVoters(ctx context.Context, request api.ListVoteVotersRequestObject) (api.ListVoteVotersResponseObject, error) {
	params := request.Params
	page, err := pagination.Parse(params.Limit, params.Cursor, pagination.Ascending)
	if err != nil {
		return nil, err
	}
	if _, err := h.findVote(ctx, request.ID); err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListVoters(ctx, db.ListVotersParams{
		VoteID: request.ID, Participation: (*string)(params.Participation), Pattern: buildVoterPattern(convert.ValueOrZero(params.Search)),
		AfterKey: page.After.Text, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list voters of vote %s: %w", request.ID, err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListVotersRow) pagination.Key { return pagination.Key{Text: row.SortKey, ID: row.ID} })
	items := convert.Slice(rows, func(row db.ListVotersRow) api.VoteVoter {
		return api.VoteVoter{
			ID: row.ID, Unit: api.UnitAddress{Building: row.Building, Number: row.Number}, Name: row.Name,
			Channel: (*api.VoteChannel)(row.Channel), RecordedAt: row.RecordedAt,
		}
	})
	return api.ListVoteVoters200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// RecordPaperBallot records that a voter without a ballot received a paper one.
func (h Handler) RecordPaperBallot(ctx context.Context, request api.RecordPaperBallotRequestObject) (api.RecordPaperBallotResponseObject, error) {
	return api.RecordPaperBallot204Response{}, h.changeParticipation(ctx, request.ID, "paper_ballot_recorded", paperRecordedTitle, func(queries *db.Queries) error {
		rowCount, err := queries.RecordPaperBallot(ctx, db.RecordPaperBallotParams{ID: request.ID, Now: h.Clock.Now()})
		if err == nil && rowCount == 0 {
			return apperror.Conflict("voter_already_voted", "voter %s already has an app or paper ballot", request.ID)
		}
		return err
	})
}

// UndoPaperBallot removes a mistaken paper record, after which the voter can use either channel.
func (h Handler) UndoPaperBallot(ctx context.Context, request api.UndoPaperBallotRequestObject) (api.UndoPaperBallotResponseObject, error) {
	return api.UndoPaperBallot204Response{}, h.changeParticipation(ctx, request.ID, "paper_ballot_undone", paperUndoneTitle, func(queries *db.Queries) error {
		rowCount, err := queries.UndoPaperBallot(ctx, request.ID)
		if err == nil && rowCount == 0 {
			return apperror.Conflict("no_paper_ballot", "voter %s has no paper ballot", request.ID)
		}
		return err
	})
}

// changeParticipation runs change while the vote is open, tells the voter and writes the audit entry.
func (h Handler) changeParticipation(ctx context.Context, voterID uuid.UUID, auditAction string, title notifications.Text, change func(*db.Queries) error) error {
	complexID := principal.FromContext(ctx).ComplexID
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		row, err := db.New(tx).LockVoteForPaperBallot(ctx, db.LockVoteForPaperBallotParams{ComplexID: complexID, ID: voterID})
		if err != nil {
			return postgres.WrapLookupError(err, "voter", voterID)
		}
		if err := requireOpen(row.Status, row.ClosesAt, h.Clock.Now()); err != nil {
			return err
		}
		if err := change(db.New(tx)); err != nil {
			return err
		}
		selection := db.ListVoterUsersParams{VoteID: row.VoteID, VoterID: &voterID}
		if err := h.notifyVoters(ctx, tx, complexID, selection, buildMessage(row.VoteID, row.Title, title)); err != nil {
			return err
		}
		h.RunAfterCommit(tx, func() { h.turnoutUpdates.Publish(complexID) })
		return audit.Record(ctx, tx, h.Clock.Now(), auditAction, unitname.FormatAddress(row.Building, row.Number)+" · "+row.Title)
	})
}

// buildVoterPattern matches "101동 1203호", "101동" and "1203호" against the stored form "101-1203".
func buildVoterPattern(search string) *string {
	search = strings.TrimSpace(search)
	if building, number, err := unitname.ParseAddress(search); err == nil {
		search = building + "-" + number
	} else if building, isBuilding := strings.CutSuffix(search, "동"); isBuilding && strings.ContainsAny(building, "0123456789") {
		search = building + "-"
	} else if number, isNumber := strings.CutSuffix(search, "호"); isNumber && strings.ContainsAny(number, "0123456789") {
		search = "-" + number
	}
	return postgres.BuildSearchPattern(&search)
}
