package notices

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/media"
	"madang/server/internal/notices/db"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/tasks"
)

// NewPublicationTask returns the task that publishes scheduled notices.
func (h Handler) NewPublicationTask() tasks.RowTask {
	return tasks.RowTask{Name: "notice:publish", ListDue: db.New(h.Pool).ListDueNotices, Process: h.publishDueNotice}
}

func (h Handler) publishDueNotice(ctx context.Context, id uuid.UUID) error {
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		notice, err := db.New(tx).PublishDueNotice(ctx, db.PublishDueNoticeParams{ID: id, Now: h.Clock.Now()})
		if postgres.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("publish notice %s: %w", id, err)
		}
		return h.distributeNotice(ctx, tx, notice, true)
	})
}

// distributeNotice gives the readers of a saved notice its attachments and a live event, and on publication a notification.
func (h Handler) distributeNotice(ctx context.Context, tx pgx.Tx, notice db.Notice, isPublication bool) error {
	readers := getReaders(notice)
	if err := media.Attach(ctx, tx, getMediaOwner(notice), notice.AttachmentUrls, readers); err != nil {
		return err
	}
	h.publishChange(tx, notice)
	if !isPublication || !notice.Notify {
		return nil
	}
	readers.ExcludedUserID = convert.ValueOrZero(notice.CreatedBy)
	message := notifications.Message{
		Category: notifications.Notices, Title: notifications.Text{Korean: "새 공지", English: "New notice"},
		Body: notifications.NewVerbatimText(notice.Title), Link: buildLink(notice.ID),
	}
	return notifications.Send(ctx, tx, h.Services, readers, message)
}

func (h Handler) publishChange(tx pgx.Tx, notice db.Notice) {
	h.PublishAfterCommit(tx, getReaders(notice), "notices")
	h.PublishAfterCommit(tx, getReaders(notice), "notice")
}

// getReaders selects the same members as the SQL function can_read_notice.
func getReaders(notice db.Notice) principal.Audience {
	readers := principal.Audience{ComplexID: notice.ComplexID, Buildings: notice.Buildings}
	switch {
	case notice.Scheduled:
		readers.Access = []principal.Access{principal.Manager}
	case notice.Public:
		readers.Access = append(readers.GetAccess(), principal.Applicant)
	}
	return readers
}

func getMediaOwner(notice db.Notice) media.Owner { return media.Owner{Kind: "notice", ID: notice.ID} }
