package booking

import (
	"fmt"

	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/notification"
)

var notificationTypeByEntryType = map[api.TimelineEntryType]api.NotificationType{
	api.TimelineEntryTypeSelected:                   api.NotificationTypeOfferSelected,
	api.TimelineEntryTypePaymentInstructionsAdded:   api.NotificationTypePaymentInstructions,
	api.TimelineEntryTypePaymentInstructionsChanged: api.NotificationTypePaymentInstructions,
	api.TimelineEntryTypePassportsCorrected:         api.NotificationTypePassportsCorrected,
	api.TimelineEntryTypePaid:                       api.NotificationTypeBookingPaid,
	api.TimelineEntryTypeTicketed:                   api.NotificationTypeBookingTicketed,
	api.TimelineEntryTypeCancelled:                  api.NotificationTypeBookingCancelled,
}

// recordChange adds actor's change to the timeline, notifies the other party and returns the events.
func recordChange(
	tx *gorm.DB, booking model.Booking, actor model.Actor, entryType api.TimelineEntryType, reason *string,
) ([]model.Event, error) {
	entry := model.TimelineEntry{ID: model.NewID(), BookingID: booking.ID, Type: entryType, ActorRole: actor.Role, Reason: reason}
	if err := tx.Create(&entry).Error; err != nil {
		return nil, fmt.Errorf("insert timeline entry %s for booking %s: %w", entryType, booking.ID, err)
	}
	events, err := notifyOtherParty(tx, booking, actor, notificationTypeByEntryType[entryType])
	return append(model.NewBookingStatusEvents(booking), events...), err
}

func notifyOtherParty(
	tx *gorm.DB, booking model.Booking, actor model.Actor, notificationType api.NotificationType,
) ([]model.Event, error) {
	draft := notification.Draft{
		Type:        notificationType,
		RecipientID: booking.GetOtherPartyID(actor.UserID),
		BookingID:   &booking.ID,
		AgencyID:    &booking.AgencyID,
		Origin:      booking.Trip.Origin,
		Destination: booking.Trip.Destination,
	}
	if notificationType == api.NotificationTypeOfferSelected {
		draft.OfferID = &booking.OfferID
		draft.Price = new(booking.ToSummary().TotalPrice)
	}
	return notification.Create(tx, draft)
}
