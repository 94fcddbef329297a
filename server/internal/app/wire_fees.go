package app

import "madang/server/internal/backend"

type feeHandlers struct{}

func (h *handlers) wireFees(_ backend.Services, _ Adapters) {}
