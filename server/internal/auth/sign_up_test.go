package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func TestSignUp_StartsSessionAtEmailVerification(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	user := createUnverifiedUser(server)

	assert.Equal(t, api.SetupStepVerifyEmail, testserver.Decode[api.User](user.Get("/me")).SetupStep)
}

func TestSignUp_NormalizesEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	input := newSignUpInput()
	input.Email = " Name@Example.COM "

	session := testserver.Decode[api.Session](signUp(server, input))

	assert.Equal(t, "name@example.com", session.User.Email)
}

func TestSignUp_RejectsTakenEmailInAnyCase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	input := newSignUpInput()
	input.Email = strings.ToUpper(server.CreateTraveller().User.Email)

	signUp(server, input).RequireFieldError("email", api.FieldErrorCodeEmailTaken)
}

func TestSignUp_RejectsInvalidEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for _, email := range []string{
		"name", "name@", "name@example", "two words@example.com", "Name <name@example.com>",
		"a@example.com, b@example.com", "name@example.com\r\nBcc: other@example.com",
	} {
		input := newSignUpInput()
		input.Email = email
		signUp(server, input).RequireFieldError("email", api.FieldErrorCodeInvalidEmail)
	}
}

func TestSignUp_RejectsReviewerRole(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	input := newSignUpInput()
	input.Role = api.SignUpRole(api.RoleReviewer)

	signUp(server, input).RequireFieldError("role", api.FieldErrorCodeInvalid)
}

func TestSignUp_CountsMinimumPasswordLengthInCharacters(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	input := newSignUpInput()
	input.Password = strings.Repeat("س", 7)

	fieldError := signUp(server, input).RequireFieldError("password", api.FieldErrorCodeTooShort)

	assert.Equal(t, new(8), fieldError.Limit)
}

func TestSignUp_RejectsPasswordOf37ArabicLetters(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	input := newSignUpInput()
	input.Password = strings.Repeat("س", 37)

	fieldError := signUp(server, input).RequireFieldError("password", api.FieldErrorCodePasswordTooLong)

	assert.Equal(t, new(72), fieldError.Limit)
}

func TestSignUp_StoresPasswordAsBcryptHash(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	createUnverifiedUser(server)

	var user model.User
	require.NoError(t, server.DB.Take(&user).Error)
	assert.Regexp(t, `^\$2a\$\d\d\$.{53}$`, *user.PasswordHash)
}

func TestSignUp_CreatesOneAccountForConcurrentCalls(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	sendSignUp := func() *testserver.Response { return signUp(server, newSignUpInput()) }

	responses := testserver.RunConcurrently(sendSignUp, sendSignUp)

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusBadRequest}, testserver.ListStatuses(responses))
}
