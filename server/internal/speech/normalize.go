package speech

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const timePattern = `(?:(오전|오후)\s*)?\b([01]?\d|2[0-4]):([0-5]\d)\b`

var (
	// espeak-ng reads [[…]] as phoneme codes.
	phonemePattern = regexp.MustCompile(`(?s)\[\[.*?\]\]|[\[\]]`)
	symbolReplacer = strings.NewReplacer("°C", " 도", "%", " 퍼센트", "·", ", ", "~", "에서 ")
	letterReplacer = strings.NewReplacer(
		"TV", "티비", "A", "에이", "B", "비", "C", "씨", "D", "디", "E", "이", "F", "에프", "G", "지", "H", "에이치", "I", "아이",
		"J", "제이", "K", "케이", "L", "엘", "M", "엠", "N", "엔", "O", "오", "P", "피", "Q", "큐", "R", "알", "S", "에스",
		"T", "티", "U", "유", "V", "브이", "W", "더블유", "X", "엑스", "Y", "와이", "Z", "제트")
)

// rules run in order, so a specific pattern precedes the general one that would also match.
var rules = []struct {
	pattern *regexp.Regexp
	spell   func(groups []string) string
}{
	{regexp.MustCompile(`\b((?:19|20)\d\d)[./-] ?(0?[1-9]|1[0-2])[./-] ?(0?[1-9]|[12]\d|3[01])\b`), func(groups []string) string {
		return spellSino(parseDigits(groups[1])) + " 년 " + spellMonth(parseDigits(groups[2])) + " " + spellSino(parseDigits(groups[3])) + " 일"
	}},
	{regexp.MustCompile(`\b(?:0\d{1,2}-\d{3,4}|1[5-8]\d\d)-\d{4}\b`), func(groups []string) string {
		parts := strings.Split(groups[0], "-")
		for index, part := range parts {
			parts[index] = strings.ReplaceAll(spellDigits(part), "영", "공")
		}
		return strings.Join(parts, ", ")
	}},
	{regexp.MustCompile(timePattern + `\s*[~–-]\s*` + timePattern + `(?:\s*까지)?`), func(groups []string) string {
		return spellTimeGroups(groups[1:4]) + "부터 " + spellTimeGroups(groups[4:7]) + "까지"
	}},
	{regexp.MustCompile(timePattern), func(groups []string) string { return spellTimeGroups(groups[1:]) }},
	{regexp.MustCompile(`\b(0?[1-9]|1[0-2])월`), func(groups []string) string { return spellMonth(parseDigits(groups[1])) }},
	{regexp.MustCompile(`\bB(\d{1,2})(?: ?층|F\b)`), func(groups []string) string { return "지하 " + spellSino(parseDigits(groups[1])) + " 층" }},
	{regexp.MustCompile(`\b([\d,]*\d)\.(\d+)`), func(groups []string) string {
		integer := groups[1]
		if len(integer) <= 4 && !strings.Contains(integer, ",") {
			integer = spellSino(parseDigits(integer))
		}
		return integer + " 점 " + spellDigits(groups[2])
	}},
	{regexp.MustCompile(`(제?)\b(?:(\d{1,2})~)?(\d+(?:,\d{3})*)(개월|시간|시|명|대|개|마리|살|가지|장|곳|병)`), spellCount},
	{regexp.MustCompile(`\b[A-Z]{1,6}\b`), func(groups []string) string { return letterReplacer.Replace(groups[0]) }},
}

// Normalize rewrites the numbers, times, symbols and abbreviations that a synthesiser misreads in Korean text.
func Normalize(text string) string {
	text = norm.NFKC.String(strings.ReplaceAll(text, "㎡", " 제곱미터"))
	text = phonemePattern.ReplaceAllString(text, " ")
	for _, rule := range rules {
		text = rule.pattern.ReplaceAllStringFunc(text, func(match string) string { return rule.spell(rule.pattern.FindStringSubmatch(match)) })
	}
	// espeak-ng reads some control characters as commands.
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.Join(strings.FieldsFunc(symbolReplacer.Replace(text), isSeparator), " ")
}

// IsSpeakable reports whether text has a letter or digit left after normalisation.
func IsSpeakable(text string) bool {
	return strings.ContainsFunc(Normalize(text), func(character rune) bool { return unicode.IsLetter(character) || unicode.IsDigit(character) })
}

func spellTimeGroups(groups []string) string {
	return spellTime(groups[0], parseDigits(groups[1]), parseDigits(groups[2]))
}

// spellCount leaves the digits wherever the Sino-Korean reading, which the synthesiser uses, is correct.
func spellCount(groups []string) string {
	isOrdinal, rangeStart, count, counter := groups[1] != "", parseDigits(groups[2]), parseDigits(groups[3]), groups[4]
	if isOrdinal || count < 1 || count > 99 || counter == "개월" || counter == "시" && count > 12 {
		return groups[0]
	}
	reading := spellNative(count) + " " + counter
	if rangeStart > 0 {
		return spellNative(rangeStart) + " " + counter + "에서 " + reading
	}
	return reading
}
