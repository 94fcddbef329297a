package app_test

import (
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/auth"
	"madang/server/internal/platform/principal"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

var pathParameterPattern = regexp.MustCompile(`\{[^}]+\}`)

var clientFactories = map[principal.Access]func(*testing.T, *testutil.Server) *testutil.Client{
	principal.Public:    func(_ *testing.T, s *testutil.Server) *testutil.Client { return s.NewAnonymousClient() },
	principal.User:      func(_ *testing.T, s *testutil.Server) *testutil.Client { return s.NewUser() },
	principal.Applicant: func(_ *testing.T, s *testutil.Server) *testutil.Client { return s.NewApplicant("101", "1203") },
	principal.Incoming: func(_ *testing.T, s *testutil.Server) *testutil.Client {
		return s.NewComplex().NewIncomingResident("101", "1203")
	},
	principal.Resident: func(_ *testing.T, s *testutil.Server) *testutil.Client { return s.NewResident("101", "1203") },
	principal.Guard:    func(_ *testing.T, s *testutil.Server) *testutil.Client { return s.NewGuard() },
	principal.Manager:  func(_ *testing.T, s *testutil.Server) *testutil.Client { return s.NewManager() },
	principal.Device:   newDeviceClient,
}

func newDeviceClient(t *testing.T, server *testutil.Server) *testutil.Client {
	var deviceSecret string
	require.NoError(t, server.Services.RunTransaction(t.Context(), func(tx pgx.Tx) (err error) {
		_, deviceSecret, err = auth.CreateDeviceCredential(t.Context(), tx, server.ComplexID)
		return err
	}))
	return server.NewClientWithToken(deviceSecret)
}

func TestEveryOperationAdmitsExactlyItsAccessList(t *testing.T) {
	t.Parallel()
	for access, newClient := range clientFactories {
		t.Run(string(access), func(t *testing.T) {
			t.Parallel()
			server := testutil.NewServer(t)
			client := newClient(t, server)
			for name, operation := range testutil.LoadOperations(t) {
				isListed := slices.Contains(operation.Access, access) || slices.Contains(operation.Access, principal.Public) ||
					client.UserID != uuid.Nil && slices.Contains(operation.Access, principal.User)

				response := client.SendJSON(operation.Route.Method, pathParameterPattern.ReplaceAllString(operation.Route.Path, uuid.NewString()), nil)

				isRefused := response.Status == http.StatusUnauthorized || response.Status == http.StatusForbidden
				// A device passes the access list and can still be of the wrong kind for the operation.
				if access != principal.Device || !isListed {
					assert.Equal(t, !isListed, isRefused, "%s answered %d: %s", name, response.Status, response.Body)
				}
				assert.NotEqual(t, http.StatusInternalServerError, response.Status, name)
				// A write without a body can end the caller's own session or membership.
				if response.Status < http.StatusMultipleChoices && operation.Route.Method != http.MethodGet {
					client = newClient(t, server)
				}
			}
		})
	}
}

func TestForbiddenCodeSeparatesUnverifiedMemberFromWrongRole(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	server.NewApplicant("101", "1203").Get("/home").RequireProblem(http.StatusForbidden, "verification_required")
	server.NewResident("101", "1203").Post("/notices", nil).RequireProblem(http.StatusForbidden, "wrong_role")
}
