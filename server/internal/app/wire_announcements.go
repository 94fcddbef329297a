package app

import (
	"madang/server/internal/backend"
	"madang/server/internal/notices"
)

// MediaAdapters store and synthesise media.
type MediaAdapters struct{}

type noticesHandler = notices.Handler

type announcementHandlers struct {
	noticesHandler
}

func (h *handlers) wireAnnouncements(services backend.Services, _ Adapters) {
	h.noticesHandler = notices.Handler{Services: services}
	services.Hooks.CalendarSources = append(services.Hooks.CalendarSources, h.ListNoticeEvents)
}
