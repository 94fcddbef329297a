package documents_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

type fixture struct {
	*testutil.Server
	manager, resident *testutil.Client
	bylaws            api.ComplexDocumentInput
	path              string
}

func publishBylaws(t *testing.T) fixture {
	t.Parallel()
	server := testutil.NewServer(t)
	f := fixture{Server: server, manager: server.NewManager(), resident: server.NewResident("101", "1203")}
	f.bylaws = api.ComplexDocumentInput{Category: api.ComplexDocumentCategoryBylaws, Title: "bylaws", FileURL: f.manager.UploadPDF()}
	f.path = "/documents/" + testutil.Decode[api.ComplexDocument](f.manager.Post("/documents", f.bylaws)).ID.String()
	return f
}

func listTitles(client *testutil.Client, query string) []string {
	page := testutil.Decode[api.ComplexDocumentPage](client.Get("/documents" + query))
	return convert.Slice(page.Items, func(document api.ComplexDocument) string { return document.Title })
}

func TestDocumentsAreFilteredByCategoryAndTitle(t *testing.T) {
	f := publishBylaws(t)
	minutes := api.ComplexDocumentInput{Category: api.ComplexDocumentCategoryMinutes, Title: "March minutes", FileURL: f.manager.UploadPDF()}
	f.manager.Post("/documents", minutes).RequireSuccess()

	assert.Equal(t, []string{"bylaws"}, listTitles(f.resident, "?category=bylaws"))
	assert.Equal(t, []string{"March minutes"}, listTitles(f.resident, "?search=march"))
}

func TestOnlyVerifiedMembersDownloadDocument(t *testing.T) {
	f := publishBylaws(t)

	f.resident.Get(f.bylaws.FileURL).RequireSuccess()
	f.NewApplicant("101", "1202").Get(f.bylaws.FileURL).RequireNotFound()
}

func TestPhotoIsRefusedAsDocument(t *testing.T) {
	f := publishBylaws(t)
	f.bylaws.FileURL = f.manager.UploadPhoto()

	f.manager.Put(f.path, f.bylaws).RequireProblem(http.StatusBadRequest, "pdf_required")
}

func TestReplacingFileWithdrawsPreviousFile(t *testing.T) {
	f := publishBylaws(t)
	previousURL := f.bylaws.FileURL
	f.bylaws.FileURL = f.manager.UploadPDF()

	f.manager.Put(f.path, f.bylaws).RequireSuccess()

	f.resident.Get(previousURL).RequireNotFound()
	f.resident.Get(f.bylaws.FileURL).RequireSuccess()
}

func TestDeletingDocumentWithdrawsFile(t *testing.T) {
	f := publishBylaws(t)

	f.manager.Delete(f.path).RequireSuccess()

	f.resident.Get(f.bylaws.FileURL).RequireNotFound()
}

func TestDocumentIsInvisibleToOtherComplex(t *testing.T) {
	f := publishBylaws(t)
	otherManager := f.NewComplex().NewManager()

	assert.Empty(t, listTitles(otherManager, ""))
	otherManager.Get(f.path).RequireNotFound()
	otherManager.Get(f.bylaws.FileURL).RequireNotFound()
	otherManager.Put(f.path, f.bylaws).RequireNotFound()
	otherManager.Delete(f.path).RequireNotFound()
}
