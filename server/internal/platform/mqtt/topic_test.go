package mqtt

import (
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestParseTopicInvertsFormatTopic(t *testing.T) {
	drawID := rapid.Map(rapid.SliceOfN(rapid.Byte(), 16, 16), func(content []byte) uuid.UUID { return uuid.UUID(content) })
	rapid.Check(t, func(t *rapid.T) {
		expectedDevice := Device{ComplexID: drawID.Draw(t, "complex"), ID: drawID.Draw(t, "device")}
		expectedChannel := rapid.SampledFrom([]Channel{StateChannel, AvailabilityChannel, ResultChannel}).Draw(t, "channel")

		device, channel, err := parseTopic(expectedDevice.FormatTopic() + string(expectedChannel))

		require.NoError(t, err)
		assert.Equal(t, expectedDevice, device)
		assert.Equal(t, expectedChannel, channel)
	})
}

func TestParseTopicRejectsOtherNames(t *testing.T) {
	for _, topic := range []string{"madang", "madang/bridge/state", "madang/" + uuid.NewString() + "/kitchen"} {
		_, _, err := parseTopic(topic)
		assert.Error(t, err, topic)
	}
}

func TestParseAvailabilityAcceptsTextAndJSON(t *testing.T) {
	for payload, expected := range map[string]bool{"online": true, "Online\n": true, `{"state":"online"}`: true, "offline": false, `{"state":"offline"}`: false} {
		isOnline, err := ParseAvailability([]byte(payload))
		require.NoError(t, err, payload)
		assert.Equal(t, expected, isOnline, payload)
	}
}

func TestParseAvailabilityRejectsOtherPayloads(t *testing.T) {
	for _, payload := range []string{"", "1", "null", `{"state":1}`, "sleeping"} {
		_, err := ParseAvailability([]byte(payload))
		assert.Error(t, err, payload)
	}
}

func TestConnectRejectsAnInvalidURL(t *testing.T) {
	for _, brokerURL := range []string{"127.0.0.1:1883", "http://127.0.0.1:1883", "mqtt://127.0.0.1"} {
		client := NewClient(clockwork.NewFakeClock(), slog.New(slog.DiscardHandler))
		assert.ErrorContains(t, client.Connect(t.Context(), Settings{URL: brokerURL}), "MQTT_URL")
	}
}
