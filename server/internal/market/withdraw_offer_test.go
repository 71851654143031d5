package market_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func (s scenario) suspendAgency() {
	input := api.AgencyStatusInput{Status: api.AgencyStatusSuspended, Reason: new("Licence revoked")}
	s.CreateReviewer().Patch("/agencies/"+s.agent.User.AgencyID.String()+"/status", input).RequireStatus(http.StatusOK)
}

func TestWithdrawOffer_ShowsTheTravellerAWithdrawnOffer(t *testing.T) {
	s := newScenario(t)

	withdrawOffer(s.agent, s.agent.SubmitOffer(s.tripRequest))

	assert.Equal(t, api.OfferStatusWithdrawn, s.listOffers()[0].Status)
}

func TestWithdrawOffer_CanBeRepeated(t *testing.T) {
	s := newScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)

	first := testserver.Decode[api.Offer](withdrawOffer(s.agent, offer))
	second := testserver.Decode[api.Offer](withdrawOffer(s.agent, offer))

	assert.Equal(t, first, second)
}

func TestWithdrawOffer_RejectsClosedWindow(t *testing.T) {
	s := newScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)
	s.Clock.Advance(windowLength)

	withdrawOffer(s.agent, offer).RequireProblem(http.StatusConflict, api.ProblemCodeWindowClosed)
}

func TestWithdrawAgencyOffers_ReachesOffersWhoseWindowHasClosed(t *testing.T) {
	s := newScenario(t)
	s.agent.SubmitOffer(s.tripRequest)
	s.Clock.Advance(windowLength)

	s.suspendAgency()

	assert.Equal(t, api.OfferStatusWithdrawn, s.listOffers()[0].Status)
}

func TestWithdrawAgencyOffers_TellsThePoolAndItsMembers(t *testing.T) {
	s := newPoolScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)
	rooms := []model.Room{model.PoolRoom(s.poolID), model.UserRoom(s.traveller.User.ID)}
	socket := s.traveller.OpenSocket(rooms...)

	s.suspendAgency()

	assert.ElementsMatch(t, model.NewEvents(api.RealtimeEventTypeOfferWithdrawn, offer.ID, rooms...), socket.ReadEvents())
}
