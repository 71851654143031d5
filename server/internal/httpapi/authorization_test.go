package httpapi_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

// codesAfterAuthorization refuse a call for its content or for the resource's state, which an
// earlier allowed caller may have changed.
var codesAfterAuthorization = []api.ProblemCode{
	api.ProblemCodeInvalidInput, api.ProblemCodeInvalidIDToken, api.ProblemCodeAgencyExists,
	api.ProblemCodeAlreadyMember, api.ProblemCodeOfferExists, api.ProblemCodeInvalidTransition,
}

func assertAuthorized(t *testing.T, response *testserver.Response, name caller) {
	t.Helper()
	if response.Status >= http.StatusBadRequest {
		var problem api.Problem
		require.NoError(t, json.Unmarshal(response.Body, &problem))
		assert.Contains(t, codesAfterAuthorization, problem.Code, "%s: %s", name, response.Body)
	}
}

func TestAuthorizationTable_CoversEveryRoute(t *testing.T) {
	t.Parallel()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	specRoutes := http.NewServeMux()
	var expected, actual []string
	for path, pathItem := range spec.Paths.Map() {
		for method := range pathItem.Operations() {
			specRoutes.Handle(method+" "+path, http.NotFoundHandler())
			expected = append(expected, method+" "+path)
		}
	}

	for route := range allowedCallersByRoute {
		method, path, _ := strings.Cut(route, " ")
		_, specRoute := specRoutes.Handler(&http.Request{Method: method, URL: &url.URL{Path: path}})
		actual = append(actual, specRoute)
	}

	assert.ElementsMatch(t, expected, actual)
}

func TestRoutes_AdmitOnlyAllowedCallers(t *testing.T) {
	t.Parallel()
	for route, allowedCallers := range allowedCallersByRoute {
		t.Run(route, func(t *testing.T) {
			t.Parallel()
			fixture := createAuthorizationFixture(t)
			for _, name := range allCallers {
				expected := http.StatusForbidden
				if name == anonymous {
					expected = http.StatusUnauthorized
				}
				if !slices.Contains(allowedCallers, name) {
					assert.Equal(t, expected, fixture.callRoute(route, name).Status, name)
				}
			}
			// The allowed callers come last, because their calls can change or delete the resource.
			for _, name := range allowedCallers {
				assertAuthorized(t, fixture.callRoute(route, name), name)
			}
		})
	}
}

func TestRooms_AdmitOnlyAllowedCallers(t *testing.T) {
	t.Parallel()
	fixture := createAuthorizationFixture(t)
	for room, expected := range allowedCallersByRoom {
		var subscribed []caller
		for _, name := range signedInUsers {
			if fixture.clients[name].OpenSocket().Subscribe(fixture.insertIDs(room)).Type == api.RealtimeReplyTypeSubscribed {
				subscribed = append(subscribed, name)
			}
		}

		assert.ElementsMatch(t, expected, subscribed, room)
	}
}

func TestRooms_RefuseAnonymousSocket(t *testing.T) {
	t.Parallel()
	fixture := createAuthorizationFixture(t)
	for room := range allowedCallersByRoom {
		reply := fixture.clients[anonymous].DialSocket().Subscribe(fixture.insertIDs(room))

		assert.Equal(t, new(api.RealtimeErrorCodeUnauthenticated), reply.Code, room)
	}
}
