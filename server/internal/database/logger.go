package database

import (
	"context"
	"log/slog"
	"time"

	gormlogger "gorm.io/gorm/logger"
)

const slowQueryThreshold = time.Second

// GORM's Scan logs through this package variable and ignores the logger's own filter.
func init() {
	gormlogger.RecorderParamsFilter = queryLogger{}.ParamsFilter
}

// queryLogger logs failed and slow queries, without their parameters.
type queryLogger struct {
	gormlogger.Interface
}

func newQueryLogger(logger *slog.Logger) queryLogger {
	return queryLogger{gormlogger.NewSlogLogger(logger, gormlogger.Config{
		LogLevel:                  gormlogger.Warn,
		SlowThreshold:             slowQueryThreshold,
		ParameterizedQueries:      true,
		IgnoreRecordNotFoundError: true,
	})}
}

// Trace skips the other queries, whose text GORM's logger would format and then discard.
func (l queryLogger) Trace(ctx context.Context, startedAt time.Time, formatQuery func() (string, int64), err error) {
	if err != nil || time.Since(startedAt) > slowQueryThreshold {
		l.Interface.Trace(ctx, startedAt, formatQuery, err)
	}
}

// ParamsFilter drops the parameters, which hold coordinates and email addresses.
func (queryLogger) ParamsFilter(_ context.Context, query string, _ ...any) (string, []any) {
	return query, nil
}
