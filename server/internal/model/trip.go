package model

import (
	"time"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/reference"
)

const (
	maxTravellerCount = 9
	maxDaysAhead      = 360
	monthLayout       = "2006-01"
)

// Trip holds the facts of a trip request. Its dates are calendar dates, held at midnight UTC.
type Trip struct {
	Origin      string
	Destination string
	DepartDate  time.Time
	// ReturnDate is nil for a one-way trip.
	ReturnDate *time.Time
	Adults     int
	Children   int
	Infants    int
	Cabin      api.Cabin
	TripType   api.TripType
	HotelStars *int
	Rooms      *int
}

// NewTrip returns the trip of input. A flights-only trip drops the hotel fields.
func NewTrip(input api.TripRequestInput) Trip {
	trip := Trip{
		Origin:      input.Origin,
		Destination: input.Destination,
		DepartDate:  input.DepartDate.Time,
		Adults:      input.Adults,
		Children:    input.Children,
		Infants:     input.Infants,
		Cabin:       input.Cabin,
		TripType:    input.TripType,
	}
	if input.ReturnDate != nil {
		trip.ReturnDate = &input.ReturnDate.Time
	}
	if input.TripType == api.TripTypeFlightsHotel {
		trip.HotelStars, trip.Rooms = input.HotelStars, input.Rooms
	}
	return trip
}

// SeatCount returns the number of seats. An infant travels on an adult's lap.
func (t Trip) SeatCount() int {
	return t.Adults + t.Children
}

// Month returns the month of departure as an api.Month.
func (t Trip) Month() api.Month {
	return t.DepartDate.Format(monthLayout)
}

// Validate checks the rules that relate the trip's fields to each other and to now.
func (t Trip) Validate(now time.Time) (fieldErrors apperror.FieldErrors) {
	if origin, ok := reference.FindAirport(t.Origin); ok {
		fieldErrors = t.validateDepartDate(now.In(origin.Location()))
	} else {
		fieldErrors.Add("origin", api.FieldErrorCodeUnknownAirport)
	}
	if _, ok := reference.FindAirport(t.Destination); !ok {
		fieldErrors.Add("destination", api.FieldErrorCodeUnknownAirport)
	} else if t.Destination == t.Origin {
		fieldErrors.Add("destination", api.FieldErrorCodeSameAirport)
	}
	if t.ReturnDate != nil && t.ReturnDate.Before(t.DepartDate) {
		fieldErrors.Add("returnDate", api.FieldErrorCodeReturnBeforeDepart)
	}
	if t.SeatCount()+t.Infants > maxTravellerCount {
		fieldErrors.AddLimit("adults", api.FieldErrorCodeTooManyTravellers, maxTravellerCount)
	}
	if t.Infants > t.Adults {
		fieldErrors.AddLimit("infants", api.FieldErrorCodeTooManyInfants, t.Adults)
	}
	if t.Rooms != nil && *t.Rooms > t.SeatCount() {
		fieldErrors.AddLimit("rooms", api.FieldErrorCodeTooManyRooms, t.SeatCount())
	}
	return fieldErrors
}

// ValidateHotelNeeds checks that a trip with a hotel states its stars and rooms.
func (t Trip) ValidateHotelNeeds() (fieldErrors apperror.FieldErrors) {
	if t.TripType != api.TripTypeFlightsHotel {
		return nil
	}
	if t.HotelStars == nil {
		fieldErrors.Add("hotelStars", api.FieldErrorCodeRequired)
	}
	if t.Rooms == nil {
		fieldErrors.Add("rooms", api.FieldErrorCodeRequired)
	}
	return fieldErrors
}

func (t Trip) validateDepartDate(nowAtOrigin time.Time) (fieldErrors apperror.FieldErrors) {
	year, month, day := nowAtOrigin.Date()
	today := time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	if !t.DepartDate.After(today) {
		fieldErrors.Add("departDate", api.FieldErrorCodeDepartTooSoon)
	}
	if t.DepartDate.After(today.AddDate(0, 0, maxDaysAhead)) {
		fieldErrors.AddLimit("departDate", api.FieldErrorCodeDepartTooLate, maxDaysAhead)
	}
	return fieldErrors
}

// ToResponse returns the trip without its traveller.
func (t Trip) ToResponse() api.Trip {
	response := api.Trip{
		Origin:      t.Origin,
		Destination: t.Destination,
		DepartDate:  api.CalendarDate{Time: t.DepartDate},
		Adults:      t.Adults,
		Children:    t.Children,
		Infants:     t.Infants,
		Cabin:       t.Cabin,
		TripType:    t.TripType,
		HotelStars:  t.HotelStars,
		Rooms:       t.Rooms,
	}
	if t.ReturnDate != nil {
		response.ReturnDate = &api.CalendarDate{Time: *t.ReturnDate}
	}
	return response
}
