package fees

import (
	"math/big"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestPercentRoundsHalfAwayFromZero(t *testing.T) {
	assert.EqualValues(t, 1, *calculatePercentTenths(100, 200_000))
	assert.EqualValues(t, -1, *calculatePercentTenths(-100, 200_000))
	assert.EqualValues(t, 0, *calculatePercentTenths(99, 200_000))
}

func TestPercentIsAbsentWithoutAPositivePreviousTotal(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		require.Nil(t, calculatePercentTenths(rapid.Int64().Draw(t, "difference"), rapid.Int64Max(0).Draw(t, "previousTotal")))
	})
}

func TestPercentEqualsExactRationalArithmetic(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		difference, previousTotal := rapid.Int64Range(-1e15, 1e15).Draw(t, "difference"), rapid.Int64Range(1, 1e15).Draw(t, "previousTotal")

		// FloatString rounds half away from zero.
		expected, err := strconv.ParseInt(big.NewRat(difference*1000, previousTotal).FloatString(0), 10, 64)

		require.NoError(t, err)
		require.Equal(t, expected, *calculatePercentTenths(difference, previousTotal))
	})
}

func TestLineDifferencesAddUpToTheDifferenceOfTheTotals(t *testing.T) {
	drawLines := func(t *rapid.T) (lines lineSet, total int64) {
		lines.keys = rapid.SliceOfDistinct(rapid.StringMatching(`[a-f]`), rapid.ID).Draw(t, "keys")
		lines.labels = lines.keys
		for range lines.keys {
			amount := rapid.Int64Range(-3, 3).Draw(t, "amount")
			lines.amounts, total = append(lines.amounts, amount), total+amount
		}
		return lines, total
	}
	rapid.Check(t, func(t *rapid.T) {
		current, total := drawLines(t)
		previous, previousTotal := drawLines(t)

		var differenceSum int64
		for _, line := range compareLines(current, &previous) {
			differenceSum += *line.Difference
		}

		require.Equal(t, total-previousTotal, differenceSum)
	})
}
