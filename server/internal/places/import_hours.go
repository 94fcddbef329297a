package places

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"madang/server/internal/platform/spreadsheet"
)

// days are in the order and spelling of the public hospital data, whose columns end in S (start) and C (close).
var days = []string{"월요일", "화요일", "수요일", "목요일", "금요일", "토요일", "일요일", "공휴일"}

// clockPattern matches 0930, 09:30 and 930, which a numeric cell makes of 0930.
var clockPattern = regexp.MustCompile(`^(?:\d{1,2}:\d{2}|\d{1,4})$`)

func buildDailyHourColumns() []spreadsheet.Column {
	var columns []spreadsheet.Column
	for _, day := range days {
		for _, suffix := range []string{"S", "C"} {
			columns = append(columns, spreadsheet.Column{Key: day + suffix, Labels: []string{"진료시간(" + day + ")" + suffix}})
		}
	}
	return columns
}

// readDailyHours returns one line per run of days with equal hours, such as "월–금 09:30–18:30".
func (r placeReader) readDailyHours(row spreadsheet.Row) (string, *spreadsheet.Problem) {
	ranges := make([]string, len(days))
	for index, day := range days {
		opening, closing := r.getText(row, day+"S"), r.getText(row, day+"C")
		if opening == "" && closing == "" {
			continue
		}
		openingTime, isOpeningValid := formatClock(opening)
		if !isOpeningValid {
			return "", r.newProblem(row, day+"S", "invalid_place_time")
		}
		closingTime, isClosingValid := formatClock(closing)
		if !isClosingValid {
			return "", r.newProblem(row, day+"C", "invalid_place_time")
		}
		ranges[index] = openingTime + "–" + closingTime
	}
	return joinDayRanges(ranges), nil
}

// formatClock accepts hours up to 30, since the public data writes 02:00 of the next day as 2600.
func formatClock(text string) (clock string, isValid bool) {
	text = removeNumberFormat(text)
	number, _ := strconv.Atoi(strings.Replace(text, ":", "", 1)) // clockPattern decides validity.
	hour, minute := number/100, number%100
	return fmt.Sprintf("%02d:%02d", hour, minute), clockPattern.MatchString(text) && hour <= 30 && minute < 60
}

func joinDayRanges(ranges []string) string {
	holidayIndex := len(days) - 1
	var lines []string
	for first := 0; first < len(days); {
		last := first
		for last+1 < holidayIndex && ranges[last+1] == ranges[first] {
			last++
		}
		label := strings.TrimSuffix(days[first], "요일")
		if last > first {
			label += "–" + strings.TrimSuffix(days[last], "요일")
		}
		if ranges[first] != "" {
			lines = append(lines, label+" "+ranges[first])
		}
		first = last + 1
	}
	return strings.Join(lines, "\n")
}
