package spreadsheet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/platform/spreadsheet"
)

func TestParseDecimalReadsCommonSpellings(t *testing.T) {
	for text, expected := range map[string]float64{
		"84.97": 84.97, "84,97": 84.97, "84.97 ㎡": 84.97, "８４.９７": 84.97, "8.497E1": 84.97, "1,204.5": 1204.5, "−2": -2,
	} {
		value, err := spreadsheet.ParseDecimal(text)
		require.NoError(t, err, text)
		assert.Equal(t, expected, value, text)
	}
}

func TestParseDecimalRefusesOtherText(t *testing.T) {
	for _, text := range []string{"", "NaN", "Inf", "0x10", "1_000", "25평", "1,2,3"} {
		_, err := spreadsheet.ParseDecimal(text)
		assert.Error(t, err, text)
	}
}

func TestParseDateReadsCommonSpellings(t *testing.T) {
	for _, text := range []string{
		"2024-03-15", "2024. 3. 15.", "2024/03/15", "20240315", "2024년 3월 15일", "2024-03-15 00:00:00",
		"45366", "45366.5", "3/15/2024", "15.03.2024", "15 Mar 2024",
	} {
		date, err := readSheet(t, cleanCSV).ParseDate(text)
		require.NoError(t, err, text)
		assert.Equal(t, time.Date(2024, 3, 15, 0, 0, 0, 0, time.UTC), date, text)
	}
}

func TestParseDateRefusesAnAmbiguousOrder(t *testing.T) {
	_, err := readSheet(t, cleanCSV).ParseDate("01/02/2024")

	assert.ErrorIs(t, err, spreadsheet.ErrAmbiguousDate)
}

func TestParseDateRefusesAnImpossibleDate(t *testing.T) {
	_, err := readSheet(t, cleanCSV).ParseDate("2023-02-29")

	assert.Error(t, err)
}
