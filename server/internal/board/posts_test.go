package board_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

// newBoard returns a server with two residents of different households.
func newBoard(t *testing.T) (server *testutil.Server, author, reader *testutil.Client) {
	t.Parallel()
	server = testutil.NewServer(t)
	return server, server.NewResident("101", "101"), server.NewResident("102", "101")
}

func buildNewPost(text string) api.NewPost {
	return api.NewPost{ID: uuid.New(), Topic: api.PostTopicQuestion, Text: text, PhotoUrls: []string{}}
}

func getPost(client *testutil.Client, id uuid.UUID) api.Post {
	return testutil.Decode[api.Post](client.Get("/posts/" + id.String()))
}

func TestFeedCursorNeitherRepeatsNorSkipsAfterNewPost(t *testing.T) {
	_, author, reader := newBoard(t)
	for _, text := range []string{"1", "2", "3", "4"} {
		author.CreatePost(text)
	}
	firstPage := testutil.Decode[api.PostPage](reader.Get("/posts?limit=2"))

	author.CreatePost("5")

	assert.Equal(t, []string{"2", "1"}, reader.ListPostTexts("?cursor="+*firstPage.NextCursor))
}

func TestFeedFiltersByTopic(t *testing.T) {
	_, author, reader := newBoard(t)
	author.CreatePost("general")
	author.Post("/posts", buildNewPost("question")).RequireSuccess()

	assert.Equal(t, []string{"question"}, reader.ListPostTexts("?topic=question"))
}

func TestSearchMatchesLiteralSubstrings(t *testing.T) {
	_, author, reader := newBoard(t)
	const gloves, discount = "놀이터에서 파란장갑을 주웠어요", "WiFi 공유기 50% 할인"
	author.CreatePost(gloves)
	author.CreatePost(discount)

	for search, expected := range map[string][]string{
		"장갑": {gloves}, "갑": {gloves}, " 터에서 파란 ": {gloves}, "wifi": {discount}, "%": {discount}, "장갑 파란": {}, "_": {},
	} {
		assert.Equal(t, expected, reader.ListPostTexts("?search="+url.QueryEscape(search)), "search %q", search)
	}
}

func TestSearchFindsEveryPostWithFrequentTerm(t *testing.T) {
	_, author, reader := newBoard(t)
	author.CreatePost("다른 글")
	for range 6 {
		author.CreatePost("지하 주차장")
	}

	assert.Len(t, reader.ListPostTexts("?search="+url.QueryEscape("주차")), 6)
}

func TestPostNamesAuthorByNicknameOnly(t *testing.T) {
	server, author, reader := newBoard(t)
	server.ExecuteSQL(`UPDATE users SET nickname = '솔이네' WHERE id = $1`, author.UserID)

	post := getPost(reader, author.CreatePost("글"))

	assert.Equal(t, &api.CommunityMember{ID: author.UserID, Nickname: "솔이네"}, post.Author)
}

func TestOnlyManagersPostIsOfficial(t *testing.T) {
	server, author, reader := newBoard(t)

	assert.True(t, getPost(reader, server.NewManager().CreatePost("안내")).Official)
	assert.False(t, getPost(reader, author.CreatePost("글")).Official)
}

func TestRetriedPostExistsOnceWithLatestText(t *testing.T) {
	_, author, reader := newBoard(t)
	input := buildNewPost("오타")
	input.PhotoUrls = []string{author.UploadPhoto()}
	author.Post("/posts", input).RequireSuccess()

	input.Text = "고친 글"
	author.Post("/posts", input).RequireSuccess()

	assert.Equal(t, []string{"고친 글"}, reader.ListPostTexts(""))
}

func TestLateRetryWithOtherTextKeepsPost(t *testing.T) {
	server, author, reader := newBoard(t)
	input := buildNewPost("첫 글")
	author.Post("/posts", input).RequireSuccess()
	server.Clock.Advance(11 * time.Minute)

	input.Text = "전혀 다른 글"
	author.Post("/posts", input).RequireProblem(http.StatusConflict, "id_in_use")

	assert.Equal(t, []string{"첫 글"}, reader.ListPostTexts(""))
}

func TestLateRetryWithSameTextSucceeds(t *testing.T) {
	server, author, reader := newBoard(t)
	input := buildNewPost("첫 글")
	author.Post("/posts", input).RequireSuccess()
	server.Clock.Advance(11 * time.Minute)

	author.Post("/posts", input).RequireSuccess()

	assert.Equal(t, []string{"첫 글"}, reader.ListPostTexts(""))
}

