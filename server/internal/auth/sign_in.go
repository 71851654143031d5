package auth

import (
	"context"

	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
)

// SignIn starts a session for an email address and its password.
func (s *Service) SignIn(ctx context.Context, input api.SignInInput) (api.Session, error) {
	var fieldErrors apperror.FieldErrors
	email := parseEmail(input.Email, &fieldErrors)
	if err := fieldErrors.Err(); err != nil {
		return api.Session{}, err
	}
	// An unknown address has no hash, so it is counted and refused like a wrong password.
	user, _, err := findUserByEmail(s.db.WithContext(ctx), email)
	if err != nil {
		return api.Session{}, err
	}
	isCorrect, err := s.checkPassword(ctx, email, user.PasswordHash, input.Password)
	if err != nil {
		return api.Session{}, err
	}
	if !isCorrect {
		return api.Session{}, errInvalidCredentials
	}
	return s.startSession(ctx, user.ID, func(tx *gorm.DB) error { return lockUnrevokedUser(tx, user) })
}
