package notifications

import (
	"context"

	"github.com/google/uuid"
)

// Device is a phone's push address.
type Device struct {
	Token    string `json:"token"`
	Platform string `json:"platform"`
}

// Push is one message in one language, with the devices that its audience resolves to.
type Push struct {
	// ID is the notification's id. A retry repeats it.
	ID       uuid.UUID `json:"id"`
	Title    string    `json:"title"`
	Body     string    `json:"body"`
	AudioURL *string   `json:"audioUrl,omitempty"`
	Link     string    `json:"link"`
	Devices  []Device  `json:"devices"`
}

// PushGateway reaches apps that are not running. The send methods return the tokens that are no longer valid.
type PushGateway interface {
	Register(ctx context.Context, device Device) error
	// Send addresses buildings, or the whole complex when the list is empty.
	Send(ctx context.Context, buildings []string, push Push) (invalidTokens []string, err error)
	SendToUsers(ctx context.Context, userIDs []uuid.UUID, push Push) (invalidTokens []string, err error)
}
