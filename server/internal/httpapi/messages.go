package httpapi

import (
	"context"

	"safarsouq/server/api"
)

// ListMessages handles GET /bookings/{id}/messages.
func (h *Handlers) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	page, err := h.Booking.ListMessages(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListMessages200JSONResponse(page), err
}

// SendMessage handles POST /bookings/{id}/messages.
func (h *Handlers) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	message, err := h.Booking.SendMessage(ctx, getActor(ctx), request.ID, *request.Body, request.Params.IdempotencyKey)
	return api.SendMessage201JSONResponse(message), err
}

// MarkMessagesRead handles POST /bookings/{id}/messages/read.
func (h *Handlers) MarkMessagesRead(
	ctx context.Context, request api.MarkMessagesReadRequestObject,
) (api.MarkMessagesReadResponseObject, error) {
	return api.MarkMessagesRead204Response{}, h.Booking.MarkMessagesRead(ctx, getActor(ctx), request.ID, *request.Body)
}
