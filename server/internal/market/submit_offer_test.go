package market_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func TestSubmitOffer_ReturnsWhatIsStored(t *testing.T) {
	s := newScenario(t)

	offer := s.agent.SubmitOffer(s.tripRequest)

	assert.Equal(t, offer, getAgencyOffer(s.agent, offer).Offer)
}

func TestSubmitOffer_ShowsAgencyNameToTraveller(t *testing.T) {
	s := newScenario(t)

	s.agent.SubmitOffer(s.tripRequest)

	assert.Equal(t, s.agent.User.Agency.LegalName, s.listOffers()[0].AgencyName)
}

func TestSubmitOffer_RequiresVerifiedAgency(t *testing.T) {
	s := newScenario(t)
	for _, status := range []api.AgencyStatus{api.AgencyStatusPending, api.AgencyStatusRejected, api.AgencyStatusSuspended} {
		response := s.CreateAgency(status).Post("/offers", testserver.NewOfferInput(s.tripRequest))

		response.RequireProblem(http.StatusForbidden, api.ProblemCodeAgencyUnverified)
	}
}

func TestSubmitOffer_AcceptsLastInstantOfWindow(t *testing.T) {
	s := newScenario(t)
	s.Clock.Advance(windowDuration - time.Microsecond)

	s.sendOffer().RequireStatus(http.StatusCreated)
}

func TestSubmitOffer_RejectsClosedWindowBeforeAnyJobRuns(t *testing.T) {
	s := newScenario(t)
	s.Clock.Advance(windowDuration)

	problem := s.sendOffer().RequireProblem(http.StatusConflict, api.ProblemCodeWindowClosed)

	assert.Equal(t, "window closed", problem.Detail)
}

func TestSubmitOffer_RejectsRequestWithSelection(t *testing.T) {
	s := newScenario(t)
	selectOffer(s.traveller, s.CreateVerifiedAgency().SubmitOffer(s.tripRequest))

	s.sendOffer().RequireProblem(http.StatusConflict, api.ProblemCodeWindowClosed)
}

func TestSubmitOffer_CreatesOneRowForConcurrentRetries(t *testing.T) {
	s := newScenario(t)
	s.agent = s.agent.WithIdempotencyKey("key")
	submit := func() *testserver.Response { return s.sendOffer() }

	responses := testserver.RunConcurrently(submit, submit)

	assert.Equal(t, testserver.Decode[api.Offer](responses[0]), testserver.Decode[api.Offer](responses[1]))
	assert.Len(t, s.listOffers(), 1)
}

func TestSubmitOffer_AnswersRetryAfterWindowHasClosed(t *testing.T) {
	s := newScenario(t)
	agent := s.agent.WithIdempotencyKey("key")
	offer := agent.SubmitOffer(s.tripRequest)
	s.Clock.Advance(windowDuration)

	assert.Equal(t, offer.ID, agent.SubmitOffer(s.tripRequest).ID)
}
