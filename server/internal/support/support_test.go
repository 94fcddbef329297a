package support_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/app"
	"madang/server/internal/platform/config"
	"madang/server/internal/platform/mail"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

// recoveringMailer fails its first call.
type recoveringMailer struct{ callCount int }

func (m *recoveringMailer) Send(context.Context, mail.Message) error {
	if m.callCount++; m.callCount == 1 {
		return errors.New("SMTP server is unreachable")
	}
	return nil
}

func createTicket(author *testutil.Client) api.SupportTicketInput {
	input := api.SupportTicketInput{ID: uuid.New(), Text: "알림이 오지 않아요"}
	author.Post("/support-tickets", input).RequireSuccess()
	return input
}

func listTickets(author *testutil.Client) []api.SupportTicket {
	return testutil.Decode[api.SupportTicketPage](author.Get("/support-tickets")).Items
}

func TestTicketOfApplicantIsMailedToSupport(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	applicant := server.NewApplicant("101", "1203")
	ticket := createTicket(applicant)

	server.RunDueTasks()

	messages := server.Fakes.Mailer.GetRecords()
	require.Len(t, messages, 1)
	assert.Equal(t, "support@example.test", messages[0].To)
	assert.Contains(t, messages[0].Body, ticket.Text)
	assert.Contains(t, messages[0].Body, applicant.Email)
}

func TestTicketIsListedOnlyForItsAuthor(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	author := server.NewUser()

	createTicket(author)

	assert.Len(t, listTickets(author), 1)
	assert.Empty(t, listTickets(server.NewManager()))
}

func TestRepeatedTicketIsStoredOnce(t *testing.T) {
	t.Parallel()
	author := testutil.NewServer(t).NewUser()

	author.Post("/support-tickets", createTicket(author)).RequireSuccess()

	assert.Len(t, listTickets(author), 1)
}

func TestTicketRejectsIDOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	server.NewUser().Post("/support-tickets", createTicket(server.NewUser())).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestFailedTicketMailIsRetried(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t, func(_ *config.Config, adapters *app.Adapters) { adapters.Mailer = &recoveringMailer{} })
	author := server.NewUser()
	createTicket(author)
	_, err := server.Services.Tasks.ProcessDueRows(t.Context())
	require.ErrorContains(t, err, "SMTP server is unreachable")

	server.Clock.Advance(10 * time.Minute)
	server.RunDueTasks()

	assert.True(t, listTickets(author)[0].Mailed)
}

func TestRetentionDeletesTicketAfterThreeYears(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	createTicket(server.NewUser())
	server.SetTime(testutil.StartTime.AddDate(3, 0, 0))

	server.RunRetention()

	assert.Zero(t, testutil.QueryValue[int](server, `SELECT count(*) FROM support_tickets`))
}
