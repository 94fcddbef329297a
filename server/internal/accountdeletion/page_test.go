package accountdeletion_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/testutil"
)

func submitForm(server *testutil.Server, email, password string) testutil.Response {
	form := url.Values{"email": {email}, "password": {password}, "deleteContent": {"false"}}
	header := http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}
	return server.NewAnonymousClient().Send(http.MethodPost, "/legal/account-deletion?language=en", header, []byte(form.Encode()))
}

func TestLegalPagesArePublicInBothLanguages(t *testing.T) {
	t.Parallel()
	visitor := testutil.NewServer(t).NewAnonymousClient()

	for _, page := range []string{"terms", "privacy", "account-deletion"} {
		for query, language := range map[string]string{"": "ko", "?language=en": "en"} {
			body := string(visitor.Get("/legal/" + page + query).Body)

			assert.Contains(t, body, `<html lang="`+language+`">`, page)
			assert.Contains(t, body, "mailto:support@example.test", page)
		}
	}
}

func TestDeletionFormDeletesAccount(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")

	response := submitForm(server, resident.Email, testutil.Password)

	assert.Contains(t, string(response.Body), "Your account is deleted")
	resident.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestDeletionFormExplainsWrongPassword(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")

	response := submitForm(server, resident.Email, "incorrect")

	require.Equal(t, http.StatusUnprocessableEntity, response.Status)
	assert.Contains(t, string(response.Body), "The email or password is incorrect")
	resident.Get("/me").RequireSuccess()
}

func TestDeletionFormEscapesTypedEmail(t *testing.T) {
	t.Parallel()

	response := submitForm(testutil.NewServer(t), `"><b>`, "incorrect")

	assert.Contains(t, string(response.Body), `value="&#34;&gt;&lt;b&gt;"`)
}
