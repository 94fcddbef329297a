// Package profile serves the caller's own account and membership.
package profile

import (
	"context"
	"fmt"
	"strings"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/profile/db"
)

// Handler implements the /me operations.
type Handler struct{ backend.Services }

// GetProfile returns the caller's profile.
func (h Handler) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := h.loadProfile(ctx)
	return api.GetProfile200JSONResponse(profile), err
}

// UpdateProfile changes the fields that the request contains.
func (h Handler) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	if nickname := request.Body.Nickname; nickname != nil {
		params := db.UpdateNicknameParams{ID: principal.FromContext(ctx).UserID, Nickname: strings.TrimSpace(*nickname)}
		if err := db.New(h.Pool).UpdateNickname(ctx, params); err != nil {
			return nil, fmt.Errorf("update nickname: %w", err)
		}
	}
	profile, err := h.loadProfile(ctx)
	return api.UpdateProfile200JSONResponse(profile), err
}

func (h Handler) loadProfile(ctx context.Context) (api.Profile, error) {
	caller := principal.FromContext(ctx)
	queries := db.New(h.Pool)
	user, err := queries.GetUser(ctx, caller.UserID)
	if err != nil {
		return api.Profile{}, postgres.WrapLookupError(err, "user", caller.UserID)
	}
	profile := api.Profile{ID: caller.UserID, Email: user.Email, Nickname: user.Nickname, PhotoURL: user.PhotoURL, Access: api.Access(caller.Access)}
	if caller.Access == principal.User {
		return profile, nil
	}
	row, err := queries.GetMembership(ctx, caller.MembershipID)
	if err != nil {
		return api.Profile{}, postgres.WrapLookupError(err, "membership", caller.MembershipID)
	}
	profile.Membership = &api.ProfileMembership{
		ID: caller.MembershipID, Status: api.MembershipStatus(row.Status), Name: row.Name,
		Floor: row.Floor, RejectionReason: row.RejectionReason, StartsAt: row.StartsAt, EndsAt: row.EndsAt, CreatedAt: row.CreatedAt,
		Complex: api.Complex{
			ID: caller.ComplexID, Name: row.ComplexName, Address: row.Address,
			Latitude: row.Latitude, Longitude: row.Longitude, Timezone: row.Timezone,
		},
	}
	if row.Building != nil {
		profile.Membership.Unit = &api.UnitAddress{Building: *row.Building, Number: *row.Number}
	}
	return profile, nil
}
