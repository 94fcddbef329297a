package market

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/community"
	"madang/server/internal/market/db"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
)

var messagingRule = ratelimit.Rule{Name: "messaging", Limit: 600, Window: time.Hour}

// ListChatMessages returns one page of a chat's history.
func (h Handler) ListChatMessages(ctx context.Context, request api.ListChatMessagesRequestObject) (api.ListChatMessagesResponseObject, error) {
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	if _, err := findChat(ctx, h.Pool, request.ID); err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListMessages(ctx, db.ListMessagesParams{
		ChatID: request.ID, AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list messages of chat %s: %w", request.ID, err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ChatMessage) pagination.Key {
		return pagination.Key{Time: row.CreatedAt, ID: row.ID}
	})
	viewerID := principal.FromContext(ctx).UserID
	messages := convert.Slice(rows, func(row db.ChatMessage) api.ChatMessage {
		return api.ChatMessage{ID: row.ID, Mine: convert.ValueOrZero(row.SenderID) == viewerID, Text: row.Text, CreatedAt: row.CreatedAt}
	})
	return api.ListChatMessages200JSONResponse{Items: messages, NextCursor: nextCursor}, nil
}

// SendChatMessage stores a message and notifies the counterpart. A retry succeeds even if the chat has closed since.
func (h Handler) SendChatMessage(ctx context.Context, request api.SendChatMessageRequestObject) (api.SendChatMessageResponseObject, error) {
	caller, input := principal.FromContext(ctx), request.Body
	if err := h.Limiter.Consume(ctx, messagingRule, caller.UserID.String()); err != nil {
		return nil, err
	}
	return api.SendChatMessage204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		queries := db.New(tx)
		if err := queries.LockListingOfChat(ctx, db.LockListingOfChatParams{ChatID: request.ID, ViewerID: caller.UserID}); err != nil {
			return fmt.Errorf("lock listing of chat %s: %w", request.ID, err)
		}
		chat, err := findChat(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		// The update locks the chat, so a concurrent retry sees the first attempt below.
		sentAt, err := queries.AdvanceChatTime(ctx, db.AdvanceChatTimeParams{ID: chat.ID, Now: h.Clock.Now()})
		if err != nil {
			return fmt.Errorf("update chat %s: %w", chat.ID, err)
		}
		storedText, err := queries.GetOwnMessageText(ctx, db.GetOwnMessageTextParams{ID: input.ID, ChatID: chat.ID, SenderID: caller.UserID})
		if postgres.IsNoRows(err) {
			return h.deliverMessage(ctx, tx, chat, *input, sentAt)
		}
		if err != nil {
			return fmt.Errorf("query message %s: %w", input.ID, err)
		}
		return community.RequireSameText("message", input.ID, storedText, input.Text)
	})
}

func (h Handler) deliverMessage(ctx context.Context, tx pgx.Tx, chat api.Chat, input api.NewReply, sentAt time.Time) error {
	if chat.State == api.ChatStateListingClosed {
		return newListingClosedError(chat.Listing.ID)
	}
	if chat.State == api.ChatStateRecipientUnavailable {
		return apperror.Conflict("recipient_unavailable", "the counterpart in chat %s does not receive messages", chat.ID)
	}
	caller := principal.FromContext(ctx)
	err := db.New(tx).CreateMessage(ctx, db.CreateMessageParams{
		ID: input.ID, ComplexID: caller.ComplexID, ChatID: chat.ID, SenderID: caller.UserID, Text: strings.TrimSpace(input.Text), CreatedAt: sentAt,
	})
	if postgres.IsViolation(err, "chat_messages_pkey") {
		return community.NewIDConflict("message", input.ID)
	}
	if err != nil {
		return fmt.Errorf("create message %s: %w", input.ID, err)
	}
	participants := principal.Audience{ComplexID: caller.ComplexID, UserIDs: []uuid.UUID{caller.UserID, chat.Counterpart.ID}}
	h.PublishAfterCommit(tx, participants, ChatsTopic)
	return notifications.Send(ctx, tx, h.Services, community.SelectUser(caller.ComplexID, &chat.Counterpart.ID), notifications.Message{
		Category: notifications.Community, Link: buildChatLink(chat.ID), DeduplicationKey: new(buildMessageKey(input.ID)),
		Title: notifications.Text{Korean: "새 메시지 · " + chat.Listing.Title, English: "New message · " + chat.Listing.Title},
		Body:  notifications.NewVerbatimText(community.BuildExcerpt(input.Text)),
	})
}

// withdrawNotifications removes the excerpts of deleted messages from their recipients' inboxes.
func withdrawNotifications(ctx context.Context, tx pgx.Tx, messages ...db.ChatMessage) error {
	for _, message := range messages {
		if err := notifications.DeleteByKey(ctx, tx, message.ComplexID, buildMessageKey(message.ID)); err != nil {
			return err
		}
	}
	return nil
}

func buildMessageKey(id uuid.UUID) string { return "message:" + id.String() }

func buildChatLink(id uuid.UUID) string { return "/chats/" + id.String() }
