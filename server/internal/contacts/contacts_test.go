package contacts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

var guardRoom = api.ContactInput{Category: api.ContactCategoryGuard, Name: "정문 경비실", Phone: "02-0000-1001"}

func startServerWithContact(t *testing.T) (server *testutil.Server, contactPath string) {
	t.Parallel()
	server = testutil.NewServer(t)
	server.ExecuteSQL(`UPDATE complexes SET office_phone = '02-0000-1000'`)
	return server, "/contacts/" + testutil.Decode[api.Contact](server.NewManager().Post("/contacts", guardRoom)).ID.String()
}

func getDirectory(client *testutil.Client) api.ContactDirectory {
	return testutil.Decode[api.ContactDirectory](client.Get("/contacts"))
}

func TestResidentReadsEditedContact(t *testing.T) {
	server, path := startServerWithContact(t)

	server.NewManager().Put(path, api.ContactInput{Category: api.ContactCategoryService, Name: "다산콜센터", Phone: "120"}).RequireSuccess()

	assert.Equal(t, "120", getDirectory(server.NewResident("101", "1203")).Items[0].Phone)
}

func TestApplicantReadsOnlyOfficeNumber(t *testing.T) {
	server, _ := startServerWithContact(t)

	directory := getDirectory(server.NewApplicant("101", "1203"))

	assert.Equal(t, "02-0000-1000", directory.OfficePhone)
	assert.Empty(t, directory.Items)
}

func TestDeletedContactLeavesDirectory(t *testing.T) {
	server, path := startServerWithContact(t)

	server.NewManager().Delete(path).RequireSuccess()

	assert.Empty(t, getDirectory(server.NewGuard()).Items)
}

func TestContactIsInvisibleToOtherComplex(t *testing.T) {
	server, path := startServerWithContact(t)
	otherManager := server.NewComplex().NewManager()

	assert.Empty(t, getDirectory(otherManager).Items)
	otherManager.Put(path, guardRoom).RequireNotFound()
	otherManager.Delete(path).RequireNotFound()
}

func TestContactBeyondLimitIsRefused(t *testing.T) {
	server, _ := startServerWithContact(t)
	manager := server.NewManager()
	for range 49 {
		manager.Post("/contacts", guardRoom).RequireSuccess()
	}

	manager.Post("/contacts", guardRoom).RequireProblem(http.StatusConflict, "too_many_contacts")
}
