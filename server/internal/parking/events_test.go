package parking_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestVisitorWhoLeavesAndReturnsIsInsideAgain(t *testing.T) {
	server, resident := newServer(t)
	pass, gate := createPass(resident, buildPassInput(plate, 10)), newGate(server)
	gate.recordEntry(getMarchTime(10, 11))
	gate.recordExit(getMarchTime(10, 12))
	require.Equal(t, api.VisitorStatusDone, reloadPass(resident, pass).Status)

	gate.recordEntry(getMarchTime(11, 9))

	pass = reloadPass(resident, pass)
	assert.Equal(t, api.VisitorStatusInside, pass.Status)
	assert.Equal(t, getMarchTime(11, 9), pass.EntryAt.UTC())
	assert.Nil(t, pass.ExitAt)
}

func TestEveryOrderOfDuplicatedEventsGivesTheSameState(t *testing.T) {
	server, resident := newServer(t)
	gate, guard := newGate(server), server.NewGuard()
	cameras := []*testutil.Client{gate.entry, gate.exit, gate.entry, gate.exit}
	// The last exit is after the validity: it ends the overstay without appearing on the pass.
	times := []time.Time{getMarchTime(10, 11), getMarchTime(10, 12), getMarchTime(11, 9), getMarchTime(12, 9)}
	orders := listPermutations([]int{0, 1, 2, 3})
	var passes []api.VisitorPass
	for index := range orders {
		passes = append(passes, createPass(resident, buildPassInput(fmt.Sprintf("12가%04d", index), 10)))
	}
	server.SetTime(getMarchTime(12, 10))

	for index, order := range orders {
		for _, position := range append(order, order[0]) {
			event := api.CameraEventInput{EventID: fmt.Sprint(index, "-", position), Plate: passes[index].Plate, OccurredAt: times[position]}
			cameras[position].Post("/gate-events", event).RequireSuccess()
		}

		pass := reloadPass(guard, passes[index])
		assert.Equal(t, times[2], pass.EntryAt.UTC(), "order %v", order)
		assert.Nil(t, pass.ExitAt, "order %v", order)
		assert.Nil(t, pass.OverstaySince, "order %v", order)
	}
}

func listPermutations(values []int) [][]int {
	if len(values) == 0 {
		return [][]int{{}}
	}
	var permutations [][]int
	for index, value := range values {
		others := append(append([]int{}, values[:index]...), values[index+1:]...)
		for _, rest := range listPermutations(others) {
			permutations = append(permutations, append(rest, value))
		}
	}
	return permutations
}

func TestConcurrentDuplicatesAreStoredOnce(t *testing.T) {
	server, _ := newServer(t)
	camera := newGate(server).entry

	counts := testutil.CountConcurrentStatuses(6, func(int) testutil.Response {
		return camera.Post("/gate-events", api.CameraEventInput{EventID: "1", Plate: plate, OccurredAt: server.Clock.Now()})
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 6}, counts)
	assert.Len(t, listEventTimes(server.NewGuard()), 1)
}

func TestUnreadablePlateIsStoredEmpty(t *testing.T) {
	server, _ := newServer(t)

	newGate(server).entry.Post("/gate-events", api.CameraEventInput{EventID: "1", Plate: "미인식", OccurredAt: server.Clock.Now()}).RequireSuccess()

	events := testutil.Decode[api.GateEventPage](server.NewGuard().Get("/gate-events")).Items
	require.Len(t, events, 1)
	assert.Empty(t, events[0].Plate)
}

func TestEventInTheFutureIsRefused(t *testing.T) {
	server, _ := newServer(t)

	response := newGate(server).entry.Post("/gate-events", api.CameraEventInput{EventID: "1", Plate: plate, OccurredAt: getMarchTime(10, 19)})

	response.RequireProblem(http.StatusBadRequest, "event_in_future")
}

func TestArrivalNotifiesTheHouseholdOncePerDay(t *testing.T) {
	server, resident := newServer(t)
	createPass(resident, buildPassInput(plate, 10))
	gate := newGate(server)

	gate.recordEntry(getMarchTime(10, 11))
	gate.recordExit(getMarchTime(10, 12))
	gate.recordEntry(getMarchTime(10, 13))

	assert.Equal(t, []string{"/parking"}, resident.ListNotificationLinks())
}

