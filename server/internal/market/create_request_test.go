package market_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func TestCreateTripRequest_Opens48HourWindow(t *testing.T) {
	actual := newScenario(t).tripRequest

	assert.Equal(t, api.TripRequestStatusOpen, actual.Status)
	assert.Equal(t, testserver.StartTime.Add(windowDuration), actual.WindowEndsAt)
}

func TestCreateTripRequest_ReturnsWhatIsStored(t *testing.T) {
	s := newScenario(t, withHotel)

	assert.Equal(t, s.tripRequest, s.getRequest())
}

func TestCreateTripRequest_DefaultsToCurrencyOfTravellersCountry(t *testing.T) {
	traveller := startServer(t).CreateUser(api.RoleTraveller, func(user *model.User) { user.Country = new("KW") })

	assert.Equal(t, "KWD", traveller.PostTripRequest().Currency)
}

func TestCreateTripRequest_NamesInvalidField(t *testing.T) {
	server := startServer(t)
	type input = api.TripRequestInput
	cases := []struct {
		field    string
		code     api.FieldErrorCode
		override func(*input)
	}{
		{"origin", api.FieldErrorCodeUnknownAirport, func(i *input) { i.Origin = "ZZZ" }},
		{"destination", api.FieldErrorCodeUnknownAirport, withDestination("ZZZ")},
		{"destination", api.FieldErrorCodeSameAirport, withDestination("LHR")},
		{"departDate", api.FieldErrorCodeDepartTooSoon, func(i *input) { i.DepartDate = testserver.NewDate(2027, time.January, 9) }},
		{"departDate", api.FieldErrorCodeDepartTooLate, func(i *input) { i.DepartDate = testserver.NewDate(2027, time.January, 9+361) }},
		{"adults", api.FieldErrorCodeTooSmall, func(i *input) { i.Adults = 0 }},
		{"adults", api.FieldErrorCodeTooManyTravellers, func(i *input) { i.Adults, i.Children, i.Infants = 5, 4, 1 }},
		{"hotelStars", api.FieldErrorCodeRequired, func(i *input) { withHotel(i); i.HotelStars = nil }},
		{"rooms", api.FieldErrorCodeRequired, func(i *input) { withHotel(i); i.Rooms = nil }},
		{"rooms", api.FieldErrorCodeTooManyRooms, func(i *input) { withHotel(i); i.Rooms = new(3) }},
		{"currency", api.FieldErrorCodeUnknownCurrency, func(i *input) { i.Currency = new("ZZZ") }},
		{"note", api.FieldErrorCodeTooLong, func(i *input) { i.Note = new(strings.Repeat("ع", 4001)) }},
		{"note", api.FieldErrorCodeInvalid, func(i *input) { i.Note = new("a\x00b") }},
	}
	traveller := server.CreateTraveller()
	for _, testCase := range cases {
		response := traveller.Post("/requests", testserver.NewTripRequestInput(testCase.override))

		response.RequireFieldError(testCase.field, testCase.code)
	}
}

func TestCreateTripRequest_RejectsReturnBeforeDeparture(t *testing.T) {
	input := testserver.NewTripRequestInput()
	input.ReturnDate.Time = input.DepartDate.AddDate(0, 0, -1)

	response := startServer(t).CreateTraveller().Post("/requests", input)

	response.RequireFieldError("returnDate", api.FieldErrorCodeReturnBeforeDepart)
}

func TestCreateTripRequest_RejectsMoreInfantsThanAdults(t *testing.T) {
	input := testserver.NewTripRequestInput()
	input.Infants = input.Adults + 1

	response := startServer(t).CreateTraveller().Post("/requests", input)

	response.RequireFieldError("infants", api.FieldErrorCodeTooManyInfants)
}

func TestCreateTripRequest_AcceptsEachBoundary(t *testing.T) {
	traveller := startServer(t).CreateTraveller()
	type input = api.TripRequestInput
	overrides := map[string]func(*input){
		"tomorrow":             func(i *input) { i.DepartDate = testserver.NewDate(2027, time.January, 10) },
		"360 days ahead":       func(i *input) { i.DepartDate, i.ReturnDate = testserver.NewDate(2027, time.January, 9+360), nil },
		"same-day return":      func(i *input) { i.ReturnDate = &i.DepartDate },
		"nine travellers":      func(i *input) { i.Adults, i.Children, i.Infants = 3, 3, 3 },
		"4,000-character note": func(i *input) { i.Note = new(strings.Repeat("ع", 4000)) },
	}
	for name, override := range overrides {
		assert.Equal(t, http.StatusCreated, traveller.Post("/requests", testserver.NewTripRequestInput(override)).Status, name)
	}
}

