package fake

import (
	"context"
	"errors"
	"sync/atomic"

	"github.com/google/uuid"

	"madang/server/internal/app"
)

// Entry holds the fakes of building and home equipment.
type Entry struct {
	Doors DoorController
}

func (e *Entry) install(adapters *app.Adapters) { adapters.Entry.DoorController = &e.Doors }

// DoorCommand is a confirmed command. Floor is zero for a door.
type DoorCommand struct {
	DeviceID uuid.UUID
	Floor    int
}

// DoorController confirms every command unless its failure switch is on.
type DoorController struct {
	Recorder[DoorCommand]
	FailDoors     atomic.Bool
	FailElevators atomic.Bool
}

// OpenDoor records the command.
func (d *DoorController) OpenDoor(_ context.Context, _, doorID uuid.UUID) error {
	if d.FailDoors.Load() {
		return errors.New("simulated door failure")
	}
	d.addRecord(DoorCommand{DeviceID: doorID})
	return nil
}

// CallElevator records the command.
func (d *DoorController) CallElevator(_ context.Context, _, elevatorID uuid.UUID, floor int) error {
	if d.FailElevators.Load() {
		return errors.New("simulated elevator failure")
	}
	d.addRecord(DoorCommand{DeviceID: elevatorID, Floor: floor})
	return nil
}
