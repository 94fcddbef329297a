package seed

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/platform/dates"
)

var demoBroadcasts = []struct {
	text      string
	buildings []string
	// dayOffset is positive for a scheduled broadcast.
	dayOffset, hour int
}{
	{"관리사무소에서 알려 드립니다. 오늘 밤 기온이 크게 떨어지니 수도 계량기가 얼지 않도록 보온재를 확인해 주세요.", []string{}, -1, 18},
	{"101동 앞 소방차 전용 구역에 주차하신 차량은 지금 바로 이동해 주시기 바랍니다.", []string{"101"}, -3, 11},
	{"오늘 14:00~15:00 소방 설비 점검으로 비상벨이 울립니다. 놀라지 마시기 바랍니다.", []string{}, -6, 9},
	{"모레 09:00~15:00 저수조 청소로 단수됩니다. 필요한 물은 미리 받아 두세요.", []string{}, 2, 19},
}

// seedBroadcasts sends the past broadcasts through the real task, then moves them and their notifications back in time.
func (d *Demo) seedBroadcasts(ctx context.Context) error {
	pastTimes := map[uuid.UUID]time.Time{}
	for _, broadcast := range demoBroadcasts {
		sendAt := dates.GetStartOfDay(d.Today.AddDate(0, 0, broadcast.dayOffset), d.Location).Add(time.Duration(broadcast.hour) * time.Hour)
		input := api.BroadcastInput{ID: uuid.New(), Text: broadcast.text, Buildings: broadcast.buildings}
		if broadcast.dayOffset > 0 {
			input.SendAt = &sendAt
		} else {
			pastTimes[input.ID] = sendAt
		}
		if err := d.CallAPI(ctx, "manager", http.MethodPost, "/broadcasts", input, nil); err != nil {
			return err
		}
	}
	if _, err := d.Tasks.ProcessDueRows(ctx); err != nil {
		return err
	}
	for id, sendAt := range pastTimes {
		err := d.executeSQL(ctx, `
			WITH broadcast AS (UPDATE broadcasts SET send_at = $2 WHERE id = $1 RETURNING notification_id),
			notification AS (UPDATE notifications SET delivered_at = $2 WHERE id IN (TABLE broadcast))
			UPDATE inbox_items SET delivered_at = $2, read = $3 WHERE notification_id IN (TABLE broadcast)`,
			id, sendAt, d.Now.Sub(sendAt) > 48*time.Hour)
		if err != nil {
			return err
		}
	}
	return nil
}
