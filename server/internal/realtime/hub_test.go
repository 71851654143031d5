package realtime_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func TestPublish_DeliversEventsInOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket, room := openUserSocket(server)

	expected := publishEvents(server.Hub, room, 200)

	assert.Equal(t, expected, socket.ReadEvents())
}

func TestPublish_DisconnectsOnlyClientThatStopsReading(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateTraveller()
	room := model.UserRoom(user.User.ID)
	stalledSocket, readingSocket := user.OpenSocket(room), user.OpenSocket(room)

	// The kernel's buffers fill before the socket's queue does. The batches total about 60 MB at most.
	const batchSize, maxBatchCount = 500, 1000
	for batchCount := 0; server.Hub.CountSockets() == 2 && batchCount < maxBatchCount; batchCount++ {
		publishEvents(server.Hub, room, batchSize)
		require.Len(t, readingSocket.ReadEvents(), batchSize)
	}

	stalledSocket.WaitForClose()
}

func TestDisconnectUser_DeliversEarlierEventsFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket, room := openUserSocket(server)
	expected := publishEvents(server.Hub, room, 1)[0]

	server.Hub.DisconnectUser(room.ID)

	assert.Equal(t, expected, socket.WaitForEvent(expected.Type))
	socket.WaitForClose()
}

func TestDisconnectUser_KeepsSocketsOfOtherUsers(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	_, disconnectedRoom := openUserSocket(server)
	socket, room := openUserSocket(server)

	server.Hub.DisconnectUser(disconnectedRoom.ID)

	expected := publishEvents(server.Hub, room, 1)
	assert.Equal(t, expected, socket.ReadEvents())
}

func TestClose_RemovesEverySocket(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	openUserSocket(server)

	server.Hub.Close()

	assert.Zero(t, server.Hub.CountSockets())
}
