package panel

import (
	"context"
	"fmt"
	"net/url"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/homedevices"
	"madang/server/internal/platform/mqtt"
)

const (
	doorQuery       = `SELECT id FROM doors WHERE complex_id = $1 AND name = $2`
	homeDeviceQuery = `
		SELECT device.id FROM home_devices device JOIN units unit ON unit.id = device.unit_id
		WHERE unit.complex_id = $1 AND unit.building || '-' || unit.number = $2 AND $3 IN ('', device.room || ' ' || device.name)`
)

func (p *Panel) addEntryControls() {
	doors, bridge := &p.fakes.Entry.Doors, &p.fakes.Entry.Iot
	p.Logs["door-commands"] = func() any { return doors.GetRecords() }
	p.Logs["home-device-commands"] = func() any { return bridge.GetRecords() }
	p.Switches["door-failure"] = &doors.FailDoors
	p.Switches["elevator-failure"] = &doors.FailElevators
	p.Switches["home-device-no-confirmation"] = &bridge.IgnoreCommands
	p.Switches["home-device-broker-down"] = &bridge.FailCommands
	p.Actions["door-availability"] = Action{
		Fields: map[string]string{"name": "101동 공동현관", "online": "false"},
		Run: func(ctx context.Context, values url.Values) error {
			report := func(device mqtt.Device) error {
				return doors.ReportAvailability(ctx, device, values.Get("online") == "true")
			}
			return p.visitDevices(ctx, report, doorQuery, values.Get("name"))
		},
	}
	// An empty "device" selects every device of the unit.
	p.Actions["home-device-availability"] = Action{
		Fields: map[string]string{"unit": "101-1203", "device": "", "online": "true"},
		Run: func(ctx context.Context, values url.Values) error {
			report := func(device mqtt.Device) error {
				return bridge.ReportAvailability(ctx, device, values.Get("online") == "true")
			}
			return p.visitDevices(ctx, report, homeDeviceQuery, values.Get("unit"), values.Get("device"))
		},
	}
	p.Actions["home-device-wall-switch"] = Action{
		Fields: map[string]string{"unit": "101-1203", "device": "거실 조명", "on": "false"},
		Run: func(ctx context.Context, values url.Values) error {
			report := func(device mqtt.Device) error {
				return bridge.ReportState(ctx, homedevices.Report{Device: device, IsOn: values.Get("on") == "true"})
			}
			return p.visitDevices(ctx, report, homeDeviceQuery, values.Get("unit"), values.Get("device"))
		},
	}
}

// visitDevices calls visit for each device id that query returns. $1 is the demo complex.
func (p *Panel) visitDevices(ctx context.Context, visit func(mqtt.Device) error, query string, arguments ...any) error {
	rows, err := p.demo.Pool.Query(ctx, query, append([]any{p.demo.ComplexID}, arguments...)...)
	if err != nil {
		return err
	}
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return err
	}
	if len(ids) == 0 {
		return fmt.Errorf("no device matches %q", arguments)
	}
	for _, id := range ids {
		if err := visit(mqtt.Device{ComplexID: p.demo.ComplexID, ID: id}); err != nil {
			return err
		}
	}
	return nil
}
