package validate

import (
	"time"

	"paceflock/server/internal/apperror"
)

// WeekStart fails for field unless date is a Monday.
func WeekStart(field string, date time.Time) error {
	if date.Weekday() != time.Monday {
		return apperror.Invalid(field, "must be a Monday")
	}
	return nil
}
