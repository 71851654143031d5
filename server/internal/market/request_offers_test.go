package market_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func (s scenario) markOffersViewed(viewedAt time.Time) api.TripRequest {
	path := "/requests/" + s.tripRequest.ID.String() + "/offers-viewed"
	return testserver.Decode[api.TripRequest](s.traveller.Post(path, api.OffersViewedInput{ViewedAt: viewedAt}))
}

func TestListOffers_SortsByTotalPrice(t *testing.T) {
	s := newScenario(t)
	expensive := s.agent.SubmitOffer(s.tripRequest, testserver.WithTotalPrice("GBP", "1000"))
	cheap := s.CreateVerifiedAgency().SubmitOffer(s.tripRequest, testserver.WithTotalPrice("GBP", "999.99"))

	assert.Equal(t, getOfferIDs(cheap, expensive), getOfferIDs(s.listOffers()...))
}

func TestListOffers_PutsRequestCurrencyFirst(t *testing.T) {
	s := newScenario(t, func(input *api.TripRequestInput) { input.Currency = new("AED") })
	inDinars := s.agent.SubmitOffer(s.tripRequest, testserver.WithTotalPrice("KWD", "100"))
	inDirhams := s.CreateVerifiedAgency().SubmitOffer(s.tripRequest, testserver.WithTotalPrice("AED", "900"))

	assert.Equal(t, getOfferIDs(inDirhams, inDinars), getOfferIDs(s.listOffers()...))
}

func TestListOffers_PutsWithdrawnOffersLast(t *testing.T) {
	s := newScenario(t)
	withdrawn := s.agent.SubmitOffer(s.tripRequest, testserver.WithTotalPrice("GBP", "100"))
	s.agent.SendWithdrawal(withdrawn)
	live := s.CreateVerifiedAgency().SubmitOffer(s.tripRequest)

	assert.Equal(t, getOfferIDs(live, withdrawn), getOfferIDs(s.listOffers()...))
}

func TestListOffers_MarksOfferPastItsValidityExpired(t *testing.T) {
	s := newScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)
	s.Clock.Advance(s.Clock.Until(offer.ValidUntil) + time.Second)

	actual := s.listOffers()[0]

	assert.True(t, actual.IsExpired)
	assert.Empty(t, actual.AllowedActions)
}

func TestListOffers_MarksOfferPastItsFirstDepartureExpired(t *testing.T) {
	s := newScenario(t)
	s.agent.SubmitOffer(s.tripRequest, func(input *api.SubmitOfferInput) {
		input.Segments[0].DepartAt, input.Segments[0].ArriveAt = "2027-01-10T09:00", "2027-01-10T20:00"
	})

	s.Clock.Advance(day)

	assert.True(t, s.listOffers()[0].IsExpired)
}

func TestMarkOffersViewed_KeepsLaterOffersNew(t *testing.T) {
	s := newScenario(t)
	viewed := s.agent.SubmitOffer(s.tripRequest)
	s.Clock.Advance(time.Second)
	s.CreateVerifiedAgency().SubmitOffer(s.tripRequest)

	tripRequest := s.markOffersViewed(viewed.CreatedAt)

	offers := s.listOffers()
	assert.Equal(t, []bool{false, true}, []bool{offers[0].IsNew, offers[1].IsNew})
	assert.Equal(t, 1, tripRequest.NewOfferCount)
}

func TestMarkOffersViewed_IgnoresEarlierTime(t *testing.T) {
	s := newScenario(t)
	s.Clock.Advance(time.Hour)
	s.markOffersViewed(s.Clock.Now())

	assert.Equal(t, new(s.Clock.Now()), s.markOffersViewed(testserver.StartTime).OffersViewedAt)
}

func TestMarkOffersViewed_ClampsToServerTime(t *testing.T) {
	s := newScenario(t)
	s.Clock.Advance(time.Hour)

	assert.Equal(t, new(s.Clock.Now()), s.markOffersViewed(s.Clock.Now().Add(day)).OffersViewedAt)
}
