package model

import (
	"github.com/google/uuid"

	"safarsouq/server/api"
)

// Event tells the subscribers of a room to refetch a resource.
type Event = api.RealtimeEvent

// NewEvents returns one event about resourceID for each of rooms.
func NewEvents(eventType api.RealtimeEventType, resourceID uuid.UUID, rooms ...Room) []Event {
	events := make([]Event, len(rooms))
	for index, room := range rooms {
		events[index] = Event{Type: eventType, Room: room.String(), ResourceID: resourceID}
	}
	return events
}

// Publisher reaches the sockets on every server instance. Call it after the commit. Neither method blocks.
type Publisher interface {
	Publish(events ...Event)
	// DisconnectUser closes the user's sockets after they have sent the events published so far.
	DisconnectUser(userID uuid.UUID)
}
