package app

import "madang/server/internal/backend"

type bookingHandlers struct{}

func (h *handlers) wireBookings(_ backend.Services, _ Adapters) {}
