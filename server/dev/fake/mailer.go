package fake

import (
	"context"

	"madang/server/internal/platform/mail"
)

// Mailer records mail instead of sending it.
type Mailer struct{ Recorder[mail.Message] }

// Send records message.
func (m *Mailer) Send(_ context.Context, message mail.Message) error {
	m.addRecord(message)
	return nil
}
