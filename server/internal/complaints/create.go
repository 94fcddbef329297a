package complaints

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/community"
	"madang/server/internal/complaints/db"
	"madang/server/internal/media"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/plates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/ratelimit"
	"madang/server/internal/units"
)

var filingRule = ratelimit.Rule{Name: "complaint filing", Limit: 120, Window: time.Hour}

// Request is a complaint that another feature files.
type Request struct {
	HouseholdID uuid.UUID
	Category    api.ComplaintCategory
	Location    string
	Text        string
	// PhotoURLs come from the feature's own records. They keep their other owners.
	PhotoURLs []string
}

// CreateForHousehold files a complaint as the caller in ctx, notifies the managers and returns its id.
// tx must come from RunTransaction.
func CreateForHousehold(ctx context.Context, tx pgx.Tx, services backend.Services, request Request) (uuid.UUID, error) {
	caller := principal.FromContext(ctx)
	complaint, err := db.New(tx).CreateComplaint(ctx, db.CreateComplaintParams{
		ID: uuid.New(), ComplexID: caller.ComplexID, HouseholdID: &request.HouseholdID, AuthorID: caller.UserID,
		Category: string(request.Category), Location: request.Location, Text: request.Text, PhotoUrls: request.PhotoURLs, Now: services.Clock.Now(),
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create complaint for household %s: %w", request.HouseholdID, err)
	}
	owner := media.Owner{Kind: mediaKind, ID: complaint.ID}
	if err := media.Share(ctx, tx, owner, complaint.PhotoUrls, selectRequesters(complaint), community.SelectManagers(caller.ComplexID)); err != nil {
		return uuid.Nil, err
	}
	return complaint.ID, Handler{services}.recordEvent(ctx, tx, complaint, event{kind: api.ComplaintEventKindReceived})
}

// CreateComplaint files a complaint. A prompt retry with the same id replaces the content, so a correction is not lost.
func (h Handler) CreateComplaint(ctx context.Context, request api.CreateComplaintRequestObject) (api.CreateComplaintResponseObject, error) {
	caller, input := principal.FromContext(ctx), request.Body
	householdID, plate, err := h.resolveSubject(ctx, *input)
	if err != nil {
		return nil, err
	}
	if err := h.Limiter.Consume(ctx, filingRule, caller.UserID.String()); err != nil {
		return nil, err
	}
	params := db.CreateComplaintParams{
		ID: input.ID, ComplexID: caller.ComplexID, HouseholdID: householdID, Plate: plate, AuthorID: caller.UserID, Category: string(input.Category),
		Location: strings.TrimSpace(input.Location), Text: strings.TrimSpace(input.Text), PhotoUrls: input.PhotoUrls, Now: h.Clock.Now(),
	}
	return api.CreateComplaint204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		complaint, err := db.New(tx).CreateComplaint(ctx, params)
		if postgres.IsNoRows(err) {
			return replaceContent(ctx, tx, params)
		}
		if err != nil {
			return fmt.Errorf("create complaint %s: %w", input.ID, err)
		}
		if err := attachPhotos(ctx, tx, complaint); err != nil {
			return err
		}
		return h.recordEvent(ctx, tx, complaint, event{kind: api.ComplaintEventKindReceived})
	})
}

// resolveSubject returns the household or the plate that a new complaint belongs to. Exactly one is not nil.
func (h Handler) resolveSubject(ctx context.Context, input api.NewComplaint) (householdID *uuid.UUID, plate *string, err error) {
	caller := principal.FromContext(ctx)
	switch {
	case !caller.IsStaff() && input.Unit == nil && input.Plate == nil:
		return &caller.HouseholdID, nil, nil
	case !caller.IsStaff() || (input.Unit == nil) == (input.Plate == nil):
		return nil, nil, apperror.Invalid("unit", "invalid_request", "staff must give exactly one of unit and plate, and residents neither")
	case input.Plate != nil:
		return nil, new(plates.Normalize(*input.Plate)), nil
	}
	unit, err := units.FindByAddress(ctx, h.Pool, caller.ComplexID, input.Unit.Building, input.Unit.Number)
	return &unit.HouseholdID, nil, err
}

func replaceContent(ctx context.Context, tx pgx.Tx, params db.CreateComplaintParams) error {
	complaint, err := db.New(tx).ReplaceContent(ctx, db.ReplaceContentParams{
		ID: params.ID, ComplexID: params.ComplexID, AuthorID: params.AuthorID, HouseholdID: params.HouseholdID, Plate: params.Plate,
		Category: params.Category, Location: params.Location, Text: params.Text, PhotoUrls: params.PhotoUrls,
		CorrectionCutoff: community.GetCorrectionCutoff(params.Now),
	})
	if postgres.IsNoRows(err) {
		return community.NewIDConflict("complaint", params.ID)
	}
	if err != nil {
		return fmt.Errorf("replace complaint %s: %w", params.ID, err)
	}
	return attachPhotos(ctx, tx, complaint)
}
