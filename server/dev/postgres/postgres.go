// Package postgres creates and drops databases for the dev entry and the tests.
package postgres

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"safarsouq/server/internal/database"
)

const defaultDatabaseURL = "postgres:///safarsouq_dev"

// Database is the address of a database, which need not exist.
type Database struct {
	Name      string
	serverURL url.URL
}

// FromEnvironment returns the database that DATABASE_URL names, by default one on the local socket.
func FromEnvironment() (Database, error) {
	parsed, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil || parsed.Scheme == "" || len(parsed.Path) < 2 {
		return Database{}, errors.New("DATABASE_URL: expected postgres://user:password@host:port/database")
	}
	return Database{Name: strings.TrimPrefix(parsed.Path, "/"), serverURL: *parsed}, nil
}

// WithName returns another database on the same server.
func (d Database) WithName(name string) Database {
	d.Name = name
	return d
}

// WithRandomName returns a database on the same server whose name no other process uses.
func (d Database) WithRandomName(prefix string) Database {
	return d.WithName(prefix + strings.ToLower(rand.Text()))
}

// URL returns the connection URL.
func (d Database) URL() string {
	d.serverURL.Path = "/" + d.Name
	return d.serverURL.String()
}

// QuotedName returns the name as an SQL identifier.
func (d Database) QuotedName() string {
	return pgx.Identifier{d.Name}.Sanitize()
}

// Connect opens one connection, which the caller must close.
func (d Database) Connect(ctx context.Context) (*pgx.Conn, error) {
	connectionConfig, err := database.ParseURL(d.URL())
	if err != nil {
		return nil, err
	}
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	return connection, addRemedy(err)
}

// ExecOnServer runs statement in the server's maintenance database.
func (d Database) ExecOnServer(ctx context.Context, statement string, arguments ...any) error {
	connection, err := d.WithName("postgres").Connect(ctx)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement, arguments...)
	return errors.Join(addRemedy(err), connection.Close(ctx))
}

// CreateIfMissing creates the database unless it exists. An existing one needs no CREATEDB privilege.
func (d Database) CreateIfMissing(ctx context.Context) error {
	connection, err := d.Connect(ctx)
	if getSQLState(err) == invalidCatalogName {
		return d.ExecOnServer(ctx, "CREATE DATABASE "+d.QuotedName())
	}
	if err != nil {
		return err
	}
	return connection.Close(ctx)
}

// Drop drops the database, if it exists, and closes its connections.
func (d Database) Drop(ctx context.Context) error {
	return d.ExecOnServer(ctx, "DROP DATABASE IF EXISTS "+d.QuotedName()+" WITH (FORCE)")
}

// SQLSTATE codes.
const (
	invalidCatalogName    = "3D000"
	invalidAuthorization  = "28000"
	invalidPassword       = "28P01"
	insufficientPrivilege = "42501"
)

// addRemedy appends what a developer can do about err.
func addRemedy(err error) error {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	var remedy string
	switch sqlState := getSQLState(err); {
	case sqlState == invalidAuthorization:
		remedy = "create your PostgreSQL role (on Debian, `sudo -u postgres createuser --createdb $USER`), or set DATABASE_URL"
	case sqlState == invalidPassword:
		remedy = "set DATABASE_URL to postgres://user:password@host:port/database"
	case sqlState == insufficientPrivilege:
		remedy = "as a PostgreSQL superuser, run `ALTER ROLE <your role> CREATEDB`"
	case sqlState == "" && isConnectError:
		remedy = "start PostgreSQL, or set DATABASE_URL to its address"
	default:
		return err
	}
	return fmt.Errorf("%w\nremedy: %s", err, remedy)
}

func getSQLState(err error) string {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgError.Code
	}
	return ""
}
