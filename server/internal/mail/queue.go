package mail

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/internal/model"
)

// queuedEmail is deleted once the SMTP server has accepted it.
type queuedEmail struct {
	ID            uuid.UUID
	UserID        uuid.UUID
	Recipient     string
	Subject       string
	TextBody      string
	HTMLBody      string
	AttemptCount  int
	NextAttemptAt time.Time
}

// Enqueue queues message for recipient. It is sent only if tx commits.
func Enqueue(tx *gorm.DB, recipient model.User, message Message) error {
	textBody, htmlBody, err := renderBodies(message, recipient.Locale)
	if err != nil {
		return err
	}
	email := queuedEmail{
		ID:            model.NewID(),
		UserID:        recipient.ID,
		Recipient:     recipient.Email,
		Subject:       message.Subject,
		TextBody:      textBody,
		HTMLBody:      htmlBody,
		NextAttemptAt: tx.NowFunc(),
	}
	if err := tx.Create(&email).Error; err != nil {
		return fmt.Errorf("queue email for user %s: %w", recipient.ID, err)
	}
	return nil
}

// DeleteQueuedEmails deletes the user's unsent emails.
func DeleteQueuedEmails(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Delete(&queuedEmail{}, "user_id = ?", userID).Error
}
