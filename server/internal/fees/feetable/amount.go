package feetable

import (
	"math"
	"regexp"
	"strconv"
	"strings"

	"golang.org/x/text/width"
)

const (
	// maxAmount bounds any cell, grand totals included, so that no sum overflows.
	maxAmount = 1e12
	// floatNoise is the distance from an integer that a workbook's binary fractions can explain.
	floatNoise = 1e-6
)

var (
	// CP949's won sign decodes as a backslash.
	currencyPattern = regexp.MustCompile(`(?i)^([-+△(]?) ?(?:[₩\\]|krw) ?| ?(?:원|₩|krw)([-)]?)$`)
	dashReplacer    = strings.NewReplacer("−", "-", "–", "-", "—", "-", "―", "-")
	groupedPattern  = regexp.MustCompile(`^[1-9]\d{0,2}((,\d{3})+|( \d{3})+)(\.0+)?$`)
	decimalPattern  = regexp.MustCompile(`^\d+(\.\d+)?([eE][+-]?\d{1,2})?$`)
	// "16.000" is 16 in Korea and 16,000 under a European number format.
	ambiguousPattern = regexp.MustCompile(`^[1-9]\d{0,2}\.\d{3}$`)
	separatorRemover = strings.NewReplacer(",", "", " ", "")
)

// ParseAmount reads a whole number of won. An empty cell or a dash is zero, and "-1,200", "△1,200" and "(1,200)"
// are credits. It never rounds a real fraction and never guesses a digit grouping.
func ParseAmount(text string) (amount int64, isValid bool) {
	if amount, isPlain := parsePlainAmount(text); isPlain {
		return amount, true
	}
	// NFKC would also turn "10²" into "102".
	text = strings.TrimSpace(dashReplacer.Replace(width.Fold.String(text)))
	if text == "" {
		return 0, true
	}
	text = currencyPattern.ReplaceAllString(text, "$1$2")
	if text == "-" {
		return 0, true
	}
	magnitude, sign := splitSign(text)
	amount, isValid = parseMagnitude(strings.TrimSpace(magnitude))
	return sign * amount, isValid
}

// parsePlainAmount reads "1200" and "1,200", which are nearly all cells, without regular expressions.
func parsePlainAmount(text string) (amount int64, isPlain bool) {
	const maxPlainLength = 11
	isGrouped := strings.Contains(text, ",")
	if text == "" || len(text) > maxPlainLength || isGrouped && (text[0] == '0' || text[0] == ',') {
		return 0, false
	}
	for index := range len(text) {
		isSeparatorIndex := isGrouped && (len(text)-index)%4 == 0
		switch character := text[index]; {
		case isSeparatorIndex && character == ',':
		case !isSeparatorIndex && character >= '0' && character <= '9':
			amount = amount*10 + int64(character-'0')
		default:
			return 0, false
		}
	}
	return amount, true
}

func splitSign(text string) (magnitude string, sign int64) {
	for _, notation := range [][2]string{{"-", ""}, {"△", ""}, {"(", ")"}, {"", "-"}} {
		if strings.HasPrefix(text, notation[0]) && strings.HasSuffix(text, notation[1]) {
			return strings.TrimSuffix(strings.TrimPrefix(text, notation[0]), notation[1]), -1
		}
	}
	return strings.TrimPrefix(text, "+"), 1
}

func parseMagnitude(text string) (int64, bool) {
	if groupedPattern.MatchString(text) {
		text = separatorRemover.Replace(text)
	}
	if !decimalPattern.MatchString(text) || ambiguousPattern.MatchString(text) {
		return 0, false
	}
	value, err := strconv.ParseFloat(text, 64)
	if err != nil || value > maxAmount || math.Abs(value-math.Round(value)) > floatNoise {
		return 0, false
	}
	return int64(math.Round(value)), true
}

// FormatAmount groups the digits of amount: "-1,200".
func FormatAmount(amount int64) string {
	text := strconv.FormatInt(amount, 10)
	for index := len(text) - 3; index > 0 && text[index-1] != '-'; index -= 3 {
		text = text[:index] + "," + text[index:]
	}
	return text
}
