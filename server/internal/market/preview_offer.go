package market

import (
	"context"

	"safarsouq/server/api"
	"safarsouq/server/internal/itinerary"
	"safarsouq/server/internal/model"
)

// PreviewOffer derives the durations, prices and warnings of an unsaved offer.
func (s *Service) PreviewOffer(ctx context.Context, actor model.Actor, input api.OfferPreviewInput) (api.OfferPreview, error) {
	if err := actor.RequireVerifiedAgency(); err != nil {
		return api.OfferPreview{}, err
	}
	targetID, err := getTargetID(input.RequestID, input.PoolID)
	if err != nil {
		return api.OfferPreview{}, err
	}
	target, err := takeByID[model.OfferTarget](s.db.WithContext(ctx).Table("market_items"), "market item", targetID)
	if err != nil {
		return api.OfferPreview{}, err
	}
	segments, _, fieldErrors := model.ParseOfferSegments(input.Segments, target, s.clock.Now())
	if err := fieldErrors.Err(); err != nil {
		return api.OfferPreview{}, err
	}

	terms := model.OfferTerms{Segments: segments, Hotel: model.Hotel{HotelStars: input.HotelStars}}
	legs := segments.Legs()
	preview := api.OfferPreview{Segments: segments, Legs: legs, Stops: itinerary.CountStops(legs), Warnings: terms.ListWarnings(target.Trip)}
	if input.Currency == nil || (input.TotalPrice == nil && input.PerPersonPrice == nil) {
		return preview, nil
	}
	price, fieldErrors := model.NewPrice(api.OfferTermsInput{
		Currency:       *input.Currency,
		TotalPrice:     input.TotalPrice,
		PerPersonPrice: input.PerPersonPrice,
		// Neither previewed amount depends on the infant price.
		InfantPrice: new("0"),
	}, target)
	preview.TotalPrice, preview.PerPersonPrice = &price.TotalPrice, &price.PerPersonPrice
	return preview, fieldErrors.Err()
}
