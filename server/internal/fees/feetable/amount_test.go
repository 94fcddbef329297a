package feetable_test

import (
	"fmt"
	"math"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"
	"golang.org/x/text/width"
	"pgregory.net/rapid"

	"madang/server/internal/fees/feetable"
)

var amountSpellings = map[string]int64{
	"": 0, "-": 0, "₩ -": 0, "0원": 0, "1,200": 1200, "1200원": 1200, `\1,200`: 1200, "￦1,200": 1200, "KRW 1,200": 1200,
	"1.2E3": 1200, "1,200.00": 1200, "1 200": 1200, "+1200": 1200, "1199.9999999999998": 1200,
	"-1,200": -1200, "△1,200": -1200, "(1,200)": -1200, "(₩1,200)": -1200, "−1,200원": -1200, "₩-1,200": -1200, "1200-": -1200,
}

func TestParseAmountReadsOfficeSpellings(t *testing.T) {
	for text, expected := range amountSpellings {
		amount, isValid := feetable.ParseAmount(text)
		assert.True(t, isValid, text)
		assert.Equal(t, expected, amount, text)
	}
}

func TestParseAmountRefusesWhatItWouldHaveToGuess(t *testing.T) {
	for _, text := range []string{
		"확인중", "원", "12,00", "1,2000", ",200", "0,200", "1200.5", "16.000", "1.200,00", "12 00", "--1200", "(-1200)", "(1200",
		"▲1,200", "3만", "12%", "$12", "1e99", "NaN", "0x10", "#REF!", "=A1", "10²", "①", "2026-12",
	} {
		_, isValid := feetable.ParseAmount(text)
		assert.False(t, isValid, text)
	}
}

func TestParseAmountInvertsEveryNotation(t *testing.T) {
	signs := map[string]int64{"%s": 1, "%s원": 1, `\%s`: 1, "₩ %s": 1, "-%s": -1, "△%s원": -1, "(%s)": -1}
	rapid.Check(t, func(t *rapid.T) {
		magnitude := rapid.Int64Range(0, 1e12).Draw(t, "magnitude")
		plain := strconv.FormatInt(magnitude, 10)
		scientific := strconv.FormatFloat(float64(magnitude), 'E', -1, 64)
		for _, digits := range []string{plain, plain + ".0", scientific, feetable.FormatAmount(magnitude), width.Widen.String(plain)} {
			for notation, sign := range signs {
				text := fmt.Sprintf(notation, digits)
				amount, isValid := feetable.ParseAmount(text)
				require.True(t, isValid, text)
				require.Equal(t, sign*magnitude, amount, text)
			}
		}
	})
}

// An accepted cell must mean the number that its digits spell, and must survive formatting.
func FuzzParseAmount(f *testing.F) {
	for text := range amountSpellings {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		amount, isValid := feetable.ParseAmount(text)
		if !isValid {
			return
		}
		reparsed, _ := feetable.ParseAmount(feetable.FormatAmount(amount))
		require.Equal(t, amount, reparsed)
		digits := strings.Map(func(character rune) rune {
			if strings.ContainsRune("0123456789.eE", character) {
				return character
			}
			return -1
		}, norm.NFKC.String(text))
		if !strings.ContainsAny(digits, "eE") {
			expected, err := strconv.ParseFloat("0"+digits, 64)
			require.NoError(t, err)
			require.InDelta(t, expected, math.Abs(float64(amount)), 1e-6)
		}
	})
}
