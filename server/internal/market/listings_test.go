package market_test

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

// newMarket returns a server with two residents of different households.
func newMarket(t *testing.T) (server *testutil.Server, seller, buyer *testutil.Client) {
	t.Parallel()
	server = testutil.NewServer(t)
	return server, server.NewResident("101", "101"), server.NewResident("102", "101")
}

func listTitles(client *testutil.Client, query string) []string {
	page := testutil.Decode[api.ListingPage](client.Get("/listings" + query))
	return convert.Slice(page.Items, func(listing api.Listing) string { return listing.Title })
}

func setState(client *testutil.Client, id uuid.UUID, state api.ListingState) testutil.Response {
	return client.Put("/listings/"+id.String()+"/state", api.ListingStateInput{State: state})
}

func buildNewListing(price int) api.NewListing {
	return api.NewListing{ID: uuid.New(), Title: "의자", Description: "원목 식탁용", Price: price, State: api.ListingStateOnSale, PhotoUrls: []string{}}
}

func TestListingCanBeFree(t *testing.T) {
	_, seller, _ := newMarket(t)

	assert.Zero(t, testutil.Decode[api.Listing](seller.Post("/listings", buildNewListing(0))).Price)
}

func TestCreateListingRejectsNegativePrice(t *testing.T) {
	_, seller, _ := newMarket(t)

	seller.Post("/listings", buildNewListing(-1)).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestRetriedListingExistsOnce(t *testing.T) {
	_, seller, buyer := newMarket(t)
	input := buildNewListing(5000)

	seller.Post("/listings", input).RequireSuccess()
	seller.Post("/listings", input).RequireSuccess()

	assert.Len(t, listTitles(buyer, ""), 1)
}

func TestLateRetryWithOtherTitleIsRefused(t *testing.T) {
	server, seller, _ := newMarket(t)
	input := buildNewListing(5000)
	seller.Post("/listings", input).RequireSuccess()
	server.Clock.Advance(11 * time.Minute)

	input.Title = "전혀 다른 물건"

	seller.Post("/listings", input).RequireProblem(http.StatusConflict, "id_in_use")
}

func TestSearchMatchesTitleAndDescription(t *testing.T) {
	_, seller, buyer := newMarket(t)
	seller.Post("/listings", buildNewListing(5000)).RequireSuccess()
	seller.CreateListing("6인용식탁")
	seller.CreateListing("자전거")

	assert.Equal(t, []string{"6인용식탁", "의자"}, listTitles(buyer, "?search="+url.QueryEscape("식탁")))
}

func TestListingsFilterByState(t *testing.T) {
	_, seller, buyer := newMarket(t)
	seller.CreateListing("의자")
	setState(seller, seller.CreateListing("자전거"), api.ListingStateReserved).RequireSuccess()

	assert.Equal(t, []string{"자전거"}, listTitles(buyer, "?state=reserved"))
}

func TestMineListsOnlyCallersListings(t *testing.T) {
	_, seller, buyer := newMarket(t)
	seller.CreateListing("의자")
	buyer.CreateListing("자전거")

	assert.Equal(t, []string{"의자"}, listTitles(seller, "?mine=true"))
}

func TestSellerEditsListing(t *testing.T) {
	_, seller, buyer := newMarket(t)
	input := api.ListingInput{Title: "책상", State: api.ListingStateOnSale, PhotoUrls: []string{seller.UploadPhoto()}}

	seller.Put("/listings/"+seller.CreateListing("의자").String(), input).RequireSuccess()

	assert.Equal(t, []string{"책상"}, listTitles(buyer, ""))
	buyer.Get(input.PhotoUrls[0]).RequireSuccess()
}

func TestOnlySellerChangesListing(t *testing.T) {
	_, seller, buyer := newMarket(t)
	id := seller.CreateListing("의자")

	setState(buyer, id, api.ListingStateSold).RequireNotFound()
	buyer.Put("/listings/"+id.String(), api.ListingInput{Title: "책상", State: api.ListingStateOnSale, PhotoUrls: []string{}}).RequireNotFound()
	buyer.Delete("/listings/" + id.String()).RequireNotFound()
}

func TestListingOfAnotherComplexIsNotFound(t *testing.T) {
	server, seller, _ := newMarket(t)
	path := "/listings/" + seller.CreateListing("의자").String()
	outsider := server.NewComplex().NewResident("101", "101")

	outsider.Get(path).RequireNotFound()
	outsider.Put(path+"/chat", nil).RequireNotFound()
	assert.Empty(t, listTitles(outsider, ""))
}

func TestMoveOutWithdrawsListingsWithPhotos(t *testing.T) {
	server, seller, buyer := newMarket(t)
	photoURL := seller.UploadPhoto()
	seller.CreateListing("의자", photoURL)

	server.MoveOut(seller)

	assert.Empty(t, listTitles(buyer, ""))
	buyer.Get(photoURL).RequireNotFound()
}

func TestRetentionDeletesWithdrawnListingAfter180Days(t *testing.T) {
	server, seller, _ := newMarket(t)
	seller.CreateListing("남는 의자")
	seller.Delete("/listings/" + seller.CreateListing("내린 의자").String()).RequireSuccess()

	server.Clock.Advance(181 * 24 * time.Hour)
	server.RunRetention()

	assert.Equal(t, []string{"남는 의자"}, testutil.QueryValue[[]string](server, `SELECT array_agg(title) FROM listings`))
}
