package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/config"
	"safarsouq/server/internal/testserver"
)

func failSignIns(server *testserver.Server, email string, attemptCount uint32) {
	for range attemptCount {
		signIn(server, email, "wrong password").RequireStatus(http.StatusUnauthorized)
	}
}

func withOneAttemptPerAccount(settings *config.Config) {
	settings.RateLimit.PerAccount = 1
}

func TestSignIn_RefusesCorrectPasswordPastAccountLimit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	email := server.CreateTraveller().User.Email
	failSignIns(server, email, 10)

	problem := signIn(server, email, testserver.Password).RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)

	assert.Equal(t, new(10), problem.Limit)
}

func TestSignIn_LimitsEachAccountSeparately(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	email := server.CreateTraveller().User.Email

	failSignIns(server, "other@example.com", server.Config.RateLimit.PerAccount)

	signIn(server, email, testserver.Password).RequireStatus(http.StatusOK)
}

func TestSignIn_DoesNotCountSuccessfulAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, withOneAttemptPerAccount)
	email := server.CreateTraveller().User.Email
	signIn(server, email, testserver.Password).RequireStatus(http.StatusOK)

	signIn(server, email, testserver.Password).RequireStatus(http.StatusOK)
}

func TestResetPassword_ClearsSignInLimit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	email := server.CreateTraveller().User.Email
	failSignIns(server, email, server.Config.RateLimit.PerAccount)

	completePasswordReset(server, email)

	signIn(server, email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetPassword_LimitsAttemptsPerAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, withOneAttemptPerAccount)
	resetPassword(server, newEmail, "123456").RequireStatus(http.StatusBadRequest)

	resetPassword(server, newEmail, "123456").RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
}

func TestSendPasswordResetCode_LimitsEmailsPerAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, withOneAttemptPerAccount)
	sendResetCode(server, newEmail).RequireStatus(http.StatusNoContent)

	sendResetCode(server, newEmail).RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
}
