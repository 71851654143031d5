package market_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

// listOffersAsNewMember joins with 2 adults, 1 child and 1 infant, on another date than the offers.
func (s poolScenario) listOffersAsNewMember() []api.Offer {
	traveller := s.CreateTraveller()
	return traveller.ListOffers(testserver.Decode[api.TripRequest](joinPool(traveller, s.poolID)))
}

func TestPoolOffer_NeedsTwoMembers(t *testing.T) {
	newScenario(t, testserver.InPool).sendOffer().RequireProblem(http.StatusConflict, api.ProblemCodePoolTooSmall)
}

func TestPoolOffer_CannotBeRevisedBelowTwoMembers(t *testing.T) {
	s := newPoolScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)
	s.otherMember.SendCancellation(s.otherRequest)

	s.sendRevision(offer).RequireProblem(http.StatusConflict, api.ProblemCodePoolTooSmall)
}

func TestPoolOffer_StaysSelectableBelowTwoMembers(t *testing.T) {
	s := newPoolScenario(t)
	s.agent.SubmitOffer(s.tripRequest)

	s.otherMember.SendCancellation(s.otherRequest)

	assert.Equal(t, []api.OfferAction{"select"}, s.listOffers()[0].AllowedActions)
}

func TestPoolOffer_CountsMembersWhoHaveSelected(t *testing.T) {
	s := newPoolScenario(t)
	selectOffer(s.otherMember, s.CreateVerifiedAgency().SubmitOffer(s.tripRequest))

	s.sendOffer().RequireStatus(http.StatusCreated)
}

func TestPoolOffer_CannotTargetOneMembersRequest(t *testing.T) {
	s := newPoolScenario(t)

	response := s.sendOffer(func(input *api.SubmitOfferInput) { input.PoolID, input.RequestID = nil, &s.tripRequest.ID })

	response.RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestPoolOffer_MustDepartInPoolMonth(t *testing.T) {
	response := newPoolScenario(t).sendOffer(func(input *api.SubmitOfferInput) {
		input.Segments[0].DepartAt, input.Segments[0].ArriveAt = "2027-02-28T13:40", "2027-03-01T00:40"
	})

	response.RequireFieldError("segments.0.departAt", api.FieldErrorCodeOutsidePoolMonth)
}

func TestPoolOffer_RequiresInfantPrice(t *testing.T) {
	response := newPoolScenario(t).sendOffer(func(input *api.SubmitOfferInput) { input.InfantPrice = nil })

	response.RequireFieldError("infantPrice", api.FieldErrorCodeRequired)
}

func TestPoolOffer_AcceptsInfantPriceOfZero(t *testing.T) {
	s := newPoolScenario(t)

	actual := s.agent.SubmitOffer(s.tripRequest, func(input *api.SubmitOfferInput) { input.InfantPrice = new("0") })

	assert.Equal(t, new("0.00"), actual.InfantPrice)
}

func TestPoolOffer_TotalsEachMembersOwnParty(t *testing.T) {
	s := newPoolScenario(t)

	s.agent.SubmitOffer(s.tripRequest)

	assert.Equal(t, "1000.00", s.listOffers()[0].TotalPrice)
	assert.Equal(t, "1550.00", s.listOffersAsNewMember()[0].TotalPrice)
}

func TestPoolOffer_ShowsMembersOwnPreviousTotal(t *testing.T) {
	s := newPoolScenario(t)

	s.agent.ReviseOffer(s.agent.SubmitOffer(s.tripRequest), func(input *api.SubmitOfferInput) { input.PerPersonPrice = new("450") })

	assert.Equal(t, &api.Money{Amount: "1000.00", Currency: "GBP"}, s.listOffers()[0].PreviousTotalPrice)
}

func TestPoolOffer_DoesNotReportMoreSeatsAsPriceChange(t *testing.T) {
	s := newPoolScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)
	joinPool(s.CreateTraveller(), s.poolID)

	assert.Empty(t, s.agent.ReviseOffer(offer).Changes)
}

func TestPoolOffer_WarnsOnlyMembersWithOtherDates(t *testing.T) {
	s := newPoolScenario(t)

	s.agent.SubmitOffer(s.tripRequest)

	assert.Empty(t, s.listOffers()[0].Warnings)
	assert.Equal(t, []api.OfferWarning{api.OfferWarningDifferentDates}, s.listOffersAsNewMember()[0].Warnings)
}

func TestPoolSelection_DecidesOffersForThatMember(t *testing.T) {
	s := newPoolScenario(t)
	selected, other := s.agent.SubmitOffer(s.tripRequest), s.CreateVerifiedAgency().SubmitOffer(s.tripRequest)

	selectOffer(s.traveller, selected)

	assert.Equal(t, map[uuid.UUID]api.OfferStatus{selected.ID: "selected", other.ID: "lost"}, getStatusesByID(s.listOffers()))
}

func TestPoolSelection_ChangesNothingForOtherMembers(t *testing.T) {
	s := newPoolScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)
	s.CreateVerifiedAgency().SubmitOffer(s.tripRequest)
	s.Clock.Advance(day)
	expected := s.listOffers()

	selectOffer(s.otherMember, offer)

	assert.Equal(t, expected, s.listOffers())
}

func TestPoolSelection_RejectsMemberWhoLeft(t *testing.T) {
	s := newPoolScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)
	s.traveller.SendCancellation(s.tripRequest)

	s.traveller.SendSelection(offer).RequireProblem(http.StatusConflict, api.ProblemCodeRequestCancelled)
}

func TestPoolSelection_UsesCurrentRequestOfMemberWhoJoinedAgain(t *testing.T) {
	s := newPoolScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)
	s.traveller.SendCancellation(s.tripRequest)
	currentRequest := s.traveller.PostTripRequest(testserver.InPool)

	booking := selectOffer(s.traveller, offer)

	assert.Equal(t, &booking.ID, s.traveller.GetTripRequest(currentRequest).BookingID)
}

func TestPoolOffers_SettleWhenNoMemberCanSelect(t *testing.T) {
	s := newPoolScenario(t)
	otherAgent := s.CreateVerifiedAgency()
	booked, unbooked := s.agent.SubmitOffer(s.tripRequest), otherAgent.SubmitOffer(s.tripRequest)
	selectOffer(s.traveller, booked)

	s.otherMember.SendCancellation(s.otherRequest)

	assert.Equal(t, api.OfferStatusSelected, getAgencyOffer(s.agent, booked).Offer.Status)
	assert.Equal(t, api.OfferStatusLost, getAgencyOffer(otherAgent, unbooked).Offer.Status)
}
