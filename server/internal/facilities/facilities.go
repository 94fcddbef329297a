// Package facilities books the sessions of community centre programmes.
package facilities

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/backend"
	"madang/server/internal/facilities/db"
	"madang/server/internal/media"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/live"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

const (
	facilitiesTopic = "facilities"
	sessionsTopic   = "sessions"
	bookingsTopic   = "bookings"

	maxFacilityCount   = 200
	seatUpdateInterval = time.Second
)

// Handler implements the /facilities, /sessions and /bookings operations.
type Handler struct {
	backend.Services
	seatUpdates *live.Throttle
}

// NewHandler returns a handler that publishes changes of remaining seats at most once a second per complex.
func NewHandler(services backend.Services) Handler {
	return Handler{Services: services, seatUpdates: live.NewThrottle(services.Live, services.Clock, sessionsTopic, seatUpdateInterval)}
}

// ListFacilities returns every programme with its next session.
func (h Handler) ListFacilities(ctx context.Context, _ api.ListFacilitiesRequestObject) (api.ListFacilitiesResponseObject, error) {
	items, err := h.loadFacilities(ctx, nil)
	return api.ListFacilities200JSONResponse{Items: items}, err
}

// GetFacility returns one programme.
func (h Handler) GetFacility(ctx context.Context, request api.GetFacilityRequestObject) (api.GetFacilityResponseObject, error) {
	facility, err := h.findFacility(ctx, request.ID)
	return api.GetFacility200JSONResponse(facility), err
}

// CreateFacility adds a programme without sessions.
func (h Handler) CreateFacility(ctx context.Context, request api.CreateFacilityRequestObject) (api.CreateFacilityResponseObject, error) {
	complexID, input := principal.FromContext(ctx).ComplexID, request.Body
	var facility db.Facility
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		facilityCount, err := db.New(tx).CountFacilities(ctx, complexID)
		if err != nil {
			return fmt.Errorf("count facilities: %w", err)
		}
		if facilityCount >= maxFacilityCount {
			return apperror.Conflict("too_many_facilities", "a complex has at most %d facilities", maxFacilityCount)
		}
		facility, err = db.New(tx).CreateFacility(ctx, db.CreateFacilityParams{
			ComplexID: complexID, Name: strings.TrimSpace(input.Name), Location: input.Location, Description: input.Description,
			PhotoURL: input.PhotoURL, OpensDaysBefore: input.OpensDaysBefore, OpensAtTime: input.OpensAtTime, WeeklyLimit: input.WeeklyLimit,
		})
		if err != nil {
			return fmt.Errorf("create facility: %w", err)
		}
		return h.finishFacilitySave(ctx, tx, facility, "facility_created")
	})
	return api.CreateFacility201JSONResponse(toFacility(db.ListFacilitiesRow{Facility: facility})), err
}

// UpdateFacility replaces a programme's description and booking rules. Existing bookings stay.
func (h Handler) UpdateFacility(ctx context.Context, request api.UpdateFacilityRequestObject) (api.UpdateFacilityResponseObject, error) {
	input := request.Body
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		facility, err := db.New(tx).UpdateFacility(ctx, db.UpdateFacilityParams{
			ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID,
			Name: strings.TrimSpace(input.Name), Location: input.Location, Description: input.Description,
			PhotoURL: input.PhotoURL, OpensDaysBefore: input.OpensDaysBefore, OpensAtTime: input.OpensAtTime, WeeklyLimit: input.WeeklyLimit,
		})
		if err != nil {
			return postgres.WrapLookupError(err, "facility", request.ID)
		}
		return h.finishFacilitySave(ctx, tx, facility, "facility_updated")
	})
	if err != nil {
		return nil, err
	}
	facility, err := h.findFacility(ctx, request.ID)
	return api.UpdateFacility200JSONResponse(facility), err
}

// DeleteFacility archives a programme that has no upcoming bookings.
func (h Handler) DeleteFacility(ctx context.Context, request api.DeleteFacilityRequestObject) (api.DeleteFacilityResponseObject, error) {
	complexID, now := principal.FromContext(ctx).ComplexID, h.Clock.Now()
	return api.DeleteFacility204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		name, err := db.New(tx).ArchiveFacility(ctx, db.ArchiveFacilityParams{ComplexID: complexID, ID: request.ID})
		if err != nil {
			return postgres.WrapLookupError(err, "facility", request.ID)
		}
		bookedCounts, err := db.New(tx).CancelUpcomingSessions(ctx, db.CancelUpcomingSessionsParams{FacilityID: request.ID, Now: now})
		if err != nil {
			return fmt.Errorf("cancel sessions of facility %s: %w", request.ID, err)
		}
		if slices.ContainsFunc(bookedCounts, func(bookedCount int) bool { return bookedCount > 0 }) {
			return apperror.Conflict("facility_has_bookings", "facility %s has upcoming sessions with bookings", request.ID)
		}
		if err := media.Detach(ctx, tx, getMediaOwner(request.ID)); err != nil {
			return err
		}
		h.PublishAfterCommit(tx, getViewers(complexID), facilitiesTopic)
		return audit.Record(ctx, tx, now, "facility_deleted", name)
	})
}

func (h Handler) finishFacilitySave(ctx context.Context, tx pgx.Tx, facility db.Facility, auditAction string) error {
	var photoURLs []string
	if facility.PhotoURL != nil {
		photoURLs = []string{*facility.PhotoURL}
	}
	if err := media.Attach(ctx, tx, getMediaOwner(facility.ID), photoURLs, getViewers(facility.ComplexID)); err != nil {
		return err
	}
	h.PublishAfterCommit(tx, getViewers(facility.ComplexID), facilitiesTopic)
	return audit.Record(ctx, tx, h.Clock.Now(), auditAction, facility.Name)
}

func (h Handler) findFacility(ctx context.Context, id uuid.UUID) (api.Facility, error) {
	items, err := h.loadFacilities(ctx, &id)
	if err != nil {
		return api.Facility{}, err
	}
	if len(items) == 0 {
		return api.Facility{}, apperror.NotFound("facility", id)
	}
	return items[0], nil
}

// loadFacilities returns the facility id, or all of them for nil.
func (h Handler) loadFacilities(ctx context.Context, id *uuid.UUID) ([]api.Facility, error) {
	rows, err := db.New(h.Pool).ListFacilities(ctx, db.ListFacilitiesParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: id, Now: h.Clock.Now()})
	if err != nil {
		return nil, fmt.Errorf("list facilities: %w", err)
	}
	return convert.Slice(rows, toFacility), nil
}

func getMediaOwner(facilityID uuid.UUID) media.Owner {
	return media.Owner{Kind: "facility", ID: facilityID}
}

func getViewers(complexID uuid.UUID) principal.Audience {
	return principal.Audience{ComplexID: complexID, Access: []principal.Access{principal.Resident, principal.Manager}}
}

func toFacility(row db.ListFacilitiesRow) api.Facility {
	facility := row.Facility
	return api.Facility{
		ID: facility.ID, Name: facility.Name, Location: facility.Location, Description: facility.Description, PhotoURL: facility.PhotoURL,
		OpensDaysBefore: facility.OpensDaysBefore, OpensAtTime: facility.OpensAtTime, WeeklyLimit: facility.WeeklyLimit,
		NextSessionAt: row.NextSessionAt,
	}
}
