package units_test

import (
	"net/http"
	"testing"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func listUnits(manager *testutil.Client, query string) api.UnitPage {
	return testutil.Decode[api.UnitPage](manager.Get("/units?" + query))
}

func getUnit(manager *testutil.Client, address string) api.UnitDetail {
	return testutil.Decode[api.UnitDetail](manager.Get("/units/" + listUnits(manager, "search="+address).Items[0].ID.String()))
}

func getOwnHousehold(resident *testutil.Client) api.UnitHousehold {
	return testutil.Decode[api.OwnHousehold](resident.Get("/me/household")).Household
}

func TestGenerateUnitsCreatesOnlyMissingOnes(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()

	response := manager.Post("/unit-grids", api.UnitGridInput{Buildings: []string{"102동", "가동"}, FloorCount: 2, LineCount: 2})

	assert.Equal(t, 4, testutil.Decode[api.UnitCreationResult](response).CreatedCount)
}

func TestGenerateUnitsRejectsMoreThan30000(t *testing.T) {
	t.Parallel()
	input := api.UnitGridInput{Buildings: []string{"1", "2", "3", "4"}, FloorCount: 99, LineCount: 99}

	testutil.NewServer(t).NewManager().Post("/unit-grids", input).RequireProblem(http.StatusBadRequest, "too_many_units")
}

func TestListUnitsPagesInNumericOrder(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()

	page := listUnits(manager, "limit=2&cursor="+*listUnits(manager, "limit=26").NextCursor)

	assert.Equal(t, []string{"903", "1001"}, convert.Slice(page.Items, func(unit api.UnitSummary) string { return unit.Number }))
}

func TestUnitFiltersMatchTheirCounts(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	server.NewResident("101", "1203")
	server.NewResident("101", "1203")
	manager.Put("/units/"+getUnit(manager, "102-501").ID.String(), api.UnitInput{Building: "102", Number: "501"}).RequireSuccess()

	counts := testutil.Decode[api.UnitCounts](manager.Get("/unit-counts"))

	require.Equal(t, api.UnitCounts{All: 72, Registered: 1, Unregistered: 70, Inactive: 1}, counts)
	for filter, expected := range map[string]int{"all": 72, "registered": 1, "unregistered": 70, "inactive": 1} {
		assert.Len(t, listUnits(manager, "limit=100&filter="+filter).Items, expected, filter)
	}
}

func TestUpdateUnitChangesResidentProfile(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")

	server.NewManager().Put("/units/"+resident.UnitID.String(), api.UnitInput{Building: "101", Number: "ph1", Floor: new(13), Active: true}).RequireSuccess()

	membership := testutil.Decode[api.Profile](resident.Get("/me")).Membership
	assert.Equal(t, "PH1", membership.Unit.Number)
	assert.Equal(t, new(13), membership.Floor)
}

func TestUpdateUnitRejectsExistingAddress(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()

	response := manager.Put("/units/"+getUnit(manager, "102-501").ID.String(), api.UnitInput{Building: "102", Number: "502", Active: true})

	response.RequireProblem(http.StatusBadRequest, "unit_exists")
}

func TestUnitWithMembersCannotBeDeactivated(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	response := server.NewManager().Put("/units/"+server.NewResident("101", "1203").UnitID.String(), api.UnitInput{Building: "101", Number: "1203"})

	response.RequireProblem(http.StatusConflict, "unit_has_members")
}

func TestDeactivatedUnitAdmitsNoApplicant(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, applicant := server.NewManager(), server.NewApplicant("101", "1203")

	manager.Put("/units/"+applicant.UnitID.String(), api.UnitInput{Building: "101", Number: "1203"}).RequireSuccess()

	manager.Post("/members/"+applicant.MembershipID.String()+"/approval", nil).RequireProblem(http.StatusConflict, "unit_inactive")
}

func TestUnitOperationsHideAnotherComplex(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	path, manager := "/units/"+server.NewResident("101", "1203").UnitID.String(), server.NewComplex().NewManager()

	manager.Get(path).RequireNotFound()
	manager.Put(path, api.UnitInput{Building: "101", Number: "1203", Active: true}).RequireNotFound()
}

func TestOwnHouseholdOmitsPhonesAndUnitsOtherHousehold(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	server.NewResident("101", "1203")
	server.NewIncomingResident("101", "1203")

	members := getOwnHousehold(resident).Members

	assert.Equal(t, []*string{nil, nil}, convert.Slice(members, func(member api.HouseholdMember) *string { return member.Phone }))
}

func TestResidentGivesMoveInMonthOnce(t *testing.T) {
	t.Parallel()
	resident := testutil.NewServer(t).NewResident("101", "1203")

	resident.Put("/me/household/move-in-month", api.MoveInMonthInput{Month: "2025-06"}).RequireSuccess()

	resident.Put("/me/household/move-in-month", api.MoveInMonthInput{Month: "2020-01"}).RequireProblem(http.StatusConflict, "move_in_date_exists")
	assert.Equal(t, "2025-06-01", getOwnHousehold(resident).MoveInDate.String())
}

func TestManagerCorrectsMoveInDate(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	resident.Put("/me/household/move-in-month", api.MoveInMonthInput{Month: "2025-06"}).RequireSuccess()
	input := api.MoveInDateInput{Date: types.Date{Time: testutil.StartTime.AddDate(-1, 0, 0)}}

	server.NewManager().Put("/households/"+resident.HouseholdID.String()+"/move-in-date", input).RequireSuccess()

	assert.Equal(t, "2026-03-10", getOwnHousehold(resident).MoveInDate.String())
}
