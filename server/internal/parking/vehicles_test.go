package parking_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestCreateVehicleNormalisesThePlate(t *testing.T) {
	_, resident := newServer(t)

	assert.Equal(t, plate, addVehicle(resident, "１２-가 3456").Plate)
}

func TestCreateVehicleRefusesLatinLetters(t *testing.T) {
	_, resident := newServer(t)

	resident.Post("/vehicles", api.VehicleInput{Plate: "12rk3456"}).RequireProblem(http.StatusBadRequest, "plate_latin_letters")
}

func TestPlateConflictDoesNotRevealTheOtherHousehold(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(resident, plate)

	response := server.NewResident("102", "501").Post("/vehicles", api.VehicleInput{Plate: "12가 3456"})

	response.RequireProblem(http.StatusConflict, "plate_taken")
	assert.NotContains(t, string(response.Body), "1203")
	assert.NotContains(t, string(response.Body), resident.HouseholdID.String())
}

func TestOnePlateCanBeRegisteredInTwoComplexes(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(resident, plate)

	assert.Equal(t, plate, addVehicle(server.NewComplex().NewResident("101", "1203"), plate).Plate)
}

func TestConcurrentAdditionsOfOnePlateAdmitExactlyOne(t *testing.T) {
	server, _ := newServer(t)
	var residents []*testutil.Client
	for floor := 1; floor <= 8; floor++ {
		residents = append(residents, server.NewResident("102", fmt.Sprintf("%d01", floor)))
	}

	counts := testutil.CountConcurrentStatuses(len(residents), func(index int) testutil.Response {
		return residents[index].Post("/vehicles", api.VehicleInput{Plate: plate})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 7}, counts)
}

func TestConcurrentAdditionsStopAtTheMaximumCount(t *testing.T) {
	server, resident := newServer(t)
	saveSettings(server, api.ParkingSettings{MaxVehicleCount: new(2)})

	counts := testutil.CountConcurrentStatuses(8, func(index int) testutil.Response {
		return resident.Post("/vehicles", api.VehicleInput{Plate: fmt.Sprintf("12가345%d", index)})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusConflict: 6}, counts)
}

func TestDeletedPlateIsFreeForAnotherHousehold(t *testing.T) {
	server, resident := newServer(t)

	resident.Delete("/vehicles/" + addVehicle(resident, plate).ID.String()).RequireSuccess()

	assert.Equal(t, plate, addVehicle(server.NewResident("102", "501"), plate).Plate)
}

func TestDeleteVehicleHidesOtherHouseholdsAndComplexes(t *testing.T) {
	server, resident := newServer(t)
	path := "/vehicles/" + addVehicle(resident, plate).ID.String()

	server.NewResident("102", "501").Delete(path).RequireNotFound()
	server.NewComplex().NewManager().Delete(path).RequireNotFound()
}

func TestHouseholdOperationsHideOtherComplexes(t *testing.T) {
	server, resident := newServer(t)
	manager, path := server.NewComplex().NewManager(), "/household-parking/"+resident.HouseholdID.String()

	manager.Get(path).RequireNotFound()
	manager.Post(path+"/vehicles", api.VehicleInput{Plate: plate}).RequireNotFound()
	manager.Put(path+"/terms", api.ParkingTerms{}).RequireNotFound()
	manager.Delete(path + "/terms").RequireNotFound()
}

func TestVehicleAddedByManagerNotifiesTheHousehold(t *testing.T) {
	server, resident := newServer(t)

	server.NewManager().Post("/household-parking/"+resident.HouseholdID.String()+"/vehicles", api.VehicleInput{Plate: plate}).RequireSuccess()

	assert.Equal(t, []string{"/parking"}, resident.ListNotificationLinks())
}

// claimPlate registers the plate for holder, claims it for a new resident, and returns that resident and the decision path.
func claimPlate(t *testing.T, server *testutil.Server, holder *testutil.Client) (*testutil.Client, string) {
	addVehicle(holder, plate)
	claimant := server.NewResident("102", "501")
	claimant.Post("/vehicle-claims", api.VehicleInput{Plate: plate}).RequireSuccess()
	claims := testutil.Decode[api.VehicleClaimPage](server.NewManager().Get("/vehicle-claims")).Items
	require.Len(t, claims, 1)
	return claimant, "/vehicle-claims/" + claims[0].ID.String() + "/decision"
}

func TestApprovedClaimMovesThePlate(t *testing.T) {
	server, holder := newServer(t)
	claimant, path := claimPlate(t, server, holder)

	server.NewManager().Post(path, api.VehicleClaimDecision{Approved: true}).RequireSuccess()

	assert.Empty(t, getParking(holder).Vehicles)
	assert.Len(t, getParking(claimant).Vehicles, 1)
}

func TestRejectedClaimLeavesThePlate(t *testing.T) {
	server, holder := newServer(t)
	claimant, path := claimPlate(t, server, holder)

	server.NewManager().Post(path, api.VehicleClaimDecision{Approved: false}).RequireSuccess()

	assert.Len(t, getParking(holder).Vehicles, 1)
	assert.Empty(t, getParking(claimant).ClaimedPlates)
}

func TestApprovalAboveTheMaximumCountChangesNothing(t *testing.T) {
	server, holder := newServer(t)
	saveSettings(server, api.ParkingSettings{MaxVehicleCount: new(1)})
	claimant, path := claimPlate(t, server, holder)
	addVehicle(claimant, "48너2091")

	server.NewManager().Post(path, api.VehicleClaimDecision{Approved: true}).RequireProblem(http.StatusConflict, "vehicle_limit_reached")

	assert.Len(t, getParking(holder).Vehicles, 1)
	assert.Equal(t, []string{plate}, getParking(claimant).ClaimedPlates)
}

func TestDecideClaimHidesOtherComplexes(t *testing.T) {
	server, holder := newServer(t)
	_, path := claimPlate(t, server, holder)

	server.NewComplex().NewManager().Post(path, api.VehicleClaimDecision{Approved: true}).RequireNotFound()
}
