package model

import (
	"slices"
	"strings"
	"time"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/itinerary"
)

// minValidityHours is how long after the window an offer must stay valid.
const minValidityHours = 24

// OfferTerms is the part of an offer that the agency writes and may revise.
type OfferTerms struct {
	Price
	Segments itinerary.Itinerary `gorm:"serializer:json"`
	// DepartsAt is the instant of the first segment's departure.
	DepartsAt    time.Time
	CabinBag     string
	CheckedBagKg int
	Hotel
	Inclusions        []string `gorm:"serializer:json"`
	Exclusions        []string `gorm:"serializer:json"`
	Refundable        bool
	ChangeTerms       string
	CancellationTerms string
	ValidUntil        time.Time
}

// Hotel is the hotel of an offer. Every field is nil for a flights-only trip.
type Hotel struct {
	HotelName  *string
	HotelStars *int
	Board      *api.Board
}

// NewOfferTerms validates input for target, and returns a 400 that lists every invalid field.
func NewOfferTerms(input api.OfferTermsInput, target OfferTarget, now time.Time) (OfferTerms, error) {
	price, priceErrors := NewPrice(input, target)
	segments, departsAt, segmentErrors := ParseOfferSegments(input.Segments, target, now)
	hotel, hotelErrors := newHotel(input, target)
	fieldErrors := slices.Concat(priceErrors, segmentErrors, hotelErrors)

	// JavaScript dates have milliseconds, so a client cannot reproduce the window's microseconds.
	minValidUntil := target.WindowEndsAt.Add(minValidityHours * time.Hour).Truncate(time.Millisecond)
	validUntil := input.ValidUntil.UTC().Truncate(time.Microsecond)
	if validUntil.Before(minValidUntil) {
		fieldErrors.AddLimit("validUntil", api.FieldErrorCodeValidityTooShort, minValidityHours)
	} else if _, err := validUntil.MarshalText(); err != nil {
		// An offset can move an instant of the year 9999 out of RFC 3339's range.
		fieldErrors.Add("validUntil", api.FieldErrorCodeInvalid)
	}
	return OfferTerms{
		Price:             price,
		Segments:          segments,
		DepartsAt:         departsAt,
		CabinBag:          strings.TrimSpace(input.CabinBag),
		CheckedBagKg:      input.CheckedBagKg,
		Hotel:             hotel,
		Inclusions:        trimItems(input.Inclusions),
		Exclusions:        trimItems(input.Exclusions),
		Refundable:        input.Refundable,
		ChangeTerms:       strings.TrimSpace(input.ChangeTerms),
		CancellationTerms: strings.TrimSpace(input.CancellationTerms),
		ValidUntil:        validUntil,
	}, fieldErrors.Err()
}

// ParseOfferSegments is itinerary.Parse with the rules that depend on the target.
func ParseOfferSegments(
	inputs []api.SegmentInput, target OfferTarget, now time.Time,
) (itinerary.Itinerary, time.Time, apperror.FieldErrors) {
	segments, departsAt, fieldErrors := itinerary.Parse(inputs, now)
	if len(fieldErrors) > 0 {
		return segments, departsAt, fieldErrors
	}
	if target.Trip.ReturnDate != nil && segments[len(segments)-1].Leg != api.LegDirectionReturn {
		fieldErrors.Add("segments", api.FieldErrorCodeReturnLegRequired)
	}
	if target.IsPool() && !strings.HasPrefix(segments[0].DepartAt, target.Month) {
		fieldErrors.Add(itinerary.FormatField(0, "departAt"), api.FieldErrorCodeOutsidePoolMonth)
	}
	return segments, departsAt, fieldErrors
}

func newHotel(input api.OfferTermsInput, target OfferTarget) (hotel Hotel, fieldErrors apperror.FieldErrors) {
	if target.Trip.TripType != api.TripTypeFlightsHotel {
		return Hotel{}, nil
	}
	hotel = Hotel{HotelName: TrimOptionalText(input.HotelName), HotelStars: input.HotelStars, Board: input.Board}
	if hotel.HotelName == nil {
		fieldErrors.Add("hotelName", api.FieldErrorCodeRequired)
	}
	if hotel.HotelStars == nil {
		fieldErrors.Add("hotelStars", api.FieldErrorCodeRequired)
	}
	if hotel.Board == nil {
		fieldErrors.Add("board", api.FieldErrorCodeRequired)
	}
	return hotel, fieldErrors
}
