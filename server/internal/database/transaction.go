package database

import (
	"context"

	"gorm.io/gorm"

	"safarsouq/server/internal/model"
)

// RunTransaction runs write in one transaction and publishes the events that it returns after the
// commit. If write or the commit fails, nothing is published.
func RunTransaction(
	ctx context.Context,
	db *gorm.DB,
	publisher model.Publisher,
	write func(tx *gorm.DB) ([]model.Event, error),
) error {
	var events []model.Event
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		events, err = write(tx)
		return err
	})
	if err != nil {
		return err
	}
	publisher.Publish(events...)
	return nil
}
