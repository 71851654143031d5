package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/model"
)

// The audience keeps one kind of token from being accepted as the other.
const (
	accessTokenAudience  = "access"
	refreshTokenAudience = "refresh"
)

var errInvalidToken = apperror.NewUnauthorized(api.ProblemCodeUnauthenticated, "token is missing, expired or revoked")

type accessClaims struct {
	jwt.RegisteredClaims
	UserID       uuid.UUID `json:"sub"`
	TokenVersion int       `json:"ver"`
}

type refreshClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
	TokenID   uuid.UUID `json:"jti"`
}

// Authenticate returns the caller that accessToken identifies, with its current role and agency
// status, and the time at which the token expires.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (model.Actor, time.Time, error) {
	var claims accessClaims
	if err := s.parseToken(accessToken, accessTokenAudience, &claims); err != nil {
		return model.Actor{}, time.Time{}, err
	}
	actor, err := s.findActor(ctx, claims)
	return actor, claims.ExpiresAt.Time, err
}

// findActor runs on every call, so it reads only the columns that an Actor is made from.
func (s *Service) findActor(ctx context.Context, claims accessClaims) (model.Actor, error) {
	const query = `SELECT role, name, email_verified_at, agency_id, coalesce(agencies.status, '')
		FROM users LEFT JOIN agencies ON agencies.id = agency_id
		WHERE users.id = ? AND token_version = ? AND deletion_requested_at IS NULL`
	user := model.User{ID: claims.UserID}
	var agencyStatus api.AgencyStatus
	err := s.db.WithContext(ctx).Raw(query, claims.UserID, claims.TokenVersion).Row().
		Scan(&user.Role, &user.Name, &user.EmailVerifiedAt, &user.AgencyID, &agencyStatus)
	if errors.Is(err, sql.ErrNoRows) {
		return model.Actor{}, errInvalidToken
	}
	if err != nil {
		return model.Actor{}, fmt.Errorf("find actor %s: %w", claims.UserID, err)
	}
	if user.AgencyID != nil {
		user.Agency = &model.Agency{ID: *user.AgencyID, Status: agencyStatus}
	}
	return model.NewActor(user), nil
}

func (s *Service) signAccessToken(user model.User) (string, error) {
	return s.signToken(accessClaims{
		RegisteredClaims: newRegisteredClaims(accessTokenAudience, s.clock.Now().Add(s.settings.AccessTokenLifetime)),
		UserID:           user.ID,
		TokenVersion:     user.TokenVersion,
	})
}

func (s *Service) signRefreshToken(userSession session) (string, error) {
	return s.signToken(refreshClaims{
		RegisteredClaims: newRegisteredClaims(refreshTokenAudience, userSession.RotatedAt.Add(refreshTokenLifetime)),
		SessionID:        userSession.ID,
		TokenID:          userSession.CurrentTokenID,
	})
}

func newRegisteredClaims(audience string, expiresAt time.Time) jwt.RegisteredClaims {
	return jwt.RegisteredClaims{Audience: jwt.ClaimStrings{audience}, ExpiresAt: jwt.NewNumericDate(expiresAt)}
}

func (s *Service) signToken(claims jwt.Claims) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.settings.TokenSecret))
}

func (s *Service) parseToken(token, audience string, claims jwt.Claims) error {
	getKey := func(*jwt.Token) (any, error) { return []byte(s.settings.TokenSecret), nil }
	_, err := jwt.ParseWithClaims(token, claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now),
	)
	if err != nil {
		return errInvalidToken
	}
	return nil
}
