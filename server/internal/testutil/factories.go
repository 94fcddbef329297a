package testutil

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"madang/server/internal/auth"
	"madang/server/internal/complexes"
	"madang/server/internal/units"
)

// Password is the password of every account from a factory.
const Password = "correct-horse-9"

// Complex has buildings 101 and 102, floors 1 to 12 and line numbers 01 to 03.
type Complex struct {
	ComplexID uuid.UUID
	server    *Server
}

// NewComplex creates another complex with the same units as the first.
func (s *Server) NewComplex() *Complex {
	created, ctx := &Complex{server: s}, s.t.Context()
	err := s.Services.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		created.ComplexID, err = complexes.Create(ctx, tx, s.Clock.Now(), complexes.Definition{
			Name: "푸른숲 Park", Address: "서울 " + uuid.NewString(), Latitude: 37.5465, Longitude: 127.0145, Timezone: "Asia/Seoul",
		})
		if err == nil {
			_, err = units.Generate(ctx, tx, created.ComplexID, units.Grid{Buildings: []string{"101", "102"}, FloorCount: 12, LineCount: 3})
		}
		return err
	})
	require.NoError(s.t, err)
	return created
}

// NewAnonymousClient returns a client without a token.
func (s *Server) NewAnonymousClient() *Client { return &Client{server: s} }

// NewClientWithToken returns a client that sends a fixed bearer token, such as a device secret.
func (s *Server) NewClientWithToken(token string) *Client { return &Client{server: s, token: token} }

// NewUser returns a signed-in account without a membership.
func (s *Server) NewUser() *Client {
	email := uuid.NewString() + "@example.test"
	passwordHash, err := auth.HashPassword(Password, "password", s.Services.Config.PasswordCost)
	require.NoError(s.t, err)
	userID := QueryValue[uuid.UUID](s, `
		INSERT INTO users (email, password_hash, nickname, terms_version, created_at) VALUES ($1, $2, $3, 'test', $4) RETURNING id`,
		email, passwordHash, "이웃 "+email[:4], s.Clock.Now())
	client := s.NewClientForUser(userID)
	client.Email = email
	return client
}

// NewClientForUser signs an existing account in.
func (s *Server) NewClientForUser(userID uuid.UUID) *Client {
	client := &Client{server: s, UserID: userID}
	client.LoginSessionID = QueryValue[uuid.UUID](s, `
		INSERT INTO login_sessions (user_id, device_name, created_at, refreshed_at) VALUES ($1, 'test', $2, $2) RETURNING id`,
		client.UserID, s.Clock.Now())
	return client
}

// NewResident returns a verified owner in the unit's current household.
func (c *Complex) NewResident(building, number string) *Client {
	return c.newMember("resident", "verified", building, number)
}

// NewIncomingResident returns a verified member whose access starts in 30 days.
func (c *Complex) NewIncomingResident(building, number string) *Client {
	client := c.NewResident(building, number)
	moveInTime := c.server.Clock.Now().AddDate(0, 0, 30)
	client.HouseholdID = QueryValue[uuid.UUID](c.server, `
		INSERT INTO households (complex_id, unit_id, status, move_in_date) VALUES ($1, $2, 'incoming', $3) RETURNING id`,
		c.ComplexID, client.UnitID, moveInTime)
	c.server.ExecuteSQL(`UPDATE memberships SET household_id = $2, starts_at = $3 WHERE id = $1`, client.MembershipID, client.HouseholdID, moveInTime)
	return client
}

// NewApplicant returns a pending member.
func (c *Complex) NewApplicant(building, number string) *Client {
	return c.newMember("resident", "pending", building, number)
}

// NewManager returns a verified manager.
func (c *Complex) NewManager() *Client { return c.newMember("manager", "verified", "", "") }

// NewGuard returns a verified guard.
func (c *Complex) NewGuard() *Client { return c.newMember("guard", "verified", "", "") }

func (c *Complex) newMember(role, status, building, number string) *Client {
	server := c.server
	client := server.NewUser()
	var unitID, householdID *uuid.UUID
	var relation *string
	if role == "resident" {
		unit, err := units.FindByAddress(server.t.Context(), server.Services.Pool, c.ComplexID, building, number)
		require.NoError(server.t, err)
		client.UnitID, unitID = unit.ID, &unit.ID
		if status == "verified" {
			client.HouseholdID, householdID, relation = unit.HouseholdID, &unit.HouseholdID, new("owner")
		}
	}
	client.MembershipID = QueryValue[uuid.UUID](server, `
		INSERT INTO memberships (complex_id, user_id, role, status, unit_id, household_id, relation, name, phone, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, '홍길동', '010-0000-0000', $8) RETURNING id`,
		c.ComplexID, client.UserID, role, status, unitID, householdID, relation, server.Clock.Now())
	return client
}