func TestCreatePostRejectsIDOfAnotherAuthor(t *testing.T) {
	_, author, reader := newBoard(t)
	input := buildNewPost("덮어쓰기")
	input.ID = author.CreatePost("원본")

	reader.Post("/posts", input).RequireProblem(http.StatusConflict, "id_in_use")
}

func TestCreatePostRejectsSixPhotos(t *testing.T) {
	_, author, _ := newBoard(t)
	input := buildNewPost("사진")
	for range 6 {
		input.PhotoUrls = append(input.PhotoUrls, author.UploadPhoto())
	}

	author.Post("/posts", input).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestPostingIsRateLimited(t *testing.T) {
	_, author, _ := newBoard(t)
	for range 30 {
		author.CreatePost("글")
	}

	author.Post("/posts", buildNewPost("글")).RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestAuthorEditsPost(t *testing.T) {
	_, author, reader := newBoard(t)
	id := author.CreatePost("처음")

	author.Put("/posts/"+id.String(), api.PostInput{Topic: api.PostTopicNews, Text: "수정", PhotoUrls: []string{}}).RequireSuccess()

	post := getPost(reader, id)
	assert.Equal(t, "수정", post.Text)
	assert.True(t, post.Edited)
}

func TestDeletePostWithdrawsPhotosAndNotifications(t *testing.T) {
	_, author, reader := newBoard(t)
	photoURL := author.UploadPhoto()
	id := author.CreatePost("글", photoURL)
	reader.CreateComment(id, "댓글")
	reader.Get(photoURL).RequireSuccess()

	author.Delete("/posts/" + id.String()).RequireSuccess()

	reader.Get(photoURL).RequireNotFound()
	assert.Empty(t, author.ListNotificationLinks())
}

func TestOnlyAuthorChangesPost(t *testing.T) {
	_, author, reader := newBoard(t)
	path := "/posts/" + author.CreatePost("글").String()

	reader.Put(path, api.PostInput{Topic: api.PostTopicNews, Text: "수정", PhotoUrls: []string{}}).RequireNotFound()
	reader.Delete(path).RequireNotFound()
}

func TestPostOfAnotherComplexIsNotFound(t *testing.T) {
	server, author, _ := newBoard(t)
	path := "/posts/" + author.CreatePost("글").String()
	outsider := server.NewComplex().NewResident("101", "101")

	outsider.Get(path).RequireNotFound()
	outsider.Put(path+"/like", nil).RequireNotFound()
	outsider.Get(path + "/comments").RequireNotFound()
	outsider.Post(path+"/comments", api.NewReply{ID: uuid.New(), Text: "댓글"}).RequireNotFound()
	assert.Empty(t, outsider.ListPostTexts(""))
}

func TestRepeatedLikeCountsOnce(t *testing.T) {
	_, author, reader := newBoard(t)
	id := author.CreatePost("글")

	reader.Put("/posts/"+id.String()+"/like", nil).RequireSuccess()
	reader.Put("/posts/"+id.String()+"/like", nil).RequireSuccess()

	post := getPost(reader, id)
	assert.Equal(t, 1, post.LikeCount)
	assert.True(t, post.Liked)
}

func TestUnlikeRemovesLike(t *testing.T) {
	_, author, reader := newBoard(t)
	id := author.CreatePost("글")
	reader.Put("/posts/"+id.String()+"/like", nil).RequireSuccess()

	reader.Delete("/posts/" + id.String() + "/like").RequireSuccess()

	assert.Zero(t, getPost(reader, id).LikeCount)
}

func TestPostOfDeletedAccountRemainsWithoutAuthor(t *testing.T) {
	_, author, reader := newBoard(t)
	id := author.CreatePost("글")

	author.DeleteAccount(false)

	assert.Nil(t, getPost(reader, id).Author)
}

func TestAccountDeletionCanDeletePostsAndComments(t *testing.T) {
	_, author, reader := newBoard(t)
	author.CreatePost("지울 글")
	remainingID := reader.CreatePost("남는 글")
	author.CreateComment(remainingID, "지울 댓글")

	author.DeleteAccount(true)

	assert.Equal(t, []string{"남는 글"}, reader.ListPostTexts(""))
	assert.Zero(t, getPost(reader, remainingID).CommentCount)
}
