// Package notification keeps each user's notification list and emails the unread entries.
package notification

import (
	"strings"

	"gorm.io/gorm"

	"safarsouq/server/internal/model"
)

// Service reads and emails notifications. Other packages write them with Create.
type Service struct {
	db        *gorm.DB
	publisher model.Publisher
	publicURL string
}

// NewService returns a Service whose emails link to the server at publicURL.
func NewService(db *gorm.DB, publisher model.Publisher, publicURL string) *Service {
	return &Service{db: db, publisher: publisher, publicURL: strings.TrimSuffix(publicURL, "/")}
}
