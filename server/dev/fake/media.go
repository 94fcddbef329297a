package fake

import (
	"bytes"
	"context"
	"errors"
	"sync/atomic"
	"unicode/utf8"

	"gocloud.dev/blob"
	"gocloud.dev/blob/memblob"

	"madang/server/internal/app"
	"madang/server/internal/speech"
)

// silentFrame is 36 ms of silence: one mono MPEG-1 Layer III frame at 32 kHz and 32 kbit/s.
var silentFrame = append([]byte{0xff, 0xfb, 0x18, 0xc0}, make([]byte, 140)...)

const framesPerCharacter = 5

// Media holds an in-memory bucket and the fake voice.
type Media struct {
	Bucket *blob.Bucket
	Speech Synthesizer
}

func (m *Media) install(adapters *app.Adapters) {
	m.Bucket = memblob.OpenBucket(nil)
	adapters.Media = app.MediaAdapters{Bucket: m.Bucket, Synthesizer: &m.Speech}
}

// Synthesizer records each text and fails while Fail is on.
type Synthesizer struct {
	Recorder[string]
	Fail atomic.Bool
	// Voice, when set before the first call, produces the audio in place of silence.
	Voice speech.Synthesizer
}

// Synthesize returns silence that lasts about as long as reading text would.
func (s *Synthesizer) Synthesize(ctx context.Context, text string) ([]byte, error) {
	if s.Fail.Load() {
		return nil, errors.New("simulated synthesis failure")
	}
	s.addRecord(text)
	if s.Voice != nil {
		return s.Voice.Synthesize(ctx, text)
	}
	return bytes.Repeat(silentFrame, framesPerCharacter*utf8.RuneCountInString(text)), nil
}
