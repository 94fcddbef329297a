package seed

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/platform/secret"
)

const gateCameraSecretPrefix = "device_madang-dev-gate-"

// SendGateEvent reports event as the demo camera at the main gate for direction, "entry" or "exit".
func (d *Demo) SendGateEvent(ctx context.Context, direction string, event api.CameraEventInput) error {
	content, err := json.Marshal(event)
	if err != nil {
		return err
	}
	request := httptest.NewRequestWithContext(ctx, http.MethodPost, "/gate-events", bytes.NewReader(content))
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+gateCameraSecretPrefix+direction)
	return d.SendRequest(request, nil)
}

func (d *Demo) seedParking(ctx context.Context) error {
	for _, seedPart := range []func(context.Context) error{d.seedGateCameras, d.seedVehicles, d.seedVisitorPasses, d.seedGateEvents} {
		if err := seedPart(ctx); err != nil {
			return fmt.Errorf("seed parking: %w", err)
		}
	}
	return nil
}

func (d *Demo) seedGateCameras(ctx context.Context) error {
	for direction, name := range map[string]string{"entry": "정문 입구", "exit": "정문 출구"} {
		err := d.executeSQL(ctx, `
			WITH credential AS (INSERT INTO device_credentials (complex_id, secret_hash) VALUES ($1, $2) RETURNING id)
			INSERT INTO gate_cameras (complex_id, credential_id, name, direction) SELECT $1, id, $3, $4 FROM credential`,
			d.ComplexID, secret.Hash(gateCameraSecretPrefix+direction), name, direction)
		if err != nil {
			return err
		}
	}
	return nil
}

func (d *Demo) seedVehicles(ctx context.Context) error {
	settings := api.ParkingSettings{Allowance: 1, ExtraVehicleFee: 20000, FeeTiers: []int{}, MonthlyPassLimit: new(30)}
	if err := d.CallAPI(ctx, "manager", http.MethodPut, "/parking-settings", settings, nil); err != nil {
		return err
	}
	err := d.executeSQL(ctx, `
		INSERT INTO vehicles (complex_id, household_id, plate, model, added_at)
		SELECT complex_id, household_id, plate, model, $1::timestamptz - day_count * interval '1 day'
		FROM (VALUES ('resident', '152머7315', '쏘렌토', 400), ('resident', '48너2091', '캐스퍼', 90), ('resident2', '271소5048', '아이오닉 5', 200),
			('neighbour1', '63두2091', 'K5', 300), ('neighbour2', '195라8824', '카니발', 500), ('neighbour2', '31보6470', '레이', 120),
			('neighbour3', '334노1187', '아반떼', 60), ('neighbour5', '82무9053', '포터', 700), ('neighbour5', '147저3362', '그랜저', 350),
			('neighbour5', '26구4419', '모닝', 45), ('neighbour6', '209더7736', 'EV6', 150)) vehicle (login, plate, model, day_count)
		JOIN users ON email = login || '@madang.test' JOIN memberships ON user_id = users.id AND status = 'verified'`, d.Now)
	if err != nil {
		return err
	}
	claim := api.VehicleInput{Plate: "26구4419", Model: new("모닝")}
	if err := d.CallAPI(ctx, "neighbour3", http.MethodPost, "/vehicle-claims", claim, nil); err != nil {
		return err
	}
	return d.executeSQL(ctx, `
		INSERT INTO unknown_plate_checks (complex_id, plate, check_date, checked_at)
		SELECT $1, '77버9140', $2::date - day_count, $3::timestamptz - day_count * interval '1 day' FROM unnest(ARRAY[2, 5, 11]) day_count`,
		d.ComplexID, d.Today, d.Now)
}

func (d *Demo) seedVisitorPasses(ctx context.Context) error {
	// The repeating pass ends on a Thursday, eight weeks after this week's.
	repeatDayCount := 8*7 + int(time.Thursday-d.Today.Weekday())
	return d.executeSQL(ctx, `
		INSERT INTO visitor_passes (complex_id, household_id, plate, memo, visit_date, nights, weekdays, repeat_until,
			unannounced, timezone, starts_at, ends_at, created_at)
		SELECT complex_id, household_id, plate, memo, $1::date + day_offset, nights, weekdays::int[],
			CASE WHEN nights IS NULL THEN $1::date + $3::int END, false, $2::text, ($1::date + day_offset)::timestamp AT TIME ZONE $2,
			($1::date + coalesce(day_offset + nights, $3) + 1)::timestamp AT TIME ZONE $2, ($1::date + day_offset - 2)::timestamp AT TIME ZONE $2
		FROM (VALUES ('resident', '57오1834', '부모님', -1, 3, '{}'), ('resident', '305하8812', '수학 선생님', 0, NULL, '{2,4}'),
			('resident', '91주6205', '에어컨 기사님', -4, 1, '{}'), ('resident', '168서4470', '동생', -12, 1, '{}'),
			('neighbour1', '224모3908', '친구', 0, 1, '{}'), ('neighbour2', '39거5521', '처남', -3, 1, '{}'),
			('neighbour6', '118호2746', '요양보호사', -1, 2, '{}')) pass (login, plate, memo, day_offset, nights, weekdays)
		JOIN users ON email = login || '@madang.test' JOIN memberships ON user_id = users.id AND status = 'verified'`, d.Today, timezone, repeatDayCount)
}

func (d *Demo) seedGateEvents(ctx context.Context) error {
	for _, event := range []struct {
		plate, direction        string
		dayOffset, hour, minute int
	}{
		{"168서4470", "entry", -12, 17, 40}, {"168서4470", "exit", -12, 21, 52},
		{"91주6205", "entry", -4, 10, 8}, {"91주6205", "exit", -4, 11, 43}, {"39거5521", "entry", -3, 19, 15},
		{"48너2091", "exit", -2, 14, 21}, {"48너2091", "entry", -2, 17, 6},
		{"152머7315", "exit", -1, 7, 48}, {"152머7315", "entry", -1, 19, 27},
		{"118호2746", "entry", -1, 8, 55}, {"118호2746", "exit", -1, 13, 4},
		{"57오1834", "entry", -1, 18, 32}, {"", "entry", -1, 21, 26}, {"77버9140", "entry", -1, 22, 41},
	} {
		occurredAt := time.Date(d.Today.Year(), d.Today.Month(), d.Today.Day()+event.dayOffset, event.hour, event.minute, 0, 0, d.Location)
		input := api.CameraEventInput{EventID: uuid.NewString(), Plate: event.plate, OccurredAt: occurredAt}
		if err := d.SendGateEvent(ctx, event.direction, input); err != nil {
			return err
		}
	}
	return nil
}
