// Package database opens and migrates PostgreSQL, and runs transactions.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"

	"paceflock/server/internal/clock"
	"paceflock/server/migrations"
)

const connectTimeout = 10 * time.Second

// OpenPool returns a pool of at most maxConnections connections. It connects on first use.
func OpenPool(databaseURL string, maxConnections int) (*sql.DB, error) {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connConfig.ConnectTimeout = connectTimeout

	pool := stdlib.OpenDB(*connConfig, stdlib.OptionAfterConnect(configureConnection))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(time.Minute)
	return pool, nil
}

func configureConnection(ctx context.Context, conn *pgx.Conn) error {
	conn.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	conn.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	// The high cost estimates of PostGIS functions trigger JIT compilation of short queries.
	// The default random_page_cost models a hard disk, and prefers a table scan to 500 index lookups.
	// The timeout releases the locks of an instance that freezes or loses its network in a transaction.
	// It exceeds the time that a job may take to send an email while it holds the email's row.
	_, err := conn.Exec(ctx, "SET TIME ZONE 'UTC'; SET jit = off; SET random_page_cost = 1.1; SET idle_in_transaction_session_timeout = '60s'")
	return err
}

// NewGORM wraps pool. GORM fills CreatedAt and UpdatedAt fields from clk.
func NewGORM(pool *sql.DB, clk clock.Clock, logger *slog.Logger) (*gorm.DB, error) {
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		NowFunc:                clk.Now,
		SkipDefaultTransaction: true,
		Logger:                 newQueryLogger(logger),
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return db, nil
}

// Migrate applies the pending migrations under an advisory lock, so instances can start together.
func Migrate(ctx context.Context, pool *sql.DB) error {
	const retryIntervalS, maxRetryCount = 1, 600
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(retryIntervalS, maxRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files,
		goose.WithSessionLocker(locker), goose.WithAllowOutofOrder(true))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
