// Package settings holds the configuration of a local server, for the dev entry and the tests.
// Its secrets are public.
package settings

import (
	"encoding/base64"
	"strconv"

	"golang.org/x/crypto/bcrypt"

	"safarsouq/server/dev/oidcissuer"
)

const publicSecret = "safarsouq-public-dev-secret-0001"

// NewEnvironment returns a complete environment for config.Parse.
func NewEnvironment(databaseURL, publicURL, uploadDirectory string, smtpPort int) map[string]string {
	return map[string]string{
		"DATABASE_URL":      databaseURL,
		"PUBLIC_URL":        publicURL,
		"UPLOAD_DIRECTORY":  uploadDirectory,
		"TOKEN_SECRET":      publicSecret,
		"PASSPORT_KEYS":     "dev:" + base64.StdEncoding.EncodeToString([]byte(publicSecret)),
		"PASSPORT_KEY_ID":   "dev",
		"GOOGLE_CLIENT_IDS": oidcissuer.ClientID,
		"SMTP_HOST":         "127.0.0.1",
		"SMTP_PORT":         strconv.Itoa(smtpPort),
		"SMTP_SECURITY":     "none",
		"SMTP_FROM":         "SafarSouq <no-reply@safarsouq.test>",
		// Tests create hundreds of accounts from one address.
		"BCRYPT_COST":            strconv.Itoa(bcrypt.MinCost),
		"RATE_LIMIT_PER_ADDRESS": "1000000",
	}
}
