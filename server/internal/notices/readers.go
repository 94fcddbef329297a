package notices

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/notices/db"
)

// GetNoticeReadCounts counts the addressed households and those that have read the notice.
func (h Handler) GetNoticeReadCounts(ctx context.Context, request api.GetNoticeReadCountsRequestObject) (api.GetNoticeReadCountsResponseObject, error) {
	rows, err := h.listReadsByBuilding(ctx, request.ID)
	var counts api.GetNoticeReadCounts200JSONResponse
	for _, row := range rows {
		counts.ReadCount += row.ReadCount
		counts.JoinedCount += row.ReadCount + len(row.JoinedNumbers)
		counts.HouseholdCount += row.ReadCount + len(row.JoinedNumbers) + len(row.UnjoinedNumbers)
	}
	return counts, err
}

// ListNoticeUnreadHouseholds returns the units that the office still has to reach.
func (h Handler) ListNoticeUnreadHouseholds(ctx context.Context, request api.ListNoticeUnreadHouseholdsRequestObject) (api.ListNoticeUnreadHouseholdsResponseObject, error) {
	rows, err := h.listReadsByBuilding(ctx, request.ID)
	items := []api.NoticeUnreadBuilding{}
	for _, row := range rows {
		if len(row.JoinedNumbers)+len(row.UnjoinedNumbers) > 0 {
			items = append(items, api.NoticeUnreadBuilding{Building: row.Building, JoinedNumbers: row.JoinedNumbers, UnjoinedNumbers: row.UnjoinedNumbers})
		}
	}
	return api.ListNoticeUnreadHouseholds200JSONResponse{Items: items}, err
}

func (h Handler) listReadsByBuilding(ctx context.Context, id uuid.UUID) ([]db.ListReadsByBuildingRow, error) {
	notice, err := h.findNotice(ctx, id)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListReadsByBuilding(ctx, db.ListReadsByBuildingParams{ComplexID: notice.ComplexID, NoticeID: id, Buildings: notice.Buildings})
	if err != nil {
		return nil, fmt.Errorf("list reads of notice %s: %w", id, err)
	}
	return rows, nil
}
