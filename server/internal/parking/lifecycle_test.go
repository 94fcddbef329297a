package parking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
)

func TestMoveOutEndsVehiclesAndPasses(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(resident, "48너2091")
	createPass(resident, buildPassInput(plate, 10))

	server.MoveOut(resident)

	guard := server.NewGuard()
	assert.Equal(t, api.PlateCheckResultUnknown, checkPlate(guard, "48너2091").Result)
	assert.Equal(t, api.PlateCheckResultUnknown, checkPlate(guard, plate).Result)
}

func TestNextHouseholdSeesNoEarlierRecords(t *testing.T) {
	server, resident := newServer(t)
	createPass(resident, buildPassInput(plate, 10))
	newGate(server).recordEntry(getMarchTime(10, 11))

	server.MoveOut(resident)

	successor := server.NewResident("101", "1203")
	assert.Empty(t, listPassPlates(successor, ""))
	assert.Empty(t, listEventTimes(successor))
}

func TestHouseholdIsChargedForTheMonthOfItsMoveOut(t *testing.T) {
	server, resident := newServer(t)
	saveSettings(server, api.ParkingSettings{ExtraVehicleFee: 20_000})
	addVehicle(resident, plate)
	server.Clock.Advance(time.Hour)

	server.MoveOut(resident)

	assert.Equal(t, []int{20_000}, listMonthlyFees(server, "2027-03"))
	assert.Empty(t, listMonthlyFees(server, "2027-04"))
}

func TestTransferKeepsVehiclesPassesAndTerms(t *testing.T) {
	server, resident := newServer(t)
	server.NewManager().Put(getTermsPath(resident), api.ParkingTerms{ExtraVehicleFee: 5_000}).RequireSuccess()
	addVehicle(resident, "48너2091")
	createPass(resident, buildPassInput(plate, 10))
	server.Clock.Advance(time.Hour)

	server.TransferHousehold(resident, "102", "501")

	assert.Equal(t, 5_000, getParking(resident).MonthlyFee)
	assert.Equal(t, []string{plate}, listPassPlates(resident, "?filter=scheduled"))
	assert.Equal(t, []int{5_000}, listMonthlyFees(server, "2027-03"))
}

func TestVehiclesStayWithTheHouseholdAfterAccountDeletion(t *testing.T) {
	server, resident := newServer(t)
	partner := server.NewResident("101", "1203")
	addVehicle(resident, plate)

	resident.DeleteAccount(true)

	assert.Len(t, getParking(partner).Vehicles, 1)
}

func TestRetentionDeletesRecordsAfter180Days(t *testing.T) {
	server, resident := newServer(t)
	guard, gate := server.NewGuard(), newGate(server)
	checkPlate(guard, plate)
	createPass(resident, buildPassInput(plate, 10))
	gate.recordEntry(getMarchTime(10, 11))
	gate.recordExit(getMarchTime(14, 11))
	server.SetTime(getMarchTime(13, 0).AddDate(0, 0, 180))
	guard, resident = server.NewGuard(), server.NewResident("101", "1203")

	server.RunRetention()

	assert.Equal(t, []time.Time{getMarchTime(14, 11)}, listEventTimes(guard))
	assert.Empty(t, listPassPlates(resident, ""))
	assert.Empty(t, checkPlate(guard, plate).Details.EarlierUnknownTimes)
}
