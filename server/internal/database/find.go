package database

import (
	"errors"
	"fmt"

	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
)

// WrapFindError converts the error of a query for one row: a missing row becomes a not-found error
// that names resource, and nil stays nil.
func WrapFindError(err error, resource string) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, gorm.ErrRecordNotFound):
		return apperror.NotFound(resource)
	default:
		return fmt.Errorf("find %s: %w", resource, err)
	}
}
