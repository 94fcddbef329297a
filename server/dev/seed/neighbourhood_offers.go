package seed

import (
	"context"
	"embed"
	"net/http"

	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
)

//go:embed pictures/deal-*.png
var dealPictures embed.FS

func (d *Demo) seedDeals(ctx context.Context) error {
	for _, deal := range []struct {
		picture, kind, title, description     string
		price, discountPercent, remainingDays int
	}{
		{"citrus", "shopping", "제주 노지 감귤 5kg", "서귀포 농가에서 딴 다음 날 보내 드려요.\n무료 배송, 주문 후 2–3일 안에 도착해요.", 15900, 35, 2},
		{"sea", "travel", "강릉 오션뷰 호텔 1박, 조식 2인", "전 객실에서 바다가 보여요. 일요일부터 목요일까지 쓸 수 있어요.\n체크인 3일 전까지 무료로 취소할 수 있어요.", 129000, 42, 9},
		{"towels", "shopping", "호텔 수건 10장 세트", "도톰한 40수 면 수건이에요. 세 가지 색 중에 고르세요.", 24900, 28, 14},
		{"camping", "travel", "가평 숲속 글램핑 4인", "바비큐 그릴과 침구가 준비돼 있어요.", 98000, 30, 25},
	} {
		picture, err := dealPictures.ReadFile("pictures/deal-" + deal.picture + ".png")
		if err != nil {
			return err
		}
		photoURL, err := d.uploadFile(ctx, "manager", deal.picture+".png", picture)
		if err != nil {
			return err
		}
		err = d.CallAPI(ctx, "manager", http.MethodPost, "/deals", api.DealInput{
			Kind: api.DealKind(deal.kind), Title: deal.title, Description: deal.description, PhotoURL: &photoURL, Price: deal.price,
			DiscountPercent: deal.discountPercent, CheckoutURL: "https://shop.example.test/" + deal.picture,
			EndDate: types.Date{Time: d.Today.AddDate(0, 0, deal.remainingDays)},
		}, nil)
		if err != nil {
			return err
		}
	}
	return nil
}

func (d *Demo) seedPlaces(ctx context.Context) error {
	return d.executeSQL(ctx, `
		INSERT INTO places (complex_id, category, name, specialty, address, phone, hours, latitude, longitude)
		SELECT $1, category, name, specialty, '성동구 ' || address, '02-0000-' || extension, hours, latitude, longitude FROM (VALUES
			('hospital', '튼튼 소아청소년과', '소아청소년과', '한빛로 70, 상가 2층', '2001', E'월–금 09:00–20:00\n토 09:00–14:00', 37.5471, 127.0152),
			('hospital', '새봄내과의원', '내과', '한빛로 52, 3층', '2002', E'월–금 08:30–18:30\n토 08:30–13:00', 37.5452, 127.0159),
			('hospital', '하얀이 치과', '치과', '역전로 8, 4층', '2003', E'월–금 10:00–19:00\n토 10:00–14:00', 37.5418, 127.0174),
			('hospital', '솔바람 한의원', '한의원', '솔바람길 20', '2004', '월–토 09:30–19:00', 37.5499, 127.0186),
			('hospital', '강나루 정형외과', '정형외과', '강나루로 210, 2층', '2005', E'월–금 09:00–18:00\n토 09:00–13:00', 37.5444, 127.0266),
			('academy', '생각나무 수학학원', '초·중등 수학', '한빛로 70, 상가 3층', '2101', '월–금 14:00–22:00', 37.5471, 127.0152),
			('academy', '도레미 피아노', '피아노', '한빛로 64, 2층', '2102', '월–금 13:00–19:00', 37.5461, 127.0163),
			('academy', '푸른 태권도', '태권도', '다온길 90', '2103', '월–금 13:00–21:00', 37.5519, 127.0114),
			('shop', '밀밭 베이커리', '빵집', '한빛로 70, 상가 1층', '2201', '매일 07:30–21:00', 37.5471, 127.0152),
			('shop', '뽀송 세탁소', '세탁·수선', '한빛로 66', '2202', '월–토 08:00–20:00', 37.5464, 127.0161),
			('shop', '오후세시 커피', '카페', '솔바람길 4', '2203', '매일 09:00–22:00', 37.5488, 127.0172),
			('shop', '꽃담 플라워', '꽃집', '역전로 15', '2204', '화–일 10:00–20:00', 37.5422, 127.0169)
		) place (category, name, specialty, address, extension, hours, latitude, longitude)`, d.ComplexID)
}

func (d *Demo) seedCoupons(ctx context.Context) error {
	return d.executeSQL(ctx, `
		WITH created AS (
			INSERT INTO coupons (complex_id, place_id, title, terms, code, expiry_date)
			SELECT $1, places.id, title, terms, code, $2::date + remaining_days FROM (VALUES
				('밀밭 베이커리', '식빵 1개 증정', '15,000원 이상 구매 시', 'BREAD-7K2M', 20),
				('밀밭 베이커리', '케이크 20% 할인', '하루 전 예약 주문', 'CAKE-4T9Q', -6),
				('오후세시 커피', '아메리카노 1,000원 할인', '매장·포장 모두 가능', 'COFFEE-3PM', 12),
				('하얀이 치과', '어린이 칫솔 세트 증정', '구강 건강 교실 참가 시', 'SMILE-28', 40),
				('도레미 피아노', '체험 수업 1회 무료', '처음 등록하는 학생', 'PIANO-88', 30)
			) coupon (place_name, title, terms, code, remaining_days)
			JOIN places ON places.complex_id = $1 AND places.name = place_name
			RETURNING id, code)
		INSERT INTO coupon_claims (complex_id, coupon_id, user_id, claimed_at)
		SELECT $1, id, $3, $4 FROM created WHERE code IN ('CAKE-4T9Q', 'COFFEE-3PM')`,
		d.ComplexID, d.Today, d.Accounts["resident"].UserID, d.Now.AddDate(0, 0, -9))
}
