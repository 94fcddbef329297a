package seed

import (
	"context"
	"embed"
	"net/http"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
)

//go:embed pictures/facility-*.png
var facilityPictures embed.FS

type demoFacility struct {
	picture, name, location, description string
	startTimes                           []string
	durationMinutes, capacity            int
	weeklyLimit                          *int
}

var demoFacilities = []demoFacility{
	{"pilates", "필라테스", "커뮤니티센터 2층", "소도구를 쓰는 매트 필라테스예요. 처음이어도 따라 할 수 있어요. 매트는 준비돼 있으니 편한 옷과 양말만 챙겨 오세요.",
		[]string{"07:00", "10:00", "19:00", "20:00"}, 50, 10, new(3)},
	{"pool", "자유 수영", "커뮤니티센터 지하 1층", "25m 5개 레인이에요. 수영모와 물안경을 꼭 챙겨 주세요. 초등학생은 보호자와 함께 들어가요.",
		[]string{"06:00", "14:00", "20:00"}, 80, 24, nil},
	{"golf", "스크린 골프", "커뮤니티센터 지하 2층", "타석 6개를 한 시간씩 이용해요. 골프채와 장갑은 각자 가져오세요.",
		[]string{"09:00", "18:00", "21:00"}, 60, 6, new(4)},
	{"reading", "스터디룸", "작은도서관 안쪽", "조용히 공부하거나 일할 수 있는 좌석이에요. 자리마다 콘센트와 스탠드가 있어요.",
		[]string{"09:00", "14:00", "19:00"}, 180, 12, nil},
}

