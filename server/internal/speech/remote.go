package speech

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
)

// RemoteVoice is the operator's own speech server. lame encodes the WAV audio that it returns.
type RemoteVoice struct {
	URL   string  `env:"SPEECH_URL"`
	Token string  `env:"SPEECH_TOKEN"`
	Model string  `env:"SPEECH_MODEL"`
	Voice string  `env:"SPEECH_VOICE"`
	Speed float64 `env:"SPEECH_SPEED" envDefault:"1"`
}

// remoteClient follows no redirect, so that the text goes to SPEECH_URL only.
var remoteClient = &http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}

// Synthesize posts text to URL. ctx must have a deadline.
func (v RemoteVoice) Synthesize(ctx context.Context, text string) ([]byte, error) {
	body, err := json.Marshal(map[string]any{"model": v.Model, "input": text, "voice": v.Voice, "response_format": "wav", "speed": v.Speed})
	if err != nil {
		return nil, fmt.Errorf("encode speech request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, v.URL, bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("build request to SPEECH_URL: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	if v.Token != "" {
		request.Header.Set("Authorization", "Bearer "+v.Token)
	}
	response, err := remoteClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("call SPEECH_URL: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("SPEECH_URL answered with status %d, expected 200", response.StatusCode)
	}
	wav, err := io.ReadAll(io.LimitReader(response.Body, maxWAVBytes+1))
	if err != nil {
		return nil, fmt.Errorf("read response of SPEECH_URL: %w", err)
	}
	if len(wav) > maxWAVBytes {
		return nil, fmt.Errorf("SPEECH_URL answered with more than %d bytes", maxWAVBytes)
	}
	return encodeMP3(ctx, wav)
}
