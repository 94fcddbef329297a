package doors_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/dev/fake"
	"madang/server/internal/api"
	"madang/server/internal/app"
	"madang/server/internal/doors"
	"madang/server/internal/platform/config"
	"madang/server/internal/platform/mqtt"
	"madang/server/internal/platform/principal"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func requestOpening(client *testutil.Client, door mqtt.Device, method string) testutil.Response {
	return client.Post("/doors/"+door.ID.String()+"/open", map[string]string{"method": method})
}

func openDoor(client *testutil.Client, door mqtt.Device, method string) api.DoorOpening {
	return testutil.Decode[api.DoorOpening](requestOpening(client, door, method))
}

func listLog(client *testutil.Client, path string) []api.AccessLogEntry {
	return testutil.Decode[api.AccessLogPage](client.Get(path)).Items
}

func TestOpenDoorCallsTheElevatorForTheHouseholdsFloor(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	door, elevator := server.NewDoorDevice("entrance", "101"), server.NewDoorDevice("elevator", "101")

	opening := openDoor(server.NewResident("101", "1203"), door, "manual")

	assert.Equal(t, api.DoorOpening{Result: api.DoorOpenResultOpened, ElevatorFloor: new(12)}, opening)
	assert.Equal(t, []fake.DoorCommand{{DeviceID: door.ID}, {DeviceID: elevator.ID, Floor: 12}}, server.Fakes.Entry.Doors.GetRecords())
}

func TestOpenDoorCallsTheElevatorOfTheUnitsLine(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	door, otherElevator, ownElevator := server.NewDoorDevice("entrance", "101"), server.NewDoorDevice("elevator", "101"), server.NewDoorDevice("elevator", "101")
	server.ExecuteSQL(`UPDATE doors SET line_numbers = '{1,2}', name = 'A' WHERE id = $1`, otherElevator.ID)
	server.ExecuteSQL(`UPDATE doors SET line_numbers = '{3,4}', name = 'B' WHERE id = $1`, ownElevator.ID)

	openDoor(server.NewResident("101", "1203"), door, "manual")

	assert.Equal(t, ownElevator.ID, server.Fakes.Entry.Doors.GetRecords()[1].DeviceID)
}

func TestCommonDoorCallsNoElevator(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	door := server.NewDoorDevice("entrance", "")
	server.NewDoorDevice("elevator", "101")

	assert.Equal(t, api.DoorOpening{Result: api.DoorOpenResultOpened}, openDoor(server.NewResident("101", "1203"), door, "manual"))
}

func TestFailedElevatorCallDoesNotFailTheDoor(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	door := server.NewDoorDevice("entrance", "101")
	server.NewDoorDevice("elevator", "101")
	server.Fakes.Entry.Doors.FailElevators.Store(true)

	assert.Equal(t, api.DoorOpening{Result: api.DoorOpenResultOpened}, openDoor(server.NewResident("101", "1203"), door, "manual"))
}

func TestFailedOpeningIsLoggedAndCallsNoElevator(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	door, resident := server.NewDoorDevice("entrance", "101"), server.NewResident("101", "1203")
	server.NewDoorDevice("elevator", "101")
	server.Fakes.Entry.Doors.FailDoors.Store(true)

	assert.Equal(t, api.DoorOpenResultFailed, openDoor(resident, door, "manual").Result)

	assert.Equal(t, api.DoorOpenResultFailed, listLog(resident, "/me/access-log")[0].Result)
	assert.Empty(t, server.Fakes.Entry.Doors.GetRecords())
}

func TestUnconfiguredControllerNeverReportsSuccess(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t, func(_ *config.Config, adapters *app.Adapters) { adapters.Entry.DoorController = doors.Unconfigured{} })

	assert.Equal(t, api.DoorOpenResultFailed, openDoor(server.NewResident("101", "1203"), server.NewDoorDevice("entrance", "101"), "manual").Result)
}

func TestResidentCannotOpenOtherDoors(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident, disabledDoor := server.NewResident("101", "1203"), server.NewDoorDevice("entrance", "101")
	server.ExecuteSQL(`UPDATE doors SET enabled = false WHERE id = $1`, disabledDoor.ID)

	for _, door := range []mqtt.Device{
		disabledDoor, server.NewDoorDevice("entrance", "102"), server.NewComplex().NewDoorDevice("entrance", "101"),
		server.NewDoorDevice("elevator", "101"), server.NewDoorDevice("intercom", "101"),
	} {
		requestOpening(resident, door, "manual").RequireNotFound()
	}

	assert.Empty(t, server.Fakes.Entry.Doors.GetRecords())
}

