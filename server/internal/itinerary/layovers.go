package itinerary

import "safarsouq/server/api"

const (
	shortLayoverMinutes = 60
	longLayoverMinutes  = 6 * 60
)

// HasAirportChange reports whether a connection departs from another airport than it arrives at.
func (i Itinerary) HasAirportChange() bool {
	return i.hasLayover(func(arriving, departing api.Segment) bool { return arriving.To != departing.From })
}

// HasShortLayover reports whether a layover is under 60 minutes.
func (i Itinerary) HasShortLayover() bool {
	return i.hasLayover(func(arriving, _ api.Segment) bool { return *arriving.LayoverMinutes < shortLayoverMinutes })
}

// HasLongLayover reports whether a layover is over 6 hours.
func (i Itinerary) HasLongLayover() bool {
	return i.hasLayover(func(arriving, _ api.Segment) bool { return *arriving.LayoverMinutes > longLayoverMinutes })
}

// HasOvernightLayover reports whether a layover spans local midnight.
func (i Itinerary) HasOvernightLayover() bool {
	return i.hasLayover(func(arriving, departing api.Segment) bool {
		return countDaysBetween(arriving.ArriveAt, departing.DepartAt) > 0
	})
}

func (i Itinerary) hasLayover(matches func(arriving, departing api.Segment) bool) bool {
	for index, segment := range i {
		if segment.LayoverMinutes != nil && matches(segment, i[index+1]) {
			return true
		}
	}
	return false
}