func TestRepeatingPassIsScheduledAgainAfterVisit(t *testing.T) {
	server, resident := newServer(t)
	pass, gate := createPass(resident, buildRepeatInput(31)), newGate(server)
	gate.recordEntry(getMarchTime(11, 9))
	gate.recordExit(getMarchTime(11, 12))

	server.SetTime(getMarchTime(16, 8))

	assert.Equal(t, api.VisitorStatusScheduled, reloadPass(resident, pass).Status)
}

// startOverstay returns a pass whose car is still inside nine hours after the validity.
func startOverstay(server *testutil.Server, resident *testutil.Client) api.VisitorPass {
	pass := createPass(resident, buildPassInput(plate, 10))
	newGate(server).recordEntry(getMarchTime(10, 11))
	server.SetTime(getMarchTime(12, 9))
	return pass
}

func TestOverstayIsFlaggedForStaffOnly(t *testing.T) {
	server, resident := newServer(t)

	pass := startOverstay(server, resident)

	assert.Equal(t, getMarchTime(12, 0), reloadPass(server.NewGuard(), pass).OverstaySince.UTC())
	assert.Nil(t, reloadPass(resident, pass).OverstaySince)
}

func TestOverstayAppearsInTheConsoleQueue(t *testing.T) {
	server, resident := newServer(t)

	startOverstay(server, resident)

	assert.Contains(t, testutil.Decode[api.Home](server.NewGuard().Get("/home")).Queues, api.WorkQueue{Name: "visitorOverstays", Count: 1})
}

func TestManualExitEndsAnOverstay(t *testing.T) {
	server, resident := newServer(t)
	startOverstay(server, resident)
	guard := server.NewGuard()
	require.Equal(t, []string{plate}, listPassPlates(guard, "?filter=overstay"))

	guard.Post("/manual-gate-events", api.ManualGateEventInput{Plate: plate, Direction: api.GateDirectionExit}).RequireSuccess()

	assert.Empty(t, listPassPlates(guard, "?filter=overstay"))
}

func TestNewPassSuspendsAnOverstay(t *testing.T) {
	server, resident := newServer(t)
	startOverstay(server, resident)

	createPass(resident, buildPassInput(plate, 12))

	assert.Equal(t, map[string]int{"all": 1, "scheduled": 1, "inside": 0, "finished": 0, "overstay": 0}, getSummary(server.NewGuard()).Counts)
}

func TestRotationRevokesThePreviousCameraSecret(t *testing.T) {
	server, _ := newServer(t)
	manager := server.NewManager()
	camera := createCamera(manager, api.GateDirectionEntry)
	event := api.CameraEventInput{EventID: "1", Plate: plate, OccurredAt: server.Clock.Now()}

	rotated := testutil.Decode[api.GateCameraSecret](manager.Post("/gate-cameras/"+camera.ID.String()+"/secret", nil))

	server.NewClientWithToken(camera.Secret).Post("/gate-events", event).RequireProblem(http.StatusUnauthorized, "unauthenticated")
	server.NewClientWithToken(rotated.Secret).Post("/gate-events", event).RequireSuccess()
}

func TestDeletedCameraKeepsItsEvents(t *testing.T) {
	server, _ := newServer(t)
	manager := server.NewManager()
	camera := createCamera(manager, api.GateDirectionEntry)
	server.NewClientWithToken(camera.Secret).Post("/gate-events", api.CameraEventInput{EventID: "1", Plate: plate, OccurredAt: server.Clock.Now()}).RequireSuccess()

	manager.Delete("/gate-cameras/" + camera.ID.String()).RequireSuccess()

	assert.Empty(t, testutil.Decode[api.GateCameraList](manager.Get("/gate-cameras")).Items)
	assert.Len(t, listEventTimes(manager), 1)
}

func TestCameraIsHiddenFromOtherComplexes(t *testing.T) {
	server, _ := newServer(t)
	path, manager := "/gate-cameras/"+createCamera(server.NewManager(), api.GateDirectionEntry).ID.String(), server.NewComplex().NewManager()

	manager.Post(path+"/secret", nil).RequireNotFound()
	manager.Delete(path).RequireNotFound()
}
