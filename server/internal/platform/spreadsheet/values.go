package spreadsheet

import (
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
	"golang.org/x/text/unicode/norm"
)

// ErrAmbiguousDate is returned for a date such as 01/02/2024, whose day and month could be swapped.
var ErrAmbiguousDate = errors.New("day and month order is ambiguous")

var (
	decimalPattern      = regexp.MustCompile(`^[+-]?(\d+\.?\d*|\.\d+)([eE][+-]?\d{1,2})?$`)
	groupedPattern      = regexp.MustCompile(`^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$`)
	decimalCommaPattern = regexp.MustCompile(`^[+-]?\d+,\d+$`)
	serialPattern       = regexp.MustCompile(`^\d{5}(\.\d+)?$`)
	timeSuffixPattern   = regexp.MustCompile(`[T ]+(오[전후] )?\d{1,2}:\d{2}.*$`)
	yearFirstPattern    = regexp.MustCompile(`^(\d{4})[-./년] ?(\d{1,2})[-./월] ?(\d{1,2})[.일]? ?(\(.\))?$`)
	yearLastPattern     = regexp.MustCompile(`^(\d{1,2})[-./](\d{1,2})[-./](\d{4})$`)
	dateLayouts         = []string{
		"2006-1-2", "20060102", "2006-1", "2006/1", "2006년 1월", "2006년1월",
		"2 Jan 2006", "2-Jan-2006", "2 January 2006", "Jan 2, 2006", "January 2, 2006",
	}
)

// ParseDecimal reads a number such as "84.97", "84,97", "1,204.5" or "84.97㎡".
// A workbook's raw numbers carry floating-point noise, so the caller rounds the result.
func ParseDecimal(text string) (float64, error) {
	number := strings.TrimSpace(strings.TrimSuffix(strings.ReplaceAll(norm.NFKC.String(text), "−", "-"), "m2"))
	switch {
	case groupedPattern.MatchString(number):
		number = strings.ReplaceAll(number, ",", "")
	case decimalCommaPattern.MatchString(number):
		number = strings.Replace(number, ",", ".", 1)
	}
	value, err := strconv.ParseFloat(number, 64)
	if err != nil || !decimalPattern.MatchString(number) {
		return 0, fmt.Errorf("text %q is not a decimal number", text)
	}
	return value, nil
}

// ParseDate reads a date in a common spelling or as an Excel serial, and returns it at midnight UTC.
// A month without a day, such as "2024-03", is its first day.
func (s *Sheet) ParseDate(text string) (time.Time, error) {
	spelling := timeSuffixPattern.ReplaceAllString(strings.TrimSpace(norm.NFKC.String(text)), "")
	if serialPattern.MatchString(spelling) {
		dayCount, _ := strconv.Atoi(spelling[:5]) // serialPattern starts with five digits.
		return excelize.ExcelDateToTime(float64(dayCount), s.usesDate1904)
	}
	spelling = yearFirstPattern.ReplaceAllString(spelling, "$1-$2-$3")
	if match := yearLastPattern.FindStringSubmatch(spelling); match != nil {
		return parseYearLastDate(match[1], match[2], match[3])
	}
	for _, layout := range dateLayouts {
		if date, err := time.Parse(layout, spelling); err == nil {
			return date, nil
		}
	}
	return time.Time{}, fmt.Errorf("text %q is not a date", text)
}

func parseYearLastDate(first, second, year string) (time.Time, error) {
	spelling := first + "/" + second + "/" + year
	monthFirst, monthFirstErr := time.Parse("1/2/2006", spelling)
	dayFirst, dayFirstErr := time.Parse("2/1/2006", spelling)
	if monthFirstErr != nil {
		return dayFirst, dayFirstErr
	}
	if dayFirstErr == nil && !dayFirst.Equal(monthFirst) {
		return time.Time{}, fmt.Errorf("date %q: %w", spelling, ErrAmbiguousDate)
	}
	return monthFirst, nil
}
