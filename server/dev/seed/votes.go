package seed

import (
	"context"
	"net/http"
	"time"

	"madang/server/internal/api"
	"madang/server/internal/platform/dates"
)

type demoVote struct {
	input api.VoteInput
	// The vote runs from 09:00 on openDay to 18:00 on closeDay, counted from today.
	openDay, closeDay int
	appCounts         []int
	paperBallotCount  int
	// paperCounts is nil while the paper ballots are not counted.
	paperCounts      []int
	hasResidentVoted bool
}

var demoVotes = []demoVote{
	{
		input: api.VoteInput{
			Title: "놀이터 새 단장 디자인 선정", Scope: "household", Threshold: new(api.VoteThresholdTurnoutOverHalf),
			Description: "중앙 놀이터를 봄에 새로 꾸며요. 세 가지 안 가운데 하나를 골라 주세요.",
			Options:     []string{"숲속 놀이터", "물놀이 놀이터", "지금 그대로 보수"},
		},
		openDay: -10, closeDay: -3, appCounts: []int{490, 312, 82}, paperBallotCount: 136, paperCounts: []int{71, 45, 20}, hasResidentVoted: true,
	},
	{
		input: api.VoteInput{
			Title: "105동 동대표 보궐선거", Scope: "household", Buildings: []string{"105"}, Threshold: new(api.VoteThresholdTurnoutOverHalf),
			Description: "남은 임기 1년을 맡을 동대표를 뽑아요.", Options: []string{"기호 1번 오세진", "기호 2번 남궁현"},
		},
		openDay: -6, closeDay: -1, appCounts: []int{34, 29}, paperBallotCount: 12,
	},
	{
		input: api.VoteInput{
			Title: "승강기 교체 시기 앞당기기", Scope: "owner", Threshold: new(api.VoteThresholdApprovalOverHalf),
			Description: "장기수선계획에서 3년 뒤로 잡힌 승강기 교체를 내년으로 앞당기는 안이에요. 비용은 장기수선충당금으로 내요.",
			Options:     []string{"찬성", "반대"},
		},
		openDay: -4, closeDay: 3, appCounts: []int{598, 151}, paperBallotCount: 64, hasResidentVoted: true,
	},
	{
		input: api.VoteInput{
			Title: "재활용품 배출 요일 정하기", Scope: "household",
			Description: "수거 업체가 바뀌면서 배출 요일을 다시 정해요. 가장 많은 표를 받은 안을 다음 달부터 적용해요.",
			Options:     []string{"매주 수요일", "매주 일요일", "수요일과 일요일 모두"},
		},
		openDay: -2, closeDay: 5, appCounts: []int{102, 188, 241}, paperBallotCount: 21,
	},
	{
		input: api.VoteInput{
			Title: "층간소음 관리규약 개정", Scope: "household", Threshold: new(api.VoteThresholdApprovalOverHalf),
			Description: "밤 10시부터 아침 6시까지 세탁기와 청소기 사용을 삼가는 조항을 더해요.", Options: []string{"찬성", "반대"},
		},
		openDay: 10, closeDay: 17,
	},
}

func (d *Demo) seedVotes(ctx context.Context) error {
	for _, demo := range demoVotes {
		if err := d.seedVote(ctx, demo); err != nil {
			return err
		}
	}
	return nil
}

// seedVote goes through the API and then backdates the vote. A vote that opens in the future stays a draft.
func (d *Demo) seedVote(ctx context.Context, demo demoVote) error {
	opensAt := dates.GetStartOfDay(d.Today.AddDate(0, 0, demo.openDay), d.Location).Add(9 * time.Hour)
	closesAt := dates.GetStartOfDay(d.Today.AddDate(0, 0, demo.closeDay), d.Location).Add(18 * time.Hour)
	input, hasClosed := demo.input, demo.closeDay < 0
	input.AttachmentUrls, input.Buildings, input.OpensAt, input.ClosesAt = []string{}, append([]string{}, input.Buildings...), opensAt, closesAt
	if hasClosed {
		input.ClosesAt = d.Now.AddDate(0, 0, 1)
	}
	var vote api.Vote
	if err := d.CallAPI(ctx, "manager", http.MethodPost, "/votes", input, &vote); err != nil || demo.openDay > 0 {
		return err
	}
	path := "/votes/" + vote.ID.String()
	if err := d.CallAPI(ctx, "manager", http.MethodPost, path+"/publication", nil, nil); err != nil {
		return err
	}
	if err := d.seedBallots(ctx, vote, demo); err != nil {
		return err
	}
	if hasClosed {
		if err := d.CallAPI(ctx, "manager", http.MethodPost, path+"/closure", nil, nil); err != nil {
			return err
		}
	}
	return d.executeSQL(ctx, `
		WITH withdrawn AS (DELETE FROM notifications WHERE link = $5 AND $6::boolean)
		UPDATE votes
		SET opens_at = $2, closes_at = $3, closed_at = CASE WHEN closed_at IS NOT NULL THEN $3::timestamptz END, closed_by_name = NULL,
			paper_counts = $4::int[], status = CASE WHEN $4::int[] IS NULL THEN status ELSE 'closed' END,
			released_at = CASE WHEN $4::int[] IS NOT NULL THEN $3::timestamptz + interval '90 minutes' END,
			counted_by_name = CASE WHEN $4::int[] IS NOT NULL THEN '이정훈' END
		WHERE id = $1`, vote.ID, opensAt, closesAt, demo.paperCounts, path, hasClosed || demo.hasResidentVoted)
}

// seedBallots spreads the ballots over the voters. The demo resident comes first if they have voted, and last otherwise.
func (d *Demo) seedBallots(ctx context.Context, vote api.Vote, demo demoVote) error {
	var choices []*int
	for optionIndex, count := range demo.appCounts {
		for range count {
			choices = append(choices, &optionIndex)
		}
	}
	choices = append(choices, make([]*int, demo.paperBallotCount)...)
	return d.executeSQL(ctx, `
		UPDATE vote_voters
		SET option_index = choice, channel = CASE WHEN choice IS NULL THEN 'paper' ELSE 'app' END, recorded_at = $5::timestamptz + position * interval '1 minute'
		FROM (SELECT id, row_number() OVER (ORDER BY (voter_key = $3) <> $4::boolean, id) AS position
			FROM vote_voters WHERE vote_id = $1) ranked
		JOIN unnest($2::int[]) WITH ORDINALITY AS ballot(choice, position) USING (position)
		WHERE vote_voters.id = ranked.id`,
		vote.ID, choices, d.Accounts["resident"].HouseholdID, demo.hasResidentVoted, vote.OpensAt.Add(73*time.Minute))
}
