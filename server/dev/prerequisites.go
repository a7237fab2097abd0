package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	redislogging "github.com/redis/go-redis/v9/logging"
)

const connectTimeout = 10 * time.Second

// prepareDatabase checks PostgreSQL and PostGIS, and creates the database if it does not exist.
func prepareDatabase(ctx context.Context, databaseURL string) error {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseName := connConfig.Database
	connConfig.Database = "postgres"
	connConfig.ConnectTimeout = connectTimeout

	conn, err := pgx.ConnectConfig(ctx, connConfig)
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL refused the login (%s): set DATABASE_URL=postgres://USER:PASSWORD@%s:%d/%s with a superuser",
			pgErr.Message, connConfig.Host, connConfig.Port, databaseName)
	}
	if err != nil {
		return fmt.Errorf("no PostgreSQL server answers at %s:%d: install and start PostgreSQL 15 or later, or set DATABASE_URL",
			connConfig.Host, connConfig.Port)
	}
	defer conn.Close(ctx)

	var hasPostGIS, hasDatabase bool
	err = conn.QueryRow(ctx, `SELECT
		EXISTS (SELECT FROM pg_available_extensions WHERE name = 'postgis'),
		EXISTS (SELECT FROM pg_database WHERE datname = $1)`, databaseName).Scan(&hasPostGIS, &hasDatabase)
	if err != nil {
		return fmt.Errorf("inspect PostgreSQL: %w", err)
	}
	if !hasPostGIS {
		return errors.New(`PostGIS is not installed: run "apt install postgresql-postgis" or "brew install postgis"`)
	}
	if hasDatabase {
		return nil
	}
	if _, err := conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return fmt.Errorf("create database %s: %w", databaseName, err)
	}
	return nil
}

func checkRedis(ctx context.Context, redisURL string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	// go-redis would print every failed dial above the one line that matters.
	redislogging.Disable()
	client := redis.NewClient(options)
	defer client.Close()

	if err := client.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("no Redis server answers at %s (%w): install and start redis-server, or set REDIS_URL", options.Addr, err)
	}
	return nil
}
