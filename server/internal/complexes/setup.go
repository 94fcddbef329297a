package complexes

import (
	"context"

	"madang/server/internal/api"
	"madang/server/internal/complexes/db"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// LoadSetup returns the setup steps of the caller's complex. It returns nil when all are done or the caller is no manager.
func LoadSetup(ctx context.Context, querier postgres.Querier) (*api.ComplexSetup, error) {
	caller := principal.FromContext(ctx)
	if caller.Access != principal.Manager {
		return nil, nil
	}
	row, err := db.New(querier).GetSetup(ctx, caller.ComplexID)
	if err != nil || row.HasUnits && row.HasOfficePhone && row.HasInvitedResidents {
		return nil, err
	}
	return &api.ComplexSetup{HasUnits: row.HasUnits, HasOfficePhone: row.HasOfficePhone, HasInvitedResidents: row.HasInvitedResidents}, nil
}
