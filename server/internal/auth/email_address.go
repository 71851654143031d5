package auth

import (
	"fmt"
	netmail "net/mail"
	"strings"

	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/model"
)

// parseEmail returns the stored form of an email address, and records a field error if it is invalid.
func parseEmail(text string, fieldErrors *apperror.FieldErrors) string {
	email := strings.ToLower(strings.TrimSpace(text))
	address, err := netmail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	switch {
	case email == "":
		fieldErrors.Add("email", api.FieldErrorCodeRequired)
	case err != nil || address.Address != email || !strings.Contains(domain, "."):
		fieldErrors.Add("email", api.FieldErrorCodeInvalidEmail)
	}
	return email
}

func findUserByEmail(tx *gorm.DB, email string) (user model.User, isFound bool, err error) {
	result := tx.Find(&user, "email = ? AND deletion_requested_at IS NULL", email)
	if result.Error != nil {
		return model.User{}, false, fmt.Errorf("find user by email: %w", result.Error)
	}
	return user, result.RowsAffected > 0, nil
}
