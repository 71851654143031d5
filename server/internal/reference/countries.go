package reference

import (
	"cmp"
	_ "embed"
)

// fallbackCurrency serves Antarctica, which has no currency.
const fallbackCurrency = "USD"

//go:embed data/countries.json
var countriesJSON []byte

var countriesByCode = mustIndexRecords(countriesJSON, func(record country) string { return record.Alpha2 })

type country struct {
	Alpha2   string `json:"alpha2"`
	Currency string `json:"currency"`
}

// IsCountry reports whether code is an upper-case ISO 3166-1 alpha-2 code, or XK for Kosovo.
func IsCountry(code string) bool {
	_, ok := countriesByCode[code]
	return ok
}

// GetCurrency returns the ISO 4217 code of a country's currency.
func GetCurrency(countryCode string) string {
	return cmp.Or(countriesByCode[countryCode].Currency, fallbackCurrency)
}
