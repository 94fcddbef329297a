package fees_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func listPublishedMonths(manager *testutil.Client) []api.FeeMonth {
	return testutil.Decode[api.FeeMonthList](manager.Get("/fee-months")).Items
}

func TestPublicationNotifiesOnlyTheHouseholdsInTheFile(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	billed, unbilled := server.NewResident("101", "101"), server.NewResident("101", "102")

	publishFile(server.NewManager(), "2027-02", header+"101,101,1000")

	assert.Equal(t, []string{"/fees/2027-02"}, billed.ListNotificationLinks())
	assert.Empty(t, unbilled.ListNotificationLinks())
}

func TestImportingHistoryIsSilent(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, resident := server.NewManager(), server.NewResident("101", "101")
	publishFile(manager, "2027-02", header+"101,101,1000")

	publishFile(manager, "2027-01", header+"101,101,900")

	assert.Equal(t, []string{"/fees/2027-02"}, resident.ListNotificationLinks())
}

func TestCorrectionOfAnEarlierMonthNotifiesOnlyCorrectedHouseholds(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, corrected, added := server.NewManager(), server.NewResident("101", "101"), server.NewResident("101", "102")
	publishFile(manager, "2027-02", header+"101,201,1000")
	publishFile(manager, "2027-01", header+"101,101,900")

	publishFile(manager, "2027-01", header+"101,101,800\n101,102,700")

	assert.Equal(t, []string{"/fees/2027-01"}, corrected.ListNotificationLinks())
	assert.Empty(t, added.ListNotificationLinks())
}

func TestMonthCursorContinuesWithEarlierMonths(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()
	publishFile(manager, "2027-01", header+"101,101,900")
	publishFile(manager, "2027-02", header+"101,101,1000")
	first := testutil.Decode[api.FeeMonthList](manager.Get("/fee-months?limit=1"))

	second := testutil.Decode[api.FeeMonthList](manager.Get("/fee-months?limit=1&cursor=" + *first.NextCursor))

	require.Len(t, second.Items, 1)
	assert.Equal(t, "2027-01", second.Items[0].Month)
}

func TestMonthFilterListsOnlyThatMonth(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()
	publishFile(manager, "2027-01", header+"101,101,900")
	publishFile(manager, "2027-02", header+"101,101,1000")

	list := testutil.Decode[api.FeeMonthList](manager.Get("/fee-months?month=2027-01"))

	require.Len(t, list.Items, 1)
	assert.EqualValues(t, 900, list.Items[0].TotalAmount)
}

func TestRepeatedPublicationCreatesOneRevision(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()
	preview := previewFile(manager, "2027-02", header+"101,101,1000")

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.Equal(t, http.StatusOK, publishPreview(manager, preview).Status) })
	}
	group.Wait()

	assert.Len(t, listPublishedMonths(manager)[0].Revisions, 1)
}

func TestPublicationRefusesFiguresThatTheManagerHasNotSeen(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()
	preview := previewFile(manager, "2027-02", "동,호,청소비,경비비\n101,101,1000,500")
	roles := []api.FeeColumnRole{"building", "unit", "charge", "ignored"}
	manager.Put(getImportPath(preview), api.FeeImportSettings{Roles: roles, ExcludedRows: []int{}}).RequireSuccess()

	publishPreview(manager, preview).RequireProblem(http.StatusConflict, "fee_preview_outdated")
}

func TestRevisionNeedsAReason(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()
	previewBeforeFirstRevision := previewFile(manager, "2027-02", header+"101,101,2000")
	publishFile(manager, "2027-02", header+"101,101,1000")

	publishPreview(manager, previewBeforeFirstRevision).RequireProblem(http.StatusBadRequest, "fee_reason_required")
}

