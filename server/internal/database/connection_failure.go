package database

import (
	"database/sql/driver"
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
)

const adminShutdownCode = "57P01"

// IsConnectionFailure reports whether err means that PostgreSQL is unreachable or is shutting down.
// It is false for a connection that is reset during a query, because that error does not identify
// its peer.
func IsConnectionFailure(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgErr.Code == adminShutdownCode
	}
	return errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed)
}
