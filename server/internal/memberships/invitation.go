package memberships

import (
	"context"
	"crypto/rand"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/text/unicode/norm"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/memberships/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/secret"
	"madang/server/internal/platform/unitname"
)

const householdInvitationLifetime = 30 * 24 * time.Hour

// Base32 has no 0, 1 or 8, so those are read as the letters that they resemble.
var codeReplacer = strings.NewReplacer("-", "", " ", "", "0", "O", "1", "I", "8", "B")

type invitedHousehold struct {
	id      uuid.UUID
	address api.UnitAddress
}

// InviteBuilding issues one code for each selected household of a building.
func (h Handler) InviteBuilding(ctx context.Context, request api.InviteBuildingRequestObject) (api.InviteBuildingResponseObject, error) {
	building, err := unitname.ParseBuilding(request.Body.Building)
	if err != nil {
		return nil, apperror.Invalid("building", "invalid_building", "%v", err)
	}
	rows, err := db.New(h.Pool).ListBuildingHouseholds(ctx, db.ListBuildingHouseholdsParams{ComplexID: principal.FromContext(ctx).ComplexID, Building: building})
	if err != nil {
		return nil, fmt.Errorf("list households of building %s: %w", building, err)
	}
	households, skippedUnits := selectHouseholds(rows, request.Body.IncludesRegistered)
	if len(households) == 0 {
		return nil, apperror.Invalid("building", "no_households_to_invite", "building %s has no household to invite", building)
	}
	batch, err := h.issueHouseholdCodes(ctx, households, fmt.Sprintf("%s동 (%d)", building, len(households)))
	batch.SkippedUnits = &skippedUnits
	return api.InviteBuilding201JSONResponse(batch), err
}

// selectHouseholds skips a household whose members have all left: another family may live there now, and would see its records.
func selectHouseholds(rows []db.ListBuildingHouseholdsRow, includesRegistered bool) ([]invitedHousehold, []api.UnitAddress) {
	selected, skippedUnits := []invitedHousehold{}, []api.UnitAddress{}
	for _, row := range rows {
		address := api.UnitAddress{Building: row.Building, Number: row.Number}
		switch {
		case row.HadMembers && !row.HasMembers:
			skippedUnits = append(skippedUnits, address)
		case includesRegistered || !row.HasMembers:
			selected = append(selected, invitedHousehold{id: row.ID, address: address})
		}
	}
	return selected, skippedUnits
}

// InviteHousehold issues a code for one current or incoming household.
func (h Handler) InviteHousehold(ctx context.Context, request api.InviteHouseholdRequestObject) (api.InviteHouseholdResponseObject, error) {
	row, err := db.New(h.Pool).GetInvitableHousehold(ctx, db.GetInvitableHouseholdParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID})
	if err != nil {
		return nil, postgres.WrapLookupError(err, "household", request.ID)
	}
	household := invitedHousehold{id: row.ID, address: api.UnitAddress{Building: row.Building, Number: row.Number}}
	batch, err := h.issueHouseholdCodes(ctx, []invitedHousehold{household}, unitname.FormatAddress(row.Building, row.Number))
	return api.InviteHousehold201JSONResponse(batch), err
}

func (h Handler) issueHouseholdCodes(ctx context.Context, households []invitedHousehold, auditSubject string) (api.HouseholdInvitationBatch, error) {
	now := h.Clock.Now()
	batch := api.HouseholdInvitationBatch{ExpiresAt: now.Add(householdInvitationLifetime)}
	params := db.ReplaceHouseholdInvitationsParams{ComplexID: principal.FromContext(ctx).ComplexID, ExpiresAt: batch.ExpiresAt, Now: now}
	for _, household := range households {
		code := generateCode()
		batch.Items = append(batch.Items, api.HouseholdInvitation{Code: code, Unit: household.address})
		params.HouseholdIds, params.CodeHashes = append(params.HouseholdIds, household.id), append(params.CodeHashes, hashCode(code))
	}
	return batch, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		if err := db.New(tx).ReplaceHouseholdInvitations(ctx, params); err != nil {
			return fmt.Errorf("store invitations for %s: %w", auditSubject, err)
		}
		return audit.Record(ctx, tx, now, "households_invited", auditSubject)
	})
}

// generateCode returns 60 random bits. Only the hash of a code is stored.
func generateCode() string {
	characters := rand.Text()
	return characters[0:4] + "-" + characters[4:8] + "-" + characters[8:12]
}

func hashCode(code string) []byte {
	return secret.Hash(codeReplacer.Replace(strings.ToUpper(strings.TrimSpace(norm.NFKC.String(code)))))
}
