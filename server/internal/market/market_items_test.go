package market_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func TestListMarketItems_RequiresVerifiedAgency(t *testing.T) {
	response := newScenario(t).CreateAgency(api.AgencyStatusPending).Get("/market")

	response.RequireProblem(http.StatusForbidden, api.ProblemCodeAgencyUnverified)
}

func TestListMarketItems_ListsPoolInsteadOfItsMembers(t *testing.T) {
	s := newPoolScenario(t)

	assert.Equal(t, []uuid.UUID{s.poolID}, listIDs(s.agent, "/market"))
}

func TestListMarketItems_OmitsPassedWindowsBeforeAnyJobRuns(t *testing.T) {
	s := newPoolScenario(t)
	s.traveller.PostTripRequest()

	s.Clock.Advance(windowDuration)

	assert.Empty(t, listIDs(s.agent, "/market"))
}

func TestListMarketItems_OmitsCancelledRequests(t *testing.T) {
	s := newScenario(t)

	s.traveller.SendCancellation(s.tripRequest)

	assert.Empty(t, listIDs(s.agent, "/market"))
}

func TestListMarketItems_PagesAcrossRequestsAndPools(t *testing.T) {
	s := newScenario(t)
	s.Clock.Advance(time.Minute)
	poolID := *s.traveller.PostTripRequest(testserver.InPool).PoolID
	s.Clock.Advance(time.Minute)
	newest := s.traveller.PostTripRequest()

	firstPage := testserver.Decode[api.MarketItemPage](s.agent.Get("/market?limit=1"))

	assert.Equal(t, newest.ID, firstPage.Items[0].ID)
	assert.Equal(t, []uuid.UUID{poolID, s.tripRequest.ID}, listIDs(s.agent, "/market?cursor="+*firstPage.NextCursor))
}

func TestListMarketItems_ListsEarliestDeadlineFirstInClosingSoon(t *testing.T) {
	s := newScenario(t)
	s.Clock.Advance(time.Minute)
	later := s.traveller.PostTripRequest()

	assert.Equal(t, []uuid.UUID{s.tripRequest.ID, later.ID}, listIDs(s.agent, "/market?view=closing_soon"))
}

func TestListMarketItems_OmitsOnlyItemsWithOwnOfferInNoOfferView(t *testing.T) {
	s := newScenario(t)
	s.agent.SubmitOffer(s.traveller.PostTripRequest())
	s.CreateVerifiedAgency().SubmitOffer(s.tripRequest)

	assert.Equal(t, []uuid.UUID{s.tripRequest.ID}, listIDs(s.agent, "/market?view=no_offer"))
}

func TestListMarketItems_AppliesEachFilter(t *testing.T) {
	s := newScenario(t)
	expectedIDs := map[string]uuid.UUID{
		"origin=MAN":             s.traveller.PostTripRequest(func(input *api.TripRequestInput) { input.Origin = "MAN" }).ID,
		"destination=JED":        s.traveller.PostTripRequest(withDestination("JED")).ID,
		"cabin=first":            s.traveller.PostTripRequest(func(input *api.TripRequestInput) { input.Cabin = api.CabinFirst }).ID,
		"tripType=flights_hotel": s.traveller.PostTripRequest(withHotel).ID,
		"view=pools":             *s.traveller.PostTripRequest(testserver.InPool).PoolID,
	}
	for query, expectedID := range expectedIDs {
		assert.Equal(t, []uuid.UUID{expectedID}, listIDs(s.agent, "/market?"+query), query)
	}
}

func TestGetMarketItem_AllowsSubmittingWithoutOwnOffer(t *testing.T) {
	s := newScenario(t)
	s.CreateVerifiedAgency().SubmitOffer(s.tripRequest)

	assert.Equal(t, []api.MarketItemAction{"submit"}, getMarketItem(s.agent, s.tripRequest.ID).Item.AllowedActions)
}

func TestGetMarketItem_AllowsOnlyRevisingWithOwnOffer(t *testing.T) {
	s := newScenario(t)
	s.agent.SubmitOffer(s.tripRequest)

	assert.Equal(t, []api.MarketItemAction{"revise"}, getMarketItem(s.agent, s.tripRequest.ID).Item.AllowedActions)
}

func TestGetMarketItem_ReturnsOwnLiveOffer(t *testing.T) {
	s := newScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)

	actual := getMarketItem(s.agent, s.tripRequest.ID)

	assert.Equal(t, &offer, actual.LiveOffer)
	assert.Equal(t, &api.OwnOffer{ID: offer.ID, Currency: "GBP", TotalPrice: "1200.00", PerPersonPrice: "600.00"}, actual.Item.OwnOffer)
}

func TestGetMarketItem_CountsLiveOffersOfEveryAgency(t *testing.T) {
	s := newScenario(t)
	s.agent.SendWithdrawal(s.agent.SubmitOffer(s.tripRequest))
	s.CreateVerifiedAgency().SubmitOffer(s.tripRequest)

	assert.Equal(t, 1, getMarketItem(s.agent, s.tripRequest.ID).Item.OfferCount)
}

func TestGetMarketItem_ListsEachPoolMembersPartyAndDates(t *testing.T) {
	s := newScenario(t, testserver.InPool)
	joinPool(s.CreateTraveller(), *s.tripRequest.PoolID)
	expected := api.Trip{
		Origin: "LHR", Destination: "DXB", Cabin: api.CabinEconomy, TripType: api.TripTypeFlights,
		DepartDate: testserver.NewDate(2027, time.March, 20), Adults: 2, Children: 1, Infants: 1,
	}

	assert.Equal(t, api.PoolMember{Trip: expected}, getMarketItem(s.agent, *s.tripRequest.PoolID).Members[1])
}
