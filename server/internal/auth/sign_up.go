package auth

import (
	"context"

	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

// SignUp creates an unverified account, emails its verification code and starts a session.
func (s *Service) SignUp(ctx context.Context, input api.SignUpInput) (api.Session, error) {
	user, err := s.newPasswordUser(api.Role(input.Role), input.Email, input.Password, resolveLocale(input.Locale))
	if err != nil {
		return api.Session{}, err
	}
	return s.startSession(ctx, user.ID, func(tx *gorm.DB) error {
		if err := insertUser(tx, &user); err != nil {
			return err
		}
		return s.issueCode(tx, user, purposeVerifyEmail)
	})
}

// CreateReviewer creates a reviewer who can sign in at once. No route calls it.
func (s *Service) CreateReviewer(ctx context.Context, email, name, password string) (api.User, error) {
	var fieldErrors apperror.FieldErrors
	name = fieldErrors.RequireText("name", name)
	if err := fieldErrors.Err(); err != nil {
		return api.User{}, err
	}
	user, err := s.newPasswordUser(api.RoleReviewer, email, password, api.LocaleEn)
	if err != nil {
		return api.User{}, err
	}
	user.Name, user.GivenName = name, name
	user.EmailVerifiedAt = new(s.clock.Now())
	err = insertUser(s.db.WithContext(ctx), &user)
	return user.ToResponse(), err
}

func (s *Service) newPasswordUser(role api.Role, email, password string, locale api.Locale) (model.User, error) {
	var fieldErrors apperror.FieldErrors
	user := model.NewUser(role, parseEmail(email, &fieldErrors), locale)
	validatePassword("password", password, &fieldErrors)
	if err := fieldErrors.Err(); err != nil {
		return model.User{}, err
	}
	passwordHash, err := hashPassword(password, s.settings.BcryptCost)
	user.PasswordHash = &passwordHash
	return user, err
}

func insertUser(tx *gorm.DB, user *model.User) error {
	err := tx.Create(user).Error
	if database.IsUniqueViolation(err, "users_email_key") {
		return apperror.NewInvalidField("email", api.FieldErrorCodeEmailTaken)
	}
	return err
}

func resolveLocale(locale *api.Locale) api.Locale {
	if locale == nil {
		return api.LocaleEn
	}
	return *locale
}
