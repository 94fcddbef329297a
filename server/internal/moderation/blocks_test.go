package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func blockUser(blocker, blocked *testutil.Client) testutil.Response {
	return blocker.Put("/blocked-users/"+blocked.UserID.String(), nil)
}

func TestBlockHidesPostsAndListingsFromBlockerOnly(t *testing.T) {
	f := newFixture(t)
	f.author.CreateListing("의자")

	blockUser(f.reader, f.author).RequireSuccess()

	assert.Empty(t, f.reader.ListPostTexts(""))
	f.reader.Get(f.postPath).RequireNotFound()
	assert.Empty(t, testutil.Decode[api.ListingPage](f.reader.Get("/listings")).Items)
	assert.Len(t, f.manager.ListPostTexts(""), 1)
}

func TestBlockHidesCommentsAndTheirNotifications(t *testing.T) {
	f := newFixture(t)
	blockUser(f.author, f.reader).RequireSuccess()

	f.reader.CreateComment(f.postID, "댓글")

	assert.Empty(t, testutil.Decode[api.CommentPage](f.author.Get(f.postPath+"/comments")).Items)
	assert.Zero(t, testutil.Decode[api.Post](f.author.Get(f.postPath)).CommentCount)
	assert.Empty(t, f.author.ListNotificationLinks())
}

func TestBlockStopsMessagesAndHidesChat(t *testing.T) {
	f := newFixture(t)
	chatPath := f.reader.OpenChat(f.author.CreateListing("의자"))
	f.reader.CreateChatMessage(chatPath, "안녕하세요")

	blockUser(f.author, f.reader).RequireSuccess()

	f.reader.Post(chatPath+"/messages", api.NewReply{ID: uuid.New(), Text: "저기요"}).RequireProblem(http.StatusConflict, "recipient_unavailable")
	assert.Empty(t, testutil.Decode[api.ChatPage](f.author.Get("/chats")).Items)
}

func TestBlockedUserIsListedOnce(t *testing.T) {
	f := newFixture(t)

	blockUser(f.reader, f.author).RequireSuccess()
	blockUser(f.reader, f.author).RequireSuccess()

	blockedUsers := testutil.Decode[api.BlockedUserPage](f.reader.Get("/blocked-users")).Items
	require.Len(t, blockedUsers, 1)
	assert.Equal(t, f.author.UserID, blockedUsers[0].ID)
}

func TestUnblockShowsContentAgain(t *testing.T) {
	f := newFixture(t)
	blockUser(f.reader, f.author).RequireSuccess()

	f.reader.Delete("/blocked-users/" + f.author.UserID.String()).RequireSuccess()

	assert.Len(t, f.reader.ListPostTexts(""), 1)
}

func TestUserCannotBlockSelf(t *testing.T) {
	f := newFixture(t)

	blockUser(f.reader, f.reader).RequireProblem(http.StatusConflict, "own_content")
}

func TestUserOfAnotherComplexCannotBeBlocked(t *testing.T) {
	f := newFixture(t)

	blockUser(f.reader, f.NewComplex().NewResident("101", "101")).RequireNotFound()
}
