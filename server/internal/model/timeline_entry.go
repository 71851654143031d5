package model

import (
	"time"

	"github.com/google/uuid"

	"safarsouq/server/api"
)

// TimelineEntry records one change of a booking.
type TimelineEntry struct {
	ID        uuid.UUID
	BookingID uuid.UUID
	Type      api.TimelineEntryType
	ActorRole api.Role
	Reason    *string
	CreatedAt time.Time
}

// ToResponse returns the entry as both parties see it.
func (e TimelineEntry) ToResponse() api.TimelineEntry {
	return api.TimelineEntry{ID: e.ID, Type: e.Type, ActorRole: e.ActorRole, Reason: e.Reason, CreatedAt: e.CreatedAt}
}
