package realtime_test

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/realtime"
	"safarsouq/server/internal/testserver"
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// openUserSocket returns a new traveller's socket, subscribed to that traveller's room.
func openUserSocket(server *testserver.Server) (*testserver.Socket, model.Room) {
	user := server.CreateTraveller()
	room := model.UserRoom(user.User.ID)
	return user.OpenSocket(room), room
}

func publishEvents(publisher model.Publisher, room model.Room, eventCount int) []model.Event {
	var events []model.Event
	for range eventCount {
		events = append(events, model.NewEvents(api.RealtimeEventTypeNotificationCreated, model.NewID(), room)...)
	}
	publisher.Publish(events...)
	return events
}

// connectToPermissiveHandler returns a client of a handler that allows every room.
func connectToPermissiveHandler(
	t *testing.T, server *testserver.Server, authenticate func(context.Context, string) (model.Actor, time.Time, error),
) *testserver.Client {
	t.Helper()
	allowRoom := func(context.Context, model.Actor, model.Room) error { return nil }
	authorizer := realtime.Authorizer{Authenticate: authenticate, AuthorizeRoom: allowRoom}
	httpServer := httptest.NewServer(realtime.NewHandler(server.Hub, server.Clock, slog.New(slog.DiscardHandler), authorizer))
	t.Cleanup(httpServer.Close)
	return server.CreateTraveller().WithServerURL(httpServer.URL)
}

func TestSocket_ClosesWithoutAuthenticationAfter5Seconds(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket := server.NewAnonymousClient().DialSocket()
	socket.Ping()

	server.Clock.Advance(5 * time.Second)

	socket.WaitForClose()
}

func TestSocket_StaysOpenWhileServerIsSlowToAuthenticate(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	authenticateSlowly := func(ctx context.Context, accessToken string) (model.Actor, time.Time, error) {
		server.Clock.Advance(time.Minute)
		return server.Auth.Authenticate(ctx, accessToken)
	}

	socket := connectToPermissiveHandler(t, server, authenticateSlowly).OpenSocket()

	assert.Equal(t, api.RealtimeReplyTypeSubscribed, socket.Subscribe("market").Type)
}

func TestSocket_ClosesAsUnavailableWhenDatabaseIsUnreachable(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateTraveller()
	server.InterruptDatabase()

	socket := user.OpenSocket()

	assert.Equal(t, new(api.RealtimeErrorCodeUnavailable), socket.ReadReply().Code)
	socket.WaitForClose()
}

func TestSocket_ClosesAfterInvalidToken(t *testing.T) {
	t.Parallel()
	socket := testserver.New(t).NewAnonymousClient().DialSocket()

	socket.Authenticate("invalid token")

	assert.Equal(t, new(api.RealtimeErrorCodeUnauthenticated), socket.ReadReply().Code)
	socket.WaitForClose()
}

func TestSocket_ClosesAtTokenExpiry(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, testserver.WithAccessTokenLifetime(15*time.Minute))
	socket, _ := openUserSocket(server)

	server.Clock.Advance(15 * time.Minute)

	socket.WaitForClose()
}

func TestSocket_OutlivesFirstTokenAfterAuthenticatingAgain(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, testserver.WithAccessTokenLifetime(15*time.Minute))
	user := server.CreateTraveller()
	room := model.UserRoom(user.User.ID)
	socket := user.OpenSocket(room)
	server.Clock.Advance(10 * time.Minute)

	socket.Authenticate(server.SignIn(user.User.Email).AccessToken)
	socket.Ping()
	server.Clock.Advance(10 * time.Minute)

	assert.Equal(t, api.RealtimeReplyTypeSubscribed, socket.Subscribe(room.String()).Type)
}

func TestSocket_RejectsTokenOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket, _ := openUserSocket(server)

	socket.Authenticate(server.CreateTraveller().AccessToken)

	assert.Equal(t, new(api.RealtimeErrorCodeUnauthenticated), socket.ReadReply().Code)
}

func TestSocket_ReportsInvalidMessages(t *testing.T) {
	t.Parallel()
	socket, _ := openUserSocket(testserver.New(t))

	for _, message := range []string{"", "null", `{"type":"publish"}`, `{"type":"subscribe"}`, `{"type":"subscribe","room":1}`} {
		require.NoError(t, socket.Connection.WriteMessage(websocket.TextMessage, []byte(message)))
		assert.Equal(t, new(api.RealtimeErrorCodeInvalidMessage), socket.ReadReply().Code, "message %q", message)
	}
}

func TestSocket_ClosesAfterFrameOver4KB(t *testing.T) {
	t.Parallel()
	socket, _ := openUserSocket(testserver.New(t))

	require.NoError(t, socket.Connection.WriteMessage(websocket.TextMessage, make([]byte, 4097)))

	socket.WaitForClose()
}

func TestSubscribe_RequiresAuthentication(t *testing.T) {
	t.Parallel()
	socket := testserver.New(t).NewAnonymousClient().DialSocket()

	assert.Equal(t, new(api.RealtimeErrorCodeUnauthenticated), socket.Subscribe("market").Code)
}

func TestSubscribe_RefusesInvalidRoomName(t *testing.T) {
	t.Parallel()
	socket, _ := openUserSocket(testserver.New(t))

	assert.Equal(t, new(api.RealtimeErrorCodeForbidden), socket.Subscribe("user:*").Code)
}

func TestSubscribe_DeliversNothingFromRefusedRoom(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket, _ := openUserSocket(server)
	otherRoom := model.UserRoom(model.NewID())
	require.Equal(t, new(api.RealtimeErrorCodeForbidden), socket.Subscribe(otherRoom.String()).Code)

	publishEvents(server.Publisher, otherRoom, 1)

	assert.Empty(t, socket.ReadEvents())
}

func TestSubscribe_DeliversOnceAfterRepeatedSubscription(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket, room := openUserSocket(server)
	socket.Subscribe(room.String())

	expected := publishEvents(server.Publisher, room, 1)

	assert.Equal(t, expected, socket.ReadEvents())
}

func TestSubscribe_Refuses51stRoom(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	rooms := make([]model.Room, 50)
	for index := range rooms {
		rooms[index] = model.PoolRoom(model.NewID())
	}
	socket := connectToPermissiveHandler(t, server, server.Auth.Authenticate).OpenSocket(rooms...)

	assert.Equal(t, new(api.RealtimeErrorCodeRoomLimit), socket.Subscribe("market").Code)
}

func TestUnsubscribe_StopsEvents(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket, room := openUserSocket(server)
	socket.SendCommand(api.RealtimeCommand{Type: api.RealtimeCommandTypeUnsubscribe, Room: new(room.String())})
	socket.Ping()

	publishEvents(server.Publisher, room, 1)

	assert.Empty(t, socket.ReadEvents())
}
