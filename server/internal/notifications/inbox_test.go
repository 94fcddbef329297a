package notifications_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/principal"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func buildMessage(category notifications.Category, link string) notifications.Message {
	return notifications.Message{Category: category, Title: notifications.Text{Korean: "제목", English: "Title"}, Link: link}
}

func sendMessage(t *testing.T, server *testutil.Server, audience principal.Audience, message notifications.Message) {
	audience.ComplexID = server.ComplexID
	require.NoError(t, server.Services.RunTransaction(t.Context(), func(tx pgx.Tx) error {
		return notifications.Send(t.Context(), tx, server.Services, audience, message)
	}))
}

func listInbox(client *testutil.Client) []api.InboxItem {
	return testutil.Decode[api.InboxPage](client.Get("/notifications")).Items
}

func enableCategories(client *testutil.Client, categories ...api.NotificationCategory) {
	client.Put("/me/notification-settings", api.NotificationSettings{EnabledCategories: categories}).RequireSuccess()
}

func TestSendToBuildingSkipsOtherBuildingsApplicantsAndComplexes(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	recipient := server.NewResident("102", "501")
	others := []*testutil.Client{server.NewResident("101", "501"), server.NewApplicant("102", "501"), server.NewComplex().NewResident("102", "501")}

	sendMessage(t, server, principal.Audience{Buildings: []string{"102"}}, buildMessage(notifications.Notices, "/notices/1"))

	assert.Len(t, listInbox(recipient), 1)
	for _, other := range others {
		assert.Empty(t, listInbox(other))
	}
}

func TestSendToHouseholdSkipsExcludedUser(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	author, spouse := server.NewResident("101", "501"), server.NewResident("101", "501")

	sendMessage(t, server, principal.Audience{HouseholdIDs: []uuid.UUID{author.HouseholdID}, ExcludedUserID: author.UserID}, buildMessage(notifications.Household, "/votes/1"))

	assert.Len(t, listInbox(spouse), 1)
	assert.Empty(t, listInbox(author))
}

func TestSendWithSameDeduplicationKeyDeliversOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "501")
	message := buildMessage(notifications.Notices, "/notices/1")
	message.DeduplicationKey = new("notice:1")

	sendMessage(t, server, principal.Audience{}, message)
	sendMessage(t, server, principal.Audience{}, message)

	assert.Len(t, listInbox(resident), 1)
}

func TestBenefitsReachOnlyMembersWhoOptedInWithAdvertisingLabel(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	subscriber, other := server.NewResident("101", "501"), server.NewResident("101", "502")
	enableCategories(subscriber, api.NotificationCategoryBenefits)

	sendMessage(t, server, principal.Audience{}, buildMessage(notifications.Benefits, "/shop/1"))

	assert.Equal(t, "(광고) 제목", listInbox(subscriber)[0].Title.Ko)
	assert.Empty(t, listInbox(other))
}

func TestBenefitsSentAtNightArriveAtEight(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	subscriber := server.NewResident("101", "501")
	enableCategories(subscriber, api.NotificationCategoryBenefits)
	server.SetTime(time.Date(2027, time.March, 10, 21, 0, 0, 0, testutil.Seoul))
	sendMessage(t, server, principal.Audience{}, buildMessage(notifications.Benefits, "/shop/1"))

	server.SetTime(time.Date(2027, time.March, 11, 7, 59, 59, 0, testutil.Seoul))
	assert.Empty(t, listInbox(subscriber))
	server.Clock.Advance(time.Second)
	assert.Len(t, listInbox(subscriber), 1)
}

func TestDisabledCategoryStaysInInboxWithoutAlert(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "501")
	enableCategories(resident, api.NotificationCategoryHousehold)

	sendMessage(t, server, principal.Audience{}, buildMessage(notifications.Notices, "/notices/1"))

	assert.False(t, listInbox(resident)[0].Alerts)
}

func TestDefaultSettingsExcludeBenefits(t *testing.T) {
	t.Parallel()
	settings := testutil.Decode[api.NotificationSettings](testutil.NewServer(t).NewUser().Get("/me/notification-settings"))

	assert.Equal(t, []api.NotificationCategory{"notices", "events", "household", "community"}, settings.EnabledCategories)
}

func TestMarkingLinkReadLeavesOtherLinksOnHome(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "501")
	sendMessage(t, server, principal.Audience{}, buildMessage(notifications.Notices, "/notices/1"))
	sendMessage(t, server, principal.Audience{}, buildMessage(notifications.Events, "/votes/1"))

	resident.Post("/notifications/read", api.InboxReadInput{Link: new("/notices/1")}).RequireSuccess()

	assert.Equal(t, []string{"/votes/1"}, testutil.Decode[api.Home](resident.Get("/home")).UnreadLinks)
}
