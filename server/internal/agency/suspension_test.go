package agency_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func TestSuspend_WithdrawsLiveOffers(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := server.CreateOfferFixture()

	server.ApplyDecisions(fixture.Agent, api.AgencyStatusSuspended)

	assert.Equal(t, api.OfferStatusWithdrawn, fixture.Traveller.ListOffers(fixture.TripRequest)[0].Status)
}

func TestSuspend_PublishesWithdrawalToTraveller(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := server.CreateOfferFixture()
	socket := fixture.Traveller.OpenSocket(model.TripRequestRoom(fixture.TripRequest.ID))

	server.ApplyDecisions(fixture.Agent, api.AgencyStatusSuspended)

	assert.Equal(t, fixture.Offer.ID, socket.WaitForEvent(api.RealtimeEventTypeOfferWithdrawn).ResourceID)
}

func TestSuspend_ClosesSocketsOfAgent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	agent := server.CreateVerifiedAgency()
	socket := agent.OpenSocket(model.MarketRoom())

	server.ApplyDecisions(agent, api.AgencyStatusSuspended)

	socket.WaitForClose()
}

func TestSuspend_LeavesNoLiveOfferWhenRacingSubmission(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	reviewer, traveller := server.CreateReviewer(), server.CreateTraveller()
	tripRequest := traveller.PostTripRequest()

	for range 30 {
		agent := server.CreateVerifiedAgency()
		responses := testserver.RunConcurrently(
			func() *testserver.Response { return reviewer.SendDecision(agent, api.AgencyStatusSuspended) },
			func() *testserver.Response { return agent.Post("/offers", testserver.NewOfferInput(tripRequest)) },
		)
		responses[0].RequireStatus(http.StatusOK)
		require.Contains(t, []int{http.StatusCreated, http.StatusForbidden}, responses[1].Status)
	}

	for _, offer := range traveller.ListOffers(tripRequest) {
		assert.Equal(t, api.OfferStatusWithdrawn, offer.Status)
	}
}

func TestReinstate_RestoresNoOffer(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := server.CreateOfferFixture()

	server.ApplyDecisions(fixture.Agent, api.AgencyStatusSuspended, api.AgencyStatusVerified)

	assert.Equal(t, api.OfferStatusWithdrawn, fixture.Traveller.ListOffers(fixture.TripRequest)[0].Status)
}

func TestReinstate_KeepsFirstVerificationDate(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	agent := server.CreateAgency(api.AgencyStatusSuspended)
	server.Clock.Advance(time.Hour)

	server.ApplyDecisions(agent, api.AgencyStatusVerified)

	assert.Equal(t, &testserver.StartTime, getOwnAgency(agent).VerifiedAt)
}
