package parking_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestHouseholdSeesOnlyEventsInsideItsRegistration(t *testing.T) {
	server, resident := newServer(t)
	gate := newGate(server)
	gate.recordEntry(getMarchTime(10, 11))
	server.Clock.Advance(time.Minute)
	vehicle := addVehicle(resident, plate)
	gate.recordExit(getMarchTime(10, 12))
	server.Clock.Advance(time.Minute)
	resident.Delete("/vehicles/" + vehicle.ID.String()).RequireSuccess()

	gate.recordEntry(getMarchTime(10, 13))

	assert.Equal(t, []time.Time{getMarchTime(10, 12)}, listEventTimes(resident))
}

func TestPassRevealsNoEventBeforeItsCreationOrAfterItsExpiry(t *testing.T) {
	server, resident := newServer(t)
	gate := newGate(server)
	gate.recordExit(getMarchTime(10, 11))
	server.Clock.Advance(time.Minute)
	createPass(resident, buildPassInput(plate, 10))

	gate.recordEntry(getMarchTime(10, 12))
	gate.recordExit(getMarchTime(12, 0))

	assert.Equal(t, []time.Time{getMarchTime(10, 12)}, listEventTimes(resident))
}

func TestRepeatingPassRevealsNoEventOnOtherWeekdays(t *testing.T) {
	server, resident := newServer(t)
	createPass(resident, buildRepeatInput(31))
	gate := newGate(server)

	gate.recordEntry(getMarchTime(11, 8))
	gate.recordEntry(getMarchTime(12, 8))

	assert.Equal(t, []time.Time{getMarchTime(11, 8)}, listEventTimes(resident))
}

func TestPassStopsRevealingCarThatNeighbourRegisters(t *testing.T) {
	server, resident := newServer(t)
	createPass(resident, buildPassInput(plate, 10))
	gate := newGate(server)
	gate.recordEntry(getMarchTime(10, 11))
	server.Clock.Advance(time.Minute)

	addVehicle(server.NewResident("102", "501"), plate)
	gate.recordExit(getMarchTime(10, 12))

	assert.Equal(t, []time.Time{getMarchTime(10, 11)}, listEventTimes(resident))
}

func TestPlateFilterRevealsNoEventOfAnotherHouseholdOrComplex(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(resident, plate)
	newGate(server).recordEntry(getMarchTime(10, 11))
	path := "/gate-events?plate=" + url.QueryEscape(plate)

	assert.Len(t, testutil.Decode[api.GateEventPage](server.NewGuard().Get(path)).Items, 1)
	assert.Empty(t, testutil.Decode[api.GateEventPage](server.NewResident("102", "501").Get(path)).Items)
	assert.Empty(t, testutil.Decode[api.GateEventPage](server.NewComplex().NewGuard().Get(path)).Items)
}

func TestOverlappingPassesListEachEventOnceAcrossPages(t *testing.T) {
	server, resident := newServer(t)
	createPass(resident, buildPassInput(plate, 10))
	createPass(resident, buildPassInput(plate, 11))
	gate := newGate(server)
	gate.recordEntry(getMarchTime(11, 9))
	gate.recordExit(getMarchTime(11, 10))

	first := testutil.Decode[api.GateEventPage](resident.Get("/gate-events?limit=1"))
	second := testutil.Decode[api.GateEventPage](resident.Get("/gate-events?cursor=" + *first.NextCursor))

	require.Len(t, second.Items, 1)
	assert.Equal(t, api.GateDirectionEntry, second.Items[0].Direction)
}

func TestOldPassEventKeepsItsPositionAmongVehicleEvents(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(resident, "34나5678")
	createPass(resident, buildPassInput(plate, 10))
	server.ExecuteSQL(`
		INSERT INTO gate_events (complex_id, plate, direction, occurred_at)
		VALUES ($1, '34나5678', 'entry', $2), ($1, '34나5678', 'exit', $3)`, server.ComplexID, getMarchTime(10, 11), getMarchTime(10, 12))
	newGate(server).recordEntry(getMarchTime(10, 13))
	server.Clock.Advance(60 * 24 * time.Hour)

	page := testutil.Decode[api.GateEventPage](resident.Get("/gate-events?limit=1"))

	assert.Equal(t, plate, page.Items[0].Plate)
}
