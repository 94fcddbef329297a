package feetable_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/fees/feetable"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/spreadsheet"
)

const officeExport = `2027년 2월분 관리비 부과내역

동,호,성명,면적,공용,,,개별,,,당월부과액,미납액,납기내,납기후
,,,,일반관리비,청소비,관리비소계,전기사용량,세대전기료,전기할인,,,,
101,0101,김철수,84.97,"50,000","10,000","60,000",310,"40,000","△5,000","95,000",-,"95,000","96,900"
,0102,이영희,84.97,"50,000","10,000","60,000",280,"30,000",-,"90,000","7,000","97,000","98,800"
동계,,,,"100,000","20,000","120,000",590,"70,000","△5,000","185,000","7,000","192,000",
102,0101,박민수,59.98,"35,000","7,000","42,000",150,"20,000",-,"62,000",-,"62,000","63,240"
동계,,,,"35,000","7,000","42,000",150,"20,000",-,"62,000",-,"62,000",
합계,,,,"135,000","27,000","162,000",740,"90,000","△5,000","247,000","7,000","254,000",
작성자: 최지훈
`

func buildDirectory(buildings ...string) feetable.Directory {
	var units []feetable.Unit
	for _, building := range buildings {
		for _, number := range []string{"101", "102", "103"} {
			units = append(units, feetable.Unit{ID: uuid.New(), Address: api.UnitAddress{Building: building, Number: number}})
		}
	}
	return feetable.NewDirectory(units)
}

var directory = buildDirectory("101", "102")

func readTable(t *testing.T, content string) (feetable.Table, []feetable.Role) {
	t.Helper()
	table, roles, err := feetable.Read([]byte(content), nil, directory)
	require.NoError(t, err)
	return table, roles
}

func evaluateFile(t *testing.T, content string, excludedRows ...int) feetable.Result {
	t.Helper()
	table, roles := readTable(t, content)
	return table.Evaluate(roles, excludedRows, directory)
}

func listTotals(result feetable.Result) []string {
	return convert.Slice(result.Statements, func(statement feetable.Statement) string {
		return fmt.Sprintf("%s-%s %d", statement.Unit.Address.Building, statement.Unit.Address.Number, statement.Total)
	})
}

func listErrors(result feetable.Result) []string {
	return convert.Slice(result.Errors, func(problem spreadsheet.Problem) string {
		return fmt.Sprintf("%d %s %s", problem.Row, convert.ValueOrZero(problem.Column), problem.Code)
	})
}

func TestEvaluateCountsOnlyTheChargesOfAnOfficeExport(t *testing.T) {
	result := evaluateFile(t, officeExport)

	assert.Empty(t, listErrors(result))
	assert.Equal(t, []string{"일반관리비", "청소비", "세대전기료", "전기할인"}, result.ChargeLabels)
	assert.Equal(t, []string{"101-101 95000", "101-102 90000", "102-101 62000"}, listTotals(result))
}

func TestEvaluateKeepsArrearsApartFromTheTotal(t *testing.T) {
	statement := evaluateFile(t, officeExport).Statements[1]

	assert.Equal(t, []int64{90_000, 7_000, 97_000}, []int64{statement.Total, *statement.Arrears, *statement.AmountDue})
}

func TestEvaluateReadsEveryAddressLayout(t *testing.T) {
	for _, content := range []string{
		"동호수,청소비\n제101동 제102호,500\n", "호수,청소비\n101-102,500\n", "청소비,호,동\n500,102.0,101동\n", "동,호,청소비\n101동,,\n,102,500\n",
		"동,호,청소비\n-,-,(원)\n1.01E+02,1.02E+02,500\n",
	} {
		assert.Equal(t, []string{"101-102 500"}, listTotals(evaluateFile(t, content)), content)
	}
}

func TestEvaluateNeedsNoBuildingColumnInASingleBuilding(t *testing.T) {
	table, roles := readTable(t, "호,청소비\n102,500\n")

	assert.Equal(t, []string{"가-102 500"}, listTotals(table.Evaluate(roles, nil, buildDirectory("가"))))
}

