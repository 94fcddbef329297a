package moderation_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

// fixture is a complex with one post, which has a photo.
type fixture struct {
	*testutil.Server
	author, reader, manager *testutil.Client
	postID                  uuid.UUID
	postPath, photoURL      string
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := testutil.NewServer(t)
	f := fixture{Server: server, author: server.NewResident("101", "101"), reader: server.NewResident("102", "101"), manager: server.NewManager()}
	f.photoURL = f.author.UploadPhoto()
	f.postID = f.author.CreatePost("광고 글", f.photoURL)
	f.postPath = "/posts/" + f.postID.String()
	return f
}

func sendReport(client *testutil.Client, kind api.ReportTargetKind, id uuid.UUID) testutil.Response {
	return client.Post("/reports", api.ReportInput{TargetKind: kind, TargetID: id, Reason: api.ReportReasonSpam})
}

// reportPost has count new residents report the post, and returns them.
func (f fixture) reportPost(count int) []*testutil.Client {
	reporters := make([]*testutil.Client, count)
	for index := range reporters {
		reporters[index] = f.NewResident("102", "201")
		sendReport(reporters[index], api.ReportTargetKindPost, f.postID).RequireSuccess()
	}
	return reporters
}

func (f fixture) listCases() []api.ReportCase {
	return testutil.Decode[api.ReportCasePage](f.manager.Get("/report-cases")).Items
}

func resolveCase(manager *testutil.Client, id uuid.UUID, decision api.ReportResolutionDecision) testutil.Response {
	return manager.Put("/report-cases/"+id.String()+"/resolution", api.ReportResolution{Decision: decision, Reason: "검토 결과"})
}

func (f fixture) resolveOldestCase(decision api.ReportResolutionDecision) {
	resolveCase(f.manager, f.listCases()[0].ID, decision).RequireSuccess()
}

func TestTwoReportsLeavePostVisible(t *testing.T) {
	f := newFixture(t)

	f.reportPost(2)

	assert.Len(t, f.reader.ListPostTexts(""), 1)
}

func TestThirdReportHidesPostFromFeedSearchAndLinks(t *testing.T) {
	f := newFixture(t)

	f.reportPost(3)

	assert.Empty(t, f.reader.ListPostTexts(""))
	assert.Empty(t, f.reader.ListPostTexts("?search=광고"))
	f.reader.Get(f.postPath).RequireNotFound()
	f.reader.Get(f.postPath + "/comments").RequireNotFound()
	f.reader.Get(f.photoURL).RequireNotFound()
}

func TestAuthorIsToldAboutHiddenPost(t *testing.T) {
	f := newFixture(t)

	f.reportPost(3)

	assert.Equal(t, []string{f.postPath}, f.author.ListNotificationLinks())
	assert.Equal(t, api.PostStatusHidden, testutil.Decode[api.Post](f.author.Get(f.postPath)).Status)
}

func TestAuthorCannotEditHiddenPost(t *testing.T) {
	f := newFixture(t)
	f.reportPost(3)

	f.author.Put(f.postPath, api.PostInput{Topic: api.PostTopicNews, Text: "수정", PhotoUrls: []string{}}).RequireNotFound()
}

func TestRepeatedReportsOfOneResidentCountOnce(t *testing.T) {
	f := newFixture(t)

	for range 3 {
		sendReport(f.reader, api.ReportTargetKindPost, f.postID).RequireSuccess()
	}

	assert.Len(t, f.listCases()[0].Reasons, 1)
	assert.Len(t, f.reader.ListPostTexts(""), 1)
}

func TestConcurrentReportsHidePostOnce(t *testing.T) {
	f := newFixture(t)
	reporters := []*testutil.Client{f.reader, f.NewResident("102", "201"), f.NewResident("102", "301"), f.NewResident("102", "401")}
	var group sync.WaitGroup

	for _, reporter := range reporters {
		group.Go(func() {
			assert.Contains(t, []int{http.StatusNoContent, http.StatusNotFound}, sendReport(reporter, api.ReportTargetKindPost, f.postID).Status)
		})
	}
	group.Wait()

	assert.Empty(t, f.reader.ListPostTexts(""))
	assert.Len(t, f.author.ListNotificationLinks(), 1)
}

func TestAuthorCannotReportOwnPost(t *testing.T) {
	f := newFixture(t)

	sendReport(f.author, api.ReportTargetKindPost, f.postID).RequireProblem(http.StatusConflict, "own_content")
}

func TestReportKeepsCopyOfDeletedPost(t *testing.T) {
	f := newFixture(t)
	f.reportPost(2)

	f.author.Delete(f.postPath).RequireSuccess()

	assert.Equal(t, []api.ReportCopy{{Text: "광고 글", PhotoUrls: []string{f.photoURL}}}, f.listCases()[0].Copies)
	f.manager.Get(f.photoURL).RequireSuccess()
}

func TestManagerSeesOnlyReportedMessageOfChat(t *testing.T) {
	f := newFixture(t)
	chatPath := f.reader.OpenChat(f.author.CreateListing("의자"))
	f.reader.CreateChatMessage(chatPath, "사적인 내용")

	sendReport(f.reader, api.ReportTargetKindMessage, f.author.CreateChatMessage(chatPath, "욕설")).RequireSuccess()

	cases := f.listCases()
	require.Len(t, cases, 1)
	assert.Equal(t, []api.ReportCopy{{Text: "욕설", PhotoUrls: []string{}}}, cases[0].Copies)
}

func TestOnlyParticipantCanReportMessage(t *testing.T) {
	f := newFixture(t)
	messageID := f.reader.CreateChatMessage(f.reader.OpenChat(f.author.CreateListing("의자")), "안녕하세요")

	sendReport(f.NewResident("102", "201"), api.ReportTargetKindMessage, messageID).RequireNotFound()
}

func TestTargetOfAnotherComplexCannotBeReported(t *testing.T) {
	f := newFixture(t)
	outsider := f.NewComplex().NewResident("101", "101")

	sendReport(outsider, api.ReportTargetKindPost, f.postID).RequireNotFound()
	sendReport(outsider, api.ReportTargetKindComment, f.author.CreateComment(f.postID, "댓글")).RequireNotFound()
	sendReport(outsider, api.ReportTargetKindListing, f.author.CreateListing("의자")).RequireNotFound()
	sendReport(outsider, api.ReportTargetKindUser, f.author.UserID).RequireNotFound()
}

func TestConsoleCountsCasesNotReports(t *testing.T) {
	f := newFixture(t)

	f.reportPost(2)

	assert.Equal(t, 1, f.manager.CountQueuedItems("reportCases"))
}
