package agency

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/market"
	"safarsouq/server/internal/model"
)

// Deactivate withdraws the live offers of an agency whose agent is being deleted. It suspends the
// agency first, so that a submission already in progress is either refused or withdrawn.
func Deactivate(tx *gorm.DB, agencyID uuid.UUID) ([]model.Event, error) {
	if err := tx.Model(&model.Agency{ID: agencyID}).Update("status", api.AgencyStatusSuspended).Error; err != nil {
		return nil, fmt.Errorf("deactivate agency %s: %w", agencyID, err)
	}
	return market.WithdrawAgencyOffers(tx, agencyID)
}

// Anonymise erases what identifies an agency. Its row remains for its offers and bookings.
func Anonymise(tx *gorm.DB, agencyID uuid.UUID) error {
	columns := map[string]any{"legal_name": "", "licence_number": "", "authority": "", "reject_reason": nil}
	if err := tx.Model(&model.Agency{ID: agencyID}).Updates(columns).Error; err != nil {
		return fmt.Errorf("anonymise agency %s: %w", agencyID, err)
	}
	if err := tx.Model(&model.AgencyDecision{}).Where("agency_id = ?", agencyID).Update("reason", nil).Error; err != nil {
		return fmt.Errorf("erase decision reasons of agency %s: %w", agencyID, err)
	}
	return nil
}
