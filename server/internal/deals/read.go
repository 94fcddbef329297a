// Package deals lists the shop's discounted products. Payment happens on the seller's page.
package deals

import (
	"context"
	"fmt"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/deals/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// Handler implements the /deals operations.
type Handler struct{ backend.Services }

// ListDeals returns one page of current deals, or for a manager of ended ones.
func (h Handler) ListDeals(ctx context.Context, request api.ListDealsRequestObject) (api.ListDealsResponseObject, error) {
	caller, isEnded := principal.FromContext(ctx), convert.ValueOrZero(request.Params.Ended)
	if isEnded && caller.Access != principal.Manager {
		return nil, apperror.New(apperror.KindForbidden, "wrong_role", "ended=true requires the manager role")
	}
	start := pagination.Ascending
	if isEnded {
		start = pagination.Descending
	}
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, start)
	if err != nil {
		return nil, err
	}
	params := db.ListCurrentDealsParams{
		ComplexID: caller.ComplexID, Today: h.getToday(ctx), Kind: (*string)(request.Params.Kind),
		AfterDate: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	}
	var rows []db.Deal
	if isEnded {
		rows, err = db.New(h.Pool).ListEndedDeals(ctx, db.ListEndedDealsParams(params))
	} else {
		rows, err = db.New(h.Pool).ListCurrentDeals(ctx, params)
	}
	if err != nil {
		return nil, fmt.Errorf("list deals: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.Deal) pagination.Key { return pagination.Key{Time: row.EndDate, ID: row.ID} })
	return api.ListDeals200JSONResponse{Items: convert.Slice(rows, toDeal), NextCursor: nextCursor}, nil
}

// GetDeal returns one deal. An ended deal exists only for managers.
func (h Handler) GetDeal(ctx context.Context, request api.GetDealRequestObject) (api.GetDealResponseObject, error) {
	caller := principal.FromContext(ctx)
	deal, err := db.New(h.Pool).GetDeal(ctx, db.GetDealParams{
		ComplexID: caller.ComplexID, ID: request.ID, Today: h.getToday(ctx), IsManager: caller.Access == principal.Manager,
	})
	if err != nil {
		return nil, postgres.WrapLookupError(err, "deal", request.ID)
	}
	return api.GetDeal200JSONResponse(toDeal(deal)), nil
}

func (h Handler) getToday(ctx context.Context) time.Time {
	return dates.GetLocalDate(h.Clock.Now(), principal.FromContext(ctx).Location)
}

func toDeal(row db.Deal) api.Deal {
	return api.Deal{
		ID: row.ID, Kind: api.DealKind(row.Kind), Title: row.Title, Description: row.Description, PhotoURL: row.PhotoURL,
		Price: row.Price, DiscountPercent: row.DiscountPercent, CheckoutURL: row.CheckoutURL, EndDate: types.Date{Time: row.EndDate},
	}
}
