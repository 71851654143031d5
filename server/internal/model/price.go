package model

import (
	"cmp"
	"math/big"
	"strings"

	"github.com/bojanz/currency"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
)

// amountLimit is the lowest amount that has more integer digits than api.Amount allows.
const amountLimit = 1_000_000_000_000

// Price is an offer's price. Each amount has exactly the currency's number of decimals.
type Price struct {
	Currency string `json:"currency"`
	// TotalPrice of a pool offer covers the seats that the pool had when the agency set the price.
	TotalPrice     api.Amount `json:"totalPrice"`
	PerPersonPrice api.Amount `json:"perPersonPrice"`
	// InfantPrice is nil unless the offer is for a pool.
	InfantPrice *api.Amount `json:"infantPrice,omitempty"`
}

// NewPrice validates the amounts that the target takes from input, and derives the remaining one.
func NewPrice(input api.OfferTermsInput, target OfferTarget) (Price, apperror.FieldErrors) {
	var fieldErrors apperror.FieldErrors
	if !IsCurrency(input.Currency) {
		fieldErrors.Add("currency", api.FieldErrorCodeUnknownCurrency)
		return Price{}, fieldErrors
	}
	price := Price{Currency: input.Currency}
	if target.IsPool() {
		// The total must fit api.Amount for the whole pool, and for a party that joins later.
		limit := amountLimit / int64(max(target.SeatCount, maxTravellerCount))
		perPerson := price.parsePositiveAmount("perPersonPrice", input.PerPersonPrice, limit, &fieldErrors)
		price.PerPersonPrice = price.formatAmount(perPerson)
		price.TotalPrice = price.formatAmount(multiplyAmount(price.PerPersonPrice, target.SeatCount))
		price.InfantPrice = new(price.formatAmount(price.parseAmount("infantPrice", input.InfantPrice, limit, &fieldErrors)))
	} else {
		total := price.parsePositiveAmount("totalPrice", input.TotalPrice, amountLimit, &fieldErrors)
		price.TotalPrice = price.formatAmount(total)
		price.PerPersonPrice = price.formatAmount(total.Quo(total, big.NewRat(int64(target.Trip.SeatCount()), 1)))
	}
	return price, fieldErrors
}

// IsCurrency reports whether code is a current ISO 4217 code.
func IsCurrency(code string) bool {
	_, ok := currency.GetDigits(code)
	return ok
}

// TotalFor returns what the party of trip pays.
func (p Price) TotalFor(trip Trip) api.Money {
	if p.InfantPrice == nil {
		return api.Money{Amount: p.TotalPrice, Currency: p.Currency}
	}
	total := multiplyAmount(p.PerPersonPrice, trip.SeatCount())
	total.Add(total, multiplyAmount(*p.InfantPrice, trip.Infants))
	return api.Money{Amount: p.formatAmount(total), Currency: p.Currency}
}

func (p Price) countDecimals() int {
	digits, _ := currency.GetDigits(p.Currency)
	return int(digits)
}

// formatAmount rounds half away from zero to the currency's decimals.
func (p Price) formatAmount(amount *big.Rat) api.Amount {
	return amount.FloatString(p.countDecimals())
}

// parseAmount expects text to match the pattern of api.Amount, and returns zero if it is missing.
func (p Price) parseAmount(field string, text *api.Amount, limit int64, fieldErrors *apperror.FieldErrors) *big.Rat {
	if text == nil {
		fieldErrors.Add(field, api.FieldErrorCodeRequired)
		return new(big.Rat)
	}
	amount, _ := new(big.Rat).SetString(*text)
	if decimalCount, _ := amount.FloatPrec(); decimalCount > p.countDecimals() {
		fieldErrors.AddLimit(field, api.FieldErrorCodeTooManyDecimals, p.countDecimals())
	} else if amount.Cmp(big.NewRat(limit, 1)) >= 0 {
		fieldErrors.AddLimit(field, api.FieldErrorCodeTooLarge, int(limit)-1)
	}
	return amount
}

func (p Price) parsePositiveAmount(field string, text *api.Amount, limit int64, fieldErrors *apperror.FieldErrors) *big.Rat {
	amount := p.parseAmount(field, text, limit, fieldErrors)
	if text != nil && amount.Sign() == 0 {
		fieldErrors.Add(field, api.FieldErrorCodeInvalidAmount)
	}
	return amount
}

func multiplyAmount(amount api.Amount, factor int) *big.Rat {
	product, _ := new(big.Rat).SetString(amount)
	return product.Mul(product, big.NewRat(int64(factor), 1))
}

// compareMoney orders by currency, preferredCurrency first, and within one currency by amount.
func compareMoney(a, b api.Money, preferredCurrency string) int {
	return cmp.Or(
		compareTrueFirst(a.Currency == preferredCurrency, b.Currency == preferredCurrency),
		strings.Compare(a.Currency, b.Currency),
		// Amounts of one currency have the same decimals and no leading zeros.
		cmp.Compare(len(a.Amount), len(b.Amount)),
		strings.Compare(a.Amount, b.Amount),
	)
}

func compareTrueFirst(a, b bool) int {
	switch {
	case a == b:
		return 0
	case a:
		return -1
	default:
		return 1
	}
}
