package chargers_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/dev/fake"
	"madang/server/internal/api"
	"madang/server/internal/app"
	"madang/server/internal/chargers"
	"madang/server/internal/platform/config"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

// scriptedFeed returns what the test has put in its fields.
type scriptedFeed struct {
	chargers []chargers.Charger
	changes  []chargers.StatusChange
}

func (f *scriptedFeed) FetchChargers(context.Context, string) ([]chargers.Charger, error) {
	return f.chargers, nil
}

func (f *scriptedFeed) FetchStatusChanges(context.Context, string) ([]chargers.StatusChange, error) {
	return f.changes, nil
}

func useFeed(feed chargers.ChargerFeed) testutil.Option {
	return func(_ *config.Config, adapters *app.Adapters) { adapters.Chargers.Feed = feed }
}

func buildCharger(stationID, id string, latitude float64) chargers.Charger {
	return chargers.Charger{ID: id, Status: api.ChargerStatusAvailable, Station: chargers.Station{ID: stationID, Latitude: latitude, Longitude: 127.0145}}
}

func setDistricts(tenant *testutil.Complex, codes ...string) {
	tenant.NewManager().Put("/charger-districts", api.ChargerDistrictsInput{Codes: append([]string{}, codes...)}).RequireSuccess()
}

func startSynchronizedServer(t *testing.T, options ...testutil.Option) *testutil.Server {
	t.Parallel()
	server := testutil.NewServer(t, options...)
	setDistricts(server.Complex, fake.DemoDistrictCode)
	server.RunDueTasks()
	return server
}

func pollAfter(server *testutil.Server, delay time.Duration) {
	server.Clock.Advance(delay)
	server.RunDueTasks()
}

func listStations(tenant *testutil.Complex) api.ChargerStationList {
	return testutil.Decode[api.ChargerStationList](tenant.NewResident("101", "1203").Get("/charger-stations"))
}

func listStationIDs(tenant *testutil.Complex) []string {
	return convert.Slice(listStations(tenant).Items, func(station api.ChargerStation) string { return station.ID })
}

func TestStationsAreSortedByDistanceWithinRadius(t *testing.T) {
	server := startSynchronizedServer(t, useFeed(&scriptedFeed{chargers: []chargers.Charger{
		buildCharger("2 km", "01", 37.5645), buildCharger("10 km", "01", 37.6365), buildCharger("1 km", "01", 37.5375),
	}}))

	assert.Equal(t, []string{"1 km", "2 km"}, listStationIDs(server.Complex))
}

func TestChargersAreGroupedByStationWithoutRepeats(t *testing.T) {
	server := startSynchronizedServer(t, useFeed(&scriptedFeed{chargers: []chargers.Charger{
		buildCharger("A", "01", 37.55), buildCharger("B", "01", 37.55), buildCharger("A", "02", 37.55), buildCharger("A", "02", 37.55),
	}}))

	chargerCounts := convert.Slice(listStations(server.Complex).Items, func(station api.ChargerStation) int { return len(station.Chargers) })

	assert.Equal(t, []int{2, 1}, chargerCounts)
}

func TestStatusPollUpdatesOnlyChangedCharger(t *testing.T) {
	server := startSynchronizedServer(t, useFeed(&scriptedFeed{
		chargers: []chargers.Charger{buildCharger("A", "01", 37.55), buildCharger("A", "02", 37.55)},
		changes:  []chargers.StatusChange{{StationID: "A", ChargerID: "02", Status: api.ChargerStatusInUse}},
	}))

	pollAfter(server, 5*time.Minute)

	statuses := convert.Slice(listStations(server.Complex).Items[0].Chargers, func(charger api.Charger) api.ChargerStatus { return charger.Status })
	assert.Equal(t, []api.ChargerStatus{"available", "inUse"}, statuses)
}

func TestStatusPollWithoutChangesAdvancesUpdateTime(t *testing.T) {
	server := startSynchronizedServer(t, useFeed(&scriptedFeed{chargers: []chargers.Charger{buildCharger("A", "01", 37.55)}}))

	pollAfter(server, 5*time.Minute)

	assert.WithinDuration(t, server.Clock.Now(), listStations(server.Complex).Items[0].UpdatedAt, 0)
}

