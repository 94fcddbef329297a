package testutil

import (
	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/retention"
)

// MoveOut ends the whole household of resident now. Like the other staff actions here, it adds a manager to the complex.
func (s *Server) MoveOut(resident *Client) {
	s.t.Helper()
	s.newManagerFor(resident).Post("/households/"+resident.HouseholdID.String()+"/move-out", api.MoveOutInput{}).RequireSuccess()
}

// EndMembership ends the membership of a resident or staff member now. A resident's household continues.
func (s *Server) EndMembership(member *Client) {
	s.t.Helper()
	manager := s.newManagerFor(member)
	if member.HouseholdID == uuid.Nil {
		manager.Delete("/staff/" + member.MembershipID.String()).RequireSuccess()
		return
	}
	manager.Post("/members/"+member.MembershipID.String()+"/move-out", api.MoveOutInput{}).RequireSuccess()
}

// TransferHousehold moves the household of resident to a unit without members, and updates HouseholdID and UnitID of resident.
func (s *Server) TransferHousehold(resident *Client, building, number string) {
	s.t.Helper()
	input := api.HouseholdTransferInput{Building: building, Number: number}
	s.newManagerFor(resident).Post("/households/"+resident.HouseholdID.String()+"/transfer", input).RequireSuccess()
	resident.HouseholdID = QueryValue[uuid.UUID](s, `SELECT household_id FROM memberships WHERE id = $1`, resident.MembershipID)
	resident.UnitID = QueryValue[uuid.UUID](s, `SELECT unit_id FROM memberships WHERE id = $1`, resident.MembershipID)
}

// DeleteAccount deletes the user's account. It fails for the only manager of a complex.
func (c *Client) DeleteAccount(deleteContent bool) {
	c.server.t.Helper()
	c.Post("/me/deletion", api.AccountDeletionInput{Password: Password, DeleteContent: deleteContent}).RequireSuccess()
}

// RunRetention runs the daily retention task at the time of the fake clock.
func (s *Server) RunRetention() {
	s.t.Helper()
	s.RunPeriodicTask(retention.TaskName)
}

func (s *Server) newManagerFor(member *Client) *Client {
	complexID := QueryValue[uuid.UUID](s, `SELECT complex_id FROM memberships WHERE id = $1`, member.MembershipID)
	return (&Complex{ComplexID: complexID, server: s}).NewManager()
}
