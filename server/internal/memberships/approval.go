package memberships

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/memberships/db"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/unitname"
	"madang/server/internal/units"
)

// ApproveMember verifies a pending applicant, by default in the unit's current household.
func (h Handler) ApproveMember(ctx context.Context, request api.ApproveMemberRequestObject) (api.ApproveMemberResponseObject, error) {
	return api.ApproveMember204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		member, err := h.lockRequest(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		return h.approveRequest(ctx, tx, member, convert.ValueOrZero(request.Body))
	})
}

// ApproveMembers approves each request in its own transaction, so that a refused one does not undo the others.
func (h Handler) ApproveMembers(ctx context.Context, request api.ApproveMembersRequestObject) (api.ApproveMembersResponseObject, error) {
	var result api.ApproveMembers200JSONResponse
	for _, id := range request.Body.Ids {
		err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
			member, err := h.lockRequest(ctx, tx, id)
			if err != nil {
				return err
			}
			if needsHouseholdChoice(member, h.getToday(ctx)) {
				return apperror.Conflict("unit_occupied", "membership %s needs a choice of household", id)
			}
			return h.approveRequest(ctx, tx, member, api.MemberApprovalInput{})
		})
		switch _, isRefusal := errors.AsType[*apperror.Error](err); {
		case err == nil:
			result.ApprovedCount++
		case isRefusal:
			result.SkippedCount++
		default:
			return nil, err
		}
	}
	return result, nil
}

// lockRequest returns a pending request of the caller's complex, as it is after its unit is locked.
func (h Handler) lockRequest(ctx context.Context, tx pgx.Tx, id uuid.UUID) (db.ListMembersByIDRow, error) {
	member, err := findMember(ctx, tx, id)
	if err != nil {
		return member, err
	}
	if err := h.MoveOuts.SettleUnit(ctx, tx, member.UnitID); err != nil {
		return member, err
	}
	if member, err = findMember(ctx, tx, id); err == nil && member.Status != "pending" {
		return member, newDecidedError(id)
	}
	return member, err
}

func (h Handler) approveRequest(ctx context.Context, tx pgx.Tx, member db.ListMembersByIDRow, input api.MemberApprovalInput) error {
	if !member.UnitActive {
		return apperror.Conflict("unit_inactive", "unit %s is deactivated", member.UnitID)
	}
	household, err := h.chooseHousehold(ctx, tx, member.UnitID, input)
	if err != nil {
		return err
	}
	if member.DeclaredMoveInDate != nil && !needsHouseholdChoice(member, h.getToday(ctx)) {
		if _, err := units.FillMoveInDate(ctx, tx, household.ID, *member.DeclaredMoveInDate); err != nil {
			return err
		}
	}
	caller := principal.FromContext(ctx)
	relation := cmp.Or(string(convert.ValueOrZero(input.Relation)), member.Relation)
	joining := joiningMember{membershipID: member.ID, userID: member.UserID, name: member.Name, relation: &relation, decidedBy: &caller.UserID}
	if err := h.admitMember(ctx, tx, joining, household); err != nil {
		return err
	}
	err = notifications.Send(ctx, tx, h.Services, principal.Audience{ComplexID: caller.ComplexID, UserIDs: []uuid.UUID{member.UserID}}, notifications.Message{
		Category: notifications.Household, Link: "/",
		Title: notifications.Text{Korean: "입주민 인증이 끝났어요", English: "You are verified"},
		Body:  notifications.Text{Korean: "관리사무소가 신청을 승인했어요.", English: "The office approved your request."},
	})
	if err != nil {
		return err
	}
	return audit.Record(ctx, tx, h.Clock.Now(), "member_approved", formatAuditSubject(member.Name, member.Building, member.Number))
}

func (h Handler) chooseHousehold(ctx context.Context, tx pgx.Tx, unitID uuid.UUID, input api.MemberApprovalInput) (db.GetUnitHouseholdRow, error) {
	choice := cmp.Or(convert.ValueOrZero(input.Household), api.HouseholdChoiceCurrent)
	if (choice == api.HouseholdChoiceNew) != (input.MoveInDate != nil) {
		return db.GetUnitHouseholdRow{}, apperror.Invalid("moveInDate", "invalid_request", "moveInDate is required for household new, and only for it")
	}
	if choice == api.HouseholdChoiceNew {
		if err := h.MoveOuts.ScheduleMoveIn(ctx, tx, unitID, input.MoveInDate.Time); err != nil {
			return db.GetUnitHouseholdRow{}, err
		}
		choice = api.HouseholdChoiceCurrent
		if input.MoveInDate.After(h.getToday(ctx)) {
			choice = api.HouseholdChoiceIncoming
		}
	}
	household, err := db.New(tx).GetUnitHousehold(ctx, db.GetUnitHouseholdParams{UnitID: unitID, Status: string(choice)})
	if postgres.IsNoRows(err) {
		return household, apperror.Conflict("no_incoming_household", "unit %s has no incoming household", unitID)
	}
	if err != nil {
		return household, fmt.Errorf("query %s household of unit %s: %w", choice, unitID, err)
	}
	return household, nil
}

func newDecidedError(id uuid.UUID) error {
	return apperror.Conflict("already_decided", "membership %s is not pending", id)
}

func formatAuditSubject(name, building, number string) string {
	return name + " · " + unitname.FormatAddress(building, number)
}
