package market_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func TestReviseOffer_StartsNewVersion(t *testing.T) {
	s := newScenario(t)

	actual := s.agent.ReviseOffer(s.agent.SubmitOffer(s.tripRequest))

	assert.Equal(t, api.OfferStatusRevised, actual.Status)
	assert.Equal(t, 2, actual.Version)
}

func TestReviseOffer_ReturnsWhatIsStored(t *testing.T) {
	s := newScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)
	s.Clock.Advance(day)

	revised := s.agent.ReviseOffer(offer, testserver.WithTotalPrice("GBP", "1100"))

	assert.Equal(t, revised, getAgencyOffer(s.agent, offer).Offer)
}

func TestReviseOffer_ShowsPreviousPriceInItsOwnCurrency(t *testing.T) {
	s := newScenario(t)

	s.agent.ReviseOffer(s.agent.SubmitOffer(s.tripRequest), testserver.WithTotalPrice("AED", "5000"))

	assert.Equal(t, &api.Money{Amount: "1200.00", Currency: "GBP"}, s.listOffers()[0].PreviousTotalPrice)
}

func TestReviseOffer_DropsPreviousPriceWhenPriceStays(t *testing.T) {
	s := newScenario(t)
	discounted := s.agent.ReviseOffer(s.agent.SubmitOffer(s.tripRequest), testserver.WithTotalPrice("GBP", "1100"))

	s.agent.ReviseOffer(discounted, testserver.WithTotalPrice("GBP", "1100.00"))

	assert.Nil(t, s.listOffers()[0].PreviousTotalPrice)
}

func TestReviseOffer_StoresFalseZeroAndEmptyValues(t *testing.T) {
	s := newScenario(t)

	s.agent.ReviseOffer(s.agent.SubmitOffer(s.tripRequest), func(input *api.SubmitOfferInput) {
		input.Refundable, input.CheckedBagKg, input.Exclusions = false, 0, []string{}
	})

	actual := s.listOffers()[0]
	assert.False(t, actual.Refundable)
	assert.Zero(t, actual.CheckedBagKg)
	assert.Empty(t, actual.Exclusions)
}

func TestReviseOffer_NamesWhatChanged(t *testing.T) {
	s := newScenario(t, withHotel)
	type input = api.SubmitOfferInput
	overrides := map[api.OfferChange]func(*input){
		api.OfferChangePrice:      testserver.WithTotalPrice("GBP", "1100"),
		api.OfferChangeFlights:    func(i *input) { i.Segments[0].FlightNo = "4" },
		api.OfferChangeBaggage:    func(i *input) { i.CheckedBagKg = 30 },
		api.OfferChangeHotel:      func(i *input) { i.Board = new(api.BoardHalfBoard) },
		api.OfferChangeInclusions: func(i *input) { i.Inclusions = []string{"Transfer"} },
		api.OfferChangeExclusions: func(i *input) { i.Exclusions = []string{} },
		api.OfferChangeConditions: func(i *input) { i.Refundable = false },
		api.OfferChangeValidity:   func(i *input) { i.ValidUntil = i.ValidUntil.Add(day) },
	}
	for expected, override := range overrides {
		agent := s.CreateVerifiedAgency()

		actual := agent.ReviseOffer(agent.SubmitOffer(s.tripRequest, withThreeStarHotel), withThreeStarHotel, override)

		assert.Equal(t, []api.OfferChange{expected}, actual.Changes)
	}
}

func TestReviseOffer_RejectsStaleVersion(t *testing.T) {
	s := newScenario(t)
	firstVersion := s.agent.SubmitOffer(s.tripRequest)
	s.agent.ReviseOffer(firstVersion)

	s.sendRevision(firstVersion).RequireProblem(http.StatusConflict, api.ProblemCodeOfferChanged)
}

func TestReviseOffer_RejectsClosedWindow(t *testing.T) {
	s := newScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)
	s.Clock.Advance(windowDuration)

	s.sendRevision(offer).RequireProblem(http.StatusConflict, api.ProblemCodeWindowClosed)
}

func TestReviseOffer_RejectsWithdrawnOffer(t *testing.T) {
	s := newScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)
	s.agent.SendWithdrawal(offer)

	s.sendRevision(offer).RequireProblem(http.StatusConflict, api.ProblemCodeOfferWithdrawn)
}
