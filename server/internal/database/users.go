package database

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/model"
)

// FindActiveUser returns the user with its agency, or a 401 if the account has been deleted.
func FindActiveUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	return takeActiveUser(tx.Joins("Agency"), userID)
}

// LockActiveUser locks and returns the user without its agency, or a 401 if the account has been deleted.
func LockActiveUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	return takeActiveUser(tx.Clauses(ForNoKeyUpdate), userID)
}

func takeActiveUser(query *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := query.Take(&user, "users.id = ? AND users.deletion_requested_at IS NULL", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.User{}, apperror.NewUnauthorized(api.ProblemCodeUnauthenticated, "user %s is deleted", userID)
	}
	if err != nil {
		return model.User{}, fmt.Errorf("find user %s: %w", userID, err)
	}
	return user, nil
}
