package keco_test

import (
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/chargers"
	"madang/server/internal/chargers/keco"
)

const serviceKey = "secret+key/="

type feedRow = map[string]string

func buildRow(overrides feedRow) feedRow {
	row := feedRow{
		"statNm": "솔바람 공영주차장", "statId": "TS000001", "chgerId": "01", "chgerType": "06", "addr": "서울특별시 성동구 솔바람길 12",
		"addrDetail": " 지하 1층", "location": "", "lat": "37.5496", "lng": "127.0181", "useTime": "24시간 이용가능", "busiId": "TS",
		"busiNm": "한빛충전", "busiCall": "1600-0000", "stat": "2", "statUpdDt": "20270310093000", "nowTsdt": "", "output": "50",
		"zcode": "11", "zscode": "11200", "parkingFree": "Y", "limitYn": "N", "limitDetail": "", "delYn": "N",
	}
	maps.Copy(row, overrides)
	return row
}

func buildRows(firstID, count int) []feedRow {
	rows := make([]feedRow, count)
	for index := range rows {
		rows[index] = buildRow(feedRow{"chgerId": fmt.Sprintf("%02d", firstID+index)})
	}
	return rows
}

func encodePage(totalCount int, rows ...feedRow) string {
	content, _ := json.Marshal(append([]feedRow{}, rows...)) // A map of strings always encodes.
	return fmt.Sprintf(`{"items":{"item":%s},"resultCode":"00","resultMsg":"NORMAL SERVICE.","totalCount":%d,"pageNo":1,"numOfRows":%d}`,
		content, totalCount, len(rows))
}

func encodeGatewayError(code string) string {
	return `{"OpenAPI_ServiceResponse": {"cmmMsgHeader": {"errMsg": "ERROR", "returnAuthMsg": "오류", "returnReasonCode": "` + code + `"}}}`
}

func startFeed(t *testing.T, handler http.HandlerFunc) (*keco.Client, *httptest.Server) {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	client, err := keco.NewClient(keco.Settings{URL: server.URL + "/EvCharger", ServiceKey: serviceKey, PageSize: 10})
	require.NoError(t, err)
	return client, server
}

// fetchPages answers pageNo n with bodies[n-1], and every later page with HTTP 500.
func fetchPages(t *testing.T, status int, bodies ...string) ([]chargers.Charger, error) {
	client, _ := startFeed(t, func(writer http.ResponseWriter, request *http.Request) {
		pageNumber, _ := strconv.Atoi(request.FormValue("pageNo"))
		if pageNumber > len(bodies) {
			writer.WriteHeader(http.StatusInternalServerError)
			return
		}
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, bodies[pageNumber-1])
	})
	return client.FetchChargers(t.Context(), "11200")
}

func TestFetchChargersMapsRow(t *testing.T) {
	fetched, err := fetchPages(t, http.StatusOK, encodePage(1, buildRow(feedRow{"limitYn": "Y", "limitDetail": "입주민 전용"})))

	require.NoError(t, err)
	assert.Equal(t, []chargers.Charger{{
		ID: "01", Status: api.ChargerStatusAvailable, OutputKilowatts: new(50), Restricted: true,
		Connectors: []api.ChargerConnector{api.ChargerConnectorChademo, api.ChargerConnectorAc3, api.ChargerConnectorDcCombo},
		Station: chargers.Station{
			ID: "TS000001", Name: "솔바람 공영주차장", Address: "서울특별시 성동구 솔바람길 12 지하 1층", Latitude: 37.5496, Longitude: 127.0181,
			Hours: "24시간 이용가능", Operator: "한빛충전", OperatorPhone: "1600-0000", Restriction: "입주민 전용", FreeParking: true,
		},
	}}, fetched)
}

func TestFetchChargersMapsStatusCodes(t *testing.T) {
	for code, expected := range map[string]api.ChargerStatus{"1": "offline", "2": "available", "3": "inUse", "4": "offline", "5": "offline", "6": "inUse", "9": "unknown", "": "unknown"} {
		fetched, err := fetchPages(t, http.StatusOK, encodePage(1, buildRow(feedRow{"stat": code})))

		require.NoError(t, err)
		assert.Equal(t, expected, fetched[0].Status, "stat %q", code)
	}
}

