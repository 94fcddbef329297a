package parking

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func TestCalculateFeeFollowsTiersAndRepeatsTheLastStep(t *testing.T) {
	rule := tariff{tiers: []int{0, 20_000, 220_000, 520_000}}

	for vehicleCount, expected := range []int{0, 0, 20_000, 220_000, 520_000, 820_000} {
		assert.Equal(t, expected, rule.calculateFee(vehicleCount), "vehicleCount %d", vehicleCount)
	}
}

func TestCalculateFeeChargesOnlyVehiclesAboveTheAllowance(t *testing.T) {
	rule := tariff{allowance: 2, extraVehicleFee: 30_000}

	for vehicleCount, expected := range []int{0, 0, 0, 30_000, 60_000} {
		assert.Equal(t, expected, rule.calculateFee(vehicleCount), "vehicleCount %d", vehicleCount)
	}
}

func TestAnotherVehicleNeverLowersTheFee(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		amounts := rapid.IntRange(0, 10_000_000)
		rule := tariff{
			allowance: rapid.IntRange(0, 5).Draw(t, "allowance"), extraVehicleFee: amounts.Draw(t, "extraVehicleFee"),
			tiers: slices.Sorted(slices.Values(rapid.SliceOfN(amounts, 0, 10).Draw(t, "tiers"))),
		}

		assert.GreaterOrEqual(t, rule.calculateVehicleFee(rapid.IntRange(1, maxVehicleCount).Draw(t, "position")), 0)
	})
}
