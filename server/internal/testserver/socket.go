package testserver

import (
	"encoding/json"
	"errors"
	"net"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
)

// Socket is the client side of one WebSocket.
type Socket struct {
	Connection *websocket.Conn

	t testing.TB
	// events were received while the test waited for a reply.
	events []model.Event
}

// DialWebSocket connects to the /ws route of the server at serverURL.
func DialWebSocket(serverURL string) (*websocket.Conn, error) {
	socketURL := strings.Replace(serverURL, "http", "ws", 1) + "/ws"
	connection, _, err := websocket.DefaultDialer.Dial(socketURL, nil) //nolint:bodyclose // The dialer closes the body.
	return connection, err
}

// DialSocket opens a socket without authenticating it, and closes it after the test.
func (c *Client) DialSocket() *Socket {
	c.t.Helper()
	connection, err := DialWebSocket(c.serverURL)
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = connection.Close() })
	return &Socket{Connection: connection, t: c.t}
}

// OpenSocket returns an authenticated socket that is subscribed to rooms.
func (c *Client) OpenSocket(rooms ...model.Room) *Socket {
	c.t.Helper()
	socket := c.DialSocket()
	socket.Authenticate(c.AccessToken)
	for _, room := range rooms {
		reply := socket.Subscribe(room.String())
		require.Equal(c.t, api.RealtimeReply{Type: api.RealtimeReplyTypeSubscribed, Room: new(room.String())}, reply)
	}
	return socket
}

// SendCommand sends one command.
func (s *Socket) SendCommand(command api.RealtimeCommand) {
	s.t.Helper()
	require.NoError(s.t, s.Connection.WriteJSON(command))
}

// Authenticate sends an authenticate command, which has no reply if it succeeds.
func (s *Socket) Authenticate(accessToken string) {
	s.t.Helper()
	s.SendCommand(api.RealtimeCommand{Type: api.RealtimeCommandTypeAuthenticate, AccessToken: &accessToken})
}

// Subscribe sends a subscribe command and returns its reply.
func (s *Socket) Subscribe(room string) api.RealtimeReply {
	s.t.Helper()
	s.SendCommand(api.RealtimeCommand{Type: api.RealtimeCommandTypeSubscribe, Room: &room})
	return s.ReadReply()
}

// ReadReply waits for the next reply, and keeps the events that precede it.
func (s *Socket) ReadReply() api.RealtimeReply {
	s.t.Helper()
	for {
		if reply, isReply := s.readMessage(); isReply {
			return reply
		}
	}
}

// Ping waits until the server has handled every earlier command.
func (s *Socket) Ping() {
	s.t.Helper()
	s.SendCommand(api.RealtimeCommand{Type: api.RealtimeCommandTypePing})
	require.Equal(s.t, api.RealtimeReplyTypePong, s.ReadReply().Type)
}

// ReadEvents returns the unread events that this instance has published so far. It needs no delay
// to show that there are none, because the server answers a ping after the events queued before it.
func (s *Socket) ReadEvents() []model.Event {
	s.t.Helper()
	s.Ping()
	events := s.events
	s.events = nil
	return events
}

// WaitForEvent returns the next event of eventType, and discards the events before it.
func (s *Socket) WaitForEvent(eventType api.RealtimeEventType) model.Event {
	s.t.Helper()
	for {
		for len(s.events) > 0 {
			event := s.events[0]
			s.events = s.events[1:]
			if event.Type == eventType {
				return event
			}
		}
		s.readMessage()
	}
}

// WaitForClose discards messages until the server closes the socket.
func (s *Socket) WaitForClose() {
	s.t.Helper()
	err := s.Connection.SetReadDeadline(time.Now().Add(WaitTimeout))
	for err == nil {
		_, _, err = s.Connection.ReadMessage()
	}
	networkError, isNetworkError := errors.AsType[net.Error](err)
	require.False(s.t, isNetworkError && networkError.Timeout(), "socket is still open after %s", WaitTimeout)
}

// readMessage returns a reply, or appends an event to s.events.
func (s *Socket) readMessage() (reply api.RealtimeReply, isReply bool) {
	s.t.Helper()
	require.NoError(s.t, s.Connection.SetReadDeadline(time.Now().Add(WaitTimeout)))
	_, message, err := s.Connection.ReadMessage()
	require.NoError(s.t, err)

	require.NoError(s.t, json.Unmarshal(message, &reply))
	if reply.Type.Valid() {
		return reply, true
	}
	var event model.Event
	require.NoError(s.t, json.Unmarshal(message, &event))
	require.True(s.t, event.Type.Valid(), "unknown message %s", message)
	s.events = append(s.events, event)
	return api.RealtimeReply{}, false
}
