package fees

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/fees/db"
	"madang/server/internal/fees/feetable"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/spreadsheet"
)

const retentionYears = 5

var templateLabels = []string{
	"동", "호", "일반관리비", "청소비", "경비비", "소독비", "승강기유지비", "수선유지비", "장기수선충당금",
	"세대전기료", "공동전기료", "세대수도료", "세대난방비", "세대급탕비", "당월부과액", "미납액", "납기내",
}

// ListFeeMonths returns the published months with their revisions.
func (h Handler) ListFeeMonths(ctx context.Context, request api.ListFeeMonthsRequestObject) (api.ListFeeMonthsResponseObject, error) {
	complexID, queries := principal.FromContext(ctx).ComplexID, db.New(h.Pool)
	page, err := parseMonthPage(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	params := db.ListMonthsParams{ComplexID: complexID, BeforeMonth: page.After.Time, FetchCount: page.FetchCount}
	if request.Params.Month != nil {
		month, err := dates.ParseMonth(*request.Params.Month)
		if err != nil {
			return nil, err
		}
		params.Month = &month
	}
	months, err := queries.ListMonths(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list fee months: %w", err)
	}
	months, nextCursor := pagination.Trim(page, months, func(row db.FeeMonth) pagination.Key { return getMonthKey(row.Month) })
	revisions, err := queries.ListRevisions(ctx, db.ListRevisionsParams{
		ComplexID: complexID, Months: convert.Slice(months, func(row db.FeeMonth) time.Time { return row.Month }),
	})
	if err != nil {
		return nil, fmt.Errorf("list fee revisions: %w", err)
	}
	items := convert.Slice(months, func(row db.FeeMonth) api.FeeMonth {
		item := api.FeeMonth{Month: formatMonth(row.Month), HouseholdCount: row.HouseholdCount, TotalAmount: row.Total, Revisions: []api.FeeRevision{}}
		for _, revision := range revisions {
			if revision.Month.Equal(row.Month) {
				item.Revisions = append(item.Revisions, toRevision(revision))
			}
		}
		return item
	})
	return api.ListFeeMonths200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// WithdrawFeeMonth deletes a month that was published by mistake, with its notifications.
func (h Handler) WithdrawFeeMonth(ctx context.Context, request api.WithdrawFeeMonthRequestObject) (api.WithdrawFeeMonthResponseObject, error) {
	complexID, input := principal.FromContext(ctx).ComplexID, request.Body
	month, err := dates.ParseMonth(input.Month)
	if err != nil {
		return nil, err
	}
	return api.WithdrawFeeMonth204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		queries := db.New(tx)
		if err := queries.LockComplexFees(ctx, complexID); err != nil {
			return fmt.Errorf("lock fees of complex %s: %w", complexID, err)
		}
		deletedCount, err := queries.DeleteMonth(ctx, db.DeleteMonthParams{ComplexID: complexID, Month: month})
		if err != nil {
			return fmt.Errorf("delete fee month %s: %w", input.Month, err)
		}
		if deletedCount == 0 {
			return apperror.NotFound("fee month", input.Month)
		}
		if err := notifications.DeleteByLink(ctx, tx, complexID, formatLink(month)); err != nil {
			return fmt.Errorf("delete notifications of fee month %s: %w", input.Month, err)
		}
		h.publishChange(tx, complexID)
		return audit.Record(ctx, tx, h.Clock.Now(), "fees_withdrawn", input.Month+" · "+input.Reason)
	})
}

// GetFeeTemplate returns a workbook with common charge columns and one row per active unit.
func (h Handler) GetFeeTemplate(ctx context.Context, _ api.GetFeeTemplateRequestObject) (api.GetFeeTemplateResponseObject, error) {
	directory, err := loadDirectory(ctx, db.New(h.Pool), principal.FromContext(ctx).ComplexID)
	if err != nil {
		return nil, err
	}
	rows := convert.Slice(directory.Units, func(unit feetable.Unit) []any { return []any{unit.Address.Building, unit.Address.Number} })
	content, err := spreadsheet.Write("관리비", templateLabels, rows)
	if err != nil {
		return nil, err
	}
	return api.GetFeeTemplate200ApplicationOctetStreamResponse{Body: content, ContentLength: int64(content.Len())}, nil
}

// DeleteExpired removes the months past the retention period and the imports that were never published.
func DeleteExpired(ctx context.Context, tx pgx.Tx, now time.Time) error {
	queries := db.New(tx)
	if err := queries.DeleteExpiredImports(ctx, now.Add(-importLifetime)); err != nil {
		return fmt.Errorf("delete expired fee imports: %w", err)
	}
	return queries.DeleteExpiredMonths(ctx, getOldestKeptMonth(now))
}

// getOldestKeptMonth allows one more month, because a month is billed in the following one.
func getOldestKeptMonth(today time.Time) time.Time {
	return time.Date(today.Year()-retentionYears, today.Month()-1, 1, 0, 0, 0, 0, time.UTC)
}

func toRevision(revision db.FeeRevision) api.FeeRevision {
	return api.FeeRevision{
		Number: revision.Number, DueDate: types.Date{Time: revision.DueDate}, FileName: revision.FileName, Reason: revision.Reason,
		AddedCount: revision.AddedCount, CorrectedCount: revision.CorrectedCount, PublishedAt: revision.PublishedAt,
	}
}