func TestCreateTripRequest_RejectsDateThatHasBegunAtOrigin(t *testing.T) {
	server := startServer(t)
	server.Clock.Advance(time.Date(2027, time.January, 9, 22, 0, 0, 0, time.UTC).Sub(testserver.StartTime))

	response := server.CreateTraveller().Post("/requests", testserver.NewTripRequestInput(func(input *api.TripRequestInput) {
		input.Origin, input.DepartDate = "RUH", testserver.NewDate(2027, time.January, 10)
	}))

	response.RequireFieldError("departDate", api.FieldErrorCodeDepartTooSoon)
}

func TestCreateTripRequest_AcceptsUTCDateWhileItIsTomorrowAtOrigin(t *testing.T) {
	server := startServer(t)
	server.Clock.Advance(time.Date(2027, time.January, 10, 3, 0, 0, 0, time.UTC).Sub(testserver.StartTime))

	actual := server.CreateTraveller().PostTripRequest(func(input *api.TripRequestInput) {
		input.Origin, input.DepartDate = "LAX", testserver.NewDate(2027, time.January, 10)
	})

	assert.Equal(t, "2027-01-10", actual.DepartDate.String())
}

func TestCreateTripRequest_KeepsMarkupInNoteAsText(t *testing.T) {
	const note = "<b>{{name}}</b> $t(key) 100% ? @now O'Neil\nشكرًا"

	s := newScenario(t, func(input *api.TripRequestInput) { input.Note = new(note) })

	assert.Equal(t, new(note), s.getRequest().Note)
}

func TestCreateTripRequest_DropsHotelNeedsFromFlightsOnlyTrip(t *testing.T) {
	actual := newScenario(t, withHotel, func(input *api.TripRequestInput) { input.TripType = api.TripTypeFlights }).tripRequest

	assert.Nil(t, actual.HotelStars)
	assert.Nil(t, actual.Rooms)
}

func TestCreateTripRequest_RequiresVerifiedEmailAddress(t *testing.T) {
	traveller := startServer(t).CreateUser(api.RoleTraveller, func(user *model.User) { user.EmailVerifiedAt = nil })

	traveller.Post("/requests", testserver.NewTripRequestInput()).RequireProblem(http.StatusForbidden, api.ProblemCodeEmailUnverified)
}

func postTripRequests(traveller *testserver.Client, count int) {
	for range count {
		traveller.PostTripRequest()
	}
}

func TestCreateTripRequest_Rejects21stOpenRequest(t *testing.T) {
	traveller := startServer(t).CreateTraveller()
	postTripRequests(traveller, 20)

	response := traveller.Post("/requests", testserver.NewTripRequestInput())

	assert.Equal(t, new(20), response.RequireProblem(http.StatusConflict, api.ProblemCodeRequestLimit).Limit)
}

func TestCreateTripRequest_DoesNotCountPassedWindowsTowardsLimit(t *testing.T) {
	s := newScenario(t)
	postTripRequests(s.traveller, 19)
	s.Clock.Advance(windowDuration)

	s.traveller.Post("/requests", testserver.NewTripRequestInput()).RequireStatus(http.StatusCreated)
}

func TestCreateTripRequest_EnforcesLimitUnderConcurrentPosts(t *testing.T) {
	traveller := startServer(t).CreateTraveller()
	post := func() *testserver.Response { return traveller.Post("/requests", testserver.NewTripRequestInput()) }

	testserver.RunConcurrently(slices.Repeat([]func() *testserver.Response{post}, 25)...)

	assert.Len(t, listIDs(traveller, "/requests?limit=100"), 20)
}

func TestCreateTripRequest_CreatesOneRowForConcurrentRetries(t *testing.T) {
	traveller := startServer(t).CreateTraveller().WithIdempotencyKey("key")
	post := func() *testserver.Response { return traveller.Post("/requests", testserver.NewTripRequestInput()) }

	responses := testserver.RunConcurrently(post, post)

	assert.Equal(t, testserver.Decode[api.TripRequest](responses[0]), testserver.Decode[api.TripRequest](responses[1]))
	assert.Len(t, listIDs(traveller, "/requests"), 1)
}

func TestCreateTripRequest_ScopesIdempotencyKeysToUser(t *testing.T) {
	server := startServer(t)

	first := server.CreateTraveller().WithIdempotencyKey("key").PostTripRequest()
	second := server.CreateTraveller().WithIdempotencyKey("key").PostTripRequest()

	assert.NotEqual(t, first.ID, second.ID)
}
