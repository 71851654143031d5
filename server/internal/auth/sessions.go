package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

const (
	refreshTokenLifetime = 90 * 24 * time.Hour
	// concurrentRefreshWindow covers a timed-out call that reaches the server after its own retry.
	concurrentRefreshWindow = time.Minute
)

var errRefreshTokenReused = errors.New("refresh token was reused")

// session is one family of refresh tokens, from a sign-in until it expires or is revoked.
type session struct {
	ID              uuid.UUID
	UserID          uuid.UUID
	CurrentTokenID  uuid.UUID
	PreviousTokenID *uuid.UUID
	RotatedAt       time.Time
}

// rotate exchanges the refresh token tokenID for CurrentTokenID. The previous token stays valid
// until its successor is used, because the response that carried the successor may have been lost.
// A late retry replaces that successor, so two holders of one token cannot both continue.
func (s *session) rotate(tokenID uuid.UUID, now time.Time) error {
	isRetry := s.PreviousTokenID != nil && tokenID == *s.PreviousTokenID
	if !isRetry && tokenID != s.CurrentTokenID {
		return errRefreshTokenReused
	}
	if isRetry && now.Sub(s.RotatedAt) < concurrentRefreshWindow {
		return nil
	}
	s.PreviousTokenID, s.CurrentTokenID, s.RotatedAt = &tokenID, uuid.New(), now
	return nil
}

// RefreshSession exchanges a refresh token for new tokens. Reuse of a token revokes its session.
func (s *Service) RefreshSession(ctx context.Context, input api.RefreshTokenInput) (api.Session, error) {
	var claims refreshClaims
	if err := s.parseToken(input.RefreshToken, refreshTokenAudience, &claims); err != nil {
		return api.Session{}, err
	}
	var response api.Session
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var userSession session
		err := tx.Clauses(database.ForNoKeyUpdate).Take(&userSession, "id = ?", claims.SessionID).Error
		if err != nil {
			return err
		}
		if err := userSession.rotate(claims.TokenID, s.clock.Now()); err != nil {
			return err
		}
		if err := tx.Updates(&userSession).Error; err != nil {
			return fmt.Errorf("rotate session %s: %w", userSession.ID, err)
		}
		response, err = s.issueTokens(tx, userSession)
		return err
	})
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return api.Session{}, errInvalidToken
	case errors.Is(err, errRefreshTokenReused):
		if err := s.deleteSession(ctx, claims.SessionID); err != nil {
			return api.Session{}, err
		}
		return api.Session{}, errInvalidToken
	default:
		return response, err
	}
}

// SignOut revokes the session of a refresh token. An invalid token has nothing to revoke.
func (s *Service) SignOut(ctx context.Context, input api.RefreshTokenInput) error {
	var claims refreshClaims
	if isValid := s.parseToken(input.RefreshToken, refreshTokenAudience, &claims) == nil; !isValid {
		return nil
	}
	return s.deleteSession(ctx, claims.SessionID)
}

// DeleteExpiredSessions deletes the sessions whose refresh token has expired.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	return s.db.WithContext(ctx).Delete(&session{}, "rotated_at <= ?", s.clock.Now().Add(-refreshTokenLifetime)).Error
}

func (s *Service) deleteSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&session{}, "id = ?", sessionID).Error
}

// startSession signs the user in, in one transaction with prepare. prepare must create or lock the
// user, so that the new session cannot escape a concurrent revocation.
func (s *Service) startSession(ctx context.Context, userID uuid.UUID, prepare func(tx *gorm.DB) error) (api.Session, error) {
	var response api.Session
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := prepare(tx); err != nil {
			return err
		}
		userSession := session{ID: model.NewID(), UserID: userID, CurrentTokenID: uuid.New(), RotatedAt: s.clock.Now()}
		if err := tx.Create(&userSession).Error; err != nil {
			return fmt.Errorf("create session for user %s: %w", userID, err)
		}
		response, err = s.issueTokens(tx, userSession)
		return err
	})
	return response, err
}

func (s *Service) issueTokens(tx *gorm.DB, userSession session) (api.Session, error) {
	user, err := database.FindActiveUser(tx, userSession.UserID)
	if err != nil {
		return api.Session{}, err
	}
	accessToken, err := s.signAccessToken(user)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign access token: %w", err)
	}
	refreshToken, err := s.signRefreshToken(userSession)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign refresh token: %w", err)
	}
	return api.Session{AccessToken: accessToken, RefreshToken: refreshToken, User: user.ToResponse()}, nil
}
