package market_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func withThreeStarHotel(input *api.SubmitOfferInput) {
	input.HotelName, input.HotelStars, input.Board = new("Creek View"), new(3), new(api.BoardBreakfast)
}

func TestOfferTerms_StorePriceInPrecisionOfCurrency(t *testing.T) {
	s := newScenario(t)
	for currency, amount := range map[string]api.Amount{"KWD": "18.605", "JPY": "5000", "PKR": "185000.50", "IQD": "950000.250"} {
		agent := s.CreateVerifiedAgency()

		offer := agent.SubmitOffer(s.tripRequest, testserver.WithTotalPrice(currency, amount))

		assert.Equal(t, amount, getAgencyOffer(agent, offer).Offer.TotalPrice, currency)
	}
}

func TestOfferTerms_NameInvalidField(t *testing.T) {
	s := newScenario(t)
	type input = api.SubmitOfferInput
	cases := []struct {
		field    string
		code     api.FieldErrorCode
		override func(*input)
	}{
		{"totalPrice", api.FieldErrorCodeTooManyDecimals, testserver.WithTotalPrice("GBP", "10.9999")},
		{"totalPrice", api.FieldErrorCodeTooManyDecimals, testserver.WithTotalPrice("JPY", "5000.5")},
		{"totalPrice", api.FieldErrorCodeInvalidAmount, testserver.WithTotalPrice("GBP", "0")},
		{"totalPrice", api.FieldErrorCodeInvalid, testserver.WithTotalPrice("GBP", "-5")},
		{"totalPrice", api.FieldErrorCodeInvalid, testserver.WithTotalPrice("GBP", "1e9")},
		{"totalPrice", api.FieldErrorCodeRequired, func(i *input) { i.TotalPrice = nil }},
		{"currency", api.FieldErrorCodeUnknownCurrency, testserver.WithTotalPrice("ZZZ", "10")},
		{"requestId", api.FieldErrorCodeRequired, func(i *input) { i.RequestID = nil }},
		{"poolId", api.FieldErrorCodeInvalid, func(i *input) { i.PoolID = i.RequestID }},
		{"segments", api.FieldErrorCodeReturnLegRequired, func(i *input) { i.Segments = i.Segments[:1] }},
		{"segments", api.FieldErrorCodeTooMany, func(i *input) { i.Segments = slices.Repeat(i.Segments[:1], 13) }},
		{"segments.1.from", api.FieldErrorCodeUnknownAirport, func(i *input) { i.Segments[1].From = "ZZZ" }},
		{"inclusions", api.FieldErrorCodeTooMany, func(i *input) { i.Inclusions = slices.Repeat(i.Inclusions, 21) }},
		{"exclusions.0", api.FieldErrorCodeInvalid, func(i *input) { i.Exclusions[0] = "a\x00b" }},
	}
	for _, testCase := range cases {
		s.sendOffer(testCase.override).RequireFieldError(testCase.field, testCase.code)
	}
}

func TestOfferTerms_RequireValidityOf24HoursAfterWindow(t *testing.T) {
	s := newScenario(t)

	response := s.sendOffer(func(input *api.SubmitOfferInput) {
		input.ValidUntil = s.tripRequest.WindowEndsAt.Add(day - time.Second)
	})

	response.RequireFieldError("validUntil", api.FieldErrorCodeValidityTooShort)
}

func TestOfferTerms_AcceptMinimumValidityInMilliseconds(t *testing.T) {
	s := newScenario(t)
	s.Clock.Advance(1999 * time.Microsecond)
	s.tripRequest = s.traveller.PostTripRequest()

	response := s.sendOffer(func(input *api.SubmitOfferInput) {
		input.ValidUntil = s.tripRequest.WindowEndsAt.Add(day).Truncate(time.Millisecond)
	})

	response.RequireStatus(http.StatusCreated)
}

func TestOfferTerms_RequireHotelForHotelTrip(t *testing.T) {
	response := newScenario(t, withHotel).sendOffer()

	for _, field := range []string{"hotelName", "hotelStars", "board"} {
		response.RequireFieldError(field, api.FieldErrorCodeRequired)
	}
}

func TestOfferTerms_DropHotelOfFlightsOnlyTrip(t *testing.T) {
	s := newScenario(t)

	assert.Nil(t, s.agent.SubmitOffer(s.tripRequest, withThreeStarHotel).HotelName)
}

func TestOfferTerms_WarnOfFewerHotelStars(t *testing.T) {
	s := newScenario(t, withHotel)

	s.agent.SubmitOffer(s.tripRequest, withThreeStarHotel)

	assert.Equal(t, []api.OfferWarning{api.OfferWarningFewerHotelStars}, s.listOffers()[0].Warnings)
}

func TestOfferTerms_KeepMarkupAsText(t *testing.T) {
	s := newScenario(t)
	expected := []string{"<b>{{name}}</b>", "$t(key) 100%", "O'Neil \"quoted\" \\u0000\nتأشيرة"}

	s.agent.SubmitOffer(s.tripRequest, func(input *api.SubmitOfferInput) { input.Inclusions = expected })

	assert.Equal(t, expected, s.listOffers()[0].Inclusions)
}

func TestPreviewOffer_DerivesWhatSubmittingDoes(t *testing.T) {
	s := newScenario(t, withHotel)
	input := testserver.NewOfferInput(s.tripRequest, withThreeStarHotel)

	actual := testserver.Decode[api.OfferPreview](s.agent.Post("/offers/preview", input))

	assert.Equal(t, testserver.Decode[api.OfferPreview](s.agent.Post("/offers", input)), actual)
}

func TestPreviewOffer_NeedsNoPrice(t *testing.T) {
	s := newPoolScenario(t)
	input := api.OfferPreviewInput{PoolID: &s.poolID, Segments: testserver.NewOfferInput(s.tripRequest).Segments}

	actual := testserver.Decode[api.OfferPreview](s.agent.Post("/offers/preview", input))

	assert.Equal(t, 7*60, actual.Legs[0].DurationMinutes)
	assert.Nil(t, actual.TotalPrice)
}
