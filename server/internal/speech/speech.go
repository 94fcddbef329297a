// Package speech turns Korean text into MP3 audio.
package speech

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os/exec"
)

const (
	wavHeaderBytes = 44
	// SPEECH_URL may answer with at most this much: over five minutes of 16-bit mono audio at 48 kHz.
	maxWAVBytes = 32 << 20
)

// Synthesizer returns the MP3 for text that has passed through Normalize.
type Synthesizer interface {
	Synthesize(ctx context.Context, text string) ([]byte, error)
}

// Espeak is the default, rule-based voice. It runs espeak-ng and lame.
type Espeak struct{}

// CheckPrograms returns an error that names each program that is not on PATH.
func (Espeak) CheckPrograms() error {
	_, espeakErr := exec.LookPath("espeak-ng")
	_, lameErr := exec.LookPath("lame")
	return errors.Join(espeakErr, lameErr)
}

// Synthesize passes text on standard input, so that it cannot be read as an option.
func (Espeak) Synthesize(ctx context.Context, text string) ([]byte, error) {
	wav, err := runFilter(exec.CommandContext(ctx, "espeak-ng", "-v", "ko", "-b", "1", "-s", "150", "--stdin", "--stdout"), []byte(text))
	if err != nil {
		return nil, err
	}
	return encodeMP3(ctx, wav)
}

func encodeMP3(ctx context.Context, wav []byte) ([]byte, error) {
	if len(wav) <= wavHeaderBytes || string(wav[:4]) != "RIFF" || string(wav[8:12]) != "WAVE" {
		return nil, fmt.Errorf("the voice returned %d bytes that are not WAV audio", len(wav))
	}
	return runFilter(exec.CommandContext(ctx, "lame", "--quiet", "-m", "m", "-b", "48", "-", "-"), wav)
}

func runFilter(command *exec.Cmd, input []byte) ([]byte, error) {
	var diagnostics bytes.Buffer
	command.Stdin, command.Stderr = bytes.NewReader(input), &diagnostics
	output, err := command.Output()
	if err != nil {
		return nil, fmt.Errorf("run %s: %w: %.200s", command.Args[0], err, &diagnostics)
	}
	return output, nil
}
