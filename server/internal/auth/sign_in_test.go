package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func TestSignIn_IgnoresCaseAndSpacesOfEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := createUnverifiedUser(server)

	session := testserver.Decode[api.Session](signIn(server, " Name@Example.COM ", testserver.Password))

	assert.Equal(t, user.User.ID, session.User.ID)
}

func TestSignIn_RejectsWrongPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response := signIn(server, server.CreateTraveller().User.Email, "wrong password")

	response.RequireProblem(http.StatusUnauthorized, api.ProblemCodeInvalidCredentials)
}

func TestSignIn_AnswersUnknownEmailLikeWrongPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	expected := signIn(server, server.CreateTraveller().User.Email, "wrong password")

	actual := signIn(server, "unknown@example.com", "wrong password")

	assert.JSONEq(t, string(expected.Body), string(actual.Body))
}

func TestSignIn_RejectsPasswordThatMatchesOnlyInItsFirst72Bytes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	input := newSignUpInput()
	input.Password = strings.Repeat("س", 36)
	signUp(server, input).RequireStatus(http.StatusCreated)

	response := signIn(server, input.Email, input.Password+"س")

	response.RequireProblem(http.StatusUnauthorized, api.ProblemCodeInvalidCredentials)
}
