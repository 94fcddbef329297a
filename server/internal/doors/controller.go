package doors

import (
	"context"
	"errors"

	"github.com/google/uuid"
)

// DoorController commands building hardware. A nil error means that the device confirmed the command.
type DoorController interface {
	OpenDoor(ctx context.Context, complexID, doorID uuid.UUID) error
	CallElevator(ctx context.Context, complexID, elevatorID uuid.UUID, floor int) error
}

// Unconfigured is the DoorController of a deployment without a broker. Every command fails.
type Unconfigured struct{}

var errUnconfigured = errors.New("no door controller is configured")

// OpenDoor always fails.
func (Unconfigured) OpenDoor(context.Context, uuid.UUID, uuid.UUID) error { return errUnconfigured }

// CallElevator always fails.
func (Unconfigured) CallElevator(context.Context, uuid.UUID, uuid.UUID, int) error {
	return errUnconfigured
}
