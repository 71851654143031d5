package booking

import (
	"time"

	"gorm.io/gorm"
)

// ticketRetention is how long after the last arrival a traveller can still need the tickets.
const ticketRetention = 7 * 24 * time.Hour

// arrivesAfterSQL compares an airport-local time with a UTC one. ticketRetention exceeds any offset.
const arrivesAfterSQL = "(offer_snapshot #>> '{segments,-1,arriveAt}')::timestamp > ?"

const isRetainedTicketSQL = `EXISTS (
	SELECT FROM attachments JOIN bookings ON bookings.id = booking_id
	WHERE file_id = stored_files.id AND status IN ('paid', 'ticketed') AND ` + arrivesAfterSQL + `)`

// ExcludeRetainedTickets removes from a query of stored_files the attachments of each paid or
// ticketed booking whose ticketRetention has not ended.
func ExcludeRetainedTickets(query *gorm.DB) *gorm.DB {
	return query.Where("NOT "+isRetainedTicketSQL, getTicketCutoff(query))
}

func getTicketCutoff(tx *gorm.DB) time.Time {
	return tx.NowFunc().Add(-ticketRetention)
}
