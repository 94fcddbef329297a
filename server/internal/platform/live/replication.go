package live

import (
	"context"
	"encoding/json"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	// RedisChannel carries the events of all replicas.
	RedisChannel   = "madang:live"
	publishTimeout = 250 * time.Millisecond
)

// bus keeps go-redis's types out of Hub, for the reason given at backend.TaskQueue.
type bus interface {
	publish(ctx context.Context, payload []byte) error
	// subscribe blocks until ctx ends. onSubscribed runs after every connection and reconnection.
	subscribe(ctx context.Context, onSubscribed func(), onMessage func(payload string))
}

type redisBus struct{ client redis.UniversalClient }

func (b redisBus) publish(ctx context.Context, payload []byte) error {
	return b.client.Publish(ctx, RedisChannel, payload).Err()
}

func (b redisBus) subscribe(ctx context.Context, onSubscribed func(), onMessage func(payload string)) {
	subscription := b.client.Subscribe(ctx, RedisChannel)
	stop := context.AfterFunc(ctx, func() { _ = subscription.Close() })
	defer stop()
	for received := range subscription.ChannelWithSubscriptions() {
		switch message := received.(type) {
		case *redis.Subscription:
			onSubscribed()
		case *redis.Message:
			onMessage(message.Payload)
		}
	}
}

// forwardOutbox publishes in order from one goroutine, so a slow Redis delays no request.
func (h *Hub) forwardOutbox(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-h.outbox:
			batch := []envelope{first}
			for range len(h.outbox) {
				batch = append(batch, <-h.outbox)
			}
			if err := h.publishBatch(ctx, batch); err != nil && ctx.Err() == nil {
				h.logger.Warn("publish live events", "event_count", len(batch), "error", err)
			}
		}
	}
}

func (h *Hub) publishBatch(ctx context.Context, batch []envelope) error {
	payload, err := json.Marshal(batch)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return h.bus.publish(ctx, payload)
}

// requestRefetch makes every app revalidate and refetch, because pub/sub replays nothing after a gap.
func (h *Hub) requestRefetch() {
	h.visitAllConnections(func(client *connection) {
		client.enqueueFrame(nil)
		client.enqueueFrame(readyFrame)
	})
}

func (h *Hub) deliverBatch(payload string) {
	var batch []envelope
	if err := json.Unmarshal([]byte(payload), &batch); err != nil {
		h.logger.Error("decode live events", "error", err)
		return
	}
	for _, message := range batch {
		if message.ReplicaID != h.replicaID {
			h.deliver(message)
		}
	}
}
