package api

import (
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
)

// writeError is the only mapping from errors to responses.
func writeError(c *gin.Context, err error) {
	// A body that was cut off by a timeout or a lost connection fails validation, but the app must
	// retry the request rather than treat it as rejected.
	if c.Request.Context().Err() != nil {
		err = apperror.Unavailable("timeout", "the request timed out or was canceled")
	}
	if database.IsConnectionFailure(err) {
		_ = c.Error(err) // Attached for logRequest.
		err = newDatabaseUnavailableError()
	}

	status := http.StatusInternalServerError
	body := oapi.Error{Code: "internal_error", Message: "internal server error"}
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		status = getStatus(appErr.Kind)
		body = oapi.Error{Code: appErr.Code, Message: appErr.Message}
		if appErr.Fields != nil {
			body.Fields = &appErr.Fields
		}
		if appErr.RetryAfter > 0 {
			c.Header("Retry-After", strconv.Itoa(int(math.Ceil(appErr.RetryAfter.Seconds()))))
		}
	} else {
		_ = c.Error(err) // Attached for logRequest.
	}

	c.Abort()
	if !c.Writer.Written() {
		c.JSON(status, body)
	}
}

func newDatabaseUnavailableError() error {
	return apperror.Unavailable("database_unavailable", "PostgreSQL is unreachable")
}

func getStatus(kind apperror.Kind) int {
	switch kind {
	case apperror.KindInvalid:
		return http.StatusBadRequest
	case apperror.KindUnauthorized:
		return http.StatusUnauthorized
	case apperror.KindForbidden:
		return http.StatusForbidden
	case apperror.KindNotFound:
		return http.StatusNotFound
	case apperror.KindConflict:
		return http.StatusConflict
	case apperror.KindGone:
		return http.StatusGone
	case apperror.KindTooLarge:
		return http.StatusRequestEntityTooLarge
	case apperror.KindUnprocessable:
		return http.StatusUnprocessableEntity
	case apperror.KindRateLimited:
		return http.StatusTooManyRequests
	case apperror.KindUnavailable:
		return http.StatusServiceUnavailable
	}
	return http.StatusInternalServerError
}
