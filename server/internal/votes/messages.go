package votes

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/media"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/principal"
	"madang/server/internal/votes/db"
)

// No message names a choice.
var (
	openedTitle             = notifications.Text{Korean: "새 투표가 시작됐어요", English: "A new vote is open"}
	reminderTitle           = notifications.Text{Korean: "투표가 곧 마감돼요", English: "A vote closes soon"}
	resultTitle             = notifications.Text{Korean: "투표 결과가 나왔어요", English: "The result of a vote is out"}
	ballotChangedTitle      = notifications.Text{Korean: "가족이 우리 집 표를 새로 기록했어요", English: "Your household's ballot was updated"}
	paperRecordedTitle      = notifications.Text{Korean: "종이 투표 참여가 기록됐어요", English: "Your paper ballot was recorded"}
	paperUndoneTitle        = notifications.Text{Korean: "종이 투표 기록이 취소됐어요", English: "Your paper ballot record was removed"}
	countNeededTitle        = notifications.Text{Korean: "종이 투표를 개표해 주세요", English: "Paper ballots need counting"}
	confirmationNeededTitle = notifications.Text{Korean: "종이 투표 개표를 확인해 주세요", English: "A paper count needs your confirmation"}
)

func buildMessage(voteID uuid.UUID, voteTitle string, title notifications.Text) notifications.Message {
	return notifications.Message{
		Category: notifications.Events, Title: title, Body: notifications.NewVerbatimText(voteTitle), Link: buildLink(voteID),
	}
}

func buildLink(voteID uuid.UUID) string { return "/votes/" + voteID.String() }

// notifyVoters sends message to the members of the entry selection.VoterID, or without one to all who have not voted.
func (h Handler) notifyVoters(ctx context.Context, tx pgx.Tx, complexID uuid.UUID, selection db.ListVoterUsersParams, message notifications.Message) error {
	userIDs, err := db.New(tx).ListVoterUsers(ctx, selection)
	if err != nil {
		return fmt.Errorf("list voters of vote %s: %w", selection.VoteID, err)
	}
	return h.notifyUsers(ctx, tx, complexID, userIDs, message)
}

func (h Handler) notifyUsers(ctx context.Context, tx pgx.Tx, complexID uuid.UUID, userIDs []uuid.UUID, message notifications.Message) error {
	if len(userIDs) == 0 {
		return nil
	}
	audience := principal.Audience{ComplexID: complexID, Access: []principal.Access{principal.Resident}, UserIDs: userIDs}
	return notifications.Send(ctx, tx, h.Services, audience, message)
}

func getViewers(complexID uuid.UUID) principal.Audience {
	return principal.Audience{ComplexID: complexID, Access: []principal.Access{principal.Resident, principal.Manager}}
}

func getManagers(complexID uuid.UUID) principal.Audience {
	return principal.Audience{ComplexID: complexID, Access: []principal.Access{principal.Manager}}
}

func getMediaOwner(voteID uuid.UUID) media.Owner { return media.Owner{Kind: "vote", ID: voteID} }
