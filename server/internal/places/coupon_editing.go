package places

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/notifications"
	"madang/server/internal/places/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

const maxCouponsPerPlace = 30

// CreateCoupon adds a coupon to a place and notifies the residents who opted in to benefits.
func (h Handler) CreateCoupon(ctx context.Context, request api.CreateCouponRequestObject) (api.CreateCouponResponseObject, error) {
	caller, input := principal.FromContext(ctx), request.Body
	if input.ExpiryDate.Before(h.getToday(ctx)) {
		return nil, apperror.Invalid("expiryDate", "end_date_passed", "expiryDate %s is before today", input.ExpiryDate)
	}
	var row db.GetCouponRow
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		if row.PlaceName, err = db.New(tx).LockPlace(ctx, db.LockPlaceParams{ComplexID: caller.ComplexID, ID: request.ID}); err != nil {
			return postgres.WrapLookupError(err, "place", request.ID)
		}
		row.Coupon, err = db.New(tx).CreateCoupon(ctx, db.CreateCouponParams{
			ComplexID: caller.ComplexID, PlaceID: request.ID, Title: input.Title, Terms: input.Terms, Code: input.Code,
			ExpiryDate: input.ExpiryDate.Time, MaxCount: maxCouponsPerPlace,
		})
		if postgres.IsNoRows(err) {
			return apperror.Conflict("too_many_coupons", "place %s already has %d coupons", request.ID, maxCouponsPerPlace)
		}
		if err != nil {
			return fmt.Errorf("create coupon: %w", err)
		}
		audience := principal.Audience{ComplexID: caller.ComplexID, Access: []principal.Access{principal.Incoming, principal.Resident}}
		err = notifications.Send(ctx, tx, h.Services, audience, notifications.Message{
			Category: notifications.Benefits, Title: notifications.Text{Korean: row.PlaceName + " 새 쿠폰", English: "New coupon from " + row.PlaceName},
			Body: notifications.NewVerbatimText(input.Title), Link: buildLink(request.ID),
		})
		if err != nil {
			return err
		}
		return h.recordChange(ctx, tx, "coupon_created", input.Title)
	})
	return api.CreateCoupon201JSONResponse(toCoupon(caller, row)), err
}

// UpdateCoupon replaces a coupon, also for the members who have claimed it.
func (h Handler) UpdateCoupon(ctx context.Context, request api.UpdateCouponRequestObject) (api.UpdateCouponResponseObject, error) {
	input := request.Body
	err := h.RunTransaction(ctx, func(tx pgx.Tx) error {
		title, err := db.New(tx).UpdateCoupon(ctx, db.UpdateCouponParams{
			ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID,
			Title: input.Title, Terms: input.Terms, Code: input.Code, ExpiryDate: input.ExpiryDate.Time,
		})
		if err != nil {
			return postgres.WrapLookupError(err, "coupon", request.ID)
		}
		return h.recordChange(ctx, tx, "coupon_updated", title)
	})
	if err != nil {
		return nil, err
	}
	coupon, err := h.findCoupon(ctx, request.ID)
	return api.UpdateCoupon200JSONResponse(coupon), err
}

// DeleteCoupon deletes a coupon with its claims.
func (h Handler) DeleteCoupon(ctx context.Context, request api.DeleteCouponRequestObject) (api.DeleteCouponResponseObject, error) {
	return api.DeleteCoupon204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		title, err := db.New(tx).DeleteCoupon(ctx, db.DeleteCouponParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID})
		if err != nil {
			return postgres.WrapLookupError(err, "coupon", request.ID)
		}
		return h.recordChange(ctx, tx, "coupon_deleted", title)
	})
}