func TestFetchChargersDropsDeletedAndUnlocatedRows(t *testing.T) {
	fetched, err := fetchPages(t, http.StatusOK, encodePage(4,
		buildRow(feedRow{"delYn": "Y"}), buildRow(feedRow{"lat": ""}), buildRow(feedRow{"lng": "NaN"}), buildRow(feedRow{"chgerId": "04"})))

	require.NoError(t, err)
	require.Len(t, fetched, 1)
	assert.Equal(t, "04", fetched[0].ID)
}

func TestFetchChargersFollowsTotalCountThatChangesBetweenPages(t *testing.T) {
	fetched, err := fetchPages(t, http.StatusOK,
		encodePage(20, buildRows(1, 10)...), encodePage(21, buildRows(11, 10)...), encodePage(21, buildRows(21, 1)...))

	require.NoError(t, err)
	assert.Len(t, fetched, 21)
}

func TestFetchChargersStopsAtEmptyLastPage(t *testing.T) {
	fetched, err := fetchPages(t, http.StatusOK, encodePage(11, buildRows(1, 10)...), encodePage(0))

	require.NoError(t, err)
	assert.Len(t, fetched, 10)
}

func TestFetchChargersRefusesEmptyPageWhileRowsRemain(t *testing.T) {
	_, err := fetchPages(t, http.StatusOK, encodePage(30, buildRows(1, 10)...), encodePage(30))

	assert.ErrorContains(t, err, "page 2 is empty after 10 of 30 rows")
}

func TestFetchChargersReturnsNoPartialResultAfterFailedPage(t *testing.T) {
	fetched, err := fetchPages(t, http.StatusOK, encodePage(30, buildRows(1, 10)...))

	assert.ErrorContains(t, err, "HTTP 500")
	assert.Empty(t, fetched)
}

func TestFetchChargersReportsRejectedKey(t *testing.T) {
	_, err := fetchPages(t, http.StatusForbidden, encodeGatewayError("30"))

	assert.ErrorContains(t, err, `HTTP 403 with result code "30"`)
}

func TestFetchChargersRecognisesQuotaError(t *testing.T) {
	for body, status := range map[string]int{
		encodeGatewayError("22"): http.StatusTooManyRequests,
		"<OpenAPI_ServiceResponse><returnReasonCode>22</returnReasonCode></OpenAPI_ServiceResponse>": http.StatusOK,
	} {
		_, err := fetchPages(t, status, body)

		assert.ErrorIs(t, err, chargers.ErrQuotaExceeded)
	}
}

func TestConnectionErrorOmitsServiceKey(t *testing.T) {
	client, _ := startFeed(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	_, err := client.FetchChargers(t.Context(), "11200")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret")
}

func TestFetchStatusChangesRequestsTenMinutesOfOneDistrict(t *testing.T) {
	requests := make(chan *url.URL, 1)
	client, _ := startFeed(t, func(writer http.ResponseWriter, request *http.Request) {
		requests <- request.URL
		_, _ = io.WriteString(writer, encodePage(1, feedRow{"busiId": "TS", "statId": "TS000001", "chgerId": "02", "stat": "3"}))
	})

	changes, err := client.FetchStatusChanges(t.Context(), "11200")

	require.NoError(t, err)
	assert.Equal(t, []chargers.StatusChange{{StationID: "TS000001", ChargerID: "02", Status: api.ChargerStatusInUse}}, changes)
	address := <-requests
	assert.Equal(t, "/EvCharger/getChargerStatus", address.Path)
	assert.Equal(t, url.Values{
		"serviceKey": {serviceKey}, "zscode": {"11200"}, "period": {"10"}, "pageNo": {"1"}, "numOfRows": {"10"}, "dataType": {"JSON"},
	}, address.Query())
}

func TestNewClientRequiresServiceKey(t *testing.T) {
	_, err := keco.NewClient(keco.Settings{URL: "https://feed.example.test", PageSize: 10})

	assert.ErrorContains(t, err, "CHARGER_FEED_KEY")
}
