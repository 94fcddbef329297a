package complexes_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func getSetup(client *testutil.Client) *api.ComplexSetup {
	return testutil.Decode[api.Home](client.Get("/home")).Setup
}

func TestHomeListsSetupStepsOfNewComplex(t *testing.T) {
	t.Parallel()

	assert.Equal(t, &api.ComplexSetup{HasUnits: true}, getSetup(testutil.NewServer(t).NewManager()))
}

func TestHomeOmitsSetupForGuard(t *testing.T) {
	t.Parallel()

	assert.Nil(t, getSetup(testutil.NewServer(t).NewGuard()))
}

func TestHomeOmitsFinishedSetup(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()

	manager.Put("/complex-settings", buildSettings()).RequireSuccess()
	manager.Post("/building-invitations", api.BuildingInvitationInput{Building: "101"}).RequireSuccess()

	assert.Nil(t, getSetup(manager))
}
