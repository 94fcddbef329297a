package units

import (
	"cmp"
	"errors"
	"math"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"golang.org/x/text/unicode/norm"

	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/spreadsheet"
	"madang/server/internal/platform/unitname"
)

// The ranges equal those of the contract's UnitInput.
const (
	minFloor, maxFloor    = -10, 200
	minArea, maxArea      = 1, 2000
	squareMetresPerPyeong = 400.0 / 121
)

var (
	importColumns = []spreadsheet.Column{
		{Key: "building", Labels: []string{"동", "동명", "동번호", "building", "bldg", "dong"}},
		{Key: "number", Labels: []string{"호", "호수", "호실", "호명", "unit", "unit number", "unit no", "number", "ho"}},
		{Key: "address", Labels: []string{"동호수", "동호", "세대", "address"}},
		{Key: "floor", Labels: []string{"층", "층수", "floor"}},
		{Key: "area", Labels: []string{"전용면적", "면적", "공급면적", "분양면적", "area"}},
		{Key: "moveInDate", Labels: []string{"입주일", "입주일자", "입주날짜", "전입일", "전입일자", "move-in date", "move-in"}},
	}
	totalPattern = regexp.MustCompile(`^(.*(합계|소계|총계|동계)|계|(grand|sub)?total)$`)
	// formattedIntegerPattern matches a name that a spreadsheet has formatted as a number: "1,203" or "101.0".
	formattedIntegerPattern = regexp.MustCompile(`^(\d{1,2}),(\d{3})$|^(\d+)\.0$`)
	floorReplacer           = strings.NewReplacer("지하", "-", "B", "-", "층", "", "F", "", " ", "")
)

// importRow is an element of unit_imports.unit_rows.
type importRow struct {
	Building string `json:"building"`
	Number   string `json:"number"`
	Floor    *int   `json:"floor,omitempty"`
	// IsFloorDerived keeps the floor of an existing unit, which a manager may have corrected.
	IsFloorDerived bool        `json:"isFloorDerived,omitempty"`
	LineNumber     *int        `json:"lineNumber,omitempty"`
	Area           *float64    `json:"area,omitempty"`
	MoveInDate     *types.Date `json:"moveInDate,omitempty"`
}

type sheetParser struct {
	sheet *spreadsheet.Sheet
	today time.Time
	// building is the last building cell, which offices write only on a building's first row.
	building  string
	addresses map[[2]string]bool
	problems  []spreadsheet.Problem
}

// parseSheet returns the rows without a problem, and every problem.
func parseSheet(sheet *spreadsheet.Sheet, today time.Time) ([]importRow, []spreadsheet.Problem, error) {
	if !sheet.HasColumn("number") && !sheet.HasColumn("address") {
		return nil, nil, apperror.Invalid("file", "unit_columns_missing", "header has neither the columns 동 and 호 nor the column 동호수")
	}
	parser := sheetParser{sheet: sheet, today: today, addresses: map[[2]string]bool{}, problems: []spreadsheet.Problem{}}
	rows := []importRow{}
	for _, row := range sheet.Rows {
		if parser.isTotalRow(row) {
			continue
		}
		problemCount := len(parser.problems)
		if unit := parser.parseRow(row); len(parser.problems) == problemCount {
			rows = append(rows, unit)
		}
	}
	if len(rows)+len(parser.problems) == 0 {
		return nil, nil, apperror.Invalid("file", "spreadsheet_empty", "file has only total rows")
	}
	return rows, parser.problems, nil
}

func (p *sheetParser) isTotalRow(row spreadsheet.Row) bool {
	cells := []string{row.GetCell(0), p.sheet.GetText(row, "building"), p.sheet.GetText(row, "number"), p.sheet.GetText(row, "address")}
	return slices.ContainsFunc(cells, func(cell string) bool { return totalPattern.MatchString(spreadsheet.NormalizeLabel(cell)) })
}

func (p *sheetParser) parseRow(row spreadsheet.Row) importRow {
	var unit importRow
	unit.Building, unit.Number = p.parseAddress(row)
	unit.Floor, unit.LineNumber = unitname.DerivePosition(unit.Number)
	unit.IsFloorDerived = true
	if text := p.getOptionalText(row, "floor"); text != "" {
		floor, err := spreadsheet.ParseDecimal(floorReplacer.Replace(strings.ToUpper(norm.NFKC.String(text))))
		if err != nil || floor != math.Trunc(floor) || floor < minFloor || floor > maxFloor {
			p.addProblem(row, "floor", "invalid_floor")
		}
		unit.Floor, unit.IsFloorDerived = new(int(floor)), false
	}
	if text := p.getOptionalText(row, "area"); text != "" {
		unit.Area = p.parseArea(row, text)
	}
	if text := p.getOptionalText(row, "moveInDate"); text != "" {
		unit.MoveInDate = p.parseMoveInDate(row, text)
	}
	return unit
}

func (p *sheetParser) parseAddress(row spreadsheet.Row) (building, number string) {
	key := "number"
	if !p.sheet.HasColumn(key) {
		key = "address"
	}
	var err error
	if p.sheet.HasColumn("building") {
		p.building = cmp.Or(p.sheet.GetText(row, "building"), p.building)
		if building, err = unitname.ParseBuilding(stripNumberFormat(p.building)); err != nil {
			p.addProblem(row, "building", "invalid_building")
			return "", ""
		}
		number, err = unitname.ParseNumber(stripNumberFormat(p.sheet.GetText(row, key)))
	} else {
		building, number, err = unitname.ParseAddress(p.sheet.GetText(row, key))
	}
	switch address := [2]string{building, number}; {
	case err != nil && !p.sheet.HasColumn("building"):
		p.addProblem(row, key, "invalid_unit_address")
	case err != nil:
		p.addProblem(row, key, "invalid_unit_number")
	case p.addresses[address]:
		p.addProblem(row, key, "duplicate_unit")
	default:
		p.addresses[address] = true
	}
	return building, number
}

func (p *sheetParser) parseArea(row spreadsheet.Row, text string) *float64 {
	area, err := spreadsheet.ParseDecimal(strings.TrimSuffix(text, "평"))
	if strings.HasSuffix(text, "평") || strings.Contains(p.sheet.GetColumnName(p.sheet.GetColumnIndex("area")), "(평)") {
		area *= squareMetresPerPyeong
	}
	if err != nil || area < minArea || area > maxArea {
		p.addProblem(row, "area", "invalid_area")
	}
	return new(math.Round(area*1e4) / 1e4)
}

func (p *sheetParser) parseMoveInDate(row spreadsheet.Row, text string) *types.Date {
	date, err := p.sheet.ParseDate(text)
	switch {
	case errors.Is(err, spreadsheet.ErrAmbiguousDate):
		p.addProblem(row, "moveInDate", "ambiguous_date")
	case err != nil || date.Before(EarliestMoveInDate):
		p.addProblem(row, "moveInDate", "invalid_date")
	case date.After(p.today):
		p.addProblem(row, "moveInDate", "future_move_in")
	}
	return &types.Date{Time: date}
}

// getOptionalText reads a dash as an empty cell.
func (p *sheetParser) getOptionalText(row spreadsheet.Row, key string) string {
	if text := p.sheet.GetText(row, key); text != "-" {
		return text
	}
	return ""
}

func (p *sheetParser) addProblem(row spreadsheet.Row, key, code string) {
	p.problems = append(p.problems, p.sheet.NewProblem(row, key, code))
}

func stripNumberFormat(text string) string {
	return formattedIntegerPattern.ReplaceAllString(text, "$1$2$3")
}
