package fake

import (
	"context"
	"errors"
	"strings"
	"sync/atomic"

	"github.com/google/uuid"

	"madang/server/internal/app"
	"madang/server/internal/notifications"
)

// SentPush is an accepted push with the audience that it was addressed to.
type SentPush struct {
	notifications.Push
	Buildings []string    `json:"buildings"`
	UserIDs   []uuid.UUID `json:"userIds"`
}

// Push is a PushGateway that records sends. It reports tokens that start with "expired" as invalid.
type Push struct {
	Recorder[SentPush]
	Fail atomic.Bool
}

func (p *Push) install(adapters *app.Adapters) { adapters.Push.Gateway = p }

// Register accepts every device.
func (*Push) Register(context.Context, notifications.Device) error { return nil }

// Send records push.
func (p *Push) Send(_ context.Context, buildings []string, push notifications.Push) ([]string, error) {
	return p.acceptPush(SentPush{Push: push, Buildings: buildings})
}

// SendToUsers records push.
func (p *Push) SendToUsers(_ context.Context, userIDs []uuid.UUID, push notifications.Push) ([]string, error) {
	return p.acceptPush(SentPush{Push: push, UserIDs: userIDs})
}

// ListTokens returns the token of every device that a push was sent to, once per push.
func (p *Push) ListTokens() []string {
	var tokens []string
	for _, push := range p.GetRecords() {
		for _, device := range push.Devices {
			tokens = append(tokens, device.Token)
		}
	}
	return tokens
}

func (p *Push) acceptPush(push SentPush) (invalidTokens []string, err error) {
	if p.Fail.Load() {
		return nil, errors.New("simulated push failure")
	}
	p.addRecord(push)
	for _, device := range push.Devices {
		if strings.HasPrefix(device.Token, "expired") {
			invalidTokens = append(invalidTokens, device.Token)
		}
	}
	return invalidTokens, nil
}
