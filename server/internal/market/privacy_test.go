package market_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func withNote(input *api.TripRequestInput) {
	input.Note = new("Window seats")
}

// readBodies returns the concatenated bodies of successful GET calls.
func readBodies(client *testserver.Client, paths ...string) (bodies string) {
	for _, path := range paths {
		response := client.Get(path)
		response.RequireStatus(http.StatusOK)
		bodies += string(response.Body)
	}
	return bodies
}

func TestAgencyResponses_HoldNoIdentityOutsidePrivateRequestDetail(t *testing.T) {
	s := newPoolScenario(t)
	s.agent.SubmitOffer(s.tripRequest)
	offer := s.agent.SubmitOffer(s.traveller.PostTripRequest())

	bodies := readBodies(s.agent, "/market", "/market/"+s.poolID.String(), "/offers", "/offers/"+offer.ID.String())

	user := s.traveller.User
	for _, identity := range []string{user.ID.String(), user.GivenName, user.Email, s.tripRequest.ID.String()} {
		assert.NotContains(t, bodies, identity)
	}
}

func TestGetMarketItem_ShowsOnlyGivenNameOfPrivateTraveller(t *testing.T) {
	s := newScenario(t)

	body := readBodies(s.agent, "/market/"+s.tripRequest.ID.String())

	user := s.traveller.User
	assert.Contains(t, body, user.GivenName)
	for _, identity := range []string{user.ID.String(), user.Name, user.Email} {
		assert.NotContains(t, body, identity)
	}
}

func TestGetMarketItem_ShowsNote(t *testing.T) {
	s := newScenario(t, withNote)

	assert.Equal(t, s.tripRequest.Note, getMarketItem(s.agent, s.tripRequest.ID).Note)
}

func TestGetMarketItem_HidesDeletedTravellerAtOnce(t *testing.T) {
	s := newScenario(t, withNote)
	s.traveller.Delete("/me").RequireStatus(http.StatusAccepted)

	actual := getMarketItem(s.agent, s.tripRequest.ID)

	assert.Nil(t, actual.GivenName)
	assert.Nil(t, actual.Note)
}

func TestGetMarketItem_DoesNotServeRequestOfPoolMember(t *testing.T) {
	s := newPoolScenario(t)

	s.agent.Get("/market/"+s.tripRequest.ID.String()).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestAgencyResponses_HoldNothingOfCompetingOffer(t *testing.T) {
	s := newScenario(t)
	competing := s.CreateVerifiedAgency().SubmitOffer(s.tripRequest, testserver.WithTotalPrice("GBP", "987.65"))
	offer := s.agent.SubmitOffer(s.tripRequest)

	bodies := readBodies(s.agent, "/market", "/market/"+s.tripRequest.ID.String(), "/offers", "/offers/"+offer.ID.String())

	for _, secret := range []string{competing.ID.String(), competing.AgencyID.String(), competing.AgencyName, competing.TotalPrice} {
		assert.NotContains(t, bodies, secret)
	}
}
