package itinerary

import (
	"fmt"
	"strings"
	"time"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/reference"
)

// flight is a segment whose airport-local times are resolved to instants.
type flight struct {
	api.SegmentInput
	departure, arrival time.Time
}

// Parse validates inputs and returns their itinerary and its first departure. Both are zero if
// there are field errors.
func Parse(inputs []api.SegmentInput, now time.Time) (Itinerary, time.Time, apperror.FieldErrors) {
	var fieldErrors apperror.FieldErrors
	flights := make([]flight, len(inputs))
	for index, input := range inputs {
		flights[index] = resolveFlight(input, index, &fieldErrors)
	}
	if len(fieldErrors) == 0 {
		fieldErrors = validateOrder(flights, now)
	}
	if len(fieldErrors) > 0 {
		return nil, time.Time{}, fieldErrors
	}
	return measureFlights(flights), flights[0].departure.UTC(), nil
}

// FormatField returns the path of a segment's field, as field errors name it.
func FormatField(index int, name string) string {
	return fmt.Sprintf("segments.%d.%s", index, name)
}

func resolveFlight(input api.SegmentInput, index int, fieldErrors *apperror.FieldErrors) flight {
	addError := func(name string, code api.FieldErrorCode) { fieldErrors.Add(FormatField(index, name), code) }
	resolveTime := func(airportField, airportCode, timeField, localTime string) time.Time {
		airport, ok := reference.FindAirport(airportCode)
		if !ok {
			addError(airportField, api.FieldErrorCodeUnknownAirport)
			return time.Time{}
		}
		instant, err := time.ParseInLocation(LocalTimeLayout, localTime, airport.Location())
		// A time that a clock change skips parses as a different time.
		if err != nil || instant.Format(LocalTimeLayout) != localTime {
			addError(timeField, api.FieldErrorCodeInvalid)
		}
		return instant
	}

	if input.Airline = strings.TrimSpace(input.Airline); input.Airline == "" {
		addError("airline", api.FieldErrorCodeRequired)
	}
	if input.FlightNo = strings.TrimSpace(input.FlightNo); input.FlightNo == "" {
		addError("flightNo", api.FieldErrorCodeRequired)
	}
	if input.From == input.To {
		addError("to", api.FieldErrorCodeSameAirport)
	}
	return flight{
		SegmentInput: input,
		departure:    resolveTime("from", input.From, "departAt", input.DepartAt),
		arrival:      resolveTime("to", input.To, "arriveAt", input.ArriveAt),
	}
}

func validateOrder(flights []flight, now time.Time) (fieldErrors apperror.FieldErrors) {
	if len(flights) == 0 || flights[0].Leg != api.LegDirectionOutbound {
		fieldErrors.Add("segments", api.FieldErrorCodeOutboundLegRequired)
		return fieldErrors
	}
	if !flights[0].departure.After(now) {
		fieldErrors.Add(FormatField(0, "departAt"), api.FieldErrorCodeDepartureInPast)
	}
	for index, current := range flights {
		if !current.arrival.After(current.departure) {
			fieldErrors.Add(FormatField(index, "arriveAt"), api.FieldErrorCodeArrivalBeforeDeparture)
		}
		if index > 0 && !current.canFollow(flights[index-1]) {
			fieldErrors.Add(FormatField(index, "departAt"), api.FieldErrorCodeSegmentsOutOfOrder)
		}
	}
	return fieldErrors
}

func (f flight) canFollow(previous flight) bool {
	isOutboundAfterReturn := f.Leg == api.LegDirectionOutbound && previous.Leg == api.LegDirectionReturn
	return !isOutboundAfterReturn && !f.departure.Before(previous.arrival)
}

func measureFlights(flights []flight) Itinerary {
	segments := make(Itinerary, len(flights))
	for index, current := range flights {
		segments[index] = api.Segment{
			Leg:             current.Leg,
			Airline:         current.Airline,
			FlightNo:        current.FlightNo,
			From:            current.From,
			To:              current.To,
			DepartAt:        current.DepartAt,
			ArriveAt:        current.ArriveAt,
			DurationMinutes: int(current.arrival.Sub(current.departure).Minutes()),
			DayOffset:       countDaysBetween(current.DepartAt, current.ArriveAt),
		}
		if index+1 < len(flights) && flights[index+1].Leg == current.Leg {
			segments[index].LayoverMinutes = new(int(flights[index+1].departure.Sub(current.arrival).Minutes()))
		}
	}
	return segments
}
