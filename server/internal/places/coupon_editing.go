package places

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/notifications"
	"madang/server/internal/places/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

const (
	maxCouponsPerPlace   = 30
	couponRetentionYears = 1
)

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
		err = notifications.Send(ctx, tx, h.Services, notifications.SelectBenefitRecipients(caller.ComplexID), notifications.Message{
			Category: notifications.Benefits, Title: notifications.Text{Korean: row.PlaceName + " 새 쿠폰", English: "New coupon from " + row.PlaceName},
			Body: notifications.NewVerbatimText(input.Title), Link: buildLink(request.ID), DeduplicationKey: new(buildCouponKey(row.Coupon.ID)),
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

// DeleteCoupon deletes a coupon with its claims and its notification.
func (h Handler) DeleteCoupon(ctx context.Context, request api.DeleteCouponRequestObject) (api.DeleteCouponResponseObject, error) {
	complexID := principal.FromContext(ctx).ComplexID
	return api.DeleteCoupon204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		title, err := db.New(tx).DeleteCoupon(ctx, db.DeleteCouponParams{ComplexID: complexID, ID: request.ID})
		if err != nil {
			return postgres.WrapLookupError(err, "coupon", request.ID)
		}
		if err := notifications.WithdrawByKey(ctx, tx, h.Services, notifications.SelectBenefitRecipients(complexID), buildCouponKey(request.ID)); err != nil {
			return err
		}
		return h.recordChange(ctx, tx, "coupon_deleted", title)
	})
}

// DeleteOldCoupons is the retention step. It deletes coupons with their claims a year after their expiry.
func DeleteOldCoupons(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteOldCoupons(ctx, now.AddDate(-couponRetentionYears, 0, 0))
}

func buildCouponKey(id uuid.UUID) string { return "coupon:" + id.String() }
