package fees

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/fees/db"
	"madang/server/internal/fees/feetable"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/principal"
)

// notifyHouseholds announces every correction, and new statements only for the highest month, so that importing
// history is silent. The messages hold no amount, since they appear on lock screens.
func (h Handler) notifyHouseholds(ctx context.Context, tx pgx.Tx, revision db.FeeRevision, changes plan) error {
	month, dueDate := revision.Month, revision.DueDate
	err := h.notifyUnits(ctx, tx, revision, changes.corrected,
		notifications.Text{Korean: month.Format("2006년 1월 관리비가 정정됐어요"), English: "Your " + month.Format("January 2006") + " maintenance fee was corrected"},
		notifications.NewVerbatimText(convert.ValueOrZero(revision.Reason)))
	if err != nil || !changes.isHighestMonth {
		return err
	}
	return h.notifyUnits(ctx, tx, revision, changes.added,
		notifications.Text{Korean: month.Format("1월 관리비가 나왔어요"), English: "Your " + month.Format("January") + " maintenance fee is ready"},
		notifications.Text{Korean: dueDate.Format("납부 기한은 1월 2일이에요."), English: "It is due on " + dueDate.Format("January 2") + "."})
}

func (h Handler) notifyUnits(ctx context.Context, tx pgx.Tx, revision db.FeeRevision, statements []feetable.Statement, title, body notifications.Text) error {
	householdIDs, err := db.New(tx).ListRecipientHouseholds(ctx, db.ListRecipientHouseholdsParams{
		ComplexID: revision.ComplexID, Month: revision.Month, UnitIds: listUnitIDs(statements),
	})
	if err != nil {
		return fmt.Errorf("list households to notify: %w", err)
	}
	if len(householdIDs) == 0 {
		return nil
	}
	audience := principal.Audience{ComplexID: revision.ComplexID, Access: []principal.Access{principal.Resident}, HouseholdIDs: householdIDs}
	return notifications.Send(ctx, tx, h.Services, audience, notifications.Message{
		Category: notifications.Household, Title: title, Body: body, Link: formatLink(revision.Month),
	})
}
