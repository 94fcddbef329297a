package broadcasts_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func buildInput(buildings ...string) api.BroadcastInput {
	return api.BroadcastInput{ID: uuid.New(), Text: "오늘 14:00에 승강기를 점검합니다", Buildings: append([]string{}, buildings...)}
}

// sendBroadcast creates a broadcast, runs the due tasks and returns its path.
func sendBroadcast(server *testutil.Server, input api.BroadcastInput) string {
	server.NewManager().Post("/broadcasts", input).RequireSuccess()
	server.RunDueTasks()
	return "/broadcasts/" + input.ID.String()
}

func getBroadcast(client *testutil.Client, path string) api.Broadcast {
	return testutil.Decode[api.Broadcast](client.Get(path))
}

func listBroadcasts(client *testutil.Client) []api.Broadcast {
	return testutil.Decode[api.BroadcastPage](client.Get("/broadcasts")).Items
}

func TestBroadcastIsPushedOnlyToResidentsOfChosenBuilding(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	addressedToken := server.NewResident("102", "101").RegisterPushToken()
	server.NewResident("101", "101").RegisterPushToken()
	server.NewApplicant("102", "102").RegisterPushToken()
	server.NewComplex().NewResident("102", "101").RegisterPushToken()
	server.NewGuard().RegisterPushToken()

	broadcast := getBroadcast(server.NewManager(), sendBroadcast(server, buildInput("102")))

	assert.Equal(t, api.BroadcastStatusSent, broadcast.Status)
	assert.Equal(t, []string{addressedToken}, server.Fakes.Push.ListTokens())
	assert.Equal(t, broadcast.AudioURL, server.Fakes.Push.GetRecords()[0].AudioURL)
}

func TestBroadcastAndAudioAreHiddenFromOtherBuildings(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	addressed, other := server.NewResident("102", "101"), server.NewResident("101", "101")

	path := sendBroadcast(server, buildInput("102"))

	audioURL := *listBroadcasts(addressed)[0].AudioURL
	assert.Equal(t, "audio/mpeg", addressed.Get(audioURL).Header.Get("Content-Type"))
	assert.Empty(t, listBroadcasts(other))
	other.Get(path).RequireNotFound()
	other.Get(audioURL).RequireNotFound()
}

func TestVoiceReceivesNormalisedText(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	sendBroadcast(server, buildInput())

	assert.Equal(t, []string{"오늘 오후 두 시에 승강기를 점검합니다"}, server.Fakes.Media.Speech.GetRecords())
}

func TestTextLimitCountsCharacters(t *testing.T) {
	t.Parallel()
	manager := testutil.NewServer(t).NewManager()
	input := buildInput()

	input.Text = strings.Repeat("가", 501)
	manager.Post("/broadcasts", input).RequireProblem(http.StatusBadRequest, "invalid_request")
	input.Text = strings.Repeat("가", 499) + "📢"
	manager.Post("/broadcasts", input).RequireSuccess()
}

func TestTextWithoutWordsIsRejected(t *testing.T) {
	t.Parallel()
	input := buildInput()
	input.Text = "[[a]] !!"

	testutil.NewServer(t).NewManager().Post("/broadcasts", input).RequireProblem(http.StatusBadRequest, "broadcast_not_speakable")
}

func TestRepeatedCreateSendsOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident, input := server.NewResident("101", "101"), buildInput()
	sendBroadcast(server, input)

	path := sendBroadcast(server, input)

	assert.Equal(t, []string{path}, resident.ListNotificationLinks())
}

func TestScheduledBroadcastWaitsForItsTime(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident, input := server.NewResident("101", "101"), buildInput()
	input.SendAt = new(server.Clock.Now().Add(time.Hour))
	path := sendBroadcast(server, input)
	assert.Equal(t, api.BroadcastStatusDraft, getBroadcast(server.NewManager(), path).Status)
	assert.Empty(t, listBroadcasts(resident))

	server.SetTime(*input.SendAt)
	server.RunDueTasks()

	assert.Equal(t, []string{path}, resident.ListNotificationLinks())
}

func TestDeletedDraftIsNeverSent(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident, input := server.NewResident("101", "101"), buildInput()
	input.SendAt = new(server.Clock.Now().Add(time.Hour))

	server.NewManager().Delete(sendBroadcast(server, input)).RequireSuccess()
	server.SetTime(*input.SendAt)
	server.RunDueTasks()

	assert.Empty(t, resident.ListNotificationLinks())
}

func TestPreviewIsAudibleToItsManagerOnly(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()

	preview := testutil.Decode[api.BroadcastPreview](manager.Post("/broadcast-previews", api.BroadcastPreviewInput{Text: "미리 듣기"}))

	manager.Get(preview.AudioURL).RequireSuccess()
	server.NewResident("101", "101").Get(preview.AudioURL).RequireNotFound()
}

func TestBroadcastOfAnotherComplexIsNotFound(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	input, otherManager := buildInput(), server.NewComplex().NewManager()
	path := sendBroadcast(server, input)

	otherManager.Get(path).RequireNotFound()
	otherManager.Post(path+"/retry", nil).RequireNotFound()
	otherManager.Delete(path).RequireNotFound()
	otherManager.Post("/broadcasts", input).RequireNotFound()
}

func TestRetentionDeletesBroadcastAndAudioAfterOneYear(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	audioURL := *getBroadcast(server.NewManager(), sendBroadcast(server, buildInput())).AudioURL
	server.SetTime(testutil.StartTime.AddDate(1, 0, 1))
	sendBroadcast(server, buildInput())

	server.RunRetention()

	resident := server.NewResident("101", "101")
	assert.Len(t, listBroadcasts(resident), 1)
	resident.Get(audioURL).RequireNotFound()
}
