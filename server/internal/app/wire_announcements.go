package app

import (
	"time"

	"gocloud.dev/blob"

	"madang/server/internal/backend"
	"madang/server/internal/broadcasts"
	"madang/server/internal/media"
	"madang/server/internal/notices"
	"madang/server/internal/platform/tasks"
	"madang/server/internal/speech"
)

// MediaAdapters store and synthesise media.
type MediaAdapters struct {
	Bucket      *blob.Bucket
	Synthesizer speech.Synthesizer
}

type (
	mediaHandler      = media.Handler
	noticesHandler    = notices.Handler
	broadcastsHandler = broadcasts.Handler
)

type announcementHandlers struct {
	mediaHandler
	noticesHandler
	broadcastsHandler
}

func (h *handlers) wireAnnouncements(services backend.Services, adapters Adapters) {
	h.mediaHandler = media.Handler{Services: services, Bucket: adapters.Media.Bucket}
	services.Tasks.RegisterPeriodicTask(tasks.PeriodicTask{Name: media.CleanupTaskName, Period: time.Hour, Run: h.DeleteUnattachedFiles})
	services.Hooks.AccountDeletion = append(services.Hooks.AccountDeletion, media.DetachProfilePhoto)

	h.noticesHandler = notices.Handler{Services: services}
	services.Tasks.RegisterRowTask(h.NewPublicationTask())
	services.Hooks.CalendarSources = append(services.Hooks.CalendarSources, h.ListNoticeEvents)

	h.broadcastsHandler = broadcasts.Handler{
		Services: services, Synthesizer: adapters.Media.Synthesizer, Media: h.mediaHandler, Push: h.PushNotification,
	}
	services.Tasks.RegisterRowTask(h.NewSendTask())
	services.Hooks.Retention = append(services.Hooks.Retention, broadcasts.DeleteOldBroadcasts)
}
