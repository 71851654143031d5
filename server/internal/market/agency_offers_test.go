package market_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func listAgencyOfferIDs(agent *testserver.Client, path string) []uuid.UUID {
	page := testserver.Decode[api.AgencyOfferPage](agent.Get(path))
	return model.MapSlice(page.Items, func(item api.AgencyOffer) uuid.UUID { return item.Offer.ID })
}

func TestListAgencyOffers_SplitsOffersByScope(t *testing.T) {
	s := newScenario(t)
	lost := s.agent.SubmitOffer(s.tripRequest)
	withdrawn := s.agent.SubmitOffer(s.traveller.PostTripRequest())
	selected := s.agent.SubmitOffer(s.traveller.PostTripRequest())
	live := s.agent.SubmitOffer(s.traveller.PostTripRequest())
	s.traveller.SendCancellation(s.tripRequest)
	s.agent.SendWithdrawal(withdrawn)
	selectOffer(s.traveller, selected)

	assert.Equal(t, getOfferIDs(live), listAgencyOfferIDs(s.agent, "/offers?scope=live"))
	assert.Equal(t, getOfferIDs(selected), listAgencyOfferIDs(s.agent, "/offers?scope=selected"))
	assert.Equal(t, getOfferIDs(withdrawn, lost), listAgencyOfferIDs(s.agent, "/offers?scope=ended"))
}

func TestListAgencyOffers_StaysAvailableToSuspendedAgency(t *testing.T) {
	s := newScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)

	s.ApplyDecisions(s.agent, api.AgencyStatusSuspended)

	assert.Equal(t, getOfferIDs(offer), listAgencyOfferIDs(s.agent, "/offers"))
}

func TestGetAgencyOffer_AllowsChangesOnlyWhileWindowIsOpen(t *testing.T) {
	s := newScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)

	s.Clock.Advance(windowDuration)

	assert.Equal(t, []api.OfferAction{"revise", "withdraw"}, offer.AllowedActions)
	assert.Empty(t, getAgencyOffer(s.agent, offer).Offer.AllowedActions)
}

func TestGetAgencyOffer_LinksToEachMembersBooking(t *testing.T) {
	s := newPoolScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)

	expected := []uuid.UUID{selectOffer(s.traveller, offer).ID, selectOffer(s.otherMember, offer).ID}

	assert.Equal(t, expected, getAgencyOffer(s.agent, offer).BookingIds)
}
