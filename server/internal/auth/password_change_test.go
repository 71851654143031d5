package auth_test

import (
	"net/http"
	"testing"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func changePassword(user *testserver.Client, currentPassword string) *testserver.Response {
	return user.Put("/me/password", api.ChangePasswordInput{CurrentPassword: &currentPassword, NewPassword: newPassword})
}

func TestChangePassword_ReplacesPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateTraveller()

	changePassword(user, testserver.Password).RequireStatus(http.StatusOK)

	signIn(server, user.User.Email, newPassword).RequireStatus(http.StatusOK)
	signIn(server, user.User.Email, testserver.Password).RequireStatus(http.StatusUnauthorized)
}

func TestChangePassword_ReturnsValidSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	session := testserver.Decode[api.Session](changePassword(server.CreateTraveller(), testserver.Password))

	server.NewClient(session).Get("/me").RequireStatus(http.StatusOK)
	refreshSession(server, session.RefreshToken).RequireStatus(http.StatusOK)
}

func TestChangePassword_RevokesOtherSessions(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateTraveller()
	otherDevice := server.SignIn(user.User.Email)

	changePassword(user, testserver.Password).RequireStatus(http.StatusOK)

	requireRevoked(server, otherDevice)
}

func TestChangePassword_RejectsWrongCurrentPassword(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateTraveller()

	changePassword(user, "wrong password").RequireFieldError("currentPassword", api.FieldErrorCodeWrongPassword)
}

func TestChangePassword_RequiresCurrentPassword(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateTraveller()

	response := user.Put("/me/password", api.ChangePasswordInput{NewPassword: newPassword})

	response.RequireFieldError("currentPassword", api.FieldErrorCodeRequired)
}

func TestChangePassword_SetsFirstPasswordOfGoogleAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := createGoogleUser(t, server)

	user.Put("/me/password", api.ChangePasswordInput{NewPassword: newPassword}).RequireStatus(http.StatusOK)

	signIn(server, user.User.Email, newPassword).RequireStatus(http.StatusOK)
}
