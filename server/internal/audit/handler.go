package audit

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit/db"
	"madang/server/internal/backend"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

const retentionYears = 3

// Handler implements the audit log operations.
type Handler struct{ backend.Services }

// ListAuditEntries returns a page of the log. Action labels exist only in the app, which sends the actions that match its search.
func (h Handler) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListEntries(ctx, db.ListEntriesParams{
		ComplexID: principal.FromContext(ctx).ComplexID, Pattern: postgres.BuildSearchPattern(request.Params.Search),
		Actions:   strings.Split(convert.ValueOrZero(request.Params.Actions), ","),
		AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list audit entries: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListEntriesRow) pagination.Key { return pagination.Key{Time: row.CreatedAt, ID: row.ID} })
	return api.ListAuditEntries200JSONResponse{NextCursor: nextCursor, Items: convert.Slice(rows, func(row db.ListEntriesRow) api.AuditEntry {
		return api.AuditEntry{ID: row.ID, ActorName: row.ActorName, Action: row.Action, Subject: row.Subject, CreatedAt: row.CreatedAt}
	})}, nil
}

// DeleteExpired is the retention hook for audit entries.
func DeleteExpired(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteEntriesBefore(ctx, now.AddDate(-retentionYears, 0, 0))
}
