// Package moderation implements reports, the manager's decisions about them, and blocking.
package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/board"
	"madang/server/internal/community"
	"madang/server/internal/market"
	"madang/server/internal/media"
	"madang/server/internal/moderation/db"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
)

const (
	liveTopic       = "reportCases"
	mediaKind       = "report"
	hidingThreshold = 3
)

var reportingRule = ratelimit.Rule{Name: "reporting", Limit: 30, Window: time.Hour}

// Handler implements the report, removal and blocking operations.
type Handler struct {
	backend.Services
	Market market.Handler
}

// CreateReport stores a report with a copy of its target, and hides a post at the third report.
func (h Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	caller, input, now := principal.FromContext(ctx), request.Body, h.Clock.Now()
	if err := h.Limiter.Consume(ctx, reportingRule, caller.UserID.String()); err != nil {
		return nil, err
	}
	return api.CreateReport204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		queries := db.New(tx)
		content, err := readTarget(ctx, tx, input.TargetKind, input.TargetID)
		if err != nil {
			return err
		}
		if convert.ValueOrZero(content.AuthorID) == caller.UserID {
			return apperror.Conflict("own_content", "the caller is the author of %s %s", input.TargetKind, input.TargetID)
		}
		caseID, err := queries.UpsertOpenCase(ctx, db.UpsertOpenCaseParams{
			ComplexID: caller.ComplexID, TargetKind: string(input.TargetKind), TargetID: input.TargetID, AuthorID: content.AuthorID, Now: now,
		})
		if err != nil {
			return fmt.Errorf("open case for %s %s: %w", input.TargetKind, input.TargetID, err)
		}
		reportID, err := queries.CreateReport(ctx, db.CreateReportParams{
			ComplexID: caller.ComplexID, CaseID: caseID, ReporterID: caller.UserID, Reason: string(input.Reason),
			CopiedText: content.Text, CopiedPhotoUrls: content.PhotoURLs, Now: now,
		})
		if postgres.IsNoRows(err) {
			return nil // The caller has reported it already.
		}
		if err != nil {
			return fmt.Errorf("create report in case %s: %w", caseID, err)
		}
		managers := community.SelectManagers(caller.ComplexID)
		h.PublishAfterCommit(tx, managers, liveTopic)
		if err := media.Share(ctx, tx, media.Owner{Kind: mediaKind, ID: reportID}, content.PhotoURLs, managers); err != nil {
			return err
		}
		if input.TargetKind != api.ReportTargetKindPost {
			return nil
		}
		return h.hidePostAtThreshold(ctx, tx, caseID, input.TargetID)
	})
}

func (h Handler) hidePostAtThreshold(ctx context.Context, tx pgx.Tx, caseID, postID uuid.UUID) error {
	reporterCount, err := db.New(tx).CountNewReporters(ctx, db.CountNewReportersParams{CaseID: caseID, TargetID: postID})
	if err != nil || reporterCount < hidingThreshold {
		return err
	}
	post, err := board.HidePost(ctx, tx, postID)
	if err != nil {
		return ignoreNotFound(err) // A concurrent report has hidden it.
	}
	complexID := principal.FromContext(ctx).ComplexID
	h.PublishAfterCommit(tx, community.SelectMembers(complexID), board.LiveTopic)
	excerpt := notifications.NewVerbatimText(community.BuildExcerpt(post.Text))
	err = notifications.Send(ctx, tx, h.Services, community.SelectManagers(complexID), notifications.Message{
		Category: notifications.Community, Link: "/manager/reports", Body: excerpt, DeduplicationKey: new(buildReviewKey(postID)),
		Title: notifications.Text{Korean: "숨겨진 글을 검토해 주세요", English: "A hidden post needs review"},
	})
	if err != nil {
		return err
	}
	return h.notifyAuthor(ctx, tx, post, notifications.Text{Korean: "신고가 쌓여 내 글이 숨겨졌어요", English: "Your post was hidden after reports"}, excerpt)
}

// buildReviewKey identifies the notification that asks the managers to review a hidden post.
func buildReviewKey(postID uuid.UUID) string { return "review:" + postID.String() }

func (h Handler) notifyAuthor(ctx context.Context, tx pgx.Tx, content community.Content, title, body notifications.Text) error {
	author := community.SelectUser(principal.FromContext(ctx).ComplexID, content.AuthorID)
	return notifications.Send(ctx, tx, h.Services, author, notifications.Message{
		Category: notifications.Community, Title: title, Body: body, Link: content.Link,
	})
}

func readTarget(ctx context.Context, tx pgx.Tx, kind api.ReportTargetKind, id uuid.UUID) (community.Content, error) {
	switch kind {
	case api.ReportTargetKindPost:
		return board.ReadPost(ctx, tx, id)
	case api.ReportTargetKindComment:
		return board.ReadComment(ctx, tx, id)
	case api.ReportTargetKindListing:
		return market.ReadListing(ctx, tx, id)
	case api.ReportTargetKindMessage:
		return market.ReadMessage(ctx, tx, id)
	default:
		return readUser(ctx, tx, id)
	}
}

// readUser returns a current or former member of the caller's complex.
func readUser(ctx context.Context, querier postgres.Querier, id uuid.UUID) (community.Content, error) {
	user, err := db.New(querier).GetMember(ctx, db.GetMemberParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: id})
	if err != nil {
		return community.Content{}, postgres.WrapLookupError(err, "user", id)
	}
	return community.Content{AuthorID: &user.ID, Text: user.Nickname, Link: "/community"}, nil
}
