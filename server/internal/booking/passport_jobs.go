package booking

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

const passportRetention = 30 * 24 * time.Hour

// RemoveExpiredPassports deletes the passports whose retention has ended.
func (s *Service) RemoveExpiredPassports(ctx context.Context) error {
	return database.ProcessBatches(ctx, s.db, s.publisher, func(tx *gorm.DB) *gorm.DB {
		return tx.Where("passports_removed_at IS NULL AND passports_remove_at <= ?", tx.NowFunc())
	}, func(tx *gorm.DB, bookings []model.Booking) ([]model.Event, error) {
		return model.NewBookingStatusEvents(bookings...), removePassports(tx, bookings)
	})
}

// ReencryptPassports moves the records of retired keys to the current key, after which the retired
// keys can leave the configuration.
func (s *Service) ReencryptPassports(ctx context.Context) error {
	return database.ProcessBatches(ctx, s.db, s.publisher, func(tx *gorm.DB) *gorm.DB {
		return tx.Where("key_id IN ?", s.keyring.ListRetiredKeyIDs())
	}, func(tx *gorm.DB, records []model.PassportRecord) ([]model.Event, error) {
		for _, record := range records {
			if err := s.reencryptPassport(tx, record); err != nil {
				return nil, err
			}
		}
		return nil, nil
	})
}

func (s *Service) reencryptPassport(tx *gorm.DB, record model.PassportRecord) error {
	passport, err := s.keyring.Decrypt(record)
	if err != nil {
		return err
	}
	if err := s.keyring.Encrypt(&record, passport); err != nil {
		return err
	}
	if err := tx.Select("key_id", "ciphertext").Updates(&record).Error; err != nil {
		return fmt.Errorf("update passport record %s: %w", record.ID, err)
	}
	return nil
}

// removePassports deletes the passports of locked bookings, and records the first removal's time.
func removePassports(tx *gorm.DB, bookings []model.Booking) error {
	bookingIDs := listBookingIDs(bookings)
	if err := deletePassportRecords(tx, bookingIDs...); err != nil {
		return err
	}
	removedAt := gorm.Expr("coalesce(passports_removed_at, ?)", tx.NowFunc())
	return updateBookings(tx, map[string]any{"passports_removed_at": removedAt}, bookingIDs...)
}
