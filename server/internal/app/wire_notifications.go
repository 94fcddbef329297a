package app

import "madang/server/internal/backend"

// PushAdapters are the external systems of this feature group.
type PushAdapters struct{}

type notificationHandlers struct{}

func (h *handlers) wireNotifications(_ backend.Services, _ Adapters) {}
