package mqtttest

import (
	"context"
	"encoding/json"
	"fmt"
	"net"
	"time"

	"github.com/eclipse/paho.golang/packets"
	"github.com/eclipse/paho.golang/paho"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/platform/mqtt"
)

const (
	commandCapacity = 10_000
	commandTimeout  = 30 * time.Second
)

// Command has every field that a command can have.
type Command struct {
	CommandID string
	Action    string
	Floor     int
	State     string
	Setpoint  int
	ExpiresAt time.Time
}

// Equipment is one device's connection. It asks for a persistent QoS 1 session, the setup that would replay commands.
type Equipment struct {
	broker     *Broker
	topic      string
	connection net.Conn
	client     *paho.Client
	commands   chan Command
}

// Responder answers a command.
type Responder func(equipment *Equipment, command Command)

// ConfirmCommand replies as a working door or elevator does.
func ConfirmCommand(equipment *Equipment, command Command) {
	equipment.Publish(mqtt.ResultChannel, fmt.Sprintf(`{"commandId":%q,"ok":true}`, command.CommandID))
}

// IgnoreCommand never replies.
func IgnoreCommand(*Equipment, Command) {}

// ConnectEquipment connects device with the last will "offline".
func (b *Broker) ConnectEquipment(device mqtt.Device, respond Responder) *Equipment {
	connection, err := net.Dial("tcp", b.process.Address)
	require.NoError(b.t, err)
	equipment := &Equipment{broker: b, topic: device.FormatTopic(), connection: connection, commands: make(chan Command, commandCapacity)}
	b.t.Cleanup(equipment.DropConnection)
	receiveCommand := func(received paho.PublishReceived) (bool, error) {
		var command Command
		assert.NoError(b.t, json.Unmarshal(received.Packet.Payload, &command))
		equipment.commands <- command
		respond(equipment, command)
		return true, nil
	}
	equipment.client = paho.NewClient(paho.ClientConfig{
		Conn: packets.NewThreadSafeConn(connection), OnPublishReceived: []func(paho.PublishReceived) (bool, error){receiveCommand},
	})
	_, err = equipment.client.Connect(b.t.Context(), &paho.Connect{
		ClientID: device.ID.String(), KeepAlive: 60, Properties: &paho.ConnectProperties{SessionExpiryInterval: new(uint32(3600))},
		WillMessage: &paho.WillMessage{Topic: equipment.topic + string(mqtt.AvailabilityChannel), Payload: []byte("offline"), Retain: true},
	})
	require.NoError(b.t, err)
	_, err = equipment.client.Subscribe(b.t.Context(), &paho.Subscribe{Subscriptions: []paho.SubscribeOptions{{Topic: equipment.topic + "/set", QoS: 1}}})
	require.NoError(b.t, err)
	return equipment
}

// Publish sends payload on channel with QoS 0.
func (e *Equipment) Publish(channel mqtt.Channel, payload string) {
	_, err := e.client.Publish(context.Background(), &paho.Publish{Topic: e.topic + string(channel), Payload: []byte(payload)})
	assert.NoError(e.broker.t, err)
}

// PublishRetained sends payload on channel, and returns once the broker has stored it.
func (e *Equipment) PublishRetained(channel mqtt.Channel, payload string) {
	_, err := e.client.Publish(context.Background(), &paho.Publish{Topic: e.topic + string(channel), Payload: []byte(payload), Retain: true, QoS: 1})
	require.NoError(e.broker.t, err)
}

// ReceiveCommand returns the oldest command that has not been returned yet.
func (e *Equipment) ReceiveCommand() Command {
	select {
	case command := <-e.commands:
		return command
	case <-time.After(commandTimeout):
		require.FailNow(e.broker.t, "no command arrived", "topic %s", e.topic)
		return Command{}
	}
}

// DropConnection closes the socket without a DISCONNECT packet, so the broker publishes the last will.
func (e *Equipment) DropConnection() { _ = e.connection.Close() }
