package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func rotateToken(server *testserver.Server, refreshToken string) string {
	return testserver.Decode[api.Session](refreshSession(server, refreshToken)).RefreshToken
}

func signOut(server *testserver.Server, refreshToken string) {
	input := api.RefreshTokenInput{RefreshToken: refreshToken}
	server.NewAnonymousClient().Post("/auth/logout", input).RequireStatus(http.StatusNoContent)
}

func requireRevoked(server *testserver.Server, user *testserver.Client) {
	user.Get("/me").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
	refreshSession(server, user.RefreshToken).RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
}

func TestRefreshSession_ReplacesExpiredAccessToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, testserver.WithAccessTokenLifetime(time.Minute))
	user := server.CreateTraveller()
	server.Clock.Advance(time.Hour)

	session := testserver.Decode[api.Session](refreshSession(server, user.RefreshToken))

	server.NewClient(session).Get("/me").RequireStatus(http.StatusOK)
}

func TestRefreshSession_RotatesRefreshToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	firstToken := server.CreateTraveller().RefreshToken

	assert.NotEqual(t, firstToken, rotateToken(server, firstToken))
}

func TestRefreshSession_AcceptsRetryLongAfterLostResponse(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	firstToken := server.CreateTraveller().RefreshToken
	rotateToken(server, firstToken)
	server.Clock.Advance(24 * time.Hour)

	retriedToken := rotateToken(server, firstToken)

	refreshSession(server, retriedToken).RequireStatus(http.StatusOK)
}

func TestRefreshSession_GivesFiveConcurrentCallsOneToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	firstToken := server.CreateTraveller().RefreshToken
	sendRefresh := func() *testserver.Response { return refreshSession(server, firstToken) }

	responses := testserver.RunConcurrently(sendRefresh, sendRefresh, sendRefresh, sendRefresh, sendRefresh)

	distinctTokens := map[string]bool{}
	for _, response := range responses {
		distinctTokens[testserver.Decode[api.Session](response).RefreshToken] = true
	}
	assert.Len(t, distinctTokens, 1)
}

func TestRefreshSession_RevokesFamilyOnReuse(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	firstToken := server.CreateTraveller().RefreshToken
	thirdToken := rotateToken(server, rotateToken(server, firstToken))

	refreshSession(server, firstToken).RequireStatus(http.StatusUnauthorized)

	refreshSession(server, thirdToken).RequireStatus(http.StatusUnauthorized)
}

func TestRefreshSession_RevokesFamilyWhenTwoHoldersContinue(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	sharedToken := server.CreateTraveller().RefreshToken
	firstHolderToken := rotateToken(server, sharedToken)
	server.Clock.Advance(time.Minute)
	secondHolderToken := rotateToken(server, sharedToken)

	refreshSession(server, firstHolderToken).RequireStatus(http.StatusUnauthorized)

	refreshSession(server, secondHolderToken).RequireStatus(http.StatusUnauthorized)
}

func TestRefreshSession_RejectsTokenUnusedFor90Days(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateTraveller()

	server.Clock.Advance(90 * 24 * time.Hour)

	refreshSession(server, user.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestRefreshSession_RejectsAccessToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	refreshSession(server, server.CreateTraveller().AccessToken).RequireStatus(http.StatusUnauthorized)
}

func TestSignOut_RevokesRefreshToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateTraveller()

	signOut(server, user.RefreshToken)

	refreshSession(server, user.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestSignOut_KeepsOtherSessions(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateTraveller()
	otherDevice := server.SignIn(user.User.Email)

	signOut(server, user.RefreshToken)

	refreshSession(server, otherDevice.RefreshToken).RequireStatus(http.StatusOK)
}

func TestDeleteExpiredSessions_KeepsOnlyUnexpiredSessions(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateTraveller()
	server.Clock.Advance(90 * 24 * time.Hour)
	recentUser := server.CreateTraveller()

	server.RunJobs()

	var userIDs []uuid.UUID
	require.NoError(t, server.DB.Table("sessions").Pluck("user_id", &userIDs).Error)
	assert.Equal(t, []uuid.UUID{recentUser.User.ID}, userIDs)
}
