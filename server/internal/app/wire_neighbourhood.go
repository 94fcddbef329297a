package app

import "madang/server/internal/backend"

// ChargerAdapters are the external systems of this feature group.
type ChargerAdapters struct{}

type neighbourhoodHandlers struct{}

func (h *handlers) wireNeighbourhood(_ backend.Services, _ Adapters) {}
