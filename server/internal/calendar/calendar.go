// Package calendar computes with local dates, which are represented as midnight UTC.
package calendar

import "time"

// GetWeekStart returns the Monday of the week of date.
func GetWeekStart(date time.Time) time.Time {
	daysSinceMonday := (int(date.Weekday()) + 6) % 7
	return date.AddDate(0, 0, -daysSinceMonday)
}
