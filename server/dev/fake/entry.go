package fake

import (
	"context"
	"errors"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"madang/server/internal/app"
	"madang/server/internal/homedevices"
	"madang/server/internal/platform/mqtt"
)

// Entry holds the fakes of building and home equipment.
type Entry struct {
	Doors DoorController
	Iot   IotBridge
}

func (e *Entry) install(adapters *app.Adapters) {
	e.Iot.clock = adapters.Clock
	adapters.Entry = app.EntryAdapters{DoorController: &e.Doors, IotBridge: &e.Iot}
}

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
	// ReportAvailability is the server's listener. Call it to simulate a report.
	ReportAvailability mqtt.AvailabilityListener
}

// OpenDoor records the command.
func (d *DoorController) OpenDoor(_ context.Context, door mqtt.Device) error {
	if d.FailDoors.Load() {
		return errors.New("simulated door failure")
	}
	d.addRecord(DoorCommand{DeviceID: door.ID})
	return nil
}

// CallElevator records the command.
func (d *DoorController) CallElevator(_ context.Context, elevator mqtt.Device, floor int) error {
	if d.FailElevators.Load() {
		return errors.New("simulated elevator failure")
	}
	d.addRecord(DoorCommand{DeviceID: elevator.ID, Floor: floor})
	return nil
}

// WatchAvailability stores listener in ReportAvailability.
func (d *DoorController) WatchAvailability(listener mqtt.AvailabilityListener) {
	d.ReportAvailability = listener
}

// IotCommand is a command that was sent to a home device.
type IotCommand struct {
	DeviceID uuid.UUID
	IsOn     bool
	Setpoint *int
}

// IotBridge confirms every command at once unless one of its switches is on.
type IotBridge struct {
	Recorder[IotCommand]
	// IgnoreCommands accepts commands and never confirms them.
	IgnoreCommands atomic.Bool
	// FailCommands refuses commands, as when the broker is disconnected.
	FailCommands atomic.Bool
	// ReportAvailability is the server's listener. Call it to simulate a report.
	ReportAvailability mqtt.AvailabilityListener
	onReport           homedevices.ReportListener
	clock              clockwork.Clock
}

// SendCommand records the command and reports the resulting state.
func (b *IotBridge) SendCommand(ctx context.Context, device mqtt.Device, command homedevices.Command) error {
	if b.FailCommands.Load() {
		return mqtt.ErrDisconnected
	}
	b.addRecord(IotCommand{DeviceID: device.ID, IsOn: command.IsOn, Setpoint: command.Setpoint})
	if b.IgnoreCommands.Load() {
		return nil
	}
	report := homedevices.Report{Device: device, IsOn: command.IsOn}
	if command.Setpoint != nil {
		report.Setpoint = new(float64(*command.Setpoint))
	}
	return b.ReportState(ctx, report)
}

// WatchDevices stores the listeners.
func (b *IotBridge) WatchDevices(onReport homedevices.ReportListener, onAvailability mqtt.AvailabilityListener) {
	b.onReport, b.ReportAvailability = onReport, onAvailability
}

// ReportState delivers report now, as after a change at the wall.
func (b *IotBridge) ReportState(ctx context.Context, report homedevices.Report) error {
	report.ReceivedAt = b.clock.Now()
	return b.onReport(ctx, report)
}
