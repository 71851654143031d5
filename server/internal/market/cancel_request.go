package market

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

// CancelTripRequest cancels one of the actor's requests, which leaves its pool. Repeating it changes nothing.
func (s *Service) CancelTripRequest(ctx context.Context, actor model.Actor, requestID uuid.UUID) (api.TripRequest, error) {
	err := database.RunTransaction(ctx, s.db, s.publisher, func(tx *gorm.DB) ([]model.Event, error) {
		tripRequest, err := findOwnTripRequest(tx, actor.UserID, requestID)
		if err != nil {
			return nil, err
		}
		if tripRequest, err = lockTripRequestWithPool(tx, tripRequest); err != nil {
			return nil, err
		}
		if tripRequest.Status == api.TripRequestStatusCancelled {
			return nil, nil
		}
		if err := tripRequest.RequireUndecided(tx.NowFunc()); err != nil {
			return nil, err
		}
		return cancelLockedRequests(tx, []model.TripRequest{tripRequest})
	})
	if err != nil {
		return api.TripRequest{}, err
	}
	return s.GetTripRequest(ctx, actor, requestID)
}

func cancelLockedRequests(tx *gorm.DB, tripRequests []model.TripRequest) ([]model.Event, error) {
	if len(tripRequests) == 0 {
		return nil, nil
	}
	if err := updateColumn(tx, tripRequests, "status", api.TripRequestStatusCancelled); err != nil {
		return nil, err
	}
	events := newRequestEvents(api.RealtimeEventTypeRequestUpdated, tripRequests...)
	for _, tripRequest := range tripRequests {
		if tripRequest.PoolID == nil {
			continue
		}
		if err := addToPoolCounts(tx, *tripRequest.PoolID, -1, -tripRequest.SeatCount()); err != nil {
			return nil, err
		}
		poolEvents, err := buildMembershipEvents(tx, *tripRequest.PoolID)
		if err != nil {
			return nil, err
		}
		events = append(events, poolEvents...)
	}
	offerEvents, err := settleOffers(tx, model.MapSlice(tripRequests, model.TripRequest.TargetID))
	return append(events, offerEvents...), err
}
