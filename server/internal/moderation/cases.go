package moderation

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/community"
	"madang/server/internal/moderation/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/principal"
)

const resolvedCaseRetentionYears = 1

// ListReportCases returns one page of the unresolved cases. It never names the reporters.
func (h Handler) ListReportCases(ctx context.Context, request api.ListReportCasesRequestObject) (api.ListReportCasesResponseObject, error) {
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Ascending)
	if err != nil {
		return nil, err
	}
	queries := db.New(h.Pool)
	rows, err := queries.ListOpenCases(ctx, db.ListOpenCasesParams{
		ComplexID: principal.FromContext(ctx).ComplexID, AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list report cases: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListOpenCasesRow) pagination.Key {
		return pagination.Key{Time: row.ReportCase.CreatedAt, ID: row.ReportCase.ID}
	})
	reports, err := queries.ListReports(ctx, convert.Slice(rows, func(row db.ListOpenCasesRow) uuid.UUID { return row.ReportCase.ID }))
	if err != nil {
		return nil, fmt.Errorf("list reports: %w", err)
	}
	reportsByCase := map[uuid.UUID][]db.Report{}
	for _, report := range reports {
		reportsByCase[report.CaseID] = append(reportsByCase[report.CaseID], report)
	}
	cases := convert.Slice(rows, func(row db.ListOpenCasesRow) api.ReportCase { return toCase(row, reportsByCase[row.ReportCase.ID]) })
	return api.ListReportCases200JSONResponse{Items: cases, NextCursor: nextCursor}, nil
}

// CountOpenReportCases is the console's queue of reports.
func (h Handler) CountOpenReportCases(ctx context.Context) ([]api.WorkQueue, error) {
	caller := principal.FromContext(ctx)
	if caller.Access != principal.Manager {
		return nil, nil
	}
	rows, err := db.New(h.Pool).ListCaseQueue(ctx, caller.ComplexID)
	return convert.Slice(rows, func(row db.ListCaseQueueRow) api.WorkQueue {
		return api.WorkQueue{Name: "reportCases", Count: row.ItemCount, OldestAt: &row.OldestAt}
	}), err
}

// DeleteResolvedCases is the retention step for resolved cases and their reports.
func DeleteResolvedCases(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteResolvedCases(ctx, now.AddDate(-resolvedCaseRetentionYears, 0, 0))
}

func toCase(row db.ListOpenCasesRow, reports []db.Report) api.ReportCase {
	copies := convert.Slice(reports, func(report db.Report) api.ReportCopy {
		return api.ReportCopy{Text: report.CopiedText, PhotoUrls: report.CopiedPhotoUrls}
	})
	return api.ReportCase{
		ID: row.ReportCase.ID, TargetKind: api.ReportTargetKind(row.ReportCase.TargetKind), Hidden: row.Hidden,
		Author: community.ToMember(row.ReportCase.AuthorID, row.Nickname, row.PhotoURL), CreatedAt: row.ReportCase.CreatedAt,
		Reasons: convert.Slice(reports, func(report db.Report) api.ReportReason { return api.ReportReason(report.Reason) }),
		Copies: slices.CompactFunc(copies, func(left, right api.ReportCopy) bool {
			return left.Text == right.Text && slices.Equal(left.PhotoUrls, right.PhotoUrls)
		}),
	}
}
