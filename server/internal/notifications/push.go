package notifications

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/notifications/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/tasks"
)

const (
	pushBatchSize   = 500
	maxPushAttempts = 5
	firstRetryDelay = 30 * time.Second
	// JSON needs at most 6 bytes a character, so these lengths keep a payload under 4,096 bytes.
	maxTitleLength = 100
	maxBodyLength  = 400
)

// RegisterPushToken binds a device token to the caller's login session.
func (h Handler) RegisterPushToken(ctx context.Context, request api.RegisterPushTokenRequestObject) (api.RegisterPushTokenResponseObject, error) {
	sessionID, input := principal.FromContext(ctx).LoginSessionID, request.Body
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		if err := db.New(tx).DeleteSessionToken(ctx, sessionID); err != nil {
			return err
		}
		return db.New(tx).UpsertPushToken(ctx, db.UpsertPushTokenParams{
			Token: input.Token, LoginSessionID: sessionID, Platform: string(input.Platform), Language: string(input.Language),
		})
	})
	if err == nil && h.Gateway != nil {
		if err := h.Gateway.Register(ctx, Device{Token: input.Token, Platform: string(input.Platform)}); err != nil {
			h.Logger.Warn("announce push token to the gateway", "error", err)
		}
	}
	return api.RegisterPushToken204Response{}, err
}

// NewPushTask returns the task that pushes committed notifications, retrying with a doubling delay.
func (h Handler) NewPushTask() tasks.RowTask {
	return tasks.RowTask{Name: pushTaskName, ListDue: db.New(h.Pool).ListDuePushes, Process: h.processDuePush}
}

// PushNotification sends a notification to the devices that have not accepted it yet.
func (h Handler) PushNotification(ctx context.Context, id uuid.UUID) error {
	notification, err := db.New(h.Pool).GetNotification(ctx, id)
	if err != nil {
		return postgres.WrapLookupError(err, "notification", id)
	}
	return h.pushToRemainingDevices(ctx, notification)
}

func (h Handler) processDuePush(ctx context.Context, id uuid.UUID) error {
	queries, now := db.New(h.Pool), h.Clock.Now()
	notification, err := queries.GetNotification(ctx, id)
	if postgres.IsNoRows(err) || err == nil && (notification.PushStatus != "pending" || notification.PushAt.After(now)) {
		return nil
	}
	if err != nil {
		return err
	}
	state := db.UpdatePushStateParams{ID: id, PushStatus: "pending", PushAttemptCount: notification.PushAttemptCount, PushAt: now}
	if notification.Category == string(Benefits) {
		location, err := loadComplexLocation(ctx, queries, notification.ComplexID)
		if err != nil {
			return err
		}
		if state.PushAt = getAdvertisingTime(now, location); state.PushAt.After(now) {
			return queries.UpdatePushState(ctx, state)
		}
	}
	state.PushAttemptCount++
	if err := h.pushToRemainingDevices(ctx, notification); err == nil {
		state.PushStatus = "sent"
	} else {
		h.Logger.Warn("push notification", "id", id, "attempt", state.PushAttemptCount, "error", err)
		state.PushAt = now.Add(firstRetryDelay << notification.PushAttemptCount)
		if state.PushAttemptCount >= maxPushAttempts {
			state.PushStatus = "failed"
		}
	}
	return queries.UpdatePushState(ctx, state)
}

func (h Handler) pushToRemainingDevices(ctx context.Context, notification db.Notification) error {
	if h.Gateway == nil {
		return nil
	}
	texts := map[string][2]string{"ko": {notification.TitleKo, notification.BodyKo}, "en": {notification.TitleEn, notification.BodyEn}}
	for language, text := range texts {
		recipients, err := db.New(h.Pool).ListPushRecipients(ctx, db.ListPushRecipientsParams{
			NotificationID: notification.ID, Language: language, Category: notification.Category, Now: h.Clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("list push recipients: %w", err)
		}
		push := Push{
			ID: notification.ID, Title: truncateText(text[0], maxTitleLength), Body: truncateText(text[1], maxBodyLength),
			AudioURL: notification.AudioURL, Link: notification.Link,
		}
		for batch := range slices.Chunk(recipients, pushBatchSize) {
			if err := h.pushBatch(ctx, notification.Buildings, push, batch); err != nil {
				return err
			}
		}
	}
	return nil
}

// pushBatch addresses users when buildings is nil.
func (h Handler) pushBatch(ctx context.Context, buildings []string, push Push, batch []db.ListPushRecipientsRow) (err error) {
	push.Devices = convert.Slice(batch, func(row db.ListPushRecipientsRow) Device { return Device{Token: row.Token, Platform: row.Platform} })
	var invalidTokens []string
	if buildings != nil {
		invalidTokens, err = h.Gateway.Send(ctx, buildings, push)
	} else {
		invalidTokens, err = h.Gateway.SendToUsers(ctx, convert.Slice(batch, func(row db.ListPushRecipientsRow) uuid.UUID { return row.UserID }), push)
	}
	if err != nil {
		return fmt.Errorf("push to %d devices: %w", len(batch), err)
	}
	return db.New(h.Pool).RecordPushBatch(ctx, db.RecordPushBatchParams{
		NotificationID: push.ID, InvalidTokens: invalidTokens, Tokens: convert.Slice(push.Devices, func(device Device) string { return device.Token }),
	})
}

func truncateText(text string, maxLength int) string {
	if characters := []rune(text); len(characters) > maxLength {
		return string(characters[:maxLength-1]) + "…"
	}
	return text
}
