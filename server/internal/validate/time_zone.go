package validate

import (
	"time"

	"paceflock/server/internal/apperror"
)

// TimeZone returns the location of an IANA time zone name, or fails for field.
func TimeZone(field, name string) (*time.Location, error) {
	location, err := time.LoadLocation(name)
	// LoadLocation gives these two names a meaning of its own.
	if err != nil || name == "" || name == "Local" {
		return nil, apperror.Invalid(field, "must be an IANA time zone name")
	}
	return location, nil
}
