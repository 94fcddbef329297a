package seed

import (
	"context"
	"embed"
	"net/http"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/api"
)

//go:embed pictures/community-*.png
var communityPictures embed.FS

type demoReply struct{ login, text string }

// demoPost has likes from the first likeCount neighbours, and reports from the last reportCount.
type demoPost struct {
	login, text, picture   string
	topic                  api.PostTopic
	age                    time.Duration
	likeCount, reportCount int
	comments               []demoReply
}

var communityNeighbours = []string{"resident2", "neighbour1", "neighbour2", "neighbour3", "neighbour4", "neighbour5"}

var demoPosts = []demoPost{
	{login: "resident", topic: api.PostTopicLostAndFound, age: 12 * time.Minute, likeCount: 4,
		text:     "놀이터 벤치에서 파란색 어린이 장갑을 주웠어요. 정문 경비실에 맡겨 둘게요.",
		comments: []demoReply{{"neighbour3", "저희 아이 장갑 같아요. 퇴근길에 찾아갈게요. 감사합니다!"}, {"resident", "주인을 찾아서 다행이에요."}}},
	{login: "resident2", topic: api.PostTopicNews, age: 70 * time.Minute, likeCount: 6, picture: "river",
		text:     "주말 아침에 같이 천변 달리실 분 계신가요? 5 km 천천히 뛰어요. 토요일 7시에 후문에서 만나요.",
		comments: []demoReply{{"neighbour4", "초보도 괜찮을까요?"}, {"resident2", "그럼요. 걷다 뛰다 해요."}, {"neighbour5", "저도 나갈게요."}}},
	{login: "neighbour1", topic: api.PostTopicQuestion, age: 3 * time.Hour, likeCount: 2,
		text:     "근처에 늦게까지 하는 소아과 아시나요?",
		comments: []demoReply{{"neighbour2", "사거리 소아과가 평일 밤 9시까지 해요."}}},
	{login: "manager", topic: api.PostTopicNews, age: 26 * time.Hour, likeCount: 5,
		text: "105동 앞 보도블록 보수를 마쳤습니다. 공사하는 동안 돌아가 주셔서 감사합니다."},
	{login: "neighbour5", topic: api.PostTopicGeneral, age: 50 * time.Hour, likeCount: 3,
		text: "어제 승강기에서 무거운 짐 들어 주신 110동 학생, 정말 고마웠어요."},
	{login: "neighbour6", topic: api.PostTopicGeneral, age: 5 * time.Hour, reportCount: 3,
		text: "하루 30분 부업으로 월 300만 원 보장! 관심 있으면 지금 바로 연락 주세요."},
}

func (d *Demo) seedCommunity(ctx context.Context) error {
	for _, post := range demoPosts {
		if err := d.seedPost(ctx, post); err != nil {
			return err
		}
	}
	for _, listing := range demoListings {
		if err := d.seedListing(ctx, listing); err != nil {
			return err
		}
	}
	for _, complaint := range d.listDemoComplaints() {
		if err := d.seedComplaint(ctx, complaint); err != nil {
			return err
		}
	}
	return nil
}

func (d *Demo) seedPost(ctx context.Context, post demoPost) error {
	photoURLs, err := d.uploadCommunityPicture(ctx, post.login, post.picture)
	if err != nil {
		return err
	}
	id, createdAt := uuid.New(), d.Now.Add(-post.age)
	path := "/posts/" + id.String()
	calls := []demoCall{{post.login, http.MethodPost, "/posts", api.NewPost{ID: id, Topic: post.topic, Text: post.text, PhotoUrls: photoURLs}}}
	for _, comment := range post.comments {
		calls = append(calls, demoCall{comment.login, http.MethodPost, path + "/comments", api.NewReply{ID: uuid.New(), Text: comment.text}})
	}
	for _, login := range communityNeighbours[:post.likeCount] {
		calls = append(calls, demoCall{login, http.MethodPut, path + "/like", nil})
	}
	for _, login := range communityNeighbours[len(communityNeighbours)-post.reportCount:] {
		report := api.ReportInput{TargetKind: api.ReportTargetKindPost, TargetID: id, Reason: api.ReportReasonSpam}
		calls = append(calls, demoCall{login, http.MethodPost, "/reports", report})
	}
	if err := d.runDemoCalls(ctx, calls); err != nil {
		return err
	}
	return d.executeSQL(ctx, `
		WITH post AS (UPDATE posts SET created_at = $2 WHERE id = $1)
		UPDATE comments SET created_at = $2::timestamptz + ordered.n * interval '4 minutes'
		FROM (SELECT id, row_number() OVER (ORDER BY created_at) AS n FROM comments WHERE post_id = $1) ordered
		WHERE comments.id = ordered.id`, id, createdAt)
}

type demoCall struct {
	login, method, path string
	body                any
}

func (d *Demo) runDemoCalls(ctx context.Context, calls []demoCall) error {
	for _, call := range calls {
		if err := d.CallAPI(ctx, call.login, call.method, call.path, call.body, nil); err != nil {
			return err
		}
	}
	return nil
}

// uploadCommunityPicture returns the photo URLs of an item: one, or none for an empty name.
func (d *Demo) uploadCommunityPicture(ctx context.Context, login, name string) ([]string, error) {
	if name == "" {
		return []string{}, nil
	}
	content, err := communityPictures.ReadFile("pictures/community-" + name + ".png")
	if err != nil {
		return nil, err
	}
	url, err := d.uploadFile(ctx, login, name+".png", content)
	return []string{url}, err
}
