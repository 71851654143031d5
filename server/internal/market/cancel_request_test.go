package market_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func TestCancelTripRequest_MarksRequestCancelled(t *testing.T) {
	s := newScenario(t)

	s.traveller.SendCancellation(s.tripRequest)

	assert.Equal(t, api.TripRequestStatusCancelled, s.getRequest().Status)
}

func TestCancelTripRequest_MarksLiveOffersLost(t *testing.T) {
	s := newScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)

	s.traveller.SendCancellation(s.tripRequest)

	assert.Equal(t, api.OfferStatusLost, getAgencyOffer(s.agent, offer).Offer.Status)
}

func TestCancelTripRequest_EndsWindow(t *testing.T) {
	s := newScenario(t)

	s.traveller.SendCancellation(s.tripRequest)

	s.sendOffer().RequireProblem(http.StatusConflict, api.ProblemCodeWindowClosed)
}

func TestCancelTripRequest_IsIdempotent(t *testing.T) {
	s := newPoolScenario(t)

	first := testserver.Decode[api.TripRequest](s.traveller.SendCancellation(s.tripRequest))
	second := testserver.Decode[api.TripRequest](s.traveller.SendCancellation(s.tripRequest))

	assert.Equal(t, first, second)
}

func TestCancelTripRequest_RejectsSelectedRequest(t *testing.T) {
	s := newScenario(t)
	selectOffer(s.traveller, s.agent.SubmitOffer(s.tripRequest))

	s.traveller.SendCancellation(s.tripRequest).RequireProblem(http.StatusConflict, api.ProblemCodeAlreadySelected)
}

func TestCancelTripRequest_RejectsExpiredRequest(t *testing.T) {
	s := newScenario(t)
	s.Clock.Advance(windowDuration + selectionDuration)

	s.traveller.SendCancellation(s.tripRequest).RequireProblem(http.StatusConflict, api.ProblemCodeSelectionClosed)
}
