package app

import "madang/server/internal/backend"

// CallAdapters are the external systems of this feature group.
type CallAdapters struct{}

type callHandlers struct{}

func (h *handlers) wireCalls(_ backend.Services, _ Adapters) {}
