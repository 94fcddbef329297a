package doors

import (
	"regexp"
	"slices"
	"strings"

	"madang/server/internal/api"
	"madang/server/internal/doors/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/unitname"
)

const defaultRSSIThreshold = -70

var (
	beaconSeparators = regexp.MustCompile(`0x|[\s:-]`)
	beaconPattern    = regexp.MustCompile(`^[0-9a-f]{32}$`)
)

// parseDeviceInput normalises input, and drops the settings that do not apply to its kind.
func parseDeviceInput(input api.DoorDeviceInput) (db.SaveDeviceParams, error) {
	params := db.SaveDeviceParams{
		Kind: string(input.Kind), Name: strings.TrimSpace(input.Name), Enabled: input.Enabled,
		RssiThreshold: defaultRSSIThreshold, LineNumbers: []int{},
	}
	if input.RssiThreshold != nil {
		params.RssiThreshold = *input.RssiThreshold
	}
	if input.Position != nil {
		params.Latitude, params.Longitude = &input.Position.Latitude, &input.Position.Longitude
	}
	if input.Building != nil {
		building, err := unitname.ParseBuilding(*input.Building)
		if err != nil {
			return params, apperror.Invalid("building", "unknown_device_building", "%v", err)
		}
		params.Building = &building
	}
	if input.Kind == api.DoorKindElevator {
		if params.Building == nil {
			return params, apperror.Invalid("building", "elevator_needs_building", "building is required for an elevator")
		}
		params.LineNumbers = append(params.LineNumbers, convert.ValueOrZero(input.LineNumbers)...)
		slices.Sort(params.LineNumbers)
		params.LineNumbers = slices.Compact(params.LineNumbers)
	}
	if input.Kind == api.DoorKindEntrance && input.BeaconID != nil {
		beaconID := beaconSeparators.ReplaceAllString(strings.ToLower(*input.BeaconID), "")
		if !beaconPattern.MatchString(beaconID) {
			return params, apperror.Invalid("beaconId", "invalid_beacon", "beaconId %q is not 32 hexadecimal digits", *input.BeaconID)
		}
		params.BeaconID = &beaconID
	}
	return params, nil
}
