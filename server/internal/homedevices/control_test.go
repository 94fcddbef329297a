package homedevices_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/dev/fake"
	"madang/server/internal/api"
	"madang/server/internal/homedevices"
	"madang/server/internal/platform/mqtt"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

var turnOn = api.HomeDeviceCommand{On: true}

func sendCommand(client *testutil.Client, device mqtt.Device, command api.HomeDeviceCommand) testutil.Response {
	return client.Put("/home-devices/"+device.ID.String()+"/command", command)
}

func listDevices(client *testutil.Client) []api.HomeDevice {
	return testutil.Decode[api.HomeDeviceList](client.Get("/home-devices")).Items
}

func reportState(t *testing.T, server *testutil.Server, report homedevices.Report) {
	require.NoError(t, server.Fakes.Entry.Iot.ReportState(t.Context(), report))
}

// startUnconfirmedCommand returns a resident whose only device is off, and has a pending command.
func startUnconfirmedCommand(t *testing.T, deviceType string, command api.HomeDeviceCommand) (*testutil.Server, *testutil.Client, mqtt.Device) {
	server := testutil.NewServer(t)
	server.Fakes.Entry.Iot.IgnoreCommands.Store(true)
	resident := server.NewResident("101", "1203")
	device := resident.NewHomeDevice(deviceType)
	sendCommand(resident, device, command).RequireSuccess()
	return server, resident, device
}

func TestConfirmedCommandChangesTheState(t *testing.T) {
	t.Parallel()
	resident := testutil.NewServer(t).NewResident("101", "1203")

	device := testutil.Decode[api.HomeDevice](sendCommand(resident, resident.NewHomeDevice("heating"), api.HomeDeviceCommand{On: true, Setpoint: new(24)}))

	assert.Equal(t, api.HomeDeviceCommandStateIdle, device.CommandState)
	assert.True(t, device.On)
	assert.Equal(t, new(24.0), device.Setpoint)
}

func TestCommandIsPendingBefore10Seconds(t *testing.T) {
	t.Parallel()
	server, resident, _ := startUnconfirmedCommand(t, "light", turnOn)

	server.Clock.Advance(9 * time.Second)

	assert.Equal(t, &api.HomeDevicePendingCommand{On: true, RemainingMs: 1000}, listDevices(resident)[0].PendingCommand)
}

func TestUnconfirmedCommandFailsAfter10SecondsOnARestartedServer(t *testing.T) {
	t.Parallel()
	server, resident, _ := startUnconfirmedCommand(t, "light", turnOn)

	server.Clock.Advance(10 * time.Second)

	device := listDevices(resident.ConnectTo(server.StartReplica()))[0]
	assert.Equal(t, api.HomeDeviceCommandStateFailed, device.CommandState)
	assert.False(t, device.On)
}

func TestFailureIsShownFor5Minutes(t *testing.T) {
	t.Parallel()
	server, resident, _ := startUnconfirmedCommand(t, "light", turnOn)

	server.Clock.Advance(10*time.Second + 5*time.Minute)

	assert.Equal(t, api.HomeDeviceCommandStateIdle, listDevices(resident)[0].CommandState)
}

func TestReportWithAnotherSetpointDoesNotConfirm(t *testing.T) {
	t.Parallel()
	server, resident, heating := startUnconfirmedCommand(t, "heating", api.HomeDeviceCommand{On: true, Setpoint: new(24)})

	reportState(t, server, homedevices.Report{Device: heating, IsOn: true, Setpoint: new(22.5)})

	assert.Equal(t, api.HomeDeviceCommandStatePending, listDevices(resident)[0].CommandState)
}

func TestRetainedReportDoesNotConfirm(t *testing.T) {
	t.Parallel()
	server, resident, light := startUnconfirmedCommand(t, "light", turnOn)

	reportState(t, server, homedevices.Report{Device: light, IsOn: true, IsRetained: true})

	assert.Equal(t, api.HomeDeviceCommandStatePending, listDevices(resident)[0].CommandState)
}

func TestReportReceivedBeforeTheCommandDoesNotConfirm(t *testing.T) {
	t.Parallel()
	server, resident, light := startUnconfirmedCommand(t, "light", turnOn)
	queuedReport := homedevices.Report{Device: light, IsOn: true, ReceivedAt: server.Clock.Now().Add(-time.Second)}

	require.NoError(t, homedevices.Handler{Services: server.Services}.RecordDeviceReport(t.Context(), queuedReport))

	assert.Equal(t, api.HomeDeviceCommandStatePending, listDevices(resident)[0].CommandState)
}

