package model

import (
	"cmp"
	"slices"
	"time"

	"safarsouq/server/api"
	"safarsouq/server/internal/itinerary"
)

// ToTravellerResponse returns the offer with the total, status and warnings that apply to tripRequest.
func (o Offer) ToTravellerResponse(tripRequest TripRequest, now time.Time) api.Offer {
	response := o.toResponse(tripRequest.Trip, now)
	response.TotalPrice = o.TotalFor(tripRequest.Trip).Amount
	if response.PreviousTotalPrice != nil {
		response.PreviousTotalPrice = new(o.LastRevision.PreviousPrice.TotalFor(tripRequest.Trip))
	}
	response.Status = o.getTravellerStatus(tripRequest, now)
	if isLiveStatus(response.Status) {
		response.IsNew = tripRequest.isOfferNew(o)
		if !response.IsExpired {
			response.AllowedActions = []api.OfferAction{api.OfferActionSelect}
		}
	}
	return response
}

// ToAgencyResponse returns the offer as its own agency sees it.
func (o Offer) ToAgencyResponse(target OfferTarget, now time.Time) api.Offer {
	response := o.toResponse(target.Trip, now)
	if o.IsLive() && target.IsOpen(now) {
		if target.RequireAcceptsOffers(now) == nil {
			response.AllowedActions = append(response.AllowedActions, api.OfferActionRevise)
		}
		response.AllowedActions = append(response.AllowedActions, api.OfferActionWithdraw)
	}
	return response
}

// SortOffers puts a selected offer first, then the live ones. Each group lists preferredCurrency
// before other currencies, and the lowest total of a currency first. Equal offers keep their order.
func SortOffers(offers []api.Offer, preferredCurrency string) {
	slices.SortStableFunc(offers, func(a, b api.Offer) int {
		return cmp.Or(
			compareTrueFirst(a.Status == api.OfferStatusSelected, b.Status == api.OfferStatusSelected),
			compareTrueFirst(isLiveStatus(a.Status), isLiveStatus(b.Status)),
			compareMoney(
				api.Money{Amount: a.TotalPrice, Currency: a.Currency},
				api.Money{Amount: b.TotalPrice, Currency: b.Currency},
				preferredCurrency,
			),
		)
	})
}

func (o Offer) getTravellerStatus(tripRequest TripRequest, now time.Time) api.OfferStatus {
	switch {
	case tripRequest.SelectedOfferID != nil && *tripRequest.SelectedOfferID == o.ID:
		return api.OfferStatusSelected
	case o.Status == api.OfferStatusWithdrawn, o.IsLive() && tripRequest.IsUndecided(now):
		return o.Status
	default:
		return api.OfferStatusLost
	}
}

func (o Offer) toResponse(trip Trip, now time.Time) api.Offer {
	legs := o.Segments.Legs()
	response := api.Offer{
		ID:                o.ID,
		RequestID:         o.RequestID,
		PoolID:            o.PoolID,
		AgencyID:          o.AgencyID,
		AgencyName:        o.AgencyName,
		Currency:          o.Currency,
		TotalPrice:        o.TotalPrice,
		PerPersonPrice:    o.PerPersonPrice,
		InfantPrice:       o.InfantPrice,
		Segments:          o.Segments,
		Legs:              legs,
		Stops:             itinerary.CountStops(legs),
		CabinBag:          o.CabinBag,
		CheckedBagKg:      o.CheckedBagKg,
		HotelName:         o.HotelName,
		HotelStars:        o.HotelStars,
		Board:             o.Board,
		Inclusions:        o.Inclusions,
		Exclusions:        o.Exclusions,
		Refundable:        o.Refundable,
		ChangeTerms:       o.ChangeTerms,
		CancellationTerms: o.CancellationTerms,
		ValidUntil:        o.ValidUntil,
		Status:            o.Status,
		Version:           o.Version,
		Changes:           []api.OfferChange{},
		Warnings:          o.listWarningsForLegs(legs, trip),
		IsExpired:         o.IsExpired(now),
		AllowedActions:    []api.OfferAction{},
		CreatedAt:         o.CreatedAt,
		UpdatedAt:         o.UpdatedAt,
	}
	if o.LastRevision != nil {
		response.Changes = o.LastRevision.Changes
		if previous := o.LastRevision.PreviousPrice; previous != nil {
			response.PreviousTotalPrice = &api.Money{Amount: previous.TotalPrice, Currency: previous.Currency}
		}
	}
	return response
}
