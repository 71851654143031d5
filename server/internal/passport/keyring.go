// Package passport validates and encrypts passport details. Its errors never hold a passport field.
package passport

import (
	"crypto/aes"
	"crypto/cipher"
	"encoding/json"
	"fmt"
	"slices"

	"safarsouq/server/api"
	"safarsouq/server/internal/config"
	"safarsouq/server/internal/model"
)

// Keyring encrypts with its current AES-256-GCM key, and decrypts with any of its keys.
type Keyring struct {
	currentKeyID   string
	ciphersByKeyID map[string]cipher.AEAD
}

// NewKeyring returns the keyring for settings, which config.Parse has validated.
func NewKeyring(settings config.Passport) (*Keyring, error) {
	keyring := &Keyring{currentKeyID: settings.KeyID, ciphersByKeyID: map[string]cipher.AEAD{}}
	for keyID, key := range settings.Keys {
		block, err := aes.NewCipher(key[:])
		if err != nil {
			return nil, fmt.Errorf("passport key %q: %w", keyID, err)
		}
		if keyring.ciphersByKeyID[keyID], err = cipher.NewGCMWithRandomNonce(block); err != nil {
			return nil, fmt.Errorf("passport key %q: %w", keyID, err)
		}
	}
	return keyring, nil
}

// ListRetiredKeyIDs returns the ids of the keys that only decrypt.
func (k *Keyring) ListRetiredKeyIDs() []string {
	var keyIDs []string
	for keyID := range k.ciphersByKeyID {
		if keyID != k.currentKeyID {
			keyIDs = append(keyIDs, keyID)
		}
	}
	return keyIDs
}

// Encrypt sets the KeyID and Ciphertext of record, whose ID and BookingID must be set.
func (k *Keyring) Encrypt(record *model.PassportRecord, passport api.PassportInput) error {
	plaintext, err := json.Marshal(passport)
	if err != nil {
		return fmt.Errorf("encode passport record %s: %w", record.ID, err)
	}
	record.KeyID = k.currentKeyID
	//nolint:gosec // The nonce must be nil: NewGCMWithRandomNonce generates one and prepends it to the ciphertext.
	record.Ciphertext = k.ciphersByKeyID[k.currentKeyID].Seal(nil, nil, plaintext, getAssociatedData(*record))
	return nil
}

// Decrypt returns the passport in record.
func (k *Keyring) Decrypt(record model.PassportRecord) (api.PassportInput, error) {
	aead, ok := k.ciphersByKeyID[record.KeyID]
	if !ok {
		return api.PassportInput{}, fmt.Errorf("passport record %s: key %q is not configured", record.ID, record.KeyID)
	}
	plaintext, err := aead.Open(nil, nil, record.Ciphertext, getAssociatedData(record))
	if err != nil {
		return api.PassportInput{}, fmt.Errorf("decrypt passport record %s with key %q: %w", record.ID, record.KeyID, err)
	}
	var passport api.PassportInput
	if json.Unmarshal(plaintext, &passport) != nil {
		// The decoder's error is dropped because it can quote the plaintext.
		return api.PassportInput{}, fmt.Errorf("passport record %s: invalid plaintext", record.ID)
	}
	return passport, nil
}

// getAssociatedData binds a ciphertext to its row, so it does not decrypt under another booking.
func getAssociatedData(record model.PassportRecord) []byte {
	return slices.Concat(record.ID[:], record.BookingID[:])
}
