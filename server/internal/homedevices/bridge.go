package homedevices

import (
	"context"
	"errors"
	"time"

	"madang/server/internal/platform/mqtt"
)

// Command holds absolute values. A nil Setpoint leaves the setpoint unchanged.
type Command struct {
	IsOn      bool
	Setpoint  *int
	ExpiresAt time.Time
}

// Report is the state that a device published. A nil Setpoint means that the report has none.
type Report struct {
	Device   mqtt.Device
	IsOn     bool
	Setpoint *float64
	// IsRetained marks a stored report of unknown age, which cannot confirm a command.
	IsRetained bool
	ReceivedAt time.Time
}

// ReportListener receives each state report.
type ReportListener func(ctx context.Context, report Report) error

// IotBridge reaches the devices in the units.
type IotBridge interface {
	// SendCommand returns once the command is sent. Only a later Report confirms it.
	SendCommand(ctx context.Context, device mqtt.Device, command Command) error
	// WatchDevices registers the listeners at startup. They can also receive unknown devices.
	WatchDevices(onReport ReportListener, onAvailability mqtt.AvailabilityListener)
}

// Unconfigured is the IotBridge of a deployment without a broker.
type Unconfigured struct{}

// SendCommand always fails.
func (Unconfigured) SendCommand(context.Context, mqtt.Device, Command) error {
	return errors.New("MQTT_URL is not set")
}

// WatchDevices never calls the listeners.
func (Unconfigured) WatchDevices(ReportListener, mqtt.AvailabilityListener) {}
