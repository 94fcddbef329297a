package notices_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func buildPath(notice api.Notice) string { return "/notices/" + notice.ID.String() }

func scheduleNotice(server *testutil.Server) api.Notice {
	return publishNotice(server, api.NoticeInput{Title: "scheduled", PublishAt: new(server.Clock.Now().Add(time.Hour))})
}

func TestNoticeNotifiesOnlyAddressedBuildings(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	addressed, other, applicant := server.NewResident("102", "101"), server.NewResident("101", "101"), server.NewApplicant("102", "102")

	notice := publishNotice(server, api.NoticeInput{Title: "102", Public: true, Buildings: &[]string{"102"}})

	assert.Equal(t, []string{buildPath(notice)}, addressed.ListNotificationLinks())
	assert.Empty(t, other.ListNotificationLinks())
	assert.Empty(t, applicant.ListNotificationLinks())
}

func TestNoticeAndAttachmentAreHiddenFromOtherBuildings(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, addressed, other := server.NewManager(), server.NewResident("102", "101"), server.NewResident("101", "101")
	url := manager.UploadPDF()

	notice := testutil.Decode[api.Notice](manager.Post("/notices",
		api.NoticeInput{Title: "102", Body: "내용", Buildings: &[]string{"102"}, AttachmentUrls: &[]string{url}}))

	assert.Equal(t, []string{"102"}, listTitles(addressed, "/notices"))
	assert.Equal(t, []string{"102"}, listTitles(server.NewGuard(), "/notices"))
	addressed.Get(url).RequireSuccess()
	assert.Empty(t, listTitles(other, "/notices"))
	other.Get(buildPath(notice)).RequireNotFound()
	other.Get(url).RequireNotFound()
}

func TestNoticeWithoutNotifyNotifiesNobody(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "101")

	publishNotice(server, api.NoticeInput{Title: "silent", Notify: new(false)})

	assert.Empty(t, resident.ListNotificationLinks())
}

func TestRepeatedCreateAndEditNotifyOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "101")
	input := api.NoticeInput{ID: new(uuid.New()), Title: "once", Body: "내용"}
	publishNotice(server, input)

	notice := publishNotice(server, input)
	server.NewManager().Put(buildPath(notice), input).RequireSuccess()

	assert.Len(t, resident.ListNotificationLinks(), 1)
}

func TestRepeatedCreateStoresEditedContent(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	id := uuid.New()
	publishNotice(server, api.NoticeInput{ID: &id, Title: "original", Body: "내용"})

	publishNotice(server, api.NoticeInput{ID: &id, Title: "edited", Body: "내용"})

	assert.Equal(t, []string{"edited"}, listTitles(server.NewResident("101", "101"), "/notices"))
}

func TestRepeatedCreateIsAuditedOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	input := api.NoticeInput{ID: new(uuid.New()), Title: "once", Body: "내용"}

	publishNotice(server, input)
	publishNotice(server, input)

	assert.Equal(t, 1, testutil.QueryValue[int](server, `SELECT count(*) FROM audit_entries`))
}

func TestScheduledNoticeIsHiddenBeforeItsTime(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "101")
	scheduleNotice(server)

	server.RunDueTasks()

	assert.Empty(t, listTitles(resident, "/notices"))
	assert.Empty(t, resident.ListNotificationLinks())
	assert.Equal(t, []string{"scheduled"}, listTitles(server.NewManager(), "/notices"))
}

func TestScheduledNoticeIsPublishedAtItsTime(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "101")
	notice := scheduleNotice(server)

	server.SetTime(notice.PublishedAt)
	server.RunDueTasks()

	assert.Equal(t, []string{"scheduled"}, listTitles(resident, "/notices"))
	assert.Equal(t, []string{buildPath(notice)}, resident.ListNotificationLinks())
}

func TestAttachmentOfScheduledNoticeOpensWithIt(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager, resident := server.NewManager(), server.NewResident("101", "101")
	url, publishAt := manager.UploadPhoto(), server.Clock.Now().Add(time.Hour)
	manager.Post("/notices", api.NoticeInput{Title: "사진", Body: "내용", PublishAt: &publishAt, AttachmentUrls: &[]string{url}}).RequireSuccess()
	resident.Get(url).RequireNotFound()

	server.SetTime(publishAt)
	server.RunDueTasks()

	resident.Get(url).RequireSuccess()
}

func TestUpdateWithoutPublishAtPublishesScheduledNotice(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "101")
	notice := scheduleNotice(server)

	server.NewManager().Put(buildPath(notice), api.NoticeInput{Title: "now", Body: "내용"}).RequireSuccess()

	assert.Equal(t, []string{buildPath(notice)}, resident.ListNotificationLinks())
}

func TestPublishedNoticeCannotBeScheduled(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	notice := publishNotice(server, api.NoticeInput{Title: "published"})

	response := server.NewManager().Put(buildPath(notice), api.NoticeInput{Title: "later", Body: "내용", PublishAt: new(server.Clock.Now().Add(time.Hour))})

	response.RequireProblem(http.StatusConflict, "notice_already_published")
}

func TestCreateNoticeRejectsInvalidTargetAndStoresNothing(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	manager := server.NewManager()
	for code, input := range map[string]api.NoticeInput{
		"unknown_addressed_building": {Buildings: &[]string{"999"}},
		"invalid_schedule_time":      {PublishAt: new(server.Clock.Now().Add(-time.Minute))},
		"invalid_attachment":         {AttachmentUrls: &[]string{server.NewManager().UploadPhoto()}},
	} {
		input.Title, input.Body = "제목", "내용"

		manager.Post("/notices", input).RequireProblem(http.StatusBadRequest, code)
	}
	assert.Empty(t, listTitles(manager, "/notices"))
}

func TestDeleteNoticeWithdrawsNotifications(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "101")
	notice := publishNotice(server, api.NoticeInput{Title: "mistake"})

	server.NewManager().Delete(buildPath(notice)).RequireSuccess()

	assert.Empty(t, resident.ListNotificationLinks())
}

func TestNoticeEventReachesOnlyReaders(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	socket := server.NewResident("101", "101").OpenSocket()

	publishNotice(server, api.NoticeInput{Title: "other building", Buildings: &[]string{"102"}, Notify: new(false)})
	publishNotice(server, api.NoticeInput{Title: "everyone"})

	assert.Equal(t, []testutil.LiveEvent{{Topic: "notices"}, {Topic: "notice"}, {Topic: "notifications"}}, socket.ReadEventsThrough("notifications"))
}
