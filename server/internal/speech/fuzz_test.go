package speech_test

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/speech"
)

func FuzzNormalizeLeavesNoPhonemeCode(f *testing.F) {
	for _, seed := range []string{"14:00~18:00", "2027.01.10 B2층 15.0%", "010-1234-5678", "[[[a]][b]]", "99999999999999999999명"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if utf8.ValidString(text) {
			assert.NotContains(t, speech.Normalize(text), "[[")
		}
	})
}
