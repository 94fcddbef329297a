package places_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

var bakery = api.PlaceInput{Category: api.PlaceCategoryShop, Name: "밀밭 베이커리", Address: "한빛로 70", Phone: "02-0000-3001"}

type fixture struct {
	*testutil.Server
	manager, resident *testutil.Client
	placePath         string
}

// startServer starts a server whose complex has the bakery.
func startServer(t *testing.T) fixture {
	t.Parallel()
	server := testutil.NewServer(t)
	f := fixture{Server: server, manager: server.NewManager(), resident: server.NewResident("101", "1203")}
	f.placePath = "/places/" + testutil.Decode[api.Place](f.manager.Post("/places", bakery)).ID.String()
	return f
}

func listPlaces(client *testutil.Client, category string) []api.PlaceSummary {
	return testutil.Decode[api.PlaceList](client.Get("/places?category=" + category)).Items
}

func TestPlaceIsListedOnlyInItsCategory(t *testing.T) {
	f := startServer(t)

	assert.Len(t, listPlaces(f.resident, "shop"), 1)
	assert.Empty(t, listPlaces(f.resident, "hospital"))
}

func TestPlaceWithSameNameAndAddressIsRefused(t *testing.T) {
	f := startServer(t)
	repeated := bakery
	repeated.Name = " 밀밭  베이커리"

	f.manager.Post("/places", repeated).RequireProblem(http.StatusBadRequest, "duplicate_place")
}

func TestLatitudeWithoutLongitudeIsRefused(t *testing.T) {
	f := startServer(t)
	edited := bakery
	edited.Latitude = new(37.5)

	f.manager.Put(f.placePath, edited).RequireProblem(http.StatusBadRequest, "incomplete_coordinates")
}

func TestPlaceBeyondCategoryLimitIsRefused(t *testing.T) {
	f := startServer(t)
	f.ExecuteSQL(`INSERT INTO places (complex_id, category, name, specialty, address, phone, hours)
		SELECT $1, 'shop', n::text, '', '', '', '' FROM generate_series(1, 1999) n`, f.ComplexID)
	extra := bakery
	extra.Name = "2호점"

	f.manager.Post("/places", extra).RequireProblem(http.StatusConflict, "too_many_places")
}

func TestPlaceIsInvisibleToOtherComplex(t *testing.T) {
	f := startServer(t)
	otherManager := f.NewComplex().NewManager()

	assert.Empty(t, listPlaces(otherManager, "shop"))
	otherManager.Get(f.placePath).RequireNotFound()
	otherManager.Put(f.placePath, bakery).RequireNotFound()
	otherManager.Delete(f.placePath).RequireNotFound()
}
