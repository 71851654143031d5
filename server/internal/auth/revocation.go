package auth

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

// DeleteCredentials removes every means of signing in as the user, and invalidates the issued
// tokens. The caller disconnects the user's sockets after the commit.
func DeleteCredentials(tx *gorm.DB, userID uuid.UUID) error {
	for _, table := range []any{&emailCode{}, &googleIdentity{}} {
		if err := tx.Delete(table, "user_id = ?", userID).Error; err != nil {
			return fmt.Errorf("delete credentials of user %s: %w", userID, err)
		}
	}
	return replacePassword(tx, userID, nil)
}

// replacePassword stores passwordHash, which may be nil, and revokes all of the user's tokens.
func replacePassword(tx *gorm.DB, userID uuid.UUID, passwordHash *string) error {
	columns := map[string]any{"password_hash": passwordHash, "token_version": gorm.Expr("token_version + 1")}
	if err := tx.Model(&model.User{ID: userID}).Updates(columns).Error; err != nil {
		return fmt.Errorf("replace password of user %s: %w", userID, err)
	}
	return tx.Delete(&session{}, "user_id = ?", userID).Error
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
