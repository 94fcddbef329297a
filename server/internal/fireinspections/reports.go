package fireinspections

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/fireinspections/db"
	"madang/server/internal/media"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

const (
	mediaOwnerKind = "fire_answer"
	retentionYears = 5
)

// GetHouseholdFireInspection returns the latest period with the answers of the caller's household.
func (h Handler) GetHouseholdFireInspection(ctx context.Context, _ api.GetHouseholdFireInspectionRequestObject) (api.GetHouseholdFireInspectionResponseObject, error) {
	caller, queries := principal.FromContext(ctx), db.New(h.Pool)
	inspection, err := queries.GetLatestInspection(ctx, caller.ComplexID)
	if postgres.IsNoRows(err) {
		return api.GetHouseholdFireInspection200JSONResponse{Answers: []api.FireAnswer{}}, nil
	}
	if err != nil {
		return nil, fmt.Errorf("query latest fire inspection: %w", err)
	}
	rows, err := queries.ListHouseholdAnswers(ctx, db.ListHouseholdAnswersParams{InspectionID: inspection.ID, HouseholdID: caller.HouseholdID})
	return api.GetHouseholdFireInspection200JSONResponse{Inspection: new(toInspection(inspection)), Answers: convert.Slice(rows, toAnswer)}, err
}

// SubmitFireReport saves the household's checklist. It can be replaced until the period ends or a repair is requested.
func (h Handler) SubmitFireReport(ctx context.Context, request api.SubmitFireReportRequestObject) (api.SubmitFireReportResponseObject, error) {
	caller := principal.FromContext(ctx)
	if err := validateAnswers(request.Body.Answers); err != nil {
		return nil, err
	}
	audiences := listAudiences(caller.ComplexID, caller.HouseholdID)
	return api.SubmitFireReport204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		if _, err := h.findOpenInspection(ctx, tx, request.ID); err != nil {
			return err
		}
		for _, answer := range request.Body.Answers {
			answerID, err := db.New(tx).SaveAnswer(ctx, db.SaveAnswerParams{
				ComplexID: caller.ComplexID, InspectionID: request.ID, HouseholdID: caller.HouseholdID, UnitID: caller.UnitID,
				Item: string(answer.Item), Result: string(answer.Result), Note: answer.Note, PhotoUrls: answer.PhotoUrls, Now: h.Clock.Now(),
			})
			if postgres.IsNoRows(err) {
				return apperror.Conflict("fire_report_locked", "item %s already has a repair request", answer.Item)
			}
			if err != nil {
				return fmt.Errorf("save answer for %s: %w", answer.Item, err)
			}
			if err := media.Attach(ctx, tx, media.Owner{Kind: mediaOwnerKind, ID: answerID}, answer.PhotoUrls, audiences...); err != nil {
				return err
			}
		}
		for _, audience := range audiences {
			h.PublishAfterCommit(tx, audience, liveTopic)
		}
		return nil
	})
}

// DeleteOldInspections is the retention step. It deletes periods with their answers and photos.
func DeleteOldInspections(ctx context.Context, tx pgx.Tx, now time.Time) error {
	cutoff := now.AddDate(-retentionYears, 0, 0)
	answers, err := db.New(tx).DeleteOldAnswers(ctx, cutoff)
	if err != nil {
		return fmt.Errorf("delete old fire answers: %w", err)
	}
	for _, answer := range answers {
		if !answer.HasPhotos {
			continue
		}
		if err := media.Detach(ctx, tx, media.Owner{Kind: mediaOwnerKind, ID: answer.ID}); err != nil {
			return err
		}
	}
	return db.New(tx).DeleteOldInspections(ctx, cutoff)
}

// validateAnswers relies on the contract's count: as many distinct answers as items cover the whole checklist.
func validateAnswers(answers []api.FireAnswerInput) error {
	isAnswered := map[api.FireChecklistItem]bool{}
	for index, answer := range answers {
		if isAnswered[answer.Item] {
			return apperror.Invalid(fmt.Sprintf("answers.%d.item", index), "invalid_request", "item %s is answered twice", answer.Item)
		}
		isAnswered[answer.Item] = true
		if answer.Result == api.FireCheckResultDefect && strings.TrimSpace(answer.Note) == "" {
			return apperror.Invalid(fmt.Sprintf("answers.%d.note", index), "defect_note_required", "the defect of item %s has no note", answer.Item)
		}
	}
	return nil
}

// listAudiences returns who may see a household's answers and photos.
func listAudiences(complexID, householdID uuid.UUID) []principal.Audience {
	return []principal.Audience{
		{ComplexID: complexID, HouseholdIDs: []uuid.UUID{householdID}},
		{ComplexID: complexID, Access: []principal.Access{principal.Manager}},
	}
}

func toAnswer(row db.FireAnswer) api.FireAnswer {
	return api.FireAnswer{
		ID: row.ID, Item: api.FireChecklistItem(row.Item), Result: api.FireCheckResult(row.Result), Note: row.Note,
		PhotoUrls: row.PhotoUrls, ComplaintID: row.ComplaintID, SubmittedAt: row.SubmittedAt,
	}
}
