package auth

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is bcrypt's limit.
	maxPasswordBytes = 72
)

var errInvalidCredentials = apperror.NewUnauthorized(api.ProblemCodeInvalidCredentials, "wrong email or password")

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

// requirePassword returns an error on field unless password is the user's.
func (s *Service) requirePassword(ctx context.Context, user model.User, field, password string) error {
	isCorrect, err := s.checkPassword(ctx, user.Email, user.PasswordHash, password)
	if err == nil && !isCorrect {
		return apperror.NewInvalidField(field, api.FieldErrorCodeWrongPassword)
	}
	return err
}

// checkPassword compares password with passwordHash, within the rate limit of the account email.
func (s *Service) checkPassword(ctx context.Context, email string, passwordHash *string, password string) (bool, error) {
	limiterKey := checkPasswordKeyPrefix + email
	if err := s.accountLimiter.CountAttempt(ctx, limiterKey); err != nil {
		return false, err
	}
	if passwordHash == nil {
		passwordHash = &s.dummyPasswordHash
	}
	// bcrypt's comparison ignores everything after maxPasswordBytes.
	isCorrect := len(password) <= maxPasswordBytes &&
		bcrypt.CompareHashAndPassword([]byte(*passwordHash), []byte(password)) == nil
	if !isCorrect {
		return false, nil
	}
	return true, s.accountLimiter.ResetAttempts(ctx, limiterKey)
}

// lockUnrevokedUser locks the user, and fails if its password was replaced since user was read.
// Passwords are compared before the transaction so that bcrypt holds no connection.
func lockUnrevokedUser(tx *gorm.DB, user model.User) error {
	lockedUser, err := database.LockActiveUser(tx, user.ID)
	if err == nil && lockedUser.TokenVersion != user.TokenVersion {
		return errInvalidCredentials
	}
	return err
}

// replacePassword stores passwordHash, which may be nil, and revokes all of the user's tokens.
func replacePassword(tx *gorm.DB, userID uuid.UUID, passwordHash *string) error {
	columns := map[string]any{"password_hash": passwordHash, "token_version": gorm.Expr("token_version + 1")}
	if err := tx.Model(&model.User{ID: userID}).Updates(columns).Error; err != nil {
		return fmt.Errorf("replace password of user %s: %w", userID, err)
	}
	return tx.Delete(&session{}, "user_id = ?", userID).Error
}

func validatePassword(field, password string, fieldErrors *apperror.FieldErrors) {
	switch {
	case utf8.RuneCountInString(password) < minPasswordLength:
		fieldErrors.AddLimit(field, api.FieldErrorCodeTooShort, minPasswordLength)
	case len(password) > maxPasswordBytes:
		fieldErrors.AddLimit(field, api.FieldErrorCodePasswordTooLong, maxPasswordBytes)
	}
}

func hashPassword(password string, cost int) (string, error) {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), cost)
	return string(passwordHash), err
}