func (d *Demo) seedBookings(ctx context.Context) error {
	for _, facility := range demoFacilities {
		if err := d.seedFacility(ctx, facility); err != nil {
			return err
		}
	}
	for _, runStep := range []func(context.Context) error{d.seedSessionBookings, d.seedResidentBookings, d.seedSlots} {
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	return nil
}

// seedFacility creates daily sessions from a week ago to two weeks ahead.
func (d *Demo) seedFacility(ctx context.Context, demo demoFacility) error {
	fileName := "facility-" + demo.picture + ".png"
	content, err := facilityPictures.ReadFile("pictures/" + fileName)
	if err != nil {
		return err
	}
	photoURL, err := d.uploadFile(ctx, "manager", fileName, content)
	if err != nil {
		return err
	}
	input := api.FacilityInput{
		Name: demo.name, Location: demo.location, Description: demo.description, PhotoURL: &photoURL,
		OpensDaysBefore: 10, OpensAtTime: "09:00", WeeklyLimit: demo.weeklyLimit,
	}
	var facility api.Facility
	if err := d.CallAPI(ctx, "manager", http.MethodPost, "/facilities", input, &facility); err != nil {
		return err
	}
	return d.executeSQL(ctx, `
		INSERT INTO facility_sessions (complex_id, facility_id, local_date, start_at, end_at, capacity, remind_at)
		SELECT $1, $2, $3::date + day, start_at, start_at + $5::int * interval '1 minute', $6, CASE WHEN day > 0 THEN start_at - interval '3 hours' END
		FROM generate_series(-7, 14) day, unnest($4::text[]) start_time,
			LATERAL (SELECT ($3::date + day + start_time::time) AT TIME ZONE $7 AS start_at) local`,
		d.ComplexID, facility.ID, d.Today, demo.startTimes, demo.durationMinutes, demo.capacity, timezone)
}

// seedSessionBookings fills the sessions up to a week ahead with households of building 109. Those at 19:00 have a waiting list.
func (d *Demo) seedSessionBookings(ctx context.Context) error {
	return d.executeSQL(ctx, `
		WITH counted AS (
			UPDATE facility_sessions
			SET booked_count = CASE WHEN extract(hour FROM start_at AT TIME ZONE $2) = 19 THEN capacity
					ELSE capacity * (3 + (extract(hour FROM start_at)::int * 5 + extract(day FROM local_date)::int) % 6) / 10 END,
				waiting_count = CASE WHEN extract(hour FROM start_at AT TIME ZONE $2) = 19 THEN 2 ELSE 0 END
			WHERE complex_id = $1 AND local_date BETWEEN $3::date - 1 AND $3::date + 7
			RETURNING *),
		holders AS (
			SELECT household.id, row_number() OVER (ORDER BY household.id) AS position
			FROM households household JOIN units unit ON unit.id = unit_id WHERE unit.complex_id = $1 AND building = '109' AND status = 'current')
		INSERT INTO facility_bookings (complex_id, session_id, household_id, status, facility_id, start_at, week_start, created_at)
		SELECT $1, counted.id, holders.id,
			CASE WHEN seat > booked_count THEN 'waiting' WHEN start_at > $4 THEN 'booked' WHEN seat = 3 THEN 'noShow' ELSE 'attended' END,
			facility_id, start_at, local_date - extract(dow FROM local_date)::int, $4::timestamptz - interval '2 days'
		FROM counted
		CROSS JOIN generate_series(1, booked_count + waiting_count) seat
		JOIN holders ON position = seat + extract(epoch FROM start_at)::bigint / 3600 % 97
		ORDER BY counted.id, seat`, d.ComplexID, timezone, d.Today, d.Now)
}

func (d *Demo) seedResidentBookings(ctx context.Context) error {
	upcomingBookings := []struct {
		login, facility string
		dayOffset, hour int
	}{
		{"resident", "필라테스", 2, 10}, {"resident", "필라테스", 3, 19}, {"resident", "자유 수영", 5, 14},
		{"resident2", "스크린 골프", 2, 21}, {"neighbour1", "필라테스", 2, 10}, {"neighbour2", "필라테스", 1, 10},
	}
	for _, booking := range upcomingBookings {
		var sessionID uuid.UUID
		err := d.Pool.QueryRow(ctx, `
			SELECT session.id FROM facility_sessions session JOIN facilities facility ON facility.id = facility_id
			WHERE name = $1 AND local_date = $2 AND extract(hour FROM start_at AT TIME ZONE $3) = $4`,
			booking.facility, d.Today.AddDate(0, 0, booking.dayOffset), timezone, booking.hour).Scan(&sessionID)
		if err != nil {
			return err
		}
		if err := d.CallAPI(ctx, booking.login, http.MethodPost, "/sessions/"+sessionID.String()+"/waitlist", nil, nil); err != nil {
			return err
		}
	}
	resident := d.Accounts["resident"]
	return d.executeSQL(ctx, `
		WITH attended AS (
			UPDATE facility_sessions SET booked_count = 1
			WHERE complex_id = $1 AND ($4::date - local_date, extract(hour FROM start_at AT TIME ZONE $5)) IN ((2, 10), (4, 6), (5, 10), (7, 18))
			RETURNING *)
		INSERT INTO facility_bookings (complex_id, session_id, household_id, user_id, status, facility_id, start_at, week_start, created_at)
		SELECT $1, id, $2, $3, 'attended', facility_id, start_at, local_date - extract(dow FROM local_date)::int, start_at - interval '3 days' FROM attended`,
		d.ComplexID, resident.HouseholdID, resident.UserID, d.Today, timezone)
}

func (d *Demo) seedSlots(ctx context.Context) error {
	getDate := func(dayOffset int) types.Date { return types.Date{Time: d.Today.AddDate(0, 0, dayOffset)} }
	requests := []struct {
		login      string
		isApproved bool
		input      api.SlotBookingInput
	}{
		{"neighbour1", true, api.SlotBookingInput{Kind: "move", Date: getDate(5), Block: "am", LadderTruck: true, Elevator: true}},
		{"resident", true, api.SlotBookingInput{Kind: "move", Date: getDate(9), Block: "pm", Elevator: true, Memo: new("피아노를 들여와요.")}},
		{"resident2", false, api.SlotBookingInput{Kind: "move", Date: getDate(12), Block: "am", LadderTruck: true, Memo: new("5톤 트럭 한 대가 8시쯤 도착해요.")}},
		{"neighbour2", false, api.SlotBookingInput{Kind: "move", Date: getDate(12), Block: "am", LadderTruck: true, Elevator: true}},
		{"neighbour3", false, api.SlotBookingInput{Kind: "inspection", Date: getDate(6), Block: "pm"}},
	}
	for _, request := range requests {
		var booking api.SlotBooking
		err := d.CallAPI(ctx, request.login, http.MethodPost, "/slot-bookings", request.input, &booking)
		if err == nil && request.isApproved {
			err = d.CallAPI(ctx, "manager", http.MethodPost, "/slot-bookings/"+booking.ID.String()+"/approval", nil, nil)
		}
		if err != nil {
			return err
		}
	}
	settings := api.SlotSettings{InspectionsPerBlock: 5, BlockedDates: []types.Date{getDate(7), getDate(14)}}
	return d.CallAPI(ctx, "manager", http.MethodPut, "/slot-settings", settings, nil)
}
