package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes and code prefixes.
const (
	uniqueViolationCode       = "23505"
	connectionExceptionPrefix = "08"
	serverShutdownPrefix      = "57P"
)

// IsUniqueViolation reports whether err violates the unique constraint or index constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == uniqueViolationCode && pgError.ConstraintName == constraintName
}

// IsUnavailable reports whether err means that a connection was refused or lost.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(pgError.Code, connectionExceptionPrefix) ||
			strings.HasPrefix(pgError.Code, serverShutdownPrefix)
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF)
}
