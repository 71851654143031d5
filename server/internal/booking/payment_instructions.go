package booking

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

// UpdatePaymentInstructions stores the agency's instructions. Saving the same text again records
// nothing, so a retry does not flag the instructions as changed.
func (s *Service) UpdatePaymentInstructions(
	ctx context.Context, actor model.Actor, bookingID uuid.UUID, input api.PaymentInstructionsInput,
) (api.Booking, error) {
	var fieldErrors apperror.FieldErrors
	instructions := fieldErrors.RequireText("paymentInstructions", input.PaymentInstructions)
	if err := fieldErrors.Err(); err != nil {
		return api.Booking{}, err
	}
	err := database.RunTransaction(ctx, s.db, s.publisher, func(tx *gorm.DB) ([]model.Event, error) {
		booking, err := lockBookingForAction(tx, actor, bookingID, api.BookingActionEditPaymentInstructions)
		if err != nil {
			return nil, err
		}
		entryType := api.TimelineEntryTypePaymentInstructionsChanged
		if booking.PaymentInstructions == nil {
			entryType = api.TimelineEntryTypePaymentInstructionsAdded
		} else if *booking.PaymentInstructions == instructions {
			return nil, nil
		}
		if err := updateBookings(tx, map[string]any{"payment_instructions": instructions}, bookingID); err != nil {
			return nil, err
		}
		return recordChange(tx, booking, actor, entryType, nil)
	})
	if err != nil {
		return api.Booking{}, err
	}
	return s.GetBooking(ctx, actor, bookingID)
}
