package auth_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/oauth2-proxy/mockoidc"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/dev/oidcissuer"
	"safarsouq/server/internal/config"
	"safarsouq/server/internal/testserver"
)

const nonce = "nonce-of-this-sign-in"

// newIDTokenClaims returns valid claims. An issuer's expiry follows the real clock.
func newIDTokenClaims(server *testserver.Server, email string) jwt.MapClaims {
	return jwt.MapClaims{
		"iss":            server.Issuer.IdentityProvider().Issuer,
		"aud":            oidcissuer.ClientID,
		"sub":            "google-subject",
		"exp":            time.Now().Add(time.Hour).Unix(),
		"nonce":          nonce,
		"email":          email,
		"email_verified": true,
	}
}

func newGoogleInput(t *testing.T, server *testserver.Server, claims jwt.MapClaims) api.GoogleSignInInput {
	t.Helper()
	idToken, err := server.Issuer.SignIDToken(claims)
	require.NoError(t, err)
	return api.GoogleSignInInput{IDToken: idToken, Nonce: nonce, Role: new(api.SignUpRoleAgent)}
}

func signInWithGoogle(server *testserver.Server, input api.GoogleSignInInput) *testserver.Response {
	return server.NewAnonymousClient().Post("/auth/google", input)
}

func TestSignInWithGoogle_RejectsInvalidClaim(t *testing.T) {
	t.Parallel()
	for name, override := range map[string]jwt.MapClaims{
		"wrong audience":   {"aud": "another-app"},
		"wrong issuer":     {"iss": "https://issuer.example"},
		"wrong nonce":      {"nonce": "nonce-of-another-sign-in"},
		"expired token":    {"exp": time.Now().Add(-time.Hour).Unix()},
		"unverified email": {"email_verified": false},
		"missing email":    {"email": nil},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testserver.New(t)
			claims := newIDTokenClaims(server, newEmail)
			maps.Copy(claims, override)

			response := signInWithGoogle(server, newGoogleInput(t, server, claims))

			response.RequireProblem(http.StatusUnauthorized, api.ProblemCodeInvalidIDToken)
		})
	}
}

func TestSignInWithGoogle_RejectsWrongSignature(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	otherKeypair, err := mockoidc.DefaultKeypair()
	require.NoError(t, err)
	idToken, err := otherKeypair.SignJWT(newIDTokenClaims(server, newEmail))
	require.NoError(t, err)

	response := signInWithGoogle(server, api.GoogleSignInInput{IDToken: idToken, Nonce: nonce})

	response.RequireProblem(http.StatusUnauthorized, api.ProblemCodeInvalidIDToken)
}

func TestSignInWithGoogle_RejectsTokenWithoutNonce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	claims := newIDTokenClaims(server, newEmail)
	delete(claims, "nonce")
	input := newGoogleInput(t, server, claims)
	input.Nonce = ""

	signInWithGoogle(server, input).RequireProblem(http.StatusUnauthorized, api.ProblemCodeInvalidIDToken)
}

func TestSignInWithGoogle_AcceptsClientIDOfEachPlatform(t *testing.T) {
	t.Parallel()
	clientIDs := []string{"ios-client", "android-client"}
	server := testserver.New(t, func(settings *config.Config) { settings.Auth.GoogleClientIDs = clientIDs })

	for _, clientID := range clientIDs {
		claims := newIDTokenClaims(server, newEmail)
		claims["aud"] = clientID
		signInWithGoogle(server, newGoogleInput(t, server, claims)).RequireStatus(http.StatusOK)
	}
}
