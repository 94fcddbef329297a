//go:build integration

package integration

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/app"
	"madang/server/internal/platform/config"
	"madang/server/internal/platform/mqtt"
	"madang/server/internal/testutil"
	"madang/server/internal/testutil/mqtttest"
)

func startServerWithBroker(t *testing.T) (*testutil.Server, *mqtttest.Broker) {
	broker := mqtttest.StartBroker(t)
	return testutil.NewServer(t, broker.ConnectServer), broker
}

// startBrokerReplica starts a replica of server that has its own broker connection.
func startBrokerReplica(t *testing.T, server *testutil.Server, broker *mqtttest.Broker) *testutil.Server {
	shareDatabase := func(_ *config.Config, adapters *app.Adapters) {
		adapters.Pool, adapters.Clock = server.Services.Pool, server.Clock
	}
	return testutil.NewServer(t, shareDatabase, broker.ConnectServer)
}

func requestDoorOpening(client *testutil.Client, door mqtt.Device, method string) testutil.Response {
	return client.Post("/doors/"+door.ID.String()+"/open", map[string]string{"method": method})
}

func openDoorManually(client *testutil.Client, door mqtt.Device) api.DoorOpening {
	return testutil.Decode[api.DoorOpening](requestDoorOpening(client, door, "manual"))
}

func TestMQTTDoorAndElevatorConfirmTheirCommands(t *testing.T) {
	t.Parallel()
	server, broker := startServerWithBroker(t)
	door := server.NewDoorDevice("entrance", "101")
	relay := broker.ConnectEquipment(door, mqtttest.ConfirmCommand)
	elevator := broker.ConnectEquipment(server.NewDoorDevice("elevator", "101"), mqtttest.ConfirmCommand)

	opening := openDoorManually(server.NewResident("101", "1203"), door)

	assert.Equal(t, api.DoorOpening{Result: api.DoorOpenResultOpened, ElevatorFloor: new(12)}, opening)
	doorCommand, elevatorCommand := relay.ReceiveCommand(), elevator.ReceiveCommand()
	assert.Equal(t, "open", doorCommand.Action)
	assert.Equal(t, testutil.StartTime.Add(3*time.Second).UTC(), doorCommand.ExpiresAt)
	assert.Equal(t, "call", elevatorCommand.Action)
	assert.Equal(t, 12, elevatorCommand.Floor)
}

func TestMQTTDoorFailsWithoutAValidReply(t *testing.T) {
	t.Parallel()
	replyWith := func(format string) mqtttest.Responder {
		return func(relay *mqtttest.Equipment, command mqtttest.Command) {
			relay.Publish(mqtt.ResultChannel, fmt.Sprintf(format, command.CommandID))
		}
	}
	for name, respond := range map[string]mqtttest.Responder{
		"no reply":          mqtttest.IgnoreCommand,
		"refusal":           replyWith(`{"commandId":"%s","ok":false}`),
		"malformed payload": replyWith(`{"commandId":"%s","ok":`),
		"another command":   replyWith(`{"commandId":"%s-old","ok":true}`),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, broker := startServerWithBroker(t)
			door := server.NewDoorDevice("entrance", "101")
			relay := broker.ConnectEquipment(door, respond)

			opening := openDoorManually(server.NewResident("101", "1203"), door)

			assert.Equal(t, api.DoorOpenResultFailed, opening.Result)
			assert.Equal(t, "open", relay.ReceiveCommand().Action)
		})
	}
}

func TestMQTTDoorIgnoresAReplyFromAnotherDevice(t *testing.T) {
	t.Parallel()
	server, broker := startServerWithBroker(t)
	door := server.NewDoorDevice("entrance", "101")
	otherRelay := broker.ConnectEquipment(server.NewDoorDevice("entrance", "102"), mqtttest.IgnoreCommand)
	broker.ConnectEquipment(door, func(_ *mqtttest.Equipment, command mqtttest.Command) { mqtttest.ConfirmCommand(otherRelay, command) })

	assert.Equal(t, api.DoorOpenResultFailed, openDoorManually(server.NewResident("101", "1203"), door).Result)
}

func TestMQTTSilentElevatorDoesNotFailTheDoor(t *testing.T) {
	t.Parallel()
	server, broker := startServerWithBroker(t)
	door := server.NewDoorDevice("entrance", "101")
	server.NewDoorDevice("elevator", "101")
	broker.ConnectEquipment(door, mqtttest.ConfirmCommand)

	assert.Equal(t, api.DoorOpening{Result: api.DoorOpenResultOpened}, openDoorManually(server.NewResident("101", "1203"), door))
}

func TestMQTTBrokerRestartRunsNoOldDoorCommand(t *testing.T) {
	t.Parallel()
	server, broker := startServerWithBroker(t)
	door, resident := server.NewDoorDevice("entrance", "101"), server.NewResident("101", "1203")
	broker.ConnectEquipment(door, mqtttest.IgnoreCommand).DropConnection()
	assert.Equal(t, api.DoorOpenResultFailed, openDoorManually(resident, door).Result, "while the relay is disconnected")
	broker.Stop()
	assert.Equal(t, api.DoorOpenResultFailed, openDoorManually(resident, door).Result, "while the broker is stopped")

	broker.Start()
	relay := broker.ConnectEquipment(door, mqtttest.ConfirmCommand)
	server.Clock.Advance(time.Minute)

	assert.Equal(t, api.DoorOpenResultOpened, openDoorManually(resident, door).Result)
	assert.True(t, relay.ReceiveCommand().ExpiresAt.After(server.Clock.Now()), "the first command after the restart is the new one")
}

func TestMQTTLastWillMarksTheDoorOffline(t *testing.T) {
	t.Parallel()
	server, broker := startServerWithBroker(t)
	relay, manager := broker.ConnectEquipment(server.NewDoorDevice("entrance", "101"), mqtttest.IgnoreCommand), server.NewManager()
	isOnline := func() bool { return testutil.Decode[api.DoorDeviceList](manager.Get("/door-devices")).Items[0].Online }
	relay.PublishRetained(mqtt.AvailabilityChannel, `{"state":"online"}`)
	testutil.WaitUntil(t, "the door is online", isOnline)

	relay.DropConnection()

	testutil.WaitUntil(t, "the door is offline", func() bool { return !isOnline() })
}

func TestMQTTEachReplicaReceivesItsOwnDoorReply(t *testing.T) {
	t.Parallel()
	server, broker := startServerWithBroker(t)
	replica := startBrokerReplica(t, server, broker)
	door, resident := server.NewDoorDevice("entrance", "101"), server.NewResident("101", "1203")
	broker.ConnectEquipment(door, mqtttest.ConfirmCommand)

	assert.Equal(t, api.DoorOpenResultOpened, openDoorManually(resident, door).Result)
	assert.Equal(t, api.DoorOpenResultOpened, openDoorManually(resident.ConnectTo(replica), door).Result)
}

func TestMQTTAutoOpenLimitHoldsAcrossReplicas(t *testing.T) {
	t.Parallel()
	server, broker := startServerWithBroker(t)
	replica := startBrokerReplica(t, server, broker)
	door, resident := server.NewDoorDevice("entrance", "101"), server.NewResident("101", "1203")
	broker.ConnectEquipment(door, mqtttest.ConfirmCommand)
	requestDoorOpening(resident, door, "auto").RequireSuccess()

	requestDoorOpening(resident.ConnectTo(replica), door, "auto").RequireProblem(http.StatusTooManyRequests, "rate_limited")
}
