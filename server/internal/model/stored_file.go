package model

import (
	"time"

	"github.com/google/uuid"
)

// StoredFile describes an upload. Its name on disk is its ID, and Mime comes from its content.
type StoredFile struct {
	ID         uuid.UUID
	UploaderID uuid.UUID
	FileName   string
	Mime       string
	Size       int64
	CreatedAt  time.Time
}
