package app

import "madang/server/internal/backend"

type communityHandlers struct{}

func (h *handlers) wireCommunity(_ backend.Services, _ Adapters) {}
