package notices_test

import (
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

// publishNotice advances the clock first, so that notices have distinct times.
func publishNotice(server *testutil.Server, input api.NoticeInput) api.Notice {
	server.Clock.Advance(time.Minute)
	input.Body += "내용"
	return testutil.Decode[api.Notice](server.NewManager().Post("/notices", input))
}

func listTitles(client *testutil.Client, path string) []string {
	return convert.Slice(testutil.Decode[api.NoticePage](client.Get(path)).Items, func(notice api.NoticeSummary) string { return notice.Title })
}

func TestListNoticesPutsPinnedFirstThenNewest(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	publishNotice(server, api.NoticeInput{Title: "pinned", Pinned: true})
	publishNotice(server, api.NoticeInput{Title: "older"})
	publishNotice(server, api.NoticeInput{Title: "newer"})

	assert.Equal(t, []string{"pinned", "newer", "older"}, listTitles(server.NewResident("101", "1203"), "/notices"))
}

func TestListNoticesCursorContinuesAfterPinnedNotice(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.NewResident("101", "1203")
	publishNotice(server, api.NoticeInput{Title: "pinned", Pinned: true})
	publishNotice(server, api.NoticeInput{Title: "regular"})

	firstPage := testutil.Decode[api.NoticePage](resident.Get("/notices?limit=1"))

	assert.Equal(t, []string{"regular"}, listTitles(resident, "/notices?cursor="+*firstPage.NextCursor))
}

func TestApplicantListsOnlyPublicNotices(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	publishNotice(server, api.NoticeInput{Title: "public", Public: true})
	publishNotice(server, api.NoticeInput{Title: "private"})

	assert.Equal(t, []string{"public"}, listTitles(server.NewApplicant("101", "1203"), "/notices"))
}

func TestApplicantCannotGetPrivateNotice(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	notice := publishNotice(server, api.NoticeInput{Title: "private"})

	server.NewApplicant("101", "1203").Get("/notices/" + notice.ID.String()).RequireNotFound()
}

func TestNoticeOfAnotherComplexIsNotFound(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	path := "/notices/" + publishNotice(server, api.NoticeInput{Title: "ours", Public: true}).ID.String()
	otherManager := server.NewComplex().NewManager()

	otherManager.Get(path).RequireNotFound()
	otherManager.Put(path, api.NoticeInput{Title: "changed", Body: "changed"}).RequireNotFound()
	otherManager.Put(path+"/read", nil).RequireNotFound()
	otherManager.Delete(path).RequireNotFound()
}

func TestSearchTreatsWildcardAsText(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	publishNotice(server, api.NoticeInput{Title: "관리비 5% 인하"})
	publishNotice(server, api.NoticeInput{Title: "5층 공사"})

	assert.Equal(t, []string{"관리비 5% 인하"}, listTitles(server.NewResident("101", "1203"), "/notices?search=5%25"))
}

func TestMarkNoticeReadAffectsOnlyTheCaller(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	reader, neighbour := server.NewResident("101", "1203"), server.NewResident("101", "1202")
	notice := publishNotice(server, api.NoticeInput{Title: "notice"})

	reader.Put("/notices/"+notice.ID.String()+"/read", nil).RequireSuccess()

	assert.False(t, testutil.Decode[api.NoticePage](reader.Get("/notices")).Items[0].Unread)
	assert.True(t, testutil.Decode[api.NoticePage](neighbour.Get("/notices")).Items[0].Unread)
}

func TestCalendarListsOnlyEventsOfTheMonth(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	lastDay := time.Date(2027, time.March, 31, 0, 0, 0, 0, time.UTC)
	publishNotice(server, api.NoticeInput{Title: "March", EventDate: &types.Date{Time: lastDay}})
	publishNotice(server, api.NoticeInput{Title: "April", EventDate: &types.Date{Time: lastDay.AddDate(0, 0, 1)}})

	entries := testutil.Decode[api.CalendarEntryList](server.NewResident("101", "1203").Get("/calendar?month=2027-03")).Items

	assert.Equal(t, []string{"March"}, convert.Slice(entries, func(entry api.CalendarEntry) string { return entry.Title }))
}

func TestDeleteNoticeIsAudited(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	notice := publishNotice(server, api.NoticeInput{Title: "단수"})

	server.NewManager().Delete("/notices/" + notice.ID.String()).RequireSuccess()

	assert.Equal(t, "단수", testutil.QueryValue[string](server, `SELECT subject FROM audit_entries WHERE action = 'notice_deleted'`))
}
