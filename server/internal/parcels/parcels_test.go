package parcels_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

type fixture struct {
	*testutil.Server
	guard, resident *testutil.Client
	parcel          api.ParcelInput
	path            string
}

func buildParcel(building, number string) api.ParcelInput {
	return api.ParcelInput{ID: uuid.New(), Building: building, Number: number, Kind: api.ParcelKindBox, StorageLocation: "정문 경비실"}
}

// holdParcel starts a server with one parcel held for unit 101-1203.
func holdParcel(t *testing.T) fixture {
	t.Parallel()
	server, parcel := testutil.NewServer(t), buildParcel("101", "1203")
	f := fixture{Server: server, guard: server.NewGuard(), resident: server.NewResident("101", "1203"), parcel: parcel, path: "/parcels/" + parcel.ID.String()}
	f.guard.Post("/parcels", parcel).RequireSuccess()
	return f
}

func listParcels(client *testutil.Client, query string) []api.Parcel {
	return testutil.Decode[api.ParcelPage](client.Get("/parcels?status=" + query)).Items
}

func TestParcelNotifiesOnlyItsHousehold(t *testing.T) {
	f := holdParcel(t)
	recipient := f.NewResident("102", "501")

	f.guard.Post("/parcels", buildParcel("102동", "0501호")).RequireSuccess()

	assert.Equal(t, []string{"/parcels"}, recipient.ListNotificationLinks())
	assert.Len(t, f.resident.ListNotificationLinks(), 1)
}

func TestRepeatedRequestRecordsAndNotifiesOnce(t *testing.T) {
	f := holdParcel(t)

	f.guard.Post("/parcels", f.parcel).RequireSuccess()

	assert.Len(t, listParcels(f.resident, "held"), 1)
	assert.Len(t, f.resident.ListNotificationLinks(), 1)
}

func TestRepeatedIDForAnotherUnitIsRefused(t *testing.T) {
	f := holdParcel(t)
	f.parcel.Number = "1202"

	f.guard.Post("/parcels", f.parcel).RequireProblem(http.StatusConflict, "parcel_already_recorded")
}

func TestParcelForUnknownUnitIsRefused(t *testing.T) {
	f := holdParcel(t)

	f.guard.Post("/parcels", buildParcel("101", "9901")).RequireProblem(http.StatusBadRequest, "unknown_unit")
}

func TestRepeatedPickupKeepsFirstTime(t *testing.T) {
	f := holdParcel(t)
	f.resident.Put(f.path+"/pickup", nil).RequireSuccess()
	f.Clock.Advance(time.Hour)

	f.guard.Put(f.path+"/pickup", nil).RequireSuccess()

	assert.WithinDuration(t, testutil.StartTime, *listParcels(f.resident, "pickedUp")[0].PickedUpAt, 0)
}

func TestParcelIsInvisibleToOtherHouseholdAndComplex(t *testing.T) {
	f := holdParcel(t)
	otherGuard := f.NewComplex().NewGuard()

	for _, client := range []*testutil.Client{f.NewResident("101", "1202"), otherGuard} {
		assert.Empty(t, listParcels(client, "held"))
		client.Put(f.path+"/pickup", nil).RequireNotFound()
	}
	otherGuard.Delete(f.path).RequireNotFound()
}

func TestStaffSearchAcceptsAddressSpellings(t *testing.T) {
	f := holdParcel(t)
	f.guard.Post("/parcels", buildParcel("102", "501")).RequireSuccess()

	for _, search := range []string{"1203", "101동", "101-1203", "101동 1203호", "101 12"} {
		found := listParcels(f.guard, "held&search="+url.QueryEscape(search))
		assert.Equal(t, []uuid.UUID{f.parcel.ID}, convert.Slice(found, func(parcel api.Parcel) uuid.UUID { return parcel.ID }), search)
	}
}

func TestDeletedParcelLeavesHouseholdList(t *testing.T) {
	f := holdParcel(t)

	f.guard.Delete(f.path).RequireSuccess()

	assert.Empty(t, listParcels(f.resident, "held"))
}

func TestGuardQueueCountsHeldParcels(t *testing.T) {
	f := holdParcel(t)

	counts := map[string]int{}
	for _, queue := range testutil.Decode[api.Home](f.guard.Get("/home")).Queues {
		counts[queue.Name] = queue.Count
	}

	assert.Equal(t, 1, counts["heldParcels"])
}

func TestParcelOfFormerHouseholdIsListedForStaffOnly(t *testing.T) {
	f := holdParcel(t)

	f.MoveOut(f.resident)

	assert.Empty(t, listParcels(f.NewResident("101", "1203"), "held"))
	assert.True(t, listParcels(f.guard, "held")[0].MovedOut)
}

func TestParcelFollowsTransferredHousehold(t *testing.T) {
	f := holdParcel(t)

	f.TransferHousehold(f.resident, "102", "501")

	assert.Equal(t, api.UnitAddress{Building: "102", Number: "501"}, listParcels(f.resident, "held")[0].Unit)
}

func TestRetentionKeepsHeldParcelOfCurrentHousehold(t *testing.T) {
	f := holdParcel(t)
	f.guard.Put(f.path+"/pickup", nil).RequireSuccess()
	f.guard.Post("/parcels", buildParcel("102", "501")).RequireSuccess()
	f.Clock.Advance(181 * 24 * time.Hour)

	f.RunRetention()

	assert.Equal(t, []string{"held"}, testutil.QueryValue[[]string](f.Server, `SELECT array_agg(status) FROM parcels`))
}

func TestDeletingParcelWithdrawsOnlyItsNotification(t *testing.T) {
	f := holdParcel(t)
	f.guard.Post("/parcels", buildParcel("101", "1203")).RequireSuccess()

	f.guard.Delete(f.path).RequireSuccess()

	assert.Len(t, f.resident.ListNotificationLinks(), 1)
}

func TestStaffListTellsWhetherHouseholdUsesApp(t *testing.T) {
	f := holdParcel(t)

	f.guard.Post("/parcels", buildParcel("102", "501")).RequireSuccess()

	assert.True(t, listParcels(f.guard, "held&search=1203")[0].HasMembers)
	assert.False(t, listParcels(f.guard, "held&search=501")[0].HasMembers)
}

func TestRetentionDeletesHeldParcelAfterMoveOut(t *testing.T) {
	f := holdParcel(t)
	f.MoveOut(f.resident)

	f.Clock.Advance(181 * 24 * time.Hour)
	f.RunRetention()

	assert.Empty(t, listParcels(f.NewGuard(), "held"))
}
