package mqtt

import (
	"context"
	"log/slog"
	"time"
)

const (
	// queueCapacity holds the retained messages of every device, which arrive together on each connection.
	queueCapacity  = 1 << 17
	handlerTimeout = 5 * time.Second
)

// Message is one publication of a device.
type Message struct {
	Device  Device
	Payload []byte
	// IsRetained marks a stored message that the broker replays on subscription. Its age is unknown.
	IsRetained bool
	ReceivedAt time.Time
}

// Subscription queues the messages of one channel, so that a slow consumer never delays another channel.
type Subscription struct {
	channel Channel
	queue   chan *Message
	done    <-chan struct{}
	logger  *slog.Logger
}

// StartConsumer calls handle for each message, in order, until the client closes. It logs handle's errors.
func (s *Subscription) StartConsumer(handle func(ctx context.Context, message Message) error) {
	go func() {
		for {
			select {
			case <-s.done:
				return
			case message := <-s.queue:
				ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
				if err := handle(ctx, *message); err != nil {
					s.logger.Warn("handle MQTT message", "topic", message.Device.FormatTopic()+string(s.channel), "error", err)
				}
				cancel()
			}
		}
	}()
}

// AvailabilityListener receives each availability report.
type AvailabilityListener func(ctx context.Context, device Device, isOnline bool) error

// StartAvailabilityConsumer is StartConsumer for a subscription to AvailabilityChannel.
func (s *Subscription) StartAvailabilityConsumer(listener AvailabilityListener) {
	s.StartConsumer(func(ctx context.Context, message Message) error {
		isOnline, err := ParseAvailability(message.Payload)
		if err != nil {
			return err
		}
		return listener(ctx, message.Device, isOnline)
	})
}

func (s *Subscription) enqueueMessage(message *Message) {
	select {
	case s.queue <- message:
	default:
		s.logger.Warn("drop MQTT message: queue is full", "channel", s.channel, "capacity", queueCapacity)
	}
}
