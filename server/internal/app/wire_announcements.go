package app

import (
	"time"

	"gocloud.dev/blob"

	"madang/server/internal/backend"
	"madang/server/internal/media"
	"madang/server/internal/notices"
	"madang/server/internal/platform/tasks"
)

// MediaAdapters store and synthesise media.
type MediaAdapters struct {
	Bucket *blob.Bucket
}

type (
	mediaHandler   = media.Handler
	noticesHandler = notices.Handler
)

type announcementHandlers struct {
	mediaHandler
	noticesHandler
}

func (h *handlers) wireAnnouncements(services backend.Services, adapters Adapters) {
	h.mediaHandler = media.Handler{Services: services, Bucket: adapters.Media.Bucket}
	services.Tasks.RegisterPeriodicTask(tasks.PeriodicTask{Name: media.CleanupTaskName, Period: time.Hour, Run: h.DeleteUnattachedFiles})
	services.Hooks.AccountDeletion = append(services.Hooks.AccountDeletion, media.DetachProfilePhoto)

	h.noticesHandler = notices.Handler{Services: services}
	services.Hooks.CalendarSources = append(services.Hooks.CalendarSources, h.ListNoticeEvents)
}
