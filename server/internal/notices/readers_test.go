package notices_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

// arrangeReads addresses building 102, where two members of unit 101 have read the notice and the member of 102 has not.
func arrangeReads(server *testutil.Server) api.Notice {
	notice := publishNotice(server, api.NoticeInput{Title: "102", Buildings: &[]string{"102"}})
	server.NewResident("102", "101").Put(buildPath(notice)+"/read", nil).RequireSuccess()
	server.NewResident("102", "101").Put(buildPath(notice)+"/read", nil).RequireSuccess()
	server.NewResident("102", "102")
	return notice
}

func TestReadCountsCountEachAddressedHouseholdOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	notice := arrangeReads(server)

	counts := testutil.Decode[api.NoticeReadCounts](server.NewManager().Get(buildPath(notice) + "/read-counts"))

	assert.Equal(t, api.NoticeReadCounts{HouseholdCount: 36, JoinedCount: 2, ReadCount: 1}, counts)
}

func TestUnreadHouseholdsSeparateThoseWithoutTheApp(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	notice := arrangeReads(server)

	buildings := testutil.Decode[api.NoticeUnreadBuildingList](server.NewManager().Get(buildPath(notice) + "/unread-households")).Items

	require.Len(t, buildings, 1)
	assert.Equal(t, []string{"102"}, buildings[0].JoinedNumbers)
	assert.Len(t, buildings[0].UnjoinedNumbers, 34)
	assert.Equal(t, []string{"103", "201"}, buildings[0].UnjoinedNumbers[:2])
}

func TestReadsOfAnotherComplexAreNotFound(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	path, otherManager := buildPath(arrangeReads(server)), server.NewComplex().NewManager()

	otherManager.Get(path + "/read-counts").RequireNotFound()
	otherManager.Get(path + "/unread-households").RequireNotFound()
}
