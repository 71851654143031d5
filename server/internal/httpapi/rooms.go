package httpapi

import (
	"context"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/model"
)

// authorizeRoom returns a refusal unless actor may subscribe to room.
func (h *Handlers) authorizeRoom(ctx context.Context, actor model.Actor, room model.Room) error {
	switch room.Kind {
	case model.RoomKindBooking:
		return h.Booking.AuthorizeRoom(ctx, actor, room.ID)
	case model.RoomKindTripRequest, model.RoomKindPool, model.RoomKindMarket:
		return h.Market.AuthorizeRoom(ctx, actor, room)
	case model.RoomKindUser:
		if room.ID == actor.UserID {
			return nil
		}
	}
	return apperror.NewForbidden(api.ProblemCodeForbidden, "room %s is forbidden", room)
}
