package market

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/model"
)

// Selection is the outcome of SelectOffer, from which the caller creates the booking.
type Selection struct {
	RequestID uuid.UUID
	Trip      api.Trip
	// Offer has the total, status and warnings that apply to the traveller.
	Offer api.Offer
}

// SelectOffer selects an offer for a traveller, whose row the caller has locked. It locks the
// offer's agency, the pool, the traveller's request and the offer.
func SelectOffer(tx *gorm.DB, travellerID, offerID uuid.UUID, expectedVersion int) (Selection, []model.Event, error) {
	tripRequest, offer, err := lockSelection(tx, travellerID, offerID)
	if err != nil {
		return Selection{}, nil, err
	}
	now := tx.NowFunc()
	if err := tripRequest.RequireUndecided(now); err != nil {
		return Selection{}, nil, err
	}
	if err := offer.RequireLiveVersion(expectedVersion); err != nil {
		return Selection{}, nil, err
	}
	if offer.IsExpired(now) {
		return Selection{}, nil, apperror.NewConflict(api.ProblemCodeOfferExpired, "offer %s is expired", offerID)
	}

	tripRequest.Status, tripRequest.SelectedOfferID = api.TripRequestStatusSelected, &offer.ID
	if err := tx.Select("status", "selected_offer_id").Updates(&tripRequest).Error; err != nil {
		return Selection{}, nil, fmt.Errorf("mark trip request %s selected: %w", tripRequest.ID, err)
	}
	// UpdateColumn keeps updated_at, which would tell the other members of a pool about the selection.
	if err := tx.Model(&offer).UpdateColumn("has_booking", true).Error; err != nil {
		return Selection{}, nil, fmt.Errorf("mark offer %s booked: %w", offerID, err)
	}
	settlementEvents, err := settleOffers(tx, []uuid.UUID{offer.TargetID})
	if err != nil {
		return Selection{}, nil, err
	}
	selection := Selection{RequestID: tripRequest.ID, Trip: tripRequest.Trip.ToResponse(), Offer: offer.ToTravellerResponse(tripRequest, now)}
	return selection, append(newRequestEvents(api.RealtimeEventTypeRequestUpdated, tripRequest), settlementEvents...), nil
}

func lockSelection(tx *gorm.DB, travellerID, offerID uuid.UUID) (tripRequest model.TripRequest, offer model.Offer, err error) {
	if offer, err = takeByID[model.Offer](tx.Select("agency_id, request_id, pool_id"), "offer", offerID); err != nil {
		return tripRequest, offer, err
	}
	if tripRequest, err = findSelectingRequest(tx, travellerID, offer); err != nil {
		return tripRequest, offer, err
	}
	if _, err = lockAgencyForShare(tx, offer.AgencyID); err != nil {
		return tripRequest, offer, err
	}
	if tripRequest, err = lockTripRequestWithPool(tx, tripRequest); err != nil {
		return tripRequest, offer, err
	}
	offer, err = lockOffer(tx, offerID)
	return tripRequest, offer, err
}

// findSelectingRequest returns the traveller's request that offer answers, or a 403 if there is none.
func findSelectingRequest(tx *gorm.DB, travellerID uuid.UUID, offer model.Offer) (model.TripRequest, error) {
	if offer.RequestID != nil {
		return findOwnTripRequest(tx, travellerID, *offer.RequestID)
	}
	// A traveller who left and joined again has several requests in the pool. The last one counts.
	return findMembership(tx.Order("created_at DESC, id DESC"), travellerID, *offer.PoolID)
}

// findMembership returns the user's request in a pool, or a 403 if there is none.
func findMembership(query *gorm.DB, userID, poolID uuid.UUID) (model.TripRequest, error) {
	tripRequest, err := findOptional[model.TripRequest](query.Where("traveller_id = ? AND pool_id = ?", userID, poolID))
	if err != nil {
		return model.TripRequest{}, err
	}
	if tripRequest == nil {
		return model.TripRequest{}, apperror.NewForbidden(api.ProblemCodeForbidden, "user is not a member of pool %s", poolID)
	}
	return *tripRequest, nil
}
