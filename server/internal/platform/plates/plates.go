// Package plates normalises Korean licence plates as people type them.
package plates

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"madang/server/internal/platform/apperror"
)

// separators holds the punctuation other than dashes that people put between the parts of a plate.
// U+119E is the decomposition of the dot on the Cheonjiin keyboard.
const separators = ".,_/·・•−\u119e"

var (
	// A plate is an optional region, an optional class number, a usage code and a serial number.
	platePattern = regexp.MustCompile(`^[가-힣]{0,8}[0-9]{0,3}[가-힣]{1,3}[0-9]{4,6}$`)
	latinPattern = regexp.MustCompile(`[A-Za-z]`)
)

// Normalize applies NFKC and removes separators, spaces and invisible characters. It accepts partial plates.
func Normalize(text string) string {
	// Composition comes last, because a removed character can stand between the jamo of one syllable.
	return norm.NFC.String(strings.Map(removeSeparator, norm.NFKD.String(text)))
}

// Parse returns the stored form of a plate, or a refusal of the field "plate" whose code names the cause.
func Parse(text string) (string, error) {
	plate := Normalize(text)
	if latinPattern.MatchString(plate) {
		return "", apperror.Invalid("plate", "plate_latin_letters", "plate %q has Latin letters; its usage code must be Hangul", text)
	}
	if !platePattern.MatchString(plate) {
		return "", apperror.Invalid("plate", "plate_invalid", "plate %q must have a Hangul usage code followed by 4 to 6 digits, as in 12가3456", text)
	}
	return plate, nil
}

func removeSeparator(character rune) rune {
	isInvisible := unicode.In(character, unicode.White_Space, unicode.Cf, unicode.Variation_Selector, unicode.Other_Default_Ignorable_Code_Point)
	if isInvisible || unicode.Is(unicode.Pd, character) || strings.ContainsRune(separators, character) {
		return -1
	}
	return character
}
