// Package database connects to PostgreSQL and holds the query helpers that the services share.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/jonboulle/clockwork"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	defaultConnectTimeout = 3 * time.Second
	maxConnectionIdleTime = 30 * time.Second
)

// Open returns a connection pool for databaseURL. GORM fills CreatedAt and UpdatedAt from clock.
func Open(ctx context.Context, databaseURL string, maxConnections int, clock clockwork.Clock) (*gorm.DB, error) {
	connectionConfig, err := ParseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerCodecs))
	pool.SetMaxOpenConns(maxConnections)
	// With fewer idle than open connections, every burst of requests reconnects.
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)

	if err := pool.PingContext(ctx); err != nil {
		_ = pool.Close()
		return nil, fmt.Errorf("connect to database %q: %w", connectionConfig.Database, err)
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints query values, which include personal data. Callers log the errors.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		// PostgreSQL stores microseconds, so a row in memory equals the row read back.
		NowFunc: func() time.Time { return clock.Now().UTC().Truncate(time.Microsecond) },
	})
}

// ParseURL parses databaseURL and sets a connect timeout unless the URL has one.
func ParseURL(databaseURL string) (*pgx.ConnConfig, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = defaultConnectTimeout
	}
	return connectionConfig, nil
}

// Ping runs one statement to check that the database answers.
func Ping(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("SELECT 1").Error
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	// uuid.UUID passes itself to the driver as text, which pgx would otherwise convert to binary on every call.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "uuid",
		OID:   pgtype.UUIDOID,
		Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}},
	})
	return nil
}
