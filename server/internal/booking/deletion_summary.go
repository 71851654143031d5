package booking

import (
	"fmt"

	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
)

// ListPaidBookings returns the bookings whose tickets the party's deletion puts at risk: those still
// to be issued and, for a traveller, those within ticketRetention.
func ListPaidBookings(tx *gorm.DB, party model.Actor) ([]api.BookingSummary, error) {
	condition := tx.Where("bookings.status = 'paid'")
	if party.Role == api.RoleTraveller {
		condition = condition.Or("bookings.status = 'ticketed' AND "+arrivesAfterSQL, getTicketCutoff(tx))
	}
	var bookings []model.Booking
	err := filterByParty(selectBookingsWithUnreadCount(tx, party.UserID), party).
		Where(condition).Order("bookings.created_at DESC").Find(&bookings).Error
	if err != nil {
		return nil, fmt.Errorf("find paid bookings of user %s: %w", party.UserID, err)
	}
	return model.MapSlice(bookings, model.Booking.ToSummary), nil
}

// CountUnpaidBookings counts the bookings that the party's deletion would cancel.
func CountUnpaidBookings(tx *gorm.DB, party model.Actor) (int, error) {
	var count int64
	err := filterByParty(tx.Model(&model.Booking{}), party).Where("status = ?", api.BookingStatusAwaitingPayment).Count(&count).Error
	if err != nil {
		return 0, fmt.Errorf("count unpaid bookings of user %s: %w", party.UserID, err)
	}
	return int(count), nil
}
