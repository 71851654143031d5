// Package account manages a user's own profile, settings and deletion.
package account

import (
	"context"
	"fmt"

	"github.com/nyaruka/phonenumbers"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/reference"
)

// Service reads and updates the caller's profile and settings.
type Service struct {
	db *gorm.DB
}

// NewService returns a service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// GetCurrentUser returns the caller's account.
func (s *Service) GetCurrentUser(ctx context.Context, actor model.Actor) (api.User, error) {
	user, err := database.FindActiveUser(s.db.WithContext(ctx), actor.UserID)
	return user.ToResponse(), err
}

// UpdateProfile replaces the caller's names, country and phone number.
func (s *Service) UpdateProfile(ctx context.Context, actor model.Actor, input api.ProfileInput) (api.User, error) {
	var fieldErrors apperror.FieldErrors
	name := fieldErrors.RequireText("name", input.Name)
	givenName := fieldErrors.RequireText("givenName", input.GivenName)
	if !reference.IsCountry(input.Country) {
		fieldErrors.Add("country", api.FieldErrorCodeUnknownCountry)
	}
	phone := parsePhone(input.Phone, input.Country, &fieldErrors)
	if err := fieldErrors.Err(); err != nil {
		return api.User{}, err
	}
	return s.updateUser(ctx, actor, func(user *model.User) {
		user.Name, user.GivenName, user.Country, user.Phone = name, givenName, &input.Country, phone
	})
}

// UpdateSettings changes the settings that input names.
func (s *Service) UpdateSettings(ctx context.Context, actor model.Actor, input api.SettingsInput) (api.User, error) {
	return s.updateUser(ctx, actor, func(user *model.User) {
		if input.Locale != nil {
			user.Locale = *input.Locale
		}
		if input.NotificationSettings != nil {
			user.NotificationSettings = *input.NotificationSettings
		}
	})
}

func (s *Service) updateUser(ctx context.Context, actor model.Actor, applyChanges func(*model.User)) (api.User, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := database.LockActiveUser(tx, actor.UserID)
		if err != nil {
			return err
		}
		applyChanges(&user)
		// Without Select, GORM skips false and nil.
		return tx.Select("*").Updates(&user).Error
	})
	if err != nil {
		return api.User{}, fmt.Errorf("update user %s: %w", actor.UserID, err)
	}
	return s.GetCurrentUser(ctx, actor)
}

// parsePhone returns text in E.164 form, or nil if it is blank. A number without a country calling
// code belongs to country.
func parsePhone(text *string, country string, fieldErrors *apperror.FieldErrors) *string {
	if model.TrimOptionalText(text) == nil {
		return nil
	}
	number, err := phonenumbers.Parse(*text, country)
	// Only the length is checked, because operators open new ranges faster than the library's data follows.
	if err != nil || phonenumbers.IsPossibleNumberWithReason(number) != phonenumbers.IS_POSSIBLE {
		fieldErrors.Add("phone", api.FieldErrorCodeInvalidPhone)
		return nil
	}
	return new(phonenumbers.Format(number, phonenumbers.E164))
}
