package seed

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
)

// demoComplaint has changes whose paths are relative to the complaint.
type demoComplaint struct {
	login, location, text, picture string
	plate                          *string
	category                       api.ComplaintCategory
	age                            time.Duration
	changes                        []demoCall
}

func (d *Demo) listDemoComplaints() []demoComplaint {
	assignment := demoCall{"manager", http.MethodPut, "/assignee", api.ComplaintAssigneeInput{UserID: new(d.Accounts["manager"].UserID)}}
	return []demoComplaint{
		{login: "resident", category: api.ComplaintCategoryDefect, age: 30 * time.Hour, picture: "leak",
			location: "안방 욕실", text: "세면대 아래 배관에서 물이 한 방울씩 떨어져요. 대야를 받쳐 두었어요.",
			changes: []demoCall{
				assignment,
				{"manager", http.MethodPut, "/status", api.ComplaintStatusInput{Status: api.ComplaintStatusInputStatusInProgress}},
				{"manager", http.MethodPut, "/visit", api.ComplaintVisitInput{Date: &types.Date{Time: d.Today.AddDate(0, 0, 2)}}},
				{"manager", http.MethodPost, "/replies", api.NewReply{ID: uuid.New(), Text: "설비 기사님이 오후 2시쯤 방문합니다. 댁에 계신가요?"}},
				{"resident", http.MethodPost, "/replies", api.NewReply{ID: uuid.New(), Text: "네, 집에 있어요."}},
			}},
		{login: "resident", category: api.ComplaintCategoryComplaint, age: 96 * time.Hour,
			location: "101동 12층 복도", text: "복도 센서등이 켜지지 않아 밤에 많이 어두워요.",
			changes: []demoCall{
				assignment,
				{"manager", http.MethodPut, "/status", api.ComplaintStatusInput{Status: api.ComplaintStatusInputStatusResolved, Note: new("센서와 전구를 교체했습니다.")}},
			}},
		{login: "neighbour2", category: api.ComplaintCategoryComplaint, age: 52 * time.Hour,
			location: "102동 분리수거장", text: "음식물 수거함 뚜껑이 닫히지 않아 냄새가 나요."},
		{login: "neighbour4", category: api.ComplaintCategoryDefect, age: 7 * time.Hour,
			location: "거실 발코니", text: "창틀 아래 실리콘이 갈라져서 비가 오면 물이 스며들어요."},
		{login: "guard", category: api.ComplaintCategoryComplaint, age: 2 * time.Hour, plate: new("77허9021"),
			location: "지하 1층 소방차 전용 구역", text: "등록되지 않은 차량이 세워져 있어 안내문을 붙였습니다."},
	}
}

func (d *Demo) seedComplaint(ctx context.Context, complaint demoComplaint) error {
	photoURLs, err := d.uploadCommunityPicture(ctx, complaint.login, complaint.picture)
	if err != nil {
		return err
	}
	input := api.NewComplaint{
		ID: uuid.New(), Category: complaint.category, Location: complaint.location, Text: complaint.text, PhotoUrls: photoURLs, Plate: complaint.plate,
	}
	path := "/complaints/" + input.ID.String()
	calls := []demoCall{{complaint.login, http.MethodPost, "/complaints", input}}
	for _, change := range complaint.changes {
		change.path = path + change.path
		calls = append(calls, change)
	}
	if err := d.runDemoCalls(ctx, calls); err != nil {
		return err
	}
	// Only the latest notification about each complaint remains, so that the inbox is not filled with one subject.
	return d.executeSQL(ctx, `
		WITH complaint AS (UPDATE complaints SET created_at = $2, closed_at = closed_at - (created_at - $2) WHERE id = $1),
		earlier_notifications AS (
			DELETE FROM notifications WHERE id IN (SELECT id FROM notifications WHERE link = $3 ORDER BY delivered_at DESC OFFSET 1))
		UPDATE complaint_events SET created_at = $2::timestamptz + interval '37 minutes' * (
			sequence_number - (SELECT min(sequence_number) FROM complaint_events WHERE complaint_id = $1))
		WHERE complaint_id = $1`, input.ID, d.Now.Add(-complaint.age), path)
}
