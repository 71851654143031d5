package passport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/internal/config"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/passport"
	"safarsouq/server/internal/testserver"
)

func newKeyring(t *testing.T, keyID string) *passport.Keyring {
	t.Helper()
	keyring, err := passport.NewKeyring(config.Passport{KeyID: keyID, Keys: map[string]config.EncryptionKey{keyID: {1}}})
	require.NoError(t, err)
	return keyring
}

func encryptRecord(t *testing.T, keyring *passport.Keyring) model.PassportRecord {
	t.Helper()
	record := model.PassportRecord{ID: model.NewID(), BookingID: model.NewID()}
	require.NoError(t, keyring.Encrypt(&record, testserver.NewPassports(1)[0]))
	return record
}

func TestDecrypt_ReturnsEncryptedPassport(t *testing.T) {
	t.Parallel()
	keyring := newKeyring(t, "2027")

	actual, err := keyring.Decrypt(encryptRecord(t, keyring))

	require.NoError(t, err)
	assert.Equal(t, testserver.NewPassports(1)[0], actual)
}

func TestDecrypt_RejectsRecordMovedToAnotherBooking(t *testing.T) {
	t.Parallel()
	keyring := newKeyring(t, "2027")
	record := encryptRecord(t, keyring)
	record.BookingID = model.NewID()

	_, err := keyring.Decrypt(record)

	assert.ErrorContains(t, err, "authentication failed")
}

func TestDecrypt_NamesMissingKey(t *testing.T) {
	t.Parallel()
	record := encryptRecord(t, newKeyring(t, "2026"))

	_, err := newKeyring(t, "2027").Decrypt(record)

	assert.ErrorContains(t, err, `key "2026" is not configured`)
}
