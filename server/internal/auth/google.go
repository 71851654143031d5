package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

var errLinkRequired = apperror.NewConflict(api.ProblemCodeLinkRequired, "password or code is required to link this account")

// googleIdentity links a Google account to a user. The subject is stable, unlike the email address.
type googleIdentity struct {
	Issuer    string `gorm:"primaryKey"`
	Subject   string `gorm:"primaryKey"`
	UserID    uuid.UUID
	CreatedAt time.Time
}

// SignInWithGoogle starts a session for the owner of an ID token, and links or creates the account
// on first use.
func (s *Service) SignInWithGoogle(ctx context.Context, input api.GoogleSignInInput) (api.Session, error) {
	account, err := s.verifyIDToken(ctx, input.IDToken, input.Nonce)
	if err != nil {
		return api.Session{}, err
	}
	var identity googleIdentity
	err = s.db.WithContext(ctx).Take(&identity, "issuer = ? AND subject = ?", s.googleIssuer, account.Subject).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return s.signInWithNewIdentity(ctx, account, input)
	}
	if err != nil {
		return api.Session{}, fmt.Errorf("find Google identity: %w", err)
	}
	return s.startSession(ctx, identity.UserID, func(tx *gorm.DB) error {
		_, err := database.LockActiveUser(tx, identity.UserID)
		return err
	})
}

// SendGoogleLinkCode emails a code with which SignInWithGoogle links an existing account.
func (s *Service) SendGoogleLinkCode(ctx context.Context, input api.GoogleCredential) error {
	account, err := s.verifyIDToken(ctx, input.IDToken, input.Nonce)
	if err != nil {
		return err
	}
	return s.sendCode(ctx, account.Email, purposeLinkGoogle)
}

func (s *Service) signInWithNewIdentity(
	ctx context.Context, account googleAccount, input api.GoogleSignInInput,
) (api.Session, error) {
	existingUser, isFound, err := findUserByEmail(s.db.WithContext(ctx), account.Email)
	if err != nil {
		return api.Session{}, err
	}
	if isFound && existingUser.EmailVerifiedAt != nil {
		return s.linkVerifiedUser(ctx, existingUser, account, input)
	}
	if input.Role == nil {
		return api.Session{}, apperror.NewConflict(api.ProblemCodeRoleRequired, "role is required for a new account")
	}

	user := model.NewUser(api.Role(*input.Role), account.Email, resolveLocale(input.Locale))
	user.EmailVerifiedAt = new(s.clock.Now())
	if isFound {
		user.ID = existingUser.ID
		return s.replaceUnverifiedUser(ctx, user, account)
	}
	return s.startSession(ctx, user.ID, func(tx *gorm.DB) error {
		if err := insertUser(tx, &user); err != nil {
			return err
		}
		return s.insertIdentity(tx, user.ID, account)
	})
}

// linkVerifiedUser requires the user's password or an emailed code, because Google's email_verified
// shows only that the Google account controlled the address at some time.
func (s *Service) linkVerifiedUser(
	ctx context.Context, user model.User, account googleAccount, input api.GoogleSignInInput,
) (api.Session, error) {
	var confirmOwnership func(tx *gorm.DB) error
	switch {
	case input.Code != nil:
		code, err := s.checkCode(ctx, user.Email, purposeLinkGoogle, *input.Code)
		if err != nil {
			return api.Session{}, err
		}
		confirmOwnership = func(tx *gorm.DB) error { return s.redeemCode(tx, code) }
	case input.Password != nil:
		if err := s.requirePassword(ctx, user, "password", *input.Password); err != nil {
			return api.Session{}, err
		}
		confirmOwnership = func(tx *gorm.DB) error { return lockUnrevokedUser(tx, user) }
	default:
		return api.Session{}, errLinkRequired
	}
	return s.startSession(ctx, user.ID, func(tx *gorm.DB) error {
		if err := confirmOwnership(tx); err != nil {
			return err
		}
		return s.insertIdentity(tx, user.ID, account)
	})
}

// replaceUnverifiedUser overwrites a sign-up that never proved its address, and that someone else
// may have made. Nothing that its author set or received stays valid.
func (s *Service) replaceUnverifiedUser(ctx context.Context, user model.User, account googleAccount) (api.Session, error) {
	response, err := s.startSession(ctx, user.ID, func(tx *gorm.DB) error {
		lockedUser, err := database.LockActiveUser(tx, user.ID)
		if err != nil {
			return err
		}
		if lockedUser.EmailVerifiedAt != nil {
			return errLinkRequired
		}
		if err := tx.Select("*").Omit("TokenVersion", "CreatedAt").Updates(&user).Error; err != nil {
			return fmt.Errorf("replace unverified user %s: %w", user.ID, err)
		}
		if err := DeleteCredentials(tx, user.ID); err != nil {
			return err
		}
		return s.insertIdentity(tx, user.ID, account)
	})
	if err != nil {
		return api.Session{}, err
	}
	s.publisher.DisconnectUser(user.ID)
	return response, nil
}

// insertIdentity ignores a conflict, which comes from a concurrent call with the same ID token.
func (s *Service) insertIdentity(tx *gorm.DB, userID uuid.UUID, account googleAccount) error {
	identity := googleIdentity{Issuer: s.googleIssuer, Subject: account.Subject, UserID: userID}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&identity).Error
}
