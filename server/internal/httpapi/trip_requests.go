package httpapi

import (
	"context"

	"safarsouq/server/api"
)

// ListTripRequests handles GET /requests.
func (h *Handlers) ListTripRequests(
	ctx context.Context, request api.ListTripRequestsRequestObject,
) (api.ListTripRequestsResponseObject, error) {
	page, err := h.Market.ListTripRequests(ctx, getActor(ctx), request.Params)
	return api.ListTripRequests200JSONResponse(page), err
}

// CreateTripRequest handles POST /requests.
func (h *Handlers) CreateTripRequest(
	ctx context.Context, request api.CreateTripRequestRequestObject,
) (api.CreateTripRequestResponseObject, error) {
	tripRequest, err := h.Market.CreateTripRequest(ctx, getActor(ctx), *request.Body, request.Params.IdempotencyKey)
	return api.CreateTripRequest201JSONResponse(tripRequest), err
}

// GetTripRequest handles GET /requests/{id}.
func (h *Handlers) GetTripRequest(
	ctx context.Context, request api.GetTripRequestRequestObject,
) (api.GetTripRequestResponseObject, error) {
	tripRequest, err := h.Market.GetTripRequest(ctx, getActor(ctx), request.ID)
	return api.GetTripRequest200JSONResponse(tripRequest), err
}

// CancelTripRequest handles POST /requests/{id}/cancel.
func (h *Handlers) CancelTripRequest(
	ctx context.Context, request api.CancelTripRequestRequestObject,
) (api.CancelTripRequestResponseObject, error) {
	tripRequest, err := h.Market.CancelTripRequest(ctx, getActor(ctx), request.ID)
	return api.CancelTripRequest200JSONResponse(tripRequest), err
}

// ListTripRequestOffers handles GET /requests/{id}/offers.
func (h *Handlers) ListTripRequestOffers(
	ctx context.Context, request api.ListTripRequestOffersRequestObject,
) (api.ListTripRequestOffersResponseObject, error) {
	page, err := h.Market.ListTripRequestOffers(ctx, getActor(ctx), request.ID)
	return api.ListTripRequestOffers200JSONResponse(page), err
}

// MarkOffersViewed handles POST /requests/{id}/offers-viewed.
func (h *Handlers) MarkOffersViewed(
	ctx context.Context, request api.MarkOffersViewedRequestObject,
) (api.MarkOffersViewedResponseObject, error) {
	tripRequest, err := h.Market.MarkOffersViewed(ctx, getActor(ctx), request.ID, *request.Body)
	return api.MarkOffersViewed200JSONResponse(tripRequest), err
}
