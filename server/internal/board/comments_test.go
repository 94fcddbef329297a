package board_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
	"madang/server/internal/testutil"
)

func listCommentTexts(client *testutil.Client, postID uuid.UUID) []string {
	page := testutil.Decode[api.CommentPage](client.Get("/posts/" + postID.String() + "/comments"))
	return convert.Slice(page.Items, func(comment api.Comment) string { return comment.Text })
}

func TestCommentsAreListedOldestFirst(t *testing.T) {
	_, author, reader := newBoard(t)
	postID := author.CreatePost("글")
	reader.CreateComment(postID, "질문")
	author.CreateComment(postID, "답변")

	assert.Equal(t, []string{"질문", "답변"}, listCommentTexts(reader, postID))
}

func TestAuthorIsNotifiedOfOthersCommentsOnly(t *testing.T) {
	_, author, reader := newBoard(t)
	postID := author.CreatePost("글")

	reader.CreateComment(postID, "질문")
	author.CreateComment(postID, "답변")

	assert.Equal(t, []string{"/posts/" + postID.String()}, author.ListNotificationLinks())
	assert.Empty(t, reader.ListNotificationLinks())
}

func TestRetriedCommentIsStoredAndNotifiedOnce(t *testing.T) {
	_, author, reader := newBoard(t)
	postID := author.CreatePost("글")
	id := reader.CreateComment(postID, "댓글")

	reader.Post("/posts/"+postID.String()+"/comments", api.NewReply{ID: id, Text: "댓글"}).RequireSuccess()

	assert.Len(t, listCommentTexts(reader, postID), 1)
	assert.Len(t, author.ListNotificationLinks(), 1)
}

func TestCreateCommentRejectsIDOfAnotherAuthor(t *testing.T) {
	_, author, reader := newBoard(t)
	postID := author.CreatePost("글")
	input := api.NewReply{ID: reader.CreateComment(postID, "댓글"), Text: "덮어쓰기"}

	author.Post("/posts/"+postID.String()+"/comments", input).RequireProblem(http.StatusConflict, "id_in_use")
}

func TestAuthorEditsComment(t *testing.T) {
	_, author, reader := newBoard(t)
	postID := author.CreatePost("글")

	reader.Put("/comments/"+reader.CreateComment(postID, "처음").String(), api.CommentInput{Text: "수정"}).RequireSuccess()

	assert.Equal(t, []string{"수정"}, listCommentTexts(author, postID))
}

func TestAuthorDeletesComment(t *testing.T) {
	_, author, reader := newBoard(t)
	postID := author.CreatePost("글")

	reader.Delete("/comments/" + reader.CreateComment(postID, "댓글").String()).RequireSuccess()

	assert.Empty(t, listCommentTexts(author, postID))
}

func TestPostAuthorCannotChangeOthersComment(t *testing.T) {
	_, author, reader := newBoard(t)
	path := "/comments/" + reader.CreateComment(author.CreatePost("글"), "댓글").String()

	author.Put(path, api.CommentInput{Text: "수정"}).RequireNotFound()
	author.Delete(path).RequireNotFound()
}

func TestRewordedRetryOfCommentIsRefused(t *testing.T) {
	_, author, reader := newBoard(t)
	postID := author.CreatePost("글")
	input := api.NewReply{ID: reader.CreateComment(postID, "댓글"), Text: "고친 댓글"}

	reader.Post("/posts/"+postID.String()+"/comments", input).RequireProblem(http.StatusConflict, "id_in_use")

	assert.Equal(t, []string{"댓글"}, listCommentTexts(author, postID))
}

func TestDeletedCommentWithdrawsOnlyItsNotification(t *testing.T) {
	_, author, reader := newBoard(t)
	postID := author.CreatePost("글")
	reader.CreateComment(postID, "남는 댓글")

	reader.Delete("/comments/" + reader.CreateComment(postID, "지울 댓글").String()).RequireSuccess()

	assert.Len(t, author.ListNotificationLinks(), 1)
}

func TestAccountDeletionWithdrawsNotificationsOfDeletedComments(t *testing.T) {
	_, author, reader := newBoard(t)
	reader.CreateComment(author.CreatePost("글"), "댓글")

	reader.DeleteAccount(true)

	assert.Empty(t, author.ListNotificationLinks())
}
