package notifications

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
)

const (
	relayTimeout       = 10 * time.Second
	maxRelayReplyBytes = 1 << 20
)

// Relay is the production PushGateway: signed requests to a service that the operator runs. See docs/notifications.md.
type Relay struct {
	URL    string
	Secret string
	Clock  clockwork.Clock
}

// Register announces a device to the relay.
func (r Relay) Register(ctx context.Context, device Device) error {
	_, err := r.postSigned(ctx, "/register", device)
	return err
}

// Send posts push. The relay gets device tokens only, and learns no building.
func (r Relay) Send(ctx context.Context, _ []string, push Push) ([]string, error) {
	return r.postSigned(ctx, "/send", push)
}

// SendToUsers posts push. The relay gets device tokens only, and learns no user id.
func (r Relay) SendToUsers(ctx context.Context, _ []uuid.UUID, push Push) ([]string, error) {
	return r.postSigned(ctx, "/send", push)
}

func (r Relay) postSigned(ctx context.Context, path string, payload any) ([]string, error) {
	content, err := json.Marshal(payload)
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithTimeout(ctx, relayTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, r.URL+path, bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	timestamp := strconv.FormatInt(r.Clock.Now().Unix(), 10)
	mac := hmac.New(sha256.New, []byte(r.Secret))
	mac.Write(append([]byte(timestamp+"."), content...))
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("X-Madang-Timestamp", timestamp)
	request.Header.Set("X-Madang-Signature", hex.EncodeToString(mac.Sum(nil)))
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("post to push relay: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("push relay answered %s with status %d, expected 200", path, response.StatusCode)
	}
	var reply struct{ InvalidTokens []string }
	if err := json.NewDecoder(io.LimitReader(response.Body, maxRelayReplyBytes)).Decode(&reply); err != nil {
		return nil, fmt.Errorf("decode push relay reply: %w", err)
	}
	return reply.InvalidTokens, nil
}
