package market

import (
	"context"
	"fmt"
	"slices"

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

// CancelTravellerRequests cancels every undecided request of a traveller, whose row the caller has locked.
func CancelTravellerRequests(tx *gorm.DB, travellerID uuid.UUID) ([]model.Event, error) {
	const condition = "traveller_id = ? AND " + isUndecidedSQL
	poolIDs := tx.Model(&model.TripRequest{}).Select("pool_id").Where(condition, travellerID)
	if err := tx.Clauses(database.ForNoKeyUpdate).Where("id IN (?)", poolIDs).Order("id").Find(&[]model.Pool{}).Error; err != nil {
		return nil, fmt.Errorf("lock pools of traveller %s: %w", travellerID, err)
	}
	var tripRequests []model.TripRequest
	if err := tx.Clauses(database.ForNoKeyUpdate).Where(condition, travellerID).Order("id").Find(&tripRequests).Error; err != nil {
		return nil, fmt.Errorf("lock trip requests of traveller %s: %w", travellerID, err)
	}
	now := tx.NowFunc()
	isExpired := func(tripRequest model.TripRequest) bool { return !tripRequest.IsUndecided(now) }
	return cancelLockedRequests(tx, slices.DeleteFunc(tripRequests, isExpired))
}

// EraseTravellerNotes removes the free text from a traveller's requests. No other field is personal.
func EraseTravellerNotes(tx *gorm.DB, travellerID uuid.UUID) error {
	if err := tx.Model(&model.TripRequest{}).Where("traveller_id = ?", travellerID).Update("note", nil).Error; err != nil {
		return fmt.Errorf("erase notes of traveller %s: %w", travellerID, err)
	}
	return nil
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
