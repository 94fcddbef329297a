package fees

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/fees/db"
	"madang/server/internal/fees/feetable"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// minAverageHouseholds keeps an average from revealing a neighbour's total.
const minAverageHouseholds = 10

// PublishFeeImport publishes a previewed import in one transaction.
func (h Handler) PublishFeeImport(ctx context.Context, request api.PublishFeeImportRequestObject) (api.PublishFeeImportResponseObject, error) {
	complexID := principal.FromContext(ctx).ComplexID
	var revision db.FeeRevision
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		queries := db.New(tx)
		if err := queries.LockComplexFees(ctx, complexID); err != nil {
			return fmt.Errorf("lock fees of complex %s: %w", complexID, err)
		}
		revision, err = queries.GetRevision(ctx, db.GetRevisionParams{ComplexID: complexID, ID: request.ID})
		if postgres.IsNoRows(err) {
			revision, err = h.publishDraft(ctx, tx, request.ID, *request.Body)
		}
		return err
	})
	return api.PublishFeeImport200JSONResponse(toRevision(revision)), err
}

func (h Handler) publishDraft(ctx context.Context, tx pgx.Tx, id uuid.UUID, input api.FeePublicationInput) (revision db.FeeRevision, err error) {
	queries, now := db.New(tx), h.Clock.Now()
	current, err := h.loadDraft(ctx, queries, id)
	if err != nil {
		return revision, err
	}
	changes, err := current.buildPlan(ctx, queries)
	if err != nil {
		return revision, err
	}
	if err := checkPublication(changes, input); err != nil {
		return revision, err
	}
	revision, err = queries.CreateRevision(ctx, db.CreateRevisionParams{
		ID: id, ComplexID: current.complexID, Month: current.month, Number: changes.revisionNumber, DueDate: current.dueDate,
		Reason: input.Reason, FileName: current.fileName, Labels: changes.ChargeLabels,
		AddedCount: len(changes.added), CorrectedCount: len(changes.corrected), Now: now,
	})
	if err != nil {
		return revision, fmt.Errorf("create fee revision: %w", err)
	}
	if err := writeStatements(ctx, queries, revision, changes); err != nil {
		return revision, fmt.Errorf("write statements of %s: %w", formatMonth(revision.Month), err)
	}
	if err := queries.DeleteImport(ctx, id); err != nil {
		return revision, fmt.Errorf("delete fee import %s: %w", id, err)
	}
	if err := h.notifyHouseholds(ctx, tx, revision, changes); err != nil {
		return revision, err
	}
	h.publishChange(tx, revision.ComplexID)
	if revision.Number > 1 {
		return revision, audit.Record(ctx, tx, now, "fees_revised", formatMonth(revision.Month)+" · "+*input.Reason)
	}
	return revision, audit.Record(ctx, tx, now, "fees_published", formatMonth(revision.Month)+" · "+revision.FileName)
}

func checkPublication(changes plan, input api.FeePublicationInput) error {
	switch {
	case len(changes.Errors) > 0:
		return apperror.Conflict("fee_import_has_errors", "the import has %d errors, the first in row %d", len(changes.Errors), changes.Errors[0].Row)
	case input.HouseholdCount != len(changes.Statements) || input.TotalAmount != changes.totalAmount:
		return apperror.Conflict("fee_preview_outdated", "the import now has householdCount %d and totalAmount %d", len(changes.Statements), changes.totalAmount)
	case len(changes.added)+len(changes.corrected) == 0:
		return apperror.Conflict("fee_no_changes", "the import adds and changes no statement")
	case changes.revisionNumber > 1 && input.Reason == nil:
		return apperror.Invalid("reason", "fee_reason_required", "reason is required for revision %d", changes.revisionNumber)
	}
	return nil
}

func writeStatements(ctx context.Context, queries *db.Queries, revision db.FeeRevision, changes plan) error {
	complexID, month := revision.ComplexID, revision.Month
	err := queries.DeleteStatements(ctx, db.DeleteStatementsParams{ComplexID: complexID, Month: month, UnitIds: listUnitIDs(changes.corrected)})
	if err != nil {
		return err
	}
	reserveIndexes := findRepairReserveIndexes(revision.Labels)
	rows := convert.Slice(slices.Concat(changes.added, changes.corrected), func(statement feetable.Statement) db.CreateStatementsParams {
		_, isCorrected := changes.published[statement.Unit.ID]
		row := db.CreateStatementsParams{
			ComplexID: complexID, UnitID: statement.Unit.ID, Month: month, RevisionID: revision.ID, Amounts: statement.Amounts,
			Total: statement.Total, Arrears: statement.Arrears, AmountDue: statement.AmountDue, Corrected: isCorrected,
		}
		for _, index := range reserveIndexes {
			row.RepairReserve = new(convert.ValueOrZero(row.RepairReserve) + statement.Amounts[index])
		}
		return row
	})
	if _, err := queries.CreateStatements(ctx, rows); err != nil {
		return err
	}
	if err := queries.DeleteAreaAverages(ctx, db.DeleteAreaAveragesParams{ComplexID: complexID, Month: month}); err != nil {
		return err
	}
	return queries.SummarizeMonth(ctx, db.SummarizeMonthParams{ComplexID: complexID, Month: month, MinHouseholdCount: minAverageHouseholds})
}

func (h Handler) publishChange(tx pgx.Tx, complexID uuid.UUID) {
	h.PublishAfterCommit(tx, principal.Audience{ComplexID: complexID, Access: []principal.Access{principal.Resident, principal.Manager}}, liveTopic)
}

func listUnitIDs(statements []feetable.Statement) []uuid.UUID {
	return convert.Slice(statements, func(statement feetable.Statement) uuid.UUID { return statement.Unit.ID })
}
