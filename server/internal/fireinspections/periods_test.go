package fireinspections_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

type fixture struct {
	*testutil.Server
	manager, resident *testutil.Client
	path              string
}

// buildPeriod returns a period that is due on dueDay of March 2027. The clock starts on the 10th.
func buildPeriod(dueDay int) api.FireInspectionInput {
	return api.FireInspectionInput{Title: "2027년 세대점검", DueDate: types.Date{Time: time.Date(2027, time.March, dueDay, 0, 0, 0, 0, time.UTC)}}
}

// openPeriod starts a server with 72 units, a resident of 101-101 and a period that is due on 20 March.
func openPeriod(t *testing.T) fixture {
	t.Parallel()
	server := testutil.NewServer(t)
	f := fixture{Server: server, manager: server.NewManager(), resident: server.NewResident("101", "101")}
	f.path = "/fire-inspections/" + testutil.Decode[api.FireInspection](f.manager.Post("/fire-inspections", buildPeriod(20))).ID.String()
	return f
}

func (f fixture) getProgress() api.FireInspectionProgress {
	return testutil.Decode[api.FireInspectionProgress](f.manager.Get(f.path))
}

func TestOpeningPeriodNotifiesResidents(t *testing.T) {
	f := openPeriod(t)

	assert.Equal(t, []string{"/fire-inspection"}, f.resident.ListNotificationLinks())
}

func TestSecondOpenPeriodIsRefused(t *testing.T) {
	f := openPeriod(t)

	f.manager.Post("/fire-inspections", buildPeriod(30)).RequireProblem(http.StatusConflict, "fire_inspection_open")
}

func TestSupersededPeriodCannotReopen(t *testing.T) {
	f := openPeriod(t)
	f.SetTime(testutil.StartTime.AddDate(0, 0, 11))
	f.manager.Post("/fire-inspections", buildPeriod(30)).RequireSuccess()

	f.manager.Put(f.path, buildPeriod(25)).RequireProblem(http.StatusBadRequest, "fire_inspection_superseded")
}

func TestPeriodWithReportsCannotBeDeleted(t *testing.T) {
	f := openPeriod(t)
	f.submitReport(buildReport()).RequireSuccess()

	f.manager.Delete(f.path).RequireProblem(http.StatusConflict, "fire_inspection_has_reports")
}

func TestProgressCountsUnitsReportsAndDefects(t *testing.T) {
	f := openPeriod(t)

	f.reportDefect()

	progress := f.getProgress()
	assert.Equal(t, []int{72, 1, 1}, []int{progress.UnitCount, progress.CompletedCount, progress.DefectCount})
}

func TestRemainingUnitsArePagedInNumericOrder(t *testing.T) {
	f := openPeriod(t)
	f.submitReport(buildReport()).RequireSuccess()

	firstPage := testutil.Decode[api.UninspectedUnitPage](f.manager.Get(f.path + "/remaining-units?limit=2"))
	secondPage := testutil.Decode[api.UninspectedUnitPage](f.manager.Get(f.path + "/remaining-units?limit=2&cursor=" + *firstPage.NextCursor))

	numbers := convert.Slice(append(firstPage.Items, secondPage.Items...), func(item api.UninspectedUnit) string { return item.Unit.Number })
	assert.Equal(t, []string{"102", "103", "201", "202"}, numbers)
}

func TestExportListsEveryRemainingUnit(t *testing.T) {
	f := openPeriod(t)
	f.submitReport(buildReport()).RequireSuccess()
	f.NewResident("101", "102")

	workbook, err := excelize.OpenReader(bytes.NewReader(f.manager.Get(f.path + "/export").Body))
	require.NoError(t, err)
	rows, err := workbook.GetRows(workbook.GetSheetName(0))

	require.NoError(t, err)
	require.Len(t, rows, 1+71)
	assert.Equal(t, [][]string{{"동", "호", "앱 가입"}, {"101", "102", "가입"}, {"101", "103", "미가입"}}, rows[:3])
}

func TestReminderReachesRemainingHouseholdsOncePerDay(t *testing.T) {
	f := openPeriod(t)
	f.submitReport(buildReport()).RequireSuccess()
	remaining := f.NewResident("102", "501")

	f.manager.Post(f.path+"/reminders", nil).RequireSuccess()
	f.manager.Post(f.path+"/reminders", nil).RequireSuccess()

	assert.Len(t, remaining.ListNotificationLinks(), 1)
	assert.Len(t, f.resident.ListNotificationLinks(), 1, "only the opening notification")
}

func TestPeriodIsInvisibleToOtherComplex(t *testing.T) {
	f := openPeriod(t)
	other := f.NewComplex()
	otherManager := other.NewManager()

	for _, suffix := range []string{"", "/remaining-units", "/export", "/defects"} {
		otherManager.Get(f.path + suffix).RequireNotFound()
	}
	otherManager.Put(f.path, buildPeriod(25)).RequireNotFound()
	otherManager.Post(f.path+"/reminders", nil).RequireNotFound()
	otherManager.Delete(f.path).RequireNotFound()
	other.NewResident("101", "101").Put(f.path+"/report", buildReport()).RequireNotFound()
}

func TestRetentionDeletesPeriodAfterFiveYears(t *testing.T) {
	f := openPeriod(t)
	f.reportDefect()
	f.SetTime(testutil.StartTime.AddDate(5, 1, 0))

	f.RunRetention()

	assert.Zero(t, testutil.QueryValue[int](f.Server, `SELECT count(*) FROM fire_inspections`))
}

func TestDeletingOpenPeriodWithdrawsItsNotification(t *testing.T) {
	f := openPeriod(t)

	f.manager.Delete(f.path).RequireSuccess()

	assert.Empty(t, f.resident.ListNotificationLinks())
}

func TestDeletingEndedPeriodKeepsNotificationOfOpenOne(t *testing.T) {
	f := openPeriod(t)
	f.SetTime(testutil.StartTime.AddDate(0, 0, 11))
	newcomer := f.NewResident("102", "501")
	f.manager.Post("/fire-inspections", buildPeriod(30)).RequireSuccess()

	f.manager.Delete(f.path).RequireSuccess()

	assert.Len(t, newcomer.ListNotificationLinks(), 1)
}

func TestCalendarLinksDueDateToScreenOfEachRole(t *testing.T) {
	f := openPeriod(t)

	assert.Equal(t, []string{"2027-03-20 /fire-inspection"}, f.resident.ListCalendarLinks())
	assert.Equal(t, []string{"2027-03-20 /manager" + f.path}, f.manager.ListCalendarLinks())
	assert.Empty(t, f.NewGuard().ListCalendarLinks())
}
