// Package model holds the GORM models and the rules that need no I/O.
package model

import "github.com/google/uuid"

// NewID returns a time-ordered id, so that inserts append to the primary key's index.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
