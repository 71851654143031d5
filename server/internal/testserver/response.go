package testserver

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
)

var getSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus fails the test unless the response has status.
func (r *Response) RequireStatus(status int) {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %s", r.Body)
}

// RequireProblem fails the test unless the response is a problem with status and code.
func (r *Response) RequireProblem(status int, code api.ProblemCode) api.Problem {
	r.t.Helper()
	r.RequireStatus(status)
	var problem api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &problem))
	require.Equal(r.t, code, problem.Code, "body: %s", r.Body)
	return problem
}

// RequireFieldError fails the test unless the response is a 400 that has code on field.
func (r *Response) RequireFieldError(field string, code api.FieldErrorCode) api.FieldError {
	r.t.Helper()
	problem := r.RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidInput)
	require.NotNil(r.t, problem.Errors, "body: %s", r.Body)
	for _, fieldError := range *problem.Errors {
		if fieldError.Field == field && fieldError.Code == code {
			return fieldError
		}
	}
	r.t.Fatalf("expected error %s on field %s, found %s", code, field, r.Body)
	return api.FieldError{}
}

func (r *Response) assertMatchesSpec(request *http.Request) {
	r.t.Helper()
	specRouter, err := getSpecRouter()
	require.NoError(r.t, err)
	route, _, err := specRouter.FindRoute(request)
	if err != nil {
		assert.Equal(r.t, http.StatusNotFound, r.Status, "%s %s is not in openapi.yaml", request.Method, request.URL.Path)
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: !strings.Contains(r.Header.Get("Content-Type"), "json")},
	}
	err = openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body))
	assert.NoError(r.t, err, "response of %s %s", request.Method, request.URL.Path)
}
