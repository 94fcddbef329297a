package unitname_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/platform/unitname"
)

func TestParseAddressAcceptsCommonSpellings(t *testing.T) {
	for text, expected := range map[string][2]string{
		"101동 1203호": {"101", "1203"}, "101-1203": {"101", "1203"}, "제101동 제1203호": {"101", "1203"}, "101동1203": {"101", "1203"},
		"１０１ 0202": {"101", "202"}, "가동 15a호": {"가", "15A"}, "상가동 B401": {"상가", "B401"}, "101 - 1203": {"101", "1203"},
	} {
		building, number, err := unitname.ParseAddress(text)

		require.NoError(t, err, text)
		assert.Equal(t, expected, [2]string{building, number}, text)
	}
}

func TestParseNumberRejectsOtherScripts(t *testing.T) {
	_, err := unitname.ParseNumber("１２０Б")

	assert.ErrorContains(t, err, "unit number")
}

func TestDerivePositionSplitsPlainNumber(t *testing.T) {
	floor, lineNumber := unitname.DerivePosition("1203")

	assert.Equal(t, []int{12, 3}, []int{*floor, *lineNumber})
}

func TestDerivePositionDoesNotGuessForLetters(t *testing.T) {
	floor, _ := unitname.DerivePosition("B401")

	assert.Nil(t, floor)
}

// A stored name is looked up through the parser again, so parsing must not change it.
func FuzzParseBuildingIsIdempotent(f *testing.F) {
	for _, seed := range []string{"제101동", "0202", "상가동", "a동", "동동", "제0제1", "00동동"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if name, err := unitname.ParseBuilding(text); err == nil {
			again, err := unitname.ParseBuilding(name)
			require.NoError(t, err)
			assert.Equal(t, name, again)
		}
	})
}

func FuzzParseAddressReversesFormatAddress(f *testing.F) {
	for _, seed := range []string{"101동 1203호", "101-1203", "상가동 B401", "동백동 101호", "A-1동 101호"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if building, number, err := unitname.ParseAddress(text); err == nil {
			parsedBuilding, parsedNumber, err := unitname.ParseAddress(unitname.FormatAddress(building, number))
			require.NoError(t, err)
			assert.Equal(t, []string{building, number}, []string{parsedBuilding, parsedNumber})
		}
	})
}
