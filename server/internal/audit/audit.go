// Package audit records the changes that staff make.
package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/audit/db"
	"madang/server/internal/platform/principal"
)

// Record logs a change by the caller in ctx, in the transaction that makes the change.
// action is a snake_case key of the app's auditActions translations; subject is searchable text that names the object.
func Record(ctx context.Context, tx pgx.Tx, now time.Time, action, subject string) error {
	err := db.New(tx).CreateEntry(ctx, db.CreateEntryParams{
		MembershipID: principal.FromContext(ctx).MembershipID, Action: action, Subject: subject, Now: now,
	})
	if err != nil {
		return fmt.Errorf("record audit action %s: %w", action, err)
	}
	return nil
}
