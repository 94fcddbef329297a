package panel

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/api"
)

func (p *Panel) addParkingControls() {
	p.Actions["gate-event"] = Action{
		Fields: map[string]string{"plate": "57오1834", "direction": "exit", "age": "0m", "eventId": ""},
		Run:    p.sendGateEvent,
	}
}

// sendGateEvent acts as a gate camera. A repeated eventId simulates a duplicate, and an age a late event.
func (p *Panel) sendGateEvent(ctx context.Context, values url.Values) error {
	direction := api.GateDirection(values.Get("direction"))
	if direction != api.GateDirectionEntry && direction != api.GateDirectionExit {
		return fmt.Errorf("direction %q must be entry or exit", direction)
	}
	age, err := time.ParseDuration(cmp.Or(values.Get("age"), "0m"))
	if err != nil {
		return fmt.Errorf("parse age: %w", err)
	}
	return p.demo.SendGateEvent(ctx, string(direction), api.CameraEventInput{
		EventID: cmp.Or(values.Get("eventId"), uuid.NewString()), Plate: values.Get("plate"), OccurredAt: p.demo.Clock.Now().Add(-age),
	})
}
