package realtime

import (
	"context"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"

	"safarsouq/server/internal/model"
)

const (
	authenticationTimeout = 5 * time.Second
	maxCommandBytes       = 4 * 1024
)

var upgrader = websocket.Upgrader{
	// Commands are short, and an idle socket needs no write buffer.
	ReadBufferSize:  512,
	WriteBufferPool: &sync.Pool{},
	// A socket authenticates with a message and not a cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
}

// Handler upgrades HTTP requests to sockets that speak the Realtime* messages of openapi.yaml.
type Handler struct {
	Hub    *Hub
	Clock  clockwork.Clock
	Logger *slog.Logger
	// Authenticate returns the token's actor and expiry, or an *apperror.Error if it is refused.
	Authenticate func(ctx context.Context, accessToken string) (model.Actor, time.Time, error)
	// AuthorizeRoom returns an *apperror.Error unless actor may subscribe to room.
	AuthorizeRoom func(ctx context.Context, actor model.Actor, room model.Room) error
}

// ServeHTTP returns after the upgrade, which releases net/http's buffers and its goroutine's stack.
func (h *Handler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	connection.SetReadLimit(maxCommandBytes)

	clientSocket := &socket{connection: connection}
	expiryTimer := h.Clock.AfterFunc(authenticationTimeout, clientSocket.closeAfterFlush)
	if !h.Hub.addSocket(clientSocket) {
		expiryTimer.Stop()
		clientSocket.closeConnection()
		return
	}
	newClient := &client{handler: h, socket: clientSocket, expiryTimer: expiryTimer}
	go newClient.readCommands()
}
