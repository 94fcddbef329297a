package doors

import (
	"context"
	"errors"

	"madang/server/internal/platform/mqtt"
)

// DoorController commands building hardware. A nil error means that the device confirmed the command.
type DoorController interface {
	OpenDoor(ctx context.Context, door mqtt.Device) error
	CallElevator(ctx context.Context, elevator mqtt.Device, floor int) error
	// WatchAvailability registers the listener at startup. It can also receive devices that are not doors.
	WatchAvailability(listener mqtt.AvailabilityListener)
}

// Unconfigured is the DoorController of a deployment without a broker. Every command fails.
type Unconfigured struct{}

var errUnconfigured = errors.New("MQTT_URL is not set")

// OpenDoor always fails.
func (Unconfigured) OpenDoor(context.Context, mqtt.Device) error { return errUnconfigured }

// CallElevator always fails.
func (Unconfigured) CallElevator(context.Context, mqtt.Device, int) error { return errUnconfigured }

// WatchAvailability never calls the listener.
func (Unconfigured) WatchAvailability(mqtt.AvailabilityListener) {}
