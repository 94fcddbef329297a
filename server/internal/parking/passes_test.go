package parking_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestPassExpiresAtMidnightInSeoul(t *testing.T) {
	server, resident := newServer(t)
	pass := createPass(resident, buildPassInput(plate, 10))
	midnight := time.Date(2027, time.March, 11, 15, 0, 0, 0, time.UTC)

	server.SetTime(midnight.Add(-time.Second))
	assert.Equal(t, api.VisitorStatusScheduled, reloadPass(resident, pass).Status)
	assert.Equal(t, api.PlateCheckResultVisitor, checkPlate(resident, plate).Result)

	server.SetTime(midnight)
	assert.Equal(t, api.VisitorStatusExpired, reloadPass(resident, pass).Status)
	assert.Equal(t, api.PlateCheckResultUnknown, checkPlate(resident, plate).Result)
}

func TestCreatePassRefusesInvalidSchedules(t *testing.T) {
	_, resident := newServer(t)

	for expectedCode, input := range map[string]api.VisitorPassInput{
		"visit_date_out_of_range": buildPassInput(plate, 9),
		"invalid_request":         {Plate: plate, VisitDate: getMarchDate(10)},
		"repeat_without_days":     buildRepeatInput(10),
		"repeat_too_long":         buildRepeatInput(10 + 93),
	} {
		resident.Post("/visitor-passes", input).RequireProblem(http.StatusBadRequest, expectedCode)
	}
}

func TestCreatePassRefusesRegisteredPlate(t *testing.T) {
	server, resident := newServer(t)
	addVehicle(server.NewResident("102", "501"), plate)

	resident.Post("/visitor-passes", buildPassInput(plate, 10)).RequireProblem(http.StatusConflict, "plate_registered")
}

func TestRepeatedRequestCreatesOnePass(t *testing.T) {
	_, resident := newServer(t)
	createPass(resident, buildPassInput(plate, 10))

	resident.Post("/visitor-passes", buildPassInput(plate, 10)).RequireProblem(http.StatusConflict, "pass_exists")

	assert.Len(t, listPassPlates(resident, ""), 1)
}

func TestUpdatePassKeepsVisitDateThatHasPassed(t *testing.T) {
	server, resident := newServer(t)
	input := buildPassInput(plate, 10)
	pass := createPass(resident, input)
	server.SetTime(getMarchTime(11, 9))
	input.Nights = new(3)

	resident.Put(getPassPath(pass), input).RequireSuccess()

	assert.Equal(t, getMarchDate(13), reloadPass(resident, pass).LastDate)
}

func TestPassCannotBeChangedAfterArrival(t *testing.T) {
	server, resident := newServer(t)
	pass := createPass(resident, buildPassInput(plate, 10))
	newGate(server).recordEntry(getMarchTime(10, 11))

	resident.Put(getPassPath(pass), buildPassInput("48너2091", 10)).RequireProblem(http.StatusConflict, "pass_not_changeable")
	resident.Delete(getPassPath(pass)).RequireProblem(http.StatusConflict, "pass_not_changeable")
}

func TestPassIsHiddenFromOtherHouseholdsAndComplexes(t *testing.T) {
	server, resident := newServer(t)
	path, neighbour := getPassPath(createPass(resident, buildPassInput(plate, 10))), server.NewResident("102", "501")

	neighbour.Get(path).RequireNotFound()
	neighbour.Put(path, buildPassInput(plate, 11)).RequireNotFound()
	neighbour.Delete(path).RequireNotFound()
	server.NewComplex().NewGuard().Get(path).RequireNotFound()
}

func TestRepeatingPassIsValidOnlyOnItsWeekdays(t *testing.T) {
	server, resident := newServer(t)
	createPass(resident, buildRepeatInput(17))
	var validDays []int

	for day := 11; day <= 18; day++ {
		server.SetTime(getMarchTime(day, 0))
		if checkPlate(resident, plate).Result == api.PlateCheckResultVisitor {
			validDays = append(validDays, day)
		}
	}

	assert.Equal(t, []int{11, 16}, validDays)
}

func TestCancellingUsedRepeatingPassKeepsOnlyTheCurrentVisit(t *testing.T) {
	server, resident := newServer(t)
	pass := createPass(resident, buildRepeatInput(31))
	newGate(server).recordEntry(getMarchTime(11, 9))

	resident.Delete(getPassPath(pass)).RequireSuccess()

	assert.Equal(t, api.VisitorStatusInside, reloadPass(resident, pass).Status)
	assert.Equal(t, getMarchDate(11), reloadPass(resident, pass).LastDate)
}

func TestConcurrentPassesStopAtTheMonthlyLimit(t *testing.T) {
	server, resident := newServer(t)
	saveSettings(server, api.ParkingSettings{MonthlyPassLimit: new(3)})

	counts := testutil.CountConcurrentStatuses(8, func(index int) testutil.Response {
		return resident.Post("/visitor-passes", buildPassInput(fmt.Sprintf("12가345%d", index), 10))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusConflict: 5}, counts)
}