func TestEvaluateNamesTheRowAndColumnOfEachError(t *testing.T) {
	for expected, content := range map[string]string{
		"2 호 unknown_unit":                "동,호,청소비\n101,9901,500",
		"2 호 fee_missing_unit":            "동,호,청소비\n101,,500",
		"3 호 fee_duplicate_unit":          "동,호,청소비\n101,101,500\n101동,0101,500",
		"2 청소비 fee_invalid_amount":        "동,호,청소비\n101,101,확인중",
		"2 청소비 fee_uncalculated_formula":  "동,호,청소비\n101,101,=B1*2",
		"2 청소비 fee_amount_too_large":      "동,호,청소비\n101,101,1012345678",
		"2  fee_no_amounts":               "동,호,청소비\n101,101,",
		"2 경비비 fee_missing_cells":         "동,호,청소비,경비비\n101,101,50",
		"3  fee_extra_cells":              "동,호,청소비,경비비\n101,101,500,\n101,102,1,200,",
		"2 합계 fee_total_mismatch":         "동,호,청소비,경비비,합계\n101,101,500,300,810",
		"2 납기내 fee_amount_due_mismatch":   "동,호,청소비,미납액,납기내\n101,101,500,300,500",
		"4 소계 fee_subtotal_mismatch":      "동,호,청소비,경비비,소계\n101,101,1,2,3\n101,102,2,2,4\n101,103,3,2,6",
		"1 개별사용료 fee_unverified_subtotal": "동,호,일반관리비,개별사용료\n101,101,500,300",
		"4 청소비 fee_summary_mismatch":      "동,호,청소비\n101,101,500\n101,102,500\n합계,,1500",
		"1  fee_address_columns":          "호,청소비\n101,500",
		"1  fee_no_charge_columns":        "동,호,면적\n101,101,84",
	} {
		assert.Equal(t, []string{expected}, listErrors(evaluateFile(t, content)))
	}
}

func TestEvaluateChoosesNeitherOfTwoDifferentRowsForAUnit(t *testing.T) {
	result := evaluateFile(t, "동,호,청소비\n101,101,500\n101,101,700")

	assert.Equal(t, []string{"2 호 fee_conflicting_unit", "3 호 fee_conflicting_unit"}, listErrors(result))
	assert.Empty(t, result.Statements)
}

func TestEvaluateCountsAnExcludedRowInTheFilesOwnTotal(t *testing.T) {
	result := evaluateFile(t, "동,호,청소비\n101,101,500\n101,9901,700\n합계,,1200", 3)

	assert.Empty(t, listErrors(result))
	assert.Equal(t, []string{"101-101 500"}, listTotals(result))
}

func TestEvaluateDoesNotLetAColumnErrorBeExcluded(t *testing.T) {
	assert.Len(t, evaluateFile(t, "동,호,일반관리비,개별사용료\n101,101,500,300", 1).Errors, 1)
}

func TestEvaluatePointsOutAChargeThatIsTheSumOfOthers(t *testing.T) {
	result := evaluateFile(t, "동,호,청소비,경비비,이번달\n101,101,500,300,800\n101,102,400,300,700")

	assert.Equal(t, []string{"이번달"}, result.PossibleSubtotals)
}

func TestReadGuessesRolesFromLabels(t *testing.T) {
	for expected, labels := range map[feetable.Role][]string{
		"charge":    {"세대주차비", "TV수신료", "가 수 금", "관리비차감", "제경비(비과세)", "승강기전기", "에너지캐쉬백", "전기사용료"},
		"subtotal":  {"관리비소계", "징수대행소계", "할인총계", "부과항목계", "합계"},
		"arrears":   {"미납액", "미납연체료"},
		"amountDue": {"납기내", "합계(납기내)"},
		"ignored":   {"전월지침", "전기사용량(kWh)", "전용면적(㎡)", "납기후", "연체료(납기후)", "당월후연체료", "순번", "휴대폰", "미납개월"},
	} {
		for _, label := range labels {
			_, roles := readTable(t, "동,호,당월부과액,"+label+"\n101,101,1,1")
			assert.Equal(t, expected, roles[3], label)
		}
	}
}

func TestReadKeepsNoNameOrPhoneNumber(t *testing.T) {
	table, _ := readTable(t, "동,호,이름,담당,기타,비고,청소비\n101,101,김철수,홍길동,01012345678,이영희 010-9876-5432,500\n작성자,최지훈")

	stored, err := json.Marshal(table)
	require.NoError(t, err)
	for _, personalText := range strings.Fields("김철수 홍길동 12345678 이영희 9876 최지훈") {
		assert.NotContains(t, string(stored), personalText)
	}
}

// Whatever the file, a statement's total is the sum of its lines and no unit has two statements.
func FuzzEvaluate(f *testing.F) {
	f.Add(officeExport)
	f.Add("동호수,청소비,합계\n101-101,5,5\n합계,5,5")
	f.Fuzz(func(t *testing.T, content string) {
		table, roles, err := feetable.Read([]byte(content), nil, directory)
		if err != nil {
			return
		}
		isSeen := map[uuid.UUID]bool{uuid.Nil: true}
		for _, statement := range table.Evaluate(roles, nil, directory).Statements {
			var sum int64
			for _, amount := range statement.Amounts {
				sum += amount
			}
			require.Equal(t, sum, statement.Total)
			require.False(t, isSeen[statement.Unit.ID])
			isSeen[statement.Unit.ID] = true
		}
	})
}
