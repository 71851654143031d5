package market

import "safarsouq/server/api"

// The code generator flattens allOf, so the inputs that extend OfferTermsInput do not embed it.

func getSubmittedTerms(input api.SubmitOfferInput) api.OfferTermsInput {
	return api.OfferTermsInput{
		Currency:          input.Currency,
		TotalPrice:        input.TotalPrice,
		PerPersonPrice:    input.PerPersonPrice,
		InfantPrice:       input.InfantPrice,
		Segments:          input.Segments,
		CabinBag:          input.CabinBag,
		CheckedBagKg:      input.CheckedBagKg,
		HotelName:         input.HotelName,
		HotelStars:        input.HotelStars,
		Board:             input.Board,
		Inclusions:        input.Inclusions,
		Exclusions:        input.Exclusions,
		Refundable:        input.Refundable,
		ChangeTerms:       input.ChangeTerms,
		CancellationTerms: input.CancellationTerms,
		ValidUntil:        input.ValidUntil,
	}
}

func getRevisedTerms(input api.ReviseOfferInput) api.OfferTermsInput {
	return api.OfferTermsInput{
		Currency:          input.Currency,
		TotalPrice:        input.TotalPrice,
		PerPersonPrice:    input.PerPersonPrice,
		InfantPrice:       input.InfantPrice,
		Segments:          input.Segments,
		CabinBag:          input.CabinBag,
		CheckedBagKg:      input.CheckedBagKg,
		HotelName:         input.HotelName,
		HotelStars:        input.HotelStars,
		Board:             input.Board,
		Inclusions:        input.Inclusions,
		Exclusions:        input.Exclusions,
		Refundable:        input.Refundable,
		ChangeTerms:       input.ChangeTerms,
		CancellationTerms: input.CancellationTerms,
		ValidUntil:        input.ValidUntil,
	}
}
