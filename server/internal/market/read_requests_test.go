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

func TestGetTripRequest_DerivesStatusFromClockBeforeAnyJobRuns(t *testing.T) {
	s := newScenario(t)
	var actual []api.TripRequestStatus

	for _, step := range []time.Duration{windowDuration - time.Second, time.Second, selectionDuration - time.Second, time.Second} {
		s.Clock.Advance(step)
		actual = append(actual, s.getRequest().Status)
	}

	assert.Equal(t, []api.TripRequestStatus{"open", "closed", "closed", "expired"}, actual)
}

func TestGetTripRequest_SummarizesOnlyLiveOffers(t *testing.T) {
	s := newScenario(t)
	s.agent.SendWithdrawal(s.agent.SubmitOffer(s.tripRequest, testserver.WithTotalPrice("GBP", "100")))
	s.agent.SubmitOffer(s.tripRequest, testserver.WithTotalPrice("GBP", "1000"))
	s.CreateVerifiedAgency().SubmitOffer(s.tripRequest, testserver.WithTotalPrice("GBP", "900"))

	actual := s.getRequest()

	assert.Equal(t, 2, actual.OfferCount)
	assert.Equal(t, &api.Money{Amount: "900.00", Currency: "GBP"}, actual.LowestPrice)
}

func TestGetTripRequest_PrefersItsCurrencyForLowestPrice(t *testing.T) {
	s := newScenario(t)
	s.agent.SubmitOffer(s.tripRequest, testserver.WithTotalPrice("BHD", "100"))
	s.CreateVerifiedAgency().SubmitOffer(s.tripRequest, testserver.WithTotalPrice("GBP", "900"))

	assert.Equal(t, &api.Money{Amount: "900.00", Currency: "GBP"}, s.getRequest().LowestPrice)
}

func TestGetTripRequest_SkipsExpiredOfferForLowestPrice(t *testing.T) {
	s := newScenario(t)
	cheapOffer := s.agent.SubmitOffer(s.tripRequest, testserver.WithTotalPrice("GBP", "900"))
	s.CreateVerifiedAgency().SubmitOffer(s.tripRequest, func(input *api.SubmitOfferInput) { input.ValidUntil = s.tripRequest.SelectionEndsAt })

	s.Clock.Advance(s.Clock.Until(cheapOffer.ValidUntil) + time.Second)

	assert.Equal(t, &api.Money{Amount: "1200.00", Currency: "GBP"}, s.getRequest().LowestPrice)
}

func TestGetTripRequest_AllowsSelectionAfterFirstOffer(t *testing.T) {
	s := newScenario(t)

	s.agent.SubmitOffer(s.tripRequest)

	assert.Equal(t, []api.TripRequestAction{"cancel"}, s.tripRequest.AllowedActions)
	assert.Equal(t, []api.TripRequestAction{"select", "cancel"}, s.getRequest().AllowedActions)
}

func TestGetTripRequest_SuggestsPostingAgainWhenClosedWithoutOffers(t *testing.T) {
	s := newScenario(t)

	s.Clock.Advance(windowDuration)

	assert.Contains(t, s.getRequest().AllowedActions, api.TripRequestActionPostAgain)
}

func TestGetTripRequest_ReportsUnknownID(t *testing.T) {
	startServer(t).CreateTraveller().Get("/requests/"+uuid.NewString()).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestListTripRequests_OmitsOtherTravellers(t *testing.T) {
	assert.Empty(t, listIDs(newScenario(t).CreateTraveller(), "/requests"))
}

func TestListTripRequests_PagesNewestFirst(t *testing.T) {
	s := newScenario(t)
	newest := s.traveller.PostTripRequest()

	firstPage := testserver.Decode[api.TripRequestPage](s.traveller.Get("/requests?limit=1"))

	assert.Equal(t, []api.TripRequest{newest}, firstPage.Items)
	assert.Equal(t, []uuid.UUID{s.tripRequest.ID}, listIDs(s.traveller, "/requests?cursor="+*firstPage.NextCursor))
}

func TestListTripRequests_SplitsRequestsByScope(t *testing.T) {
	s := newScenario(t)
	closedWithOffer, closedWithoutOffer := s.tripRequest, s.traveller.PostTripRequest()
	s.agent.SubmitOffer(closedWithOffer)
	s.Clock.Advance(windowDuration)
	pooled, cancelled := s.traveller.PostTripRequest(testserver.InPool), s.traveller.PostTripRequest()
	s.traveller.SendCancellation(cancelled)

	assert.Equal(t, []uuid.UUID{pooled.ID, closedWithOffer.ID}, listIDs(s.traveller, "/requests?scope=active"))
	assert.Equal(t, []uuid.UUID{cancelled.ID, closedWithoutOffer.ID}, listIDs(s.traveller, "/requests?scope=past"))
	assert.Equal(t, []uuid.UUID{pooled.ID}, listIDs(s.traveller, "/requests?scope=pooled"))
}

func TestListTripRequests_TreatsRequestWithOnlyExpiredOffersAsPast(t *testing.T) {
	s := newScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)

	s.Clock.Advance(s.Clock.Until(offer.ValidUntil) + time.Second)

	assert.Equal(t, []uuid.UUID{s.tripRequest.ID}, listIDs(s.traveller, "/requests?scope=past"))
}
