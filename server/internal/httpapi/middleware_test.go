package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func TestRouter_SendsServerTimeWithEveryResponse(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Clock.Advance(1500 * time.Millisecond)

	for _, path := range []string{"/healthz", "/me", "/unknown"} {
		assert.Equal(t, "2027-01-09T10:00:01.500Z", server.NewAnonymousClient().Get(path).Header.Get("X-Server-Time"))
	}
}

func TestRouter_ForbidsCaching(t *testing.T) {
	t.Parallel()
	response := testserver.New(t).CreateTraveller().Get("/me")

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestRouter_AnswersUnknownRouteWithProblem(t *testing.T) {
	t.Parallel()
	response := testserver.New(t).NewAnonymousClient().Get("/unknown")

	response.RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestRouter_ReportsCauseOfInternalErrorOnlyToLog(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateTraveller()
	require.NoError(t, server.DB.Exec("ALTER TABLE users DROP COLUMN phone").Error)

	problem := user.Get("/me").RequireProblem(http.StatusInternalServerError, api.ProblemCodeInternal)

	assert.Equal(t, "internal error", problem.Detail)
	assert.Contains(t, server.ReadLogs(), "users.phone does not exist")
}

func TestRouter_KeepsSubmittedValuesOutOfLog(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	server.NewAnonymousClient().Post("/auth/signup?search=private", gin.H{"role": "private"}).RequireStatus(http.StatusBadRequest)

	require.Contains(t, server.ReadLogs(), "/auth/signup")
	assert.NotContains(t, server.ReadLogs(), "private")
}
