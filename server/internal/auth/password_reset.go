package auth

import (
	"context"

	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
)

// SendPasswordResetCode emails a reset code. Its result does not reveal whether the address is registered.
func (s *Service) SendPasswordResetCode(ctx context.Context, input api.EmailInput) error {
	var fieldErrors apperror.FieldErrors
	email := parseEmail(input.Email, &fieldErrors)
	if err := fieldErrors.Err(); err != nil {
		return err
	}
	return s.sendCode(ctx, email, purposeResetPassword)
}

// ResetPassword sets a password with a reset code, revokes every session and starts a new one.
func (s *Service) ResetPassword(ctx context.Context, input api.ResetPasswordInput) (api.Session, error) {
	var fieldErrors apperror.FieldErrors
	email := parseEmail(input.Email, &fieldErrors)
	validatePassword("password", input.Password, &fieldErrors)
	if err := fieldErrors.Err(); err != nil {
		return api.Session{}, err
	}
	code, err := s.checkCode(ctx, email, purposeResetPassword, input.Code)
	if err != nil {
		return api.Session{}, err
	}
	response, err := s.setPassword(ctx, code.UserID, input.Password, func(tx *gorm.DB) error { return s.redeemCode(tx, code) })
	if err != nil {
		return api.Session{}, err
	}
	// The attempts with the forgotten password must not lock out the new one.
	return response, s.accountLimiter.ResetAttempts(ctx, checkPasswordKeyPrefix+email)
}
