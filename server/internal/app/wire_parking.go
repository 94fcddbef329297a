package app

import "madang/server/internal/backend"

type parkingHandlers struct{}

func (h *handlers) wireParking(_ backend.Services, _ Adapters) {}
