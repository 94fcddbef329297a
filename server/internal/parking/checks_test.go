package parking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestCheckFindsVisitorByAnotherSpelling(t *testing.T) {
	server, resident := newServer(t)
	createPass(resident, buildPassInput(plate, 10))

	assert.Equal(t, api.PlateCheckResultVisitor, checkPlate(server.NewManager(), "12가 3456").Result)
}

func TestCheckIgnoresPassForTomorrow(t *testing.T) {
	server, resident := newServer(t)
	createPass(resident, buildPassInput(plate, 11))

	assert.Equal(t, api.PlateCheckResultUnknown, checkPlate(server.NewGuard(), plate).Result)
}

func TestCheckTreatsTheRegionAsPartOfThePlate(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(resident, "서울12바3456")

	assert.Equal(t, api.PlateCheckResultUnknown, checkPlate(server.NewGuard(), "12바3456").Result)
}

func TestCheckIgnoresOtherComplexes(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(resident, plate)

	assert.Equal(t, api.PlateCheckResultUnknown, checkPlate(server.NewComplex().NewGuard(), plate).Result)
}

func TestStaffSeeTheUnitOfRegisteredPlate(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(resident, plate)

	assert.Equal(t, api.UnitAddress{Building: "101", Number: "1203"}, checkPlate(server.NewGuard(), plate).Details.Owner.Unit)
}

func TestResidentGetsOnlyTheResult(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(resident, plate)

	response := server.NewResident("102", "501").Post("/plate-checks", api.PlateInput{Plate: plate})

	assert.JSONEq(t, `{"result": "registered", "plate": "12가3456"}`, string(response.Body))
}

func TestStaffSeeValidPassOfCarThatHasLeft(t *testing.T) {
	server, resident := newServer(t)
	createPass(resident, buildPassInput(plate, 10))
	newGate(server).recordExit(getMarchTime(10, 12))

	check := checkPlate(server.NewGuard(), plate)

	assert.Equal(t, api.PlateCheckResultUnknown, check.Result)
	require.Len(t, check.Details.Passes, 1)
	assert.Equal(t, api.VisitorStatusDone, check.Details.Passes[0].Status)
}

func TestCarThatLeftOnValidPassIsNotRecordedAsUnknown(t *testing.T) {
	server, resident := newServer(t)
	createPass(resident, buildPassInput(plate, 10))
	newGate(server).recordExit(getMarchTime(10, 12))
	guard := server.NewGuard()

	checkPlate(guard, plate)

	assert.Empty(t, checkPlate(guard, plate).Details.EarlierUnknownTimes)
}

func TestOverstayOfRepeatingPassIsUnknown(t *testing.T) {
	server, resident := newServer(t)
	createPass(resident, buildRepeatInput(31))
	newGate(server).recordEntry(getMarchTime(11, 9))

	server.SetTime(getMarchTime(12, 9))

	assert.Equal(t, api.PlateCheckResultUnknown, checkPlate(server.NewGuard(), plate).Result)
}

func TestEarlierUnknownResultsCountStaffChecksOncePerDay(t *testing.T) {
	server, resident := newServer(t)
	guard := server.NewGuard()
	checkPlate(guard, plate)
	checkPlate(guard, plate)
	server.SetTime(getMarchTime(11, 9))
	checkPlate(resident, plate)

	assert.Len(t, checkPlate(guard, plate).Details.EarlierUnknownTimes, 1)
}

func TestOnlyResidentChecksAreRateLimited(t *testing.T) {
	server, resident := newServer(t)
	guard := server.NewGuard()
	for range 20 {
		checkPlate(resident, plate)
		checkPlate(guard, plate)
	}

	resident.Post("/plate-checks", api.PlateInput{Plate: plate}).RequireProblem(http.StatusTooManyRequests, "rate_limited")
	guard.Post("/plate-checks", api.PlateInput{Plate: plate}).RequireSuccess()
}

func TestLastFourDigitsListCandidatesOfTheComplex(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(resident, plate)
	addVehicle(resident, "48너2091")
	createPass(resident, buildPassInput("77허3456", 10))
	addVehicle(server.NewComplex().NewResident("101", "1203"), "99가3456")

	candidates := testutil.Decode[api.PlateCandidateList](server.NewGuard().Get("/plate-candidates?digits=3456"))

	assert.Equal(t, []string{plate, "77허3456"}, candidates.Items)
}

func TestThreeDigitsListPlatesThatContainThem(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(resident, plate)
	addVehicle(resident, "48너2091")

	candidates := testutil.Decode[api.PlateCandidateList](server.NewGuard().Get("/plate-candidates?digits=345"))

	assert.Equal(t, []string{plate}, candidates.Items)
}

func TestRepeatedMoveRequestsNotifyTheOwnerOnce(t *testing.T) {
	server, owner := newServer(t)
	addVehicle(owner, plate)
	neighbour := server.NewResident("102", "501")

	neighbour.Post("/move-car-requests", api.PlateInput{Plate: plate}).RequireSuccess()
	server.NewGuard().Post("/move-car-requests", api.PlateInput{Plate: plate}).RequireSuccess()

	assert.Equal(t, []string{"/parking"}, owner.ListNotificationLinks())
	assert.Empty(t, neighbour.ListNotificationLinks())
}

func TestMoveRequestForVisitorReachesTheHostWithFixedText(t *testing.T) {
	server, host := newServer(t)
	createPass(host, buildPassInput(plate, 10))

	server.NewResident("102", "501").Post("/move-car-requests", api.PlateInput{Plate: plate}).RequireSuccess()

	body := testutil.QueryValue[string](server, `SELECT body_en FROM notifications JOIN inbox_items ON notification_id = id WHERE user_id = $1`, host.UserID)
	assert.Equal(t, "Someone has asked for 12가3456 to be moved.", body)
}

func TestMoveRequestForUnknownPlateIsRefused(t *testing.T) {
	_, resident := newServer(t)

	resident.Post("/move-car-requests", api.PlateInput{Plate: plate}).RequireProblem(http.StatusConflict, "plate_unknown")
}
