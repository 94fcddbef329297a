package testutil

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"madang/server/internal/platform/live"
)

// Socket is an authenticated live connection.
type Socket struct {
	connection *websocket.Conn
	t          testing.TB
}

// LiveEvent is a received event.
type LiveEvent struct {
	Topic string
	Data  json.RawMessage
}

// OpenSocket connects and waits until the server has registered the connection.
func (c *Client) OpenSocket() *Socket {
	socket := c.DialSocket()
	socket.WaitForEvent("ready")
	return socket
}

// DialSocket connects and sends the token without waiting for an answer.
func (c *Client) DialSocket() *Socket {
	t := c.server.t
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.server.URL, "http", "ws", 1)+"/live", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.WriteJSON(map[string]string{"token": c.GetToken()}))
	return &Socket{connection: connection, t: t}
}

// WaitForEvent skips other events and returns the next one with topic.
func (s *Socket) WaitForEvent(topic string) LiveEvent {
	s.t.Helper()
	events := s.ReadEventsThrough(topic)
	return events[len(events)-1]
}

// ReadEventsThrough returns the events up to and including the next one with topic.
func (s *Socket) ReadEventsThrough(topic string) []LiveEvent {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	var events []LiveEvent
	for {
		var event LiveEvent
		require.NoError(s.t, s.connection.ReadJSON(&event), "waiting for topic %q after %v", topic, events)
		if event.Topic == topic {
			return append(events, event)
		}
		if event.Topic != "ready" && event.Topic != "heartbeat" {
			events = append(events, event)
		}
	}
}

// RequireAccessClosed waits until the server closes the connection because the caller's access has changed.
func (s *Socket) RequireAccessClosed() {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	for {
		if _, _, err := s.connection.ReadMessage(); err != nil {
			require.True(s.t, websocket.IsCloseError(err, live.CloseAccessChanged), "unexpected error: %v", err)
			return
		}
	}
}