func TestRevisionCorrectsAndNotifiesOnlyChangedHouseholds(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	changed, unchanged := server.NewResident("101", "101"), server.NewResident("101", "102")
	publishFile(manager, "2027-02", "동,호,청소비,경비비\n101,101,100,200\n101,102,100,200")

	publishFile(manager, "2027-02", "동,호,경비비,청소비,주차비\n101,101,100,200,0\n101,102,200,100,0")

	assert.Equal(t, new("검침 오류"), listStatements(changed)[0].CorrectionReason)
	assert.True(t, listStatements(changed)[0].Summary.Corrected)
	assert.Len(t, changed.ListNotificationLinks(), 2)
	assert.False(t, listStatements(unchanged)[0].Summary.Corrected)
	assert.Len(t, unchanged.ListNotificationLinks(), 1)
}

func TestRevisionKeepsTheUnitsThatAreNotInTheFile(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	publishFile(manager, "2027-02", header+"101,101,1000\n101,102,2000")

	publishFile(manager, "2027-02", header+"101,101,1500")

	assert.EqualValues(t, 2000, listStatements(server.NewResident("101", "102"))[0].Summary.Total)
	assert.EqualValues(t, 3500, listPublishedMonths(manager)[0].TotalAmount)
}

func TestRevisionWithoutAChangeIsRefused(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()
	publishFile(manager, "2027-02", header+"101,101,1000")

	publishPreview(manager, previewFile(manager, "2027-02", header+"101,101,1000")).RequireProblem(http.StatusConflict, "fee_no_changes")
}

func TestWithdrawalRemovesTheStatementsAndNotifications(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, resident := server.NewManager(), server.NewResident("101", "101")
	publishFile(manager, "2027-01", header+"101,101,1000")
	publishFile(manager, "2027-02", header+"101,101,1000")

	manager.Post("/fee-withdrawals", api.FeeWithdrawalInput{Month: "2027-02", Reason: "잘못 올림"}).RequireSuccess()

	assert.Equal(t, []string{"2027-01"}, listMonths(listStatements(resident)))
	assert.Equal(t, []string{"/fees/2027-01"}, resident.ListNotificationLinks())
}

func TestAnotherComplexCannotSeeOrWithdrawAMonth(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	publishFile(server.NewManager(), "2027-02", header+"101,101,1000")
	otherManager := server.NewComplex().NewManager()

	otherManager.Post("/fee-withdrawals", api.FeeWithdrawalInput{Month: "2027-02", Reason: "잘못 올림"}).RequireNotFound()
	assert.Empty(t, listPublishedMonths(otherManager))
}

func TestEveryChangeIsAudited(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()

	publishFile(manager, "2027-02", header+"101,101,1000")
	publishFile(manager, "2027-02", header+"101,101,2000")
	manager.Post("/fee-withdrawals", api.FeeWithdrawalInput{Month: "2027-02", Reason: "잘못 올림"}).RequireSuccess()

	actions := testutil.QueryValue[[]string](server, `SELECT array_agg(action) FROM audit_entries`)
	assert.ElementsMatch(t, []string{"fees_published", "fees_revised", "fees_withdrawn"}, actions)
}

func TestAreaAverageNeedsTenHouseholds(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, resident := server.NewManager(), server.NewResident("101", "101")
	server.ExecuteSQL(`UPDATE units SET area = CASE building WHEN '101' THEN 84.97 ELSE 59.98 END`)
	content := header + "102,101,999999\n"
	for floor := 1; floor <= 9; floor++ {
		content += fmt.Sprintf("101,%d01,1000\n", floor)
	}
	publishFile(manager, "2027-02", content)
	require.Nil(t, listStatements(resident)[0].AreaAverage)

	publishFile(manager, "2027-02", header+"101,1001,1005")

	assert.Equal(t, new(int64(1001)), listStatements(resident)[0].AreaAverage)
}

func TestRetentionKeepsFiveYears(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	publishFile(manager, "2022-01", header+"101,101,1000")
	publishFile(manager, "2022-02", header+"101,101,1000")

	server.RunRetention()

	assert.Equal(t, []string{"2022-02"}, listMonths(listStatements(server.NewResident("101", "101"))))
}
