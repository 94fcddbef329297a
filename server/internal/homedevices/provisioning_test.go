package homedevices_test

import (
	"bytes"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

var twoDevices = []api.HomeDeviceDefinition{
	{Room: "거실", Name: "조명", Type: api.HomeDeviceTypeLight}, {Room: "안방", Name: "난방", Type: api.HomeDeviceTypeHeating},
}

func provisionDevices(manager *testutil.Client, input api.DeviceProvisionInput) api.DeviceProvisionResult {
	return testutil.Decode[api.DeviceProvisionResult](manager.Post("/provisioned-devices", input))
}

func listGroups(manager *testutil.Client) []api.ProvisionedDeviceGroup {
	return testutil.Decode[api.ProvisionedDeviceGroupList](manager.Get("/provisioned-device-groups")).Items
}

func TestProvisioningOneUnit(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	provisionDevices(server.NewManager(), api.DeviceProvisionInput{Buildings: []string{"101동"}, Number: new("1203호"), Devices: twoDevices})

	assert.Len(t, listDevices(server.NewResident("101", "1203")), 2)
	assert.Empty(t, listDevices(server.NewResident("101", "1202")))
}

func TestProvisioningTheComplexSkipsExistingDevices(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()
	provisionDevices(manager, api.DeviceProvisionInput{Buildings: []string{"101"}, Devices: twoDevices})

	result := provisionDevices(manager, api.DeviceProvisionInput{Buildings: []string{}, Devices: twoDevices})

	assert.Equal(t, api.DeviceProvisionResult{UnitCount: 72, CreatedCount: 72}, result)
}

func TestProvisioningAnUnknownBuildingAddsNothing(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()

	response := manager.Post("/provisioned-devices", api.DeviceProvisionInput{Buildings: []string{"101", "999"}, Devices: twoDevices})

	response.RequireProblem(http.StatusBadRequest, "unknown_device_building")
	assert.Empty(t, listGroups(manager))
}

func TestProvisioningAbove50DevicesPerUnitAddsNothing(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	for range 49 {
		resident.NewHomeDevice("plug")
	}

	response := server.NewManager().Post("/provisioned-devices", api.DeviceProvisionInput{Buildings: []string{"101"}, Devices: twoDevices})

	response.RequireProblem(http.StatusConflict, "too_many_home_devices")
	assert.Len(t, listDevices(resident), 49)
}

func TestManagerSeesADeviceWithoutItsState(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	heating := server.NewResident("101", "1203").NewHomeDevice("heating")
	server.ExecuteSQL(`UPDATE home_devices SET name = '난방', is_on = true, setpoint = 23`)

	response := server.NewManager().Get("/provisioned-devices?unit=101-1203")

	expected := fmt.Sprintf(`{"items":[{"id":%q,"room":"거실","name":"난방","type":"heating","topic":%q}]}`, heating.ID, heating.FormatTopic())
	assert.JSONEq(t, expected, string(response.Body))
}

func TestDeletingAGroupKeepsOtherDevicesAndComplexes(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, otherManager := server.NewManager(), server.NewComplex().NewManager()
	input := api.DeviceProvisionInput{Buildings: []string{}, Devices: twoDevices}
	provisionDevices(manager, input)
	provisionDevices(otherManager, input)
	groups := listGroups(manager)

	manager.Delete("/provisioned-device-groups/" + groups[0].ID.String()).RequireSuccess()

	assert.Equal(t, groups[1:], listGroups(manager))
	assert.Len(t, listGroups(otherManager), 2)
}

func TestDeletingOneDeviceIsAudited(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")

	server.NewManager().Delete("/provisioned-devices/" + resident.NewHomeDevice("light").ID.String()).RequireSuccess()

	assert.Empty(t, listDevices(resident))
	assert.Contains(t, testutil.QueryValue[string](server, `SELECT subject FROM audit_entries`), "101동 1203호")
}

func TestManagerCannotDeleteAnotherComplexsDevice(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	id, otherManager := server.NewResident("101", "1203").NewHomeDevice("light").ID.String(), server.NewComplex().NewManager()

	otherManager.Delete("/provisioned-devices/" + id).RequireNotFound()
	otherManager.Delete("/provisioned-device-groups/" + id).RequireNotFound()
}

func TestExportListsEachDevicesTopic(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	light := server.NewResident("101", "1203").NewHomeDevice("light")
	server.ExecuteSQL(`UPDATE home_devices SET name = '조명'`)

	workbook, err := excelize.OpenReader(bytes.NewReader(server.NewManager().Get("/provisioned-device-export").Body))

	require.NoError(t, err)
	rows, err := workbook.GetRows(workbook.GetSheetName(0))
	require.NoError(t, err)
	assert.Equal(t, [][]string{{"101", "1203", "거실", "조명", "light", light.FormatTopic()}}, rows[1:])
}
