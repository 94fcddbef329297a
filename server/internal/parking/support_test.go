package parking_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

const plate = "12가3456"

func TestMain(m *testing.M) { testutil.RunTests(m) }

// newServer returns a server at Wednesday 10 March, 10:00 in Seoul, and a resident of 101-1203.
func newServer(t *testing.T) (*testutil.Server, *testutil.Client) {
	t.Parallel()
	server := testutil.NewServer(t)
	return server, server.NewResident("101", "1203")
}

// getMarchTime returns an hour of March 2027 in Seoul, expressed in UTC.
func getMarchTime(day, hour int) time.Time {
	return time.Date(2027, time.March, day, hour, 0, 0, 0, testutil.Seoul).UTC()
}

func getMarchDate(day int) types.Date {
	return types.Date{Time: time.Date(2027, time.March, day, 0, 0, 0, 0, time.UTC)}
}

func saveSettings(server *testutil.Server, settings api.ParkingSettings) {
	settings.FeeTiers = append([]int{}, settings.FeeTiers...)
	server.NewManager().Put("/parking-settings", settings).RequireSuccess()
}

func addVehicle(resident *testutil.Client, plate string) api.Vehicle {
	return testutil.Decode[api.Vehicle](resident.Post("/vehicles", api.VehicleInput{Plate: plate}))
}

func getParking(resident *testutil.Client) api.HouseholdParking {
	return testutil.Decode[api.HouseholdParking](resident.Get("/vehicles"))
}

func buildPassInput(plate string, day int) api.VisitorPassInput {
	return api.VisitorPassInput{Plate: plate, VisitDate: getMarchDate(day), Nights: new(1)}
}

// buildRepeatInput repeats on Tuesdays and Thursdays from 10 March.
func buildRepeatInput(untilDay int) api.VisitorPassInput {
	return api.VisitorPassInput{Plate: plate, VisitDate: getMarchDate(10), Repeat: &api.VisitorRepeat{Weekdays: []int{2, 4}, Until: getMarchDate(untilDay)}}
}

func createPass(resident *testutil.Client, input api.VisitorPassInput) api.VisitorPass {
	return testutil.Decode[api.VisitorPass](resident.Post("/visitor-passes", input))
}

func getPassPath(pass api.VisitorPass) string { return "/visitor-passes/" + pass.ID.String() }

func reloadPass(client *testutil.Client, pass api.VisitorPass) api.VisitorPass {
	return testutil.Decode[api.VisitorPass](client.Get(getPassPath(pass)))
}

func listPassPlates(client *testutil.Client, query string) []string {
	page := testutil.Decode[api.VisitorPassPage](client.Get("/visitor-passes" + query))
	return convert.Slice(page.Items, func(pass api.VisitorPass) string { return pass.Plate })
}

func getSummary(client *testutil.Client) api.VisitorSummary {
	return testutil.Decode[api.VisitorSummary](client.Get("/visitor-summary"))
}

func checkPlate(client *testutil.Client, plate string) api.PlateCheck {
	return testutil.Decode[api.PlateCheck](client.Post("/plate-checks", api.PlateInput{Plate: plate}))
}

func listEventTimes(client *testutil.Client) []time.Time {
	page := testutil.Decode[api.GateEventPage](client.Get("/gate-events"))
	return convert.Slice(page.Items, func(event api.GateEvent) time.Time { return event.OccurredAt.UTC() })
}

func createCamera(manager *testutil.Client, direction api.GateDirection) api.GateCameraSecret {
	return testutil.Decode[api.GateCameraSecret](manager.Post("/gate-cameras", api.GateCameraInput{Name: "정문", Direction: direction}))
}

// gate is a pair of cameras.
type gate struct {
	server      *testutil.Server
	entry, exit *testutil.Client
}

func newGate(server *testutil.Server) gate {
	manager := server.NewManager()
	return gate{
		server: server,
		entry:  server.NewClientWithToken(createCamera(manager, api.GateDirectionEntry).Secret),
		exit:   server.NewClientWithToken(createCamera(manager, api.GateDirectionExit).Secret),
	}
}

// recordEntry moves the clock to instant and reports an entry of the test plate.
func (g gate) recordEntry(instant time.Time) { g.recordEvent(g.entry, instant) }

// recordExit moves the clock to instant and reports an exit of the test plate.
func (g gate) recordExit(instant time.Time) { g.recordEvent(g.exit, instant) }

func (g gate) recordEvent(camera *testutil.Client, instant time.Time) {
	g.server.SetTime(instant)
	camera.Post("/gate-events", api.CameraEventInput{EventID: uuid.NewString(), Plate: plate, OccurredAt: instant}).RequireSuccess()
}
