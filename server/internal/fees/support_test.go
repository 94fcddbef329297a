package fees_test

import (
	"testing"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

const (
	header  = "동,호,일반관리비\n"
	dueDate = "2027-05-31"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func uploadFile(manager *testutil.Client, month, content string) testutil.Response {
	return manager.Upload("/fee-imports", "fees.csv", []byte(content), map[string]string{"month": month, "dueDate": dueDate})
}

func previewFile(manager *testutil.Client, month, content string) api.FeeImport {
	return testutil.Decode[api.FeeImport](uploadFile(manager, month, content))
}

func getImportPath(preview api.FeeImport) string { return "/fee-imports/" + preview.ID.String() }

func listRoles(preview api.FeeImport) []api.FeeColumnRole {
	return convert.Slice(preview.Columns, func(column api.FeeColumn) api.FeeColumnRole { return column.Role })
}

// publishPreview gives a reason when the preview is a revision.
func publishPreview(manager *testutil.Client, preview api.FeeImport) testutil.Response {
	input := api.FeePublicationInput{HouseholdCount: preview.HouseholdCount, TotalAmount: preview.TotalAmount}
	if preview.RevisionNumber > 1 {
		input.Reason = new("검침 오류")
	}
	return manager.Post(getImportPath(preview)+"/publication", input)
}

func publishFile(manager *testutil.Client, month, content string) {
	publishPreview(manager, previewFile(manager, month, content)).RequireSuccess()
}

func listStatements(resident *testutil.Client) []api.FeeStatement {
	return testutil.Decode[api.FeeHistory](resident.Get("/fee-statements")).Statements
}

func listMonths(statements []api.FeeStatement) []string {
	return convert.Slice(statements, func(statement api.FeeStatement) string { return statement.Summary.Month })
}
