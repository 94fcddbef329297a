// Package mqtt connects one replica to the equipment broker. Commands use QoS 0 and a clean session,
// are never retained and are never queued, so no command can run after a reconnection.
package mqtt

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"slices"
	"sync/atomic"
	"time"

	"github.com/eclipse/paho.golang/autopaho"
	"github.com/eclipse/paho.golang/paho"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
)

const (
	keepAliveSeconds = 10
	connectTimeout   = 5 * time.Second
	maxPayloadBytes  = 16 << 10
)

// ErrDisconnected means that the command was not sent.
var ErrDisconnected = errors.New("MQTT broker is not connected")

// Settings locate the broker. An empty URL means that the deployment has none.
type Settings struct {
	URL      string `env:"MQTT_URL"`
	Username string `env:"MQTT_USERNAME"`
	Password string `env:"MQTT_PASSWORD"`
}

// Client is one MQTT 5 connection that reconnects by itself. Every replica receives every message.
type Client struct {
	Clock         clockwork.Clock
	logger        *slog.Logger
	connection    *autopaho.ConnectionManager
	subscriptions []*Subscription
	isSubscribed  atomic.Bool
	done          chan struct{}
}

// NewClient returns a client that is not connected yet.
func NewClient(clock clockwork.Clock, logger *slog.Logger) *Client {
	return &Client{Clock: clock, logger: logger, done: make(chan struct{})}
}

// Subscribe queues the messages of channel from all devices. Call it before Connect.
func (c *Client) Subscribe(channel Channel) *Subscription {
	subscription := &Subscription{channel: channel, queue: make(chan *Message, queueCapacity), done: c.done, logger: c.logger}
	c.subscriptions = append(c.subscriptions, subscription)
	return subscription
}

// Connect returns at once, and keeps the connection open until ctx ends.
func (c *Client) Connect(ctx context.Context, settings Settings) error {
	brokerURL, err := url.Parse(settings.URL)
	if err != nil || brokerURL.Port() == "" || !slices.Contains([]string{"mqtt", "mqtts"}, brokerURL.Scheme) {
		return errors.New("MQTT_URL is not of the form mqtt://host:port or mqtts://host:port")
	}
	c.connection, err = autopaho.NewConnection(ctx, autopaho.ClientConfig{
		ServerUrls:                    []*url.URL{brokerURL},
		ConnectUsername:               settings.Username,
		ConnectPassword:               []byte(settings.Password),
		KeepAlive:                     keepAliveSeconds,
		CleanStartOnInitialConnection: true,
		ConnectTimeout:                connectTimeout,
		ReconnectBackoff:              autopaho.NewExponentialBackoff(200*time.Millisecond, 5*time.Second, time.Second, 2),
		OnConnectionUp:                func(connection *autopaho.ConnectionManager, _ *paho.Connack) { go c.subscribeAll(ctx, connection) },
		OnConnectionDown: func() bool {
			c.isSubscribed.Store(false)
			return true
		},
		OnConnectError: func(err error) { c.logger.Warn("connect to MQTT broker", "host", brokerURL.Host, "error", err) },
		ClientConfig: paho.ClientConfig{
			ClientID:          "madang-" + uuid.NewString(),
			OnPublishReceived: []func(paho.PublishReceived) (bool, error){c.routeMessage},
		},
	})
	if err != nil {
		return fmt.Errorf("create MQTT connection: %w", err)
	}
	context.AfterFunc(ctx, func() { close(c.done) })
	return nil
}

// IsReady reports whether a command can be sent and its reply received.
func (c *Client) IsReady() bool { return c.isSubscribed.Load() }

// SendCommand publishes command as JSON. A nil error does not mean that a device received it.
func (c *Client) SendCommand(ctx context.Context, device Device, command any, lifetime time.Duration) error {
	if !c.IsReady() {
		return ErrDisconnected
	}
	payload, err := json.Marshal(command)
	if err != nil {
		return fmt.Errorf("encode command: %w", err)
	}
	_, err = c.connection.Publish(ctx, &paho.Publish{
		Topic: device.FormatTopic() + string(commandChannel), Payload: payload,
		Properties: &paho.PublishProperties{MessageExpiry: new(uint32(lifetime.Seconds()))},
	})
	if err != nil {
		return fmt.Errorf("publish command: %w", err)
	}
	return nil
}

func (c *Client) subscribeAll(ctx context.Context, connection *autopaho.ConnectionManager) {
	var filters []paho.SubscribeOptions
	for _, channel := range []Channel{ResultChannel, AvailabilityChannel, StateChannel} {
		filters = append(filters, paho.SubscribeOptions{Topic: topicRoot + "/+/+" + string(channel)})
	}
	if _, err := connection.Subscribe(ctx, &paho.Subscribe{Subscriptions: filters}); err != nil {
		c.logger.Warn("subscribe to device topics; commands fail until the next connection", "error", err)
		return
	}
	c.isSubscribed.Store(true)
}

func (c *Client) routeMessage(received paho.PublishReceived) (bool, error) {
	packet := received.Packet
	device, channel, err := parseTopic(packet.Topic)
	if err == nil && len(packet.Payload) > maxPayloadBytes {
		err = fmt.Errorf("payload has %d bytes, expected at most %d", len(packet.Payload), maxPayloadBytes)
	}
	if err != nil {
		c.logger.Warn("ignore MQTT message", "topic", packet.Topic, "error", err)
		return true, nil
	}
	message := &Message{Device: device, Payload: packet.Payload, IsRetained: packet.Retain, ReceivedAt: c.Clock.Now()}
	for _, subscription := range c.subscriptions {
		if subscription.channel == channel {
			subscription.enqueueMessage(message)
		}
	}
	return true, nil
}
