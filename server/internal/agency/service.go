// Package agency registers agencies and records the reviewers' decisions about them.
package agency

import (
	"gorm.io/gorm"

	"safarsouq/server/internal/model"
	"safarsouq/server/internal/storage"
)

// Service implements the agency and review routes.
type Service struct {
	db        *gorm.DB
	publisher model.Publisher
	files     *storage.Store
}

// NewService returns a Service that keeps licences in files.
func NewService(db *gorm.DB, publisher model.Publisher, files *storage.Store) *Service {
	return &Service{db: db, publisher: publisher, files: files}
}
