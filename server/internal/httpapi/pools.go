package httpapi

import (
	"context"

	"safarsouq/server/api"
)

// ListPools handles GET /pools.
func (h *Handlers) ListPools(ctx context.Context, request api.ListPoolsRequestObject) (api.ListPoolsResponseObject, error) {
	page, err := h.Market.ListPools(ctx, getActor(ctx), request.Params)
	return api.ListPools200JSONResponse(page), err
}

// CreatePool handles POST /pools.
func (h *Handlers) CreatePool(ctx context.Context, request api.CreatePoolRequestObject) (api.CreatePoolResponseObject, error) {
	tripRequest, err := h.Market.CreatePool(ctx, getActor(ctx), *request.Body, request.Params.IdempotencyKey)
	return api.CreatePool201JSONResponse(tripRequest), err
}

// GetPool handles GET /pools/{id}.
func (h *Handlers) GetPool(ctx context.Context, request api.GetPoolRequestObject) (api.GetPoolResponseObject, error) {
	pool, err := h.Market.GetPool(ctx, getActor(ctx), request.ID)
	return api.GetPool200JSONResponse(pool), err
}

// JoinPool handles POST /pools/{id}/join.
func (h *Handlers) JoinPool(ctx context.Context, request api.JoinPoolRequestObject) (api.JoinPoolResponseObject, error) {
	tripRequest, err := h.Market.JoinPool(ctx, getActor(ctx), request.ID, *request.Body, request.Params.IdempotencyKey)
	return api.JoinPool201JSONResponse(tripRequest), err
}
