package market

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
)

// Both limits include withdrawn offers, because a target's offers are listed as one page.
const (
	maxTargetOfferCount = 200
	// maxAgencyOfferCount keeps one agency's withdrawn offers from exhausting maxTargetOfferCount.
	maxAgencyOfferCount = 10
)

var (
	errOfferExists = apperror.NewConflict(api.ProblemCodeOfferExists, "agency already has a live offer on this target")
	errOfferLimit  = apperror.NewConflict(api.ProblemCodeOfferLimit,
		"a trip request or pool takes at most %d offers", maxTargetOfferCount).WithLimit(maxTargetOfferCount)
	errAgencyOfferLimit = apperror.NewConflict(api.ProblemCodeAgencyOfferLimit,
		"an agency may submit at most %d offers on one target", maxAgencyOfferCount).WithLimit(maxAgencyOfferCount)
)

// earlierOffers summarizes the stored offers that decide whether an agency may add one to a target.
type earlierOffers struct {
	TargetOfferCount  int
	OwnOfferCount     int
	OwnLiveOfferCount int
	SameKeyOfferID    *uuid.UUID
}

const earlierOffersSQL = `SELECT
	count(*) AS target_offer_count,
	count(*) FILTER (WHERE agency_id = @agencyID) AS own_offer_count,
	count(*) FILTER (WHERE agency_id = @agencyID AND ` + isLiveOfferSQL + `) AS own_live_offer_count,
	(SELECT id FROM offers WHERE agency_id = @agencyID AND idempotency_key = @idempotencyKey) AS same_key_offer_id
FROM offers WHERE target_id = @targetID`

func findEarlierOffers(tx *gorm.DB, agencyID, targetID uuid.UUID, idempotencyKey *string) (earlierOffers, error) {
	var earlier earlierOffers
	arguments := map[string]any{"agencyID": agencyID, "targetID": targetID, "idempotencyKey": idempotencyKey}
	if err := tx.Raw(earlierOffersSQL, arguments).Find(&earlier).Error; err != nil {
		return earlier, fmt.Errorf("summarize offers of target %s: %w", targetID, err)
	}
	return earlier, nil
}

func (e earlierOffers) requireCapacity() error {
	switch {
	case e.OwnLiveOfferCount > 0:
		return errOfferExists
	case e.OwnOfferCount >= maxAgencyOfferCount:
		return errAgencyOfferLimit
	case e.TargetOfferCount >= maxTargetOfferCount:
		return errOfferLimit
	default:
		return nil
	}
}