func TestFailedPollKeepsDataAndUpdateTime(t *testing.T) {
	server := startSynchronizedServer(t)
	expected := listStations(server.Complex)
	require.NotEmpty(t, expected.Items)
	server.Fakes.Chargers.FailRequests.Store(true)

	pollAfter(server, 20*time.Minute)

	assert.Equal(t, expected, listStations(server.Complex))
}

func TestEmptyReloadKeepsStoredStations(t *testing.T) {
	feed := &scriptedFeed{chargers: []chargers.Charger{buildCharger("A", "01", 37.55)}}
	server := startSynchronizedServer(t, useFeed(feed))
	feed.chargers = nil

	pollAfter(server, 24*time.Hour)

	assert.Equal(t, []string{"A"}, listStationIDs(server.Complex))
}

func TestReloadRemovesStationsThatLeftFeed(t *testing.T) {
	feed := &scriptedFeed{chargers: []chargers.Charger{buildCharger("A", "01", 37.55), buildCharger("B", "01", 37.55)}}
	server := startSynchronizedServer(t, useFeed(feed))
	feed.chargers = feed.chargers[1:]

	pollAfter(server, 24*time.Hour)

	assert.Equal(t, []string{"B"}, listStationIDs(server.Complex))
}

func TestGapOverTenMinutesCausesReload(t *testing.T) {
	server := startSynchronizedServer(t)

	pollAfter(server, 10*time.Minute)
	pollAfter(server, 11*time.Minute)

	assert.Equal(t, []string{"info 11200", "status 11200", "info 11200"}, server.Fakes.Chargers.GetRecords())
}

func TestDistrictIsReloadedDaily(t *testing.T) {
	server := startSynchronizedServer(t)
	server.ExecuteSQL(`UPDATE charger_districts SET reloaded_at = reloaded_at - interval '23 hours 55 minutes'`)

	pollAfter(server, 5*time.Minute)

	assert.Equal(t, []string{"info 11200", "info 11200"}, server.Fakes.Chargers.GetRecords())
}

func TestOnePollServesEveryComplexOfDistrict(t *testing.T) {
	server := startSynchronizedServer(t)
	other := server.NewComplex()

	setDistricts(other, fake.DemoDistrictCode)
	pollAfter(server, 5*time.Minute)

	assert.Equal(t, []string{"info 11200", "status 11200"}, server.Fakes.Chargers.GetRecords())
	assert.NotEmpty(t, listStationIDs(other))
}

func TestExhaustedQuotaPausesPollsUntilKoreanMidnight(t *testing.T) {
	server := startSynchronizedServer(t)
	server.Fakes.Chargers.ExceedQuota.Store(true)
	pollAfter(server, 5*time.Minute)

	pollAfter(server, 13*time.Hour+54*time.Minute)
	assert.Len(t, server.Fakes.Chargers.GetRecords(), 2)

	pollAfter(server, time.Minute)
	assert.Len(t, server.Fakes.Chargers.GetRecords(), 3)
}

func TestUnlistedDistrictIsNotPolled(t *testing.T) {
	server := startSynchronizedServer(t)

	setDistricts(server.Complex)
	pollAfter(server, time.Hour)

	assert.Len(t, server.Fakes.Chargers.GetRecords(), 1)
}

func TestRetentionDeletesOnlyUnlistedDistricts(t *testing.T) {
	server := startSynchronizedServer(t)
	setDistricts(server.Complex, "11140")

	server.RunRetention()

	assert.Equal(t, []string{"11140"}, testutil.QueryValue[[]string](server, `SELECT array_agg(code) FROM charger_districts`))
}

func TestComplexWithoutDistrictGetsNoStations(t *testing.T) {
	server := startSynchronizedServer(t)

	assert.Equal(t, api.ChargerStationList{FeedState: "noDistrict", Items: []api.ChargerStation{}}, listStations(server.NewComplex()))
}

func TestUnconfiguredFeedIsReportedAsUnavailable(t *testing.T) {
	server := startSynchronizedServer(t, useFeed(nil))

	assert.Equal(t, api.ChargerStationListFeedStateUnavailable, listStations(server.Complex).FeedState)
}
