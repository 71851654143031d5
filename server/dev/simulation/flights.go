package simulation

import (
	"cmp"
	"math"
	"math/rand/v2"
	"slices"
	"strconv"
	"time"

	"safarsouq/server/api"
	"safarsouq/server/internal/itinerary"
	"safarsouq/server/internal/reference"
)

const (
	earthRadiusKm   = 6371
	cruiseKmPerHour = 850
	taxiDuration    = 35 * time.Minute
	// An airline flies directly from an airport this close to its hub.
	hubRadiusKm = 70
	// An airline flies directly from any airport of its country up to this distance.
	regionalRangeKm = 2500
	maxDetourRatio  = 1.4
)

// The airlines' hubs are model-labelled.
var hubByAirline = map[string]string{
	"EK": "DXB", "EY": "AUH", "QR": "DOH", "GF": "BAH", "KU": "KWI", "WY": "MCT", "SV": "JED",
	"XY": "RUH", "RJ": "AMM", "ME": "BEY", "MS": "CAI", "AT": "CMN", "TK": "IST", "BA": "LHR",
	"AF": "CDG", "LH": "FRA", "IB": "MAD", "ET": "ADD", "AI": "DEL", "SQ": "SIN", "MH": "KUL", "CX": "HKG",
	"NH": "HND", "QF": "SYD", "UA": "ORD", "DL": "JFK", "AA": "DFW", "LA": "GRU",
}

// route is one airline's path between two airports.
type route struct {
	airline  string
	airports []reference.Airport
}

// listRoutes returns the routes without a large detour, shortest first. There is at least one.
func listRoutes(origin, destination reference.Airport) []route {
	var routes []route
	for airline, hubCode := range hubByAirline {
		hub, _ := reference.FindAirport(hubCode)
		airports := []reference.Airport{origin, hub, destination}
		if fliesDirectly(hub, origin, destination) || fliesDirectly(hub, destination, origin) {
			airports = []reference.Airport{origin, destination}
		}
		routes = append(routes, route{airline: airline, airports: airports})
	}
	slices.SortFunc(routes, func(a, b route) int {
		return cmp.Or(cmp.Compare(a.measureKm(), b.measureKm()), cmp.Compare(a.airline, b.airline))
	})
	maxKm := routes[0].measureKm() * maxDetourRatio
	return slices.DeleteFunc(routes, func(candidate route) bool { return candidate.measureKm() > maxKm })
}

func fliesDirectly(hub, from, to reference.Airport) bool {
	return measureDistanceKm(hub, from) < hubRadiusKm || (hub.Country == from.Country && measureDistanceKm(from, to) < regionalRangeKm)
}

// chooseRoute picks one of the three shortest routes, with a stop or without one if there is a choice.
func chooseRoute(origin, destination reference.Airport, prefersDirect bool) route {
	routes := listRoutes(origin, destination)
	preferred := slices.DeleteFunc(slices.Clone(routes), func(candidate route) bool {
		return (len(candidate.airports) == 2) != prefersDirect
	})
	if len(preferred) > 0 {
		routes = preferred
	}
	return routes[rand.IntN(min(len(routes), 3))]
}

func (r route) measureKm() float64 {
	totalKm := 0.0
	for index := range len(r.airports) - 1 {
		totalKm += measureDistanceKm(r.airports[index], r.airports[index+1])
	}
	return totalKm
}

// scheduleLeg returns the route's segments in one direction, from a random morning or afternoon time on date.
func (r route) scheduleLeg(direction api.LegDirection, date time.Time) []api.SegmentInput {
	airports := slices.Clone(r.airports)
	if direction == api.LegDirectionReturn {
		slices.Reverse(airports)
	}
	departure := time.Date(date.Year(), date.Month(), date.Day(), 6, 5*rand.IntN(110), 0, 0, airports[0].Location())
	var segments []api.SegmentInput
	for index := range len(airports) - 1 {
		from, to := airports[index], airports[index+1]
		airborne := time.Duration(measureDistanceKm(from, to) / cruiseKmPerHour * float64(time.Hour))
		arrival := departure.Add(taxiDuration + airborne.Round(5*time.Minute))
		segments = append(segments, api.SegmentInput{
			Leg:      direction,
			Airline:  r.airline,
			FlightNo: strconv.Itoa(2 + rand.IntN(900)),
			From:     from.IATA,
			To:       to.IATA,
			DepartAt: departure.In(from.Location()).Format(itinerary.LocalTimeLayout),
			ArriveAt: arrival.In(to.Location()).Format(itinerary.LocalTimeLayout),
		})
		departure = arrival.Add(time.Duration(55+5*rand.IntN(40)) * time.Minute)
	}
	return segments
}

// measureDistanceKm returns the great-circle distance, by the spherical law of cosines.
func measureDistanceKm(from, to reference.Airport) float64 {
	const radiansPerDegree = math.Pi / 180
	fromSin, fromCos := math.Sincos(from.Latitude * radiansPerDegree)
	toSin, toCos := math.Sincos(to.Latitude * radiansPerDegree)
	cosine := fromSin*toSin + fromCos*toCos*math.Cos((to.Longitude-from.Longitude)*radiansPerDegree)
	return earthRadiusKm * math.Acos(max(min(cosine, 1), -1))
}
