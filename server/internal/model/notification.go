package model

import (
	"time"

	"github.com/google/uuid"

	"safarsouq/server/api"
)

// Notification is one entry of a user's notification list. It holds ids and trip facts, never text
// that a user wrote.
type Notification struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Type      api.NotificationType
	RequestID *uuid.UUID
	OfferID   *uuid.UUID
	BookingID *uuid.UUID
	AgencyID  *uuid.UUID
	// TopicID is the first of BookingID, RequestID, OfferID and AgencyID that is set.
	TopicID uuid.UUID `gorm:"->"`
	// AgencyName is joined from agencies, so a deleted agency leaves no copy of its name here.
	AgencyName     *string `gorm:"->"`
	Origin         *string
	Destination    *string
	Price          *api.Money `gorm:"serializer:json"`
	IsEmailPending bool
	EmailedAt      *time.Time
	ReadAt         *time.Time
	CreatedAt      time.Time
}

// ToResponse returns the notification as its recipient sees it.
func (n Notification) ToResponse() api.Notification {
	return api.Notification{
		ID:          n.ID,
		Type:        n.Type,
		RequestID:   n.RequestID,
		OfferID:     n.OfferID,
		BookingID:   n.BookingID,
		AgencyName:  n.AgencyName,
		Origin:      n.Origin,
		Destination: n.Destination,
		Price:       n.Price,
		ReadAt:      n.ReadAt,
		CreatedAt:   n.CreatedAt,
	}
}
