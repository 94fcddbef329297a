package places

import (
	"math"
	"regexp"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"madang/server/internal/api"
	"madang/server/internal/places/db"
	"madang/server/internal/platform/spreadsheet"
)

// maxDegreeOffset is about 100 km. A coordinate further from the complex is swapped or in another system.
const maxDegreeOffset = 1.0

var (
	// phonePattern and textLimits repeat the contract's PlaceInput, so that an imported place can be edited.
	phonePattern = regexp.MustCompile(`^(\+?[0-9][0-9 -]{5,17}[0-9])?$`)
	textLimits   = []struct {
		key        string
		maxLength  int
		isRequired bool
	}{{"name", 100, true}, {"address", 200, true}, {"specialty", 60, false}, {"hours", 300, false}}

	phoneSeparatorPattern = regexp.MustCompile(`[\s().\p{Pd}]+`)
	// formattedIntegerPattern matches digits that a spreadsheet has saved as 1,830 or 1830.0.
	formattedIntegerPattern = regexp.MustCompile(`^(\d+|\d{1,3}(?:,\d{3})+)(?:\.0)?$`)
	// strippedPhonePattern matches a number that lost its leading zero in a numeric cell.
	strippedPhonePattern = regexp.MustCompile(`^([2-9]\d{7}|[1-9]\d{8,10})$`)
)

type placeKey struct{ name, address string }

// parsedPlaces accounts for each row in exactly one list.
type parsedPlaces struct {
	places     []api.PlaceInput
	duplicates []api.PlaceImportDuplicate
	problems   []spreadsheet.Problem
}

type placeReader struct {
	sheet    *spreadsheet.Sheet
	category api.PlaceCategory
	origin   db.GetComplexCoordinatesRow
}

func buildColumns() []spreadsheet.Column {
	return append([]spreadsheet.Column{
		{Key: "name", Required: true, Labels: []string{"기관명", "요양기관명", "병원명", "학원명", "상호명", "상호", "사업장명", "업소명", "이름", "name"}},
		{Key: "address", Required: true, Labels: []string{"도로명주소", "소재지도로명주소", "주소", "소재지", "지번주소", "address"}},
		{Key: "specialty", Labels: []string{"병원분류명", "종별코드명", "진료과목", "분야명", "상권업종소분류명", "업종", "분야", "분류", "specialty"}},
		{Key: "phone", Labels: []string{"대표전화1", "대표전화", "전화번호", "전화", "연락처", "phone"}},
		{Key: "hours", Labels: []string{"영업시간", "운영시간", "진료시간", "hours"}},
		{Key: "latitude", Labels: []string{"병원위도", "위도", "좌표(Y)", "latitude", "lat"}},
		{Key: "longitude", Labels: []string{"병원경도", "경도", "좌표(X)", "longitude", "lng", "lon"}},
	}, buildDailyHourColumns()...)
}

// readPlaces keeps the first of the rows that have the same name and address.
func (r placeReader) readPlaces() parsedPlaces {
	parsed := parsedPlaces{places: []api.PlaceInput{}, duplicates: []api.PlaceImportDuplicate{}, problems: []spreadsheet.Problem{}}
	firstRows := map[placeKey]int{}
	for _, row := range r.sheet.Rows {
		place, problem := r.readPlace(row)
		key := placeKey{place.Name, place.Address}
		firstRow, isDuplicate := firstRows[key]
		switch {
		case problem != nil:
			parsed.problems = append(parsed.problems, *problem)
		case isDuplicate:
			parsed.duplicates = append(parsed.duplicates, api.PlaceImportDuplicate{Row: row.Number, FirstRow: firstRow, Name: place.Name})
		default:
			firstRows[key], parsed.places = row.Number, append(parsed.places, place)
		}
	}
	return parsed
}

func (r placeReader) readPlace(row spreadsheet.Row) (place api.PlaceInput, problem *spreadsheet.Problem) {
	for _, limit := range textLimits {
		switch text := r.getText(row, limit.key); {
		case text == "" && limit.isRequired:
			return place, r.newProblem(row, limit.key, "place_cell_empty")
		case utf8.RuneCountInString(text) > limit.maxLength:
			return place, r.newProblem(row, limit.key, "place_cell_too_long")
		}
	}
	place = api.PlaceInput{
		Category: r.category, Name: r.getText(row, "name"), Address: r.getText(row, "address"),
		Specialty: r.getText(row, "specialty"), Hours: r.getText(row, "hours"), Phone: normalizePhone(r.getText(row, "phone")),
	}
	if !phonePattern.MatchString(place.Phone) {
		return place, r.newProblem(row, "phone", "invalid_place_phone")
	}
	if place.Hours == "" {
		if place.Hours, problem = r.readDailyHours(row); problem != nil {
			return place, problem
		}
	}
	if r.getText(row, "latitude") == "" && r.getText(row, "longitude") == "" {
		return place, nil
	}
	if place.Latitude, problem = r.readDegrees(row, "latitude", r.origin.Latitude); problem != nil {
		return place, problem
	}
	place.Longitude, problem = r.readDegrees(row, "longitude", r.origin.Longitude)
	return place, problem
}

func (r placeReader) readDegrees(row spreadsheet.Row, key string, originDegrees float64) (*float64, *spreadsheet.Problem) {
	text := r.getText(row, key)
	if text == "" {
		return nil, r.newProblem(row, key, "incomplete_coordinates")
	}
	// A coordinate is below 1,000, so its comma is always a decimal comma.
	degrees, err := spreadsheet.ParseDecimal(strings.Replace(text, ",", ".", 1))
	if err != nil {
		return nil, r.newProblem(row, key, "invalid_decimal")
	}
	if math.Abs(degrees-originDegrees) > maxDegreeOffset {
		return nil, r.newProblem(row, key, "place_too_far")
	}
	return new(math.Round(degrees*1e6) / 1e6), nil
}

// getText treats a lone dash as an empty cell.
func (r placeReader) getText(row spreadsheet.Row, key string) string {
	if text := collapseSpaces(r.sheet.GetText(row, key)); text != "-" {
		return text
	}
	return ""
}

func (r placeReader) newProblem(row spreadsheet.Row, key, code string) *spreadsheet.Problem {
	return new(r.sheet.NewProblem(row, key, code))
}

func normalizePhone(text string) string {
	phone := strings.Trim(phoneSeparatorPattern.ReplaceAllString(removeNumberFormat(norm.NFKC.String(text)), "-"), "-")
	if strippedPhonePattern.MatchString(phone) {
		return "0" + phone
	}
	return phone
}

func removeNumberFormat(text string) string {
	if match := formattedIntegerPattern.FindStringSubmatch(text); match != nil {
		return strings.ReplaceAll(match[1], ",", "")
	}
	return text
}
