package model

import (
	"time"

	"github.com/google/uuid"

	"safarsouq/server/api"
)

// Message is one message in a booking's chat. Sequence counts from 1 without gaps.
type Message struct {
	ID             uuid.UUID
	BookingID      uuid.UUID
	SenderID       uuid.UUID
	Sequence       int
	Text           string
	IdempotencyKey *string
	CreatedAt      time.Time
}

// ToResponse returns the message as readerID sees it. The sender gets the idempotency key back, to
// match the message with its pending copy.
func (m Message) ToResponse(readerID uuid.UUID) api.Message {
	response := api.Message{
		ID:        m.ID,
		BookingID: m.BookingID,
		SenderID:  m.SenderID,
		Sequence:  m.Sequence,
		Text:      m.Text,
		CreatedAt: m.CreatedAt,
	}
	if readerID == m.SenderID {
		response.IdempotencyKey = m.IdempotencyKey
	}
	return response
}
