package doors_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/dev/fake"
	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

const beaconID = "0123456789abcdef01230000000000a1"

func buildDeviceInput(overrides map[string]any) map[string]any {
	input := map[string]any{"kind": "entrance", "name": "101동 공동현관", "building": "101", "enabled": true}
	maps.Copy(input, overrides)
	return input
}

func TestListDoorsHasOwnBuildingThenCommonDoors(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	commonDoor, ownDoor := server.NewDoorDevice("entrance", ""), server.NewDoorDevice("entrance", "101")
	server.NewDoorDevice("entrance", "102")
	server.NewDoorDevice("elevator", "101")

	items := testutil.Decode[api.DoorList](server.NewResident("101", "1203").Get("/doors")).Items

	assert.Equal(t, []uuid.UUID{ownDoor.ID, commonDoor.ID}, convert.Slice(items, func(door api.Door) uuid.UUID { return door.ID }))
	assert.Equal(t, []*int{new(12), nil}, convert.Slice(items, func(door api.Door) *int { return door.ElevatorFloor }))
}

func TestComplexPositionsIncludeTheDoorsOfOtherBuildings(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	position := api.DoorPosition{Latitude: 37.549, Longitude: 127.016}
	server.NewManager().Post("/door-devices", buildDeviceInput(map[string]any{"building": "102", "position": position})).RequireSuccess()

	list := testutil.Decode[api.DoorList](server.NewResident("101", "1203").Get("/doors"))

	assert.Equal(t, []api.DoorPosition{{Latitude: 37.5465, Longitude: 127.0145}, position}, list.ComplexPositions)
}

func TestCreateDeviceNormalisesTypedValues(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	input := buildDeviceInput(map[string]any{"building": "101동", "beaconId": "0x0123456789ABCDEF0123 00:00:00:00:00:A1"})

	device := testutil.Decode[api.DoorDevice](server.NewManager().Post("/door-devices", input))

	assert.Equal(t, new("101"), device.Building)
	assert.Equal(t, new(beaconID), device.BeaconID)
	assert.Equal(t, -70, device.RssiThreshold)
}

func TestCreateDeviceNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	manager.Post("/door-devices", buildDeviceInput(map[string]any{"beaconId": beaconID})).RequireSuccess()

	for expected, input := range map[api.FieldError]map[string]any{
		{Field: "beaconId", Code: "invalid_beacon"}:          buildDeviceInput(map[string]any{"beaconId": "abc"}),
		{Field: "beaconId", Code: "beacon_in_use"}:           buildDeviceInput(map[string]any{"beaconId": beaconID}),
		{Field: "building", Code: "unknown_device_building"}: buildDeviceInput(map[string]any{"building": "999"}),
		{Field: "building", Code: "elevator_needs_building"}: {"kind": "elevator", "name": "1호기", "enabled": true},
	} {
		problem := manager.Post("/door-devices", input).RequireProblem(http.StatusBadRequest, expected.Code)
		assert.Equal(t, []api.FieldError{expected}, *problem.Errors)
	}
}

func TestDisablingADoorRemovesItForResidentsLive(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	door, resident := server.NewDoorDevice("entrance", "101"), server.NewResident("101", "1203")
	socket := resident.OpenSocket()

	server.NewManager().Put("/door-devices/"+door.ID.String(), buildDeviceInput(map[string]any{"enabled": false})).RequireSuccess()

	socket.WaitForEvent("doors")
	assert.Empty(t, testutil.Decode[api.DoorList](resident.Get("/doors")).Items)
	assert.Equal(t, "door_disabled", testutil.QueryValue[string](server, `SELECT action FROM audit_entries`))
}

func TestUpdateDeviceKeepsItsKind(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	path := "/door-devices/" + server.NewDoorDevice("intercom", "101").ID.String()

	server.NewManager().Put(path, buildDeviceInput(nil)).RequireProblem(http.StatusBadRequest, "door_kind_fixed")
}

func TestManagerCannotReachAnotherComplexsDevice(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	path, manager := "/door-devices/"+server.NewComplex().NewDoorDevice("entrance", "101").ID.String(), server.NewManager()

	manager.Put(path, buildDeviceInput(nil)).RequireNotFound()
	manager.Post(path+"/test", nil).RequireNotFound()
	assert.Empty(t, testutil.Decode[api.DoorDeviceList](manager.Get("/door-devices")).Items)
}

func TestDeviceTestCallsADisabledElevatorAndIsLogged(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	elevator, manager := server.NewDoorDevice("elevator", "101"), server.NewManager()
	server.ExecuteSQL(`UPDATE doors SET enabled = false`)

	manager.Post("/door-devices/"+elevator.ID.String()+"/test", nil).RequireSuccess()

	assert.Equal(t, []fake.DoorCommand{{DeviceID: elevator.ID, Floor: 1}}, server.Fakes.Entry.Doors.GetRecords())
	assert.Equal(t, api.AccessMethodTest, listLog(manager, "/access-log")[0].Method)
}

func TestAvailabilityReportReachesTheManagerLive(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	door, manager := server.NewDoorDevice("entrance", "101"), server.NewManager()
	socket := manager.OpenSocket()

	require.NoError(t, server.Fakes.Entry.Doors.ReportAvailability(t.Context(), door, true))

	socket.WaitForEvent("doors")
	assert.True(t, testutil.Decode[api.DoorDeviceList](manager.Get("/door-devices")).Items[0].Online)
}
