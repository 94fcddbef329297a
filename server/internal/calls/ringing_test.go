package calls_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func buildHouseholdInput(building, number string) api.CallInput {
	return api.CallInput{ID: uuid.New(), Video: true, Building: &building, Number: &number}
}

// callOffice returns the path of the new call.
func callOffice(resident *testutil.Client) string {
	return "/calls/" + testutil.Decode[api.CallSetup](resident.Post("/calls", api.CallInput{ID: uuid.New()})).Call.ID.String()
}

// callHousehold calls unit 101-101 and returns the path of the new call.
func callHousehold(caller *testutil.Client) string {
	return "/calls/" + testutil.Decode[api.CallSetup](caller.Post("/calls", buildHouseholdInput("101", "101"))).Call.ID.String()
}

func isRinging(client *testutil.Client) bool {
	return testutil.Decode[api.IncomingCall](client.Get("/incoming-call")).Call != nil
}

func getStatus(party *testutil.Client, path string) api.CallStatus {
	return testutil.Decode[api.Call](party.Post(path+"/heartbeat", nil)).Status
}

func listCalls(client *testutil.Client) []api.Call {
	return testutil.Decode[api.CallPage](client.Get("/calls")).Items
}

func TestOfficeCallRingsManagersInOfficeHoursAndGuardsOtherwise(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		offset time.Duration
		isOpen bool
	}{"Wednesday 17:59": {8*time.Hour - time.Minute, true}, "Wednesday 18:00": {8 * time.Hour, false}, "Saturday 10:00": {72 * time.Hour, false}} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testutil.NewServer(t)
			manager, guard, resident := server.NewManager(), server.NewGuard(), server.NewResident("101", "101")
			server.Clock.Advance(testCase.offset)

			callOffice(resident)

			assert.Equal(t, testCase.isOpen, isRinging(manager))
			assert.Equal(t, !testCase.isOpen, isRinging(guard))
			assert.Equal(t, testCase.isOpen, testutil.Decode[api.CallAvailability](resident.Get("/call-availability")).IsOfficeOpen)
		})
	}
}

func TestHouseholdCallRingsOnlyItsVerifiedMembers(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	first, second, neighbour := server.NewResident("101", "101"), server.NewResident("101", "101"), server.NewResident("101", "102")
	applicant, otherComplex := server.NewApplicant("101", "101"), server.NewComplex().NewResident("101", "101")

	path := callHousehold(server.NewGuard())

	assert.Equal(t, []bool{true, true, false, false}, []bool{isRinging(first), isRinging(second), isRinging(neighbour), isRinging(otherComplex)})
	assert.Equal(t, []string{path}, first.ListNotificationLinks())
	assert.Empty(t, applicant.ListNotificationLinks())
}

func TestCallWithoutRecipientIsRefused(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()

	manager.Post("/calls", buildHouseholdInput("101", "101")).RequireProblem(http.StatusConflict, "call_no_recipient")
}

func TestResidentCannotCallHousehold(t *testing.T) {
	t.Parallel()
	resident := testutil.NewServer(t).NewResident("101", "102")

	resident.Post("/calls", buildHouseholdInput("101", "101")).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestRepeatedStartRingsOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, resident, input := server.NewManager(), server.NewResident("101", "101"), buildHouseholdInput("101", "101")
	manager.Post("/calls", input).RequireSuccess()

	setup := testutil.Decode[api.CallSetup](manager.Post("/calls", input))

	assert.Equal(t, api.CallStatusRinging, setup.Call.Status)
	assert.Len(t, resident.ListNotificationLinks(), 1)
}

func TestOneOfSimultaneousAcceptsConnects(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	managers := []*testutil.Client{server.NewManager(), server.NewManager(), server.NewManager(), server.NewManager()}
	path := callOffice(server.NewResident("101", "101"))

	statuses := make([]int, len(managers))
	var group sync.WaitGroup
	for index, manager := range managers {
		group.Go(func() { statuses[index] = manager.Post(path+"/accept", nil).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict, http.StatusConflict}, statuses)
}

func TestAcceptStopsTheOtherPhones(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	first, second := server.NewManager(), server.NewManager()
	path := callOffice(server.NewResident("101", "101"))
	socket := second.OpenSocket()

	first.Post(path+"/accept", nil).RequireSuccess()

	socket.WaitForEvent("calls")
	assert.False(t, isRinging(second))
	assert.Empty(t, second.ListNotificationLinks())
}

func TestCallIsDeclinedOnlyWhenEveryoneDeclines(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	first, second, resident := server.NewManager(), server.NewManager(), server.NewResident("101", "101")
	path := callOffice(resident)
	first.Post(path+"/decline", nil).RequireSuccess()
	require.Equal(t, api.CallStatusRinging, getStatus(resident, path))

	second.Post(path+"/decline", nil).RequireSuccess()

	assert.Equal(t, api.CallStatusDeclined, getStatus(resident, path))
	assert.Empty(t, first.ListNotificationLinks())
	assert.Empty(t, resident.ListNotificationLinks())
}

func TestCallToEngagedUserIsBusyAndMissed(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, secondCaller := server.NewManager(), server.NewResident("101", "102")
	manager.Post(callOffice(server.NewResident("101", "101"))+"/accept", nil).RequireSuccess()

	path := callOffice(secondCaller)

	assert.Equal(t, api.CallStatusBusy, getStatus(secondCaller, path))
	assert.Equal(t, []string{"/calls"}, manager.ListNotificationLinks())
}

func TestRingingUserCannotStartCall(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "101")
	callHousehold(server.NewManager())

	resident.Post("/calls", api.CallInput{ID: uuid.New()}).RequireProblem(http.StatusConflict, "call_in_progress")
}

func TestCallRingingFor45SecondsBecomesMissed(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "101")
	callHousehold(server.NewManager())
	server.Clock.Advance(44 * time.Second)
	server.RunDueTasks()
	require.True(t, isRinging(resident))

	server.Clock.Advance(time.Second)
	server.RunDueTasks()

	call := listCalls(resident)[0]
	assert.Equal(t, api.CallStatusUnanswered, call.Status)
	assert.Equal(t, api.CallInvolvementMissed, call.Involvement)
	assert.Equal(t, []string{"/calls"}, resident.ListNotificationLinks())
}

func TestTimedOutCallCannotBeAcceptedBeforeTheTaskRuns(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "101")
	path := callHousehold(server.NewManager())

	server.Clock.Advance(45 * time.Second)

	assert.False(t, isRinging(resident))
	resident.Post(path+"/accept", nil).RequireProblem(http.StatusConflict, "call_not_ringing")
}
