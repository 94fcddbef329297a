package broadcasts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/broadcasts/db"
	"madang/server/internal/media"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
	"madang/server/internal/speech"
	"madang/server/internal/targeting"
)

const retentionYears = 1

var (
	previewRule      = ratelimit.Rule{Name: "broadcast_preview", Limit: 120, Window: time.Hour}
	errNothingToRead = apperror.Invalid("text", "broadcast_not_speakable", "text has no letter or digit to read aloud")
)

// CreateBroadcastPreview synthesises text for the caller alone.
func (h Handler) CreateBroadcastPreview(ctx context.Context, request api.CreateBroadcastPreviewRequestObject) (api.CreateBroadcastPreviewResponseObject, error) {
	if !speech.IsSpeakable(request.Body.Text) {
		return nil, errNothingToRead
	}
	if err := h.Limiter.Consume(ctx, previewRule, principal.FromContext(ctx).UserID.String()); err != nil {
		return nil, err
	}
	audioURL, err := h.createAudio(ctx, request.Body.Text)
	if err != nil {
		h.Logger.Warn("synthesise broadcast preview", "error", err)
		return nil, apperror.New(apperror.KindUnavailable, "speech_unavailable", "speech synthesis failed")
	}
	return api.CreateBroadcastPreview201JSONResponse{AudioURL: audioURL}, nil
}

// CreateBroadcast stores a draft, which the send task takes up at its time.
func (h Handler) CreateBroadcast(ctx context.Context, request api.CreateBroadcastRequestObject) (api.CreateBroadcastResponseObject, error) {
	complexID, input, now := principal.FromContext(ctx).ComplexID, request.Body, h.Clock.Now()
	if !speech.IsSpeakable(input.Text) {
		return nil, errNothingToRead
	}
	sendAt, err := targeting.ResolveTime("sendAt", input.SendAt, now)
	if err != nil {
		return nil, err
	}
	buildings, err := targeting.ResolveBuildings(ctx, h.Pool, complexID, input.Buildings)
	if err != nil {
		return nil, err
	}
	var broadcast db.Broadcast
	err = h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		broadcast, err = db.New(tx).CreateBroadcast(ctx, db.CreateBroadcastParams{
			ID: input.ID, ComplexID: complexID, Text: input.Text, Buildings: buildings, SendAt: sendAt,
		})
		if postgres.IsNoRows(err) {
			broadcast, err = lockBroadcast(ctx, tx, complexID, input.ID)
			return err
		}
		if err != nil {
			return fmt.Errorf("create broadcast %s: %w", input.ID, err)
		}
		h.PublishAfterCommit(tx, getManagers(broadcast), liveTopic)
		h.EnqueueAfterCommit(ctx, tx, sendTaskName, broadcast.ID)
		return audit.Record(ctx, tx, now, "broadcast_created", broadcast.Text)
	})
	return api.CreateBroadcast201JSONResponse(toBroadcast(broadcast)), err
}

// RetryBroadcast hands a failed broadcast back to the send task.
func (h Handler) RetryBroadcast(ctx context.Context, request api.RetryBroadcastRequestObject) (api.RetryBroadcastResponseObject, error) {
	var broadcast db.Broadcast
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		if broadcast, err = lockBroadcast(ctx, tx, principal.FromContext(ctx).ComplexID, request.ID); err != nil {
			return err
		}
		if broadcast.Status != string(api.BroadcastStatusFailed) {
			return apperror.Conflict("broadcast_not_failed", "broadcast %s has status %s, expected failed", broadcast.ID, broadcast.Status)
		}
		broadcast.Status = string(api.BroadcastStatusSynthesising)
		if _, err := db.New(tx).SetStatus(ctx, db.SetStatusParams{ID: broadcast.ID, Status: broadcast.Status}); err != nil {
			return fmt.Errorf("restart broadcast %s: %w", broadcast.ID, err)
		}
		h.PublishAfterCommit(tx, getManagers(broadcast), liveTopic)
		h.EnqueueAfterCommit(ctx, tx, sendTaskName, broadcast.ID)
		return audit.Record(ctx, tx, h.Clock.Now(), "broadcast_retried", broadcast.Text)
	})
	return api.RetryBroadcast200JSONResponse(toBroadcast(broadcast)), err
}

// DeleteBroadcast deletes a broadcast with its audio and notifications.
func (h Handler) DeleteBroadcast(ctx context.Context, request api.DeleteBroadcastRequestObject) (api.DeleteBroadcastResponseObject, error) {
	return api.DeleteBroadcast204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		broadcast, err := lockBroadcast(ctx, tx, principal.FromContext(ctx).ComplexID, request.ID)
		if err != nil {
			return err
		}
		if broadcast.Status == string(api.BroadcastStatusSynthesising) {
			return apperror.Conflict("broadcast_in_progress", "broadcast %s is being sent", broadcast.ID)
		}
		if err := db.New(tx).DeleteBroadcast(ctx, broadcast.ID); err != nil {
			return fmt.Errorf("delete broadcast %s: %w", broadcast.ID, err)
		}
		if err := media.Detach(ctx, tx, getMediaOwner(broadcast.ID)); err != nil {
			return err
		}
		if err := notifications.WithdrawByLink(ctx, tx, h.Services, getReaders(broadcast), buildLink(broadcast.ID)); err != nil {
			return err
		}
		h.PublishAfterCommit(tx, getReaders(broadcast), liveTopic)
		return audit.Record(ctx, tx, h.Clock.Now(), "broadcast_deleted", broadcast.Text)
	})
}

// DeleteOldBroadcasts is the retention step. It deletes broadcasts with their audio a year after their time.
func DeleteOldBroadcasts(ctx context.Context, tx pgx.Tx, now time.Time) error {
	ids, err := db.New(tx).DeleteOldBroadcasts(ctx, now.AddDate(-retentionYears, 0, 0))
	if err != nil {
		return fmt.Errorf("delete old broadcasts: %w", err)
	}
	for _, id := range ids {
		if err := media.Detach(ctx, tx, getMediaOwner(id)); err != nil {
			return err
		}
	}
	return nil
}

func lockBroadcast(ctx context.Context, tx pgx.Tx, complexID, id uuid.UUID) (db.Broadcast, error) {
	broadcast, err := db.New(tx).LockBroadcast(ctx, db.LockBroadcastParams{ComplexID: complexID, ID: id})
	if err != nil {
		return db.Broadcast{}, postgres.WrapLookupError(err, "broadcast", id)
	}
	return broadcast, nil
}
