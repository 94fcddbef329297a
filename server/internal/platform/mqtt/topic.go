package mqtt

import (
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"
)

const topicRoot = "madang"

// Channel is the part of a topic that follows the device's prefix.
type Channel string

// The channels on which devices publish.
const (
	StateChannel        Channel = ""
	AvailabilityChannel Channel = "/availability"
	ResultChannel       Channel = "/result"
)

const commandChannel Channel = "/set"

// Device identifies one piece of equipment.
type Device struct {
	ComplexID uuid.UUID
	ID        uuid.UUID
}

// FormatTopic returns the device's topic prefix.
func (d Device) FormatTopic() string {
	return topicRoot + "/" + d.ComplexID.String() + "/" + d.ID.String()
}

func parseTopic(topic string) (Device, Channel, error) {
	levels := strings.SplitN(topic, "/", 4)
	if len(levels) < 3 {
		return Device{}, "", fmt.Errorf("topic has %d levels, expected at least 3", len(levels))
	}
	complexID, err := uuid.Parse(levels[1])
	if err != nil {
		return Device{}, "", fmt.Errorf("parse complex id: %w", err)
	}
	deviceID, err := uuid.Parse(levels[2])
	if err != nil {
		return Device{}, "", fmt.Errorf("parse device id: %w", err)
	}
	channel := StateChannel
	if len(levels) == 4 {
		channel = Channel("/" + levels[3])
	}
	return Device{ComplexID: complexID, ID: deviceID}, channel, nil
}

// ParseAvailability reads "online" or "offline", as plain text or as the "state" of a JSON object.
func ParseAvailability(payload []byte) (isOnline bool, err error) {
	var report struct{ State string }
	if json.Unmarshal(payload, &report) != nil {
		report.State = strings.TrimSpace(string(payload))
	}
	switch strings.ToLower(report.State) {
	case "online":
		return true, nil
	case "offline":
		return false, nil
	default:
		return false, fmt.Errorf("availability is %.40q, expected online or offline", report.State)
	}
}
