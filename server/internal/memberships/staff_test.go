package memberships_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func inviteStaff(manager *testutil.Client, role api.StaffRole) string {
	return testutil.Decode[api.IssuedStaffInvitation](manager.Post("/staff-invitations", api.StaffInvitationInput{Role: role})).Code
}

func getStaff(manager *testutil.Client) api.StaffOverview {
	return testutil.Decode[api.StaffOverview](manager.Get("/staff"))
}

func TestStaffCodeGrantsItsRole(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()

	for role, expected := range map[api.StaffRole]api.Access{api.StaffRoleGuard: api.AccessGuard, api.StaffRoleManager: api.AccessManager} {
		user := server.NewUser()
		redeemCode(user, inviteStaff(manager, role)).RequireSuccess()

		assert.Equal(t, expected, getProfile(user).Access)
	}
}

func TestStaffCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code := inviteStaff(server.NewManager(), api.StaffRoleGuard)

	redeemCode(server.NewUser(), code).RequireSuccess()

	requireInvalidCode(server, code)
}

func TestStaffCodeExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code := inviteStaff(server.NewManager(), api.StaffRoleGuard)

	server.SetTime(testutil.StartTime.AddDate(0, 0, 7))

	requireInvalidCode(server, code)
}

func TestRevokedStaffCodeIsInvalid(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	code := inviteStaff(manager, api.StaffRoleGuard)

	manager.Delete("/staff-invitations/" + getStaff(manager).Invitations[0].ID.String()).RequireSuccess()

	requireInvalidCode(server, code)
}

func TestRemovingManagerRevokesTheirCodes(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	code := inviteStaff(manager, api.StaffRoleManager)

	server.EndMembership(manager)

	requireInvalidCode(server, code)
}

func TestStaffOperationsHideAnotherComplex(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, otherManager := server.NewManager(), server.NewComplex().NewManager()
	inviteStaff(manager, api.StaffRoleGuard)

	otherManager.Delete("/staff-invitations/" + getStaff(manager).Invitations[0].ID.String()).RequireNotFound()

	assert.Len(t, getStaff(otherManager).Members, 1)
	assert.Empty(t, getStaff(otherManager).Invitations)
}

func TestAuditLogNamesWhoUsedStaffCode(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code := inviteStaff(server.NewManager(), api.StaffRoleGuard)

	redeemCode(server.NewUser(), code).RequireSuccess()

	assert.Equal(t, "김새봄", testutil.QueryValue[string](server, `SELECT actor_name FROM audit_entries WHERE action = 'guard_joined'`))
}
