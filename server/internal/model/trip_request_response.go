package model

import (
	"slices"
	"time"

	"safarsouq/server/api"
)

// ToResponse returns the request as its traveller sees it. liveOffers are those of its target, and
// Pool must be loaded.
func (r TripRequest) ToResponse(liveOffers []Offer, now time.Time) api.TripRequest {
	trip := r.Trip.ToResponse()
	response := api.TripRequest{
		ID:              r.ID,
		TravellerID:     r.TravellerID,
		PoolID:          r.PoolID,
		Origin:          trip.Origin,
		Destination:     trip.Destination,
		DepartDate:      trip.DepartDate,
		ReturnDate:      trip.ReturnDate,
		Adults:          trip.Adults,
		Children:        trip.Children,
		Infants:         trip.Infants,
		Cabin:           trip.Cabin,
		TripType:        trip.TripType,
		HotelStars:      trip.HotelStars,
		Rooms:           trip.Rooms,
		Currency:        r.Currency,
		Note:            r.Note,
		Privacy:         api.PrivacyPrivate,
		Status:          r.StatusAt(now),
		WindowEndsAt:    r.WindowEndsAt,
		SelectionEndsAt: r.SelectionEndsAt(),
		OffersViewedAt:  r.OffersViewedAt,
		CreatedAt:       r.CreatedAt,
	}
	if r.Pool != nil {
		response.Privacy = api.PrivacyPool
		response.Pool = new(r.Pool.ToResponse(len(liveOffers), now))
		if r.Status != api.TripRequestStatusCancelled {
			response.Pool.OwnRequestID = new(r.ID)
		}
	}
	if r.IsUndecided(now) {
		response.OfferCount = len(liveOffers)
		response.NewOfferCount = r.countNewOffers(liveOffers)
		response.LowestPrice = r.findLowestPrice(liveOffers, now)
	}
	response.AllowedActions = r.listActions(response.LowestPrice != nil, now)
	return response
}

func (r TripRequest) isOfferNew(offer Offer) bool {
	return r.OffersViewedAt == nil || offer.CreatedAt.After(*r.OffersViewedAt)
}

func (r TripRequest) countNewOffers(liveOffers []Offer) int {
	count := 0
	for _, offer := range liveOffers {
		if r.isOfferNew(offer) {
			count++
		}
	}
	return count
}

// findLowestPrice returns the lowest total among the offers that can be selected, or nil.
func (r TripRequest) findLowestPrice(liveOffers []Offer, now time.Time) *api.Money {
	var totals []api.Money
	for _, offer := range liveOffers {
		if !offer.IsExpired(now) {
			totals = append(totals, offer.TotalFor(r.Trip))
		}
	}
	if len(totals) == 0 {
		return nil
	}
	return new(slices.MinFunc(totals, func(a, b api.Money) int { return compareMoney(a, b, r.Currency) }))
}

func (r TripRequest) listActions(canSelect bool, now time.Time) []api.TripRequestAction {
	actions := []api.TripRequestAction{}
	if canSelect {
		actions = append(actions, api.TripRequestActionSelect)
	} else if r.StatusAt(now) != api.TripRequestStatusOpen {
		actions = append(actions, api.TripRequestActionPostAgain)
	}
	switch {
	case !r.IsUndecided(now):
		return actions
	case r.PoolID != nil:
		return append(actions, api.TripRequestActionLeave)
	default:
		return append(actions, api.TripRequestActionCancel)
	}
}
