package agency

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

// findAgent returns the agent of agencyID with the agency loaded. An agency is hidden together with
// its deleted agent.
func findAgent(tx *gorm.DB, agencyID uuid.UUID) (model.User, error) {
	query := tx.Joins("Agency").Where("users.agency_id = ? AND users.deletion_requested_at IS NULL", agencyID)
	return database.TakeRow[model.User](query, "agency", agencyID)
}

// lockAgency locks the agency, then returns its agent as findAgent does.
func lockAgency(tx *gorm.DB, agencyID uuid.UUID) (agent model.User, err error) {
	if err := tx.Clauses(database.ForNoKeyUpdate).Find(&model.Agency{}, "id = ?", agencyID).Error; err != nil {
		return model.User{}, fmt.Errorf("lock agency %s: %w", agencyID, err)
	}
	return findAgent(tx, agencyID)
}

func selectVisibleAgencies(tx *gorm.DB) *gorm.DB {
	return tx.Model(&model.Agency{}).
		Joins("JOIN users ON users.agency_id = agencies.id AND users.deletion_requested_at IS NULL")
}

func updateAgency(tx *gorm.DB, agency model.Agency) error {
	if err := tx.Select("*").Updates(&agency).Error; err != nil {
		return fmt.Errorf("update agency %s: %w", agency.ID, err)
	}
	return nil
}
