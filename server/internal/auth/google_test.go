package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

// createGoogleUser signs in with Google as newEmail.
func createGoogleUser(t *testing.T, server *testserver.Server) *testserver.Client {
	t.Helper()
	response := signInWithGoogle(server, newGoogleInput(t, server, newIDTokenClaims(server, newEmail)))
	return server.NewClient(testserver.Decode[api.Session](response))
}

func TestSignInWithGoogle_AsksNewUserForRole(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	input := newGoogleInput(t, server, newIDTokenClaims(server, newEmail))
	input.Role = nil

	signInWithGoogle(server, input).RequireProblem(http.StatusConflict, api.ProblemCodeRoleRequired)
}

func TestSignInWithGoogle_SkipsEmailVerification(t *testing.T) {
	t.Parallel()
	user := createGoogleUser(t, testserver.New(t))

	assert.Equal(t, api.SetupStepProfile, user.User.SetupStep)
}

func TestSignInWithGoogle_FindsUserBySubjectAfterEmailChanges(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := createGoogleUser(t, server)

	response := signInWithGoogle(server, newGoogleInput(t, server, newIDTokenClaims(server, "renamed@example.com")))

	assert.Equal(t, user.User.ID, testserver.Decode[api.Session](response).User.ID)
}

func TestSignInWithGoogle_RequiresProofFromAnotherSubjectWithSameEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	claims := newIDTokenClaims(server, createGoogleUser(t, server).User.Email)
	claims["sub"] = "another-subject"

	response := signInWithGoogle(server, newGoogleInput(t, server, claims))

	response.RequireProblem(http.StatusConflict, api.ProblemCodeLinkRequired)
}

func TestSignInWithGoogle_RequiresProofForVerifiedAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	input := newGoogleInput(t, server, newIDTokenClaims(server, server.CreateTraveller().User.Email))

	signInWithGoogle(server, input).RequireProblem(http.StatusConflict, api.ProblemCodeLinkRequired)
}

func TestSignInWithGoogle_LinksVerifiedAccountWithPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateTraveller().User
	input := newGoogleInput(t, server, newIDTokenClaims(server, user.Email))
	linkInput := input
	linkInput.Password = new(testserver.Password)

	signInWithGoogle(server, linkInput).RequireStatus(http.StatusOK)

	assert.Equal(t, user, testserver.Decode[api.Session](signInWithGoogle(server, input)).User)
}

func TestSignInWithGoogle_LinksVerifiedAccountWithEmailedCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateTraveller().User
	input := newGoogleInput(t, server, newIDTokenClaims(server, user.Email))
	server.NewAnonymousClient().Post("/auth/google/link-code", input).RequireStatus(http.StatusNoContent)
	linkInput := input
	linkInput.Code = new(server.ReadCode(user.Email))

	signInWithGoogle(server, linkInput).RequireStatus(http.StatusOK)

	assert.Equal(t, user, testserver.Decode[api.Session](signInWithGoogle(server, input)).User)
}

func TestSignInWithGoogle_RefusesLinkWithWrongPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	input := newGoogleInput(t, server, newIDTokenClaims(server, server.CreateTraveller().User.Email))
	input.Password = new("wrong password")

	signInWithGoogle(server, input).RequireFieldError("password", api.FieldErrorCodeWrongPassword)
}

func TestSignInWithGoogle_RefusesLinkWithWrongCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	input := newGoogleInput(t, server, newIDTokenClaims(server, server.CreateTraveller().User.Email))
	input.Code = new("123456")

	signInWithGoogle(server, input).RequireFieldError("code", api.FieldErrorCodeWrongCode)
}

func TestSignInWithGoogle_DisablesPasswordOfUnverifiedSignUp(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createUnverifiedUser(server)

	createGoogleUser(t, server)

	signIn(server, newEmail, testserver.Password).RequireStatus(http.StatusUnauthorized)
}

func TestSignInWithGoogle_RevokesSessionOfUnverifiedSignUp(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	unverifiedUser := createUnverifiedUser(server)

	createGoogleUser(t, server)

	requireRevoked(server, unverifiedUser)
}

func TestSignInWithGoogle_DiscardsRoleAndProfileOfUnverifiedSignUp(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	profile := api.ProfileInput{Name: "Someone Else", GivenName: "Someone", Country: "GB"}
	createUnverifiedUser(server).Put("/me/profile", profile).RequireStatus(http.StatusOK)

	user := createGoogleUser(t, server).User

	assert.Equal(t, api.RoleAgent, user.Role)
	assert.Empty(t, user.Name)
}
