package accountdeletion_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func TestDeleteAccountRemovesProfileMembershipsAndSessions(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")

	resident.DeleteAccount(false)

	resident.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	assert.Zero(t, testutil.QueryValue[int](server, `
		SELECT (SELECT count(*) FROM users) + (SELECT count(*) FROM memberships) + (SELECT count(*) FROM login_sessions)`))
}

func TestDeleteAccountClosesOpenSocket(t *testing.T) {
	t.Parallel()
	applicant := testutil.NewServer(t).NewApplicant("101", "1203")
	socket := applicant.OpenSocket()

	applicant.DeleteAccount(false)

	socket.RequireAccessClosed()
}

func TestDeleteAccountRejectsWrongPassword(t *testing.T) {
	t.Parallel()
	resident := testutil.NewServer(t).NewResident("101", "1203")

	resident.Post("/me/deletion", api.AccountDeletionInput{Password: "incorrect"}).RequireProblem(http.StatusBadRequest, "wrong_password")

	resident.Get("/me").RequireSuccess()
}

func TestDeleteAccountRejectsLastManager(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()

	manager.Post("/me/deletion", api.AccountDeletionInput{Password: testutil.Password}).RequireProblem(http.StatusConflict, "last_manager")
}

func TestDeleteAccountAcceptsManagerAfterHandover(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	server.NewManager()

	manager.DeleteAccount(false)

	manager.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestDeleteAccountPassesContentChoiceToHooks(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident, hooks := server.NewResident("101", "1203"), server.Services.Hooks
	received := make(chan backend.DeletedAccount, 1)
	hooks.AccountDeletion = append(hooks.AccountDeletion, func(_ context.Context, _ pgx.Tx, account backend.DeletedAccount) error {
		received <- account
		return nil
	})

	resident.DeleteAccount(true)

	assert.Equal(t, backend.DeletedAccount{UserID: resident.UserID, DeleteContent: true}, <-received)
}
