package realtime_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/config"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func TestRelay_DeliversOfferToTravellerOnOtherInstance(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	traveller, agent := server.CreateTraveller(), server.StartInstance().CreateVerifiedAgency()
	tripRequest := traveller.PostTripRequest()
	socket := traveller.OpenSocket(model.TripRequestRoom(tripRequest.ID))

	offer := agent.SubmitOffer(tripRequest)

	assert.Equal(t, offer.ID, socket.WaitForEvent(api.RealtimeEventTypeOfferCreated).ResourceID)
}

func TestRelay_DisconnectsSuspendedAgencyOnOtherInstance(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	agent := server.CreateVerifiedAgency()
	socket := agent.OpenSocket(model.MarketRoom())

	server.StartInstance().ApplyDecisions(agent, api.AgencyStatusSuspended)

	socket.WaitForClose()
}

func TestRelay_KeepsOrderAcrossNotifications(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket, room := openUserSocket(server)

	events := publishEvents(server.StartInstance().Publisher, room, 500)

	for _, expected := range events {
		require.Equal(t, expected, socket.WaitForEvent(expected.Type))
	}
}

func TestRelay_DoesNotRepeatEventOnItsOwnInstance(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	otherInstance := server.StartInstance()
	user := server.CreateTraveller()
	room := model.UserRoom(user.User.ID)
	localSocket, remoteSocket := user.OpenSocket(room), user.WithServerURL(otherInstance.URL).OpenSocket(room)

	firstEvent := publishEvents(server.Publisher, room, 1)[0]
	remoteSocket.WaitForEvent(firstEvent.Type)
	secondEvent := publishEvents(otherInstance.Publisher, room, 1)[0]

	// Notifications arrive in commit order, so a repeat of firstEvent would precede secondEvent.
	assert.Equal(t, firstEvent, localSocket.WaitForEvent(firstEvent.Type))
	assert.Equal(t, secondEvent, localSocket.WaitForEvent(firstEvent.Type))
}

func TestRelay_ClosesSocketsWhenListenerReconnects(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket, _ := openUserSocket(server)

	restoreDatabase := server.InterruptDatabase()
	restoreDatabase()

	socket.WaitForClose()
}

func TestRelay_DeliversEventsAfterListenerReconnects(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	oldSocket, _ := openUserSocket(server)
	restoreDatabase := server.InterruptDatabase()
	restoreDatabase()
	oldSocket.WaitForClose()
	testserver.WaitUntil(t, func() bool { return database.Ping(t.Context(), server.DB) == nil })
	socket, room := openUserSocket(server)

	expected := publishEvents(server.StartInstance().Publisher, room, 1)[0]

	assert.Equal(t, expected, socket.WaitForEvent(expected.Type))
}

func TestRelay_ClosesSocketsOnOtherInstanceAfterDroppingEvents(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket, _ := openUserSocket(server)
	sender := server.StartInstance(func(settings *config.Config) { settings.Database.MaxConnections = 1 })
	onlyConnection := sender.DB.Begin()

	publishEvents(sender.Publisher, model.MarketRoom(), 20_000)
	onlyConnection.Rollback()

	socket.WaitForClose()
}

func TestRelay_SendsQueuedEventsBeforeClosing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket, room := openUserSocket(server)
	sender := server.StartInstance()
	publishEvents(sender.Publisher, model.MarketRoom(), 2000)
	expected := publishEvents(sender.Publisher, room, 1)[0]

	sender.Close()

	assert.Equal(t, expected, socket.WaitForEvent(expected.Type))
}
