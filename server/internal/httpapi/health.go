package httpapi

import (
	"context"

	"safarsouq/server/api"
	"safarsouq/server/internal/database"
)

// GetHealth handles GET /healthz.
func (h *Handlers) GetHealth(_ context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200Response{}, nil
}

// GetReadiness handles GET /readyz.
func (h *Handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	return api.GetReadiness200Response{}, database.Ping(ctx, h.db)
}
