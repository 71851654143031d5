package model

import (
	"slices"

	"safarsouq/server/api"
	"safarsouq/server/internal/itinerary"
)

// ListWarnings returns how the terms differ from trip, and what makes their connections hard. The
// trip of a pool has no dates or hotel stars, so those are compared for each member only.
func (t OfferTerms) ListWarnings(trip Trip) []api.OfferWarning {
	return t.listWarningsForLegs(t.Segments.Legs(), trip)
}

func (t OfferTerms) listWarningsForLegs(legs []api.Leg, trip Trip) []api.OfferWarning {
	warnings := []api.OfferWarning{}
	addIf := func(applies bool, warning api.OfferWarning) {
		if applies {
			warnings = append(warnings, warning)
		}
	}
	addIf(!trip.DepartDate.IsZero() && !matchesDates(legs, trip), api.OfferWarningDifferentDates)
	addIf(hasDifferentAirport(legs, trip), api.OfferWarningDifferentAirport)
	addIf(t.HotelStars != nil && trip.HotelStars != nil && *t.HotelStars < *trip.HotelStars, api.OfferWarningFewerHotelStars)
	addIf(t.Segments.HasAirportChange(), api.OfferWarningAirportChange)
	addIf(t.Segments.HasShortLayover(), api.OfferWarningShortLayover)
	addIf(t.Segments.HasLongLayover(), api.OfferWarningLongLayover)
	addIf(t.Segments.HasOvernightLayover(), api.OfferWarningOvernightLayover)
	return warnings
}

func matchesDates(legs []api.Leg, trip Trip) bool {
	if !itinerary.GetLocalDate(legs[0].DepartAt).Equal(trip.DepartDate) {
		return false
	}
	if trip.ReturnDate == nil {
		return len(legs) == 1
	}
	return len(legs) == 2 && itinerary.GetLocalDate(legs[1].DepartAt).Equal(*trip.ReturnDate)
}

func hasDifferentAirport(legs []api.Leg, trip Trip) bool {
	return slices.ContainsFunc(legs, func(leg api.Leg) bool {
		if leg.Direction == api.LegDirectionReturn {
			return leg.From != trip.Destination || leg.To != trip.Origin
		}
		return leg.From != trip.Origin || leg.To != trip.Destination
	})
}
