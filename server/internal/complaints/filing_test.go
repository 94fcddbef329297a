package complaints_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/complaints"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/principal"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

// fixture is a complex with one complaint, which has a photo, from the household of 101-101.
type fixture struct {
	*testutil.Server
	resident, manager *testutil.Client
	input             api.NewComplaint
	path, photoURL    string
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := testutil.NewServer(t)
	f := fixture{Server: server, resident: server.NewResident("101", "101"), manager: server.NewManager(), input: buildComplaint("욕실")}
	f.photoURL = f.resident.UploadPhoto()
	f.input.PhotoUrls = []string{f.photoURL}
	f.path = f.fileComplaint(f.resident, f.input)
	return f
}

func buildComplaint(location string) api.NewComplaint {
	return api.NewComplaint{ID: uuid.New(), Category: api.ComplaintCategoryDefect, Location: location, Text: "물이 새요", PhotoUrls: []string{}}
}

// fileComplaint returns the path of the new complaint.
func (f fixture) fileComplaint(client *testutil.Client, input api.NewComplaint) string {
	f.Clock.Advance(time.Minute)
	client.Post("/complaints", input).RequireSuccess()
	return "/complaints/" + input.ID.String()
}

func (f fixture) getComplaint() api.Complaint {
	return testutil.Decode[api.Complaint](f.resident.Get(f.path))
}

func listLocations(client *testutil.Client, path string) []string {
	page := testutil.Decode[api.ComplaintPage](client.Get(path))
	return convert.Slice(page.Items, func(complaint api.ComplaintSummary) string { return complaint.Location })
}

func TestNewComplaintNotifiesManagersOnly(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, []string{f.path}, f.manager.ListNotificationLinks())
	assert.Empty(t, f.resident.ListNotificationLinks())
}

func TestHouseholdAndManagersReadComplaintAndPhoto(t *testing.T) {
	f := newFixture(t)

	for _, client := range []*testutil.Client{f.NewResident("101", "101"), f.manager} {
		client.Get(f.path).RequireSuccess()
		client.Get(f.photoURL).RequireSuccess()
	}
}

func TestOthersCannotReachComplaintOrPhoto(t *testing.T) {
	f := newFixture(t)

	for _, client := range []*testutil.Client{f.NewResident("101", "102"), f.NewGuard(), f.NewComplex().NewManager()} {
		client.Get(f.path).RequireNotFound()
		client.Get(f.photoURL).RequireNotFound()
		client.Post(f.path+"/replies", api.NewReply{ID: uuid.New(), Text: "답글"}).RequireNotFound()
	}
}

func TestRetriedComplaintIsFiledOnce(t *testing.T) {
	f := newFixture(t)

	f.fileComplaint(f.resident, f.input)

	assert.Len(t, listLocations(f.resident, "/complaints"), 1)
	assert.Len(t, f.manager.ListNotificationLinks(), 1)
}

func TestLateRetryWithOtherTextIsRefused(t *testing.T) {
	f := newFixture(t)
	f.Clock.Advance(11 * time.Minute)

	f.input.Text = "전혀 다른 문제"

	f.resident.Post("/complaints", f.input).RequireProblem(http.StatusConflict, "id_in_use")
}

func TestPlateIsStoredAsParkingStoresIt(t *testing.T) {
	f := newFixture(t)
	input := buildComplaint("지하 1층")
	input.Plate = new("12가-3456")

	path := f.fileComplaint(f.manager, input)

	assert.Equal(t, new("12가3456"), testutil.Decode[api.Complaint](f.manager.Get(path)).Summary.Plate)
}

func TestCreateComplaintRejectsIDOfAnotherHousehold(t *testing.T) {
	f := newFixture(t)

	f.NewResident("101", "102").Post("/complaints", f.input).RequireProblem(http.StatusConflict, "id_in_use")
}

func TestStaffFileForHousehold(t *testing.T) {
	f := newFixture(t)
	input := buildComplaint("주방")
	input.Unit = &api.ComplaintUnitInput{Building: "101동", Number: "101호"}

	path := f.fileComplaint(f.NewGuard(), input)

	assert.Equal(t, []string{"주방", "욕실"}, listLocations(f.resident, "/complaints"))
	assert.Equal(t, []string{path}, f.resident.ListNotificationLinks())
}

func TestResidentCannotFileForAnotherUnit(t *testing.T) {
	f := newFixture(t)
	input := buildComplaint("주방")
	input.Unit = &api.ComplaintUnitInput{Building: "102", Number: "101"}

	f.resident.Post("/complaints", input).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestStaffMustNameUnitOrPlate(t *testing.T) {
	f := newFixture(t)

	f.manager.Post("/complaints", buildComplaint("주방")).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestPlateComplaintIsReadableByItsAuthorAndManagersOnly(t *testing.T) {
	f := newFixture(t)
	guard, input := f.NewGuard(), buildComplaint("지하 1층")
	input.Plate = new("12가 3456")

	path := f.fileComplaint(guard, input)

	assert.Equal(t, []string{"지하 1층"}, listLocations(guard, "/complaints"))
	assert.Equal(t, new("12가3456"), testutil.Decode[api.Complaint](guard.Get(path)).Summary.Plate)
	f.manager.Get(path).RequireSuccess()
	f.NewGuard().Get(path).RequireNotFound()
	f.resident.Get(path).RequireNotFound()
}

func TestCreateForHouseholdSharesPhotosOfAnotherItem(t *testing.T) {
	f := newFixture(t)
	ctx := principal.NewContext(t.Context(), principal.Principal{
		Access: principal.Manager, UserID: f.manager.UserID, MembershipID: f.manager.MembershipID, ComplexID: f.ComplexID,
	})
	neighbour := f.NewResident("102", "101")
	request := complaints.Request{
		HouseholdID: neighbour.HouseholdID, Category: api.ComplaintCategoryDefect, Location: "감지기", Text: "고장", PhotoURLs: []string{f.photoURL},
	}

	require.NoError(t, f.Services.RunTransaction(ctx, func(tx pgx.Tx) error {
		_, err := complaints.CreateForHousehold(ctx, tx, f.Services, request)
		return err
	}))

	assert.Equal(t, []string{"감지기"}, listLocations(neighbour, "/complaints"))
	neighbour.Get(f.photoURL).RequireSuccess()
}

func TestNextHouseholdSeesNoEarlierComplaint(t *testing.T) {
	f := newFixture(t)

	f.MoveOut(f.resident)

	nextResident := f.NewResident("101", "101")
	nextResident.Get(f.path).RequireNotFound()
	assert.Empty(t, listLocations(nextResident, "/complaints"))
}

func TestTransferredHouseholdKeepsComplaintWithOriginalAddress(t *testing.T) {
	f := newFixture(t)

	f.TransferHousehold(f.resident, "102", "301")

	assert.Equal(t, &api.UnitAddress{Building: "101", Number: "101"}, f.getComplaint().Summary.Unit)
	f.NewResident("102", "301").Get(f.photoURL).RequireSuccess()
}

func TestRetentionDeletesOnlyClosedComplaintsAfterThreeYears(t *testing.T) {
	f := newFixture(t)
	f.fileComplaint(f.resident, buildComplaint("주방"))
	f.setStatus(api.ComplaintStatusInputStatusResolved, "").RequireSuccess()

	f.SetTime(f.Clock.Now().AddDate(3, 0, 1))
	f.RunRetention()

	assert.Equal(t, []string{"주방"}, testutil.QueryValue[[]string](f.Server, `SELECT array_agg(location) FROM complaints`))
}
