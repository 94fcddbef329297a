// Package live pushes events to connected apps over one WebSocket, across replicas through Redis pub/sub.
package live

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"madang/server/internal/platform/principal"
)

const outboxSize = 4096

// Event names what changed. The app refetches the queries whose key starts with Topic.
type Event struct {
	Topic string `json:"topic"`
	// Data is for the few events that carry content, such as call signalling.
	Data any `json:"data,omitempty"`
}

// envelope is an event with its recipients, or a request to reload the principals of RevalidatedUserIDs.
type envelope struct {
	ReplicaID          uuid.UUID
	Audience           principal.Audience
	Frame              json.RawMessage `json:",omitempty"`
	RevalidatedUserIDs []uuid.UUID     `json:",omitempty"`
}

// Hub holds this replica's connections.
type Hub struct {
	bus       bus
	logger    *slog.Logger
	replicaID uuid.UUID
	outbox    chan envelope

	mutex sync.RWMutex
	// connections indexes each connection twice: by complex id and by user id.
	connections map[uuid.UUID]map[*connection]struct{}
}

// NewHub returns a hub without connections.
func NewHub(client redis.UniversalClient, logger *slog.Logger) *Hub {
	return &Hub{
		bus: redisBus{client}, logger: logger, replicaID: uuid.New(),
		outbox: make(chan envelope, outboxSize), connections: map[uuid.UUID]map[*connection]struct{}{},
	}
}

// Publish sends event to the connected members of audience. Call it after the commit. It never blocks.
func (h *Hub) Publish(audience principal.Audience, event Event) {
	frame, err := json.Marshal(event)
	if err != nil {
		h.logger.Error("encode live event", "topic", event.Topic, "error", err)
		return
	}
	h.distribute(envelope{Audience: audience, Frame: frame})
}

// Revalidate closes the connections of userIDs whose login session or membership has changed. Call it after the commit.
func (h *Hub) Revalidate(userIDs ...uuid.UUID) {
	if len(userIDs) > 0 {
		h.distribute(envelope{RevalidatedUserIDs: userIDs})
	}
}

// Run exchanges events with the other replicas until ctx ends, then closes every connection.
func (h *Hub) Run(ctx context.Context) error {
	var group sync.WaitGroup
	group.Go(func() { h.forwardOutbox(ctx) })
	h.bus.subscribe(ctx, h.requestRefetch, h.deliverBatch)
	group.Wait()
	h.visitAllConnections(func(client *connection) { client.close() })
	return nil
}

// CountConnections returns the number of this replica's connections.
func (h *Hub) CountConnections() int {
	connectionCount := 0
	h.visitAllConnections(func(*connection) { connectionCount++ })
	return connectionCount
}

func (h *Hub) distribute(message envelope) {
	message.ReplicaID = h.replicaID
	h.deliver(message)
	select {
	case h.outbox <- message:
	default:
		h.logger.Warn("drop live event for other replicas: outbox is full", "capacity", outboxSize)
	}
}

func (h *Hub) deliver(message envelope) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, userID := range message.RevalidatedUserIDs {
		for client := range h.connections[userID] {
			client.enqueueFrame(nil)
		}
	}
	if message.Frame == nil {
		return
	}
	for client := range h.connections[message.Audience.ComplexID] {
		if message.Audience.Includes(client.caller) {
			client.enqueueFrame(message.Frame)
		}
	}
}

func (h *Hub) addConnection(client *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, key := range client.getIndexKeys() {
		if h.connections[key] == nil {
			h.connections[key] = map[*connection]struct{}{}
		}
		h.connections[key][client] = struct{}{}
	}
}

func (h *Hub) removeConnection(client *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, key := range client.getIndexKeys() {
		delete(h.connections[key], client)
		if len(h.connections[key]) == 0 {
			delete(h.connections, key)
		}
	}
}

func (h *Hub) visitAllConnections(visit func(*connection)) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for key, clients := range h.connections {
		for client := range clients {
			if key == client.getIndexKeys()[0] {
				visit(client)
			}
		}
	}
}