func TestLateReportStillUpdatesTheDevice(t *testing.T) {
	t.Parallel()
	server, resident, light := startUnconfirmedCommand(t, "light", turnOn)
	server.Clock.Advance(15 * time.Second)

	reportState(t, server, homedevices.Report{Device: light, IsOn: true})

	assert.True(t, listDevices(resident)[0].On)
	assert.Equal(t, api.HomeDeviceCommandStateIdle, listDevices(resident)[0].CommandState)
}

func TestCommandFailsAtOnceWhenItCannotBeSent(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	server.Fakes.Entry.Iot.FailCommands.Store(true)

	device := testutil.Decode[api.HomeDevice](sendCommand(resident, resident.NewHomeDevice("light"), turnOn))

	assert.Equal(t, api.HomeDeviceCommandStateFailed, device.CommandState)
}

func TestSetpointIsBounded(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")

	for deviceType, setpoint := range map[string]int{"aircon": 17, "heating": 36, "light": 20} {
		response := sendCommand(resident, resident.NewHomeDevice(deviceType), api.HomeDeviceCommand{On: true, Setpoint: &setpoint})
		response.RequireProblem(http.StatusBadRequest, "setpoint_out_of_range")
	}

	assert.Empty(t, server.Fakes.Entry.Iot.GetRecords())
}

func TestOfflineDeviceRefusesCommands(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	light := resident.NewHomeDevice("light")
	require.NoError(t, server.Fakes.Entry.Iot.ReportAvailability(t.Context(), light, false))

	sendCommand(resident, light, turnOn).RequireProblem(http.StatusConflict, "home_device_offline")
}

func TestOtherHouseholdsCannotSeeOrCommandADevice(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	light := server.NewResident("101", "1203").NewHomeDevice("light")

	for _, outsider := range []*testutil.Client{server.NewResident("101", "1202"), server.NewComplex().NewResident("101", "1203")} {
		sendCommand(outsider, light, turnOn).RequireNotFound()
		assert.Empty(t, listDevices(outsider))
	}
}

func TestReportUnderAnotherComplexsTopicIsIgnored(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	misplaced := mqtt.Device{ComplexID: server.NewComplex().ComplexID, ID: resident.NewHomeDevice("light").ID}

	reportState(t, server, homedevices.Report{Device: misplaced, IsOn: true})

	assert.False(t, listDevices(resident)[0].On)
}

func TestWallChangeReachesTheWholeHouseholdLive(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	light, familyMember := server.NewResident("101", "1203").NewHomeDevice("light"), server.NewResident("101", "1203")
	socket := familyMember.OpenSocket()

	reportState(t, server, homedevices.Report{Device: light, IsOn: true})

	socket.WaitForEvent("homeDevices")
	assert.True(t, listDevices(familyMember)[0].On)
}

func TestTurnOffCommandsOnlyOnlineDevicesThatAreOn(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	light, offlinePlug := resident.NewHomeDevice("light"), resident.NewHomeDevice("plug")
	resident.NewHomeDevice("aircon")
	server.ExecuteSQL(`UPDATE home_devices SET is_on = type <> 'aircon', online = type <> 'plug'`)

	items := testutil.Decode[api.HomeDeviceList](resident.Post("/home-device-shutdowns", nil)).Items

	assert.Equal(t, []fake.IotCommand{{DeviceID: light.ID}}, server.Fakes.Entry.Iot.GetRecords())
	devicesStillOn := slices.DeleteFunc(items, func(device api.HomeDevice) bool { return !device.On })
	require.Len(t, devicesStillOn, 1)
	assert.Equal(t, offlinePlug.ID, devicesStillOn[0].ID)
}

func TestTurnOffReplacesAPendingOnCommand(t *testing.T) {
	t.Parallel()
	_, resident, _ := startUnconfirmedCommand(t, "light", turnOn)

	items := testutil.Decode[api.HomeDeviceList](resident.Post("/home-device-shutdowns", nil)).Items

	assert.False(t, items[0].PendingCommand.On)
}

func TestDevicesStayWithTheUnitAfterMoveOut(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	formerResident := server.NewResident("101", "1203")
	light := formerResident.NewHomeDevice("light")

	server.MoveOut(formerResident)

	assert.Equal(t, http.StatusForbidden, sendCommand(formerResident, light, turnOn).Status)
	sendCommand(server.NewResident("101", "1203"), light, turnOn).RequireSuccess()
}
