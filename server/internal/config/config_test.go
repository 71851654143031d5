package config_test

import (
	"encoding/base64"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/dev/settings"
	"safarsouq/server/internal/config"
)

func newEnvironment() map[string]string {
	return settings.NewEnvironment("postgres:///safarsouq", "https://api.safarsouq.test", "uploads", 587)
}

func TestParse_NamesMissingSecrets(t *testing.T) {
	t.Parallel()
	_, err := config.Parse(map[string]string{"PORT": "8080"})

	for _, name := range []string{"DATABASE_URL", "TOKEN_SECRET", "PASSPORT_KEYS"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestParse_NamesInvalidSetting(t *testing.T) {
	t.Parallel()
	for name, value := range map[string]string{
		"TOKEN_SECRET":    "too short",
		"PASSPORT_KEYS":   "dev:c2hvcnQ=",
		"PASSPORT_KEY_ID": "unknown",
	} {
		environment := newEnvironment()
		environment[name] = value
		_, err := config.Parse(environment)
		assert.ErrorContains(t, err, name)
	}
}

func TestParse_KeepsMalformedKeyOutOfError(t *testing.T) {
	t.Parallel()
	environment := newEnvironment()
	keyWithoutID := strings.TrimPrefix(environment["PASSPORT_KEYS"], "dev:")
	environment["PASSPORT_KEYS"] = keyWithoutID

	_, err := config.Parse(environment)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), keyWithoutID)
}

func TestParse_ReadsSeveralPassportKeys(t *testing.T) {
	t.Parallel()
	expected := config.EncryptionKey{1, 2, 3}
	environment := newEnvironment()
	environment["PASSPORT_KEYS"] += ",2027:" + base64.StdEncoding.EncodeToString(expected[:])

	serverConfig, err := config.Parse(environment)

	require.NoError(t, err)
	assert.Equal(t, expected, serverConfig.Passport.Keys["2027"])
}
