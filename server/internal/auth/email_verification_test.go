package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func verifyEmail(user *testserver.Client, code string) *testserver.Response {
	return user.Post("/auth/verify-email", api.VerifyEmailInput{Code: code})
}

func submitWrongCodes(user *testserver.Client, correctCode string, attemptCount int) {
	for range attemptCount {
		verifyEmail(user, getWrongCode(correctCode)).RequireFieldError("code", api.FieldErrorCodeWrongCode)
	}
}

func TestVerifyEmail_AdvancesToProfileSetup(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := createUnverifiedUser(server)

	verifiedUser := testserver.Decode[api.User](verifyEmail(user, server.ReadCode(newEmail)))

	assert.Equal(t, api.SetupStepProfile, verifiedUser.SetupStep)
}

func TestVerifyEmail_AcceptsArabicIndicDigits(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := createUnverifiedUser(server)
	code := strings.Map(func(digit rune) rune { return digit - '0' + '٠' }, server.ReadCode(newEmail))

	verifyEmail(user, code).RequireStatus(http.StatusOK)
}

func TestVerifyEmail_AcceptsRetryAfterLostResponse(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := createUnverifiedUser(server)
	code := server.ReadCode(newEmail)
	verifyEmail(user, code).RequireStatus(http.StatusOK)

	verifyEmail(user, code).RequireStatus(http.StatusOK)
}

func TestVerifyEmail_AcceptsFifthAttempt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := createUnverifiedUser(server)
	code := server.ReadCode(newEmail)
	submitWrongCodes(user, code, 4)

	verifyEmail(user, code).RequireStatus(http.StatusOK)
}

func TestVerifyEmail_RejectsSixthAttempt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := createUnverifiedUser(server)
	code := server.ReadCode(newEmail)
	submitWrongCodes(user, code, 5)

	verifyEmail(user, code).RequireFieldError("code", api.FieldErrorCodeCodeExpired)
}

func TestVerifyEmail_RejectsCodeAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := createUnverifiedUser(server)

	server.Clock.Advance(15 * time.Minute)

	verifyEmail(user, server.ReadCode(newEmail)).RequireFieldError("code", api.FieldErrorCodeCodeExpired)
}

func TestSendVerificationCode_ReplacesExhaustedCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := createUnverifiedUser(server)
	submitWrongCodes(user, server.ReadCode(newEmail), 5)

	user.Post("/auth/verification-code", nil).RequireStatus(http.StatusNoContent)

	verifyEmail(user, server.ReadCode(newEmail)).RequireStatus(http.StatusOK)
}

func TestSendVerificationCode_SendsNothingToVerifiedAddress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateTraveller()

	user.Post("/auth/verification-code", nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, server.ReadEmails(user.User.Email))
}

func TestSignUp_EmailsCodeInUserLanguage(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	input := newSignUpInput()
	input.Locale = new(api.LocaleAr)

	signUp(server, input).RequireStatus(http.StatusCreated)

	assert.Equal(t, "رمز التحقق من سفر سوق", server.ReadEmails(input.Email)[0].Subject)
}

func TestSignUp_StoresCodeHashed(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	createUnverifiedUser(server)

	var storedCode string
	require.NoError(t, server.DB.Raw("SELECT code_hash FROM email_codes").Row().Scan(&storedCode))
	assert.NotContains(t, storedCode, server.ReadCode(newEmail))
}
