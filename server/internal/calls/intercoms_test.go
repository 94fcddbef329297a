package calls_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

// newIntercom returns the client of an intercom at building 101, and the path of its secret.
func newIntercom(server *testutil.Server) (intercom *testutil.Client, secretPath string) {
	secretPath = "/intercoms/" + server.NewDoorDevice("intercom", "101").ID.String() + "/secret"
	return server.NewClientWithToken(testutil.Decode[api.IntercomSecret](server.NewManager().Post(secretPath, nil)).Secret), secretPath
}

func TestAnswerReachesIntercomSocket(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	intercom, _ := newIntercom(server)
	resident, socket := server.NewResident("101", "101"), intercom.OpenSocket()
	path := callHousehold(intercom)
	resident.Post(path+"/accept", nil).RequireSuccess()

	resident.Post(path+"/signals", api.CallSignal{Type: api.CallSignalTypeAnswer, Negotiation: 1, Sdp: new("v=0")}).RequireSuccess()

	assert.Contains(t, string(socket.WaitForEvent("call-signal").Data), `"answer"`)
}

func TestCalleeOpensIntercomDoorAndItIsLogged(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	intercom, _ := newIntercom(server)
	resident := server.NewResident("101", "101")
	path := callHousehold(intercom)
	resident.Post(path+"/accept", nil).RequireSuccess()

	opening := testutil.Decode[api.DoorOpening](resident.Post(path+"/open-door", nil))

	assert.Equal(t, api.DoorOpenResultOpened, opening.Result)
	assert.Equal(t, api.AccessMethodIntercom, testutil.Decode[api.AccessLogPage](resident.Get("/me/access-log")).Items[0].Method)
}

func TestOnlyCalleeOfActiveCallOpensDoor(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	intercom, _ := newIntercom(server)
	resident, housemate := server.NewResident("101", "101"), server.NewResident("101", "101")
	path := callHousehold(intercom)

	resident.Post(path+"/open-door", nil).RequireNotFound()
	resident.Post(path+"/accept", nil).RequireSuccess()
	housemate.Post(path+"/open-door", nil).RequireNotFound()
	server.NewResident("101", "102").Post(path+"/open-door", nil).RequireNotFound()
	intercom.Post(path+"/end", api.CallEndInput{}).RequireSuccess()
	resident.Post(path+"/open-door", nil).RequireProblem(http.StatusConflict, "call_not_active")

	assert.Empty(t, server.Fakes.Entry.Doors.GetRecords())
}

func TestOfficeCallHasNoDoor(t *testing.T) {
	t.Parallel()
	_, resident, path := connectCall(testutil.NewServer(t))

	resident.Post(path+"/open-door", nil).RequireNotFound()
}

func TestIntercomCannotCallAnotherBuilding(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	intercom, _ := newIntercom(server)
	server.NewResident("102", "101")

	intercom.Post("/calls", buildHouseholdInput("102", "101")).RequireProblem(http.StatusBadRequest, "unknown_unit")
}

func TestDisabledIntercomCannotCall(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	intercom, _ := newIntercom(server)

	server.ExecuteSQL(`UPDATE doors SET enabled = false`)

	intercom.Post("/calls", buildHouseholdInput("101", "101")).RequireProblem(http.StatusForbidden, "wrong_role")
}

func TestReplacedOrRevokedSecretIsRefused(t *testing.T) {
	t.Parallel()
	for _, method := range []string{http.MethodPost, http.MethodDelete} {
		t.Run(method, func(t *testing.T) {
			t.Parallel()
			server := testutil.NewServer(t)
			intercom, secretPath := newIntercom(server)

			server.NewManager().SendJSON(method, secretPath, nil).RequireSuccess()

			intercom.Post("/calls", buildHouseholdInput("101", "101")).RequireProblem(http.StatusUnauthorized, "unauthenticated")
		})
	}
}

func TestIntercomOfAnotherComplexIsNotFound(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	_, secretPath := newIntercom(server)
	otherManager := server.NewComplex().NewManager()

	otherManager.Post(secretPath, nil).RequireNotFound()
	otherManager.Delete(secretPath).RequireNotFound()
	assert.Empty(t, testutil.Decode[api.IntercomList](otherManager.Get("/intercoms")).Items)
}
