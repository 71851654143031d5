package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

const (
	deletionDeadline = 30 * 24 * time.Hour
	// completionDelay leaves a day before the deadline, so that an outage does not miss it.
	completionDelay = deletionDeadline - 24*time.Hour
)

var earliestDeadlineFirst = database.Keyset[model.User]{
	TimeColumn: "deletion_requested_at",
	IDColumn:   "id",
	GetCursor: func(user model.User) database.Cursor {
		return database.Cursor{Time: *user.DeletionRequestedAt, ID: user.ID}
	},
}

// ListDeletionRequests returns one page of the deletions that are not completed.
func (s *DeletionService) ListDeletionRequests(
	ctx context.Context, actor model.Actor, params api.ListDeletionRequestsParams,
) (api.DeletionRequestPage, error) {
	if err := actor.RequireRole(api.RoleReviewer); err != nil {
		return api.DeletionRequestPage{}, err
	}
	page, err := earliestDeadlineFirst.FindPage(selectQueuedUsers(s.db.WithContext(ctx)), params.Limit, params.Cursor)
	return api.DeletionRequestPage{Items: model.MapSlice(page.Rows, toDeletionRequest), NextCursor: page.NextCursor}, err
}

// CompleteDeletion removes a user's data now, for a reviewer. Repeating it changes nothing.
func (s *DeletionService) CompleteDeletion(ctx context.Context, actor model.Actor, userID uuid.UUID) error {
	if err := actor.RequireRole(api.RoleReviewer); err != nil {
		return err
	}
	query := s.db.WithContext(ctx).Where("id = ? AND deletion_requested_at IS NOT NULL", userID)
	if _, err := database.TakeRow[model.User](query, "deletion request", userID); err != nil {
		return err
	}
	return s.eraseQueuedUser(ctx, userID, database.ForNoKeyUpdate, &actor.UserID)
}

// CompleteDueDeletions removes the data of every user whose deadline is near. Each user has a
// transaction of their own, so one failure delays no other.
func (s *DeletionService) CompleteDueDeletions(ctx context.Context) error {
	var userIDs []uuid.UUID
	err := selectQueuedUsers(s.db.WithContext(ctx)).
		Where("deletion_requested_at <= ?", s.db.NowFunc().Add(-completionDelay)).Pluck("id", &userIDs).Error
	if err != nil {
		return fmt.Errorf("find due deletions: %w", err)
	}
	for _, userID := range userIDs {
		err = errors.Join(err, s.eraseQueuedUser(ctx, userID, database.SkipLocked, nil))
	}
	return err
}

func selectQueuedUsers(tx *gorm.DB) *gorm.DB {
	return tx.Model(&model.User{}).Where("deletion_requested_at IS NOT NULL AND deletion_completed_at IS NULL")
}

func toDeletionRequest(user model.User) api.DeletionRequest {
	return api.DeletionRequest{
		ID:          user.ID,
		Role:        user.Role,
		Email:       user.Email,
		RequestedAt: *user.DeletionRequestedAt,
		DeadlineAt:  user.DeletionRequestedAt.Add(deletionDeadline),
	}
}
