package homedevices

import (
	"time"

	"madang/server/internal/api"
	"madang/server/internal/homedevices/db"
)

const (
	commandTimeout = 10 * time.Second
	// failureVisibility is how long a device shows its failed command.
	failureVisibility = 5 * time.Minute
)

// setpointRanges has the degrees Celsius that a command may set, for the types that have a setpoint.
var setpointRanges = map[api.HomeDeviceType]api.HomeDeviceSetpointRange{
	api.HomeDeviceTypeAircon:  {Min: 18, Max: 30},
	api.HomeDeviceTypeHeating: {Min: 10, Max: 35},
}

func getCommandState(device db.HomeDevice, now time.Time) api.HomeDeviceCommandState {
	switch {
	case device.CommandExpiresAt == nil || now.Sub(*device.CommandExpiresAt) >= failureVisibility:
		return api.HomeDeviceCommandStateIdle
	case now.Before(*device.CommandExpiresAt):
		return api.HomeDeviceCommandStatePending
	default:
		return api.HomeDeviceCommandStateFailed
	}
}

// applyReport returns the device after report, and whether it differs from the stored one.
// A matching report also clears a command that has already failed, since the device did carry it out.
func applyReport(device db.HomeDevice, report Report) (next db.HomeDevice, hasChanged bool) {
	if report.IsRetained && getCommandState(device, report.ReceivedAt) == api.HomeDeviceCommandStatePending {
		return device, false
	}
	hasChanged = device.IsOn != report.IsOn
	device.IsOn = report.IsOn
	if _, hasSetpoint := setpointRanges[api.HomeDeviceType(device.Type)]; hasSetpoint && report.Setpoint != nil {
		hasChanged = hasChanged || device.Setpoint == nil || *device.Setpoint != *report.Setpoint
		device.Setpoint = report.Setpoint
	}
	isReply := device.CommandExpiresAt != nil && !report.IsRetained && !report.ReceivedAt.Before(*device.CommandSentAt)
	if isReply && matchesCommand(device) {
		device.CommandExpiresAt, hasChanged = nil, true
	}
	return device, hasChanged
}

func matchesCommand(device db.HomeDevice) bool {
	if device.IsOn != device.CommandOn {
		return false
	}
	return device.CommandSetpoint == nil || device.Setpoint != nil && *device.Setpoint == float64(*device.CommandSetpoint)
}

func toHomeDevice(row db.HomeDevice, now time.Time) api.HomeDevice {
	device := api.HomeDevice{
		ID: row.ID, Room: row.Room, Name: row.Name, Type: api.HomeDeviceType(row.Type),
		Online: row.Online, On: row.IsOn, Setpoint: row.Setpoint, CommandState: getCommandState(row, now),
	}
	if bounds, hasSetpoint := setpointRanges[device.Type]; hasSetpoint {
		device.SetpointRange = &bounds
	}
	if device.CommandState == api.HomeDeviceCommandStatePending {
		device.PendingCommand = &api.HomeDevicePendingCommand{
			On: row.CommandOn, Setpoint: row.CommandSetpoint, RemainingMs: int(row.CommandExpiresAt.Sub(now).Milliseconds()),
		}
	}
	return device
}
