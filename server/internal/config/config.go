// Package config reads the server's settings from environment variables. docs/deployment.md
// describes each one.
package config

import (
	"encoding/base64"
	"fmt"
	"log/slog"
	"net"
	"strconv"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minTokenSecretLength = 32
	encryptionKeyLength  = 32
)

// Config holds every setting of the server.
type Config struct {
	Host            string     `env:"HOST" envDefault:"127.0.0.1"`
	Port            int        `env:"PORT" envDefault:"8080"`
	PublicURL       string     `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies  []string   `env:"TRUSTED_PROXIES"`
	MetricsAddress  string     `env:"METRICS_ADDRESS"`
	LogLevel        slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	UploadDirectory string     `env:"UPLOAD_DIRECTORY,notEmpty"`

	Database  Database
	Auth      Auth
	RateLimit RateLimit
	Passport  Passport
	SMTP      SMTP
}

// Database configures the connection pool.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Auth configures passwords, tokens and Google sign-in.
type Auth struct {
	TokenSecret         string        `env:"TOKEN_SECRET,notEmpty"`
	AccessTokenLifetime time.Duration `env:"ACCESS_TOKEN_LIFETIME" envDefault:"15m"`
	BcryptCost          int           `env:"BCRYPT_COST" envDefault:"12"`
	GoogleClientIDs     []string      `env:"GOOGLE_CLIENT_IDS"`
}

// RateLimit is the number of sign-in, code and reset attempts allowed in each Interval.
type RateLimit struct {
	Interval   time.Duration `env:"RATE_LIMIT_INTERVAL" envDefault:"15m"`
	PerAccount uint32        `env:"RATE_LIMIT_PER_ACCOUNT" envDefault:"10"`
	PerAddress uint32        `env:"RATE_LIMIT_PER_ADDRESS" envDefault:"300"`
}

// Passport configures the encryption of passport records.
type Passport struct {
	// Keys holds every key that can decrypt, by key id.
	Keys EncryptionKeys `env:"PASSPORT_KEYS,notEmpty"`
	// KeyID names the key that encrypts.
	KeyID string `env:"PASSPORT_KEY_ID,notEmpty"`
}

// SMTP configures outgoing email.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// EncryptionKey is an AES-256 key, written in base64.
type EncryptionKey [encryptionKeyLength]byte

// EncryptionKeys holds keys by their id.
type EncryptionKeys map[string]EncryptionKey

// Parse returns the settings in environment, or an error that names the missing or invalid ones.
func Parse(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if length := len(settings.Auth.TokenSecret); length < minTokenSecretLength {
		return Config{}, fmt.Errorf("TOKEN_SECRET: expected at least %d bytes, found %d", minTokenSecretLength, length)
	}
	if _, ok := settings.Passport.Keys[settings.Passport.KeyID]; !ok {
		return Config{}, fmt.Errorf("PASSPORT_KEY_ID: %q is not a key id in PASSPORT_KEYS", settings.Passport.KeyID)
	}
	return settings, nil
}

// Address returns the host and port on which the API listens.
func (c Config) Address() string {
	return net.JoinHostPort(c.Host, strconv.Itoa(c.Port))
}

// UnmarshalText parses "id:key,id:key". Its error quotes no part of text, which is secret.
func (k *EncryptionKeys) UnmarshalText(text []byte) error {
	*k = EncryptionKeys{}
	for entry := range strings.SplitSeq(string(text), ",") {
		keyID, encodedKey, _ := strings.Cut(entry, ":")
		key, err := base64.StdEncoding.DecodeString(encodedKey)
		if err != nil || len(key) != encryptionKeyLength {
			return fmt.Errorf("PASSPORT_KEYS: expected id:key entries with keys of %d bytes in base64", encryptionKeyLength)
		}
		(*k)[keyID] = EncryptionKey(key)
	}
	return nil
}
