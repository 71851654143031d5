package market_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func TestEvents_ReportEachOfferChangeToRequestRoom(t *testing.T) {
	s := newScenario(t)
	room := model.TripRequestRoom(s.tripRequest.ID)
	socket := s.traveller.OpenSocket(room)

	offer := s.agent.SubmitOffer(s.tripRequest)
	s.agent.SendWithdrawal(s.agent.ReviseOffer(offer))

	assert.Equal(t, []model.Event{
		{Type: "offer.created", Room: room.String(), ResourceID: offer.ID},
		{Type: "offer.updated", Room: room.String(), ResourceID: offer.ID},
		{Type: "offer.withdrawn", Room: room.String(), ResourceID: offer.ID},
	}, socket.ReadEvents())
}

func TestEvents_ReportEachOf50ConcurrentOffers(t *testing.T) {
	s := newScenario(t)
	socket := s.traveller.OpenSocket(model.TripRequestRoom(s.tripRequest.ID))
	var submissions []func() *testserver.Response
	for range 50 {
		agent := s.CreateVerifiedAgency()
		submissions = append(submissions, func() *testserver.Response { return agent.Post("/offers", testserver.NewOfferInput(s.tripRequest)) })
	}

	testserver.RunConcurrently(submissions...)

	eventOfferIDs := model.MapSlice(socket.ReadEvents(), func(event model.Event) uuid.UUID { return event.ResourceID })
	assert.Len(t, eventOfferIDs, 50)
	assert.ElementsMatch(t, getOfferIDs(s.listOffers()...), eventOfferIDs)
}

func TestEvents_ReportPoolOfferToMemberAndAgentRooms(t *testing.T) {
	s := newPoolScenario(t)
	sockets := model.MapSlice([]*testserver.Client{s.traveller, s.otherMember, s.agent}, func(client *testserver.Client) *testserver.Socket {
		return client.OpenSocket(model.UserRoom(client.User.ID))
	})

	offer := s.agent.SubmitOffer(s.tripRequest)

	for _, socket := range sockets {
		assert.Equal(t, offer.ID, socket.WaitForEvent(api.RealtimeEventTypeOfferCreated).ResourceID)
	}
}

func TestEvents_AreNotRepeatedForRetry(t *testing.T) {
	s := newScenario(t)
	agent := s.agent.WithIdempotencyKey("key")
	agent.SubmitOffer(s.tripRequest)
	socket := s.traveller.OpenSocket(model.TripRequestRoom(s.tripRequest.ID))

	agent.SubmitOffer(s.tripRequest)

	assert.Empty(t, socket.ReadEvents())
}

func TestEvents_ReportNewPrivateRequestToMarketRoom(t *testing.T) {
	s := newScenario(t)
	socket := s.agent.OpenSocket(model.MarketRoom())

	tripRequest := s.traveller.PostTripRequest()

	assert.Equal(t, []model.Event{{Type: "request.created", Room: "market", ResourceID: tripRequest.ID}}, socket.ReadEvents())
}

func TestEvents_ReportNewPoolToMarketRoomOnce(t *testing.T) {
	s := newScenario(t)
	socket := s.agent.OpenSocket(model.MarketRoom())

	poolID := *s.traveller.PostTripRequest(testserver.InPool).PoolID
	joinPool(s.CreateTraveller(), poolID)

	assert.Equal(t, []model.Event{
		{Type: "request.created", Room: "market", ResourceID: poolID},
		{Type: "pool.updated", Room: "market", ResourceID: poolID},
	}, socket.ReadEvents())
}

func TestEvents_ReportCancelledMembershipToPoolRoom(t *testing.T) {
	s := newPoolScenario(t)
	socket := s.traveller.OpenSocket(model.PoolRoom(s.poolID))

	s.otherMember.SendCancellation(s.otherRequest)

	assert.Equal(t, model.NewEvents(api.RealtimeEventTypePoolUpdated, s.poolID, model.PoolRoom(s.poolID)), socket.ReadEvents())
}

func TestAuthorizeRoom_RefusesMemberWhoLeftPool(t *testing.T) {
	s := newPoolScenario(t)
	s.traveller.SendCancellation(s.tripRequest)

	reply := s.traveller.OpenSocket().Subscribe(model.PoolRoom(s.poolID).String())

	assert.Equal(t, new(api.RealtimeErrorCodeForbidden), reply.Code)
}

func TestNotifications_GivePoolMemberTheirOwnRequestAndTotal(t *testing.T) {
	s := newPoolScenario(t)

	s.agent.SubmitOffer(s.tripRequest)

	notifications := listNotifications(s.otherMember, api.NotificationTypeOfferCreated)
	require.Len(t, notifications, 1)
	assert.Equal(t, &s.otherRequest.ID, notifications[0].RequestID)
	assert.Equal(t, &api.Money{Amount: "1000.00", Currency: "GBP"}, notifications[0].Price)
}

func TestNotifications_ReportRevisionOnlyToUndecidedMembers(t *testing.T) {
	s := newPoolScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)
	selectOffer(s.otherMember, offer)

	s.agent.ReviseOffer(offer)

	assert.Len(t, listNotifications(s.traveller, api.NotificationTypeOfferRevised), 1)
	assert.Empty(t, listNotifications(s.otherMember, api.NotificationTypeOfferRevised))
}

func TestNotifications_ReportLostOfferOnlyToItsAgent(t *testing.T) {
	s := newScenario(t)
	selectedAgent := s.CreateVerifiedAgency()
	s.agent.SubmitOffer(s.tripRequest)

	selectOffer(s.traveller, selectedAgent.SubmitOffer(s.tripRequest))

	assert.Len(t, listNotifications(s.agent, api.NotificationTypeOfferLost), 1)
	assert.Empty(t, listNotifications(selectedAgent, api.NotificationTypeOfferLost))
}
