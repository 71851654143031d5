package reference

import (
	_ "embed"
	"time"
)

//go:embed data/airports.json
var airportsJSON []byte

var airportsByCode = mustIndexRecords(airportsJSON, func(airport Airport) string { return airport.IATA })

// Airport is an airport with scheduled service.
type Airport struct {
	IATA      string  `json:"iata"`
	City      string  `json:"city"`
	CityAr    string  `json:"cityAr"`
	Country   string  `json:"country"`
	TimeZone  string  `json:"timeZone"`
	Latitude  float64 `json:"latitude"`
	Longitude float64 `json:"longitude"`
}

// FindAirport returns the airport with an upper-case IATA code.
func FindAirport(code string) (Airport, bool) {
	airport, ok := airportsByCode[code]
	return airport, ok
}

// Location returns the airport's time zone.
func (a Airport) Location() *time.Location {
	return locationsByName[a.TimeZone]
}
