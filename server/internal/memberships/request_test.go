package memberships_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func buildRequest(server *testutil.Server, building, number string) api.MembershipRequest {
	return api.MembershipRequest{ComplexID: server.ComplexID, Building: building, Number: number, Name: "김새봄", Phone: "010-0000-0001"}
}

func getProfile(client *testutil.Client) api.Profile {
	return testutil.Decode[api.Profile](client.Get("/me"))
}

func getHousehold(client *testutil.Client) api.UnitHousehold {
	return testutil.Decode[api.OwnHousehold](client.Get("/me/household")).Household
}

func buildMemberPath(member *testutil.Client, action string) string {
	return "/members/" + member.MembershipID.String() + action
}

// submitRequest returns a new user whose request is pending.
func submitRequest(server *testutil.Server, request api.MembershipRequest) *testutil.Client {
	user := server.NewUser()
	user.Post("/me/membership", request).RequireSuccess()
	user.MembershipID = getProfile(user).Membership.ID
	return user
}

func TestRequestMembershipAcceptsAddressAsTyped(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	profile := getProfile(submitRequest(server, buildRequest(server, "제101동", "0202호")))

	assert.Equal(t, api.MembershipStatusPending, profile.Membership.Status)
	assert.Equal(t, &api.UnitAddress{Building: "101", Number: "202"}, profile.Membership.Unit)
}

func TestRequestMembershipRejectsUnknownUnit(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	server.NewUser().Post("/me/membership", buildRequest(server, "101", "9901")).RequireProblem(http.StatusBadRequest, "unknown_unit")
}

func TestRequestMembershipRejectsSecondMembership(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	response := server.NewResident("101", "1203").Post("/me/membership", buildRequest(server, "102", "101"))

	response.RequireProblem(http.StatusConflict, "membership_exists")
}

func TestRequestMembershipRejectsMoveInMonthOverOneYearAhead(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	request := buildRequest(server, "101", "1203")
	request.MoveInMonth = new("2028-04")

	server.NewUser().Post("/me/membership", request).RequireProblem(http.StatusBadRequest, "invalid_move_in_month")
}

func TestRequestMembershipReplacesRejectedRequest(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	applicant := server.NewApplicant("101", "1203")
	server.NewManager().Post(buildMemberPath(applicant, "/rejection"), api.ReasonInput{Reason: "명부에 없어요"}).RequireSuccess()

	applicant.Post("/me/membership", buildRequest(server, "101", "1202")).RequireSuccess()

	assert.Equal(t, api.MembershipStatusPending, getProfile(applicant).Membership.Status)
}

func TestRequestMembershipWorksBeforeLateMoveOutTask(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	server.NewManager().Post(buildMemberPath(resident, "/move-out"), api.MoveOutInput{Date: buildDate(1)}).RequireSuccess()
	server.Clock.Advance(24 * time.Hour)

	resident.Post("/me/membership", buildRequest(server, "102", "101")).RequireSuccess()

	assert.Equal(t, api.AccessApplicant, getProfile(resident).Access)
}

func TestCancelRequestRemovesMembership(t *testing.T) {
	t.Parallel()
	applicant := testutil.NewServer(t).NewApplicant("101", "1203")

	applicant.Delete("/me/membership").RequireSuccess()

	assert.Nil(t, getProfile(applicant).Membership)
}

func TestRejectionShowsReasonToApplicant(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	applicant := server.NewApplicant("101", "1203")

	server.NewManager().Post(buildMemberPath(applicant, "/rejection"), api.ReasonInput{Reason: "명부에 없어요"}).RequireSuccess()

	assert.Equal(t, new("명부에 없어요"), getProfile(applicant).Membership.RejectionReason)
}

func TestRetentionDeletesRejectedRequestAfter30Days(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	manager.Post(buildMemberPath(server.NewApplicant("101", "101"), "/rejection"), api.ReasonInput{Reason: "older"}).RequireSuccess()
	server.Clock.Advance(24 * time.Hour)
	manager.Post(buildMemberPath(server.NewApplicant("101", "102"), "/rejection"), api.ReasonInput{Reason: "newer"}).RequireSuccess()
	server.SetTime(testutil.StartTime.AddDate(0, 0, 30))

	server.RunRetention()

	assert.Equal(t, []string{"newer"}, testutil.QueryValue[[]string](server, `SELECT array_agg(rejection_reason) FROM memberships WHERE status = 'rejected'`))
}

func TestRetentionDeletesMembershipFiveYearsAfterItsEnd(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	older, newer := server.NewResident("101", "101"), server.NewResident("101", "102")
	server.MoveOut(older)
	server.Clock.Advance(24 * time.Hour)
	server.MoveOut(newer)
	server.SetTime(testutil.StartTime.AddDate(5, 0, 0))

	server.RunRetention()

	assert.Equal(t, newer.UserID.String(), testutil.QueryValue[string](server, `SELECT string_agg(user_id::text, ',') FROM memberships WHERE status = 'left'`))
}

func TestDeletingApplicantAccountUpdatesManagersQueue(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	applicant, socket := server.NewApplicant("101", "1203"), server.NewManager().OpenSocket()

	applicant.DeleteAccount(false)

	assert.Equal(t, "members", socket.WaitForEvent("members").Topic)
}
