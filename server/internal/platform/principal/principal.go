// Package principal describes the authenticated caller of a request.
package principal

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// Access is a value of the contract's x-access extension.
type Access string

// The access levels. User is any signed-in account in x-access, and an account without a membership in a Principal.
const (
	Public    Access = "public"
	User      Access = "user"
	Applicant Access = "applicant"
	Incoming  Access = "incoming"
	Resident  Access = "resident"
	Guard     Access = "guard"
	Manager   Access = "manager"
	Device    Access = "device"
)

// Principal is the caller. Fields that do not apply to its Access are zero.
type Principal struct {
	Access         Access
	UserID         uuid.UUID
	LoginSessionID uuid.UUID
	MembershipID   uuid.UUID
	ComplexID      uuid.UUID
	HouseholdID    uuid.UUID
	UnitID         uuid.UUID
	CredentialID   uuid.UUID
	Building       string
	// Location is the complex's time zone.
	Location *time.Location
	ClientIP string
}

// IsStaff reports whether the caller is a guard or a manager.
func (p Principal) IsStaff() bool { return p.Access == Guard || p.Access == Manager }

type contextKey struct{}

// NewContext returns a context that carries caller.
func NewContext(ctx context.Context, caller Principal) context.Context {
	return context.WithValue(ctx, contextKey{}, caller)
}

// FromContext returns the caller, or the zero Principal outside a request.
func FromContext(ctx context.Context) Principal {
	caller, _ := ctx.Value(contextKey{}).(Principal)
	return caller
}
