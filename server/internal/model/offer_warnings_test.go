package model_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/itinerary"
	"safarsouq/server/internal/model"
)

// parseTerms reads lines such as "outbound LHR 12T09:30 DXB 12T20:30", whose days are in March 2027.
func parseTerms(t *testing.T, lines ...string) model.OfferTerms {
	t.Helper()
	var inputs []api.SegmentInput
	for _, line := range lines {
		fields := strings.Fields(line)
		inputs = append(inputs, api.SegmentInput{
			Leg: api.LegDirection(fields[0]), Airline: "EK", FlightNo: "2",
			From: fields[1], DepartAt: "2027-03-" + fields[2], To: fields[3], ArriveAt: "2027-03-" + fields[4],
		})
	}
	segments, _, fieldErrors := itinerary.Parse(inputs, getMarchDate(1))
	require.Empty(t, fieldErrors)
	return model.OfferTerms{Segments: segments}
}

func getMarchDate(day int) time.Time {
	return time.Date(2027, time.March, day, 0, 0, 0, 0, time.UTC)
}

type warnings = []api.OfferWarning

func TestListWarnings_ComparesLegsWithTrip(t *testing.T) {
	trip := model.Trip{Origin: "LHR", Destination: "DXB", DepartDate: getMarchDate(12), ReturnDate: new(getMarchDate(19))}
	const outbound, inbound = "outbound LHR 12T13:40 DXB 13T00:40", "return DXB 19T07:45 LHR 19T11:40"
	cases := map[string]struct {
		outbound, inbound string
		expected          warnings
	}{
		"exact match":       {outbound, inbound, warnings{}},
		"later departure":   {"outbound LHR 13T09:30 DXB 13T20:30", inbound, warnings{api.OfferWarningDifferentDates}},
		"earlier return":    {outbound, "return DXB 18T07:45 LHR 18T11:40", warnings{api.OfferWarningDifferentDates}},
		"other origin":      {"outbound LGW 12T09:30 DXB 12T20:30", inbound, warnings{api.OfferWarningDifferentAirport}},
		"return to Gatwick": {outbound, "return DXB 19T07:45 LGW 19T11:40", warnings{api.OfferWarningDifferentAirport}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, parseTerms(t, testCase.outbound, testCase.inbound).ListWarnings(trip))
		})
	}
}

func TestListWarnings_FlagsLayoversAndAirportChanges(t *testing.T) {
	trip := model.Trip{Origin: "LHR", Destination: "DXB", DepartDate: getMarchDate(12)}
	cases := map[string]struct {
		arrival, connection string
		expected            warnings
	}{
		"59 minutes":           {"IST 12T13:00", "IST 12T13:59", warnings{api.OfferWarningShortLayover}},
		"60 minutes":           {"IST 12T13:00", "IST 12T14:00", warnings{}},
		"6 hours":              {"IST 12T13:00", "IST 12T19:00", warnings{}},
		"6 hours and 1 minute": {"IST 12T13:00", "IST 12T19:01", warnings{api.OfferWarningLongLayover}},
		"past midnight":        {"IST 12T22:30", "IST 13T02:00", warnings{api.OfferWarningOvernightLayover}},
		"other airport":        {"IST 12T13:00", "SAW 12T18:00", warnings{api.OfferWarningAirportChange}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			terms := parseTerms(t, "outbound LHR 12T06:00 "+testCase.arrival, "outbound "+testCase.connection+" DXB 13T07:30")

			assert.Equal(t, testCase.expected, terms.ListWarnings(trip))
		})
	}
}

func TestListWarnings_FlagsReturnLegOnOneWayTrip(t *testing.T) {
	terms := parseTerms(t, "outbound LHR 12T09:30 DXB 12T20:30", "return DXB 19T07:45 LHR 19T11:40")

	actual := terms.ListWarnings(model.Trip{Origin: "LHR", Destination: "DXB", DepartDate: getMarchDate(12)})

	assert.Equal(t, warnings{api.OfferWarningDifferentDates}, actual)
}
