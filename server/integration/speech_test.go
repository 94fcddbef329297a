//go:build integration

package integration

import (
	"bytes"
	"encoding/binary"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"os/exec"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/app"
	"madang/server/internal/platform/config"
	"madang/server/internal/speech"
	"madang/server/internal/testutil"
)

// requireAudibleSpeech decodes mp3 and requires over a second of audio that is not silence.
func requireAudibleSpeech(t *testing.T, mp3 []byte) {
	decoder := exec.Command("lame", "--quiet", "--mp3input", "--decode", "-t", "-", "-")
	decoder.Stdin = bytes.NewReader(mp3)
	pcm, err := decoder.Output()
	require.NoError(t, err)
	samples := make([]int16, len(pcm)/2)
	require.NoError(t, binary.Read(bytes.NewReader(pcm), binary.LittleEndian, samples))
	var peak int16
	for _, sample := range samples {
		peak = max(peak, sample)
	}
	require.Greater(t, len(samples), 22_050)
	require.Greater(t, peak, int16(3000))
}

func TestBroadcastDeliversEspeakSpeech(t *testing.T) {
	server := testutil.NewServer(t, func(_ *config.Config, adapters *app.Adapters) { adapters.Media.Synthesizer = speech.Espeak{} })
	resident, id := server.NewResident("102", "101"), uuid.New()
	input := api.BroadcastInput{ID: id, Text: "--help 오늘 14:00에 B2층 CCTV를 점검합니다.", Buildings: []string{"102"}}
	server.NewManager().Post("/broadcasts", input).RequireSuccess()

	server.RunDueTasks()

	broadcast := testutil.Decode[api.Broadcast](resident.Get("/broadcasts/" + id.String()))
	requireAudibleSpeech(t, resident.Get(*broadcast.AudioURL).Body)
}

func TestEspeakReportsEmptyOutput(t *testing.T) {
	_, err := speech.Espeak{}.Synthesize(t.Context(), "")

	assert.ErrorContains(t, err, "not WAV audio")
}

func TestRemoteVoiceEncodesTheWAVOfTheSpeechServer(t *testing.T) {
	wav, err := exec.Command("espeak-ng", "-v", "ko", "--stdout", "관리사무소에서 알려 드립니다").Output()
	require.NoError(t, err)
	speechServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		var body map[string]any
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&body))
		assert.Equal(t, map[string]any{"model": "korean", "input": "안내", "voice": "calm", "response_format": "wav", "speed": 1.0}, body)
		assert.Equal(t, "Bearer test-token", request.Header.Get("Authorization"))
		_, _ = writer.Write(wav)
	}))
	defer speechServer.Close()

	mp3, err := speech.RemoteVoice{URL: speechServer.URL, Token: "test-token", Model: "korean", Voice: "calm", Speed: 1}.Synthesize(t.Context(), "안내")

	require.NoError(t, err)
	requireAudibleSpeech(t, mp3)
}
