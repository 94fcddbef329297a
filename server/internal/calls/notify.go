package calls

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/calls/db"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/unitname"
)

const (
	liveTopic   = "calls"
	signalTopic = "call-signal"
	historyLink = "/calls"
)

func (h Handler) publishChange(tx pgx.Tx, call *lockedCall) {
	h.PublishAfterCommit(tx, selectParticipants(call), liveTopic)
	if call.DoorID != nil {
		h.PublishAfterCommit(tx, selectIntercom(call), liveTopic)
	}
}

// notifyRinging reaches phones on which the app is closed.
func (h Handler) notifyRinging(ctx context.Context, tx pgx.Tx, call *lockedCall) error {
	return notifications.Send(ctx, tx, h.Services, selectUsers(call, call.listRingingUsers()...), notifications.Message{
		Category: notifications.Household, Title: notifications.Text{Korean: "전화가 왔어요", English: "Incoming call"},
		Body: describeCaller(call), Link: buildRingingLink(call),
	})
}

func (h Handler) withdrawRinging(ctx context.Context, tx pgx.Tx, call *lockedCall) error {
	if err := notifications.DeleteByLink(ctx, tx, call.ComplexID, buildRingingLink(call)); err != nil {
		return fmt.Errorf("delete ringing notification of call %s: %w", call.ID, err)
	}
	h.PublishAfterCommit(tx, selectParticipants(call), "notifications")
	return nil
}

func (h Handler) notifyMissed(ctx context.Context, tx pgx.Tx, call *lockedCall) error {
	userIDs := call.listCallees(func(participant db.ListParticipantsRow) bool { return !participant.Declined })
	if len(userIDs) == 0 {
		return nil
	}
	return notifications.Send(ctx, tx, h.Services, selectUsers(call, userIDs...), notifications.Message{
		Category: notifications.Household, Title: notifications.Text{Korean: "부재중 전화", English: "Missed call"},
		Body: describeCaller(call), Link: historyLink,
	})
}

func describeCaller(call *lockedCall) notifications.Text {
	switch {
	case call.doorName != nil:
		return notifications.NewVerbatimText(*call.doorName)
	case api.CallKind(call.Kind) == api.CallKindToOffice:
		return notifications.Text{Korean: unitname.FormatAddress(call.unit.Building, call.unit.Number), English: call.unit.Building + "-" + call.unit.Number}
	case api.CallStaffRole(*call.StaffRole) == api.CallStaffRoleGuard:
		return notifications.Text{Korean: "경비실", English: "Security office"}
	default:
		return notifications.Text{Korean: "관리사무소", English: "Management office"}
	}
}

func buildRingingLink(call *lockedCall) string { return historyLink + "/" + call.ID.String() }

// selectUsers always includes the nil UUID, which matches nobody, because an empty filter would select everyone.
func selectUsers(call *lockedCall, userIDs ...uuid.UUID) principal.Audience {
	return principal.Audience{ComplexID: call.ComplexID, UserIDs: append([]uuid.UUID{uuid.Nil}, userIDs...)}
}

func selectParticipants(call *lockedCall) principal.Audience {
	return selectUsers(call, convert.Slice(call.participants, func(participant db.ListParticipantsRow) uuid.UUID { return participant.UserID })...)
}

func selectIntercom(call *lockedCall) principal.Audience {
	return principal.Audience{ComplexID: call.ComplexID, Access: []principal.Access{principal.Device}, CredentialIDs: []uuid.UUID{call.CallerEndpointID}}
}
