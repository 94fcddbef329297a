package speech

import (
	"strconv"
	"strings"
)

var (
	sinoDigits = []string{"영", "일", "이", "삼", "사", "오", "육", "칠", "팔", "구"}
	nativeOnes = []string{"", "한", "두", "세", "네", "다섯", "여섯", "일곱", "여덟", "아홉"}
	nativeTens = []string{"", "열", "스물", "서른", "마흔", "쉰", "예순", "일흔", "여든", "아흔"}
	sinoUnits  = []struct {
		value int
		name  string
	}{{1000, "천"}, {100, "백"}, {10, "십"}}
)

// spellSino spells a number from 0 to 9999 in Sino-Korean numerals: 2027 is 이천이십칠.
func spellSino(number int) string {
	var reading strings.Builder
	for _, unit := range sinoUnits {
		digit := number / unit.value % 10
		if digit > 1 {
			reading.WriteString(sinoDigits[digit])
		}
		if digit > 0 {
			reading.WriteString(unit.name)
		}
	}
	if number%10 > 0 || number == 0 {
		reading.WriteString(sinoDigits[number%10])
	}
	return reading.String()
}

// spellNative spells a number from 1 to 99 in the native numerals that precede a counter: 3 is 세.
func spellNative(number int) string {
	if number == 20 {
		return "스무"
	}
	return nativeTens[number/10] + nativeOnes[number%10]
}

// spellDigits spells each ASCII digit of digits on its own.
func spellDigits(digits string) string {
	names := make([]string, len(digits))
	for index, digit := range digits {
		names[index] = sinoDigits[digit-'0']
	}
	return strings.Join(names, " ")
}

func spellMonth(month int) string {
	switch month {
	case 6:
		return "유월"
	case 10:
		return "시월"
	default:
		return spellSino(month) + " 월"
	}
}

// spellTime spells a 24-hour time. period is the 오전 or 오후 that the text already has, or empty.
func spellTime(period string, hour, minute int) string {
	switch {
	case period != "":
	case hour%24 == 0:
		period = "밤"
	case hour < 12:
		period = "오전"
	default:
		period = "오후"
	}
	reading := period + " " + spellNative((hour+11)%12+1) + " 시"
	if minute > 0 {
		reading += " " + spellSino(minute) + " 분"
	}
	return reading
}

// parseDigits converts a group that a pattern has limited to a few digits. Other input gives 0.
func parseDigits(digits string) int {
	number, _ := strconv.Atoi(digits)
	return number
}
