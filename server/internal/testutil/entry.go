package testutil

import (
	"github.com/google/uuid"

	"madang/server/internal/platform/mqtt"
)

// NewDoorDevice creates an enabled entrance, elevator or intercom. An empty building makes it a common door.
func (c *Complex) NewDoorDevice(kind, building string) mqtt.Device {
	id := QueryValue[uuid.UUID](c.server, `
		INSERT INTO doors (complex_id, kind, name, building) VALUES ($1, $2::text, $3 || ' ' || $2, nullif($3, '')) RETURNING id`,
		c.ComplexID, kind, building)
	return mqtt.Device{ComplexID: c.ComplexID, ID: id}
}

// NewHomeDevice creates a device in the resident's unit that is online and off.
func (c *Client) NewHomeDevice(deviceType string) mqtt.Device {
	complexID := QueryValue[uuid.UUID](c.server, `SELECT complex_id FROM units WHERE id = $1`, c.UnitID)
	id := QueryValue[uuid.UUID](c.server, `
		INSERT INTO home_devices (complex_id, unit_id, room, name, type, online) VALUES ($1, $2, '거실', $3, $4, true) RETURNING id`,
		complexID, c.UnitID, uuid.NewString(), deviceType)
	return mqtt.Device{ComplexID: complexID, ID: id}
}
