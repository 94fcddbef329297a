package places_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/korean"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

func (f fixture) uploadLines(category string, lines ...string) testutil.Response {
	return f.manager.Upload("/place-imports", "places.csv", []byte(strings.Join(lines, "\r\n")), map[string]string{"category": category})
}

func (f fixture) previewShops(lines ...string) api.PlaceImport {
	return testutil.Decode[api.PlaceImport](f.uploadLines("shop", lines...))
}

func confirmImport(client *testutil.Client, preview api.PlaceImport) testutil.Response {
	return client.Post("/place-imports/"+preview.ID.String()+"/confirmation", nil)
}

func TestImportReadsPublicHospitalLayoutInCP949(t *testing.T) {
	f := startServer(t)
	header := "기관ID,주소,병원분류,병원분류명,기관명,대표전화1,응급실전화"
	for _, suffix := range []string{"C", "S"} {
		for _, day := range []string{"월요일", "화요일", "수요일", "목요일", "금요일", "토요일", "일요일", "공휴일"} {
			header += ",진료시간(" + day + ")" + suffix
		}
	}
	content, err := korean.EUCKR.NewEncoder().String(header + ",병원경도,병원위도\n" +
		`A0000001,"한빛로 70, 2층",C,의원,새봄내과의원,02-0000-2001,02-0000-9999,1830,1830,2100,1830,1830,1300,,1300,0900,0900,0900,0900,900,09:30,,1000,127.0151234567,37.5471234567`)
	require.NoError(t, err)

	preview := testutil.Decode[api.PlaceImport](f.uploadLines("hospital", content))

	assert.Equal(t, []api.PlaceInput{{
		Category: "hospital", Name: "새봄내과의원", Specialty: "의원", Address: "한빛로 70, 2층", Phone: "02-0000-2001",
		Hours:    "월–화 09:00–18:30\n수 09:00–21:00\n목–금 09:00–18:30\n토 09:30–13:00\n공휴일 10:00–13:00",
		Latitude: new(37.547123), Longitude: new(127.015123),
	}}, preview.Samples)
}

func TestPreviewAccountsForEveryRow(t *testing.T) {
	f := startServer(t)

	preview := f.previewShops("이름,주소", "밀밭 베이커리,한빛로 70", "꽃집,한빛로 72", "꽃집,한빛로  72", "세탁소,")

	assert.Equal(t, []int{4, 1, 1, 1, 1}, []int{preview.RowCount, preview.UpdatedCount, preview.NewCount, preview.DuplicateCount, preview.InvalidCount})
	assert.Equal(t, []api.PlaceImportDuplicate{{Row: 4, FirstRow: 3, Name: "꽃집"}}, preview.Duplicates)
}

func TestPlacesAreAddedOnlyByConfirmation(t *testing.T) {
	f := startServer(t)
	preview := f.previewShops("이름,주소", "꽃집,한빛로 72")
	assert.Len(t, listPlaces(f.resident, "shop"), 1)

	confirmImport(f.manager, preview).RequireSuccess()
	confirmImport(f.manager, preview).RequireSuccess()

	assert.Len(t, listPlaces(f.resident, "shop"), 2)
}

func TestImportUpdatesPlaceAndKeepsValuesOfEmptyCells(t *testing.T) {
	f := startServer(t)

	confirmImport(f.manager, f.previewShops("상호명,주소,전화번호,영업시간", "밀밭 베이커리,한빛로 70,,매일 08:00–21:00")).RequireSuccess()

	place := testutil.Decode[api.PlaceDetail](f.resident.Get(f.placePath)).Place
	assert.Equal(t, []string{bakery.Phone, "매일 08:00–21:00"}, []string{place.Phone, place.Hours})
}

func TestPreviewNamesRowColumnAndCause(t *testing.T) {
	f := startServer(t)

	preview := f.previewShops("이름,주소,전화,위도,경도,진료시간(월요일)S,진료시간(월요일)C",
		",한빛로 1,,,,,", "가,주소,문의,,,,", "나,주소,,127.01,37.54,,", "다,주소,,37.54,,,", "라,주소,,북위,127.01,,", "마,주소,,,,0900,1875",
		strings.Repeat("바", 101)+",주소,,,,,")

	assert.Equal(t, []string{
		"2 이름 place_cell_empty", "3 전화 invalid_place_phone", "4 위도 place_too_far", "5 경도 incomplete_coordinates",
		"6 위도 invalid_decimal", "7 진료시간(월요일)C invalid_place_time", "8 이름 place_cell_too_long",
	}, convert.Slice(preview.Errors, func(problem api.SpreadsheetProblem) string {
		return fmt.Sprintf("%d %s %s", problem.Row, *problem.Column, problem.Code)
	}))
}

func TestImportNormalisesPhoneSpellings(t *testing.T) {
	f := startServer(t)

	preview := f.previewShops("이름,주소,전화", "가,주소,(02) 2000-1234", "나,주소,220001234", "다,주소,15880000", "라,주소,-")

	assert.Equal(t, []string{"02-2000-1234", "0220001234", "15880000", ""},
		convert.Slice(preview.Samples, func(place api.PlaceInput) string { return place.Phone }))
}

func TestImportReadsDigitsThatWereFormattedAsNumbers(t *testing.T) {
	f := startServer(t)

	place := f.previewShops("이름,주소,전화,진료시간(월요일)S,진료시간(월요일)C", `꽃집,한빛로 72,15880000.0,930.0,"1,830"`).Samples[0]

	assert.Equal(t, []string{"15880000", "월 09:30–18:30"}, []string{place.Phone, place.Hours})
}

func TestImportWithInvalidRowCannotBeConfirmed(t *testing.T) {
	f := startServer(t)

	confirmImport(f.manager, f.previewShops("이름,주소", "꽃집,한빛로 72", "세탁소,")).RequireProblem(http.StatusConflict, "place_import_invalid")
}

func TestImportWithoutCategoryIsRefused(t *testing.T) {
	f := startServer(t)

	f.uploadLines("", "이름,주소", "꽃집,한빛로 72").RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestImportCannotBeConfirmedFromOtherComplex(t *testing.T) {
	f := startServer(t)

	confirmImport(f.NewComplex().NewManager(), f.previewShops("이름,주소", "꽃집,한빛로 72")).RequireNotFound()
}

func TestRetentionDeletesOldPreview(t *testing.T) {
	f := startServer(t)
	preview := f.previewShops("이름,주소", "꽃집,한빛로 72")
	f.SetTime(testutil.StartTime.AddDate(0, 0, 2))

	f.RunRetention()

	confirmImport(f.manager, preview).RequireNotFound()
}

func TestPreviewReportsUnreadSheets(t *testing.T) {
	f := startServer(t)
	workbook := excelize.NewFile()
	_, err := workbook.NewSheet("Sheet2")
	require.NoError(t, err)
	for _, sheet := range workbook.GetSheetList() {
		require.NoError(t, workbook.SetSheetRow(sheet, "A1", &[]string{"이름", "주소"}))
		require.NoError(t, workbook.SetSheetRow(sheet, "A2", &[]string{sheet, "한빛로 72"}))
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	response := f.manager.Upload("/place-imports", "places.xlsx", content.Bytes(), map[string]string{"category": "shop"})

	assert.True(t, testutil.Decode[api.PlaceImport](response).HasOtherSheets)
}
