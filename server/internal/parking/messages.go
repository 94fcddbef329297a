package parking

import (
	"fmt"
	"time"

	"madang/server/internal/notifications"
	"madang/server/internal/parking/db"
)

const moveRequestInterval = 10 * time.Minute

// buildArrivalMessage is sent once a day for each plate, however often the car returns.
func buildArrivalMessage(pass db.VisitorPass, entryAt time.Time) notifications.Message {
	title := notifications.Text{Korean: "방문 차량이 도착했어요", English: "Your visitor has arrived"}
	if pass.Unannounced {
		title = notifications.Text{Korean: "경비실에서 등록한 방문 차량이 들어왔어요", English: "The guard let in a visitor for your home"}
	}
	body := pass.Plate
	if pass.Memo != "" {
		body += " · " + pass.Memo
	}
	return notifications.Message{
		Title: title, Body: notifications.NewVerbatimText(body),
		DeduplicationKey: new(fmt.Sprintf("visitor-arrival:%s:%s:%s", pass.HouseholdID, pass.Plate, entryAt.Format(time.DateOnly))),
	}
}

func buildMoveRequestMessage(plate string, recipient fmt.Stringer, now time.Time) notifications.Message {
	return notifications.Message{
		Title: notifications.Text{Korean: "차를 옮겨 주세요", English: "Please move your car"},
		Body: notifications.Text{
			Korean: plate + " 차량의 이동을 부탁하는 요청이 왔어요.", English: "Someone has asked for " + plate + " to be moved.",
		},
		DeduplicationKey: new(fmt.Sprintf("move-car:%s:%s:%d", recipient, plate, now.Truncate(moveRequestInterval).Unix())),
	}
}

func buildVehicleAddedMessage(plate string) notifications.Message {
	return notifications.Message{
		Title: notifications.Text{Korean: "관리사무소에서 차량을 등록했어요", English: "The office registered your vehicle"},
		Body:  notifications.NewVerbatimText(plate),
	}
}

func buildVehicleRemovedMessage(plate string) notifications.Message {
	return notifications.Message{
		Title: notifications.Text{Korean: "관리사무소에서 차량 등록을 해제했어요", English: "The office removed your vehicle"},
		Body:  notifications.NewVerbatimText(plate),
	}
}

func buildClaimRejectedMessage(plate string) notifications.Message {
	return notifications.Message{
		Title: notifications.Text{Korean: "차량 확인 요청이 반려됐어요", English: "Your vehicle request was declined"},
		Body: notifications.Text{
			Korean: plate + " 차량은 관리사무소에 문의해 주세요.", English: "Please contact the office about " + plate + ".",
		},
	}
}
