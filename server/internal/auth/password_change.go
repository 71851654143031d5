package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

// ChangePassword sets the caller's password, revokes every session and starts a new one.
func (s *Service) ChangePassword(ctx context.Context, actor model.Actor, input api.ChangePasswordInput) (api.Session, error) {
	user, err := database.FindActiveUser(s.db.WithContext(ctx), actor.UserID)
	if err != nil {
		return api.Session{}, err
	}
	hasPassword := user.PasswordHash != nil

	var fieldErrors apperror.FieldErrors
	if hasPassword && input.CurrentPassword == nil {
		fieldErrors.Add("currentPassword", api.FieldErrorCodeRequired)
	}
	validatePassword("newPassword", input.NewPassword, &fieldErrors)
	if err := fieldErrors.Err(); err != nil {
		return api.Session{}, err
	}
	if hasPassword {
		if err := s.requirePassword(ctx, user, "currentPassword", *input.CurrentPassword); err != nil {
			return api.Session{}, err
		}
	}
	return s.setPassword(ctx, user.ID, input.NewPassword, func(tx *gorm.DB) error { return lockUnrevokedUser(tx, user) })
}

// setPassword replaces the user's password and sessions, in one transaction with prepare.
func (s *Service) setPassword(
	ctx context.Context, userID uuid.UUID, password string, prepare func(tx *gorm.DB) error,
) (api.Session, error) {
	passwordHash, err := hashPassword(password, s.settings.BcryptCost)
	if err != nil {
		return api.Session{}, err
	}
	response, err := s.startSession(ctx, userID, func(tx *gorm.DB) error {
		if err := prepare(tx); err != nil {
			return err
		}
		return replacePassword(tx, userID, &passwordHash)
	})
	if err != nil {
		return api.Session{}, err
	}
	s.publisher.DisconnectUser(userID)
	return response, nil
}
