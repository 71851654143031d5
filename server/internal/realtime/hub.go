// Package realtime delivers events to WebSocket clients, on this and other server instances.
package realtime

import (
	"slices"
	"sync"

	"github.com/google/uuid"

	"safarsouq/server/internal/model"
)

// socketIndex groups sockets by a key, and holds no empty group. Most groups have one member, for
// which a slice is much smaller than a map.
type socketIndex[Key comparable] map[Key][]*socket

func (i socketIndex[Key]) add(key Key, member *socket) {
	if !slices.Contains(i[key], member) {
		i[key] = append(i[key], member)
	}
}

func (i socketIndex[Key]) remove(key Key, member *socket) {
	i[key] = slices.DeleteFunc(i[key], func(other *socket) bool { return other == member })
	if len(i[key]) == 0 {
		delete(i, key)
	}
}

// Hub tracks this instance's sockets. It does no network I/O while it holds its lock.
type Hub struct {
	mutex         sync.RWMutex
	sockets       map[*socket]struct{}
	socketsByRoom socketIndex[string]
	socketsByUser socketIndex[uuid.UUID]
	isClosed      bool
	openSockets   sync.WaitGroup
}

// NewHub returns a hub without sockets.
func NewHub() *Hub {
	return &Hub{sockets: map[*socket]struct{}{}, socketsByRoom: socketIndex[string]{}, socketsByUser: socketIndex[uuid.UUID]{}}
}

// Publish queues each event for the sockets in its room.
func (h *Hub) Publish(events ...model.Event) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, event := range events {
		subscribers := h.socketsByRoom[event.Room]
		if len(subscribers) == 0 {
			continue
		}
		message := encodeJSON(event)
		for _, subscriber := range subscribers {
			subscriber.send(message)
		}
	}
}

// DisconnectUser closes the user's sockets after they have sent their queued events.
func (h *Hub) DisconnectUser(userID uuid.UUID) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, member := range h.socketsByUser[userID] {
		member.closeAfterFlush()
	}
}

// DisconnectAll closes every socket, which makes each client reconnect and refetch.
func (h *Hub) DisconnectAll() {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for member := range h.sockets {
		member.closeAfterFlush()
	}
}

// CountSockets returns the number of open sockets.
func (h *Hub) CountSockets() int {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return len(h.sockets)
}

// Close refuses new sockets, closes the open ones and waits for them.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.isClosed = true
	h.mutex.Unlock()
	h.DisconnectAll()
	h.openSockets.Wait()
}

func (h *Hub) addSocket(member *socket) (isAdded bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed {
		return false
	}
	h.sockets[member] = struct{}{}
	h.openSockets.Add(1)
	return true
}

func (h *Hub) removeSocket(member *socket, userID uuid.UUID, rooms []string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, room := range rooms {
		h.socketsByRoom.remove(room, member)
	}
	h.socketsByUser.remove(userID, member)
	delete(h.sockets, member)
	h.openSockets.Done()
}

func (h *Hub) assignUser(member *socket, userID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.socketsByUser.add(userID, member)
}

// joinRoom queues confirmation under the lock, so that it precedes the room's first event and no
// event after it is missed.
func (h *Hub) joinRoom(member *socket, room string, confirmation []byte) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.socketsByRoom.add(room, member)
	member.send(confirmation)
}

func (h *Hub) leaveRoom(member *socket, room string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.socketsByRoom.remove(room, member)
}