func TestCancelledPassReturnsToTheBalance(t *testing.T) {
	server, resident := newServer(t)
	saveSettings(server, api.ParkingSettings{MonthlyPassLimit: new(3)})
	createPass(resident, buildPassInput(plate, 10))

	resident.Delete(getPassPath(createPass(resident, buildPassInput(plate, 20)))).RequireSuccess()

	assert.Equal(t, &api.VisitorPassBalance{Limit: 3, Remaining: 2}, getSummary(resident).Balance)
}

func TestRepeatingPassCountsInEachOfItsMonths(t *testing.T) {
	server, resident := newServer(t)
	saveSettings(server, api.ParkingSettings{MonthlyPassLimit: new(1)})
	createPass(resident, buildRepeatInput(31+15))

	resident.Post("/visitor-passes", buildPassInput("48너2091", 31+5)).RequireProblem(http.StatusConflict, "pass_limit_reached")
}

func TestRecentVisitorsOmitPlatesWithUnexpiredPass(t *testing.T) {
	server, resident := newServer(t)
	createPass(resident, buildPassInput(plate, 10))
	createPass(resident, buildPassInput("48너2091", 10))
	createPass(resident, buildPassInput("48너2091", 20))

	server.SetTime(getMarchTime(15, 9))

	assert.Equal(t, []api.RecentVisitor{{Plate: plate, Nights: 1}}, getSummary(resident).RecentVisitors)
}

func TestPassCursorContinuesFromOpenToFinishedPasses(t *testing.T) {
	server, resident := newServer(t)
	createPass(resident, buildPassInput("48너2091", 20))
	server.Clock.Advance(time.Hour)
	createPass(resident, buildPassInput(plate, 10))
	server.SetTime(getMarchTime(15, 9))

	first := testutil.Decode[api.VisitorPassPage](resident.Get("/visitor-passes?limit=1"))

	assert.Equal(t, []string{plate}, listPassPlates(resident, "?cursor="+*first.NextCursor))
}

func TestPassCursorContinuesAmongFinishedPasses(t *testing.T) {
	server, resident := newServer(t)
	createPass(resident, buildPassInput("48너2091", 10))
	server.Clock.Advance(time.Hour)
	createPass(resident, buildPassInput(plate, 10))
	createPass(resident, buildPassInput("77허3456", 20))
	server.SetTime(getMarchTime(15, 9))

	first := testutil.Decode[api.VisitorPassPage](resident.Get("/visitor-passes?limit=2"))

	assert.Equal(t, []string{"48너2091"}, listPassPlates(resident, "?cursor="+*first.NextCursor))
}

func TestSummaryCountsOpenAndFinishedPasses(t *testing.T) {
	server, resident := newServer(t)
	createPass(resident, buildPassInput("48너2091", 10))
	createPass(resident, buildPassInput(plate, 15))
	createPass(resident, buildPassInput("77허3456", 20))

	newGate(server).recordExit(getMarchTime(15, 9))

	assert.Equal(t, map[string]int{"all": 3, "inside": 0, "scheduled": 1, "finished": 2, "overstay": 0}, getSummary(resident).Counts)
}

func TestAdmittingAnAnnouncedVisitorUsesTheHouseholdsPass(t *testing.T) {
	server, resident := newServer(t)
	pass := createPass(resident, buildPassInput(plate, 10))

	server.NewGuard().Post("/unannounced-visitors", api.UnannouncedVisitorInput{Plate: plate, Building: "101", Number: "1203", Nights: 1}).RequireSuccess()

	assert.Len(t, listPassPlates(resident, ""), 1)
	assert.Equal(t, api.VisitorStatusInside, reloadPass(resident, pass).Status)
}

func TestUnannouncedVisitorIsInsideAndNotifiesTheUnit(t *testing.T) {
	server, resident := newServer(t)
	input := api.UnannouncedVisitorInput{Plate: plate, Building: "101동", Number: "1203호", Nights: 1}

	server.NewGuard().Post("/unannounced-visitors", input).RequireSuccess()

	assert.Equal(t, []string{plate}, listPassPlates(resident, "?filter=inside"))
	assert.Equal(t, []string{"/parking"}, resident.ListNotificationLinks())
}

func TestUnannouncedVisitorIgnoresTheMonthlyLimit(t *testing.T) {
	server, resident := newServer(t)
	saveSettings(server, api.ParkingSettings{MonthlyPassLimit: new(1)})
	createPass(resident, buildPassInput("48너2091", 10))

	server.NewGuard().Post("/unannounced-visitors", api.UnannouncedVisitorInput{Plate: plate, Building: "101", Number: "1203", Nights: 1}).RequireSuccess()

	assert.Len(t, listPassPlates(resident, ""), 2)
}
