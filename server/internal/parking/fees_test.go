package parking_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

var oneFreeVehicle = api.ParkingSettings{Allowance: 1, ExtraVehicleFee: 20_000}

func listUnitNumbers(page api.HouseholdParkingPage) []string {
	return convert.Slice(page.Items, func(household api.HouseholdParkingSummary) string { return household.Unit.Number })
}

func TestSecondVehicleCostsTheAnnouncedExtraFee(t *testing.T) {
	server, resident := newServer(t)
	saveSettings(server, oneFreeVehicle)
	addVehicle(resident, plate)
	assert.Equal(t, new(20_000), getParking(resident).NextMonthlyFee)

	addVehicle(resident, "48너2091")

	assert.Equal(t, 20_000, getParking(resident).MonthlyFee)
}

func TestTiersWithoutFeeAreTheAllowance(t *testing.T) {
	server, resident := newServer(t)

	saveSettings(server, api.ParkingSettings{Allowance: 5, FeeTiers: []int{0, 0, 50_000}})

	assert.Equal(t, 2, getParking(resident).Allowance)
}

func TestDecreasingTiersAreRefused(t *testing.T) {
	server, _ := newServer(t)

	response := server.NewManager().Put("/parking-settings", api.ParkingSettings{FeeTiers: []int{0, 20_000, 10_000}})

	response.RequireProblem(http.StatusBadRequest, "fee_tiers_decrease")
}

func TestHouseholdTermsReplaceTiersUntilDeleted(t *testing.T) {
	server, resident := newServer(t)
	saveSettings(server, api.ParkingSettings{FeeTiers: []int{10_000}})
	addVehicle(resident, plate)
	manager, path := server.NewManager(), getTermsPath(resident)

	manager.Put(path, api.ParkingTerms{Allowance: 0, ExtraVehicleFee: 5_000}).RequireSuccess()
	assert.Equal(t, 5_000, getParking(resident).MonthlyFee)

	manager.Delete(path).RequireSuccess()
	assert.Equal(t, 10_000, getParking(resident).MonthlyFee)
}

func TestHouseholdSearchMatchesAddressesAndPlates(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(resident, plate)
	manager := server.NewManager()

	for search, expected := range map[string][]string{
		"": {"1203"}, "102동 501호": {"501"}, "102-501": {"501"}, "302": {"302", "302"}, "3456": {"1203"}, "12가 3456": {"1203"}, "%": {},
	} {
		page := testutil.Decode[api.HouseholdParkingPage](manager.Get("/household-parking?search=" + url.QueryEscape(search)))

		assert.Equal(t, expected, listUnitNumbers(page), "search %q", search)
	}
}

func TestHouseholdCursorContinuesInNumericOrder(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(resident, plate)
	addVehicle(server.NewResident("101", "901"), "48너2091")
	manager := server.NewManager()

	first := testutil.Decode[api.HouseholdParkingPage](manager.Get("/household-parking?limit=1"))
	second := testutil.Decode[api.HouseholdParkingPage](manager.Get("/household-parking?limit=1&cursor=" + *first.NextCursor))

	assert.Equal(t, []string{"901", "1203"}, append(listUnitNumbers(first), listUnitNumbers(second)...))
}
