package booking

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"safarsouq/server/api"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

const bookingColumnsSQL = `bookings.*,
	users.name AS traveller_name,
	agencies.legal_name AS agency_name,
	agencies.status AS agency_status,
	agencies.verified_at AS agency_verified_at`

const unreadMessageCountSQL = `(
	SELECT count(*) FROM messages
	WHERE booking_id = bookings.id AND sender_id <> @readerID AND sequence >
		CASE WHEN traveller_id = @readerID THEN traveller_read_sequence ELSE agent_read_sequence END
) AS unread_message_count`

// bookingRowLock leaves the joined user and agency unlocked, since they precede it in the lock order.
var bookingRowLock = clause.Locking{Strength: database.ForNoKeyUpdate.Strength, Table: clause.Table{Name: "bookings"}}

// selectBookings fills the joined fields of model.Booking, except UnreadMessageCount.
func selectBookings(tx *gorm.DB) *gorm.DB {
	return tx.Model(&model.Booking{}).Select(bookingColumnsSQL).
		Joins("JOIN users ON users.id = bookings.traveller_id").
		Joins("JOIN agencies ON agencies.id = bookings.agency_id")
}

// selectBookingsWithUnreadCount is separate because the count's cost grows with the chat.
func selectBookingsWithUnreadCount(tx *gorm.DB, readerID uuid.UUID) *gorm.DB {
	return selectBookings(tx).Select(bookingColumnsSQL+", "+unreadMessageCountSQL, sql.Named("readerID", readerID))
}

// partyColumns names the columns of bookings that exist once for each party.
type partyColumns struct{ userID, readSequence, isDeleted string }

func getPartyColumns(role api.Role) partyColumns {
	if role == api.RoleAgent {
		return partyColumns{userID: "agent_id", readSequence: "agent_read_sequence", isDeleted: "is_agent_deleted"}
	}
	return partyColumns{userID: "traveller_id", readSequence: "traveller_read_sequence", isDeleted: "is_traveller_deleted"}
}

func filterByParty(query *gorm.DB, actor model.Actor) *gorm.DB {
	return query.Where(getPartyColumns(actor.Role).userID+" = ?", actor.UserID)
}

// findBooking returns the booking if actor is one of its parties.
func findBooking(tx *gorm.DB, actor model.Actor, bookingID uuid.UUID) (model.Booking, error) {
	return takeBooking(selectBookings(tx), actor, bookingID)
}

func takeBooking(query *gorm.DB, actor model.Actor, bookingID uuid.UUID) (model.Booking, error) {
	booking, err := database.TakeRow[model.Booking](query.Where("bookings.id = ?", bookingID), "booking", bookingID)
	if err != nil {
		return model.Booking{}, err
	}
	// Access ends on time, whether or not RemoveExpiredPassports has run.
	if booking.PassportsRemovedAt == nil && !query.NowFunc().Before(booking.PassportsRemoveAt) {
		booking.PassportsRemovedAt = &booking.PassportsRemoveAt
	}
	return booking, booking.RequireParty(actor.UserID)
}

// lockBooking is findBooking with the booking's row locked.
func lockBooking(tx *gorm.DB, actor model.Actor, bookingID uuid.UUID) (model.Booking, error) {
	return findBooking(tx.Clauses(bookingRowLock), actor, bookingID)
}

// lockBookingForAction is lockBooking for an actor who must be allowed to take action.
func lockBookingForAction(tx *gorm.DB, actor model.Actor, bookingID uuid.UUID, action api.BookingAction) (model.Booking, error) {
	booking, err := lockBooking(tx, actor, bookingID)
	if err != nil {
		return model.Booking{}, err
	}
	return booking, booking.RequireAction(actor.Role, action)
}

func updateBookings(tx *gorm.DB, columns map[string]any, bookingIDs ...uuid.UUID) error {
	if err := tx.Model(&model.Booking{}).Where("id IN ?", bookingIDs).Updates(columns).Error; err != nil {
		return fmt.Errorf("update %d bookings: %w", len(bookingIDs), err)
	}
	return nil
}

func listBookingIDs(bookings []model.Booking) []uuid.UUID {
	return model.MapSlice(bookings, func(booking model.Booking) uuid.UUID { return booking.ID })
}
