package media_test

import (
	"net/http"
	"path"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/media"
	"madang/server/internal/platform/principal"
	"madang/server/internal/testutil"
)

func newOwner() media.Owner { return media.Owner{Kind: "post", ID: uuid.New()} }

// attachFiles attaches urls as caller, for the residents of building 101.
func attachFiles(t *testing.T, server *testutil.Server, caller *testutil.Client, owner media.Owner, urls ...string) error {
	ctx := principal.NewContext(t.Context(), principal.Principal{UserID: caller.UserID})
	return server.Services.RunTransaction(ctx, func(tx pgx.Tx) error {
		return media.Attach(ctx, tx, owner, urls, principal.Audience{ComplexID: server.ComplexID, Buildings: []string{"101"}})
	})
}

func TestUnattachedFileIsReadableByUploaderOnly(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	uploader := server.NewResident("101", "101")

	url := uploader.UploadPhoto()

	uploader.Get(url).RequireSuccess()
	server.NewManager().Get(url).RequireNotFound()
}

func TestAttachedFileIsReadableByItsAudienceOnly(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	uploader := server.NewResident("101", "101")
	url := uploader.UploadPDF()

	require.NoError(t, attachFiles(t, server, uploader, newOwner(), url))

	server.NewResident("101", "202").Get(url).RequireSuccess()
	server.NewResident("102", "202").Get(url).RequireNotFound()
	server.NewApplicant("101", "202").Get(url).RequireNotFound()
	server.NewComplex().NewResident("101", "202").Get(url).RequireNotFound()
}

func TestAttachRejectsUploadOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	err := attachFiles(t, server, server.NewManager(), newOwner(), server.NewResident("101", "101").UploadPhoto())

	assert.ErrorContains(t, err, "invalid_attachment")
}

func TestAttachRejectsFileOfAnotherOwner(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	uploader := server.NewManager()
	url := uploader.UploadPhoto()
	require.NoError(t, attachFiles(t, server, uploader, newOwner(), url))

	assert.ErrorContains(t, attachFiles(t, server, uploader, newOwner(), url), "invalid_attachment")
}

func TestAttachByAnotherEditorKeepsListedFilesAndReleasesTheRest(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	author, editor, owner := server.NewManager(), server.NewManager(), newOwner()
	keptURL, removedURL := author.UploadPhoto(), author.UploadPhoto()
	require.NoError(t, attachFiles(t, server, author, owner, keptURL, removedURL))

	require.NoError(t, attachFiles(t, server, editor, owner, keptURL))

	editor.Get(keptURL).RequireSuccess()
	editor.Get(removedURL).RequireNotFound()
}

func TestProfilePhotoIsReadableByUserWithoutComplex(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	user := server.NewUser()
	url := user.UploadPhoto()

	require.NoError(t, attachFiles(t, server, user, media.Owner{Kind: "profile", ID: user.UserID}, url))

	user.Get(url).RequireSuccess()
	server.NewUser().Get(url).RequireNotFound()
}

func TestProfilePhotoIsReadableInCurrentComplexOnly(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	currentComplex := server.NewComplex()
	user := currentComplex.NewResident("101", "101")
	url := user.UploadPhoto()

	require.NoError(t, attachFiles(t, server, user, media.Owner{Kind: "profile", ID: user.UserID}, url))

	currentComplex.NewResident("102", "101").Get(url).RequireSuccess()
	server.NewResident("101", "101").Get(url).RequireNotFound()
}

func TestDownloadServesRange(t *testing.T) {
	t.Parallel()
	user := testutil.NewServer(t).NewUser()

	response := user.Send(http.MethodGet, user.UploadPDF(), http.Header{"Range": {"bytes=1-3"}}, nil)

	assert.Equal(t, http.StatusPartialContent, response.Status)
	assert.Equal(t, "PDF", string(response.Body))
}

func TestCleanupDeletesOnlyOldUnattachedFiles(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	uploader := server.NewManager()
	attachedURL, oldURL := uploader.UploadPhoto(), uploader.UploadPhoto()
	require.NoError(t, attachFiles(t, server, uploader, newOwner(), attachedURL))
	server.Clock.Advance(25 * time.Hour)
	recentURL := uploader.UploadPhoto()

	server.RunPeriodicTask(media.CleanupTaskName)

	uploader.Get(attachedURL).RequireSuccess()
	uploader.Get(recentURL).RequireSuccess()
	uploader.Get(oldURL).RequireNotFound()
	isStored, err := server.Fakes.Media.Bucket.Exists(t.Context(), path.Base(oldURL))
	require.NoError(t, err)
	assert.False(t, isStored)
}

func TestSharedFileOutlivesItsFirstOwner(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	uploader, firstOwner := server.NewResident("101", "101"), newOwner()
	url := uploader.UploadPhoto()
	require.NoError(t, attachFiles(t, server, uploader, firstOwner, url))
	require.NoError(t, server.Services.RunTransaction(t.Context(), func(tx pgx.Tx) error {
		managers := principal.Audience{ComplexID: server.ComplexID, Access: []principal.Access{principal.Manager}}
		return media.Share(t.Context(), tx, newOwner(), []string{url}, managers)
	}))

	require.NoError(t, attachFiles(t, server, uploader, firstOwner))
	server.Clock.Advance(25 * time.Hour)
	server.RunPeriodicTask(media.CleanupTaskName)

	server.NewManager().Get(url).RequireSuccess()
	uploader.Get(url).RequireNotFound()
}

func TestAccountDeletionReleasesProfilePhoto(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	user := server.NewResident("101", "101")
	url := user.UploadPhoto()
	require.NoError(t, attachFiles(t, server, user, media.Owner{Kind: "profile", ID: user.UserID}, url))

	user.DeleteAccount(false)

	server.NewResident("101", "102").Get(url).RequireNotFound()
}