func TestGuardOpensTheDoorOfAnyBuilding(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	assert.Equal(t, api.DoorOpenResultOpened, openDoor(server.NewGuard(), server.NewDoorDevice("entrance", "102"), "manual").Result)
}

func TestConcurrentAutoOpensOnTwoReplicasSendOneCommand(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	door, resident := server.NewDoorDevice("entrance", "101"), server.NewResident("101", "1203")
	clients := []*testutil.Client{resident, resident.ConnectTo(server.StartReplica())}

	var group sync.WaitGroup
	for index := range 16 {
		group.Go(func() { requestOpening(clients[index%2], door, "auto") })
	}
	group.Wait()

	assert.Len(t, server.Fakes.Entry.Doors.GetRecords(), 1)
}

func TestAutoOpenIsAllowedAgainAfter30Seconds(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	door, resident := server.NewDoorDevice("entrance", "101"), server.NewResident("101", "1203")
	openDoor(resident, door, "auto")

	server.Clock.Advance(29 * time.Second)
	requestOpening(resident, door, "auto").RequireProblem(http.StatusTooManyRequests, "rate_limited")
	server.Clock.Advance(time.Second)
	assert.Equal(t, api.DoorOpenResultOpened, openDoor(resident, door, "auto").Result)
}

func TestAutoOpenLimitIsPerUserAndDoor(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	door, resident := server.NewDoorDevice("entrance", "101"), server.NewResident("101", "1203")
	openDoor(resident, door, "auto")

	requestOpening(server.NewResident("101", "1203"), door, "auto").RequireSuccess()
	requestOpening(resident, server.NewDoorDevice("entrance", ""), "auto").RequireSuccess()
}

func TestFailedAutoOpenDoesNotCount(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	door, resident := server.NewDoorDevice("entrance", "101"), server.NewResident("101", "1203")
	server.Fakes.Entry.Doors.FailDoors.Store(true)
	openDoor(resident, door, "auto")
	server.Fakes.Entry.Doors.FailDoors.Store(false)

	assert.Equal(t, api.DoorOpenResultOpened, openDoor(resident, door, "auto").Result)
}

func TestManualOpenAllows30AttemptsAMinuteBesidesAutomaticOnes(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	door, resident := server.NewDoorDevice("entrance", "101"), server.NewResident("101", "1203")
	openDoor(resident, door, "auto")

	for range 30 {
		requestOpening(resident, door, "manual").RequireSuccess()
	}
	requestOpening(resident, door, "manual").RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func openIntercomDoor(t *testing.T, server *testutil.Server, resident *testutil.Client, door mqtt.Device) (api.DoorOpening, error) {
	ctx := principal.NewContext(t.Context(), principal.Principal{
		Access: principal.Resident, ComplexID: server.ComplexID, UserID: resident.UserID, MembershipID: resident.MembershipID, UnitID: resident.UnitID,
	})
	return doors.Handler{Services: server.Services, Controller: &server.Fakes.Entry.Doors}.OpenIntercomDoor(ctx, door.ID)
}

func TestIntercomOpeningIsLogged(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")

	opening, err := openIntercomDoor(t, server, resident, server.NewDoorDevice("intercom", "101"))

	require.NoError(t, err)
	assert.Equal(t, api.DoorOpenResultOpened, opening.Result)
	assert.Equal(t, api.AccessMethodIntercom, listLog(resident, "/me/access-log")[0].Method)
}

func TestIntercomOpeningNeedsAnEnabledIntercomOfTheComplex(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident, disabledIntercom := server.NewResident("101", "1203"), server.NewDoorDevice("intercom", "101")
	server.ExecuteSQL(`UPDATE doors SET enabled = false WHERE id = $1`, disabledIntercom.ID)

	for _, door := range []mqtt.Device{disabledIntercom, server.NewDoorDevice("entrance", "102"), server.NewComplex().NewDoorDevice("intercom", "101")} {
		_, err := openIntercomDoor(t, server, resident, door)
		assert.ErrorContains(t, err, "not_found")
	}
}
