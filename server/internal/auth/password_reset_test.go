package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func sendResetCode(server *testserver.Server, email string) *testserver.Response {
	return server.NewAnonymousClient().Post("/auth/password-reset-code", api.EmailInput{Email: email})
}

func obtainResetCode(server *testserver.Server, email string) string {
	sendResetCode(server, email).RequireStatus(http.StatusNoContent)
	return server.ReadCode(email)
}

func resetPassword(server *testserver.Server, email, code string) *testserver.Response {
	input := api.ResetPasswordInput{Email: email, Code: code, Password: newPassword}
	return server.NewAnonymousClient().Post("/auth/reset-password", input)
}

func completePasswordReset(server *testserver.Server, email string) api.Session {
	return testserver.Decode[api.Session](resetPassword(server, email, obtainResetCode(server, email)))
}

func TestSendPasswordResetCode_SucceedsSilentlyForUnknownEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	sendResetCode(server, "unknown@example.com").RequireStatus(http.StatusNoContent)

	assert.Empty(t, server.ReadEmails("unknown@example.com"))
}

func TestResetPassword_AnswersUnknownEmailLikeWrongCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	email := server.CreateTraveller().User.Email
	wrongCode := getWrongCode(obtainResetCode(server, email))
	server.Clock.Advance(time.Hour)

	resetPassword(server, email, wrongCode).RequireFieldError("code", api.FieldErrorCodeWrongCode)
	resetPassword(server, "unknown@example.com", wrongCode).RequireFieldError("code", api.FieldErrorCodeWrongCode)
}

func TestResetPassword_ReplacesPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	email := server.CreateTraveller().User.Email

	completePasswordReset(server, email)

	signIn(server, email, newPassword).RequireStatus(http.StatusOK)
	signIn(server, email, testserver.Password).RequireStatus(http.StatusUnauthorized)
}

func TestResetPassword_RevokesSessions(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateTraveller()

	completePasswordReset(server, user.User.Email)

	requireRevoked(server, user)
}

func TestResetPassword_ClosesSockets(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateTraveller()
	socket := user.OpenSocket(model.UserRoom(user.User.ID))

	completePasswordReset(server, user.User.Email)

	socket.WaitForClose()
}

func TestResetPassword_VerifiesEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createUnverifiedUser(server)

	session := completePasswordReset(server, newEmail)

	assert.Equal(t, api.SetupStepProfile, session.User.SetupStep)
}

func TestResetPassword_AcceptsCodeOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	email := server.CreateTraveller().User.Email
	code := obtainResetCode(server, email)
	sendReset := func() *testserver.Response { return resetPassword(server, email, code) }

	responses := testserver.RunConcurrently(sendReset, sendReset)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusBadRequest}, testserver.ListStatuses(responses))
}

func TestResetPassword_RejectsVerificationCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createUnverifiedUser(server)

	resetPassword(server, newEmail, server.ReadCode(newEmail)).RequireFieldError("code", api.FieldErrorCodeWrongCode)
}

func TestResetPassword_RejectsCodeOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := obtainResetCode(server, server.CreateTraveller().User.Email)

	response := resetPassword(server, server.CreateTraveller().User.Email, code)

	response.RequireFieldError("code", api.FieldErrorCodeWrongCode)
}

func TestResetPassword_KeepsCodeWhenPasswordIsInvalid(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	email := server.CreateTraveller().User.Email
	input := api.ResetPasswordInput{Email: email, Code: obtainResetCode(server, email), Password: "short"}

	server.NewAnonymousClient().Post("/auth/reset-password", input).RequireFieldError("password", api.FieldErrorCodeTooShort)

	resetPassword(server, email, input.Code).RequireStatus(http.StatusOK)
}
