package main

import (
	"context"
	"fmt"
	"time"

	"safarsouq/server/api"
	"safarsouq/server/dev/simulation"
)

// sampleTrip is a trip request and its offers. The indexes refer to devActors.
type sampleTrip struct {
	hoursAgo            int
	travellerIndex      int
	origin, destination string
	// The trip departs on dayOfMonth of the month after next.
	dayOfMonth int
	// nightCount is zero for a one-way trip.
	nightCount    int
	input         api.TripRequestInput
	agencyIndexes []int
}

var (
	soloEconomy   = api.TripRequestInput{Adults: 1, Cabin: api.CabinEconomy, TripType: api.TripTypeFlights}
	coupleEconomy = api.TripRequestInput{Adults: 2, Cabin: api.CabinEconomy, TripType: api.TripTypeFlights}
	soloBusiness  = api.TripRequestInput{
		Adults: 1, Cabin: api.CabinBusiness, TripType: api.TripTypeFlights, Note: new("A daytime flight, please. I may need to change the date."),
	}
	familyHoliday = api.TripRequestInput{
		Adults: 2, Children: 2, Cabin: api.CabinEconomy, TripType: api.TripTypeFlightsHotel, HotelStars: new(4), Rooms: new(2),
		Note: new("Connecting rooms if possible, within walking distance of the centre."),
	}
	honeymoon = api.TripRequestInput{
		Adults: 2, Cabin: api.CabinPremiumEconomy, TripType: api.TripTypeFlightsHotel, HotelStars: new(5), Rooms: new(1),
		Note: new("رحلة شهر العسل، ونفضّل غرفة مطلة على البحر."),
	}
	pooledCouple = api.TripRequestInput{Adults: 2, Cabin: api.CabinEconomy, TripType: api.TripTypeFlights, Privacy: new(api.PrivacyPool)}
	pooledFamily = api.TripRequestInput{
		Adults: 2, Children: 1, Infants: 1, Cabin: api.CabinEconomy, TripType: api.TripTypeFlights, Privacy: new(api.PrivacyPool),
	}
)

// sampleTrips are oldest first. The fourth traveller has none, and so shows the empty states.
var sampleTrips = []sampleTrip{
	{260, 0, "LHR", "BCN", 3, 3, soloEconomy, []int{0, 2}},
	{70, 0, "LGW", "RAK", 24, 5, coupleEconomy, []int{0, 1}},
	{45, 2, "DXB", "CDG", 8, 0, soloBusiness, []int{1}},
	{30, 1, "LHR", "JED", 10, 10, pooledFamily, nil},
	{26, 0, "LHR", "JED", 10, 10, pooledCouple, []int{0, 1, 2}},
	{22, 1, "RUH", "MLE", 15, 6, honeymoon, []int{1, 3}},
	{17, 0, "LHR", "DXB", 12, 7, coupleEconomy, []int{0, 1, 2, 3}},
	{12, 2, "DXB", "TBS", 18, 5, pooledCouple, nil},
	{9, 1, "DXB", "TBS", 20, 6, pooledFamily, []int{3}},
	{5, 0, "MAN", "IST", 26, 6, familyHoliday, []int{3, 1, 2}},
	{3, 1, "RUH", "CAI", 5, 14, pooledFamily, nil},
	{1, 2, "AUH", "BKK", 21, 9, familyHoliday, nil},
}

func (s *devServer) seedMarket(ctx context.Context) error {
	actors, err := s.loadDevActors(ctx)
	if err != nil {
		return err
	}
	year, month, _ := s.clock.Now().Date()
	for _, trip := range sampleTrips {
		departDate := time.Date(year, month+2, trip.dayOfMonth, 0, 0, 0, 0, time.UTC)
		if err := s.seedTrip(ctx, actors, trip, departDate); err != nil {
			return fmt.Errorf("trip from %s to %s: %w", trip.origin, trip.destination, err)
		}
	}
	return s.Jobs.RunOnce(ctx)
}

func (s *devServer) seedTrip(ctx context.Context, actors devActors, trip sampleTrip, departDate time.Time) error {
	age := time.Duration(trip.hoursAgo) * time.Hour
	s.clock.Advance(-age)
	defer s.clock.Advance(age)

	input := trip.input
	input.Origin, input.Destination, input.DepartDate = trip.origin, trip.destination, api.CalendarDate{Time: departDate}
	if trip.nightCount > 0 {
		input.ReturnDate = &api.CalendarDate{Time: departDate.AddDate(0, 0, trip.nightCount)}
	}
	tripRequest, err := s.Market.CreateTripRequest(ctx, actors.Travellers[trip.travellerIndex], input, nil)
	if err != nil {
		return err
	}
	targetID := tripRequest.ID
	if tripRequest.PoolID != nil {
		targetID = *tripRequest.PoolID
	}
	for offerIndex, agencyIndex := range trip.agencyIndexes {
		agent := actors.VerifiedAgencies[agencyIndex]
		offer, err := simulation.SubmitOffer(ctx, s.Market, agent, targetID, agencyIndex)
		if err == nil && offerIndex == 0 {
			_, err = s.Market.ReviseOffer(ctx, agent, offer.ID, simulation.NewDiscount(offer))
		}
		if err != nil {
			return err
		}
	}
	return nil
}
