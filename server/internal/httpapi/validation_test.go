package httpapi_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"runtime"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func TestValidateRequest_ReportsEveryMissingField(t *testing.T) {
	t.Parallel()
	response := testserver.New(t).NewAnonymousClient().Post("/auth/signup", gin.H{})

	for _, field := range []string{"email", "password", "role"} {
		response.RequireFieldError(field, api.FieldErrorCodeRequired)
	}
}

func TestValidateRequest_NamesNestedFieldByPath(t *testing.T) {
	t.Parallel()
	agent := testserver.New(t).CreateVerifiedAgency()

	response := agent.Post("/offers", gin.H{"segments": []gin.H{{"from": "LHR"}, {"from": "London"}}})

	response.RequireFieldError("segments.1.from", api.FieldErrorCodeInvalid)
}

func TestValidateRequest_NamesExceededLimit(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateTraveller()
	bookingPath := "/bookings/" + uuid.NewString()
	longText := strings.Repeat("س", 4001)

	for _, testCase := range []struct {
		method, path, field string
		value               any
		code                api.FieldErrorCode
		limit               int
	}{
		{http.MethodPost, "/requests", "note", longText, api.FieldErrorCodeTooLong, 4000},
		{http.MethodPost, "/requests", "adults", 0, api.FieldErrorCodeTooSmall, 1},
		{http.MethodPost, "/requests", "adults", 10, api.FieldErrorCodeTooLarge, 9},
		{http.MethodPost, "/offers", "changeTerms", longText, api.FieldErrorCodeTooLong, 4000},
		{http.MethodPost, "/offers", "segments", make([]api.SegmentInput, 13), api.FieldErrorCodeTooMany, 12},
		{http.MethodPost, "/offers", "inclusions", make([]string, 21), api.FieldErrorCodeTooMany, 20},
		{http.MethodPost, "/offers", "exclusions", make([]string, 21), api.FieldErrorCodeTooMany, 20},
		{http.MethodPost, bookingPath + "/messages", "text", longText, api.FieldErrorCodeTooLong, 4000},
		{http.MethodPut, bookingPath + "/payment-instructions", "paymentInstructions", longText, api.FieldErrorCodeTooLong, 4000},
	} {
		response := user.SendJSON(testCase.method, testCase.path, gin.H{testCase.field: testCase.value})
		assert.Equal(t, &testCase.limit, response.RequireFieldError(testCase.field, testCase.code).Limit)
	}
}

func TestValidateRequest_RejectsPageSizeOver100(t *testing.T) {
	t.Parallel()
	response := testserver.New(t).CreateTraveller().Get("/requests?limit=101")

	assert.Equal(t, new(100), response.RequireFieldError("limit", api.FieldErrorCodeTooLarge).Limit)
}

func TestValidateRequest_ReportsOnlyFirstErrorOfLargeBody(t *testing.T) {
	t.Parallel()
	agent := testserver.New(t).CreateVerifiedAgency()

	response := agent.Post("/offers/preview", gin.H{"segments": make([]struct{}, 80_000)})

	expected := []api.FieldError{{Field: "segments", Code: api.FieldErrorCodeTooMany, Limit: new(12)}}
	assert.Equal(t, &expected, response.RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidInput).Errors)
}

// This test is not parallel, because it reads the allocations of the whole process.
func TestValidateRequest_BoundsMemoryForThousandsOfErrors(t *testing.T) {
	agent := testserver.New(t).CreateVerifiedAgency()
	var before, after runtime.MemStats

	runtime.ReadMemStats(&before)
	agent.Post("/offers", gin.H{"segments": make([]struct{}, 5400)}).RequireStatus(http.StatusBadRequest)
	runtime.ReadMemStats(&after)

	assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(64<<20))
}

func TestValidateRequest_RejectsBodyOver256KB(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewAnonymousClient()

	response := client.Post("/auth/login", gin.H{"email": strings.Repeat("a", 256*1024)})

	assert.Equal(t, new(256*1024), response.RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodeBodyTooLarge).Limit)
}

func TestValidateRequest_StopsReadingAtBodyLimit(t *testing.T) {
	t.Parallel()
	body := bytes.NewReader(make([]byte, 10<<20))

	testserver.New(t).Handler.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(http.MethodPost, "/auth/login", body))

	assert.Equal(t, 256*1024+1, int(body.Size())-body.Len())
}

func TestValidateRequest_RejectsNULInBody(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewAnonymousClient()

	for _, field := range []string{"email", "code", "password"} {
		client.Post("/auth/reset-password", gin.H{field: "a\x00b"}).RequireFieldError(field, api.FieldErrorCodeInvalid)
	}
}

func TestValidateRequest_IgnoresFieldWhoseNameDiffersInCase(t *testing.T) {
	t.Parallel()
	body := json.RawMessage(`{"email": "name@example.com", "password": "long enough", "role": "traveller", "ROLE": "reviewer"}`)

	response := testserver.New(t).NewAnonymousClient().Post("/auth/signup", body)

	assert.Equal(t, api.RoleTraveller, testserver.Decode[api.Session](response).User.Role)
}

func TestValidateRequest_RejectsQueryTextThatPostgreSQLCannotStore(t *testing.T) {
	t.Parallel()
	reviewer := testserver.New(t).CreateReviewer()

	for _, search := range []string{"%00", "%ff"} {
		reviewer.Get("/agencies?search="+search).RequireFieldError("search", api.FieldErrorCodeInvalid)
	}
}

func TestValidateRequest_RejectsImpossibleDate(t *testing.T) {
	t.Parallel()
	response := testserver.New(t).CreateTraveller().Post("/requests", gin.H{"departDate": "2027-02-31"})

	response.RequireFieldError("departDate", api.FieldErrorCodeInvalid)
}

func TestValidateRequest_RejectsMalformedID(t *testing.T) {
	t.Parallel()
	response := testserver.New(t).CreateTraveller().Get("/requests/42")

	response.RequireFieldError("id", api.FieldErrorCodeInvalid)
}

func TestValidateRequest_RejectsBodyThatIsNoJSONObject(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewAnonymousClient()

	for _, body := range []string{"", "{", "null", "[]", strings.Repeat("[", 100_000)} {
		response := client.SendBody(http.MethodPost, "/auth/login", "application/json", strings.NewReader(body))
		response.RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidInput)
	}
}
