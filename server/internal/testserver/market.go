package testserver

import (
	"time"

	"safarsouq/server/api"
)

// NewDate returns a calendar date.
func NewDate(year int, month time.Month, day int) api.CalendarDate {
	return api.CalendarDate{Time: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// NewTripRequestInput returns a private, flights-only request from LHR to DXB for 2 adults, from 12
// to 19 March 2027, after applying overrides.
func NewTripRequestInput(overrides ...func(*api.TripRequestInput)) api.TripRequestInput {
	return applyOverrides(api.TripRequestInput{
		Origin:      "LHR",
		Destination: "DXB",
		DepartDate:  NewDate(2027, time.March, 12),
		ReturnDate:  new(NewDate(2027, time.March, 19)),
		Adults:      2,
		Cabin:       api.CabinEconomy,
		TripType:    api.TripTypeFlights,
	}, overrides)
}

// InPool is an override that posts the request in its matching pool.
func InPool(input *api.TripRequestInput) {
	input.Privacy = new(api.PrivacyPool)
}

// NewOfferInput returns an offer that matches NewTripRequestInput, after applying overrides. It
// costs GBP 1200 for a private request, and GBP 500 per person and 50 per infant for a pool.
func NewOfferInput(tripRequest api.TripRequest, overrides ...func(*api.SubmitOfferInput)) api.SubmitOfferInput {
	input := api.SubmitOfferInput{
		Currency: "GBP",
		Segments: []api.SegmentInput{
			{Leg: "outbound", Airline: "EK", FlightNo: "2", From: "LHR", To: "DXB", DepartAt: "2027-03-12T13:40", ArriveAt: "2027-03-13T00:40"},
			{Leg: "return", Airline: "EK", FlightNo: "1", From: "DXB", To: "LHR", DepartAt: "2027-03-19T07:45", ArriveAt: "2027-03-19T11:40"},
		},
		CabinBag:          "7 kg",
		CheckedBagKg:      23,
		Inclusions:        []string{"Meals"},
		Exclusions:        []string{"Visa"},
		Refundable:        true,
		ChangeTerms:       "One free change",
		CancellationTerms: "Full refund until 7 days before departure",
		ValidUntil:        tripRequest.WindowEndsAt.Add(3 * 24 * time.Hour),
	}
	if tripRequest.PoolID != nil {
		input.PoolID, input.PerPersonPrice, input.InfantPrice = tripRequest.PoolID, new("500"), new("50")
	} else {
		input.RequestID, input.TotalPrice = &tripRequest.ID, new("1200")
	}
	return applyOverrides(input, overrides)
}

// RevisionInput is the body of PUT /offers/{id}, built from the same fields and overrides as a submission.
type RevisionInput struct {
	api.SubmitOfferInput
	ExpectedVersion int `json:"expectedVersion"`
}

// NewRevisionInput returns a revision of offer to the terms of NewOfferInput.
func NewRevisionInput(offer api.Offer, overrides ...func(*api.SubmitOfferInput)) RevisionInput {
	input := NewOfferInput(api.TripRequest{PoolID: offer.PoolID})
	input.RequestID, input.PoolID, input.ValidUntil = nil, nil, offer.ValidUntil
	return RevisionInput{SubmitOfferInput: applyOverrides(input, overrides), ExpectedVersion: offer.Version}
}

// WithTotalPrice returns an override that sets the price of an offer on a private request.
func WithTotalPrice(currency string, amount api.Amount) func(*api.SubmitOfferInput) {
	return func(input *api.SubmitOfferInput) { input.Currency, input.TotalPrice = currency, &amount }
}

// WithOneWayFlight returns an override that leaves an offer one daytime flight on date.
func WithOneWayFlight(date api.CalendarDate) func(*api.SubmitOfferInput) {
	return func(input *api.SubmitOfferInput) {
		input.Segments = input.Segments[:1]
		input.Segments[0].DepartAt, input.Segments[0].ArriveAt = date.String()+"T09:00", date.String()+"T20:00"
	}
}

// PostTripRequest posts NewTripRequestInput and requires success.
func (c *Client) PostTripRequest(overrides ...func(*api.TripRequestInput)) api.TripRequest {
	c.t.Helper()
	return Decode[api.TripRequest](c.Post("/requests", NewTripRequestInput(overrides...)))
}

// SubmitOffer submits NewOfferInput, on the request or on its pool, and requires success.
func (c *Client) SubmitOffer(tripRequest api.TripRequest, overrides ...func(*api.SubmitOfferInput)) api.Offer {
	c.t.Helper()
	return Decode[api.Offer](c.Post("/offers", NewOfferInput(tripRequest, overrides...)))
}

// ReviseOffer sends NewRevisionInput and requires success.
func (c *Client) ReviseOffer(offer api.Offer, overrides ...func(*api.SubmitOfferInput)) api.Offer {
	c.t.Helper()
	return Decode[api.Offer](c.Put("/offers/"+offer.ID.String(), NewRevisionInput(offer, overrides...)))
}

// SendWithdrawal asks to withdraw offer.
func (c *Client) SendWithdrawal(offer api.Offer) *Response {
	c.t.Helper()
	return c.Post("/offers/"+offer.ID.String()+"/withdraw", nil)
}

// SendCancellation asks to cancel tripRequest.
func (c *Client) SendCancellation(tripRequest api.TripRequest) *Response {
	c.t.Helper()
	return c.Post("/requests/"+tripRequest.ID.String()+"/cancel", nil)
}

// GetTripRequest returns the current state of one of the client's requests.
func (c *Client) GetTripRequest(tripRequest api.TripRequest) api.TripRequest {
	c.t.Helper()
	return Decode[api.TripRequest](c.Get("/requests/" + tripRequest.ID.String()))
}

// ListOffers returns the offers on one of the client's requests.
func (c *Client) ListOffers(tripRequest api.TripRequest) []api.Offer {
	c.t.Helper()
	return Decode[api.OfferPage](c.Get("/requests/" + tripRequest.ID.String() + "/offers")).Items
}

func applyOverrides[Input any](input Input, overrides []func(*Input)) Input {
	for _, applyOverride := range overrides {
		applyOverride(&input)
	}
	return input
}
