package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/auth/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/secret"
)

const deviceSecretPrefix = "device_"

var errInvalidToken = apperror.New(apperror.KindUnauthenticated, "unauthenticated", "bearer token is invalid, expired or revoked")

// Authenticate resolves an access token or a device secret with one query.
func (h Handler) Authenticate(ctx context.Context, token string) (principal.Principal, error) {
	if strings.HasPrefix(token, deviceSecretPrefix) {
		return h.loadDevice(ctx, db.GetDeviceCredentialParams{SecretHash: secret.Hash(token)})
	}
	sessionID, err := h.verifyAccessToken(token)
	if err != nil {
		return principal.Principal{}, err
	}
	return h.loadAccount(ctx, sessionID)
}

// ReloadPrincipal returns the current state of a caller that authenticated earlier.
func (h Handler) ReloadPrincipal(ctx context.Context, caller principal.Principal) (principal.Principal, error) {
	if caller.Access == principal.Device {
		return h.loadDevice(ctx, db.GetDeviceCredentialParams{ID: caller.CredentialID})
	}
	return h.loadAccount(ctx, caller.LoginSessionID)
}

func (h Handler) loadAccount(ctx context.Context, sessionID uuid.UUID) (principal.Principal, error) {
	row, err := db.New(h.Pool).GetPrincipal(ctx, db.GetPrincipalParams{LoginSessionID: sessionID, Now: h.Clock.Now()})
	if err != nil {
		return principal.Principal{}, wrapCredentialError(err)
	}
	caller := principal.Principal{Access: principal.Access(row.Access), UserID: row.UserID, LoginSessionID: sessionID}
	if caller.Access == principal.User {
		return caller, nil
	}
	caller.MembershipID = *row.MembershipID
	caller.ComplexID = *row.ComplexID
	if row.HouseholdID != nil {
		caller.HouseholdID = *row.HouseholdID
		caller.UnitID = *row.UnitID
		caller.Building = *row.Building
	}
	caller.Location, err = dates.LoadLocation(convert.ValueOrZero(row.Timezone))
	return caller, err
}

// CreateDeviceCredential returns a credential id and its bearer secret, which is stored hashed.
// The feature that owns the device stores the id and finds it again through Principal.CredentialID.
func CreateDeviceCredential(ctx context.Context, tx pgx.Tx, complexID uuid.UUID) (uuid.UUID, string, error) {
	deviceSecret := deviceSecretPrefix + rand.Text()
	id, err := db.New(tx).CreateDeviceCredential(ctx, db.CreateDeviceCredentialParams{ComplexID: complexID, SecretHash: secret.Hash(deviceSecret)})
	return id, deviceSecret, err
}

// DeleteDeviceCredential revokes a device secret.
func DeleteDeviceCredential(ctx context.Context, tx pgx.Tx, credentialID uuid.UUID) error {
	return db.New(tx).DeleteDeviceCredential(ctx, credentialID)
}

func (h Handler) loadDevice(ctx context.Context, key db.GetDeviceCredentialParams) (principal.Principal, error) {
	row, err := db.New(h.Pool).GetDeviceCredential(ctx, key)
	if err != nil {
		return principal.Principal{}, wrapCredentialError(err)
	}
	location, err := dates.LoadLocation(row.Timezone)
	return principal.Principal{Access: principal.Device, CredentialID: row.ID, ComplexID: row.ComplexID, Location: location}, err
}

func wrapCredentialError(err error) error {
	if postgres.IsNoRows(err) {
		return errInvalidToken
	}
	return fmt.Errorf("query credential: %w", err)
}
