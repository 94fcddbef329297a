package parking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/principal"
)

// GetVisitorSummary returns the count of each list filter and, for a resident, the balance and recent visitors.
func (h Handler) GetVisitorSummary(ctx context.Context, _ api.GetVisitorSummaryRequestObject) (api.GetVisitorSummaryResponseObject, error) {
	summarize := summarizeHousehold
	if principal.FromContext(ctx).IsStaff() {
		summarize = summarizeComplex
	}
	summary, err := summarize(ctx, db.New(h.Pool), h.Clock.Now())
	return api.GetVisitorSummary200JSONResponse(summary), err
}

func summarizeComplex(ctx context.Context, queries *db.Queries, now time.Time) (api.VisitorSummary, error) {
	complexID := principal.FromContext(ctx).ComplexID
	rows, err := queries.CountValidPasses(ctx, db.CountValidPassesParams{ComplexID: complexID, Now: now})
	if err != nil {
		return api.VisitorSummary{}, fmt.Errorf("count valid passes: %w", err)
	}
	overstayCount, err := queries.CountOverstays(ctx, db.CountOverstaysParams{ComplexID: complexID, Now: now})
	counts := countByFilter(rows)
	counts[string(api.VisitorFilterOverstay)] = overstayCount
	counts[string(api.VisitorFilterAll)] += overstayCount
	return api.VisitorSummary{Counts: counts, RecentVisitors: []api.RecentVisitor{}}, err
}

func summarizeHousehold(ctx context.Context, queries *db.Queries, now time.Time) (api.VisitorSummary, error) {
	caller := principal.FromContext(ctx)
	rows, err := queries.CountHouseholdPasses(ctx, db.CountHouseholdPassesParams{HouseholdID: caller.HouseholdID, Now: now})
	if err != nil {
		return api.VisitorSummary{}, fmt.Errorf("count household passes: %w", err)
	}
	visitors, err := queries.ListRecentVisitors(ctx, db.ListRecentVisitorsParams{
		HouseholdID: caller.HouseholdID, Now: now, EarliestEnd: now.AddDate(0, 0, -recordRetentionDays),
	})
	if err != nil {
		return api.VisitorSummary{}, fmt.Errorf("list recent visitors: %w", err)
	}
	summary := api.VisitorSummary{
		Counts: countByFilter(rows),
		RecentVisitors: convert.Slice(visitors, func(row db.ListRecentVisitorsRow) api.RecentVisitor {
			return api.RecentVisitor{Plate: row.Plate, Memo: row.Memo, Nights: row.Nights}
		}),
	}
	settings, err := loadSettings(ctx, queries)
	if err != nil || settings.MonthlyPassLimit == nil {
		return summary, err
	}
	passCount, err := countPassesInMonth(ctx, queries, caller.HouseholdID, getFirstOfMonth(dates.GetLocalDate(now, caller.Location)))
	summary.Balance = &api.VisitorPassBalance{Limit: *settings.MonthlyPassLimit, Remaining: max(0, *settings.MonthlyPassLimit-passCount)}
	return summary, err
}

func countByFilter[Row db.CountValidPassesRow | db.CountHouseholdPassesRow](rows []Row) map[string]int {
	counts := map[string]int{}
	for filter, statuses := range filterStatuses {
		counts[string(filter)] = 0
		for _, row := range rows {
			if group := db.CountValidPassesRow(row); slices.Contains(statuses, group.Status) {
				counts[string(filter)] += group.PassCount
			}
		}
	}
	return counts
}

// checkMonthlyLimit refuses the pass that was just saved when it exceeds the limit of a month that it counts in.
func checkMonthlyLimit(ctx context.Context, queries *db.Queries, pass db.SavePassParams) error {
	settings, err := loadSettings(ctx, queries)
	if err != nil || settings.MonthlyPassLimit == nil || pass.Unannounced {
		return err
	}
	lastCountedDate := pass.VisitDate
	if pass.RepeatUntil != nil {
		lastCountedDate = *pass.RepeatUntil
	}
	for month := getFirstOfMonth(pass.VisitDate); !month.After(lastCountedDate); month = month.AddDate(0, 1, 0) {
		passCount, err := countPassesInMonth(ctx, queries, pass.HouseholdID, month)
		if err != nil {
			return err
		}
		if passCount > *settings.MonthlyPassLimit {
			return apperror.Conflict("pass_limit_reached", "the household has used its %d passes of %s", *settings.MonthlyPassLimit, month.Format(dates.MonthLayout))
		}
	}
	return nil
}

func countPassesInMonth(ctx context.Context, queries *db.Queries, householdID uuid.UUID, month time.Time) (int, error) {
	passCount, err := queries.CountPassesInMonth(ctx, db.CountPassesInMonthParams{HouseholdID: householdID, Month: month, NextMonth: month.AddDate(0, 1, 0)})
	if err != nil {
		return 0, fmt.Errorf("count passes of %s: %w", month.Format(dates.MonthLayout), err)
	}
	return passCount, nil
}
