package model

import (
	"time"

	"github.com/google/uuid"

	"safarsouq/server/api"
)

// Booking is a selected offer. Its two parties are the traveller and the agency's agent.
type Booking struct {
	ID          uuid.UUID
	Reference   string
	RequestID   uuid.UUID
	OfferID     uuid.UUID
	TravellerID uuid.UUID
	AgencyID    uuid.UUID
	AgentID     uuid.UUID
	Status      api.BookingStatus
	Trip        api.Trip `gorm:"serializer:json"`
	// OfferSnapshot is the offer as the traveller confirmed it. It is stored without AgencyName,
	// which the agent's deletion must be able to remove.
	OfferSnapshot       api.Offer `gorm:"serializer:json"`
	PaymentInstructions *string
	// PassportsOpenedAt is when the agent last read the passports.
	PassportsOpenedAt     *time.Time
	PassportsRemoveAt     time.Time
	PassportsRemovedAt    *time.Time
	TravellerReadSequence int
	AgentReadSequence     int
	// A deletion sets its flag under the booking's lock, so no write by that party can follow it.
	IsTravellerDeleted bool
	IsAgentDeleted     bool
	IdempotencyKey     *string
	CreatedAt          time.Time

	// These fields are joined by the query that loads the booking.
	TravellerName      string           `gorm:"->"`
	AgencyName         string           `gorm:"->"`
	AgencyStatus       api.AgencyStatus `gorm:"->"`
	AgencyVerifiedAt   *time.Time       `gorm:"->"`
	UnreadMessageCount int              `gorm:"->"`
}

// GetOtherPartyID returns the id of the party that is not userID.
func (b Booking) GetOtherPartyID(userID uuid.UUID) uuid.UUID {
	if userID == b.TravellerID {
		return b.AgentID
	}
	return b.TravellerID
}

// NewEvents returns an event about the booking for its room and for both parties' rooms.
func (b Booking) NewEvents(eventType api.RealtimeEventType) []Event {
	return NewEvents(eventType, b.ID, BookingRoom(b.ID), UserRoom(b.TravellerID), UserRoom(b.AgentID))
}

// NewBookingStatusEvents returns the booking.status events of every one of bookings.
func NewBookingStatusEvents(bookings ...Booking) []Event {
	var events []Event
	for _, booking := range bookings {
		events = append(events, booking.NewEvents(api.RealtimeEventTypeBookingStatus)...)
	}
	return events
}

// ToSummary returns the booking's row in a list.
func (b Booking) ToSummary() api.BookingSummary {
	summary := api.BookingSummary{
		ID:                 b.ID,
		Reference:          b.Reference,
		RequestID:          b.RequestID,
		Status:             b.Status,
		NextStep:           b.getNextStep(),
		Trip:               b.Trip,
		TotalPrice:         api.Money{Amount: b.OfferSnapshot.TotalPrice, Currency: b.OfferSnapshot.Currency},
		UnreadMessageCount: b.UnreadMessageCount,
		CreatedAt:          b.CreatedAt,
	}
	if !b.IsTravellerDeleted {
		summary.TravellerName = b.TravellerName
	}
	if !b.IsAgentDeleted {
		summary.AgencyName = b.AgencyName
	}
	return summary
}

// ToResponse returns the booking as the party with role sees it.
func (b Booking) ToResponse(role api.Role, timeline []TimelineEntry, attachments []Attachment) api.Booking {
	summary := b.ToSummary()
	response := api.Booking{
		ID:                 b.ID,
		Reference:          b.Reference,
		RequestID:          b.RequestID,
		OfferID:            b.OfferID,
		TravellerID:        b.TravellerID,
		TravellerName:      summary.TravellerName,
		AgencyID:           b.AgencyID,
		AgencyName:         summary.AgencyName,
		AgencyStatus:       b.AgencyStatus,
		AgencyVerifiedAt:   b.AgencyVerifiedAt,
		Status:             b.Status,
		NextStep:           summary.NextStep,
		Trip:               b.Trip,
		TotalPrice:         summary.TotalPrice,
		OfferSnapshot:      b.OfferSnapshot,
		ChatThreadID:       b.ID,
		ReadSequence:       b.TravellerReadSequence,
		UnreadMessageCount: b.UnreadMessageCount,
		PassportAccess: api.PassportAccess{
			Count:        b.Trip.Adults + b.Trip.Children + b.Trip.Infants,
			LastOpenedAt: b.PassportsOpenedAt,
			RemovesAt:    b.PassportsRemoveAt,
			RemovedAt:    b.PassportsRemovedAt,
		},
		Timeline:       MapSlice(timeline, TimelineEntry.ToResponse),
		Attachments:    MapSlice(attachments, Attachment.ToResponse),
		AllowedActions: b.GetAllowedActions(role),
		CreatedAt:      b.CreatedAt,
	}
	response.OfferSnapshot.AgencyName = summary.AgencyName
	if role == api.RoleAgent {
		response.ReadSequence = b.AgentReadSequence
	}
	if !b.isRestrictedBySuspension() {
		response.PaymentInstructions = b.PaymentInstructions
	}
	return response
}
