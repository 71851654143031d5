// Package itinerary validates an offer's flights and derives their durations, legs and warnings.
package itinerary

import (
	"time"

	"safarsouq/server/api"
)

// LocalTimeLayout is the time.Format layout of api.LocalDateTime.
const LocalTimeLayout = "2006-01-02T15:04"

// Itinerary is a chronological list of segments: at least one outbound, then any return segments.
type Itinerary []api.Segment

// Legs returns the outbound leg, followed by the return leg if there is one.
func (i Itinerary) Legs() []api.Leg {
	legs := make([]api.Leg, 0, 2)
	legStart := 0
	for index, segment := range i {
		if segment.LayoverMinutes == nil {
			legs = append(legs, summarizeLeg(i[legStart:index+1]))
			legStart = index + 1
		}
	}
	return legs
}

// CountStops returns the largest number of stops on any of legs.
func CountStops(legs []api.Leg) int {
	stops := 0
	for _, leg := range legs {
		stops = max(stops, leg.Stops)
	}
	return stops
}

// GetLocalDate returns the calendar date of a validated local time, at midnight UTC.
func GetLocalDate(localTime api.LocalDateTime) time.Time {
	date, _ := time.Parse(time.DateOnly, localTime[:len(time.DateOnly)])
	return date
}

func summarizeLeg(segments []api.Segment) api.Leg {
	first, last := segments[0], segments[len(segments)-1]
	leg := api.Leg{
		Direction: first.Leg,
		From:      first.From,
		To:        last.To,
		DepartAt:  first.DepartAt,
		ArriveAt:  last.ArriveAt,
		DayOffset: countDaysBetween(first.DepartAt, last.ArriveAt),
		Stops:     len(segments) - 1,
	}
	for _, segment := range segments {
		leg.DurationMinutes += segment.DurationMinutes
		if segment.LayoverMinutes != nil {
			leg.DurationMinutes += *segment.LayoverMinutes
		}
	}
	return leg
}

func countDaysBetween(start, end api.LocalDateTime) int {
	return int(GetLocalDate(end).Sub(GetLocalDate(start)) / (24 * time.Hour))
}
