// Package fees imports, publishes and explains monthly maintenance fee statements.
package fees

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/fees/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/spreadsheet"
)

const liveTopic = "fees"

// Handler implements the fee operations.
type Handler struct{ backend.Services }

// GetFeeHistory returns the statements of the months whose last day the caller's household occupied the unit.
func (h Handler) GetFeeHistory(ctx context.Context, request api.GetFeeHistoryRequestObject) (api.GetFeeHistoryResponseObject, error) {
	caller, queries := principal.FromContext(ctx), db.New(h.Pool)
	statements, nextCursor, err := listStatementPage(ctx, queries, selectOwnStatements(caller), request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	account, err := queries.GetBankAccount(ctx, caller.ComplexID)
	if err != nil {
		return nil, fmt.Errorf("query bank account: %w", err)
	}
	history := api.GetFeeHistory200JSONResponse{Statements: statements, NextCursor: nextCursor}
	if account.BankAccountNumber != "" {
		history.BankAccount = &api.FeeBankAccount{BankName: account.BankName, Number: account.BankAccountNumber, Holder: account.BankAccountHolder}
	}
	return history, nil
}

// LoadLatestSummary returns the caller's statement with the highest billing month.
// It returns nil when there is none, or when the caller is not a resident.
func (h Handler) LoadLatestSummary(ctx context.Context) (*api.FeeSummary, error) {
	caller := principal.FromContext(ctx)
	if caller.Access != principal.Resident {
		return nil, nil
	}
	params := selectOwnStatements(caller)
	params.BeforeMonth, params.RowLimit = pagination.Descending.Time, 2
	rows, err := db.New(h.Pool).ListStatements(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list statements of household %s: %w", caller.HouseholdID, err)
	}
	if len(rows) == 0 {
		return nil, nil
	}
	return new(toSummary(rows[0], findMonth(rows, rows[0].Month.AddDate(0, -1, 0)))), nil
}

// ListFeeDueDates is the calendar source of a resident's due dates.
func (h Handler) ListFeeDueDates(ctx context.Context, firstDay, endDay time.Time) ([]api.CalendarEntry, error) {
	caller := principal.FromContext(ctx)
	if caller.Access != principal.Resident {
		return nil, nil
	}
	rows, err := db.New(h.Pool).ListDueDates(ctx, db.ListDueDatesParams{
		ComplexID: caller.ComplexID, HouseholdID: caller.HouseholdID, FirstDay: firstDay, EndDay: endDay,
	})
	if err != nil {
		return nil, fmt.Errorf("list fee due dates: %w", err)
	}
	return convert.Slice(rows, func(row db.ListDueDatesRow) api.CalendarEntry {
		return api.CalendarEntry{ID: row.ID, Kind: api.CalendarEntryKindFeeDue, Date: types.Date{Time: row.DueDate}, Link: new(formatLink(row.Month))}
	}), nil
}

func selectOwnStatements(caller principal.Principal) db.ListStatementsParams {
	return db.ListStatementsParams{ComplexID: caller.ComplexID, UnitID: caller.UnitID, HouseholdID: &caller.HouseholdID}
}

// toStatements converts pageRows, a prefix of rows. It compares only within rows, so a difference never reveals
// a month that the caller may not read.
func toStatements(pageRows, rows []db.ListStatementsRow) []api.FeeStatement {
	lineSets := make(map[time.Time]*lineSet, len(pageRows)+1)
	for _, row := range rows[:min(len(rows), len(pageRows)+1)] {
		lineSets[row.Month] = &lineSet{labels: row.Labels, keys: convert.Slice(row.Labels, spreadsheet.NormalizeLabel), amounts: row.Amounts}
	}
	return convert.Slice(pageRows, func(row db.ListStatementsRow) api.FeeStatement {
		previousMonth := row.Month.AddDate(0, -1, 0)
		statement := api.FeeStatement{
			Summary: toSummary(row, findMonth(rows, previousMonth)), Lines: compareLines(*lineSets[row.Month], lineSets[previousMonth]),
			MoveInMonth: row.IsMoveInMonth, AreaAverage: row.AreaAverage,
		}
		if lastYear := findMonth(rows, row.Month.AddDate(-1, 0, 0)); lastYear != nil {
			statement.LastYearTotal = &lastYear.Total
		}
		if row.Corrected {
			statement.CorrectionReason = row.Reason
		}
		// The arrears of a move-in month are the previous occupant's, and the amount due would reveal them.
		if !row.IsMoveInMonth {
			statement.Arrears, statement.AmountDue = row.Arrears, row.AmountDue
		}
		return statement
	})
}

func toSummary(row db.ListStatementsRow, previous *db.ListStatementsRow) api.FeeSummary {
	summary := api.FeeSummary{Month: formatMonth(row.Month), Total: row.Total, DueDate: types.Date{Time: row.DueDate}, Corrected: row.Corrected}
	if previous != nil {
		summary.Difference = new(row.Total - previous.Total)
		summary.PercentTenths = calculatePercentTenths(*summary.Difference, previous.Total)
	}
	return summary
}

func findMonth(rows []db.ListStatementsRow, month time.Time) *db.ListStatementsRow {
	index := slices.IndexFunc(rows, func(row db.ListStatementsRow) bool { return row.Month.Equal(month) })
	if index < 0 {
		return nil
	}
	return &rows[index]
}

func formatMonth(month time.Time) string { return month.Format(dates.MonthLayout) }

func formatLink(month time.Time) string { return "/fees/" + formatMonth(month) }
