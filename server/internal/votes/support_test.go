package votes_test

import (
	"net/url"
	"testing"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

// unitCount is the number of units in a test complex.
const unitCount = 72

var closingTime = testutil.StartTime.AddDate(0, 0, 7)

type fixture struct {
	*testutil.Server
	manager  *testutil.Client
	resident *testutil.Client
}

func newFixture(t *testing.T) fixture {
	server := testutil.NewServer(t)
	return fixture{Server: server, manager: server.NewManager(), resident: server.NewResident("101", "1203")}
}

func buildInput(scope api.VoteScope) api.VoteInput {
	return api.VoteInput{
		Title: "놀이터 디자인", Options: []string{"숲속", "물놀이", "유지"}, Scope: scope, Buildings: []string{}, AttachmentUrls: []string{},
		OpensAt: testutil.StartTime, ClosesAt: closingTime,
	}
}

// createDraft returns the path of the vote.
func (f fixture) createDraft(input api.VoteInput) string {
	return "/votes/" + testutil.Decode[api.Vote](f.manager.Post("/votes", input)).ID.String()
}

// publishVote returns the path of the vote.
func (f fixture) publishVote(input api.VoteInput) string {
	path := f.createDraft(input)
	f.manager.Post(path+"/publication", nil).RequireSuccess()
	return path
}

func (f fixture) closeVote(path string) api.Vote {
	f.manager.Post(path+"/closure", nil).RequireSuccess()
	return getVote(f.manager, path)
}

// findPaperBallotPath returns the path of the paper ballot of the voter at address.
func (f fixture) findPaperBallotPath(votePath, address string) string {
	voters := testutil.Decode[api.VoteVoterPage](f.manager.Get(votePath + "/voters?search=" + url.QueryEscape(address))).Items
	return "/vote-voters/" + voters[0].ID.String() + "/paper-ballot"
}

func sendBallot(client *testutil.Client, path string, optionIndex int) testutil.Response {
	return client.Put(path+"/ballot", api.VoteBallotInput{OptionIndex: optionIndex})
}

func getVote(client *testutil.Client, path string) api.Vote {
	return testutil.Decode[api.Vote](client.Get(path))
}

func listVotes(client *testutil.Client, phase string) []api.VoteSummary {
	return testutil.Decode[api.VotePage](client.Get("/votes?phase=" + phase)).Items
}
