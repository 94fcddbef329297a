package complexes_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func searchComplexes(user *testutil.Client, search string) []api.Complex {
	return testutil.Decode[api.ComplexList](user.Get("/complexes?search=" + url.QueryEscape(search))).Items
}

func buildSettings() api.ComplexSettings {
	return api.ComplexSettings{
		OfficePhone: "02-0000-7700", OfficeOpensAt: "08:30", OfficeClosesAt: "17:30", OfficeWeekdays: []int{1, 6},
		BankName: "한빛은행", BankAccountNumber: "000-123456-78", BankAccountHolder: "입주자대표회의",
	}
}

func getSettings(client *testutil.Client) api.ComplexSettings {
	return testutil.Decode[api.ComplexSettings](client.Get("/complex-settings"))
}

func TestSearchIgnoresSpacesAndLetterCase(t *testing.T) {
	t.Parallel()

	assert.Len(t, searchComplexes(testutil.NewServer(t).NewUser(), "푸른 숲pARK"), 1)
}

func TestSearchMatchesAddress(t *testing.T) {
	t.Parallel()

	assert.Len(t, searchComplexes(testutil.NewServer(t).NewUser(), "서울"), 1)
}

func TestSearchFindsNothingForEmptyTextOrWildcard(t *testing.T) {
	t.Parallel()
	user := testutil.NewServer(t).NewUser()

	for _, search := range []string{"", " ", "%", "_"} {
		assert.Empty(t, searchComplexes(user, search), search)
	}
}

func TestListBuildingsSortsNumerically(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.NewManager().Post("/unit-grids", api.UnitGridInput{Buildings: []string{"가", "1001", "9"}, FloorCount: 1, LineCount: 1}).RequireSuccess()

	buildings := testutil.Decode[api.BuildingList](server.NewUser().Get("/complexes/" + server.ComplexID.String() + "/buildings"))

	assert.Equal(t, []string{"9", "101", "102", "1001", "가"}, buildings.Items)
}

func TestSettingsReachOnlyOwnComplex(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	server.NewManager().Put("/complex-settings", buildSettings()).RequireSuccess()

	assert.Equal(t, buildSettings(), getSettings(server.NewResident("101", "1203")))
	assert.Empty(t, getSettings(server.NewComplex().NewManager()).OfficePhone)
}

func TestApplicantSeesPhoneButNoBankAccount(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.NewManager().Put("/complex-settings", buildSettings()).RequireSuccess()

	settings := getSettings(server.NewApplicant("101", "1203"))

	assert.Equal(t, "02-0000-7700", settings.OfficePhone)
	assert.Empty(t, settings.BankAccountNumber)
}

func TestSettingsRejectClosingBeforeOpening(t *testing.T) {
	t.Parallel()
	settings := buildSettings()
	settings.OfficeClosesAt = "08:00"

	testutil.NewServer(t).NewManager().Put("/complex-settings", settings).RequireProblem(http.StatusBadRequest, "invalid_office_hours")
}

func TestSettingsRejectPartialBankAccount(t *testing.T) {
	t.Parallel()
	settings := buildSettings()
	settings.BankAccountHolder = " "

	testutil.NewServer(t).NewManager().Put("/complex-settings", settings).RequireProblem(http.StatusBadRequest, "incomplete_bank_account")
}
