package seed

import (
	"bytes"
	"context"
	"fmt"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/platform/dates"
)

const (
	feeMonthCount = 13
	feeHeader     = "동,호,일반관리비,청소비,경비비,승강기유지비,장기수선충당금,세대전기료,세대수도료,세대난방비,당월부과액,미납액,납기내\n"
)

var (
	// Typical charges from January to December.
	electricityByMonth = []int64{43100, 41800, 37900, 35200, 34600, 41300, 63800, 118400, 76500, 36100, 37720, 41320}
	heatingByMonth     = []int64{78400, 71200, 44900, 19600, 6200, 0, 0, 0, 0, 5400, 24500, 47900}
	// The variable charges of the "resident" login in the latest two months, which total 230,000 and 200,000.
	residentCharges = [][]int64{{41320, 15710, 39890}, {37720, 15710, 13490}}
)

type feeUnit struct {
	ID               uuid.UUID
	Building, Number string
	Area             float64
}

// seedFees publishes the lower floors of building 101 and every unit with a member.
// The latest month comes first, so only it notifies.
func (d *Demo) seedFees(ctx context.Context) error {
	rows, err := d.Pool.Query(ctx, `
		SELECT id, building, number, coalesce(area, 84.97) FROM units
		WHERE complex_id = $1 AND active AND (building = '101' AND floor <= 12 OR id IN (SELECT unit_id FROM memberships))
		ORDER BY building, floor, line_number`, d.ComplexID)
	if err != nil {
		return err
	}
	feeUnits, err := pgx.CollectRows(rows, pgx.RowToStructByPos[feeUnit])
	if err != nil {
		return err
	}
	for age := range feeMonthCount {
		month := time.Date(d.Today.Year(), d.Today.Month()-time.Month(age+1), 1, 0, 0, 0, 0, time.UTC)
		if err := d.publishFeeFile(ctx, month, d.buildFeeFile(feeUnits, month, age)); err != nil {
			return err
		}
	}
	return d.executeSQL(ctx, `UPDATE fee_revisions SET published_at = least(published_at, month + interval '1 month 7 days 1 hour')`)
}

func (d *Demo) buildFeeFile(feeUnits []feeUnit, month time.Time, age int) string {
	var file strings.Builder
	file.WriteString(feeHeader)
	for index, unit := range feeUnits {
		charges := []int64{48210, 17650, 39800, 3120, 24300}
		if unit.Area < 80 {
			charges = []int64{34030, 12460, 28090, 3120, 17150}
		}
		usagePercent := int64(80 + (index*37+age*11)%55)
		usage := []int64{electricityByMonth[month.Month()-1], 16400, heatingByMonth[month.Month()-1]}
		for usageIndex := range usage {
			usage[usageIndex] = usage[usageIndex] * usagePercent / 1000 * 10
		}
		if unit.ID == d.Accounts["resident"].UnitID && age < len(residentCharges) {
			usage = residentCharges[age]
		}
		var total, arrears int64
		if unit.ID == d.Accounts["resident2"].UnitID && age == 0 {
			arrears = 164_200
		}
		fmt.Fprintf(&file, "%s,%s", unit.Building, unit.Number)
		for _, amount := range append(charges, usage...) {
			total += amount
			fmt.Fprintf(&file, ",%d", amount)
		}
		fmt.Fprintf(&file, ",%d,%d,%d\n", total, arrears, total+arrears)
	}
	return file.String()
}

func (d *Demo) publishFeeFile(ctx context.Context, month time.Time, content string) error {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	fields := map[string]string{"month": month.Format(dates.MonthLayout), "dueDate": month.AddDate(0, 2, -1).Format(time.DateOnly)}
	for name, value := range fields {
		if err := writer.WriteField(name, value); err != nil {
			return err
		}
	}
	part, err := writer.CreateFormFile("file", "관리비부과내역_"+month.Format("200601")+".csv")
	if err != nil {
		return err
	}
	if _, err := part.Write([]byte(content)); err != nil {
		return err
	}
	if err := writer.Close(); err != nil {
		return err
	}
	request := httptest.NewRequestWithContext(ctx, http.MethodPost, "/fee-imports", &body)
	request.Header.Set("Content-Type", writer.FormDataContentType())
	var preview api.FeeImport
	if err := d.SendRequestAs("manager", request, &preview); err != nil {
		return err
	}
	input := api.FeePublicationInput{HouseholdCount: preview.HouseholdCount, TotalAmount: preview.TotalAmount}
	return d.CallAPI(ctx, "manager", http.MethodPost, "/fee-imports/"+preview.ID.String()+"/publication", input, nil)
}
