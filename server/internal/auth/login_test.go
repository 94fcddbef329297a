package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func buildSignUp(email, password string) api.SignUpInput {
	return api.SignUpInput{Email: email, Password: password, Nickname: "솔이네", TermsAccepted: true, AgeConfirmed: true}
}

func postLogin(server *testutil.Server, email, password string) testutil.Response {
	return server.NewAnonymousClient().Post("/auth/login", api.LoginInput{Email: email, Password: password})
}

func postRefresh(server *testutil.Server, tokens api.Tokens) testutil.Response {
	return server.NewAnonymousClient().Post("/auth/refresh", api.RefreshInput{RefreshToken: tokens.RefreshToken})
}

func logInNewUser(server *testutil.Server) api.Tokens {
	return testutil.Decode[api.Tokens](postLogin(server, server.NewUser().Email, testutil.Password))
}

func TestLoginIgnoresEmailCase(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.NewAnonymousClient().Post("/auth/signup", buildSignUp("Sol@Example.test", testutil.Password)).RequireSuccess()

	tokens := testutil.Decode[api.Tokens](postLogin(server, " SOL@example.test ", testutil.Password))

	assert.Equal(t, "sol@example.test", testutil.Decode[api.Profile](server.NewClientWithToken(tokens.AccessToken).Get("/me")).Email)
}

func TestSignUpRejectsTakenEmail(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	input := buildSignUp(strings.ToUpper(server.NewUser().Email), testutil.Password)

	server.NewAnonymousClient().Post("/auth/signup", input).RequireProblem(http.StatusBadRequest, "email_taken")
}

func TestSignUpRequiresAcceptedTerms(t *testing.T) {
	t.Parallel()
	input := buildSignUp("sol@example.test", testutil.Password)
	input.TermsAccepted = false

	testutil.NewServer(t).NewAnonymousClient().Post("/auth/signup", input).RequireProblem(http.StatusBadRequest, "consent_required")
}

func TestSignUpRejectsPasswordOver72Bytes(t *testing.T) {
	t.Parallel()
	input := buildSignUp("sol@example.test", strings.Repeat("가", 25))

	testutil.NewServer(t).NewAnonymousClient().Post("/auth/signup", input).RequireProblem(http.StatusBadRequest, "password_too_long")
}

func TestLoginRejectsSuffixAfter72Bytes(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	password := strings.Repeat("가", 24)
	server.NewAnonymousClient().Post("/auth/signup", buildSignUp("sol@example.test", password)).RequireSuccess()

	postLogin(server, "sol@example.test", password+"나").RequireProblem(http.StatusUnauthorized, "invalid_credentials")
}

func TestValidationErrorOmitsRejectedPassword(t *testing.T) {
	t.Parallel()
	response := testutil.NewServer(t).NewAnonymousClient().Post("/auth/signup", buildSignUp("sol@example.test", "s3cr3t"))

	problem := response.RequireProblem(http.StatusBadRequest, "invalid_request")

	assert.Equal(t, []api.FieldError{{Field: "password", Code: "minLength"}}, *problem.Errors)
	assert.NotContains(t, string(response.Body), "s3cr3t")
}

func TestLoginAnswersUnknownEmailLikeWrongPassword(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	assert.Equal(t, postLogin(server, server.NewUser().Email, "wrong").Body, postLogin(server, "nobody@example.test", "wrong").Body)
}

func TestLoginIsRateLimitedUntilWindowEnds(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	email := server.NewUser().Email
	for range 10 {
		postLogin(server, email, "wrong").RequireProblem(http.StatusUnauthorized, "invalid_credentials")
	}

	postLogin(server, email, testutil.Password).RequireProblem(http.StatusTooManyRequests, "rate_limited")
	server.Clock.Advance(15 * time.Minute)
	postLogin(server, email, testutil.Password).RequireSuccess()
}

func TestLoginThatOverlapsPasswordChangeIsRefused(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	user := server.NewUser()
	passwordChange, err := server.Services.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = passwordChange.Rollback(t.Context()) }()
	_, err = passwordChange.Exec(t.Context(), `UPDATE users SET password_hash = 'changed' WHERE id = $1`, user.UserID)
	require.NoError(t, err)

	responses := make(chan testutil.Response, 1)
	go func() { responses <- postLogin(server, user.Email, testutil.Password) }()
	testutil.WaitUntil(t, "the login has answered or waits for the row lock", func() bool {
		return len(responses) > 0 || testutil.QueryValue[bool](server,
			`SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')`)
	})
	require.NoError(t, passwordChange.Commit(t.Context()))

	(<-responses).RequireProblem(http.StatusUnauthorized, "invalid_credentials")
}

func TestLogoutRevokesAccessTokenAtOnce(t *testing.T) {
	t.Parallel()
	user := testutil.NewServer(t).NewUser()

	user.Post("/auth/logout", nil).RequireSuccess()

	user.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestPromptRefreshRetryReturnsSameSuccessor(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	original := logInNewUser(server)
	successor := testutil.Decode[api.Tokens](postRefresh(server, original))

	server.Clock.Advance(30 * time.Second)

	assert.NotEqual(t, original.RefreshToken, successor.RefreshToken)
	assert.Equal(t, successor.RefreshToken, testutil.Decode[api.Tokens](postRefresh(server, original)).RefreshToken)
}

func TestLateRefreshReuseRevokesLoginSession(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	original := logInNewUser(server)
	successor := testutil.Decode[api.Tokens](postRefresh(server, original))

	server.Clock.Advance(61 * time.Second)
	postRefresh(server, original).RequireProblem(http.StatusUnauthorized, "invalid_refresh_token")

	postRefresh(server, successor).RequireProblem(http.StatusUnauthorized, "invalid_refresh_token")
}

func TestRefreshReuseAfterSuccessorWasUsedRevokesLoginSession(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	original := logInNewUser(server)
	latest := testutil.Decode[api.Tokens](postRefresh(server, testutil.Decode[api.Tokens](postRefresh(server, original))))

	postRefresh(server, original).RequireProblem(http.StatusUnauthorized, "invalid_refresh_token")

	server.NewClientWithToken(latest.AccessToken).Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}
