package market_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func TestWithdrawOffer_ShowsWithdrawnStatusToTraveller(t *testing.T) {
	s := newScenario(t)

	s.agent.SendWithdrawal(s.agent.SubmitOffer(s.tripRequest))

	assert.Equal(t, api.OfferStatusWithdrawn, s.listOffers()[0].Status)
}

func TestWithdrawOffer_IsIdempotent(t *testing.T) {
	s := newScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)

	first := testserver.Decode[api.Offer](s.agent.SendWithdrawal(offer))
	second := testserver.Decode[api.Offer](s.agent.SendWithdrawal(offer))

	assert.Equal(t, first, second)
}

func TestWithdrawOffer_RejectsClosedWindow(t *testing.T) {
	s := newScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)
	s.Clock.Advance(windowDuration)

	s.agent.SendWithdrawal(offer).RequireProblem(http.StatusConflict, api.ProblemCodeWindowClosed)
}

func TestWithdrawAgencyOffers_IncludesOffersWhoseWindowHasClosed(t *testing.T) {
	s := newScenario(t)
	s.agent.SubmitOffer(s.tripRequest)
	s.Clock.Advance(windowDuration)

	s.ApplyDecisions(s.agent, api.AgencyStatusSuspended)

	assert.Equal(t, api.OfferStatusWithdrawn, s.listOffers()[0].Status)
}

func TestWithdrawAgencyOffers_PublishesToPoolAndMemberRooms(t *testing.T) {
	s := newPoolScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)
	rooms := []model.Room{model.PoolRoom(s.poolID), model.UserRoom(s.traveller.User.ID)}
	socket := s.traveller.OpenSocket(rooms...)

	s.ApplyDecisions(s.agent, api.AgencyStatusSuspended)

	assert.ElementsMatch(t, model.NewEvents(api.RealtimeEventTypeOfferWithdrawn, offer.ID, rooms...), socket.ReadEvents())
}
