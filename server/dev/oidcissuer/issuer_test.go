package oidcissuer_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"testing"

	"github.com/oauth2-proxy/mockoidc"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/dev/oidcissuer"
	"safarsouq/server/internal/testserver"
)

const (
	nonce        = "nonce-of-this-sign-in"
	codeVerifier = "code-verifier-with-at-least-43-characters-in-total"
)

// submitSignInPage posts form as the browser does, and returns the query of the redirect to the app.
func submitSignInPage(t *testing.T, server *testserver.Server, form url.Values) url.Values {
	t.Helper()
	codeChallenge, err := mockoidc.GenerateCodeChallenge("S256", codeVerifier)
	require.NoError(t, err)
	query := url.Values{
		"client_id":             {oidcissuer.ClientID},
		"redirect_uri":          {"com.safarsouq.app:/oauth2redirect"},
		"response_type":         {"code"},
		"scope":                 {"openid email"},
		"state":                 {"state"},
		"nonce":                 {nonce},
		"code_challenge":        {codeChallenge},
		"code_challenge_method": {"S256"},
	}
	browser := http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}
	response, err := browser.PostForm(server.Issuer.IdentityProvider().Issuer+"/authorize?"+query.Encode(), form)
	require.NoError(t, err)
	defer response.Body.Close()
	location, err := response.Location()
	require.NoError(t, err)
	return location.Query()
}

type tokenResponse struct {
	IDToken string `json:"id_token"`
	Error   string `json:"error"`
}

func exchangeCode(t *testing.T, server *testserver.Server, code, verifier string) tokenResponse {
	t.Helper()
	response, err := http.PostForm(server.Issuer.IdentityProvider().Issuer+"/token", url.Values{
		"client_id":     {oidcissuer.ClientID},
		"grant_type":    {"authorization_code"},
		"code":          {code},
		"code_verifier": {verifier},
	})
	require.NoError(t, err)
	defer response.Body.Close()
	var tokens tokenResponse
	require.NoError(t, json.NewDecoder(response.Body).Decode(&tokens))
	return tokens
}

func TestCodeFlow_GivesIDTokenThatServerAccepts(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	redirectQuery := submitSignInPage(t, server, url.Values{"email": {"name@example.com"}})
	tokens := exchangeCode(t, server, redirectQuery.Get("code"), codeVerifier)
	input := api.GoogleSignInInput{IDToken: tokens.IDToken, Nonce: nonce, Role: new(api.SignUpRoleTraveller)}

	session := testserver.Decode[api.Session](server.NewAnonymousClient().Post("/auth/google", input))

	assert.Equal(t, "name@example.com", session.User.Email)
}

func TestCodeFlow_RejectsWrongCodeVerifier(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	redirectQuery := submitSignInPage(t, server, url.Values{"email": {"name@example.com"}})

	tokens := exchangeCode(t, server, redirectQuery.Get("code"), "another verifier")

	assert.Equal(t, tokenResponse{Error: "invalid_grant"}, tokens)
}

func TestCodeFlow_GivesNoCodeWhenCancelled(t *testing.T) {
	t.Parallel()
	redirectQuery := submitSignInPage(t, testserver.New(t), url.Values{"action": {"cancel"}})

	assert.Equal(t, url.Values{"error": {"access_denied"}, "state": {"state"}}, redirectQuery)
}
