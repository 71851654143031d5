package booking

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/storage"
)

// HideParty hides the party's name in its bookings and cancels the unpaid ones. It removes their
// passports, except where the agency has been paid and still has to issue tickets.
func HideParty(tx *gorm.DB, party model.Actor) ([]model.Event, error) {
	bookings, err := lockPartyBookings(tx, party)
	if err != nil {
		return nil, err
	}
	isDeletedColumn := getPartyColumns(party.Role).isDeleted
	if err := updateBookings(tx, map[string]any{isDeletedColumn: true}, listBookingIDs(bookings)...); err != nil {
		return nil, err
	}

	var events []model.Event
	for _, booking := range bookings {
		bookingEvents := model.NewBookingStatusEvents(booking)
		if booking.Status == api.BookingStatusAwaitingPayment {
			if bookingEvents, err = setStatus(tx, booking, party, api.BookingStatusCancelled, nil); err != nil {
				return nil, err
			}
		}
		events = append(events, bookingEvents...)
	}
	needsTickets := func(booking model.Booking) bool { return booking.Status == api.BookingStatusPaid }
	return events, removePassports(tx, slices.DeleteFunc(bookings, needsTickets))
}

// AnonymiseParty removes whatever could identify the party from its bookings: passports, chat,
// payment instructions and reasons. For a traveller it also deletes the rows of every attachment,
// because tickets carry the traveller's name, and returns their file ids.
func AnonymiseParty(tx *gorm.DB, party model.Actor) (events []model.Event, deletedFileIDs []uuid.UUID, err error) {
	bookings, err := lockPartyBookings(tx, party)
	if err != nil {
		return nil, nil, err
	}
	if err := removePassports(tx, bookings); err != nil {
		return nil, nil, err
	}
	bookingIDs := listBookingIDs(bookings)
	if err := eraseFreeText(tx, bookingIDs); err != nil {
		return nil, nil, err
	}
	if party.Role == api.RoleTraveller {
		deletedFileIDs, err = storage.DeleteRows(tx.Where("id IN (SELECT file_id FROM attachments WHERE booking_id IN ?)", bookingIDs))
	}
	return model.NewBookingStatusEvents(bookings...), deletedFileIDs, err
}

func eraseFreeText(tx *gorm.DB, bookingIDs []uuid.UUID) error {
	if err := tx.Delete(&model.Message{}, "booking_id IN ?", bookingIDs).Error; err != nil {
		return fmt.Errorf("delete messages of %d bookings: %w", len(bookingIDs), err)
	}
	if err := tx.Model(&model.TimelineEntry{}).Where("booking_id IN ?", bookingIDs).Update("reason", nil).Error; err != nil {
		return fmt.Errorf("erase timeline reasons of %d bookings: %w", len(bookingIDs), err)
	}
	return updateBookings(tx, map[string]any{"payment_instructions": nil}, bookingIDs...)
}

// lockPartyBookings locks in id order, because both parties may be deleted at the same time.
func lockPartyBookings(tx *gorm.DB, party model.Actor) ([]model.Booking, error) {
	var bookings []model.Booking
	if err := filterByParty(tx, party).Clauses(database.ForNoKeyUpdate).Order("id").Find(&bookings).Error; err != nil {
		return nil, fmt.Errorf("lock bookings of user %s: %w", party.UserID, err)
	}
	return bookings, nil
}
