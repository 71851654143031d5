package database

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/internal/apperror"
)

// TakeRow returns the first row of query, or a 404. resourceName and resourceID appear only in errors.
func TakeRow[Row any](query *gorm.DB, resourceName string, resourceID uuid.UUID) (row Row, err error) {
	err = query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NewNotFound("%s %s does not exist", resourceName, resourceID)
	}
	if err != nil {
		return row, fmt.Errorf("find %s %s: %w", resourceName, resourceID, err)
	}
	return row, nil
}
