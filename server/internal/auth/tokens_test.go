package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func resignAccessToken(t *testing.T, user *testserver.Client, method jwt.SigningMethod, key any) {
	t.Helper()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(user.AccessToken, claims)
	require.NoError(t, err)
	user.AccessToken, err = jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
}

func TestAuthenticate_RejectsMissingToken(t *testing.T) {
	t.Parallel()
	response := testserver.New(t).NewAnonymousClient().Get("/me")

	response.RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
}

func TestAuthenticate_RejectsExpiredToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, testserver.WithAccessTokenLifetime(15*time.Minute))
	user := server.CreateTraveller()

	server.Clock.Advance(15 * time.Minute)

	user.Get("/me").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
}

func TestAuthenticate_RejectsRefreshToken(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateTraveller()

	user.AccessToken = user.RefreshToken

	user.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestAuthenticate_RejectsTokenSignedWithAnotherSecret(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateTraveller()

	resignAccessToken(t, user, jwt.SigningMethodHS256, []byte("another secret"))

	user.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestAuthenticate_RejectsUnsignedToken(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateTraveller()

	resignAccessToken(t, user, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType)

	user.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestAuthenticate_RejectsDeletedUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateTraveller()

	require.NoError(t, server.DB.Exec("UPDATE users SET deletion_requested_at = now()").Error)

	requireRevoked(server, user)
}

func TestAuthenticate_ReadsCurrentAgencyStatus(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	agent := server.CreateVerifiedAgency()
	require.NoError(t, server.DB.Exec("UPDATE agencies SET status = 'suspended'").Error)

	actor, _, err := server.Auth.Authenticate(t.Context(), agent.AccessToken)

	require.NoError(t, err)
	assert.Equal(t, api.AgencyStatusSuspended, actor.AgencyStatus)
}
