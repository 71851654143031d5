package market_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func TestCancelTripRequest_MarksLiveOffersLost(t *testing.T) {
	s := newScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)

	cancelRequest(s.traveller, s.tripRequest)

	assert.Equal(t, api.OfferStatusLost, getAgencyOffer(s.agent, offer).Offer.Status)
}

func TestCancelTripRequest_EndsTheWindow(t *testing.T) {
	s := newScenario(t)

	cancelRequest(s.traveller, s.tripRequest)

	s.sendOffer().RequireProblem(http.StatusConflict, api.ProblemCodeWindowClosed)
}

func TestCancelTripRequest_CanBeRepeated(t *testing.T) {
	s := newPoolScenario(t)

	first := testserver.Decode[api.TripRequest](cancelRequest(s.traveller, s.tripRequest))
	second := testserver.Decode[api.TripRequest](cancelRequest(s.traveller, s.tripRequest))

	assert.Equal(t, api.TripRequestStatusCancelled, first.Status)
	assert.Equal(t, first, second)
}

func TestCancelTripRequest_RejectsASelectedRequest(t *testing.T) {
	s := newScenario(t)
	selectOffer(s.traveller, s.agent.SubmitOffer(s.tripRequest))

	cancelRequest(s.traveller, s.tripRequest).RequireProblem(http.StatusConflict, api.ProblemCodeAlreadySelected)
}

func TestCancelTripRequest_RejectsAnExpiredRequest(t *testing.T) {
	s := newScenario(t)
	s.Clock.Advance(windowLength + selectionLength)

	cancelRequest(s.traveller, s.tripRequest).RequireProblem(http.StatusConflict, api.ProblemCodeSelectionClosed)
}
