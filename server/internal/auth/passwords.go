package auth

import (
	"context"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/model"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is bcrypt's limit.
	maxPasswordBytes = 72
)

var errInvalidCredentials = apperror.NewUnauthorized(api.ProblemCodeInvalidCredentials, "wrong email or password")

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
