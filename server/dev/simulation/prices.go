package simulation

import (
	"math"
	"strconv"

	"safarsouq/server/api"
)

// Fares, room rates and exchange rates are model-labelled approximations for sample data.
const (
	baseFareUSD     = 70
	fareUSDPerKm    = 0.052
	roomUSDPerStar  = 32
	infantFareRatio = 0.1
	// A one-way trip has no length, so its hotel stay is assumed.
	oneWayNightCount = 3
)

var fareRatioByCabin = map[api.Cabin]float64{
	api.CabinEconomy:        1,
	api.CabinPremiumEconomy: 1.8,
	api.CabinBusiness:       3.9,
	api.CabinFirst:          7.5,
}

var unitsPerUSDByCurrency = map[string]float64{
	"USD": 1, "GBP": 0.78, "EUR": 0.9, "AED": 3.67, "SAR": 3.75, "QAR": 3.64, "KWD": 0.31, "BHD": 0.38,
	"OMR": 0.38, "JOD": 0.71, "EGP": 50, "MAD": 9.8, "TND": 3.1, "DZD": 134, "IQD": 1310, "TRY": 42,
	"INR": 86, "PKR": 280, "JPY": 150, "CNY": 7.2, "CAD": 1.38, "AUD": 1.52, "CHF": 0.85, "MYR": 4.4,
}

// estimateSeatPriceUSD returns a typical price of one seat, with its share of the hotel.
func estimateSeatPriceUSD(trip api.Trip, distanceKm float64, hotelStars *int) float64 {
	price := (baseFareUSD + fareUSDPerKm*distanceKm) * fareRatioByCabin[trip.Cabin]
	nightCount := float64(oneWayNightCount)
	if trip.ReturnDate != nil {
		price *= 2
		nightCount = trip.ReturnDate.Sub(trip.DepartDate.Time).Hours() / 24
	}
	if hotelStars != nil {
		const guestsPerRoom = 2
		price += nightCount * float64(*hotelStars*roomUSDPerStar) / guestsPerRoom
	}
	return price
}

// setPrice fills the price fields that item takes, in its currency if that has a rate, or else in USD.
func setPrice(input *api.SubmitOfferInput, item api.MarketItem, seatPriceUSD float64) {
	input.Currency = "USD"
	if _, ok := unitsPerUSDByCurrency[item.Currency]; ok {
		input.Currency = item.Currency
	}
	seatPrice := math.Ceil(seatPriceUSD * unitsPerUSDByCurrency[input.Currency])
	infantPrice := math.Ceil(seatPrice * infantFareRatio)
	if item.Kind == api.MarketItemKindPool {
		input.PerPersonPrice, input.InfantPrice = formatWholeAmount(seatPrice), formatWholeAmount(infantPrice)
		return
	}
	trip := item.Trip
	input.TotalPrice = formatWholeAmount(seatPrice*float64(trip.Adults+trip.Children) + infantPrice*float64(trip.Infants))
}

func formatWholeAmount(amount float64) *api.Amount {
	return new(strconv.FormatFloat(amount, 'f', 0, 64))
}

func discountAmount(amount api.Amount) *api.Amount {
	const discountedRatio = 0.95
	value, _ := strconv.ParseFloat(amount, 64)
	return formatWholeAmount(value * discountedRatio)
}
