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

// transitionByStatus names the action that reaches each status. Booking.RequireAction decides who
// may take it, and from which status.
var transitionByStatus = map[api.BookingStatus]struct {
	action    api.BookingAction
	entryType api.TimelineEntryType
}{
	api.BookingStatusPaid:      {api.BookingActionMarkPaid, api.TimelineEntryTypePaid},
	api.BookingStatusTicketed:  {api.BookingActionMarkTicketed, api.TimelineEntryTypeTicketed},
	api.BookingStatusCancelled: {api.BookingActionCancel, api.TimelineEntryTypeCancelled},
}

// UpdateBookingStatus marks a booking paid, ticketed or cancelled.
func (s *Service) UpdateBookingStatus(
	ctx context.Context, actor model.Actor, bookingID uuid.UUID, input api.BookingStatusInput,
) (api.Booking, error) {
	err := database.RunTransaction(ctx, s.db, s.publisher, func(tx *gorm.DB) ([]model.Event, error) {
		booking, err := lockBooking(tx, actor, bookingID)
		if err != nil {
			return nil, err
		}
		transition, ok := transitionByStatus[input.Status]
		if !ok {
			return nil, apperror.NewConflict(api.ProblemCodeInvalidTransition, "no transition leads to %s", input.Status)
		}
		if err := booking.RequireAction(actor.Role, transition.action); err != nil {
			return nil, err
		}
		reason := model.TrimOptionalText(input.Reason)
		if input.Status == api.BookingStatusCancelled && reason == nil {
			return nil, apperror.NewInvalidField("reason", api.FieldErrorCodeRequired)
		}
		return setStatus(tx, booking, actor, input.Status, reason)
	})
	if err != nil {
		return api.Booking{}, err
	}
	return s.GetBooking(ctx, actor, bookingID)
}

func setStatus(
	tx *gorm.DB, booking model.Booking, actor model.Actor, status api.BookingStatus, reason *string,
) ([]model.Event, error) {
	columns := map[string]any{"status": status}
	isFirstTicketingOrCancellation := status != api.BookingStatusPaid && booking.Status != api.BookingStatusTicketed
	if isFirstTicketingOrCancellation && booking.PassportsRemovedAt == nil {
		columns["passports_remove_at"] = tx.NowFunc().Add(passportRetention)
	}
	if err := updateBookings(tx, columns, booking.ID); err != nil {
		return nil, err
	}
	return recordChange(tx, booking, actor, transitionByStatus[status].entryType, reason)
}
