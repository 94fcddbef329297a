package parking

import "madang/server/internal/parking/db"

// tariff is the fee rule of one household.
type tariff struct {
	allowance       int
	extraVehicleFee int
	// tiers is the total fee for one, two and more vehicles. When it is empty, the allowance formula applies.
	tiers []int
}

// selectTariff returns the household's own terms when they are not nil, and the complex's rule otherwise.
func selectTariff(settings db.ParkingSetting, allowance, extraVehicleFee *int) tariff {
	if allowance != nil {
		return tariff{allowance: *allowance, extraVehicleFee: *extraVehicleFee}
	}
	return tariff{allowance: settings.Allowance, extraVehicleFee: settings.ExtraVehicleFee, tiers: settings.FeeTiers}
}

// calculateFee returns the monthly fee. Each vehicle beyond the last tier costs as much as the last tier's vehicle.
func (t tariff) calculateFee(vehicleCount int) int {
	tierCount := len(t.tiers)
	switch {
	case tierCount == 0 || vehicleCount == 0:
		return max(0, vehicleCount-t.allowance) * t.extraVehicleFee
	case vehicleCount <= tierCount:
		return t.tiers[vehicleCount-1]
	default:
		return t.tiers[tierCount-1] + (vehicleCount-tierCount)*t.calculateVehicleFee(tierCount)
	}
}

// calculateVehicleFee returns what the vehicle at the 1-based position adds to the fee.
func (t tariff) calculateVehicleFee(position int) int {
	return t.calculateFee(position) - t.calculateFee(position-1)
}

// countFreeSlots returns the allowance, which with tiers is the number of tiers without a fee.
func (t tariff) countFreeSlots() int {
	if len(t.tiers) == 0 {
		return t.allowance
	}
	slotCount := 0
	for slotCount < len(t.tiers) && t.tiers[slotCount] == 0 {
		slotCount++
	}
	return slotCount
}
