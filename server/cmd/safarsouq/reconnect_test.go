package main_test

import (
	"errors"
	"flag"
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

var socketCount = flag.Int("sockets", 1000, "number of sockets that reconnect at once")

func TestServe_AcceptsEverySocketThatReconnectsAfterRestart(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	accessToken := server.CreateVerifiedAgency().AccessToken
	oldInstance, newInstance := startProcess(t, server), startProcess(t, server)
	sockets := make([]*websocket.Conn, *socketCount)
	runForEachSocket(t, func(index int) (err error) {
		sockets[index], err = subscribeWithBackoff(t, oldInstance, accessToken)
		return err
	})

	oldInstance.sendSIGKILL()
	runForEachSocket(t, func(index int) (err error) {
		_ = sockets[index].Close()
		sockets[index], err = subscribeWithBackoff(t, newInstance, accessToken)
		return err
	})

	traveller := server.CreateTraveller().WithServerURL(newInstance.url)
	traveller.Post("/requests", newFutureTripRequestInput()).RequireStatus(http.StatusCreated)
	runForEachSocket(t, func(index int) error { return readMessageOfType(sockets[index], "request.created") })
}

// runForEachSocket runs every call of action at once.
func runForEachSocket(t *testing.T, action func(index int) error) {
	t.Helper()
	var group errgroup.Group
	for index := range *socketCount {
		group.Go(func() error { return action(index) })
	}
	require.NoError(t, group.Wait())
}

// subscribeWithBackoff retries as the app does, because a burst can overflow the listen queue.
func subscribeWithBackoff(t *testing.T, instance *process, accessToken string) (*websocket.Conn, error) {
	for delay := time.Second; ; delay *= 2 {
		socket, err := subscribeToMarket(instance, accessToken)
		if err == nil {
			t.Cleanup(func() { _ = socket.Close() })
			return socket, nil
		}
		if delay > testserver.WaitTimeout {
			return nil, err
		}
		t.Logf("retrying after: %v", err)
		time.Sleep(rand.N(delay))
	}
}

func subscribeToMarket(instance *process, accessToken string) (*websocket.Conn, error) {
	socket, err := testserver.DialWebSocket(instance.url)
	if err != nil {
		return nil, err
	}
	err = errors.Join(
		socket.WriteJSON(api.RealtimeCommand{Type: api.RealtimeCommandTypeAuthenticate, AccessToken: &accessToken}),
		socket.WriteJSON(api.RealtimeCommand{Type: api.RealtimeCommandTypeSubscribe, Room: new("market")}),
		readMessageOfType(socket, "subscribed"),
	)
	if err != nil {
		return nil, errors.Join(err, socket.Close())
	}
	return socket, nil
}

func readMessageOfType(socket *websocket.Conn, expectedType string) error {
	if err := socket.SetReadDeadline(time.Now().Add(testserver.WaitTimeout)); err != nil {
		return err
	}
	var message struct{ Type string }
	if err := socket.ReadJSON(&message); err != nil {
		return err
	}
	if message.Type != expectedType {
		return fmt.Errorf("expected message type %s, found %s", expectedType, message.Type)
	}
	return nil
}
