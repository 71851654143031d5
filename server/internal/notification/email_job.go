package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/internal/database"
	"safarsouq/server/internal/mail"
	"safarsouq/server/internal/model"
)

const (
	// emailDelay lets a user who has the app open read a notification before it is emailed.
	emailDelay = 2 * time.Minute
	// minEmailInterval separates two emails to one user about one topic.
	minEmailInterval = 30 * time.Minute
)

const endPendingStateSQL = `
UPDATE notifications SET is_email_pending = false, emailed_at = CASE
	WHEN users.deletion_requested_at IS NULL AND users.notify_email AND ` + isCategoryEnabledSQL + `
	THEN ?::timestamptz
END
FROM users
WHERE users.id = notifications.user_id AND notifications.id IN (?)
RETURNING notifications.id`

// QueueEmails queues one email for each user and topic that has unread notifications due.
func (s *Service) QueueEmails(ctx context.Context) error {
	// Claiming users, not notifications, keeps two schedulers from splitting a topic into two emails.
	return database.ProcessBatches(ctx, s.db, s.publisher, func(tx *gorm.DB) *gorm.DB {
		// With IN, the planner prefers a merge join that scans users.
		return tx.Where("id = ANY(ARRAY(?))", selectDueTopics(tx).Select("user_id"))
	}, func(tx *gorm.DB, users []model.User) ([]model.Event, error) {
		return nil, s.queueUserEmails(tx, users)
	})
}

func selectDueTopics(tx *gorm.DB) *gorm.DB {
	now := tx.NowFunc()
	return tx.Table("notifications AS pending").
		Where("is_email_pending AND created_at <= ?", now.Add(-emailDelay)).
		Where(`NOT EXISTS (SELECT FROM notifications
			WHERE user_id = pending.user_id AND topic_id = pending.topic_id AND emailed_at > ?)`, now.Add(-minEmailInterval))
}

func (s *Service) queueUserEmails(tx *gorm.DB, users []model.User) error {
	notifications, err := takeDueNotifications(tx, model.MapSlice(users, func(user model.User) uuid.UUID { return user.ID }))
	if err != nil {
		return err
	}
	for _, user := range users {
		notificationsByTopic := map[uuid.UUID][]model.Notification{}
		for _, notification := range notifications {
			if notification.UserID == user.ID {
				notificationsByTopic[notification.TopicID] = append(notificationsByTopic[notification.TopicID], notification)
			}
		}
		for _, topicNotifications := range notificationsByTopic {
			if err := mail.Enqueue(tx, user, s.buildEmail(topicNotifications, user.Locale)); err != nil {
				return err
			}
		}
	}
	return nil
}

// takeDueNotifications ends the pending state of the users' due topics, and returns the notifications
// to email, oldest first. It omits those whose setting was switched off after their creation.
func takeDueNotifications(tx *gorm.DB, userIDs []uuid.UUID) ([]model.Notification, error) {
	dueIDs := tx.Model(&model.Notification{}).Select("id").
		Where("is_email_pending AND user_id IN ?", userIDs).
		Where("(user_id, topic_id) IN (?)", selectDueTopics(tx).Select("user_id, topic_id")).
		Order("id").Clauses(database.ForNoKeyUpdate)
	var takenIDs []uuid.UUID
	if err := tx.Raw(endPendingStateSQL, tx.NowFunc(), dueIDs).Find(&takenIDs).Error; err != nil {
		return nil, fmt.Errorf("take due notifications of %d users: %w", len(userIDs), err)
	}
	var notifications []model.Notification
	err := joinAgencyName(tx).Order("notifications.id").
		Find(&notifications, "notifications.id IN ? AND emailed_at IS NOT NULL", takenIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find %d taken notifications: %w", len(takenIDs), err)
	}
	return notifications, nil
}
