package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/config"
	"safarsouq/server/internal/testserver"
)

func withOneAttemptPerAddress(settings *config.Config) {
	settings.RateLimit.PerAddress = 1
}

// sendLimitedCall uses a new account each time, so that only the address limit applies.
func sendLimitedCall(server *testserver.Server, forwardedFor string) *testserver.Response {
	client := server.NewAnonymousClient().WithHeader("X-Forwarded-For", forwardedFor)
	return client.Post("/auth/password-reset-code", api.EmailInput{Email: uuid.NewString() + "@example.com"})
}

func TestLimitAddress_RefusesWithRetryAfter(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, withOneAttemptPerAddress)
	sendLimitedCall(server, "").RequireStatus(http.StatusNoContent)

	response := sendLimitedCall(server, "")

	response.RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
	assert.Regexp(t, `^[1-9]\d{0,2}$`, response.Header.Get("Retry-After"))
}

func TestLimitAddress_IgnoresForwardedHeaderOfUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, withOneAttemptPerAddress)
	sendLimitedCall(server, "192.0.2.1").RequireStatus(http.StatusNoContent)

	sendLimitedCall(server, "192.0.2.2").RequireStatus(http.StatusTooManyRequests)
}

func TestLimitAddress_CountsClientsOfTrustedProxySeparately(t *testing.T) {
	t.Parallel()
	withTrustedLoopback := func(settings *config.Config) { settings.TrustedProxies = []string{"127.0.0.1"} }
	server := testserver.New(t, withOneAttemptPerAddress, withTrustedLoopback)
	sendLimitedCall(server, "192.0.2.1").RequireStatus(http.StatusNoContent)

	sendLimitedCall(server, "192.0.2.2").RequireStatus(http.StatusNoContent)
}

func TestLimitAddress_DoesNotLimitRefresh(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, withOneAttemptPerAddress)
	user := server.CreateTraveller()
	sendLimitedCall(server, "").RequireStatus(http.StatusNoContent)

	user.Post("/auth/refresh", api.RefreshTokenInput{RefreshToken: user.RefreshToken}).RequireStatus(http.StatusOK)
}
