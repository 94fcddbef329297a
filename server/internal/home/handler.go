// Package home combines several features into the Home and calendar responses.
package home

import (
	"context"
	"fmt"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/complexes"
	"madang/server/internal/doors"
	"madang/server/internal/fees"
	"madang/server/internal/notices"
	"madang/server/internal/notifications"
	"madang/server/internal/platform/principal"
)

const homeNoticeCount = 3

// Handler implements /home and /calendar.
type Handler struct {
	backend.Services
	Notices       notices.Handler
	Doors         doors.Handler
	Notifications notifications.Handler
	Fees          fees.Handler
}

// GetHome returns the parts that the caller's access allows.
func (h Handler) GetHome(ctx context.Context, _ api.GetHomeRequestObject) (api.GetHomeResponseObject, error) {
	caller := principal.FromContext(ctx)
	noticePage, err := h.Notices.LoadNoticePage(ctx, api.ListNoticesParams{Limit: new(homeNoticeCount)})
	if err != nil {
		return nil, err
	}
	home := api.Home{Notices: noticePage.Items, Doors: []api.Door{}, Queues: []api.WorkQueue{}}
	if home.UnreadLinks, err = h.Notifications.LoadUnreadLinks(ctx); err != nil {
		return nil, fmt.Errorf("list unread links: %w", err)
	}
	if home.Fee, err = h.Fees.LoadLatestSummary(ctx); err != nil {
		return nil, fmt.Errorf("load fee summary: %w", err)
	}
	if home.Setup, err = complexes.LoadSetup(ctx, h.Pool); err != nil {
		return nil, fmt.Errorf("load setup steps: %w", err)
	}
	if caller.Access != principal.Incoming {
		if home.Doors, err = h.Doors.LoadEntrances(ctx); err != nil {
			return nil, fmt.Errorf("list entrances: %w", err)
		}
	}
	if caller.IsStaff() {
		for _, countQueues := range h.Hooks.WorkQueues {
			queues, err := countQueues(ctx)
			if err != nil {
				return nil, fmt.Errorf("count work queue: %w", err)
			}
			home.Queues = append(home.Queues, queues...)
		}
	}
	return api.GetHome200JSONResponse(home), nil
}
