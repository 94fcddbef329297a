package homedevices

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"madang/server/internal/platform/mqtt"
)

const maxReportedSetpoint = 100

// MQTTBridge is the production IotBridge.
type MQTTBridge struct {
	client       *mqtt.Client
	states       *mqtt.Subscription
	availability *mqtt.Subscription
}

// NewMQTTBridge subscribes on client, which must not be connected yet.
func NewMQTTBridge(client *mqtt.Client) MQTTBridge {
	return MQTTBridge{client: client, states: client.Subscribe(mqtt.StateChannel), availability: client.Subscribe(mqtt.AvailabilityChannel)}
}

// SendCommand publishes command, and fails at once while the broker is disconnected.
func (b MQTTBridge) SendCommand(ctx context.Context, device mqtt.Device, command Command) error {
	payload := struct {
		State     string    `json:"state"`
		Setpoint  *int      `json:"setpoint,omitempty"`
		ExpiresAt time.Time `json:"expiresAt"`
	}{State: "OFF", Setpoint: command.Setpoint, ExpiresAt: command.ExpiresAt.UTC().Truncate(time.Millisecond)}
	if command.IsOn {
		payload.State = "ON"
	}
	return b.client.SendCommand(ctx, device, payload, commandTimeout)
}

// WatchDevices starts delivering reports, beginning with the retained ones. A malformed report is logged and skipped.
func (b MQTTBridge) WatchDevices(onReport ReportListener, onAvailability mqtt.AvailabilityListener) {
	b.availability.StartAvailabilityConsumer(onAvailability)
	b.states.StartConsumer(func(ctx context.Context, message mqtt.Message) error {
		report, err := parseReport(message)
		if err != nil {
			return err
		}
		return onReport(ctx, report)
	})
}

func parseReport(message mqtt.Message) (Report, error) {
	var payload struct {
		State    string   `json:"state"`
		Setpoint *float64 `json:"setpoint"`
	}
	if err := json.Unmarshal(message.Payload, &payload); err != nil {
		return Report{}, fmt.Errorf("decode state: %w", err)
	}
	state := strings.ToUpper(payload.State)
	if state != "ON" && state != "OFF" {
		return Report{}, fmt.Errorf("state is %.40q, expected ON or OFF", payload.State)
	}
	if payload.Setpoint != nil && (*payload.Setpoint < 0 || *payload.Setpoint > maxReportedSetpoint) {
		return Report{}, fmt.Errorf("setpoint is %g, expected 0 to %d", *payload.Setpoint, maxReportedSetpoint)
	}
	return Report{
		Device: message.Device, IsOn: state == "ON", Setpoint: payload.Setpoint,
		IsRetained: message.IsRetained, ReceivedAt: message.ReceivedAt,
	}, nil
}
