package notifications_test

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/principal"
	"madang/server/internal/testutil"
)

func registerToken(client *testutil.Client, token string, language api.PushTokenInputLanguage) {
	client.Put("/me/push-token", api.PushTokenInput{Token: token, Platform: "ios", Language: language}).RequireSuccess()
}

func sendAndPushNotice(t *testing.T, server *testutil.Server, audience principal.Audience) {
	sendMessage(t, server, audience, buildMessage(notifications.Notices, "/notices/1"))
	server.RunDueTasks()
}

func TestPushUsesLanguageOfDevice(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	registerToken(server.NewResident("101", "501"), "phone", "en")

	sendAndPushNotice(t, server, principal.Audience{})

	assert.Equal(t, "Title", server.Fakes.Push.GetRecords()[0].Title)
}

func TestPushSkipsDisabledCategory(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "501")
	resident.RegisterPushToken()
	enableCategories(resident, api.NotificationCategoryHousehold)

	sendAndPushNotice(t, server, principal.Audience{})

	assert.Empty(t, server.Fakes.Push.ListTokens())
}

func TestPushTokenBelongsToLatestAccount(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	registerToken(server.NewResident("101", "501"), "shared-phone", "ko")
	registerToken(server.NewResident("102", "501"), "shared-phone", "ko")

	sendAndPushNotice(t, server, principal.Audience{Buildings: []string{"101"}})

	assert.Empty(t, server.Fakes.Push.ListTokens())
}

func TestSignOutRemovesPushToken(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "501")
	resident.RegisterPushToken()
	resident.Post("/auth/logout", nil).RequireSuccess()

	sendAndPushNotice(t, server, principal.Audience{})

	assert.Empty(t, server.Fakes.Push.ListTokens())
}

func TestInvalidTokenIsDeleted(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	registerToken(server.NewResident("101", "501"), "expired-phone", "ko")

	sendAndPushNotice(t, server, principal.Audience{})

	assert.Zero(t, testutil.QueryValue[int](server, `SELECT count(*) FROM push_tokens`))
}

func TestFailedPushIsRetriedLater(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	token := server.NewResident("101", "501").RegisterPushToken()
	server.Fakes.Push.Fail.Store(true)
	sendAndPushNotice(t, server, principal.Audience{})

	server.Fakes.Push.Fail.Store(false)
	server.Clock.Advance(time.Minute)
	server.RunDueTasks()

	assert.Equal(t, []string{token}, server.Fakes.Push.ListTokens())
}

func TestPushPayloadStaysUnderPlatformLimit(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.NewResident("101", "501").RegisterPushToken()
	text := notifications.NewVerbatimText(strings.Repeat("<", 5000))

	sendMessage(t, server, principal.Audience{}, notifications.Message{Category: notifications.Notices, Title: text, Body: text, Link: "/notices/1"})
	server.RunDueTasks()

	payload, err := json.Marshal(server.Fakes.Push.GetRecords()[0].Push)
	require.NoError(t, err)
	assert.Less(t, len(payload), 4096)
}

func TestWorkersPushThroughRedis(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.NewResident("101", "501").RegisterPushToken()
	server.StartWorkers()

	sendMessage(t, server, principal.Audience{}, buildMessage(notifications.Notices, "/notices/1"))

	testutil.WaitUntil(t, "the push is sent", func() bool { return len(server.Fakes.Push.ListTokens()) == 1 })
}

func TestRelaySignsTimestampAndBody(t *testing.T) {
	t.Parallel()
	relayServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		mac := hmac.New(sha256.New, []byte("relay-secret"))
		mac.Write([]byte(request.Header.Get("X-Madang-Timestamp") + "." + string(body)))
		assert.Equal(t, hex.EncodeToString(mac.Sum(nil)), request.Header.Get("X-Madang-Signature"))
		_, _ = writer.Write([]byte(`{"invalidTokens":["old"]}`))
	}))
	defer relayServer.Close()
	relay := notifications.Relay{URL: relayServer.URL, Secret: "relay-secret", Clock: clockwork.NewFakeClock()}

	invalidTokens, err := relay.Send(t.Context(), nil, notifications.Push{Title: "제목"})

	require.NoError(t, err)
	assert.Equal(t, []string{"old"}, invalidTokens)
}

func TestRelayFailsOnErrorStatus(t *testing.T) {
	t.Parallel()
	relayServer := httptest.NewServer(http.NotFoundHandler())
	defer relayServer.Close()

	_, err := notifications.Relay{URL: relayServer.URL, Clock: clockwork.NewFakeClock()}.Send(t.Context(), nil, notifications.Push{})

	assert.ErrorContains(t, err, "status 404")
}
