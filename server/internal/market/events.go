package market

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/notification"
)

// newRequestEvents addresses the room and the traveller of each of tripRequests.
func newRequestEvents(eventType api.RealtimeEventType, tripRequests ...model.TripRequest) []model.Event {
	var events []model.Event
	for _, tripRequest := range tripRequests {
		events = append(events, model.NewEvents(eventType, tripRequest.ID,
			model.TripRequestRoom(tripRequest.ID), getTravellerRoom(tripRequest))...)
	}
	return events
}

// newOfferEvents addresses the room of the offer's target, its undecided travellers and the offer's agent.
func newOfferEvents(eventType api.RealtimeEventType, offer model.Offer, target lockedTarget, agent model.Actor) []model.Event {
	rooms := append([]model.Room{offer.TargetRoom(), model.UserRoom(agent.UserID)}, model.MapSlice(target.undecidedRequests, getTravellerRoom)...)
	return model.NewEvents(eventType, offer.ID, rooms...)
}

// buildMembershipEvents tells a pool's members and the agencies that its counts have changed.
func buildMembershipEvents(tx *gorm.DB, poolID uuid.UUID) ([]model.Event, error) {
	members, err := findPoolMembers(tx, poolID)
	rooms := append(model.MapSlice(members, getTravellerRoom), model.PoolRoom(poolID), model.MarketRoom())
	return model.NewEvents(api.RealtimeEventTypePoolUpdated, poolID, rooms...), err
}

func getTravellerRoom(tripRequest model.TripRequest) model.Room {
	return model.UserRoom(tripRequest.TravellerID)
}

// notifyTravellers creates a notification for each of tripRequests. offer is nil unless it is about an offer.
func notifyTravellers(
	tx *gorm.DB, notificationType api.NotificationType, tripRequests []model.TripRequest, offer *model.Offer,
) ([]model.Event, error) {
	drafts := model.MapSlice(tripRequests, func(tripRequest model.TripRequest) notification.Draft {
		draft := notification.Draft{
			Type:        notificationType,
			RecipientID: tripRequest.TravellerID,
			RequestID:   &tripRequest.ID,
			Origin:      tripRequest.Origin,
			Destination: tripRequest.Destination,
		}
		if offer != nil {
			draft.OfferID, draft.AgencyID, draft.Price = &offer.ID, &offer.AgencyID, new(offer.TotalFor(tripRequest.Trip))
		}
		return draft
	})
	return notification.Create(tx, drafts...)
}
