package fees

import (
	"context"
	"fmt"
	"time"

	"madang/server/internal/api"
	"madang/server/internal/fees/db"
	"madang/server/internal/platform/pagination"
)

const (
	// unlimitedMonthCount is the page size of a request without a limit: twice the retention period.
	unlimitedMonthCount = 2 * 12 * retentionYears
	// comparedMonthCount is how far back a statement compares: to the same month of the previous year.
	comparedMonthCount = 12
)

// parseMonthPage reads the parameters of a list that is ordered by month, highest first.
func parseMonthPage(limit *int, cursor *string) (pagination.Page, error) {
	if limit == nil {
		limit = new(unlimitedMonthCount)
	}
	return pagination.Parse(limit, cursor, pagination.Descending)
}

// listStatementPage returns one page of the statements that params selects, and the cursor of the next page.
func listStatementPage(ctx context.Context, queries *db.Queries, params db.ListStatementsParams, limit *int, cursor *string) ([]api.FeeStatement, *string, error) {
	page, err := parseMonthPage(limit, cursor)
	if err != nil {
		return nil, nil, err
	}
	params.BeforeMonth, params.RowLimit = page.After.Time, page.FetchCount-1+comparedMonthCount
	rows, err := queries.ListStatements(ctx, params)
	if err != nil {
		return nil, nil, fmt.Errorf("list statements of unit %s: %w", params.UnitID, err)
	}
	pageRows, nextCursor := pagination.Trim(page, rows, func(row db.ListStatementsRow) pagination.Key { return getMonthKey(row.Month) })
	return toStatements(pageRows, rows), nextCursor, nil
}

func getMonthKey(month time.Time) pagination.Key { return pagination.Key{Time: month} }
