// Package unitname normalises building and unit names as people type them.
package unitname

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"golang.org/x/text/unicode/norm"
)

var (
	namePattern        = regexp.MustCompile(`^[0-9A-Z가-힣][0-9A-Z가-힣-]{0,19}$`)
	ordinalPrefix      = regexp.MustCompile(`^제([0-9A-Z])`)
	leadingZeros       = regexp.MustCompile(`^0+([0-9])`)
	plainNumberPattern = regexp.MustCompile(`^[0-9]{3,4}$`)
	addressPattern     = regexp.MustCompile(`^(.+?)\s*(?:동[\s-]*|[-/]|\s)\s*([^\s동-]+\s*호?)$`)
)

// ParseBuilding returns the stored form of a building name: "제101동" becomes "101".
func ParseBuilding(text string) (string, error) { return parseName(text, "동", "building") }

// ParseNumber returns the stored form of a unit number: "0202호" becomes "202".
func ParseNumber(text string) (string, error) { return parseName(text, "호", "unit number") }

// ParseAddress splits a combined address such as "101동 1203호" or "101-1203".
func ParseAddress(text string) (building, number string, err error) {
	match := addressPattern.FindStringSubmatch(strings.TrimSpace(norm.NFKC.String(text)))
	if match == nil {
		return "", "", fmt.Errorf("address %q does not contain a building and a unit number", text)
	}
	if building, err = ParseBuilding(match[1]); err != nil {
		return "", "", err
	}
	number, err = ParseNumber(match[2])
	return building, number, err
}

// DerivePosition returns the floor and line number of a plain three- or four-digit number, and nil otherwise.
func DerivePosition(number string) (floor, lineNumber *int) {
	value, err := strconv.Atoi(number)
	if err != nil || !plainNumberPattern.MatchString(number) {
		return nil, nil
	}
	return new(value / 100), new(value % 100)
}

// FormatAddress returns the Korean display form, "101동 1203호".
func FormatAddress(building, number string) string { return building + "동 " + number + "호" }

func parseName(text, suffix, description string) (string, error) {
	name := strings.ToUpper(strings.Join(strings.Fields(norm.NFKC.String(text)), ""))
	name = ordinalPrefix.ReplaceAllString(strings.TrimRight(name, suffix), "$1")
	name = leadingZeros.ReplaceAllString(name, "$1")
	if !namePattern.MatchString(name) {
		return "", fmt.Errorf("%s %q must have 1 to 20 digits, Latin letters or Hangul syllables", description, text)
	}
	return name, nil
}
