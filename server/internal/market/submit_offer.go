package market

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

// SubmitOffer creates the offer of the actor's agency on a private request or a pool.
func (s *Service) SubmitOffer(
	ctx context.Context, actor model.Actor, input api.SubmitOfferInput, idempotencyKey *string,
) (response api.Offer, err error) {
	if err := actor.RequireVerifiedAgency(); err != nil {
		return response, err
	}
	err = database.RunTransaction(ctx, s.db, s.publisher, func(tx *gorm.DB) ([]model.Event, error) {
		agency, err := lockVerifiedAgency(tx, actor)
		if err != nil {
			return nil, err
		}
		// The target's lock also makes a retry wait for the call that it repeats.
		target, err := lockTarget(tx, input.RequestID, input.PoolID)
		if err != nil {
			return nil, err
		}
		now := tx.NowFunc()
		earlier, err := findEarlierOffers(tx, agency.ID, target.ID, idempotencyKey)
		if err != nil {
			return nil, err
		}
		if earlier.SameKeyOfferID != nil {
			agencyOffer, err := findAgencyOffer(tx, actor, *earlier.SameKeyOfferID)
			response = agencyOffer.Offer
			return nil, err
		}
		if err := target.RequireAcceptsOffers(now); err != nil {
			return nil, err
		}
		terms, err := model.NewOfferTerms(getSubmittedTerms(input), target.OfferTarget, now)
		if err != nil {
			return nil, err
		}
		if err := earlier.requireCapacity(); err != nil {
			return nil, err
		}

		offer := model.NewOffer(agency, target.OfferTarget, terms)
		offer.IdempotencyKey = idempotencyKey
		// GORM would read the clock again, possibly after the window has ended.
		offer.CreatedAt, offer.UpdatedAt = now, now
		if err := insertOffer(tx, &offer); err != nil {
			return nil, err
		}
		response = offer.ToAgencyResponse(target.OfferTarget, now)
		events := newOfferEvents(api.RealtimeEventTypeOfferCreated, offer, target, actor)
		notificationEvents, err := notifyTravellers(tx, api.NotificationTypeOfferCreated, target.undecidedRequests, &offer)
		return append(events, notificationEvents...), err
	})
	return response, err
}

func insertOffer(tx *gorm.DB, offer *model.Offer) error {
	err := tx.Create(offer).Error
	if database.IsUniqueViolation(err, "offers_idempotency_key") {
		return apperror.NewConflict(api.ProblemCodeOfferExists, "a concurrent call used this Idempotency-Key for another target")
	}
	if err != nil {
		return fmt.Errorf("insert offer %s: %w", offer.ID, err)
	}
	return nil
}
