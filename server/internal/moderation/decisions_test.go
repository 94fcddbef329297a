package moderation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestRestoreShowsPostAndPhotoAgain(t *testing.T) {
	f := newFixture(t)
	f.reportPost(3)

	f.resolveOldestCase(api.ReportResolutionDecisionKeep)

	assert.Len(t, f.reader.ListPostTexts(""), 1)
	f.reader.Get(f.photoURL).RequireSuccess()
}

func TestEarlierReportsDoNotCountAfterRestore(t *testing.T) {
	f := newFixture(t)
	f.reportPost(3)
	f.resolveOldestCase(api.ReportResolutionDecisionKeep)

	f.reportPost(2)

	assert.Len(t, f.reader.ListPostTexts(""), 1)
}

func TestEarlierReportersCannotHideRestoredPost(t *testing.T) {
	f := newFixture(t)
	reporters := f.reportPost(3)
	f.resolveOldestCase(api.ReportResolutionDecisionKeep)

	for _, reporter := range reporters {
		sendReport(reporter, api.ReportTargetKindPost, f.postID).RequireSuccess()
	}

	assert.False(t, f.listCases()[0].Hidden)
}

func TestThreeNewReportersHideRestoredPost(t *testing.T) {
	f := newFixture(t)
	f.reportPost(3)
	f.resolveOldestCase(api.ReportResolutionDecisionKeep)

	f.reportPost(3)

	assert.True(t, f.listCases()[0].Hidden)
}

func TestRemovedPostShowsReasonToAuthorOnly(t *testing.T) {
	f := newFixture(t)
	f.reportPost(1)

	f.resolveOldestCase(api.ReportResolutionDecisionRemove)

	assert.Equal(t, new("검토 결과"), testutil.Decode[api.Post](f.author.Get(f.postPath)).RemovalReason)
	f.reader.Get(f.postPath).RequireNotFound()
}

func TestResolutionIsAudited(t *testing.T) {
	f := newFixture(t)
	f.reportPost(1)

	f.resolveOldestCase(api.ReportResolutionDecisionRemove)

	assert.Equal(t, "post_removed", testutil.QueryValue[string](f.Server, `SELECT action FROM audit_entries`))
}

func TestResolutionDeletesCopies(t *testing.T) {
	f := newFixture(t)
	f.reportPost(1)
	f.author.Delete(f.postPath).RequireSuccess()

	f.resolveOldestCase(api.ReportResolutionDecisionRemove)

	assert.Empty(t, testutil.QueryValue[string](f.Server, `SELECT copied_text FROM reports`))
	f.manager.Get(f.photoURL).RequireNotFound()
}

func TestCaseIsResolvedOnce(t *testing.T) {
	f := newFixture(t)
	f.reportPost(1)
	id := f.listCases()[0].ID
	resolveCase(f.manager, id, api.ReportResolutionDecisionKeep).RequireSuccess()

	resolveCase(f.manager, id, api.ReportResolutionDecisionRemove).RequireProblem(http.StatusConflict, "report_case_resolved")
}

func TestManagerOfAnotherComplexCannotModerate(t *testing.T) {
	f := newFixture(t)
	f.reportPost(1)
	outsider := f.NewComplex().NewManager()

	resolveCase(outsider, f.listCases()[0].ID, api.ReportResolutionDecisionRemove).RequireNotFound()
	outsider.Post("/content-removals", api.ContentRemoval{TargetKind: api.ContentRemovalTargetKindPost, TargetID: f.postID, Reason: "사유"}).RequireNotFound()
}

func TestManagerRemovesReportedComment(t *testing.T) {
	f := newFixture(t)
	sendReport(f.author, api.ReportTargetKindComment, f.reader.CreateComment(f.postID, "욕설")).RequireSuccess()

	f.resolveOldestCase(api.ReportResolutionDecisionRemove)

	assert.Zero(t, testutil.Decode[api.Post](f.author.Get(f.postPath)).CommentCount)
}

func TestManagerRemovesReportedMessage(t *testing.T) {
	f := newFixture(t)
	chatPath := f.reader.OpenChat(f.author.CreateListing("의자"))
	sendReport(f.author, api.ReportTargetKindMessage, f.reader.CreateChatMessage(chatPath, "욕설")).RequireSuccess()

	f.resolveOldestCase(api.ReportResolutionDecisionRemove)

	assert.Empty(t, testutil.Decode[api.ChatMessagePage](f.author.Get(chatPath+"/messages")).Items)
}

func TestRemovedMessageLeavesNoNotification(t *testing.T) {
	f := newFixture(t)
	chatPath := f.reader.OpenChat(f.author.CreateListing("의자"))
	sendReport(f.author, api.ReportTargetKindMessage, f.reader.CreateChatMessage(chatPath, "욕설")).RequireSuccess()

	f.resolveOldestCase(api.ReportResolutionDecisionRemove)

	assert.Empty(t, f.author.ListNotificationLinks())
}

func TestResolutionWithdrawsRequestForReview(t *testing.T) {
	f := newFixture(t)
	f.reportPost(3)

	f.resolveOldestCase(api.ReportResolutionDecisionKeep)

	assert.Empty(t, f.manager.ListNotificationLinks())
}

func TestManagerWarnsReportedUser(t *testing.T) {
	f := newFixture(t)
	sendReport(f.reader, api.ReportTargetKindUser, f.author.UserID).RequireSuccess()

	f.resolveOldestCase(api.ReportResolutionDecisionRemove)

	assert.Equal(t, []string{"/community"}, f.author.ListNotificationLinks())
}

func TestDirectRemovalWithdrawsListingAndClosesItsCase(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateListing("담배")
	sendReport(f.reader, api.ReportTargetKindListing, id).RequireSuccess()

	f.manager.Post("/content-removals", api.ContentRemoval{TargetKind: api.ContentRemovalTargetKindListing, TargetID: id, Reason: "거래 금지 품목"}).RequireSuccess()

	f.reader.Get("/listings/" + id.String()).RequireNotFound()
	assert.Equal(t, new("거래 금지 품목"), testutil.Decode[api.Listing](f.author.Get("/listings/"+id.String())).RemovalReason)
	assert.Empty(t, f.listCases())
}

func TestRetentionDeletesRemovedPostAndResolvedCase(t *testing.T) {
	f := newFixture(t)
	f.reportPost(1)
	f.resolveOldestCase(api.ReportResolutionDecisionRemove)

	f.Clock.Advance(367 * 24 * time.Hour)
	f.RunRetention()

	assert.Zero(t, testutil.QueryValue[int](f.Server, `SELECT count(*) FROM posts`))
	assert.Zero(t, testutil.QueryValue[int](f.Server, `SELECT count(*) FROM report_cases`))
}
