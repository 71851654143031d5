package market_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func (s scenario) createWithdrawnOffers(agent *testserver.Client, offerCount int) {
	for range offerCount {
		agent.SendWithdrawal(agent.SubmitOffer(s.tripRequest))
	}
}

func TestSubmitOffer_RejectsSecondLiveOffer(t *testing.T) {
	s := newScenario(t)
	s.agent.ReviseOffer(s.agent.SubmitOffer(s.tripRequest))

	s.sendOffer().RequireProblem(http.StatusConflict, api.ProblemCodeOfferExists)
}

func TestSubmitOffer_AcceptsOneOfConcurrentOffersFromOneAgency(t *testing.T) {
	s := newScenario(t)
	submit := func() *testserver.Response { return s.sendOffer() }

	responses := testserver.RunConcurrently(submit, submit)

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, testserver.ListStatuses(responses))
}

func TestSubmitOffer_AcceptsNewOfferAfterWithdrawal(t *testing.T) {
	s := newScenario(t)
	s.agent.SendWithdrawal(s.agent.SubmitOffer(s.tripRequest))

	s.sendOffer().RequireStatus(http.StatusCreated)
}

func TestSubmitOffer_Rejects11thOfferOfOneAgency(t *testing.T) {
	s := newScenario(t)
	s.createWithdrawnOffers(s.agent, 10)

	problem := s.sendOffer().RequireProblem(http.StatusConflict, api.ProblemCodeAgencyOfferLimit)

	assert.Equal(t, new(10), problem.Limit)
}

func TestSubmitOffer_AcceptsOfferAfterAnotherAgencyReachedItsLimit(t *testing.T) {
	s := newScenario(t)
	s.createWithdrawnOffers(s.CreateVerifiedAgency(), 10)

	s.sendOffer().RequireStatus(http.StatusCreated)
}

func TestSubmitOffer_Rejects201stOfferOnTarget(t *testing.T) {
	s := newScenario(t)
	for range 20 {
		s.createWithdrawnOffers(s.CreateVerifiedAgency(), 10)
	}

	problem := s.sendOffer().RequireProblem(http.StatusConflict, api.ProblemCodeOfferLimit)

	assert.Equal(t, new(200), problem.Limit)
}
