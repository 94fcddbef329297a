package places

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/places/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// GetCoupon returns one coupon.
func (h Handler) GetCoupon(ctx context.Context, request api.GetCouponRequestObject) (api.GetCouponResponseObject, error) {
	coupon, err := h.findCoupon(ctx, request.ID)
	return api.GetCoupon200JSONResponse(coupon), err
}

// ClaimCoupon records the caller's claim. The primary key of coupon_claims admits one per user.
func (h Handler) ClaimCoupon(ctx context.Context, request api.ClaimCouponRequestObject) (api.ClaimCouponResponseObject, error) {
	caller := principal.FromContext(ctx)
	err := db.New(h.Pool).ClaimCoupon(ctx, db.ClaimCouponParams{
		ComplexID: caller.ComplexID, ID: request.ID, UserID: caller.UserID, Now: h.Clock.Now(), Today: h.getToday(ctx),
	})
	if err != nil {
		return nil, fmt.Errorf("claim coupon %s: %w", request.ID, err)
	}
	coupon, err := h.findCoupon(ctx, request.ID)
	if err == nil && coupon.ClaimedAt == nil {
		return nil, apperror.Conflict("coupon_expired", "coupon %s expired on %s", coupon.ID, coupon.ExpiryDate)
	}
	return api.ClaimCoupon200JSONResponse(coupon), err
}

// ListClaimedCoupons returns one page of the caller's coupons, expired ones included.
func (h Handler) ListClaimedCoupons(ctx context.Context, request api.ListClaimedCouponsRequestObject) (api.ListClaimedCouponsResponseObject, error) {
	caller := principal.FromContext(ctx)
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListClaimedCoupons(ctx, db.ListClaimedCouponsParams{
		ComplexID: caller.ComplexID, UserID: caller.UserID, AfterDate: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list claimed coupons: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListClaimedCouponsRow) pagination.Key {
		return pagination.Key{Time: row.Coupon.ExpiryDate, ID: row.Coupon.ID}
	})
	items := convert.Slice(rows, func(row db.ListClaimedCouponsRow) api.Coupon {
		return toCoupon(caller, db.GetCouponRow{Coupon: row.Coupon, PlaceName: row.PlaceName, ClaimedAt: &row.ClaimedAt})
	})
	return api.ListClaimedCoupons200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func (h Handler) findCoupon(ctx context.Context, id uuid.UUID) (api.Coupon, error) {
	caller := principal.FromContext(ctx)
	row, err := db.New(h.Pool).GetCoupon(ctx, db.GetCouponParams{
		ComplexID: caller.ComplexID, ID: id, UserID: caller.UserID, IsManager: caller.Access == principal.Manager,
	})
	if err != nil {
		return api.Coupon{}, postgres.WrapLookupError(err, "coupon", id)
	}
	return toCoupon(caller, row), nil
}

// toCoupon is the only function that discloses a code: to a manager, or after the caller's claim.
func toCoupon(caller principal.Principal, row db.GetCouponRow) api.Coupon {
	stored := row.Coupon
	coupon := api.Coupon{
		ID: stored.ID, PlaceID: stored.PlaceID, PlaceName: row.PlaceName, Title: stored.Title, Terms: stored.Terms,
		ExpiryDate: types.Date{Time: stored.ExpiryDate}, ClaimedAt: row.ClaimedAt,
	}
	if caller.Access == principal.Manager {
		coupon.Code, coupon.ClaimCount = &stored.Code, &row.ClaimCount
	} else if row.ClaimedAt != nil {
		coupon.Code = &stored.Code
	}
	return coupon
}
