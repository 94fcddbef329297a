package broadcasts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/broadcasts/db"
	"madang/server/internal/media"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/live"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/tasks"
	"madang/server/internal/speech"
)

const (
	sendTaskName     = "broadcast:send"
	synthesisTimeout = 2 * time.Minute
)

// NewSendTask returns the task that synthesises and delivers broadcasts.
func (h Handler) NewSendTask() tasks.RowTask {
	return tasks.RowTask{Name: sendTaskName, ListDue: db.New(h.Pool).ListDueBroadcasts, Process: h.sendBroadcast}
}

// sendBroadcast skips the steps that an earlier run finished. A database error or a shutdown leaves the status
// synthesising, so the next sweep resumes it.
func (h Handler) sendBroadcast(ctx context.Context, id uuid.UUID) error {
	broadcast, err := db.New(h.Pool).StartBroadcast(ctx, db.StartBroadcastParams{ID: id, Now: h.Clock.Now()})
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("start broadcast %s: %w", id, err)
	}
	h.Live.Publish(getManagers(broadcast), live.Event{Topic: liveTopic})
	if broadcast.NotificationID == nil {
		audioURL, err := h.createAudio(ctx, broadcast.Text)
		if err != nil {
			return h.finishBroadcast(ctx, broadcast, err)
		}
		if broadcast, err = h.deliverToInboxes(ctx, broadcast, audioURL); err != nil {
			return err
		}
	}
	return h.finishBroadcast(ctx, broadcast, h.Push(ctx, *broadcast.NotificationID))
}

func (h Handler) createAudio(ctx context.Context, text string) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, synthesisTimeout)
	defer cancel()
	audio, err := h.Synthesizer.Synthesize(ctx, speech.Normalize(text))
	if err != nil {
		return "", fmt.Errorf("synthesise speech: %w", err)
	}
	return h.Media.StoreAudio(ctx, audio)
}

// deliverToInboxes commits the audio and every inbox row together, and returns the updated broadcast.
func (h Handler) deliverToInboxes(ctx context.Context, started db.Broadcast, audioURL string) (db.Broadcast, error) {
	var broadcast db.Broadcast
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		broadcast, err = lockBroadcast(ctx, tx, started.ComplexID, started.ID)
		if err != nil || broadcast.NotificationID != nil {
			return err
		}
		link := buildLink(broadcast.ID)
		residents := principal.Audience{ComplexID: broadcast.ComplexID, Access: []principal.Access{principal.Resident}, Buildings: broadcast.Buildings}
		notificationID, err := notifications.SendAndGetID(ctx, tx, h.Services, residents, notifications.Message{
			Category: notifications.Notices, Title: notifications.Text{Korean: "안내 방송", English: "Broadcast"},
			Body: notifications.NewVerbatimText(broadcast.Text), Link: link, AudioURL: &audioURL, DeduplicationKey: &link, ManualPush: true,
		})
		if err != nil {
			return err
		}
		broadcast, err = db.New(tx).RecordDelivery(ctx, db.RecordDeliveryParams{
			ID: broadcast.ID, AudioURL: audioURL, NotificationID: notificationID, Now: h.Clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("record delivery of broadcast %s: %w", started.ID, err)
		}
		h.PublishAfterCommit(tx, getReaders(broadcast), liveTopic)
		return media.Attach(ctx, tx, getMediaOwner(broadcast.ID), []string{audioURL}, getReaders(broadcast))
	})
	return broadcast, err
}

// finishBroadcast stores the status sent, or failed when failure is not nil.
// The managers are notified of a failure, because nobody watches a scheduled broadcast. A later success withdraws that.
func (h Handler) finishBroadcast(ctx context.Context, broadcast db.Broadcast, failure error) error {
	status := api.BroadcastStatusSent
	if failure != nil {
		h.Logger.Warn("send broadcast", "id", broadcast.ID, "error", failure)
		status = api.BroadcastStatusFailed
	}
	// After a shutdown ctx is cancelled and this write fails too, so the interruption is not stored as a failure.
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		rowCount, err := db.New(tx).SetStatus(ctx, db.SetStatusParams{ID: broadcast.ID, Status: string(status)})
		if err != nil {
			return fmt.Errorf("set status of broadcast %s to %s: %w", broadcast.ID, status, err)
		}
		if rowCount == 0 {
			return nil
		}
		managers, failureKey := getManagers(broadcast), "broadcast-failure:"+broadcast.ID.String()
		h.PublishAfterCommit(tx, managers, liveTopic)
		if err := notifications.WithdrawByKey(ctx, tx, h.Services, managers, failureKey); err != nil || failure == nil {
			return err
		}
		return notifications.Send(ctx, tx, h.Services, managers, notifications.Message{
			Category: notifications.Notices, Title: notifications.Text{Korean: "안내 방송을 보내지 못했어요", English: "A broadcast could not be sent"},
			Body: notifications.NewVerbatimText(broadcast.Text), Link: buildLink(broadcast.ID), DeduplicationKey: &failureKey,
		})
	})
}
