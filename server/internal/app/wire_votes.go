package app

import "madang/server/internal/backend"

type voteHandlers struct{}

func (h *handlers) wireVotes(_ backend.Services, _ Adapters) {}
