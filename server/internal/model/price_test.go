package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
)

func TestNewPrice_DerivesPricePerSeatInPrecisionOfCurrency(t *testing.T) {
	threeSeats := model.OfferTarget{Kind: api.MarketItemKindRequest, Trip: model.Trip{Adults: 2, Children: 1, Infants: 1}}
	cases := map[api.Amount]model.Price{
		"1250.5":    {Currency: "GBP", TotalPrice: "1250.50", PerPersonPrice: "416.83"},
		"200":       {Currency: "GBP", TotalPrice: "200.00", PerPersonPrice: "66.67"},
		"0090.1000": {Currency: "GBP", TotalPrice: "90.10", PerPersonPrice: "30.03"},
		"010":       {Currency: "GBP", TotalPrice: "10.00", PerPersonPrice: "3.33"},
		"18.605":    {Currency: "KWD", TotalPrice: "18.605", PerPersonPrice: "6.202"},
		"5000":      {Currency: "JPY", TotalPrice: "5000", PerPersonPrice: "1667"},
	}
	for totalPrice, expected := range cases {
		t.Run(expected.Currency+" "+totalPrice, func(t *testing.T) {
			actual, fieldErrors := model.NewPrice(api.OfferTermsInput{Currency: expected.Currency, TotalPrice: &totalPrice}, threeSeats)

			require.Empty(t, fieldErrors)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestNewPrice_RejectsPoolPriceWhoseTotalExceedsTwelveDigits(t *testing.T) {
	pool := model.OfferTarget{Kind: api.MarketItemKindPool, SeatCount: 10}

	_, fieldErrors := model.NewPrice(api.OfferTermsInput{Currency: "IDR", PerPersonPrice: new("100000000000"), InfantPrice: new("0")}, pool)

	require.Len(t, fieldErrors, 1)
	assert.Equal(t, api.FieldError{Field: "perPersonPrice", Code: api.FieldErrorCodeTooLarge, Limit: new(99_999_999_999)}, fieldErrors[0])
}

func TestSortOffers_GroupsOtherCurrenciesAfterPreferredOne(t *testing.T) {
	newOffer := func(currency string, totalPrice api.Amount) api.Offer {
		return api.Offer{Status: api.OfferStatusActive, Currency: currency, TotalPrice: totalPrice}
	}
	expected := []api.Offer{
		newOffer("GBP", "900.00"), newOffer("GBP", "1000.00"), newOffer("AED", "50.00"), newOffer("AED", "5000.00"), newOffer("KWD", "100.000"),
	}
	actual := []api.Offer{expected[4], expected[3], expected[1], expected[2], expected[0]}

	model.SortOffers(actual, "GBP")

	assert.Equal(t, expected, actual)
}
