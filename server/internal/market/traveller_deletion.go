package market

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

// CancelTravellerRequests cancels every undecided request of a traveller, whose row the caller has locked.
func CancelTravellerRequests(tx *gorm.DB, travellerID uuid.UUID) ([]model.Event, error) {
	const condition = "traveller_id = ? AND " + isUndecidedSQL
	poolIDs := tx.Model(&model.TripRequest{}).Select("pool_id").Where(condition, travellerID)
	if err := tx.Clauses(database.ForNoKeyUpdate).Where("id IN (?)", poolIDs).Order("id").Find(&[]model.Pool{}).Error; err != nil {
		return nil, fmt.Errorf("lock pools of traveller %s: %w", travellerID, err)
	}
	var tripRequests []model.TripRequest
	if err := tx.Clauses(database.ForNoKeyUpdate).Where(condition, travellerID).Order("id").Find(&tripRequests).Error; err != nil {
		return nil, fmt.Errorf("lock trip requests of traveller %s: %w", travellerID, err)
	}
	now := tx.NowFunc()
	isExpired := func(tripRequest model.TripRequest) bool { return !tripRequest.IsUndecided(now) }
	return cancelLockedRequests(tx, slices.DeleteFunc(tripRequests, isExpired))
}

// EraseTravellerNotes removes the free text from a traveller's requests. No other field is personal.
func EraseTravellerNotes(tx *gorm.DB, travellerID uuid.UUID) error {
	if err := tx.Model(&model.TripRequest{}).Where("traveller_id = ?", travellerID).Update("note", nil).Error; err != nil {
		return fmt.Errorf("erase notes of traveller %s: %w", travellerID, err)
	}
	return nil
}
