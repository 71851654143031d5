package market

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

// maxOfferCount includes withdrawn offers, because a target's offers are listed as one page.
const maxOfferCount = 200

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

// lockVerifiedAgency checks the actor's agency again under its lock, in case a suspension has just committed.
func lockVerifiedAgency(tx *gorm.DB, actor model.Actor) (model.Agency, error) {
	agency, err := lockAgencyForShare(tx, actor.AgencyID)
	if err != nil {
		return agency, err
	}
	actor.AgencyStatus = agency.Status
	return agency, actor.RequireVerifiedAgency()
}

// earlierOffers summarizes the stored offers that decide whether an agency may add one to a target.
type earlierOffers struct {
	TargetOfferCount int
	HasOwnLiveOffer  bool
	SameKeyOfferID   *uuid.UUID
}

const earlierOffersSQL = `SELECT
	(SELECT count(*) FROM offers WHERE target_id = @targetID) AS target_offer_count,
	EXISTS (SELECT FROM offers WHERE target_id = @targetID AND agency_id = @agencyID AND ` + isLiveOfferSQL + `) AS has_own_live_offer,
	(SELECT id FROM offers WHERE agency_id = @agencyID AND idempotency_key = @idempotencyKey) AS same_key_offer_id`

func findEarlierOffers(tx *gorm.DB, agencyID, targetID uuid.UUID, idempotencyKey *string) (earlierOffers, error) {
	var earlier earlierOffers
	arguments := map[string]any{"agencyID": agencyID, "targetID": targetID, "idempotencyKey": idempotencyKey}
	if err := tx.Raw(earlierOffersSQL, arguments).Find(&earlier).Error; err != nil {
		return earlier, fmt.Errorf("summarize offers of target %s: %w", targetID, err)
	}
	return earlier, nil
}

func (e earlierOffers) requireCapacity() error {
	if e.HasOwnLiveOffer {
		return apperror.NewConflict(api.ProblemCodeOfferExists, "agency already has a live offer on this target")
	}
	if e.TargetOfferCount >= maxOfferCount {
		return apperror.NewConflict(api.ProblemCodeOfferLimit, "a trip request or pool takes at most %d offers",
			maxOfferCount).WithLimit(maxOfferCount)
	}
	return nil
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
