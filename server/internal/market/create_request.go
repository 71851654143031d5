package market

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/reference"
)

const maxOpenRequestCount = 20

var errRequestLimit = apperror.NewConflict(api.ProblemCodeRequestLimit,
	"a traveller may have at most %d open trip requests", maxOpenRequestCount).WithLimit(maxOpenRequestCount)

// insertRequestFunc validates and completes tripRequest, and inserts it.
type insertRequestFunc func(tx *gorm.DB, tripRequest *model.TripRequest) ([]model.Event, error)

// CreateTripRequest posts a private request, or a request in the matching pool.
func (s *Service) CreateTripRequest(
	ctx context.Context, actor model.Actor, input api.TripRequestInput, idempotencyKey *string,
) (api.TripRequest, error) {
	return s.postTripRequest(ctx, actor, idempotencyKey, func(tx *gorm.DB, tripRequest *model.TripRequest) ([]model.Event, error) {
		tripRequest.Trip = model.NewTrip(input)
		tripRequest.Note = model.TrimOptionalText(input.Note)
		if input.Currency != nil {
			tripRequest.Currency = *input.Currency
		}
		fieldErrors := slices.Concat(tripRequest.Validate(tx.NowFunc()), tripRequest.ValidateHotelNeeds())
		if !model.IsCurrency(tripRequest.Currency) {
			fieldErrors.Add("currency", api.FieldErrorCodeUnknownCurrency)
		}
		if err := fieldErrors.Err(); err != nil {
			return nil, err
		}
		if input.Privacy != nil && *input.Privacy == api.PrivacyPool {
			return insertIntoMatchingPool(tx, tripRequest)
		}
		return insertPrivateRequest(tx, tripRequest)
	})
}

// postTripRequest runs the steps that every way of posting shares. The traveller's lock serializes
// the idempotency lookup and the limit on open requests.
func (s *Service) postTripRequest(
	ctx context.Context, actor model.Actor, idempotencyKey *string, insertRequest insertRequestFunc,
) (response api.TripRequest, err error) {
	if err := actor.RequireProfile(api.RoleTraveller); err != nil {
		return response, err
	}
	err = database.RunTransaction(ctx, s.db, s.publisher, func(tx *gorm.DB) ([]model.Event, error) {
		traveller, err := database.LockActiveUser(tx, actor.UserID)
		if err != nil {
			return nil, err
		}
		earlier, err := findEarlierRequests(tx, traveller.ID, idempotencyKey)
		if err != nil {
			return nil, err
		}
		if earlier.SameKeyRequestID != nil {
			response, err = findRequestResponse(tx, traveller.ID, *earlier.SameKeyRequestID)
			return nil, err
		}
		if earlier.OpenCount >= maxOpenRequestCount {
			return nil, errRequestLimit
		}

		tripRequest := model.TripRequest{
			ID:             model.NewID(),
			TravellerID:    traveller.ID,
			Currency:       reference.GetCurrency(*traveller.Country),
			Status:         api.TripRequestStatusOpen,
			IdempotencyKey: idempotencyKey,
		}
		events, err := insertRequest(tx, &tripRequest)
		if err != nil {
			return nil, err
		}
		events = append(events, model.NewEvents(api.RealtimeEventTypeRequestCreated, tripRequest.ID, model.UserRoom(traveller.ID))...)
		if tripRequest.PoolID == nil {
			// A new private request has no offers to load.
			response = tripRequest.ToResponse(nil, tripRequest.CreatedAt)
			return events, nil
		}
		response, err = buildRequestResponse(tx, tripRequest)
		return events, err
	})
	return response, err
}

// earlierRequests summarizes the stored requests that decide whether a traveller may post another.
type earlierRequests struct {
	OpenCount        int
	SameKeyRequestID *uuid.UUID
}

// FILTER leaves the traveller's index as the only candidate, so PostgreSQL caches the plan.
const earlierRequestsSQL = `SELECT
	count(*) FILTER (WHERE ` + isOpenAtSQL + `) AS open_count,
	(array_agg(id) FILTER (WHERE idempotency_key = ?))[1] AS same_key_request_id
FROM trip_requests WHERE traveller_id = ?`

func findEarlierRequests(tx *gorm.DB, travellerID uuid.UUID, idempotencyKey *string) (earlierRequests, error) {
	var earlier earlierRequests
	if err := tx.Raw(earlierRequestsSQL, tx.NowFunc(), idempotencyKey, travellerID).Find(&earlier).Error; err != nil {
		return earlier, fmt.Errorf("summarize trip requests of traveller %s: %w", travellerID, err)
	}
	return earlier, nil
}

func insertPrivateRequest(tx *gorm.DB, tripRequest *model.TripRequest) ([]model.Event, error) {
	tripRequest.CreatedAt = tx.NowFunc()
	tripRequest.WindowEndsAt = tripRequest.CreatedAt.Add(model.WindowDuration)
	if err := tx.Create(tripRequest).Error; err != nil {
		return nil, fmt.Errorf("insert trip request %s: %w", tripRequest.ID, err)
	}
	return model.NewEvents(api.RealtimeEventTypeRequestCreated, tripRequest.ID, model.MarketRoom()), nil
}
