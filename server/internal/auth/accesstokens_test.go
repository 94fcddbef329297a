package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"madang/server/internal/auth"
	"madang/server/internal/testutil"
)

func TestUnusedAccessTokenExpires(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	client := server.NewClientWithToken(logInNewUser(server).AccessToken)

	server.Clock.Advance(15 * time.Minute)

	client.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestCachedAccessTokenExpires(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	client := server.NewClientWithToken(logInNewUser(server).AccessToken)
	client.Get("/me").RequireSuccess()

	server.Clock.Advance(15 * time.Minute)

	client.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestTokenWithCachedClaimsAndAnotherSignatureIsRefused(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	user := server.NewUser()
	user.Get("/me").RequireSuccess()

	token, err := auth.SignAccessToken("another-secret", server.Clock.Now(), user.UserID, user.LoginSessionID)
	require.NoError(t, err)

	server.NewClientWithToken(token).Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}
