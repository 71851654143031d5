package market

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
)

// bookingLink is the part of a booking that requests and offers link to.
type bookingLink struct {
	ID        uuid.UUID
	RequestID uuid.UUID
	OfferID   uuid.UUID
}

// offerSummaryColumnsSQL omits the terms that a request's counts and lowest price do not depend on.
const offerSummaryColumnsSQL = "target_id, currency, total_price, per_person_price, infant_price, departs_at, valid_until, created_at"

func buildRequestResponse(db *gorm.DB, tripRequest model.TripRequest) (api.TripRequest, error) {
	responses, err := buildRequestResponses(db, []model.TripRequest{tripRequest})
	if err != nil {
		return api.TripRequest{}, err
	}
	return responses[0], nil
}

// buildRequestResponses loads the pools, live offers and bookings of tripRequests with at most one query each.
func buildRequestResponses(db *gorm.DB, tripRequests []model.TripRequest) ([]api.TripRequest, error) {
	var poolIDs, selectedIDs []uuid.UUID
	for _, tripRequest := range tripRequests {
		if tripRequest.PoolID != nil {
			poolIDs = append(poolIDs, *tripRequest.PoolID)
		}
		if tripRequest.Status == api.TripRequestStatusSelected {
			selectedIDs = append(selectedIDs, tripRequest.ID)
		}
	}
	poolsByID, err := findGroups(db, "id", poolIDs, func(pool model.Pool) uuid.UUID { return pool.ID })
	if err != nil {
		return nil, err
	}
	offersByTargetID, err := findGroups(db.Select(offerSummaryColumnsSQL).Where(isLiveOfferSQL), "target_id",
		model.MapSlice(tripRequests, model.TripRequest.TargetID), func(offer model.Offer) uuid.UUID { return offer.TargetID })
	if err != nil {
		return nil, err
	}
	bookingsByRequestID, err := findGroups(selectBookingLinks(db), "request_id", selectedIDs,
		func(booking bookingLink) uuid.UUID { return booking.RequestID })
	if err != nil {
		return nil, err
	}

	now := db.NowFunc()
	return model.MapSlice(tripRequests, func(tripRequest model.TripRequest) api.TripRequest {
		if tripRequest.PoolID != nil {
			tripRequest.Pool = &poolsByID[*tripRequest.PoolID][0]
		}
		response := tripRequest.ToResponse(offersByTargetID[tripRequest.TargetID()], now)
		if bookings := bookingsByRequestID[tripRequest.ID]; len(bookings) > 0 {
			response.BookingID = &bookings[0].ID
		}
		return response
	}), nil
}

func selectBookingLinks(db *gorm.DB) *gorm.DB {
	return db.Table("bookings").Select("id, request_id, offer_id").Order("id")
}
