package units

import (
	"strings"

	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/unitname"
)

// BuildAddressPattern returns an ILIKE pattern for the text "building-number", or nil without a search.
// It accepts "101-1203", "101동 1203호", "101동", "1203호" and any part of those names.
func BuildAddressPattern(search *string) *string {
	text := strings.TrimSpace(convert.ValueOrZero(search))
	if building, number, err := unitname.ParseAddress(text); err == nil {
		return new(building + "-" + number + "%")
	}
	if building, err := unitname.ParseBuilding(text); err == nil && strings.HasSuffix(text, "동") {
		return new(building + "-%")
	}
	if number, err := unitname.ParseNumber(text); err == nil && strings.HasSuffix(text, "호") {
		return new("%-" + number)
	}
	return postgres.BuildSearchPattern(search)
}
