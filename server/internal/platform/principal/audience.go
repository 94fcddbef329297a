package principal

import (
	"slices"

	"github.com/google/uuid"
)

// Audience selects members of one complex. Every non-empty field narrows the selection.
type Audience struct {
	ComplexID uuid.UUID
	// Access lists the selected levels. When it is empty, residents, incoming residents and staff are selected.
	Access []Access
	// Buildings selects the residents of these buildings. It does not filter staff.
	Buildings     []string
	HouseholdIDs  []uuid.UUID
	UserIDs       []uuid.UUID
	CredentialIDs []uuid.UUID
	// ExcludedUserID is usually the user who caused the event.
	ExcludedUserID uuid.UUID
}

// GetAccess returns Access, or the verified levels when it is empty.
func (a Audience) GetAccess() []Access {
	if len(a.Access) == 0 {
		return []Access{Incoming, Resident, Guard, Manager}
	}
	return a.Access
}

// Includes reports whether caller is in the audience.
func (a Audience) Includes(caller Principal) bool {
	return caller.ComplexID == a.ComplexID && slices.Contains(a.GetAccess(), caller.Access) &&
		(caller.IsStaff() || matchesFilter(a.Buildings, caller.Building)) &&
		matchesFilter(a.HouseholdIDs, caller.HouseholdID) &&
		matchesFilter(a.UserIDs, caller.UserID) &&
		matchesFilter(a.CredentialIDs, caller.CredentialID) &&
		(a.ExcludedUserID == uuid.Nil || a.ExcludedUserID != caller.UserID)
}

func matchesFilter[Value comparable](filter []Value, value Value) bool {
	return len(filter) == 0 || slices.Contains(filter, value)
}
