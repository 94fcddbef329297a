package broadcasts_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

type synthesizerFunc func() ([]byte, error)

func (f synthesizerFunc) Synthesize(context.Context, string) ([]byte, error) { return f() }

func TestFailedSynthesisNotifiesNoResident(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "101")
	server.Fakes.Media.Speech.Fail.Store(true)

	path := sendBroadcast(server, buildInput())

	assert.Equal(t, api.BroadcastStatusFailed, getBroadcast(server.NewManager(), path).Status)
	assert.Empty(t, resident.ListNotificationLinks())
}

func TestRetryAfterFailedSynthesisDelivers(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "101")
	server.Fakes.Media.Speech.Fail.Store(true)
	path := sendBroadcast(server, buildInput())
	server.Fakes.Media.Speech.Fail.Store(false)

	server.NewManager().Post(path+"/retry", nil).RequireSuccess()
	server.RunDueTasks()

	assert.Equal(t, []string{path}, resident.ListNotificationLinks())
}

func TestRetryAfterFailedPushNotifiesNobodyTwice(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, resident := server.NewManager(), server.NewResident("101", "101")
	token := resident.RegisterPushToken()
	server.Fakes.Push.Fail.Store(true)
	path := sendBroadcast(server, buildInput())
	require.Equal(t, api.BroadcastStatusFailed, getBroadcast(manager, path).Status)
	server.Fakes.Push.Fail.Store(false)

	manager.Post(path+"/retry", nil).RequireSuccess()
	server.RunDueTasks()

	assert.Equal(t, api.BroadcastStatusSent, getBroadcast(manager, path).Status)
	assert.Equal(t, []string{path}, resident.ListNotificationLinks())
	assert.Equal(t, []string{token}, server.Fakes.Push.ListTokens())
}

func TestSentBroadcastCannotBeRetried(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	path := sendBroadcast(server, buildInput())

	server.NewManager().Post(path+"/retry", nil).RequireProblem(http.StatusConflict, "broadcast_not_failed")
}

func TestShutdownDuringSynthesisIsResumed(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, resident := server.NewManager(), server.NewResident("101", "101")
	manager.Post("/broadcasts", buildInput()).RequireSuccess()
	ctx, shutDown := context.WithCancel(t.Context())
	defer shutDown()
	server.Fakes.Media.Speech.Voice = synthesizerFunc(func() ([]byte, error) {
		shutDown()
		return nil, ctx.Err()
	})
	_, err := server.Services.Tasks.ProcessDueRows(ctx)
	require.ErrorIs(t, err, context.Canceled)
	require.Equal(t, api.BroadcastStatusSynthesising, listBroadcasts(manager)[0].Status)
	server.Fakes.Media.Speech.Voice = nil

	server.RunDueTasks()

	assert.Len(t, resident.ListNotificationLinks(), 1)
}

func TestPreviewReportsUnavailableVoice(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.Fakes.Media.Speech.Fail.Store(true)

	response := server.NewManager().Post("/broadcast-previews", api.BroadcastPreviewInput{Text: "미리 듣기"})

	response.RequireProblem(http.StatusServiceUnavailable, "speech_unavailable")
}

func TestFailureNotifiesManagers(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	server.Fakes.Media.Speech.Fail.Store(true)

	path := sendBroadcast(server, buildInput())

	assert.Equal(t, []string{path}, manager.ListNotificationLinks())
}

func TestSuccessfulRetryWithdrawsFailureNotification(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	server.Fakes.Media.Speech.Fail.Store(true)
	path := sendBroadcast(server, buildInput())
	server.Fakes.Media.Speech.Fail.Store(false)

	manager.Post(path+"/retry", nil).RequireSuccess()
	server.RunDueTasks()

	assert.Empty(t, manager.ListNotificationLinks())
}
