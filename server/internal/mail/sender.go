package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"safarsouq/server/internal/config"
	"safarsouq/server/internal/database"
)

const (
	retryDelayStep = 15 * time.Second
	maxRetryDelay  = 5 * time.Minute
	// A misconfigured relay also rejects recipients, so the first rejection is not final.
	maxAttemptsForRejectedRecipient = 20
)

// Sender delivers queued emails.
type Sender struct {
	db     *gorm.DB
	clock  clockwork.Clock
	client *smtpClient
}

// NewSender returns a sender. It does not connect to the SMTP server.
func NewSender(db *gorm.DB, clock clockwork.Clock, settings config.SMTP) (*Sender, error) {
	client, err := newSMTPClient(settings)
	if err != nil {
		return nil, err
	}
	return &Sender{db: db, clock: clock, client: client}, nil
}

// SendQueuedEmails sends the emails that are due, oldest first. It stops at the first failure,
// after postponing that email so that it does not block the others.
func (s *Sender) SendQueuedEmails(ctx context.Context) error {
	for {
		err := s.sendNextEmail(ctx)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
	}
}

// sendNextEmail holds the row lock while it sends, so that no other instance sends the same email.
func (s *Sender) sendNextEmail(ctx context.Context) error {
	var sendError error
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var email queuedEmail
		err := tx.Clauses(database.SkipLocked).
			Order("next_attempt_at, id").
			Take(&email, "next_attempt_at <= ?", s.clock.Now()).Error
		if err != nil {
			return err
		}
		if err := s.client.send(ctx, email); err != nil {
			sendError = fmt.Errorf("send email %s: %w", email.ID, err)
			return s.recordFailure(tx, email, err)
		}
		return tx.Delete(&email).Error
	})
	return errors.Join(err, sendError)
}

func (s *Sender) recordFailure(tx *gorm.DB, email queuedEmail, sendError error) error {
	email.AttemptCount++
	if errors.Is(sendError, errRecipientRejected) && email.AttemptCount >= maxAttemptsForRejectedRecipient {
		return tx.Delete(&email).Error
	}
	email.NextAttemptAt = s.clock.Now().Add(min(time.Duration(email.AttemptCount)*retryDelayStep, maxRetryDelay))
	return tx.Select("AttemptCount", "NextAttemptAt").Updates(&email).Error
}
