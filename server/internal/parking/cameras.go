package parking

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/auth"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

const maxCameraCount = 100

// ListGateCameras returns the complex's cameras.
func (h Handler) ListGateCameras(ctx context.Context, _ api.ListGateCamerasRequestObject) (api.ListGateCamerasResponseObject, error) {
	rows, err := db.New(h.Pool).ListCameras(ctx, principal.FromContext(ctx).ComplexID)
	return api.ListGateCameras200JSONResponse{Items: convert.Slice(rows, func(row db.GateCamera) api.GateCamera {
		return api.GateCamera{ID: row.ID, Name: row.Name, Direction: api.GateDirection(row.Direction), LastEventAt: row.LastEventAt}
	})}, err
}

// CreateGateCamera registers a camera and returns its secret.
func (h Handler) CreateGateCamera(ctx context.Context, request api.CreateGateCameraRequestObject) (api.CreateGateCameraResponseObject, error) {
	params := db.CreateCameraParams{
		ComplexID: principal.FromContext(ctx).ComplexID, Name: strings.TrimSpace(request.Body.Name), Direction: string(request.Body.Direction),
	}
	cameras, err := db.New(h.Pool).ListCameras(ctx, params.ComplexID)
	if err != nil {
		return nil, fmt.Errorf("list gate cameras: %w", err)
	}
	if len(cameras) >= maxCameraCount {
		return nil, apperror.Conflict("camera_limit_reached", "a complex can have %d gate cameras", maxCameraCount)
	}
	var camera api.CreateGateCamera201JSONResponse
	err = h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		if params.CredentialID, camera.Secret, err = auth.CreateDeviceCredential(ctx, tx, params.ComplexID); err != nil {
			return fmt.Errorf("create camera credential: %w", err)
		}
		if camera.ID, err = db.New(tx).CreateCamera(ctx, params); err != nil {
			return fmt.Errorf("create gate camera: %w", err)
		}
		return audit.Record(ctx, tx, h.Clock.Now(), "gate_camera_created", params.Name)
	})
	return camera, err
}

// RotateGateCameraSecret replaces the secret of a camera.
func (h Handler) RotateGateCameraSecret(ctx context.Context, request api.RotateGateCameraSecretRequestObject) (api.RotateGateCameraSecretResponseObject, error) {
	camera := api.RotateGateCameraSecret200JSONResponse{ID: request.ID}
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		credentialID, secret, err := auth.CreateDeviceCredential(ctx, tx, principal.FromContext(ctx).ComplexID)
		if err != nil {
			return fmt.Errorf("create camera credential: %w", err)
		}
		camera.Secret = secret
		return h.replaceCredential(ctx, tx, request.ID, &credentialID, "gate_camera_secret_rotated")
	})
	return camera, err
}

// DeleteGateCamera revokes the secret of a camera and removes it from the list.
func (h Handler) DeleteGateCamera(ctx context.Context, request api.DeleteGateCameraRequestObject) (api.DeleteGateCameraResponseObject, error) {
	return api.DeleteGateCamera204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		return h.replaceCredential(ctx, tx, request.ID, nil, "gate_camera_deleted")
	})
}

func (h Handler) replaceCredential(ctx context.Context, tx pgx.Tx, cameraID uuid.UUID, credentialID *uuid.UUID, auditAction string) error {
	queries := db.New(tx)
	camera, err := queries.LockCamera(ctx, db.LockCameraParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: cameraID})
	if err != nil {
		return postgres.WrapLookupError(err, "gate camera", cameraID)
	}
	if err := queries.SetCameraCredential(ctx, db.SetCameraCredentialParams{ID: cameraID, CredentialID: credentialID}); err != nil {
		return fmt.Errorf("set credential of camera %s: %w", cameraID, err)
	}
	if err := auth.DeleteDeviceCredential(ctx, tx, camera.CredentialID); err != nil {
		return fmt.Errorf("revoke credential of camera %s: %w", cameraID, err)
	}
	return audit.Record(ctx, tx, h.Clock.Now(), auditAction, camera.Name)
}
