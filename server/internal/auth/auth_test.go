package auth_test

import (
	"testing"

	"go.uber.org/goleak"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

const (
	newEmail    = "name@example.com"
	newPassword = "a different password"
)

func newSignUpInput() api.SignUpInput {
	return api.SignUpInput{Email: newEmail, Password: testserver.Password, Role: api.SignUpRoleTraveller}
}

func signUp(server *testserver.Server, input api.SignUpInput) *testserver.Response {
	return server.NewAnonymousClient().Post("/auth/signup", input)
}

// createUnverifiedUser signs up as newEmail.
func createUnverifiedUser(server *testserver.Server) *testserver.Client {
	return server.NewClient(testserver.Decode[api.Session](signUp(server, newSignUpInput())))
}

func signIn(server *testserver.Server, email, password string) *testserver.Response {
	return server.NewAnonymousClient().Post("/auth/login", api.SignInInput{Email: email, Password: password})
}

func refreshSession(server *testserver.Server, refreshToken string) *testserver.Response {
	return server.NewAnonymousClient().Post("/auth/refresh", api.RefreshTokenInput{RefreshToken: refreshToken})
}

// getWrongCode returns a 6-digit code other than code.
func getWrongCode(code string) string {
	if code == "000000" {
		return "111111"
	}
	return "000000"
}

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}
