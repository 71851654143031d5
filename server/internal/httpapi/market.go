package httpapi

import (
	"context"

	"safarsouq/server/api"
)

// ListMarketItems handles GET /market.
func (h *Handlers) ListMarketItems(
	ctx context.Context, request api.ListMarketItemsRequestObject,
) (api.ListMarketItemsResponseObject, error) {
	page, err := h.Market.ListMarketItems(ctx, getActor(ctx), request.Params)
	return api.ListMarketItems200JSONResponse(page), err
}

// GetMarketItem handles GET /market/{id}.
func (h *Handlers) GetMarketItem(
	ctx context.Context, request api.GetMarketItemRequestObject,
) (api.GetMarketItemResponseObject, error) {
	detail, err := h.Market.GetMarketItem(ctx, getActor(ctx), request.ID)
	return api.GetMarketItem200JSONResponse(detail), err
}
