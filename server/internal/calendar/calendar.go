// Package calendar computes with local dates, which are represented as midnight UTC.
package calendar

import "time"

// DaysPerWeek is the length of a week in calendar days.
const DaysPerWeek = 7

// AddWeeks moves date by weekCount weeks, which may be negative, and keeps its local time.
func AddWeeks(date time.Time, weekCount int) time.Time {
	return date.AddDate(0, 0, DaysPerWeek*weekCount)
}

// GetWeekStart returns the Monday of the week of date.
func GetWeekStart(date time.Time) time.Time {
	daysSinceMonday := (int(date.Weekday()) + 6) % DaysPerWeek
	return date.AddDate(0, 0, -daysSinceMonday)
}
