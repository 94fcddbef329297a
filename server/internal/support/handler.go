// Package support stores tickets about the app and mails them to the operator.
package support

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/mail"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
	"madang/server/internal/platform/tasks"
	"madang/server/internal/support/db"
)

const (
	mailTaskName   = "support:mail"
	retryDelay     = 10 * time.Minute
	retentionYears = 3
)

var ticketLimit = ratelimit.Rule{Name: "support_ticket", Limit: 20, Window: 24 * time.Hour}

// Handler implements the support operations.
type Handler struct {
	backend.Services
	Mailer mail.Mailer
}

// CreateSupportTicket stores the ticket. A task mails it, so a mail failure loses nothing.
func (h Handler) CreateSupportTicket(ctx context.Context, request api.CreateSupportTicketRequestObject) (api.CreateSupportTicketResponseObject, error) {
	userID, id := principal.FromContext(ctx).UserID, request.Body.ID
	if err := h.Limiter.Consume(ctx, ticketLimit, userID.String()); err != nil {
		return nil, err
	}
	queries := db.New(h.Pool)
	if err := queries.CreateTicket(ctx, db.CreateTicketParams{ID: id, UserID: userID, Text: strings.TrimSpace(request.Body.Text), Now: h.Clock.Now()}); err != nil {
		return nil, fmt.Errorf("create support ticket %s: %w", id, err)
	}
	authorID, err := queries.GetTicketAuthor(ctx, id)
	if err != nil {
		return nil, postgres.WrapLookupError(err, "support ticket", id)
	}
	if authorID != userID {
		return nil, apperror.Invalid("id", "invalid_request", "id %s is in use", id)
	}
	h.Tasks.Enqueue(ctx, mailTaskName, id)
	return api.CreateSupportTicket204Response{}, nil
}

// ListSupportTickets returns the caller's tickets.
func (h Handler) ListSupportTickets(ctx context.Context, request api.ListSupportTicketsRequestObject) (api.ListSupportTicketsResponseObject, error) {
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListTickets(ctx, db.ListTicketsParams{
		UserID: principal.FromContext(ctx).UserID, AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list support tickets: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListTicketsRow) pagination.Key { return pagination.Key{Time: row.CreatedAt, ID: row.ID} })
	return api.ListSupportTickets200JSONResponse{NextCursor: nextCursor, Items: convert.Slice(rows, func(row db.ListTicketsRow) api.SupportTicket {
		return api.SupportTicket{ID: row.ID, Text: row.Text, Mailed: row.MailAt == nil, CreatedAt: row.CreatedAt}
	})}, nil
}

// NewTicketMailTask mails each ticket, and retries until the mail server accepts it.
func (h Handler) NewTicketMailTask() tasks.RowTask {
	return tasks.RowTask{Name: mailTaskName, ListDue: db.New(h.Pool).ListDueTickets, Process: h.mailTicket}
}

// DeleteExpired is the retention hook for tickets.
func DeleteExpired(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteTicketsBefore(ctx, now.AddDate(-retentionYears, 0, 0))
}

// mailTicket schedules the retry before it sends, which also keeps a second worker from sending.
func (h Handler) mailTicket(ctx context.Context, id uuid.UUID) error {
	queries, now := db.New(h.Pool), h.Clock.Now()
	ticket, err := queries.ClaimTicket(ctx, db.ClaimTicketParams{ID: id, Now: now, RetryAt: now.Add(retryDelay)})
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim support ticket %s: %w", id, err)
	}
	body := fmt.Sprintf("Ticket: %s\nReply to: %s\nNickname: %q\n", id, ticket.Email, ticket.Nickname)
	if ticket.ComplexName != nil {
		body += fmt.Sprintf("Complex: %s (%s, %s)\n", *ticket.ComplexName, *ticket.Role, *ticket.Status)
	}
	message := mail.Message{To: h.Config.SupportEmail, Subject: "[마당] 문의 / Support ticket " + id.String()[:8], Body: body + "\n" + ticket.Text + "\n"}
	if err := h.Mailer.Send(ctx, message); err != nil {
		return fmt.Errorf("mail support ticket %s: %w", id, err)
	}
	return queries.MarkTicketMailed(ctx, id)
}
