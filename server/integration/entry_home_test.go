//go:build integration

package integration

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/platform/mqtt"
	"madang/server/internal/testutil"
	"madang/server/internal/testutil/mqtttest"
)

func commandHomeDevice(client *testutil.Client, device mqtt.Device, command api.HomeDeviceCommand) api.HomeDevice {
	return testutil.Decode[api.HomeDevice](client.Put("/home-devices/"+device.ID.String()+"/command", command))
}

func getHomeDevice(client *testutil.Client, device mqtt.Device) api.HomeDevice {
	items := testutil.Decode[api.HomeDeviceList](client.Get("/home-devices")).Items
	return items[slices.IndexFunc(items, func(item api.HomeDevice) bool { return item.ID == device.ID })]
}

// waitForEarlierReports publishes a report of another device and waits for it. Reports are applied in order.
func waitForEarlierReports(t *testing.T, broker *mqtttest.Broker, resident *testutil.Client) {
	marker := resident.NewHomeDevice("plug")
	broker.ConnectEquipment(marker, mqtttest.IgnoreCommand).Publish(mqtt.StateChannel, `{"state":"ON"}`)
	testutil.WaitUntil(t, "the marker report is stored", func() bool { return getHomeDevice(resident, marker).On })
}

func TestMQTTMatchingStateConfirmsAHomeCommand(t *testing.T) {
	t.Parallel()
	server, broker := startServerWithBroker(t)
	resident := server.NewResident("101", "1203")
	heating := resident.NewHomeDevice("heating")
	wallPad := broker.ConnectEquipment(heating, mqtttest.IgnoreCommand)
	commandHomeDevice(resident, heating, api.HomeDeviceCommand{On: true, Setpoint: new(23)})
	expectedCommand := mqtttest.Command{State: "ON", Setpoint: 23, ExpiresAt: testutil.StartTime.Add(10 * time.Second).UTC()}
	assert.Equal(t, expectedCommand, wallPad.ReceiveCommand())

	wallPad.PublishRetained(mqtt.StateChannel, `{"state":"ON","setpoint":23}`)

	testutil.WaitUntil(t, "the heating is on", func() bool { return getHomeDevice(resident, heating).On })
	assert.Equal(t, api.HomeDeviceCommandStateIdle, getHomeDevice(resident, heating).CommandState)
}

func TestMQTTHomeCommandFailsWithoutAReply(t *testing.T) {
	t.Parallel()
	server, broker := startServerWithBroker(t)
	resident := server.NewResident("101", "1203")
	light := resident.NewHomeDevice("light")
	wallPad := broker.ConnectEquipment(light, mqtttest.IgnoreCommand)
	commandHomeDevice(resident, light, api.HomeDeviceCommand{On: true})
	wallPad.ReceiveCommand()

	server.Clock.Advance(10 * time.Second)

	assert.Equal(t, api.HomeDeviceCommandStateFailed, getHomeDevice(resident, light).CommandState)
	assert.False(t, getHomeDevice(resident, light).On)
}

func TestMQTTStaleRetainedStateDoesNotConfirm(t *testing.T) {
	t.Parallel()
	server, broker := startServerWithBroker(t)
	resident := server.NewResident("101", "1203")
	light := resident.NewHomeDevice("light")
	wallPad := broker.ConnectEquipment(light, mqtttest.IgnoreCommand)
	wallPad.PublishRetained(mqtt.StateChannel, `{"state":"ON"}`)
	testutil.WaitUntil(t, "the light is on", func() bool { return getHomeDevice(resident, light).On })
	wallPad.Publish(mqtt.StateChannel, `{"state":"OFF"}`)
	testutil.WaitUntil(t, "the light is off", func() bool { return !getHomeDevice(resident, light).On })
	commandHomeDevice(resident, light, api.HomeDeviceCommand{On: true})

	broker.Stop()
	broker.Start()
	waitForEarlierReports(t, broker, resident)

	assert.Equal(t, api.HomeDeviceCommandStatePending, getHomeDevice(resident, light).CommandState)
	assert.False(t, getHomeDevice(resident, light).On)
}

func TestMQTTStartingServerReadsRetainedState(t *testing.T) {
	t.Parallel()
	server, broker := testutil.NewServer(t), mqtttest.StartBroker(t)
	resident := server.NewResident("101", "1203")
	light := resident.NewHomeDevice("light")
	broker.ConnectEquipment(light, mqtttest.IgnoreCommand).PublishRetained(mqtt.StateChannel, `{"state":"ON"}`)

	startBrokerReplica(t, server, broker)

	testutil.WaitUntil(t, "the light is on", func() bool { return getHomeDevice(resident, light).On })
}

func TestMQTTMalformedStateChangesNothing(t *testing.T) {
	t.Parallel()
	server, broker := startServerWithBroker(t)
	resident := server.NewResident("101", "1203")
	heating := resident.NewHomeDevice("heating")
	wallPad := broker.ConnectEquipment(heating, mqtttest.IgnoreCommand)
	before := commandHomeDevice(resident, heating, api.HomeDeviceCommand{On: true})

	for _, payload := range []string{`{"state":"ON"`, `ON`, `{"state":true}`, `{"state":"ON","setpoint":"hot"}`, `{"state":"ON","setpoint":900}`, "\xff"} {
		wallPad.PublishRetained(mqtt.StateChannel, payload)
	}
	waitForEarlierReports(t, broker, resident)

	assert.Equal(t, before, getHomeDevice(resident, heating))
}

func TestMQTTBrokerRestartRunsNoOldHomeCommand(t *testing.T) {
	t.Parallel()
	server, broker := startServerWithBroker(t)
	resident := server.NewResident("101", "1203")
	heating := resident.NewHomeDevice("heating")
	broker.Stop()
	refused := commandHomeDevice(resident, heating, api.HomeDeviceCommand{On: true, Setpoint: new(30)})
	assert.Equal(t, api.HomeDeviceCommandStateFailed, refused.CommandState)

	broker.Start()
	wallPad := broker.ConnectEquipment(heating, mqtttest.IgnoreCommand)
	commandHomeDevice(resident, heating, api.HomeDeviceCommand{On: true, Setpoint: new(21)})

	assert.Equal(t, 21, wallPad.ReceiveCommand().Setpoint)
}

func TestMQTTReplicasAgreeOnTheLatestDeviceState(t *testing.T) {
	t.Parallel()
	server, broker := startServerWithBroker(t)
	replica := startBrokerReplica(t, server, broker)
	resident := server.NewResident("101", "1203")
	heating := resident.NewHomeDevice("heating")
	wallPad := broker.ConnectEquipment(heating, mqtttest.IgnoreCommand)
	commandHomeDevice(resident, heating, api.HomeDeviceCommand{On: true, Setpoint: new(23)})

	wallPad.PublishRetained(mqtt.StateChannel, `{"state":"ON","setpoint":23}`)
	wallPad.PublishRetained(mqtt.StateChannel, `{"state":"ON","setpoint":25}`)

	testutil.WaitUntil(t, "the other replica shows the confirmed command and the later state", func() bool {
		device := getHomeDevice(resident.ConnectTo(replica), heating)
		return device.CommandState == api.HomeDeviceCommandStateIdle && *device.Setpoint == 25
	})
}
