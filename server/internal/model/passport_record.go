package model

import (
	"github.com/google/uuid"

	"safarsouq/server/api"
)

// PassportRecord is one traveller's passport. Every passport field is inside Ciphertext.
type PassportRecord struct {
	ID        uuid.UUID
	BookingID uuid.UUID
	// TravellerIndex is the record's index in the submitted list.
	TravellerIndex int
	// KeyID names the configured key that encrypted Ciphertext.
	KeyID      string
	Ciphertext []byte
}

// ToResponse returns the record with its decrypted passport.
func (r PassportRecord) ToResponse(passport api.PassportInput) api.PassportRecord {
	return api.PassportRecord{
		ID:             r.ID,
		BookingID:      r.BookingID,
		GivenName:      passport.GivenName,
		FamilyName:     passport.FamilyName,
		BirthDate:      passport.BirthDate,
		Sex:            passport.Sex,
		Nationality:    passport.Nationality,
		IssuingCountry: passport.IssuingCountry,
		Number:         passport.Number,
		Expiry:         passport.Expiry,
	}
}
