package seed

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
)

func (d *Demo) seedNeighbourhood(ctx context.Context) error {
	for _, runStep := range []func(context.Context) error{
		d.seedChargers, d.seedContacts, d.seedParcels, d.seedDocuments, d.seedFireInspection, d.seedDeals, d.seedPlaces, d.seedCoupons,
	} {
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	return nil
}

// seedChargers lists the fake feed's district, which the first sweep then loads.
func (d *Demo) seedChargers(ctx context.Context) error {
	return d.CallAPI(ctx, "manager", http.MethodPut, "/charger-districts", api.ChargerDistrictsInput{Codes: []string{"11200"}}, nil)
}

func (d *Demo) seedContacts(ctx context.Context) error {
	return d.executeSQL(ctx, `
		INSERT INTO contacts (complex_id, category, name, phone, note, created_at)
		SELECT $1, category, name, phone, note, $2::timestamptz + position * interval '1 second' FROM (VALUES
			(1, 'guard', '정문 경비실', '02-0000-1001', '24시간'), (2, 'guard', '후문 경비실', '02-0000-1002', '06:00–22:00'),
			(3, 'office', '방재실', '02-0000-1003', '야간·휴일 시설 고장'), (4, 'emergency', '승강기 고장 신고', '02-0000-1004', '24시간'),
			(5, 'service', '커뮤니티센터', '02-0000-1005', '06:00–22:00'), (6, 'service', '도시가스 전입·전출', '02-0000-1006', '평일 09:00–18:00')
		) contact (position, category, name, phone, note)`, d.ComplexID, d.Now.Add(-time.Hour))
}

func (d *Demo) seedParcels(ctx context.Context) error {
	for _, parcel := range []struct {
		login, kind, location, memo string
		ageHours                    int
		isPickedUp                  bool
	}{
		{"resident", "chilled", "정문 경비실", "스티로폼 상자 1개", 2, false},
		{"resident", "registeredMail", "관리사무소", "", 21, false},
		{"resident", "box", "정문 경비실", "상자 2개", 100, true},
		{"resident2", "box", "후문 경비실", "", 5, false},
		{"neighbour1", "box", "정문 경비실", "무거워요", 52, false},
		{"neighbour3", "chilled", "정문 경비실", "", 30, true},
	} {
		err := d.executeSQL(ctx, `
			INSERT INTO parcels (id, complex_id, household_id, kind, storage_location, memo, received_at, status, picked_up_at)
			VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6, CASE WHEN $7 THEN 'pickedUp' ELSE 'held' END,
				CASE WHEN $7 THEN $6::timestamptz + interval '3 hours' END)`,
			d.ComplexID, d.Accounts[parcel.login].HouseholdID, parcel.kind, parcel.location, parcel.memo,
			d.Now.Add(-time.Duration(parcel.ageHours)*time.Hour), parcel.isPickedUp)
		if err != nil {
			return err
		}
	}
	return nil
}

func (d *Demo) seedDocuments(ctx context.Context) error {
	for _, document := range []struct {
		category, title string
		ageDays         int
	}{
		{"minutes", d.Today.AddDate(0, 0, -4).Format("1월") + " 입주자대표회의 회의록", 4},
		{"accounts", d.Today.AddDate(0, 0, -42).Format("1월") + " 관리비 부과 내역서", 11},
		{"minutes", d.Today.AddDate(0, 0, -36).Format("1월") + " 입주자대표회의 회의록", 36},
		{"accounts", "외부 회계감사 보고서", 70},
		{"other", "장기수선계획서", 140},
		{"bylaws", "공동주택 관리규약", 200},
		{"bylaws", "주차장 운영 규정", 260},
	} {
		fileURL, err := d.uploadFile(ctx, "manager", document.title+".pdf", buildSamplePDF())
		if err != nil {
			return err
		}
		var created api.ComplexDocument
		input := api.ComplexDocumentInput{Category: api.ComplexDocumentCategory(document.category), Title: document.title, FileURL: fileURL}
		if err := d.CallAPI(ctx, "manager", http.MethodPost, "/documents", input, &created); err != nil {
			return err
		}
		if err := d.executeSQL(ctx, `UPDATE documents SET published_at = $2 WHERE id = $1`, created.ID, d.Now.AddDate(0, 0, -document.ageDays)); err != nil {
			return err
		}
	}
	return nil
}

// seedFireInspection completes about half of the units outside building 110, and leaves that of "resident" open.
func (d *Demo) seedFireInspection(ctx context.Context) error {
	var inspection api.FireInspection
	input := api.FireInspectionInput{Title: d.Today.Format("2006년") + " 소방시설 세대점검", DueDate: types.Date{Time: d.Today.AddDate(0, 0, 18)}}
	if err := d.CallAPI(ctx, "manager", http.MethodPost, "/fire-inspections", input, &inspection); err != nil {
		return err
	}
	return d.executeSQL(ctx, `
		INSERT INTO fire_answers (complex_id, inspection_id, household_id, unit_id, item, result, note, photo_urls, submitted_at)
		SELECT $1, $2, household.id, unit.id, checklist.item, CASE WHEN note IS NULL THEN 'ok' ELSE 'defect' END, coalesce(note, ''), '{}',
			$3::timestamptz - unit.floor * interval '2 hours'
		FROM units unit
		JOIN households household ON household.unit_id = unit.id AND household.status = 'current'
		CROSS JOIN unnest('{extinguisher,automaticExtinguisher,kitchenSuppressor,sprinkler,detector,gasAlarm,escapeDevice,refugeSpace}'::text[]) checklist (item)
		LEFT JOIN (VALUES
			('102', '501', 'extinguisher', '압력계 바늘이 초록색 범위 아래에 있어요.'),
			('105', '303', 'detector', '작은방 감지기가 천장에서 떨어져 있어요.'),
			('107', '2101', 'gasAlarm', '전원 표시등이 꺼져 있어요.')
		) defect (building, number, item, note) ON (defect.building, defect.number, defect.item) = (unit.building, unit.number, checklist.item)
		WHERE unit.complex_id = $1 AND unit.building <> '110' AND (unit.floor + unit.line_number) % 2 = 0`, d.ComplexID, inspection.ID, d.Now)
}

// buildSamplePDF returns a valid one-page PDF with a line of text.
func buildSamplePDF() []byte {
	const text = "BT /F1 18 Tf 72 760 Td (Sample document) Tj ET"
	objects := []string{
		"<< /Type /Catalog /Pages 2 0 R >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
		fmt.Sprintf("<< /Length %d >>\nstream\n%s\nendstream", len(text), text),
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
	}
	content, offsetTable := []byte("%PDF-1.4\n"), "0000000000 65535 f \n"
	for index, object := range objects {
		offsetTable += fmt.Sprintf("%010d 00000 n \n", len(content))
		content = fmt.Appendf(content, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	return fmt.Appendf(content, "xref\n0 %[1]d\n%[2]strailer\n<< /Size %[1]d /Root 1 0 R >>\nstartxref\n%[3]d\n%%%%EOF\n", len(objects)+1, offsetTable, len(content))
}
