// Package simulation stands in for travel agencies in development: it writes plausible offers and
// submits them through the market service.
package simulation

import (
	"fmt"
	"math/rand/v2"
	"time"

	"safarsouq/server/api"
	"safarsouq/server/internal/itinerary"
	"safarsouq/server/internal/reference"
)

// style is the kind of offer that one simulated agency makes.
type style struct {
	priceRatio    float64
	prefersDirect bool
	// hotelNameFormat takes the destination's city.
	hotelNameFormat  string
	hotelStarsOffset int
	board            api.Board
	validDayCount    int
	terms            api.SubmitOfferInput
}

var styles = []style{
	{
		priceRatio: 0.97, hotelNameFormat: "%s Garden Suites", board: api.BoardBreakfast, validDayCount: 3,
		terms: api.SubmitOfferInput{
			CabinBag:          "7 kg",
			CheckedBagKg:      23,
			Inclusions:        []string{"Meals on board"},
			Exclusions:        []string{"Seat selection", "Visa"},
			ChangeTerms:       "Changes for the airline's fee plus any fare difference.",
			CancellationTerms: "Airport taxes are refunded. The fare is not.",
		},
	},
	{
		priceRatio: 1.12, prefersDirect: true, hotelNameFormat: "The Grand %s", board: api.BoardHalfBoard, validDayCount: 7,
		terms: api.SubmitOfferInput{
			CabinBag:          "7 kg",
			CheckedBagKg:      30,
			Inclusions:        []string{"Meals on board", "Seat selection", "Airport transfer"},
			Exclusions:        []string{"Travel insurance"},
			Refundable:        true,
			ChangeTerms:       "One free change up to 48 hours before departure.",
			CancellationTerms: "Full refund up to 7 days before departure, then 50%.",
		},
	},
	{
		priceRatio: 0.86, hotelNameFormat: "%s Central Inn", hotelStarsOffset: -1, board: api.BoardRoomOnly, validDayCount: 1,
		terms: api.SubmitOfferInput{
			CabinBag:          "8 kg",
			Inclusions:        []string{},
			Exclusions:        []string{"Checked bag", "Meals on board", "Seat selection"},
			ChangeTerms:       "No changes.",
			CancellationTerms: "No refund.",
		},
	},
	{
		priceRatio: 1.04, prefersDirect: true, hotelNameFormat: "%s Courtyard Residence", board: api.BoardBreakfast, validDayCount: 3,
		terms: api.SubmitOfferInput{
			CabinBag:          "10 kg",
			CheckedBagKg:      25,
			Inclusions:        []string{"Meals on board", "Travel insurance"},
			Exclusions:        []string{"Airport transfer"},
			ChangeTerms:       "Date changes for a fee. Name changes are not possible.",
			CancellationTerms: "Credit for a future trip, valid for 12 months.",
		},
	},
}

// NewOffer returns a random, valid offer for an open Market item. Offers with consecutive values of
// agencyIndex differ in route, price and terms. A pool's offer follows its first member's dates.
func NewOffer(detail api.MarketItemDetail, agencyIndex int) api.SubmitOfferInput {
	offerStyle, item := styles[agencyIndex%len(styles)], detail.Item
	input := offerStyle.terms
	input.ValidUntil = item.WindowEndsAt.Add(time.Duration(offerStyle.validDayCount) * 24 * time.Hour)
	var trip api.Trip
	if item.Kind == api.MarketItemKindPool {
		input.PoolID, trip = &item.ID, detail.Members[0].Trip
	} else {
		input.RequestID, trip = &item.ID, *item.Trip
	}

	origin, _ := reference.FindAirport(trip.Origin)
	destination, _ := reference.FindAirport(trip.Destination)
	chosenRoute := chooseRoute(origin, destination, offerStyle.prefersDirect)
	input.Segments = chosenRoute.scheduleLeg(api.LegDirectionOutbound, trip.DepartDate.Time)
	if trip.ReturnDate != nil {
		input.Segments = append(input.Segments, chosenRoute.scheduleLeg(api.LegDirectionReturn, chooseReturnDate(trip, input.Segments))...)
	}
	if trip.TripType == api.TripTypeFlightsHotel {
		input.HotelName = new(fmt.Sprintf(offerStyle.hotelNameFormat, destination.City))
		input.HotelStars = new(chooseHotelStars(trip, offerStyle))
		input.Board = &offerStyle.board
	}
	seatPriceUSD := estimateSeatPriceUSD(trip, measureDistanceKm(origin, destination), input.HotelStars)
	setPrice(&input, item, seatPriceUSD*offerStyle.priceRatio*(0.98+0.04*rand.Float64()))
	return input
}

// NewDiscount returns a revision of offer that only lowers its price.
func NewDiscount(offer api.Offer) api.ReviseOfferInput {
	input := api.ReviseOfferInput{
		ExpectedVersion:   offer.Version,
		Currency:          offer.Currency,
		TotalPrice:        discountAmount(offer.TotalPrice),
		PerPersonPrice:    discountAmount(offer.PerPersonPrice),
		InfantPrice:       offer.InfantPrice,
		CabinBag:          offer.CabinBag,
		CheckedBagKg:      offer.CheckedBagKg,
		HotelName:         offer.HotelName,
		HotelStars:        offer.HotelStars,
		Board:             offer.Board,
		Inclusions:        offer.Inclusions,
		Exclusions:        offer.Exclusions,
		Refundable:        offer.Refundable,
		ChangeTerms:       offer.ChangeTerms,
		CancellationTerms: offer.CancellationTerms,
		ValidUntil:        offer.ValidUntil,
	}
	for _, segment := range offer.Segments {
		input.Segments = append(input.Segments, api.SegmentInput{
			Leg:      segment.Leg,
			Airline:  segment.Airline,
			FlightNo: segment.FlightNo,
			From:     segment.From,
			To:       segment.To,
			DepartAt: segment.DepartAt,
			ArriveAt: segment.ArriveAt,
		})
	}
	return input
}

// chooseReturnDate postpones a return that would not leave after the day of arrival.
func chooseReturnDate(trip api.Trip, outbound []api.SegmentInput) time.Time {
	arrivalDate := itinerary.GetLocalDate(outbound[len(outbound)-1].ArriveAt)
	if trip.ReturnDate.After(arrivalDate) {
		return trip.ReturnDate.Time
	}
	return arrivalDate.AddDate(0, 0, 1)
}

func chooseHotelStars(trip api.Trip, offerStyle style) int {
	stars := 4
	if trip.HotelStars != nil {
		stars = *trip.HotelStars
	}
	return max(stars+offerStyle.hotelStarsOffset, 1)
}
