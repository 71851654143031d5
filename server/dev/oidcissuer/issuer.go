// Package oidcissuer stands in for Google. It adds to mockoidc what a phone's sign-in needs: a
// client without a secret, a sign-in page, and endpoints on whichever host the client used.
package oidcissuer

import (
	"crypto/rand"
	"crypto/rsa"
	_ "embed"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/golang-jwt/jwt/v5"
	"github.com/oauth2-proxy/mockoidc"

	"safarsouq/server/internal/auth"
)

// ClientID is the only client of the issuer.
const ClientID = "safarsouq-dev"

const basePath = "/dev/oidc"

var (
	//go:embed sign_in.html
	signInPage []byte

	// Generating a key is slow, so the issuers of one process share one.
	getSigningKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })
)

// Issuer is an OpenID Connect issuer that signs in any email address.
type Issuer struct {
	url string
	// mutex guards provider, whose session store has no lock.
	mutex    sync.Mutex
	provider *mockoidc.MockOIDC
}

// New returns an issuer whose routes the server at serverURL must serve.
func New(serverURL string) (*Issuer, error) {
	key, err := getSigningKey()
	if err != nil {
		return nil, fmt.Errorf("generate signing key: %w", err)
	}
	provider, err := mockoidc.NewServer(key)
	if err != nil {
		return nil, fmt.Errorf("create OIDC issuer: %w", err)
	}
	provider.ClientID = ClientID
	return &Issuer{url: serverURL + basePath, provider: provider}, nil
}

// IdentityProvider returns what the server needs to verify this issuer's ID tokens.
func (i *Issuer) IdentityProvider() auth.IdentityProvider {
	return auth.IdentityProvider{Issuer: i.url, KeysURL: i.url + "/keys"}
}

// SignIDToken signs arbitrary claims with the issuer's key.
func (i *Issuer) SignIDToken(claims jwt.Claims) (string, error) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return i.provider.Keypair.SignJWT(claims)
}

// RegisterRoutes adds the issuer's endpoints under /dev/oidc.
func (i *Issuer) RegisterRoutes(router gin.IRouter) {
	routes := router.Group(basePath, i.serializeRequests)
	routes.GET("/.well-known/openid-configuration", i.serveDiscovery)
	routes.GET("/keys", gin.WrapF(i.provider.JWKS))
	routes.GET("/authorize", serveSignInPage)
	routes.POST("/authorize", i.completeSignIn)
	routes.POST("/token", i.exchangeCode)
}

func (i *Issuer) serializeRequests(c *gin.Context) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	c.Next()
}

func (i *Issuer) serveDiscovery(c *gin.Context) {
	baseURL := "http://" + c.Request.Host + basePath
	c.JSON(http.StatusOK, gin.H{
		"issuer":                                i.url,
		"authorization_endpoint":                baseURL + "/authorize",
		"token_endpoint":                        baseURL + "/token",
		"jwks_uri":                              baseURL + "/keys",
		"response_types_supported":              mockoidc.ResponseTypesSupported,
		"subject_types_supported":               mockoidc.SubjectTypesSupported,
		"id_token_signing_alg_values_supported": mockoidc.IDTokenSigningAlgValuesSupported,
		"code_challenge_methods_supported":      i.provider.CodeChallengeMethodsSupported,
	})
}

func serveSignInPage(c *gin.Context) {
	c.Data(http.StatusOK, gin.MIMEHTML, signInPage)
}

func (i *Issuer) completeSignIn(c *gin.Context) {
	if c.PostForm("action") == "cancel" {
		redirectWithAccessDenied(c)
		return
	}
	email := strings.ToLower(c.PostForm("email"))
	i.provider.QueueUser(user{MockUser: &mockoidc.MockUser{Subject: email, Email: email, EmailVerified: true}, issuerURL: i.url})
	i.provider.Authorize(c.Writer, c.Request)
}

func redirectWithAccessDenied(c *gin.Context) {
	query := url.Values{"error": {"access_denied"}, "state": {c.Query("state")}}
	c.Redirect(http.StatusFound, c.Query("redirect_uri")+"?"+query.Encode())
}

// exchangeCode supplies the client_secret that mockoidc requires and a phone client lacks.
func (i *Issuer) exchangeCode(c *gin.Context) {
	c.Request.URL.RawQuery = url.Values{"client_secret": {i.provider.ClientSecret}}.Encode()
	i.provider.Token(c.Writer, c.Request)
}

// user sets the iss claim, which mockoidc fills only when it runs its own listener.
type user struct {
	*mockoidc.MockUser
	issuerURL string
}

func (u user) Claims(scopes []string, claims *mockoidc.IDTokenClaims) (jwt.Claims, error) {
	claims.Issuer = u.issuerURL
	return u.MockUser.Claims(scopes, claims)
}
