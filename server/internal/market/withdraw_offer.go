package market

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
)

// WithdrawOffer withdraws a live offer of the actor's agency. Repeating it changes nothing.
func (s *Service) WithdrawOffer(ctx context.Context, actor model.Actor, offerID uuid.UUID) (api.Offer, error) {
	return s.updateOwnOffer(ctx, actor, offerID, func(tx *gorm.DB, offer *model.Offer, target lockedTarget) ([]model.Event, error) {
		if offer.Status == api.OfferStatusWithdrawn {
			return nil, nil
		}
		if !target.IsOpen(tx.NowFunc()) {
			return nil, model.ErrWindowClosed
		}
		if err := offer.RequireLive(); err != nil {
			return nil, err
		}
		if err := tx.Model(offer).Update("status", api.OfferStatusWithdrawn).Error; err != nil {
			return nil, fmt.Errorf("withdraw offer %s: %w", offerID, err)
		}
		return newOfferEvents(api.RealtimeEventTypeOfferWithdrawn, *offer, target, actor), nil
	})
}

// withdrawnOffer is an offer with the travellers who could select it.
type withdrawnOffer struct {
	model.Offer
	TravellerIDs []uuid.UUID `gorm:"column:traveller_ids;serializer:json"`
}

const withdrawAgencyOffersSQL = `
UPDATE offers SET status = 'withdrawn', updated_at = ?
WHERE id IN (SELECT id FROM offers WHERE agency_id = ? AND ` + isLiveOfferSQL + ` ORDER BY id FOR NO KEY UPDATE)
RETURNING id, target_id, pool_id, (
	SELECT jsonb_agg(traveller_id) FROM trip_requests
	WHERE (trip_requests.id = offers.request_id OR trip_requests.pool_id = offers.pool_id) AND ` + isUndecidedSQL + `
) AS traveller_ids`

// WithdrawAgencyOffers withdraws every live offer of an agency, whose row the caller has locked.
func WithdrawAgencyOffers(tx *gorm.DB, agencyID uuid.UUID) ([]model.Event, error) {
	var offers []withdrawnOffer
	if err := tx.Raw(withdrawAgencyOffersSQL, tx.NowFunc(), agencyID).Find(&offers).Error; err != nil {
		return nil, fmt.Errorf("withdraw offers of agency %s: %w", agencyID, err)
	}
	var events []model.Event
	for _, offer := range offers {
		rooms := append(model.MapSlice(offer.TravellerIDs, model.UserRoom), offer.TargetRoom())
		events = append(events, model.NewEvents(api.RealtimeEventTypeOfferWithdrawn, offer.ID, rooms...)...)
	}
	return events, nil
}
