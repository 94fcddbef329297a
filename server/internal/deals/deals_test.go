package deals_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func startServer(t *testing.T) (server *testutil.Server, manager, resident *testutil.Client) {
	t.Parallel()
	server = testutil.NewServer(t)
	return server, server.NewManager(), server.NewResident("101", "1203")
}

// buildDeal returns a deal that ends on endDay of March 2027. The clock starts on the 10th.
func buildDeal(title string, endDay int) api.DealInput {
	return api.DealInput{
		Kind: api.DealKindShopping, Title: title, Price: 19900, DiscountPercent: 30, CheckoutURL: "https://shop.example.test/items/1?ref=madang",
		EndDate: types.Date{Time: time.Date(2027, time.March, endDay, 0, 0, 0, 0, time.UTC)},
	}
}

func createDeal(manager *testutil.Client, input api.DealInput) (path string) {
	return "/deals/" + testutil.Decode[api.Deal](manager.Post("/deals", input)).ID.String()
}

func listTitles(client *testutil.Client, query string) []string {
	return convert.Slice(testutil.Decode[api.DealPage](client.Get("/deals"+query)).Items, func(deal api.Deal) string { return deal.Title })
}

func TestDealsArePagedByEndDate(t *testing.T) {
	_, manager, resident := startServer(t)
	createDeal(manager, buildDeal("later", 20))
	createDeal(manager, buildDeal("sooner", 12))

	firstPage := testutil.Decode[api.DealPage](resident.Get("/deals?limit=1"))

	assert.Equal(t, "sooner", firstPage.Items[0].Title)
	assert.Equal(t, []string{"later"}, listTitles(resident, "?cursor="+*firstPage.NextCursor))
}

func TestDealsAreFilteredByKind(t *testing.T) {
	_, manager, resident := startServer(t)
	trip := buildDeal("trip", 20)
	trip.Kind = api.DealKindTravel
	createDeal(manager, trip)
	createDeal(manager, buildDeal("fruit", 20))

	assert.Equal(t, []string{"trip"}, listTitles(resident, "?kind=travel"))
}

func TestDealDisappearsAtLocalMidnight(t *testing.T) {
	server, manager, resident := startServer(t)
	path := createDeal(manager, buildDeal("fruit", 10))

	server.SetTime(time.Date(2027, time.March, 10, 23, 59, 0, 0, testutil.Seoul))
	assert.Len(t, listTitles(resident, ""), 1)

	server.Clock.Advance(time.Minute)
	assert.Empty(t, listTitles(resident, ""))
	resident.Get(path).RequireNotFound()
}

func TestOnlyManagerListsEndedDeals(t *testing.T) {
	_, manager, resident := startServer(t)

	manager.Put(createDeal(manager, buildDeal("fruit", 20)), buildDeal("ended", 9)).RequireSuccess()

	assert.Equal(t, []string{"ended"}, listTitles(manager, "?ended=true"))
	resident.Get("/deals?ended=true").RequireProblem(http.StatusForbidden, "wrong_role")
}

func TestNewDealWithPastEndDateIsRefused(t *testing.T) {
	_, manager, _ := startServer(t)

	manager.Post("/deals", buildDeal("fruit", 9)).RequireProblem(http.StatusBadRequest, "end_date_passed")
}

func TestCheckoutURLMustBePlainHTTPS(t *testing.T) {
	_, manager, _ := startServer(t)
	input := buildDeal("fruit", 20)

	for _, input.CheckoutURL = range []string{"", "http://shop.example.test", "javascript:void(0)", "https://", "https://bank.example.test@shop.example.test", `https://a.test\@b.test`} {
		manager.Post("/deals", input).RequireProblem(http.StatusBadRequest, "invalid_checkout_url")
	}
}

func TestNewDealNotifiesOnlyResidentsWhoOptedIn(t *testing.T) {
	server, manager, resident := startServer(t)
	subscriber := server.NewResident("102", "501")
	subscriber.OptInToBenefits()

	deal := testutil.Decode[api.Deal](manager.Post("/deals", buildDeal("fruit", 20)))

	assert.Equal(t, []string{"/shop/" + deal.ID.String()}, subscriber.ListNotificationLinks())
	assert.Empty(t, resident.ListNotificationLinks())
}

func TestDeletingDealWithdrawsPhotoAndNotification(t *testing.T) {
	_, manager, resident := startServer(t)
	resident.OptInToBenefits()
	input := buildDeal("fruit", 20)
	input.PhotoURL = new(manager.UploadPhoto())
	path := createDeal(manager, input)
	resident.Get(*input.PhotoURL).RequireSuccess()

	manager.Delete(path).RequireSuccess()

	resident.Get(*input.PhotoURL).RequireNotFound()
	assert.Empty(t, resident.ListNotificationLinks())
}

func TestDealIsInvisibleToOtherComplex(t *testing.T) {
	server, manager, _ := startServer(t)
	path := createDeal(manager, buildDeal("fruit", 20))
	otherManager := server.NewComplex().NewManager()

	assert.Empty(t, listTitles(otherManager, ""))
	otherManager.Get(path).RequireNotFound()
	otherManager.Put(path, buildDeal("fruit", 20)).RequireNotFound()
	otherManager.Delete(path).RequireNotFound()
}

func TestRetentionDeletesDealYearAfterLastDay(t *testing.T) {
	server, manager, _ := startServer(t)
	createDeal(manager, buildDeal("old", 12))
	createDeal(manager, buildDeal("recent", 20))

	server.SetTime(testutil.StartTime.AddDate(1, 0, 5))
	server.RunRetention()

	assert.Equal(t, []string{"recent"}, listTitles(server.NewManager(), "?ended=true"))
}
