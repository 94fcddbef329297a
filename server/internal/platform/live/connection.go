package live

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/principal"
)

const (
	// CloseAccessChanged tells the app to reload its profile before it reconnects.
	CloseAccessChanged = 4001

	heartbeatInterval = 25 * time.Second
	readTimeout       = 2*heartbeatInterval + 10*time.Second
	ioTimeout         = 10 * time.Second
	sendQueueSize     = 128
	maxMessageBytes   = 2048
)

var (
	readyFrame     = []byte(`{"topic":"ready"}`)
	heartbeatFrame = []byte(`{"topic":"heartbeat"}`)
	upgrader       = websocket.Upgrader{
		ReadBufferSize: 512, WriteBufferSize: 512, WriteBufferPool: &sync.Pool{},
		// Authentication uses a token and no cookie, so the origin grants nothing.
		CheckOrigin: func(*http.Request) bool { return true },
	}
)

// Authenticator resolves the token of the first message, and later reloads that caller.
type Authenticator interface {
	Authenticate(ctx context.Context, token string) (principal.Principal, error)
	ReloadPrincipal(ctx context.Context, caller principal.Principal) (principal.Principal, error)
}

type connection struct {
	socket *websocket.Conn
	caller principal.Principal
	// frames holds the frames to write. A nil frame requests a revalidation, which completes before later frames are written.
	frames chan []byte
}

// NewHandler upgrades a request and returns. The client's first message is {"token": "…"}.
func (h *Hub) NewHandler(authenticator Authenticator) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		socket, err := upgrader.Upgrade(writer, request, nil)
		if err != nil {
			return // Upgrade has written the error response.
		}
		go h.serveSocket(socket, authenticator)
	}
}

func (h *Hub) serveSocket(socket *websocket.Conn, authenticator Authenticator) {
	client := &connection{socket: socket, frames: make(chan []byte, sendQueueSize)}
	defer client.close()
	ctx, cancel := context.WithCancel(context.Background())
	defer cancel()
	if err := client.authenticate(ctx, authenticator); err != nil {
		client.closeIfRefused(err)
		return
	}
	h.addConnection(client)
	defer h.removeConnection(client)
	// This revalidation covers a change between authentication and registration.
	client.enqueueFrame(nil)
	client.enqueueFrame(readyFrame)
	go func() {
		client.closeIfRefused(client.writeFrames(ctx, authenticator))
		client.close()
	}()
	socket.SetPongHandler(func(string) error { return socket.SetReadDeadline(time.Now().Add(readTimeout)) })
	for socket.SetReadDeadline(time.Now().Add(readTimeout)) == nil {
		if _, _, err := socket.NextReader(); err != nil {
			return
		}
	}
}

func (c *connection) authenticate(ctx context.Context, authenticator Authenticator) (err error) {
	c.socket.SetReadLimit(maxMessageBytes)
	if err := c.socket.SetReadDeadline(time.Now().Add(ioTimeout)); err != nil {
		return err
	}
	var credentials struct{ Token string }
	if err := c.socket.ReadJSON(&credentials); err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, ioTimeout)
	defer cancel()
	c.caller, err = authenticator.Authenticate(ctx, credentials.Token)
	return err
}

func (c *connection) writeFrames(ctx context.Context, authenticator Authenticator) (err error) {
	ticker := time.NewTicker(heartbeatInterval)
	defer ticker.Stop()
	for err == nil {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
			c.enqueueFrame(nil)
			c.enqueueFrame(heartbeatFrame)
			err = c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(ioTimeout))
		case frame := <-c.frames:
			if frame == nil {
				err = c.revalidate(ctx, authenticator)
			} else {
				err = errors.Join(c.socket.SetWriteDeadline(time.Now().Add(ioTimeout)), c.socket.WriteMessage(websocket.TextMessage, frame))
			}
		}
	}
	return err
}

func (c *connection) revalidate(ctx context.Context, authenticator Authenticator) error {
	ctx, cancel := context.WithTimeout(ctx, ioTimeout)
	defer cancel()
	current, err := authenticator.ReloadPrincipal(ctx, c.caller)
	if err == nil && current != c.caller {
		return apperror.New(apperror.KindForbidden, "access_changed", "the membership has changed")
	}
	return err
}

// enqueueFrame disconnects a client that does not keep up. It refetches after reconnecting.
func (c *connection) enqueueFrame(frame []byte) {
	select {
	case c.frames <- frame:
	default:
		c.close()
	}
}

func (c *connection) getIndexKeys() []uuid.UUID {
	var keys []uuid.UUID
	for _, key := range []uuid.UUID{c.caller.UserID, c.caller.ComplexID} {
		if key != uuid.Nil {
			keys = append(keys, key)
		}
	}
	return keys
}

func (c *connection) closeIfRefused(err error) {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		message := websocket.FormatCloseMessage(CloseAccessChanged, refusal.Code)
		_ = c.socket.WriteControl(websocket.CloseMessage, message, time.Now().Add(ioTimeout)) // The socket closes next in any case.
	}
}

func (c *connection) close() { _ = c.socket.Close() }
