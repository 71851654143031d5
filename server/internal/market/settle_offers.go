package market

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/notification"
)

type settledOffer struct {
	model.Offer
	AgentID     uuid.UUID
	Origin      string
	Destination string
}

const settleOffersSQL = `
UPDATE offers SET status = CASE WHEN has_booking THEN 'selected' ELSE 'lost' END, updated_at = @now
FROM market_items
WHERE market_items.id = offers.target_id AND offers.id IN (
	SELECT id FROM offers
	WHERE target_id IN @targetIDs AND ` + isLiveOfferSQL + ` AND NOT EXISTS (
		SELECT FROM trip_requests
		WHERE trip_requests.pool_id = offers.pool_id AND ` + isUndecidedSQL + ` AND window_ends_at > @selectionCutoff)
	ORDER BY id FOR NO KEY UPDATE)
RETURNING offers.id, offers.status, target_id, offers.pool_id, origin, destination,
	(SELECT users.id FROM users WHERE users.agency_id = offers.agency_id) AS agent_id`

// settleOffers ends the live offers of locked targets: an offer with a booking becomes selected, and
// the rest lost. It skips a pool in which a member can still select. A private request must be decided.
func settleOffers(tx *gorm.DB, targetIDs []uuid.UUID) ([]model.Event, error) {
	now := tx.NowFunc()
	arguments := map[string]any{"now": now, "selectionCutoff": now.Add(-model.SelectionDuration), "targetIDs": targetIDs}
	var offers []settledOffer
	if err := tx.Raw(settleOffersSQL, arguments).Find(&offers).Error; err != nil {
		return nil, fmt.Errorf("settle offers of %d targets: %w", len(targetIDs), err)
	}

	var events []model.Event
	var drafts []notification.Draft
	for _, offer := range offers {
		events = append(events, model.NewEvents(api.RealtimeEventTypeOfferUpdated, offer.ID, offer.TargetRoom(), model.UserRoom(offer.AgentID))...)
		if offer.Status == api.OfferStatusLost {
			drafts = append(drafts, notification.Draft{
				Type:        api.NotificationTypeOfferLost,
				RecipientID: offer.AgentID,
				OfferID:     &offer.ID,
				Origin:      offer.Origin,
				Destination: offer.Destination,
			})
		}
	}
	notificationEvents, err := notification.Create(tx, drafts...)
	return append(events, notificationEvents...), err
}
