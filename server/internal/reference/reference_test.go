package reference

import (
	"testing"

	"github.com/bojanz/currency"
	"github.com/stretchr/testify/assert"
)

func TestAirports_HaveEmbeddedTimeZone(t *testing.T) {
	for code, airport := range airportsByCode {
		assert.NotNil(t, airport.Location(), "airport %s, time zone %s", code, airport.TimeZone)
	}
}

func TestAirports_HaveKnownCountry(t *testing.T) {
	for code, airport := range airportsByCode {
		assert.True(t, IsCountry(airport.Country), "airport %s, country %s", code, airport.Country)
	}
}

func TestCountries_HaveCurrencyWithKnownPrecision(t *testing.T) {
	for code := range countriesByCode {
		_, ok := currency.GetDigits(GetCurrency(code))

		assert.True(t, ok, "country %s, currency %s", code, GetCurrency(code))
	}
}
