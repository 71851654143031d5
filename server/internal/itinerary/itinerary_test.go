package itinerary_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/itinerary"
)

var now = time.Date(2027, time.January, 9, 12, 0, 0, 0, time.UTC)

func newOutbound(from, departAt, to, arriveAt string) api.SegmentInput {
	return api.SegmentInput{
		Leg: api.LegDirectionOutbound, Airline: "EK", FlightNo: "2", From: from, To: to, DepartAt: departAt, ArriveAt: arriveAt,
	}
}

func newReturn(from, departAt, to, arriveAt string) api.SegmentInput {
	segment := newOutbound(from, departAt, to, arriveAt)
	segment.Leg = api.LegDirectionReturn
	return segment
}

func mustParse(t *testing.T, inputs ...api.SegmentInput) itinerary.Itinerary {
	t.Helper()
	segments, _, fieldErrors := itinerary.Parse(inputs, now)
	require.Empty(t, fieldErrors)
	return segments
}

func TestParse_MeasuresSegmentsAcrossTimeZones(t *testing.T) {
	cases := map[string]struct {
		input             api.SegmentInput
		expectedMinutes   int
		expectedDayOffset int
	}{
		"arrival before departure on the clock": {newOutbound("HND", "2027-11-09T19:53", "EWR", "2027-11-09T18:59"), 13*60 + 6, 0},
		"arrival on the previous day":           {newOutbound("AKL", "2027-05-10T16:05", "PPT", "2027-05-09T22:55"), 4*60 + 50, -1},
		"arrival on the next day":               {newOutbound("LHR", "2027-03-12T13:40", "DXB", "2027-03-13T00:40"), 7 * 60, 1},
		"clock change during the flight":        {newOutbound("DXB", "2027-03-28T02:30", "LHR", "2027-03-28T07:05"), 7*60 + 35, 0},
		"offset that changed after 2025":        {newOutbound("CMN", "2027-06-10T08:00", "CDG", "2027-06-10T13:00"), 3 * 60, 0},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual := mustParse(t, testCase.input)[0]

			assert.Equal(t, testCase.expectedMinutes, actual.DurationMinutes)
			assert.Equal(t, testCase.expectedDayOffset, actual.DayOffset)
		})
	}
}

func TestParse_KeepsUnknownAirlineAsTyped(t *testing.T) {
	input := newOutbound("LHR", "2027-03-12T09:30", "BAH", "2027-03-12T19:00")
	input.Airline = "Q0"

	assert.Equal(t, "Q0", mustParse(t, input)[0].Airline)
}

func TestParse_NamesInvalidField(t *testing.T) {
	toBahrain := newOutbound("LHR", "2027-03-12T09:30", "BAH", "2027-03-12T19:00")
	fromBahrain := newReturn("BAH", "2027-03-19T09:00", "LHR", "2027-03-19T13:00")
	withoutAirline := toBahrain
	withoutAirline.Airline = " "
	type inputs = []api.SegmentInput
	cases := map[string]struct {
		inputs        inputs
		expectedField string
		expectedCode  api.FieldErrorCode
	}{
		"no segments":       {nil, "segments", api.FieldErrorCodeOutboundLegRequired},
		"only a return leg": {inputs{fromBahrain}, "segments", api.FieldErrorCodeOutboundLegRequired},
		"blank airline":     {inputs{withoutAirline}, "segments.0.airline", api.FieldErrorCodeRequired},
		"unknown airport": {
			inputs{newOutbound("LHR", "2027-03-12T09:30", "ZZZ", "2027-03-12T19:00")}, "segments.0.to", api.FieldErrorCodeUnknownAirport,
		},
		"same airport": {
			inputs{newOutbound("LHR", "2027-03-12T09:30", "LHR", "2027-03-12T19:00")}, "segments.0.to", api.FieldErrorCodeSameAirport,
		},
		"date that does not exist": {
			inputs{newOutbound("LHR", "2027-02-30T09:30", "BAH", "2027-03-12T19:00")}, "segments.0.departAt", api.FieldErrorCodeInvalid,
		},
		"time that a clock change skips": {
			inputs{newOutbound("LHR", "2027-03-28T01:30", "BAH", "2027-03-28T11:00")}, "segments.0.departAt", api.FieldErrorCodeInvalid,
		},
		"departure in the past": {
			inputs{newOutbound("LHR", "2027-01-09T11:59", "BAH", "2027-01-09T21:00")}, "segments.0.departAt", api.FieldErrorCodeDepartureInPast,
		},
		"arrival before departure in UTC": {
			inputs{newOutbound("LHR", "2027-03-12T09:30", "DXB", "2027-03-12T12:30")}, "segments.0.arriveAt", api.FieldErrorCodeArrivalBeforeDeparture,
		},
		"connection before the arrival": {
			inputs{toBahrain, newOutbound("BAH", "2027-03-12T18:59", "DXB", "2027-03-12T21:15")},
			"segments.1.departAt", api.FieldErrorCodeSegmentsOutOfOrder,
		},
		"outbound after the return": {
			inputs{toBahrain, fromBahrain, newOutbound("LHR", "2027-03-20T09:30", "BAH", "2027-03-20T19:00")},
			"segments.2.departAt", api.FieldErrorCodeSegmentsOutOfOrder,
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, _, actual := itinerary.Parse(testCase.inputs, now)

			assert.Equal(t, apperror.FieldErrors{{Field: testCase.expectedField, Code: testCase.expectedCode}}, actual)
		})
	}
}

func parseOneStopReturnTrip(t *testing.T) itinerary.Itinerary {
	t.Helper()
	return mustParse(t,
		newOutbound("LHR", "2027-03-12T13:40", "DXB", "2027-03-13T00:40"),
		newReturn("DXB", "2027-03-19T07:45", "BAH", "2027-03-19T08:00"),
		newReturn("BAH", "2027-03-19T10:30", "LHR", "2027-03-19T14:50"),
	)
}

func TestLegs_IncludeLayoversButNotStay(t *testing.T) {
	expected := []api.Leg{
		{Direction: "outbound", From: "LHR", To: "DXB", DepartAt: "2027-03-12T13:40", ArriveAt: "2027-03-13T00:40", DurationMinutes: 420, DayOffset: 1},
		{Direction: "return", From: "DXB", To: "LHR", DepartAt: "2027-03-19T07:45", ArriveAt: "2027-03-19T14:50", DurationMinutes: 665, Stops: 1},
	}

	assert.Equal(t, expected, parseOneStopReturnTrip(t).Legs())
}

func TestCountStops_IsLargestOfLegs(t *testing.T) {
	assert.Equal(t, 1, itinerary.CountStops(parseOneStopReturnTrip(t).Legs()))
}

func FuzzParse(f *testing.F) {
	f.Add("LHR", "2027-03-12T13:40", "DXB", "2027-03-13T00:40")
	f.Add("AKL", "0000-01-01T00:00", "PPT", "9999-12-31T23:59")
	f.Fuzz(func(t *testing.T, from, departAt, to, arriveAt string) {
		segments, _, fieldErrors := itinerary.Parse([]api.SegmentInput{newOutbound(from, departAt, to, arriveAt)}, now)

		if len(fieldErrors) > 0 {
			assert.Empty(t, segments)
		} else {
			assert.Positive(t, segments.Legs()[0].DurationMinutes)
		}
	})
}
