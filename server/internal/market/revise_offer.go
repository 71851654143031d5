package market

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

// updateOfferFunc checks, changes and stores a locked offer.
type updateOfferFunc func(tx *gorm.DB, offer *model.Offer, target lockedTarget) ([]model.Event, error)

// ReviseOffer replaces the terms of a live offer of the actor's agency.
func (s *Service) ReviseOffer(ctx context.Context, actor model.Actor, offerID uuid.UUID, input api.ReviseOfferInput) (api.Offer, error) {
	return s.updateOwnOffer(ctx, actor, offerID, func(tx *gorm.DB, offer *model.Offer, target lockedTarget) ([]model.Event, error) {
		now := tx.NowFunc()
		if err := target.RequireAcceptsOffers(now); err != nil {
			return nil, err
		}
		if err := offer.RequireLiveVersion(input.ExpectedVersion); err != nil {
			return nil, err
		}
		terms, err := model.NewOfferTerms(getRevisedTerms(input), target.OfferTarget, now)
		if err != nil {
			return nil, err
		}
		offer.Revise(terms)
		offer.UpdatedAt = now
		// Without Select, GORM skips false, 0 and empty values. UpdateColumns keeps the UpdatedAt that was checked.
		if err := tx.Select("*").UpdateColumns(offer).Error; err != nil {
			return nil, fmt.Errorf("update offer %s: %w", offerID, err)
		}
		events := newOfferEvents(api.RealtimeEventTypeOfferUpdated, *offer, target, actor)
		notificationEvents, err := notifyTravellers(tx, api.NotificationTypeOfferRevised, target.undecidedRequests, offer)
		return append(events, notificationEvents...), err
	})
}

// updateOwnOffer locks the actor's agency, the offer's target and the offer, and then runs update.
func (s *Service) updateOwnOffer(
	ctx context.Context, actor model.Actor, offerID uuid.UUID, update updateOfferFunc,
) (response api.Offer, err error) {
	if err := actor.RequireVerifiedAgency(); err != nil {
		return response, err
	}
	err = database.RunTransaction(ctx, s.db, s.publisher, func(tx *gorm.DB) ([]model.Event, error) {
		offer, err := findOwnOffer(tx.Select("agency_id, request_id, pool_id"), actor, offerID)
		if err != nil {
			return nil, err
		}
		if _, err := lockVerifiedAgency(tx, actor); err != nil {
			return nil, err
		}
		target, err := lockTarget(tx, offer.RequestID, offer.PoolID)
		if err != nil {
			return nil, err
		}
		if offer, err = lockOffer(tx, offerID); err != nil {
			return nil, err
		}
		events, err := update(tx, &offer, target)
		response = offer.ToAgencyResponse(target.OfferTarget, tx.NowFunc())
		return events, err
	})
	return response, err
}
