package feetable

import (
	"strconv"
	"strings"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/platform/unitname"
)

// Unit is an active unit of the complex.
type Unit struct {
	ID      uuid.UUID
	Address api.UnitAddress
}

// Directory finds the units of one complex by address.
type Directory struct {
	Units     []Unit
	unitIDs   map[api.UnitAddress]uuid.UUID
	buildings map[string]bool
}

// NewDirectory indexes units.
func NewDirectory(units []Unit) Directory {
	directory := Directory{Units: units, unitIDs: make(map[api.UnitAddress]uuid.UUID, len(units)), buildings: map[string]bool{}}
	for _, unit := range units {
		directory.unitIDs[unit.Address], directory.buildings[unit.Address.Building] = unit.ID, true
	}
	return directory
}

func (d Directory) hasBuilding(text string) bool {
	name, err := unitname.ParseBuilding(text)
	return err == nil && d.buildings[name]
}

// getOnlyBuilding returns the building of a complex that has one, and "" otherwise.
func (d Directory) getOnlyBuilding() string {
	if len(d.buildings) != 1 {
		return ""
	}
	return d.Units[0].Address.Building
}

func (d Directory) findUnit(buildingText, numberText string) (Unit, bool) {
	buildingName, buildingErr := unitname.ParseBuilding(removeNumberFormat(buildingText))
	number, numberErr := unitname.ParseNumber(removeNumberFormat(numberText))
	unitAddress := api.UnitAddress{Building: buildingName, Number: number}
	id, exists := d.unitIDs[unitAddress]
	return Unit{ID: id, Address: unitAddress}, exists && buildingErr == nil && numberErr == nil
}

func (d Directory) findUnitByAddress(text string) (Unit, bool) {
	buildingName, number, err := unitname.ParseAddress(text)
	if err != nil {
		return Unit{}, false
	}
	return d.findUnit(buildingName, number)
}

// removeNumberFormat restores a building or unit number that was saved as "1,203", "1203.0" or "1.203E+03".
func removeNumberFormat(text string) string {
	if !strings.ContainsAny(text, ",.") {
		return text
	}
	if number, isValid := ParseAmount(text); isValid {
		return strconv.FormatInt(number, 10)
	}
	return text
}
