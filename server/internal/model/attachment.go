package model

import (
	"github.com/google/uuid"

	"safarsouq/server/api"
)

// Attachment links a stored file to a booking. Deleting the file's row deletes the attachment.
type Attachment struct {
	ID        uuid.UUID
	BookingID uuid.UUID
	FileID    uuid.UUID
	// File is loaded by Joins("File"), and inserted together with a new attachment.
	File           StoredFile
	IdempotencyKey *string
}

// IsCreatedBy reports whether a call by uploaderID with idempotencyKey created the attachment.
func (a Attachment) IsCreatedBy(uploaderID uuid.UUID, idempotencyKey *string) bool {
	hasSameKey := a.IdempotencyKey != nil && idempotencyKey != nil && *a.IdempotencyKey == *idempotencyKey
	return hasSameKey && a.File.UploaderID == uploaderID
}

// ToResponse returns the attachment as both parties see it.
func (a Attachment) ToResponse() api.Attachment {
	return api.Attachment{
		ID:         a.ID,
		BookingID:  a.BookingID,
		UploaderID: a.File.UploaderID,
		FileName:   a.File.FileName,
		Mime:       a.File.Mime,
		Size:       a.File.Size,
		CreatedAt:  a.File.CreatedAt,
	}
}
