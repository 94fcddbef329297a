package live

import (
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"madang/server/internal/platform/principal"
)

// Throttle publishes one topic to the residents and managers of a complex at most once per interval on this replica.
// The first change is published at once, and the changes within an interval together at its end.
type Throttle struct {
	hub      *Hub
	clock    clockwork.Clock
	topic    string
	interval time.Duration

	mutex sync.Mutex
	// hasChanged has an entry for each complex whose interval is running.
	hasChanged map[uuid.UUID]bool
}

// NewThrottle returns a throttle for topic.
func NewThrottle(hub *Hub, clock clockwork.Clock, topic string, interval time.Duration) *Throttle {
	return &Throttle{hub: hub, clock: clock, topic: topic, interval: interval, hasChanged: map[uuid.UUID]bool{}}
}

// Publish reports a committed change in complexID.
func (t *Throttle) Publish(complexID uuid.UUID) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if _, isRunning := t.hasChanged[complexID]; isRunning {
		t.hasChanged[complexID] = true
		return
	}
	t.startInterval(complexID)
}

// startInterval requires the mutex.
func (t *Throttle) startInterval(complexID uuid.UUID) {
	t.hasChanged[complexID] = false
	t.clock.AfterFunc(t.interval, func() { t.endInterval(complexID) })
	audience := principal.Audience{ComplexID: complexID, Access: []principal.Access{principal.Resident, principal.Manager}}
	t.hub.Publish(audience, Event{Topic: t.topic})
}

func (t *Throttle) endInterval(complexID uuid.UUID) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.hasChanged[complexID] {
		t.startInterval(complexID)
		return
	}
	delete(t.hasChanged, complexID)
}
