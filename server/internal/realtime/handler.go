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
	commandTimeout        = 10 * time.Second
	maxCommandBytes       = 4 * 1024
	maxDatabaseCommands   = 8
)

var upgrader = websocket.Upgrader{
	// Commands are short, and an idle socket needs no write buffer.
	ReadBufferSize:  256,
	WriteBufferPool: &sync.Pool{},
	// A socket authenticates with a message and not a cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
}

// Authorizer decides who may connect and subscribe. Each function refuses with an *apperror.Error.
type Authorizer struct {
	Authenticate  func(ctx context.Context, accessToken string) (actor model.Actor, expiresAt time.Time, err error)
	AuthorizeRoom func(ctx context.Context, actor model.Actor, room model.Room) error
}

// Handler upgrades HTTP requests to sockets that speak the Realtime* messages of openapi.yaml.
type Handler struct {
	hub        *Hub
	clock      clockwork.Clock
	logger     *slog.Logger
	authorizer Authorizer
	// commandSemaphore holds one element for each command that is using the database.
	commandSemaphore chan struct{}
}

// NewHandler returns a handler that adds its sockets to hub.
func NewHandler(hub *Hub, clock clockwork.Clock, logger *slog.Logger, authorizer Authorizer) *Handler {
	return &Handler{
		hub:              hub,
		clock:            clock,
		logger:           logger,
		authorizer:       authorizer,
		commandSemaphore: make(chan struct{}, maxDatabaseCommands),
	}
}

// ServeHTTP returns after the upgrade, which releases net/http's buffers and its goroutine's stack.
func (h *Handler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	connection.SetReadLimit(maxCommandBytes)

	clientSocket := &socket{connection: connection}
	expiryTimer := h.clock.AfterFunc(authenticationTimeout, clientSocket.closeAfterFlush)
	if !h.hub.addSocket(clientSocket) {
		expiryTimer.Stop()
		clientSocket.closeConnection()
		return
	}
	newClient := &client{handler: h, socket: clientSocket, expiryTimer: expiryTimer}
	go newClient.readCommands()
}

// runDatabaseCommand runs command when its turn comes, in order of arrival. Without the limit,
// thousands of reconnecting sockets would take the connection pool from the HTTP requests, and
// time out together.
func (h *Handler) runDatabaseCommand(command func(ctx context.Context)) {
	h.commandSemaphore <- struct{}{}
	defer func() { <-h.commandSemaphore }()
	ctx, cancel := context.WithTimeout(context.Background(), commandTimeout)
	defer cancel()
	command(ctx)
}
