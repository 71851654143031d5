package market

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

// CreatePool posts a request in the matching pool, whatever the input's privacy.
func (s *Service) CreatePool(
	ctx context.Context, actor model.Actor, input api.TripRequestInput, idempotencyKey *string,
) (api.TripRequest, error) {
	input.Privacy = new(api.PrivacyPool)
	return s.CreateTripRequest(ctx, actor, input, idempotencyKey)
}

// JoinPool posts a request in the pool with poolID.
func (s *Service) JoinPool(
	ctx context.Context, actor model.Actor, poolID uuid.UUID, input api.JoinPoolInput, idempotencyKey *string,
) (api.TripRequest, error) {
	return s.postTripRequest(ctx, actor, idempotencyKey, func(tx *gorm.DB, tripRequest *model.TripRequest) ([]model.Event, error) {
		pool, err := lockPool(tx, poolID)
		if err != nil {
			return nil, err
		}
		now := tx.NowFunc()
		if pool.StatusAt(now) != api.PoolStatusOpen {
			return nil, model.ErrWindowClosed
		}
		tripRequest.Trip = newMemberTrip(pool, input)
		tripRequest.Note = model.TrimOptionalText(input.Note)
		fieldErrors := tripRequest.Validate(now)
		if tripRequest.Month() != pool.Month {
			fieldErrors.Add("departDate", api.FieldErrorCodeOutsidePoolMonth)
		}
		if err := fieldErrors.Err(); err != nil {
			return nil, err
		}
		return insertMember(tx, pool, tripRequest)
	})
}

func newMemberTrip(pool model.Pool, input api.JoinPoolInput) model.Trip {
	return model.NewTrip(api.TripRequestInput{
		Origin:      pool.Origin,
		Destination: pool.Destination,
		Cabin:       pool.Cabin,
		TripType:    pool.TripType,
		DepartDate:  input.DepartDate,
		ReturnDate:  input.ReturnDate,
		Adults:      input.Adults,
		Children:    input.Children,
		Infants:     input.Infants,
		HotelStars:  input.HotelStars,
		Rooms:       input.Rooms,
	})
}

// insertIntoMatchingPool adds tripRequest to the one open pool for its trip. Until that pool exists,
// each pass either closes a pool whose window has passed or starts a new one.
func insertIntoMatchingPool(tx *gorm.DB, tripRequest *model.TripRequest) ([]model.Event, error) {
	var events []model.Event
	for {
		pool, err := lockMatchingPool(tx, tripRequest.Trip)
		switch {
		case err != nil:
			return nil, err
		case pool == nil:
			// If a concurrent post starts the pool first, the next pass finds that one.
			err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(new(model.NewPool(tripRequest.Trip, tx.NowFunc()))).Error
			if err != nil {
				return nil, fmt.Errorf("insert pool for trip request %s: %w", tripRequest.ID, err)
			}
		case pool.StatusAt(tx.NowFunc()) != api.PoolStatusOpen:
			if events, err = closePools(tx, []model.Pool{*pool}); err != nil {
				return nil, err
			}
		default:
			memberEvents, err := insertMember(tx, *pool, tripRequest)
			return append(events, memberEvents...), err
		}
	}
}

func lockMatchingPool(tx *gorm.DB, trip model.Trip) (*model.Pool, error) {
	return findOptional[model.Pool](tx.Clauses(database.ForNoKeyUpdate).Where(
		"status = 'open' AND (origin, destination, month, cabin, trip_type) = (?, ?, ?, ?, ?)",
		trip.Origin, trip.Destination, trip.Month(), trip.Cabin, trip.TripType,
	))
}

// insertMember adds tripRequest to pool, which must be locked and open.
func insertMember(tx *gorm.DB, pool model.Pool, tripRequest *model.TripRequest) ([]model.Event, error) {
	tripRequest.PoolID = &pool.ID
	tripRequest.Currency = pool.Currency
	tripRequest.WindowEndsAt = pool.WindowEndsAt
	err := tx.Create(tripRequest).Error
	if database.IsUniqueViolation(err, "trip_requests_membership_key") {
		return nil, apperror.NewConflict(api.ProblemCodeAlreadyMember, "traveller is already a member of pool %s", pool.ID)
	}
	if err != nil {
		return nil, fmt.Errorf("insert trip request %s: %w", tripRequest.ID, err)
	}
	if err := addToPoolCounts(tx, pool.ID, 1, tripRequest.SeatCount()); err != nil {
		return nil, err
	}
	if pool.MemberCount == 0 {
		return model.NewEvents(api.RealtimeEventTypeRequestCreated, pool.ID, model.MarketRoom()), nil
	}
	return buildMembershipEvents(tx, pool.ID)
}

// addToPoolCounts changes the counts of a locked pool, and cancels it if no member remains.
func addToPoolCounts(tx *gorm.DB, poolID uuid.UUID, memberDelta, seatDelta int) error {
	err := tx.Model(&model.Pool{ID: poolID}).Updates(map[string]any{
		"member_count": gorm.Expr("member_count + ?", memberDelta),
		"seat_count":   gorm.Expr("seat_count + ?", seatDelta),
		"status":       gorm.Expr("CASE WHEN member_count + ? = 0 THEN 'cancelled' ELSE status END", memberDelta),
	}).Error
	if err != nil {
		return fmt.Errorf("update counts of pool %s: %w", poolID, err)
	}
	return nil
}
