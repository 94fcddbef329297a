package moderation

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/board"
	"madang/server/internal/community"
	"madang/server/internal/market"
	"madang/server/internal/media"
	"madang/server/internal/moderation/db"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// removalEffects lists, for each kind of target, what its author is told, the audit action and the live topic.
var removalEffects = map[api.ReportTargetKind]struct{ korean, english, auditAction, liveTopic string }{
	api.ReportTargetKindPost:    {"관리사무소가 내 글을 삭제했어요", "The office removed your post", "post_removed", board.LiveTopic},
	api.ReportTargetKindComment: {"관리사무소가 내 댓글을 삭제했어요", "The office removed your comment", "comment_removed", board.LiveTopic},
	api.ReportTargetKindListing: {"관리사무소가 내 판매 글을 삭제했어요", "The office removed your listing", "listing_removed", market.ListingsTopic},
	api.ReportTargetKindMessage: {"관리사무소가 내 메시지를 삭제했어요", "The office removed your message", "chat_message_removed", market.ChatsTopic},
	api.ReportTargetKindUser:    {"관리사무소에서 주의를 요청했어요", "A warning from the office", "user_warned", ""},
}

// ResolveReportCase keeps or removes the target of a case. A target that its author has deleted only closes the case.
func (h Handler) ResolveReportCase(ctx context.Context, request api.ResolveReportCaseRequestObject) (api.ResolveReportCaseResponseObject, error) {
	input := request.Body
	return api.ResolveReportCase204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		reportCase, err := db.New(tx).GetCase(ctx, db.GetCaseParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID})
		if err != nil {
			return postgres.WrapLookupError(err, "report case", request.ID)
		}
		if reportCase.ResolvedAt != nil {
			return apperror.Conflict("report_case_resolved", "report case %s is already resolved", request.ID)
		}
		kind := api.ReportTargetKind(reportCase.TargetKind)
		if err := h.closeOpenCase(ctx, tx, kind, reportCase.TargetID); err != nil {
			return err
		}
		action := "report_dismissed"
		switch {
		case input.Decision == api.ReportResolutionDecisionRemove:
			action, err = removalEffects[kind].auditAction, h.removeTarget(ctx, tx, kind, reportCase.TargetID, input.Reason)
		case kind == api.ReportTargetKindPost:
			err = h.restorePost(ctx, tx, reportCase.TargetID, input.Reason)
		}
		if err := ignoreNotFound(err); err != nil {
			return err
		}
		return audit.Record(ctx, tx, h.Clock.Now(), action, input.Reason)
	})
}

// RemoveContent removes a post, comment or listing whether or not it was reported.
func (h Handler) RemoveContent(ctx context.Context, request api.RemoveContentRequestObject) (api.RemoveContentResponseObject, error) {
	input := request.Body
	kind := api.ReportTargetKind(input.TargetKind)
	return api.RemoveContent204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		if err := h.closeOpenCase(ctx, tx, kind, input.TargetID); err != nil {
			return err
		}
		if err := h.removeTarget(ctx, tx, kind, input.TargetID, input.Reason); err != nil {
			return err
		}
		return audit.Record(ctx, tx, h.Clock.Now(), removalEffects[kind].auditAction, input.Reason)
	})
}

// closeOpenCase resolves the open case about a target, if there is one, and deletes its copies.
func (h Handler) closeOpenCase(ctx context.Context, tx pgx.Tx, kind api.ReportTargetKind, targetID uuid.UUID) error {
	complexID := principal.FromContext(ctx).ComplexID
	reportIDs, err := db.New(tx).ResolveOpenCase(ctx, db.ResolveOpenCaseParams{
		ComplexID: complexID, TargetKind: string(kind), TargetID: targetID, Now: h.Clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("resolve case for %s %s: %w", kind, targetID, err)
	}
	for _, reportID := range reportIDs {
		if err := media.Detach(ctx, tx, media.Owner{Kind: mediaKind, ID: reportID}); err != nil {
			return err
		}
	}
	managers := community.SelectManagers(complexID)
	h.PublishAfterCommit(tx, managers, liveTopic)
	return notifications.WithdrawByKey(ctx, tx, h.Services, managers, buildReviewKey(targetID))
}

func (h Handler) restorePost(ctx context.Context, tx pgx.Tx, id uuid.UUID, reason string) error {
	post, err := board.RestorePost(ctx, tx, id)
	if err != nil {
		return err
	}
	h.PublishAfterCommit(tx, community.SelectMembers(principal.FromContext(ctx).ComplexID), board.LiveTopic)
	title := notifications.Text{Korean: "숨겨졌던 내 글이 복구됐어요", English: "Your post was restored"}
	return h.notifyAuthor(ctx, tx, post, title, notifications.NewVerbatimText(reason))
}

func (h Handler) removeTarget(ctx context.Context, tx pgx.Tx, kind api.ReportTargetKind, id uuid.UUID, reason string) error {
	var content community.Content
	var err error
	switch kind {
	case api.ReportTargetKindPost:
		content, err = board.RemovePost(ctx, tx, id, reason, h.Clock.Now())
	case api.ReportTargetKindComment:
		content, err = board.RemoveComment(ctx, tx, id)
	case api.ReportTargetKindListing:
		content, err = h.Market.RemoveListing(ctx, tx, id, reason)
	case api.ReportTargetKindMessage:
		content, err = market.RemoveMessage(ctx, tx, id)
	default:
		content, err = readUser(ctx, tx, id)
	}
	if err != nil {
		return err
	}
	effect := removalEffects[kind]
	if effect.liveTopic != "" {
		h.PublishAfterCommit(tx, community.SelectMembers(principal.FromContext(ctx).ComplexID), effect.liveTopic)
	}
	title := notifications.Text{Korean: effect.korean, English: effect.english}
	return h.notifyAuthor(ctx, tx, content, title, notifications.NewVerbatimText(reason))
}

func ignoreNotFound(err error) error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Kind == apperror.KindNotFound {
		return nil
	}
	return err
}
