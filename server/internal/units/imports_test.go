package units_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/korean"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/spreadsheet"
	"madang/server/internal/testutil"
)

func previewImport(manager *testutil.Client, content string) api.UnitImport {
	return testutil.Decode[api.UnitImport](manager.Upload("/unit-imports", "units.csv", []byte(content), nil))
}

func applyImport(manager *testutil.Client, preview api.UnitImport) testutil.Response {
	return manager.Post("/unit-imports/"+preview.ID.String()+"/application", nil)
}

func importUnits(manager *testutil.Client, content string) int {
	return testutil.Decode[api.UnitCreationResult](applyImport(manager, previewImport(manager, content))).CreatedCount
}

func TestImportReadsEverySpellingAlike(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()
	typed, err := korean.EUCKR.NewEncoder().String("명부\n\n동,호수,전용면적(㎡)\n제301동,0702호,59.5\n,1104,59.5\n합계,2,119\n")
	require.NoError(t, err)
	workbook, err := spreadsheet.Write("세대", []string{"동", "호", "면적"}, [][]any{{301, 702, 59.5}, {301, 1104, 59.5}})
	require.NoError(t, err)
	expected := []api.ImportedUnit{{Building: "301", Number: "702", Floor: new(7), Area: new(59.5)}, {Building: "301", Number: "1104", Floor: new(11), Area: new(59.5)}}

	for name, content := range map[string]string{
		"clean":            "동,호,층,면적\n301,702,7,59.5\n301,1104,11,59.5\n",
		"typed CP949":      typed,
		"workbook":         workbook.String(),
		"combined address": "동호수,층,면적\n301-702,7층,59.5\n301동 1104호,-,59.5㎡\n",
		"number formats":   "Building;Unit;Floor;Area\n301.0;702.0;7F;59,5\n301;1,104;11.0;59,5\n",
	} {
		preview := previewImport(manager, content)

		assert.Empty(t, preview.Errors, name)
		assert.Equal(t, expected, preview.Units, name)
	}
}

func TestImportConvertsPyeong(t *testing.T) {
	t.Parallel()

	preview := previewImport(testutil.NewServer(t).NewManager(), "동,호,면적(평)\n301,101,30.25\n")

	assert.Equal(t, new(100.0), preview.Units[0].Area)
}

func TestImportNamesRowColumnAndCause(t *testing.T) {
	t.Parallel()
	content := "동,호,층,면적,입주일\n301,101,,,\n301,0101,,,\nÅ,102,,,\n301,,,,\n301,103,1.5,,\n301,104,,넓음,\n301,105,,,01/02/2024\n301,106,,,2030-01-01\n"

	preview := previewImport(testutil.NewServer(t).NewManager(), content)

	assert.Equal(t, []string{
		"3 호 duplicate_unit", "4 동 invalid_building", "5 호 invalid_unit_number", "6 층 invalid_floor",
		"7 면적 invalid_area", "8 입주일 ambiguous_date", "9 입주일 future_move_in",
	}, convert.Slice(preview.Errors, func(problem spreadsheet.Problem) string {
		return fmt.Sprintf("%d %s %s", problem.Row, *problem.Column, problem.Code)
	}))
}

func TestImportRejectsFileWithoutUnitColumn(t *testing.T) {
	t.Parallel()

	response := testutil.NewServer(t).NewManager().Upload("/unit-imports", "units.csv", []byte("이름,면적\n가,59\n"), nil)

	response.RequireProblem(http.StatusBadRequest, "unit_columns_missing")
}

func TestImportWithErrorAppliesNothing(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()

	applyImport(manager, previewImport(manager, "동,호\n301,101\n301,?\n")).RequireProblem(http.StatusConflict, "unit_import_has_errors")

	assert.Empty(t, listUnits(manager, "search=301-").Items)
}

func TestImportCreatesUnitWithHousehold(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()

	importUnits(manager, "동,호,층,입주일\n상가동,B101,지하1,2024. 3. 2.\n")

	unit := getUnit(manager, "B101")
	assert.Equal(t, new(-1), unit.Floor)
	assert.Equal(t, "2024-03-02", unit.Households[0].MoveInDate.String())
}

func TestRepeatedImportCreatesNothing(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()
	const content = "동,호\n101,101\n301,101\n"
	require.Equal(t, 1, importUnits(manager, content))

	assert.Zero(t, previewImport(manager, content).NewUnitCount)
	assert.Zero(t, importUnits(manager, content))
}

func TestImportKeepsValuesThatFileOmits(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()
	importUnits(manager, "동,호,층,면적\n101,1203,11,59.5\n")

	importUnits(manager, "동,호\n101,1203\n")

	unit := getUnit(manager, "101-1203")
	assert.Equal(t, new(11), unit.Floor)
	assert.Equal(t, new(59.5), unit.Area)
}

func TestImportKeepsMoveInDateOfNextHousehold(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	server.MoveOut(server.NewResident("101", "1203"))

	importUnits(manager, "동,호,입주일\n101,1203,2020-01-01\n")

	assert.Equal(t, "2027-03-10", getUnit(manager, "101-1203").Households[0].MoveInDate.String())
}

func TestImportHidesAnotherComplex(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	applyImport(server.NewComplex().NewManager(), previewImport(server.NewManager(), "동,호\n301,101\n")).RequireNotFound()
}

func TestRetentionDeletesPreviewAfterOneDay(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	previewImport(server.NewManager(), "동,호\n301,101\n")
	server.Clock.Advance(24 * time.Hour)

	server.RunRetention()

	assert.Zero(t, testutil.QueryValue[int](server, `SELECT count(*) FROM unit_imports`))
}
