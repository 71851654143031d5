// Package auth implements sign-up, sign-in, tokens, emailed codes and Google sign-in.
package auth

import (
	"context"
	"crypto/rand"
	"fmt"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"safarsouq/server/internal/config"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/ratelimit"
)

// The rate limiter counts each kind of attempt separately, under its prefix and the email address.
const (
	checkPasswordKeyPrefix = "check_password:"
	sendCodeKeyPrefix      = "send_code:"
	checkCodeKeyPrefix     = "check_code:"
)

// Service authenticates users.
type Service struct {
	db              *gorm.DB
	clock           clockwork.Clock
	publisher       model.Publisher
	settings        config.Auth
	accountLimiter  *ratelimit.Limiter
	googleIssuer    string
	idTokenVerifier *oidc.IDTokenVerifier
	// dummyPasswordHash is compared when an account has no hash, so that every refusal takes equally long.
	dummyPasswordHash string
}

// NewService returns a service that accepts the ID tokens of google.
func NewService(
	db *gorm.DB,
	clock clockwork.Clock,
	publisher model.Publisher,
	settings config.Auth,
	accountLimiter *ratelimit.Limiter,
	google IdentityProvider,
) (*Service, error) {
	dummyPasswordHash, err := hashPassword(rand.Text(), settings.BcryptCost)
	if err != nil {
		return nil, fmt.Errorf("BCRYPT_COST: %w", err)
	}
	keySet := oidc.NewRemoteKeySet(context.Background(), google.KeysURL)
	return &Service{
		db:             db,
		clock:          clock,
		publisher:      publisher,
		settings:       settings,
		accountLimiter: accountLimiter,
		googleIssuer:   google.Issuer,
		// A verifier takes one client id, and each platform has its own, so verifyIDToken checks the audience.
		idTokenVerifier:   oidc.NewVerifier(google.Issuer, keySet, &oidc.Config{SkipClientIDCheck: true}),
		dummyPasswordHash: dummyPasswordHash,
	}, nil
}
