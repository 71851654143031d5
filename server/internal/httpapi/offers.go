package httpapi

import (
	"context"

	"safarsouq/server/api"
)

// ListAgencyOffers handles GET /offers.
func (h *Handlers) ListAgencyOffers(
	ctx context.Context, request api.ListAgencyOffersRequestObject,
) (api.ListAgencyOffersResponseObject, error) {
	page, err := h.Market.ListAgencyOffers(ctx, getActor(ctx), request.Params)
	return api.ListAgencyOffers200JSONResponse(page), err
}

// SubmitOffer handles POST /offers.
func (h *Handlers) SubmitOffer(ctx context.Context, request api.SubmitOfferRequestObject) (api.SubmitOfferResponseObject, error) {
	offer, err := h.Market.SubmitOffer(ctx, getActor(ctx), *request.Body, request.Params.IdempotencyKey)
	return api.SubmitOffer201JSONResponse(offer), err
}

// PreviewOffer handles POST /offers/preview.
func (h *Handlers) PreviewOffer(
	ctx context.Context, request api.PreviewOfferRequestObject,
) (api.PreviewOfferResponseObject, error) {
	preview, err := h.Market.PreviewOffer(ctx, getActor(ctx), *request.Body)
	return api.PreviewOffer200JSONResponse(preview), err
}

// GetAgencyOffer handles GET /offers/{id}.
func (h *Handlers) GetAgencyOffer(
	ctx context.Context, request api.GetAgencyOfferRequestObject,
) (api.GetAgencyOfferResponseObject, error) {
	offer, err := h.Market.GetAgencyOffer(ctx, getActor(ctx), request.ID)
	return api.GetAgencyOffer200JSONResponse(offer), err
}

// ReviseOffer handles PUT /offers/{id}.
func (h *Handlers) ReviseOffer(ctx context.Context, request api.ReviseOfferRequestObject) (api.ReviseOfferResponseObject, error) {
	offer, err := h.Market.ReviseOffer(ctx, getActor(ctx), request.ID, *request.Body)
	return api.ReviseOffer200JSONResponse(offer), err
}

// WithdrawOffer handles POST /offers/{id}/withdraw.
func (h *Handlers) WithdrawOffer(
	ctx context.Context, request api.WithdrawOfferRequestObject,
) (api.WithdrawOfferResponseObject, error) {
	offer, err := h.Market.WithdrawOffer(ctx, getActor(ctx), request.ID)
	return api.WithdrawOffer200JSONResponse(offer), err
}
