package httpapi

import (
	"context"

	"safarsouq/server/api"
)

// SelectOffer handles POST /offers/{id}/select.
func (h *Handlers) SelectOffer(ctx context.Context, request api.SelectOfferRequestObject) (api.SelectOfferResponseObject, error) {
	booking, err := h.Booking.SelectOffer(ctx, getActor(ctx), request.ID, *request.Body, request.Params.IdempotencyKey)
	return api.SelectOffer201JSONResponse(booking), err
}

// ListBookings handles GET /bookings.
func (h *Handlers) ListBookings(ctx context.Context, request api.ListBookingsRequestObject) (api.ListBookingsResponseObject, error) {
	page, err := h.Booking.ListBookings(ctx, getActor(ctx), request.Params)
	return api.ListBookings200JSONResponse(page), err
}

// GetBooking handles GET /bookings/{id}.
func (h *Handlers) GetBooking(ctx context.Context, request api.GetBookingRequestObject) (api.GetBookingResponseObject, error) {
	booking, err := h.Booking.GetBooking(ctx, getActor(ctx), request.ID)
	return api.GetBooking200JSONResponse(booking), err
}

// UpdateBookingStatus handles PATCH /bookings/{id}/status.
func (h *Handlers) UpdateBookingStatus(
	ctx context.Context, request api.UpdateBookingStatusRequestObject,
) (api.UpdateBookingStatusResponseObject, error) {
	booking, err := h.Booking.UpdateBookingStatus(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateBookingStatus200JSONResponse(booking), err
}

// UpdatePaymentInstructions handles PUT /bookings/{id}/payment-instructions.
func (h *Handlers) UpdatePaymentInstructions(
	ctx context.Context, request api.UpdatePaymentInstructionsRequestObject,
) (api.UpdatePaymentInstructionsResponseObject, error) {
	booking, err := h.Booking.UpdatePaymentInstructions(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdatePaymentInstructions200JSONResponse(booking), err
}

// GetPassports handles GET /bookings/{id}/passport.
func (h *Handlers) GetPassports(ctx context.Context, request api.GetPassportsRequestObject) (api.GetPassportsResponseObject, error) {
	passports, err := h.Booking.GetPassports(ctx, getActor(ctx), request.ID)
	return api.GetPassports200JSONResponse(passports), err
}

// CorrectPassports handles POST /bookings/{id}/passport.
func (h *Handlers) CorrectPassports(
	ctx context.Context, request api.CorrectPassportsRequestObject,
) (api.CorrectPassportsResponseObject, error) {
	passports, err := h.Booking.CorrectPassports(ctx, getActor(ctx), request.ID, *request.Body)
	return api.CorrectPassports200JSONResponse(passports), err
}
