// Package booking turns a selected offer into a booking and runs its workspace: status, payment
// instructions, passports, chat and attachments.
package booking

import (
	"gorm.io/gorm"

	"safarsouq/server/internal/model"
	"safarsouq/server/internal/passport"
	"safarsouq/server/internal/storage"
)

// Service implements the booking and chat routes. It reads the injected clock through db.NowFunc.
type Service struct {
	db        *gorm.DB
	publisher model.Publisher
	files     *storage.Store
	keyring   *passport.Keyring
}

// NewService returns a Service that keeps attachments in files and encrypts passports with keyring.
func NewService(db *gorm.DB, publisher model.Publisher, files *storage.Store, keyring *passport.Keyring) *Service {
	return &Service{db: db, publisher: publisher, files: files, keyring: keyring}
}
