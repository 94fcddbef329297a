package seed

import (
	"context"
	_ "embed"
	"net/http"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/api"
)

type notice struct {
	title, body    string
	pinned, public bool
	ageHours       int
	// eventInDays is zero for a notice without an event.
	eventInDays int
}

var demoNotices = []notice{
	{"저수조 청소로 단수돼요", "깨끗한 수돗물을 위해 지하 저수조를 청소합니다.\n\n· 시간: 09:00~15:00\n· 대상: 전 세대\n\n필요한 물은 미리 받아 두세요. 급수가 시작된 뒤 1~2분 동안은 물을 흘려보내고 사용해 주세요.", true, true, 50, 4},
	{"연휴 재활용품 배출 안내", "연휴에는 수거 차량이 들어오지 않습니다. 종이 상자와 스티로폼은 테이프를 떼고 연휴가 끝난 다음 날 배출해 주세요.", false, false, 22, 0},
	{"102동 승강기 정기 점검", "102동 승강기를 10:00부터 12:00까지 한 대씩 차례로 점검합니다. 점검 중에는 옆 승강기를 이용해 주세요.", false, false, 75, 2},
	{"입주자대표회의 정기 회의", "커뮤니티센터 2층 회의실에서 19:30에 열립니다.\n\n안건\n1. 놀이터 바닥재 교체 업체 선정\n2. 지하주차장 LED 조명 교체\n\n방청을 원하시면 관리사무소로 알려 주세요.", false, false, 120, 9},
	{"전입 세대 앱 가입 안내", "관리사무소에서 입주자 명부와 대조한 뒤 승인해 드립니다. 평일 기준 하루 정도 걸립니다.", false, true, 300, 0},
	{"세대 소독 일정 안내", "실내 소독을 09:00부터 17:00까지 진행합니다. 집에 계시지 않은 세대는 다음 주 토요일에 추가로 방문합니다.", false, false, 400, 13},
	{"지하주차장 물청소를 마쳤어요", "차량 이동에 협조해 주셔서 고맙습니다. 바닥이 마를 때까지 서행해 주세요.", false, false, 620, -6},
}

func (d *Demo) seedNotices(ctx context.Context) error {
	for _, notice := range demoNotices {
		var eventDate *time.Time
		if notice.eventInDays != 0 {
			eventDate = new(d.Today.AddDate(0, 0, notice.eventInDays))
		}
		err := d.executeSQL(ctx, `
			INSERT INTO notices (complex_id, title, body, pinned, public, event_date, published_at) VALUES ($1, $2, $3, $4, $5, $6, $7)`,
			d.ComplexID, notice.title, notice.body, notice.pinned, notice.public, eventDate, d.Now.Add(-time.Duration(notice.ageHours)*time.Hour))
		if err != nil {
			return err
		}
	}
	return nil
}

//go:embed pictures/notice-playground.png
var playgroundPicture []byte

func (d *Demo) seedAnnouncements(ctx context.Context) error {
	for _, runStep := range []func(context.Context) error{d.seedNotices, d.seedIllustratedNotice, d.seedNoticeReads, d.seedBroadcasts} {
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	return nil
}

func (d *Demo) seedIllustratedNotice(ctx context.Context) error {
	url, err := d.uploadFile(ctx, "manager", "playground.png", playgroundPicture)
	if err != nil {
		return err
	}
	input := api.NoticeInput{
		ID: new(uuid.New()), Title: "중앙 놀이터 보수를 마쳤어요", AttachmentUrls: &[]string{url}, Notify: new(false),
		Body: "미끄럼틀과 그네 보수를 마치고 안전 검사도 통과했습니다. 오늘부터 다시 이용하실 수 있습니다.",
	}
	if err := d.CallAPI(ctx, "manager", http.MethodPost, "/notices", input, nil); err != nil {
		return err
	}
	return d.executeSQL(ctx, `UPDATE notices SET published_at = $2 WHERE id = $1`, input.ID, d.Now.Add(-30*time.Hour))
}

// seedNoticeReads lets the neighbours read every notice, and everyone the older ones.
func (d *Demo) seedNoticeReads(ctx context.Context) error {
	return d.executeSQL(ctx, `
		INSERT INTO notice_reads (complex_id, notice_id, user_id)
		SELECT notice.complex_id, notice.id, users.id
		FROM notices notice JOIN memberships USING (complex_id) JOIN users ON users.id = user_id
		WHERE status = 'verified' AND (email LIKE 'neighbour%' OR published_at < $1)`, d.Now.Add(-100*time.Hour))
}
