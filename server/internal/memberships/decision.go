package memberships

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/memberships/db"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/principal"
)

// joiningMember is a pending membership. relation and decidedBy are nil when an invitation admits it.
type joiningMember struct {
	membershipID, userID uuid.UUID
	name                 string
	relation             *string
	decidedBy            *uuid.UUID
}

// RejectMember rejects a pending applicant, who sees the reason.
func (h Handler) RejectMember(ctx context.Context, request api.RejectMemberRequestObject) (api.RejectMemberResponseObject, error) {
	caller, now, reason := principal.FromContext(ctx), h.Clock.Now(), strings.TrimSpace(request.Body.Reason)
	return api.RejectMember204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		member, err := findMember(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		rowCount, err := db.New(tx).RejectRequest(ctx, db.RejectRequestParams{ID: member.ID, Reason: reason, DecidedBy: caller.UserID, Now: now})
		if err != nil {
			return fmt.Errorf("reject membership %s: %w", member.ID, err)
		}
		if rowCount == 0 {
			return newDecidedError(member.ID)
		}
		applicant := principal.Audience{ComplexID: caller.ComplexID, Access: []principal.Access{principal.Applicant}, UserIDs: []uuid.UUID{member.UserID}}
		h.PublishAfterCommit(tx, applicant, "profile")
		h.publishMemberChange(tx, caller.ComplexID)
		err = notifications.Send(ctx, tx, h.Services, applicant, notifications.Message{
			Category: notifications.Household, Link: "/waiting", Body: notifications.NewVerbatimText(reason),
			Title: notifications.Text{Korean: "신청이 승인되지 않았어요", English: "Your request was not approved"},
		})
		if err != nil {
			return err
		}
		return audit.Record(ctx, tx, now, "member_rejected", formatAuditSubject(member.Name, member.Building, member.Number))
	})
}

// ConfirmMemberRelation sets the relation of a verified resident.
func (h Handler) ConfirmMemberRelation(ctx context.Context, request api.ConfirmMemberRelationRequestObject) (api.ConfirmMemberRelationResponseObject, error) {
	return api.ConfirmMemberRelation204Response{}, h.confirmRelations(ctx, []uuid.UUID{request.ID}, new(string(request.Body.Relation)))
}

// ConfirmDeclaredRelations accepts the relations that members gave with their invitation codes.
func (h Handler) ConfirmDeclaredRelations(ctx context.Context, request api.ConfirmDeclaredRelationsRequestObject) (api.ConfirmDeclaredRelationsResponseObject, error) {
	return api.ConfirmDeclaredRelations204Response{}, h.confirmRelations(ctx, request.Body.Ids, nil)
}

func (h Handler) confirmRelations(ctx context.Context, ids []uuid.UUID, relation *string) error {
	complexID := principal.FromContext(ctx).ComplexID
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		rows, err := db.New(tx).ConfirmRelations(ctx, db.ConfirmRelationsParams{ComplexID: complexID, Ids: ids, Relation: relation})
		if err != nil {
			return fmt.Errorf("confirm relations: %w", err)
		}
		if len(rows) < len(ids) {
			return apperror.NotFound("a verified resident of", ids)
		}
		households := principal.Audience{ComplexID: complexID}
		for _, row := range rows {
			households.HouseholdIDs = append(households.HouseholdIDs, *row.HouseholdID)
			if err := audit.Record(ctx, tx, h.Clock.Now(), "relation_confirmed", formatAuditSubject(row.Name, row.Building, row.Number)); err != nil {
				return err
			}
		}
		h.PublishAfterCommit(tx, households, "household")
		h.publishMemberChange(tx, complexID)
		return nil
	})
}

// admitMember verifies member for the dates of household, and notifies the other members. The unit must be locked.
func (h Handler) admitMember(ctx context.Context, tx pgx.Tx, member joiningMember, household db.GetUnitHouseholdRow) error {
	location, err := dates.LoadLocation(household.Timezone)
	if err != nil {
		return err
	}
	params := db.AdmitMemberParams{ID: member.membershipID, HouseholdID: household.ID, Relation: member.relation, DecidedBy: member.decidedBy, Now: h.Clock.Now()}
	if household.MoveInDate != nil && household.MoveInDate.After(dates.GetLocalDate(params.Now, location)) {
		params.StartsAt = new(dates.GetStartOfDay(*household.MoveInDate, location))
	}
	if household.MoveOutDate != nil {
		params.EndsAt = new(dates.GetStartOfDay(*household.MoveOutDate, location))
	}
	rowCount, err := db.New(tx).AdmitMember(ctx, params)
	if err != nil {
		return fmt.Errorf("verify membership %s: %w", member.membershipID, err)
	}
	if rowCount == 0 {
		return newDecidedError(member.membershipID)
	}
	h.RunAfterCommit(tx, func() { h.Live.Revalidate(member.userID) })
	h.publishMemberChange(tx, household.ComplexID)
	others := principal.Audience{ComplexID: household.ComplexID, HouseholdIDs: []uuid.UUID{household.ID}, ExcludedUserID: member.userID}
	h.PublishAfterCommit(tx, others, "household")
	return notifications.Send(ctx, tx, h.Services, others, notifications.Message{
		Category: notifications.Household, Link: "/account/household",
		Title: notifications.Text{Korean: member.name + " 님이 우리 집에 등록됐어요", English: member.name + " joined your household"},
		Body:  notifications.Text{Korean: "모르는 분이라면 관리사무소에 알려 주세요.", English: "Tell the office if you do not know them."},
	})
}
