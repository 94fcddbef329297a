package fees_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/fees"
	"madang/server/internal/platform/principal"
	"madang/server/internal/testutil"
)

func TestStatementComparesWithThePreviousMonth(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	publishFile(manager, "2026-03", "동,호,일반관리비,난방비,주차비\n101,101,150000,40000,10000")
	publishFile(manager, "2026-04", "동,호,난방비,일반 관리비,수도료\n101,101,80000,150000,0")

	april := listStatements(server.NewResident("101", "101"))[0]

	assert.Equal(t, new(int64(30_000)), april.Summary.Difference)
	assert.Equal(t, new(int64(150)), april.Summary.PercentTenths)
	assert.Equal(t, []api.FeeLine{
		{Label: "일반 관리비", Amount: 150_000, Difference: new(int64(0))},
		{Label: "난방비", Amount: 80_000, Difference: new(int64(40_000))},
		{Label: "주차비", Amount: 0, Difference: new(int64(-10_000))},
	}, april.Lines)
}

func TestStatementAfterAGapComparesOnlyWithLastYear(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	publishFile(manager, "2026-02", header+"101,101,900")
	publishFile(manager, "2027-02", header+"101,101,1000")

	latest := listStatements(server.NewResident("101", "101"))[0]

	assert.Nil(t, latest.Summary.Difference)
	assert.Equal(t, new(int64(900)), latest.LastYearTotal)
}

func TestLatestSummaryIsTheHighestMonth(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, resident := server.NewManager(), server.NewResident("101", "101")
	publishFile(manager, "2027-02", header+"101,101,1000")
	publishFile(manager, "2027-01", header+"101,101,900")
	caller := principal.Principal{Access: principal.Resident, ComplexID: server.ComplexID, UnitID: resident.UnitID, HouseholdID: resident.HouseholdID}

	summary, err := fees.Handler{Services: server.Services}.LoadLatestSummary(principal.NewContext(t.Context(), caller))

	require.NoError(t, err)
	assert.Equal(t, "2027-02", summary.Month)
	assert.Equal(t, new(int64(100)), summary.Difference)
}

func TestHistoryHasTheOfficesBankAccount(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.ExecuteSQL(`UPDATE complexes SET bank_name = '한빛은행', bank_account_number = '100-200', bank_account_holder = '관리사무소'`)

	history := testutil.Decode[api.FeeHistory](server.NewResident("101", "101").Get("/fee-statements"))

	assert.Equal(t, &api.FeeBankAccount{BankName: "한빛은행", Number: "100-200", Holder: "관리사무소"}, history.BankAccount)
}

func TestCalendarShowsTheDueDateToBilledHouseholdsOnly(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	publishFile(server.NewManager(), "2027-02", header+"101,101,1000")
	listEntries := func(number string) []api.CalendarEntry {
		return testutil.Decode[api.CalendarEntryList](server.NewResident("101", number).Get("/calendar?month=2027-05")).Items
	}

	entries := listEntries("101")

	require.Len(t, entries, 1)
	assert.Equal(t, dueDate, entries[0].Date.String())
	assert.Empty(t, listEntries("102"))
}

func TestHouseholdReceivesNoOtherStatement(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	publishFile(server.NewManager(), "2027-02", header+"101,101,1000")

	assert.Empty(t, listStatements(server.NewResident("101", "102")))
	assert.Empty(t, listStatements(server.NewComplex().NewResident("101", "101")))
}

func TestUnitLookupStaysInTheManagersComplex(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	publishFile(server.NewManager(), "2027-02", header+"101,101,1000")

	unitFees := testutil.Decode[api.UnitFees](server.NewComplex().NewManager().Get("/unit-fees?building=101&number=101"))

	assert.Empty(t, unitFees.Statements)
}

func TestUnitLookupRefusesAnUnknownUnit(t *testing.T) {
	t.Parallel()
	testutil.NewServer(t).NewManager().Get("/unit-fees?building=101&number=9901").RequireProblem(http.StatusBadRequest, "unknown_unit")
}

func TestStatementPageComparesWithMonthsOfLaterPages(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	publishFile(manager, "2026-02", header+"101,101,800")
	publishFile(manager, "2027-01", header+"101,101,900")
	publishFile(manager, "2027-02", header+"101,101,1000")

	page := testutil.Decode[api.FeeHistory](server.NewResident("101", "101").Get("/fee-statements?limit=1"))

	require.Len(t, page.Statements, 1)
	assert.Equal(t, new(int64(100)), page.Statements[0].Lines[0].Difference)
	assert.Equal(t, new(int64(800)), page.Statements[0].LastYearTotal)
}

func TestStatementCursorContinuesWithEarlierMonths(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, resident := server.NewManager(), server.NewResident("101", "101")
	publishFile(manager, "2027-01", header+"101,101,900")
	publishFile(manager, "2027-02", header+"101,101,1000")
	first := testutil.Decode[api.FeeHistory](resident.Get("/fee-statements?limit=1"))

	second := testutil.Decode[api.FeeHistory](resident.Get("/fee-statements?limit=1&cursor=" + *first.NextCursor))

	assert.Equal(t, []string{"2027-01"}, listMonths(second.Statements))
	assert.Nil(t, second.NextCursor)
}

func TestHistoryWithoutALimitHasEveryMonth(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	for index := range 24 {
		publishFile(manager, fmt.Sprintf("%d-%02d", 2025+index/12, 1+index%12), header+"101,101,1000")
	}

	assert.Len(t, listStatements(server.NewResident("101", "101")), 24)
}
