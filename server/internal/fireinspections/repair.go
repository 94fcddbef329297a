package fireinspections

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/complaints"
	"madang/server/internal/fireinspections/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/unitname"
)

// itemNames are the terms of the official checklist. They become the location of a repair request.
var itemNames = map[api.FireChecklistItem]string{
	api.FireChecklistItemExtinguisher:          "소화기",
	api.FireChecklistItemAutomaticExtinguisher: "자동확산소화기",
	api.FireChecklistItemKitchenSuppressor:     "주방 자동소화장치",
	api.FireChecklistItemSprinkler:             "스프링클러",
	api.FireChecklistItemDetector:              "화재 감지기",
	api.FireChecklistItemGasAlarm:              "가스누설 경보기",
	api.FireChecklistItemEscapeDevice:          "완강기·피난 사다리",
	api.FireChecklistItemRefugeSpace:           "대피 공간·경량 칸막이",
}

// RequestFireDefectRepair files one repair request for a defect, with its note and photos.
func (h Handler) RequestFireDefectRepair(ctx context.Context, request api.RequestFireDefectRepairRequestObject) (api.RequestFireDefectRepairResponseObject, error) {
	caller := principal.FromContext(ctx)
	var complaintID uuid.UUID
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		defect, err := db.New(tx).LockDefect(ctx, db.LockDefectParams{ComplexID: caller.ComplexID, ID: request.ID})
		switch answer := defect.FireAnswer; {
		case err != nil:
			return postgres.WrapLookupError(err, "fire defect", request.ID)
		case caller.Access != principal.Manager && answer.HouseholdID != caller.HouseholdID:
			return apperror.NotFound("fire defect", request.ID)
		case answer.ComplaintID != nil:
			complaintID = *answer.ComplaintID
			return nil
		case defect.HouseholdStatus == "ended":
			return apperror.Conflict("fire_household_ended", "household %s has left the unit", answer.HouseholdID)
		}
		complaintID, err = h.fileRepairRequest(ctx, tx, defect)
		return err
	})
	return api.RequestFireDefectRepair200JSONResponse{ComplaintID: complaintID}, err
}

func (h Handler) fileRepairRequest(ctx context.Context, tx pgx.Tx, defect db.LockDefectRow) (uuid.UUID, error) {
	answer := defect.FireAnswer
	complaintID, err := complaints.CreateForHousehold(ctx, tx, h.Services, complaints.Request{
		HouseholdID: answer.HouseholdID, Category: api.ComplaintCategoryDefect,
		Location: itemNames[api.FireChecklistItem(answer.Item)], Text: answer.Note, PhotoURLs: answer.PhotoUrls,
	})
	if err != nil {
		return uuid.Nil, err
	}
	if err := db.New(tx).LinkComplaint(ctx, db.LinkComplaintParams{ID: answer.ID, ComplaintID: complaintID}); err != nil {
		return uuid.Nil, fmt.Errorf("link complaint %s: %w", complaintID, err)
	}
	for _, audience := range listAudiences(answer.ComplexID, answer.HouseholdID) {
		h.PublishAfterCommit(tx, audience, liveTopic)
	}
	if !principal.FromContext(ctx).IsStaff() {
		return complaintID, nil
	}
	return complaintID, audit.Record(ctx, tx, h.Clock.Now(), "fire_repair_requested", unitname.FormatAddress(defect.Building, defect.Number))
}
