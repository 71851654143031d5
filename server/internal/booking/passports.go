package booking

import (
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/passport"
)

// GetPassports decrypts a booking's passports for one of its parties, and records the agent's read.
func (s *Service) GetPassports(ctx context.Context, actor model.Actor, bookingID uuid.UUID) (api.PassportList, error) {
	var list api.PassportList
	err := database.RunTransaction(ctx, s.db, s.publisher, func(tx *gorm.DB) ([]model.Event, error) {
		booking, err := lockBookingForAction(tx, actor, bookingID, api.BookingActionReadPassports)
		if err != nil {
			return nil, err
		}
		records, passports, err := s.decryptPassports(tx, bookingID)
		if err != nil {
			return nil, err
		}
		for index, record := range records {
			list.Items = append(list.Items, record.ToResponse(passports[index]))
		}
		if actor.Role != api.RoleAgent {
			return nil, nil
		}
		err = updateBookings(tx, map[string]any{"passports_opened_at": tx.NowFunc()}, bookingID)
		return model.NewBookingStatusEvents(booking), err
	})
	return list, err
}

// CorrectPassports replaces a booking's passports. Submitting the same details again records nothing.
func (s *Service) CorrectPassports(
	ctx context.Context, actor model.Actor, bookingID uuid.UUID, input api.PassportsInput,
) (api.PassportList, error) {
	err := database.RunTransaction(ctx, s.db, s.publisher, func(tx *gorm.DB) ([]model.Event, error) {
		booking, err := lockBookingForAction(tx, actor, bookingID, api.BookingActionCorrectPassports)
		if err != nil {
			return nil, err
		}
		_, stored, err := s.decryptPassports(tx, bookingID)
		if err != nil {
			return nil, err
		}
		if reflect.DeepEqual(stored, model.MapSlice(input.Passports, passport.Normalize)) {
			return nil, nil
		}
		if err := deletePassportRecords(tx, bookingID); err != nil {
			return nil, err
		}
		if err := s.insertPassports(tx, booking, input.Passports); err != nil {
			return nil, err
		}
		return recordChange(tx, booking, actor, api.TimelineEntryTypePassportsCorrected, nil)
	})
	if err != nil {
		return api.PassportList{}, err
	}
	return s.GetPassports(ctx, actor, bookingID)
}

// insertPassports validates inputs against the booking's trip and stores them encrypted.
func (s *Service) insertPassports(tx *gorm.DB, booking model.Booking, inputs []api.PassportInput) error {
	passports := model.MapSlice(inputs, passport.Normalize)
	if err := passport.Validate(passports, booking.Trip, getLastFlightDate(booking.OfferSnapshot), tx.NowFunc()); err != nil {
		return err
	}
	records := make([]model.PassportRecord, len(passports))
	for index := range records {
		records[index] = model.PassportRecord{ID: model.NewID(), BookingID: booking.ID, TravellerIndex: index}
		if err := s.keyring.Encrypt(&records[index], passports[index]); err != nil {
			return err
		}
	}
	if err := tx.Create(&records).Error; err != nil {
		return fmt.Errorf("insert passport records of booking %s: %w", booking.ID, err)
	}
	return nil
}

// decryptPassports returns a booking's records and, at the same indexes, their content.
func (s *Service) decryptPassports(tx *gorm.DB, bookingID uuid.UUID) ([]model.PassportRecord, []api.PassportInput, error) {
	var records []model.PassportRecord
	err := tx.Order("traveller_index").Find(&records, "booking_id = ?", bookingID).Error
	if err != nil {
		return nil, nil, fmt.Errorf("find passport records of booking %s: %w", bookingID, err)
	}
	passports := make([]api.PassportInput, len(records))
	for index, record := range records {
		if passports[index], err = s.keyring.Decrypt(record); err != nil {
			return nil, nil, err
		}
	}
	return records, passports, nil
}

func deletePassportRecords(tx *gorm.DB, bookingIDs ...uuid.UUID) error {
	if err := tx.Delete(&model.PassportRecord{}, "booking_id IN ?", bookingIDs).Error; err != nil {
		return fmt.Errorf("delete passport records of %d bookings: %w", len(bookingIDs), err)
	}
	return nil
}
