package parking_test

import (
	"bytes"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

var aprilStart = getMarchTime(31, 24)

func listCharges(server *testutil.Server, month string) []api.HouseholdParkingSummary {
	return testutil.Decode[api.ParkingChargeList](server.NewManager().Get("/parking-charges?month=" + month)).Items
}

func listMonthlyFees(server *testutil.Server, month string) []int {
	return convert.Slice(listCharges(server, month), func(charge api.HouseholdParkingSummary) int { return charge.MonthlyFee })
}

func getTermsPath(resident *testutil.Client) string {
	return "/household-parking/" + resident.HouseholdID.String() + "/terms"
}

func TestChargeUsesTheHighestSimultaneousCount(t *testing.T) {
	server, resident := newServer(t)
	saveSettings(server, oneFreeVehicle)
	addVehicle(resident, plate)
	second := addVehicle(resident, "48너2091")
	server.Clock.Advance(time.Hour)

	resident.Delete("/vehicles/" + second.ID.String()).RequireSuccess()

	assert.Equal(t, []int{20_000}, listMonthlyFees(server, "2027-03"))
	assert.Equal(t, []int{0}, listMonthlyFees(server, "2027-04"))
}

func TestReplacedVehicleIsNotChargedTwice(t *testing.T) {
	server, resident := newServer(t)
	saveSettings(server, oneFreeVehicle)
	first := addVehicle(resident, plate)
	server.Clock.Advance(time.Hour)

	resident.Delete("/vehicles/" + first.ID.String()).RequireSuccess()
	addVehicle(resident, "48너2091")

	assert.Equal(t, []int{0}, listMonthlyFees(server, "2027-03"))
}

func TestChargeMonthEndsAtMidnightInSeoul(t *testing.T) {
	server, resident := newServer(t)
	server.SetTime(getMarchTime(31, 24))

	addVehicle(resident, plate)

	assert.Empty(t, listMonthlyFees(server, "2027-03"))
}

func TestExportHasOneRowPerHousehold(t *testing.T) {
	server, resident := newServer(t)
	saveSettings(server, oneFreeVehicle)
	addVehicle(resident, plate)
	addVehicle(resident, "48너2091")
	addVehicle(server.NewComplex().NewResident("102", "501"), plate)

	workbook, err := excelize.OpenReader(bytes.NewReader(server.NewManager().Get("/parking-charges/export?month=2027-03").Body))

	require.NoError(t, err)
	rows, err := workbook.GetRows("주차비 2027-03", excelize.Options{RawCellValue: true})
	require.NoError(t, err)
	assert.Equal(t, [][]string{{"동", "호", "차량 대수", "주차비", "전출일"}, {"101", "1203", "2", "20000"}}, rows)
}

func TestEachMonthIsChargedAtTheRatesOfItsEnd(t *testing.T) {
	server, resident := newServer(t)
	saveSettings(server, api.ParkingSettings{ExtraVehicleFee: 10_000})
	addVehicle(resident, plate)

	server.SetTime(aprilStart)
	saveSettings(server, api.ParkingSettings{ExtraVehicleFee: 99_000})
	saveSettings(server, api.ParkingSettings{FeeTiers: []int{20_000}})
	server.SetTime(aprilStart.AddDate(0, 2, 10))
	saveSettings(server, api.ParkingSettings{ExtraVehicleFee: 30_000})

	for month, expected := range map[string]int{"2027-03": 10_000, "2027-04": 20_000, "2027-05": 20_000, "2027-06": 30_000} {
		assert.Equal(t, []int{expected}, listMonthlyFees(server, month), month)
	}
}

func TestMonthBeforeTheFirstRulesIsFree(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(resident, plate)
	server.SetTime(aprilStart)

	saveSettings(server, api.ParkingSettings{ExtraVehicleFee: 10_000})

	assert.Equal(t, []int{0}, listMonthlyFees(server, "2027-03"))
}

func TestHouseholdTermsApplyOnlyToTheirMonths(t *testing.T) {
	server, resident := newServer(t)
	saveSettings(server, api.ParkingSettings{ExtraVehicleFee: 10_000})
	addVehicle(resident, plate)

	server.SetTime(aprilStart)
	server.NewManager().Put(getTermsPath(resident), api.ParkingTerms{ExtraVehicleFee: 5_000}).RequireSuccess()
	server.SetTime(aprilStart.AddDate(0, 1, 10))
	server.NewManager().Delete(getTermsPath(resident)).RequireSuccess()

	for month, expected := range map[string]int{"2027-03": 10_000, "2027-04": 5_000, "2027-05": 10_000} {
		assert.Equal(t, []int{expected}, listMonthlyFees(server, month), month)
	}
}

func TestMonthBeforeATransferIsChargedToThePreviousUnit(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(resident, plate)
	server.SetTime(aprilStart)

	server.TransferHousehold(resident, "102", "501")

	assert.Equal(t, "1203", listCharges(server, "2027-03")[0].Unit.Number)
	assert.Equal(t, "501", listCharges(server, "2027-04")[0].Unit.Number)
}

func TestMoveOutOnTheFirstDayIsNotChargedForThatMonth(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(resident, plate)
	server.SetTime(aprilStart.Add(time.Minute))

	server.MoveOut(resident)

	assert.Empty(t, listCharges(server, "2027-04"))
}

func TestRetentionDeletesReplacedRatesAfterFiveYears(t *testing.T) {
	server, resident := newServer(t)
	saveSettings(server, oneFreeVehicle)
	server.NewManager().Put(getTermsPath(resident), api.ParkingTerms{}).RequireSuccess()
	server.SetTime(aprilStart.AddDate(5, 0, 0))

	server.RunRetention()

	assert.Zero(t, testutil.QueryValue[int](server, `SELECT (SELECT count(*) FROM past_parking_rates) + (SELECT count(*) FROM past_household_parking_terms)`))
}
