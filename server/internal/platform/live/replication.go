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
	return h.redis.Publish(ctx, RedisChannel, payload).Err()
}

func (h *Hub) receiveFromReplicas(ctx context.Context) {
	subscription := h.redis.Subscribe(ctx, RedisChannel)
	stop := context.AfterFunc(ctx, func() { _ = subscription.Close() })
	defer stop()
	for received := range subscription.ChannelWithSubscriptions() {
		switch message := received.(type) {
		case *redis.Subscription:
			// Pub/sub replays nothing, so after a gap every app revalidates and refetches.
			h.visitAllConnections(func(client *connection) {
				client.enqueueFrame(nil)
				client.enqueueFrame(readyFrame)
			})
		case *redis.Message:
			h.deliverBatch(message.Payload)
		}
	}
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
