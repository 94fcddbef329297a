// Package health serves the liveness and readiness probes.
package health

import (
	"context"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/platform/apperror"
)

// Handler implements the probes.
type Handler struct{ backend.Services }

// GetLiveness succeeds while the process serves requests.
func (Handler) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200Response{}, nil
}

// GetReadiness depends on PostgreSQL alone, because requests succeed without Redis.
func (h Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.Pool.Ping(ctx); err != nil {
		return nil, apperror.New(apperror.KindUnavailable, "unavailable", "PostgreSQL did not answer a ping")
	}
	return api.GetReadiness200Response{}, nil
}
