package fees_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

func listWarningCodes(preview api.FeeImport) []string {
	return convert.Slice(preview.Warnings, func(warning api.FeeWarning) string { return string(warning.Code) })
}

func TestPreviewPublishesNothing(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	preview := previewFile(server.NewManager(), "2027-02", header+"101,101,1000\n101,102,2000")

	assert.Equal(t, 2, preview.HouseholdCount)
	assert.EqualValues(t, 3000, preview.TotalAmount)
	assert.Empty(t, listStatements(server.NewResident("101", "101")))
}

func TestPreviewCountsTheMissingHouseholds(t *testing.T) {
	t.Parallel()
	preview := previewFile(testutil.NewServer(t).NewManager(), "2027-02", header+"101,101,1000")

	require.Equal(t, []string{"missingHouseholds"}, listWarningCodes(preview))
	assert.Equal(t, 71, *preview.Warnings[0].Count)
}

func TestPreviewWarnsAboutATotalFarFromThePreviousMonth(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()
	publishFile(manager, "2027-01", header+"101,101,200000\n101,102,200000")

	preview := previewFile(manager, "2027-02", header+"101,101,299999\n101,102,2000000")

	require.Equal(t, []string{"missingHouseholds", "unusualTotal"}, listWarningCodes(preview))
	assert.Equal(t, "102", (*preview.Warnings[1].Units)[0].Number)
}

func TestPreviewWarnsAboutAProbablyWrongMonth(t *testing.T) {
	t.Parallel()
	preview := previewFile(testutil.NewServer(t).NewManager(), "2027-04", "2027년 2월분\n"+header+"101,101,1000")

	assert.Subset(t, listWarningCodes(preview), []string{"unusualMonth", "titleMonth"})
}

func TestUploadRefusesADueDateBeforeTheMonth(t *testing.T) {
	t.Parallel()
	uploadFile(testutil.NewServer(t).NewManager(), "2027-06", header+"101,101,1").RequireProblem(http.StatusBadRequest, "fee_due_date_before_month")
}

func TestUploadStoresNoNameOrPhoneNumber(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	previewFile(server.NewManager(), "2027-02", "동,호,이름,휴대폰,청소비\n101,101,김철수,010-1234-5678,500")

	assert.NotRegexp(t, "김철수|5678", testutil.QueryValue[string](server, `SELECT content::text FROM fee_imports`))
}

func TestCorrectedRoleAppliesToTheNextFileOfTheSameComplexOnly(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	const content = "건물,방,청소비,포인트\n101,101,500,30"
	roles := []api.FeeColumnRole{"building", "unit", "charge", "ignored"}
	manager.Put(getImportPath(previewFile(manager, "2027-01", content)), api.FeeImportSettings{Roles: roles, ExcludedRows: []int{}}).RequireSuccess()

	assert.EqualValues(t, 500, previewFile(manager, "2027-02", content).TotalAmount)
	assert.NotEqual(t, roles, listRoles(previewFile(server.NewComplex().NewManager(), "2027-02", content)))
}

func TestUpdateRefusesAnotherNumberOfRoles(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()
	preview := previewFile(manager, "2027-02", header+"101,101,1000")

	response := manager.Put(getImportPath(preview), api.FeeImportSettings{Roles: []api.FeeColumnRole{"charge"}, ExcludedRows: []int{}})

	response.RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestErrorBlocksPublication(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()

	response := publishPreview(manager, previewFile(manager, "2027-02", header+"101,101,1000\n101,102,확인중"))

	response.RequireProblem(http.StatusConflict, "fee_import_has_errors")
	assert.Empty(t, listStatements(server.NewResident("101", "101")))
}

func TestExcludingTheErrorRowsPublishesTheOthers(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	preview := previewFile(manager, "2027-02", header+"101,101,1000\n101,102,확인중")

	settings := api.FeeImportSettings{Roles: listRoles(preview), ExcludedRows: preview.ErrorRows}
	publishPreview(manager, testutil.Decode[api.FeeImport](manager.Put(getImportPath(preview), settings))).RequireSuccess()

	assert.Len(t, listStatements(server.NewResident("101", "101")), 1)
	assert.Empty(t, listStatements(server.NewResident("101", "102")))
}

func TestImportOfAnotherComplexIsNotFound(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	preview, otherManager := previewFile(server.NewManager(), "2027-02", header+"101,101,1000"), server.NewComplex().NewManager()

	otherManager.Get(getImportPath(preview)).RequireNotFound()
	otherManager.Put(getImportPath(preview), api.FeeImportSettings{Roles: listRoles(preview), ExcludedRows: []int{}}).RequireNotFound()
	publishPreview(otherManager, preview).RequireNotFound()
}

func TestImportExpiresAfterADay(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	preview := previewFile(manager, "2027-02", header+"101,101,1000")

	server.Clock.Advance(24 * time.Hour)
	server.RunRetention()

	publishPreview(manager, preview).RequireNotFound()
	assert.Zero(t, testutil.QueryValue[int](server, `SELECT count(*) FROM fee_imports`))
}

func TestUnfilledTemplateIsRecognisedButPublishesNoZeros(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()

	preview := previewFile(manager, "2027-02", string(manager.Get("/fee-template").Body))

	assert.Equal(t, 72, preview.ErrorCount)
	assert.Equal(t, "fee_no_amounts", preview.Errors[0].Code)
	assert.NotContains(t, listRoles(preview), api.FeeColumnRoleIgnored)
}
