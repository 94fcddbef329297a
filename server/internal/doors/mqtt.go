package doors

import (
	"context"
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/platform/mqtt"
)

const (
	commandLifetime = 3 * time.Second
	// replyTimeout leaves a device that acts just before expiresAt the time to reply.
	replyTimeout = commandLifetime + time.Second
)

type command struct {
	CommandID string    `json:"commandId"`
	Action    string    `json:"action"`
	Floor     *int      `json:"floor,omitempty"`
	ExpiresAt time.Time `json:"expiresAt"`
}

// replyKey includes the device, so that only the addressed device can confirm a command.
type replyKey struct {
	device    mqtt.Device
	commandID string
}

// MQTTController is the production DoorController. Every replica receives every reply and keeps those that it waits for.
type MQTTController struct {
	client       *mqtt.Client
	availability *mqtt.Subscription
	// pendingReplies maps a replyKey to the chan bool that receives the reply's "ok".
	pendingReplies sync.Map
}

// NewMQTTController subscribes on client, which must not be connected yet.
func NewMQTTController(client *mqtt.Client) *MQTTController {
	controller := &MQTTController{client: client, availability: client.Subscribe(mqtt.AvailabilityChannel)}
	client.Subscribe(mqtt.ResultChannel).StartConsumer(controller.deliverReply)
	return controller
}

// OpenDoor sends one command and waits for its reply.
func (c *MQTTController) OpenDoor(ctx context.Context, door mqtt.Device) error {
	return c.executeCommand(ctx, door, command{Action: "open"})
}

// CallElevator sends one command and waits for its reply.
func (c *MQTTController) CallElevator(ctx context.Context, elevator mqtt.Device, floor int) error {
	return c.executeCommand(ctx, elevator, command{Action: "call", Floor: &floor})
}

// WatchAvailability starts delivering availability reports, beginning with the retained ones.
func (c *MQTTController) WatchAvailability(listener mqtt.AvailabilityListener) {
	c.availability.StartAvailabilityConsumer(listener)
}

func (c *MQTTController) executeCommand(ctx context.Context, device mqtt.Device, request command) error {
	ctx, cancel := context.WithTimeout(ctx, replyTimeout)
	defer cancel()
	request.CommandID = uuid.NewString()
	request.ExpiresAt = c.client.Clock.Now().Add(commandLifetime).UTC().Truncate(time.Millisecond)
	key, reply := replyKey{device: device, commandID: request.CommandID}, make(chan bool, 1)
	c.pendingReplies.Store(key, reply)
	defer c.pendingReplies.Delete(key)

	if err := c.client.SendCommand(ctx, device, request, commandLifetime); err != nil {
		return err
	}
	select {
	case isAccepted := <-reply:
		if !isAccepted {
			return fmt.Errorf("device refused command %s", request.CommandID)
		}
		return nil
	case <-ctx.Done():
		return fmt.Errorf("wait for the reply to command %s: %w", request.CommandID, ctx.Err())
	}
}

func (c *MQTTController) deliverReply(_ context.Context, message mqtt.Message) error {
	var result struct {
		CommandID string `json:"commandId"`
		OK        bool   `json:"ok"`
	}
	if err := json.Unmarshal(message.Payload, &result); err != nil {
		return fmt.Errorf("decode reply: %w", err)
	}
	if reply, isPending := c.pendingReplies.LoadAndDelete(replyKey{device: message.Device, commandID: result.CommandID}); isPending {
		reply.(chan bool) <- result.OK
	}
	return nil
}
