package auth

import (
	"context"
	"errors"
	"slices"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
)

// IdentityProvider is an OpenID Connect issuer and the address of its signing keys.
type IdentityProvider struct {
	Issuer  string
	KeysURL string
}

// Google is the identity provider of the release binary.
var Google = IdentityProvider{
	Issuer:  "https://accounts.google.com",
	KeysURL: "https://www.googleapis.com/oauth2/v3/certs",
}

// googleAccount is what a verified ID token states.
type googleAccount struct {
	Subject string
	Email   string
}

func (s *Service) verifyIDToken(ctx context.Context, rawIDToken, nonce string) (googleAccount, error) {
	if len(s.settings.GoogleClientIDs) == 0 {
		return googleAccount{}, newInvalidIDTokenError("GOOGLE_CLIENT_IDS is empty")
	}
	idToken, err := s.idTokenVerifier.Verify(ctx, rawIDToken)
	if err != nil {
		// The cause reaches only the log. It may be that Google's keys could not be fetched.
		return googleAccount{}, errors.Join(newInvalidIDTokenError("signature, issuer or expiry could not be verified"), err)
	}
	isOwnClientID := func(clientID string) bool { return slices.Contains(s.settings.GoogleClientIDs, clientID) }
	if !slices.ContainsFunc(idToken.Audience, isOwnClientID) {
		return googleAccount{}, newInvalidIDTokenError("aud is not a client id of this app")
	}
	if nonce == "" || idToken.Nonce != nonce {
		return googleAccount{}, newInvalidIDTokenError("nonce does not match")
	}

	var claims struct {
		Email         string `json:"email"`
		EmailVerified bool   `json:"email_verified"`
	}
	if err := idToken.Claims(&claims); err != nil || !claims.EmailVerified {
		return googleAccount{}, newInvalidIDTokenError("email_verified is not true")
	}
	var fieldErrors apperror.FieldErrors
	email := parseEmail(claims.Email, &fieldErrors)
	if len(fieldErrors) > 0 {
		return googleAccount{}, newInvalidIDTokenError("email is invalid")
	}
	return googleAccount{Subject: idToken.Subject, Email: email}, nil
}

func newInvalidIDTokenError(reason string) error {
	return apperror.NewUnauthorized(api.ProblemCodeInvalidIDToken, "ID token refused: %s", reason)
}
