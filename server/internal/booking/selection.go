package booking

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/itinerary"
	"safarsouq/server/internal/market"
	"safarsouq/server/internal/model"
)

const referenceLength = 8

// SelectOffer selects an offer, creates its booking and stores the passports, in one transaction.
func (s *Service) SelectOffer(
	ctx context.Context, actor model.Actor, offerID uuid.UUID, input api.SelectOfferInput, idempotencyKey *string,
) (api.Booking, error) {
	if err := actor.RequireRole(api.RoleTraveller); err != nil {
		return api.Booking{}, err
	}
	var booking model.Booking
	err := database.RunTransaction(ctx, s.db, s.publisher, func(tx *gorm.DB) ([]model.Event, error) {
		if _, err := database.LockActiveUser(tx, actor.UserID); err != nil {
			return nil, err
		}
		retry := tx.Find(&booking, "traveller_id = ? AND idempotency_key = ?", actor.UserID, idempotencyKey)
		if retry.Error != nil || retry.RowsAffected > 0 {
			return nil, retry.Error
		}

		selection, selectionEvents, err := market.SelectOffer(tx, actor.UserID, offerID, input.ExpectedVersion)
		if err != nil {
			return nil, err
		}
		if booking, err = insertBooking(tx, actor.UserID, selection, idempotencyKey); err != nil {
			return nil, err
		}
		if err := s.insertPassports(tx, booking, input.Passports); err != nil {
			return nil, err
		}
		bookingEvents, err := recordChange(tx, booking, actor, api.TimelineEntryTypeSelected, nil)
		return append(selectionEvents, bookingEvents...), err
	})
	if err != nil {
		return api.Booking{}, err
	}
	return s.GetBooking(ctx, actor, booking.ID)
}

func insertBooking(tx *gorm.DB, travellerID uuid.UUID, selection market.Selection, idempotencyKey *string) (model.Booking, error) {
	offer := selection.Offer
	offer.AgencyName = ""
	var agent model.User
	if err := tx.Select("id").Take(&agent, "agency_id = ?", offer.AgencyID).Error; err != nil {
		return model.Booking{}, fmt.Errorf("find agent of agency %s: %w", offer.AgencyID, err)
	}
	booking := model.Booking{
		ID:                model.NewID(),
		Reference:         rand.Text()[:referenceLength],
		RequestID:         selection.RequestID,
		OfferID:           offer.ID,
		TravellerID:       travellerID,
		AgencyID:          offer.AgencyID,
		AgentID:           agent.ID,
		Status:            api.BookingStatusAwaitingPayment,
		Trip:              applyFlightDates(selection.Trip, offer.Legs),
		OfferSnapshot:     offer,
		PassportsRemoveAt: getLastFlightDate(offer).Add(passportRetention),
		IdempotencyKey:    idempotencyKey,
	}
	if err := tx.Create(&booking).Error; err != nil {
		return model.Booking{}, fmt.Errorf("insert booking for offer %s: %w", offer.ID, err)
	}
	return booking, nil
}

// applyFlightDates replaces the requested dates of trip with those of legs, which may differ.
func applyFlightDates(trip api.Trip, legs []api.Leg) api.Trip {
	trip.ReturnDate = nil
	for _, leg := range legs {
		date := api.CalendarDate{Time: itinerary.GetLocalDate(leg.DepartAt)}
		if leg.Direction == api.LegDirectionOutbound {
			trip.DepartDate = date
		} else {
			trip.ReturnDate = &date
		}
	}
	return trip
}

func getLastFlightDate(offer api.Offer) time.Time {
	return itinerary.GetLocalDate(offer.Segments[len(offer.Segments)-1].DepartAt)
}
