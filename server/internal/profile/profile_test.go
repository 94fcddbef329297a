package profile_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func getProfile(client *testutil.Client) api.Profile {
	return testutil.Decode[api.Profile](client.Get("/me"))
}

func setPhoto(client *testutil.Client) string {
	url := client.UploadPhoto()
	client.Put("/me/photo", api.ProfilePhotoInput{URL: url}).RequireSuccess()
	return url
}

// signInOnSecondDevice returns a client with its own login session.
func signInOnSecondDevice(server *testutil.Server, user *testutil.Client) *testutil.Client {
	input := api.LoginInput{Email: user.Email, Password: testutil.Password, DeviceName: new("Galaxy Tab")}
	return server.NewClientWithToken(testutil.Decode[api.Tokens](server.NewAnonymousClient().Post("/auth/login", input)).AccessToken)
}

func listLoginSessions(client *testutil.Client) []api.LoginSession {
	return testutil.Decode[api.LoginSessionList](client.Get("/me/login-sessions")).Items
}

func TestProfileOfResidentHasUnitAndFloor(t *testing.T) {
	t.Parallel()

	membership := getProfile(testutil.NewServer(t).NewResident("101", "1203")).Membership

	assert.Equal(t, &api.UnitAddress{Building: "101", Number: "1203"}, membership.Unit)
	assert.Equal(t, new(12), membership.Floor)
}

func TestProfileOfStaffHasNoUnit(t *testing.T) {
	t.Parallel()

	assert.Nil(t, getProfile(testutil.NewServer(t).NewGuard()).Membership.Unit)
}

func TestUpdateProfileTrimsNickname(t *testing.T) {
	t.Parallel()
	user := testutil.NewServer(t).NewUser()

	user.Patch("/me", api.ProfileInput{Nickname: new(" 솔이네 ")}).RequireSuccess()

	assert.Equal(t, "솔이네", getProfile(user).Nickname)
}

func TestUpdateProfileRejectsBlankNickname(t *testing.T) {
	t.Parallel()

	testutil.NewServer(t).NewUser().Patch("/me", api.ProfileInput{Nickname: new(" ")}).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestProfilePhotoIsVisibleOnlyInOwnComplex(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	url := setPhoto(server.NewResident("101", "1203"))

	server.NewResident("102", "101").Get(url).RequireSuccess()
	server.NewComplex().NewResident("102", "101").Get(url).RequireNotFound()
}

func TestProfilePhotoRejectsUploadOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	user := server.NewUser()

	user.Put("/me/photo", api.ProfilePhotoInput{URL: server.NewUser().UploadPhoto()}).RequireProblem(http.StatusBadRequest, "invalid_attachment")

	assert.Nil(t, getProfile(user).PhotoURL)
}

func TestRemoveProfilePhotoClearsURL(t *testing.T) {
	t.Parallel()
	user := testutil.NewServer(t).NewUser()
	url := setPhoto(user)
	require.Equal(t, &url, getProfile(user).PhotoURL)

	user.Delete("/me/photo").RequireSuccess()

	assert.Nil(t, getProfile(user).PhotoURL)
}

func TestAccountDeletionRemovesProfilePhoto(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	url := setPhoto(resident)

	resident.DeleteAccount(false)

	server.NewResident("102", "101").Get(url).RequireNotFound()
}

func TestRemoteSignOutEndsOnlyThatDevice(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	phone := server.NewResident("101", "1203")
	tablet := signInOnSecondDevice(server, phone)
	socket := tablet.OpenSocket()

	phone.Delete("/me/login-sessions/" + listLoginSessions(phone)[1].ID.String()).RequireSuccess()

	socket.RequireAccessClosed()
	tablet.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	assert.True(t, listLoginSessions(phone)[0].Current)
}

func TestRemoteSignOutHidesAnotherUsersDevice(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	server.NewUser().Delete("/me/login-sessions/" + server.NewUser().LoginSessionID.String()).RequireNotFound()
}
