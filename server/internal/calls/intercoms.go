package calls

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/auth"
	"madang/server/internal/calls/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// ListIntercoms returns the intercoms of the complex, and when each got its secret.
func (h Handler) ListIntercoms(ctx context.Context, _ api.ListIntercomsRequestObject) (api.ListIntercomsResponseObject, error) {
	rows, err := db.New(h.Pool).ListIntercoms(ctx, principal.FromContext(ctx).ComplexID)
	return api.ListIntercoms200JSONResponse{Items: convert.Slice(rows, func(row db.ListIntercomsRow) api.Intercom {
		return api.Intercom{ID: row.ID, Name: row.Name, Building: row.Building, Enabled: row.Enabled, SecretIssuedAt: row.IssuedAt}
	})}, err
}

// IssueIntercomSecret replaces the secret of an intercom.
func (h Handler) IssueIntercomSecret(ctx context.Context, request api.IssueIntercomSecretRequestObject) (api.IssueIntercomSecretResponseObject, error) {
	complexID, now := principal.FromContext(ctx).ComplexID, h.Clock.Now()
	var response api.IssueIntercomSecret201JSONResponse
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		name, err := revokeSecret(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		params := db.CreateIntercomCredentialParams{DoorID: request.ID, ComplexID: complexID, Now: now}
		if params.CredentialID, response.Secret, err = auth.CreateDeviceCredential(ctx, tx, complexID); err != nil {
			return fmt.Errorf("create device credential: %w", err)
		}
		if err := db.New(tx).CreateIntercomCredential(ctx, params); err != nil {
			return fmt.Errorf("link credential to intercom %s: %w", request.ID, err)
		}
		return audit.Record(ctx, tx, now, "intercom_secret_issued", name)
	})
	return response, err
}

// RevokeIntercomSecret stops an intercom from calling.
func (h Handler) RevokeIntercomSecret(ctx context.Context, request api.RevokeIntercomSecretRequestObject) (api.RevokeIntercomSecretResponseObject, error) {
	return api.RevokeIntercomSecret204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		name, err := revokeSecret(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		return audit.Record(ctx, tx, h.Clock.Now(), "intercom_secret_revoked", name)
	})
}

// revokeSecret locks the intercom, deletes its secret if it has one, and returns its name.
func revokeSecret(ctx context.Context, tx pgx.Tx, doorID uuid.UUID) (string, error) {
	name, err := db.New(tx).LockIntercom(ctx, db.LockIntercomParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: doorID})
	if err != nil {
		return "", postgres.WrapLookupError(err, "intercom", doorID)
	}
	credentialID, err := db.New(tx).GetIntercomCredentialID(ctx, doorID)
	if postgres.IsNoRows(err) {
		return name, nil
	}
	if err != nil {
		return "", fmt.Errorf("query credential of intercom %s: %w", doorID, err)
	}
	return name, auth.DeleteDeviceCredential(ctx, tx, credentialID)
}
