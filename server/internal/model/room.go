package model

import (
	"strings"

	"github.com/google/uuid"
)

// RoomKind is the part of a room's name before the colon.
type RoomKind string

// The kinds of room.
const (
	RoomKindTripRequest RoomKind = "request"
	RoomKindPool        RoomKind = "pool"
	RoomKindBooking     RoomKind = "booking"
	RoomKindUser        RoomKind = "user"
	RoomKindMarket      RoomKind = "market"
)

// Room is a set of sockets that receive the same events.
type Room struct {
	Kind RoomKind
	// ID is uuid.Nil for the market room.
	ID uuid.UUID
}

// TripRequestRoom returns the room "request:<id>".
func TripRequestRoom(id uuid.UUID) Room { return Room{Kind: RoomKindTripRequest, ID: id} }

// PoolRoom returns the room "pool:<id>".
func PoolRoom(id uuid.UUID) Room { return Room{Kind: RoomKindPool, ID: id} }

// BookingRoom returns the room "booking:<id>".
func BookingRoom(id uuid.UUID) Room { return Room{Kind: RoomKindBooking, ID: id} }

// UserRoom returns the room "user:<id>".
func UserRoom(id uuid.UUID) Room { return Room{Kind: RoomKindUser, ID: id} }

// MarketRoom returns the room "market".
func MarketRoom() Room { return Room{Kind: RoomKindMarket} }

func (r Room) String() string {
	if r.Kind == RoomKindMarket {
		return string(r.Kind)
	}
	return string(r.Kind) + ":" + r.ID.String()
}

// ParseRoom is the inverse of Room.String. It accepts no other spelling of a room's name.
func ParseRoom(name string) (room Room, ok bool) {
	kind, idText, _ := strings.Cut(name, ":")
	room.Kind = RoomKind(kind)
	switch room.Kind {
	case RoomKindMarket:
	case RoomKindTripRequest, RoomKindPool, RoomKindBooking, RoomKindUser:
		id, err := uuid.Parse(idText)
		if err != nil {
			return Room{}, false
		}
		room.ID = id
	default:
		return Room{}, false
	}
	return room, room.String() == name
}
