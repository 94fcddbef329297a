package auth_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

const replacementPassword = "replacement-password"

func requestResetCode(t *testing.T, server *testutil.Server, email string) api.PasswordResetInput {
	server.NewAnonymousClient().Post("/auth/password-reset", api.PasswordResetRequest{Email: email}).RequireSuccess()
	testutil.WaitUntil(t, "the reset mail is sent", func() bool { return len(server.Fakes.Mailer.GetRecords()) == 1 })
	code := regexp.MustCompile(`\d{8}`).FindString(server.Fakes.Mailer.GetRecords()[0].Body)
	return api.PasswordResetInput{Email: email, Code: code, NewPassword: replacementPassword}
}

func putReset(server *testutil.Server, input api.PasswordResetInput) testutil.Response {
	return server.NewAnonymousClient().Put("/auth/password-reset", input)
}

func TestChangePasswordRevokesOnlyOtherLoginSessions(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	user := server.NewUser()
	otherDevice := testutil.Decode[api.Tokens](postLogin(server, user.Email, testutil.Password))

	user.Put("/auth/password", api.PasswordChangeInput{CurrentPassword: testutil.Password, NewPassword: replacementPassword}).RequireSuccess()

	user.Get("/me").RequireSuccess()
	postRefresh(server, otherDevice).RequireProblem(http.StatusUnauthorized, "invalid_refresh_token")
}

func TestChangePasswordRequiresCurrentPassword(t *testing.T) {
	t.Parallel()
	input := api.PasswordChangeInput{CurrentPassword: "wrong", NewPassword: replacementPassword}

	testutil.NewServer(t).NewUser().Put("/auth/password", input).RequireProblem(http.StatusBadRequest, "wrong_password")
}

func TestResetReplacesPasswordAndRevokesLoginSessions(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	user := server.NewUser()

	putReset(server, requestResetCode(t, server, user.Email)).RequireSuccess()

	postLogin(server, user.Email, replacementPassword).RequireSuccess()
	user.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestResetCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	input := requestResetCode(t, server, server.NewUser().Email)
	putReset(server, input).RequireSuccess()

	putReset(server, input).RequireProblem(http.StatusBadRequest, "invalid_reset_code")
}

func TestResetCodeExpires(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	input := requestResetCode(t, server, server.NewUser().Email)

	server.Clock.Advance(15 * time.Minute)

	putReset(server, input).RequireProblem(http.StatusBadRequest, "invalid_reset_code")
}

func TestResetRequestSucceedsForUnknownEmail(t *testing.T) {
	t.Parallel()
	testutil.NewServer(t).NewAnonymousClient().Post("/auth/password-reset", api.PasswordResetRequest{Email: "nobody@example.test"}).RequireSuccess()
}

func TestResetGuessesAreRateLimited(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	guess := api.PasswordResetInput{Email: server.NewUser().Email, Code: "00000000", NewPassword: replacementPassword}
	for range 10 {
		putReset(server, guess).RequireProblem(http.StatusBadRequest, "invalid_reset_code")
	}

	putReset(server, guess).RequireProblem(http.StatusTooManyRequests, "rate_limited")
}
