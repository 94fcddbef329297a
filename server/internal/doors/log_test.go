package doors_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestOwnLogOmitsOtherMembersOfTheHousehold(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	door, resident := server.NewDoorDevice("entrance", "101"), server.NewResident("101", "1203")
	openDoor(resident, door, "auto")
	openDoor(server.NewResident("101", "1203"), door, "manual")

	entries := listLog(resident, "/me/access-log")

	require.Len(t, entries, 1)
	assert.Equal(t, api.AccessMethodAuto, entries[0].Method)
}

func TestAccessLogFilters(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, firstDoor := server.NewManager(), server.NewDoorDevice("entrance", "101")
	server.SetTime(time.Date(2027, time.March, 10, 23, 59, 59, 0, testutil.Seoul))
	openDoor(server.NewResident("101", "1203"), firstDoor, "auto")
	server.Clock.Advance(time.Second)
	server.Fakes.Entry.Doors.FailDoors.Store(true)
	openDoor(server.NewResident("102", "501"), server.NewDoorDevice("entrance", "102"), "manual")

	for query, expectedBuilding := range map[string]string{
		"doorId=" + firstDoor.ID.String(): "101", "result=failed": "102", "method=auto": "101",
		"date=2027-03-10": "101", "date=2027-03-11": "102", "unit=" + url.QueryEscape("102동 501호"): "102",
	} {
		entries := listLog(manager, "/access-log?"+query)
		require.Len(t, entries, 1, query)
		assert.Equal(t, expectedBuilding, entries[0].Unit.Building, query)
	}
}

func TestAccessLogIsEmptyForAnUnknownAddress(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	openDoor(manager, server.NewDoorDevice("entrance", "101"), "manual")

	assert.Empty(t, listLog(manager, "/access-log?unit=999-101"))
	assert.Empty(t, listLog(manager, "/access-log?unit=10"))
}

func TestAccessLogOmitsOtherComplexes(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	door := server.NewDoorDevice("entrance", "101")
	openDoor(server.NewResident("101", "1203"), door, "manual")

	assert.Empty(t, listLog(server.NewComplex().NewManager(), "/access-log?doorId="+door.ID.String()))
}

func TestAccessLogPagesWithinADate(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, door := server.NewManager(), server.NewDoorDevice("entrance", "101")
	for range 3 {
		openDoor(manager, door, "manual")
	}
	const path = "/access-log?date=2027-03-10&limit=2"
	firstPage := testutil.Decode[api.AccessLogPage](manager.Get(path))

	secondPage := listLog(manager, path+"&cursor="+*firstPage.NextCursor)

	require.Len(t, secondPage, 1)
	assert.NotContains(t, firstPage.Items, secondPage[0])
}

func TestAccountDeletionRemovesTheNameFromTheLog(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident, manager := server.NewResident("101", "1203"), server.NewManager()
	openDoor(resident, server.NewDoorDevice("entrance", "101"), "manual")
	require.NotNil(t, listLog(manager, "/access-log")[0].MemberName)

	resident.DeleteAccount(false)

	assert.Nil(t, listLog(manager, "/access-log")[0].MemberName)
}

func TestRetentionKeepsTheLogFor90Days(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	door, resident := server.NewDoorDevice("entrance", "101"), server.NewResident("101", "1203")
	openDoor(resident, door, "auto")
	server.Clock.Advance(time.Hour)
	openDoor(resident, door, "manual")
	server.Clock.Advance(90 * 24 * time.Hour)

	server.RunRetention()

	assert.Equal(t, []string{"manual"}, testutil.QueryValue[[]string](server, `SELECT array_agg(method) FROM access_logs`))
}
