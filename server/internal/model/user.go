package model

import (
	"time"

	"github.com/google/uuid"

	"safarsouq/server/api"
)

// User is an account of any role. Name and GivenName are empty until the profile is set up.
type User struct {
	ID    uuid.UUID
	Role  api.Role
	Email string
	// PasswordHash is nil for an account that signs in with Google only.
	PasswordHash *string
	Name         string
	GivenName    string
	Country      *string
	Phone        *string
	Locale       api.Locale
	AgencyID     *uuid.UUID
	// Agency is loaded by Joins("Agency") and never written through the user.
	Agency               *Agency                  `gorm:"->"`
	NotificationSettings api.NotificationSettings `gorm:"embedded;embeddedPrefix:notify_"`
	EmailVerifiedAt      *time.Time
	// TokenVersion is part of every access token. Incrementing it invalidates the issued ones.
	TokenVersion        int
	DeletionRequestedAt *time.Time
	DeletionCompletedAt *time.Time
	CreatedAt           time.Time
}

// NewUser returns an unsaved user with every notification switched on.
func NewUser(role api.Role, email string, locale api.Locale) User {
	return User{
		ID:                   NewID(),
		Role:                 role,
		Email:                email,
		Locale:               locale,
		NotificationSettings: api.NotificationSettings{Offers: true, Bookings: true, Messages: true, Email: true},
	}
}

// SetupStep returns the first set-up step that the user has not completed.
func (u User) SetupStep() api.SetupStep {
	switch {
	case u.EmailVerifiedAt == nil:
		return api.SetupStepVerifyEmail
	case u.Name == "":
		return api.SetupStepProfile
	case u.Role == api.RoleAgent && u.AgencyID == nil:
		return api.SetupStepAgency
	default:
		return api.SetupStepComplete
	}
}

// ToResponse returns the user as the account's owner sees it.
func (u User) ToResponse() api.User {
	response := api.User{
		ID:                   u.ID,
		Role:                 u.Role,
		Name:                 u.Name,
		GivenName:            u.GivenName,
		Email:                u.Email,
		Phone:                u.Phone,
		Country:              u.Country,
		Locale:               u.Locale,
		AgencyID:             u.AgencyID,
		SetupStep:            u.SetupStep(),
		HasPassword:          u.PasswordHash != nil,
		NotificationSettings: u.NotificationSettings,
		CreatedAt:            u.CreatedAt,
	}
	if u.Agency != nil {
		response.Agency = new(u.Agency.ToResponse())
	}
	return response
}
