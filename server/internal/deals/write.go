package deals

import (
	"context"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/deals/db"
	"madang/server/internal/media"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

const retentionYears = 1

// checkoutURLPattern excludes credentials and backslashes from the authority, where they disguise the host.
var checkoutURLPattern = regexp.MustCompile(`(?i)^https://[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+(:\d{1,5})?([/?#]\S*)?$`)

// CreateDeal publishes a deal and notifies the residents who opted in to benefits.
func (h Handler) CreateDeal(ctx context.Context, request api.CreateDealRequestObject) (api.CreateDealResponseObject, error) {
	complexID, input := principal.FromContext(ctx).ComplexID, request.Body
	if err := validateDeal(*input); err != nil {
		return nil, err
	}
	if input.EndDate.Before(h.getToday(ctx)) {
		return nil, apperror.Invalid("endDate", "end_date_passed", "endDate %s is before today", input.EndDate)
	}
	var deal db.Deal
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		deal, err = db.New(tx).CreateDeal(ctx, db.CreateDealParams{
			ComplexID: complexID, Kind: string(input.Kind), Title: input.Title, Description: input.Description, PhotoURL: input.PhotoURL,
			Price: input.Price, DiscountPercent: input.DiscountPercent, CheckoutURL: input.CheckoutURL, EndDate: input.EndDate.Time,
		})
		if err != nil {
			return fmt.Errorf("create deal: %w", err)
		}
		err = notifications.Send(ctx, tx, h.Services, notifications.SelectBenefitRecipients(complexID), notifications.Message{
			Category: notifications.Benefits, Title: notifications.Text{Korean: "새 입주민 특가", English: "New resident deal"},
			Body: notifications.NewVerbatimText(deal.Title), Link: buildLink(deal.ID),
		})
		if err != nil {
			return err
		}
		return h.recordChange(ctx, tx, "deal_created", deal)
	})
	return api.CreateDeal201JSONResponse(toDeal(deal)), err
}

// UpdateDeal replaces a deal. An end date in the past ends it at once.
func (h Handler) UpdateDeal(ctx context.Context, request api.UpdateDealRequestObject) (api.UpdateDealResponseObject, error) {
	input := request.Body
	if err := validateDeal(*input); err != nil {
		return nil, err
	}
	var deal db.Deal
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		deal, err = db.New(tx).UpdateDeal(ctx, db.UpdateDealParams{
			ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID,
			Kind: string(input.Kind), Title: input.Title, Description: input.Description, PhotoURL: input.PhotoURL,
			Price: input.Price, DiscountPercent: input.DiscountPercent, CheckoutURL: input.CheckoutURL, EndDate: input.EndDate.Time,
		})
		if err != nil {
			return postgres.WrapLookupError(err, "deal", request.ID)
		}
		return h.recordChange(ctx, tx, "deal_updated", deal)
	})
	return api.UpdateDeal200JSONResponse(toDeal(deal)), err
}

// DeleteDeal deletes a deal with its photo and notification.
func (h Handler) DeleteDeal(ctx context.Context, request api.DeleteDealRequestObject) (api.DeleteDealResponseObject, error) {
	complexID := principal.FromContext(ctx).ComplexID
	return api.DeleteDeal204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		title, err := db.New(tx).DeleteDeal(ctx, db.DeleteDealParams{ComplexID: complexID, ID: request.ID})
		if err != nil {
			return postgres.WrapLookupError(err, "deal", request.ID)
		}
		if err := notifications.WithdrawByLink(ctx, tx, h.Services, notifications.SelectBenefitRecipients(complexID), buildLink(request.ID)); err != nil {
			return err
		}
		return h.recordChange(ctx, tx, "deal_deleted", db.Deal{ComplexID: complexID, ID: request.ID, Title: title})
	})
}

// DeleteOldDeals is the retention step. It deletes deals with their photos a year after their last day.
func DeleteOldDeals(ctx context.Context, tx pgx.Tx, now time.Time) error {
	ids, err := db.New(tx).DeleteOldDeals(ctx, now.AddDate(-retentionYears, 0, 0))
	if err != nil {
		return fmt.Errorf("delete old deals: %w", err)
	}
	for _, id := range ids {
		if err := media.Detach(ctx, tx, getMediaOwner(id)); err != nil {
			return err
		}
	}
	return nil
}

// recordChange attaches deal.PhotoURL, or detaches the photo when that is nil.
func (h Handler) recordChange(ctx context.Context, tx pgx.Tx, action string, deal db.Deal) error {
	audience := principal.Audience{ComplexID: deal.ComplexID}
	var photoURLs []string
	if deal.PhotoURL != nil {
		photoURLs = []string{*deal.PhotoURL}
	}
	if err := media.Attach(ctx, tx, getMediaOwner(deal.ID), photoURLs, audience); err != nil {
		return err
	}
	h.PublishAfterCommit(tx, audience, "deals")
	return audit.Record(ctx, tx, h.Clock.Now(), action, deal.Title)
}

func validateDeal(input api.DealInput) error {
	if !checkoutURLPattern.MatchString(input.CheckoutURL) {
		return apperror.Invalid("checkoutUrl", "invalid_checkout_url", "checkoutUrl must be an https:// address without credentials")
	}
	if input.PhotoURL != nil && strings.Contains(*input.PhotoURL, ".pdf") {
		return apperror.Invalid("photoUrl", "invalid_attachment", "photoUrl is a PDF, expected a photo")
	}
	return nil
}

func buildLink(id uuid.UUID) string { return "/shop/" + id.String() }

func getMediaOwner(id uuid.UUID) media.Owner { return media.Owner{Kind: "deal", ID: id} }
