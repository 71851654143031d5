package database

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"safarsouq/server/internal/model"
)

const batchSize = 100

// ProcessBatches claims the rows that filter selects, one batch per transaction, and skips those
// that another transaction holds. process must change the rows so that filter no longer selects them.
func ProcessBatches[Row any](
	ctx context.Context,
	db *gorm.DB,
	publisher model.Publisher,
	filter func(tx *gorm.DB) *gorm.DB,
	process func(tx *gorm.DB, rows []Row) ([]model.Event, error),
) error {
	for {
		var rows []Row
		err := RunTransaction(ctx, db, publisher, func(tx *gorm.DB) ([]model.Event, error) {
			if err := filter(tx).Clauses(SkipLocked).Limit(batchSize).Find(&rows).Error; err != nil {
				return nil, fmt.Errorf("claim %T: %w", rows, err)
			}
			if len(rows) == 0 {
				return nil, nil
			}
			return process(tx, rows)
		})
		if err != nil || len(rows) < batchSize {
			return err
		}
	}
}
