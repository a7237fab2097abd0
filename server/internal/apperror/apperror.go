// Package apperror defines the one error type whose text may be sent to a client. Package api maps
// its Kind to an HTTP status, and answers every other error with a 500 that has no detail.
package apperror

import (
	"errors"
	"time"
)

// Kind classifies an Error.
type Kind int

// The kinds of Error.
const (
	KindInvalid Kind = iota + 1
	KindUnauthorized
	KindForbidden
	KindNotFound
	KindConflict
	KindGone
	KindTooLarge
	KindUnprocessable
	KindRateLimited
	KindUnavailable
)

// Error is a refusal that the client can act on.
type Error struct {
	Kind Kind
	// Code is a stable snake_case identifier that the app translates.
	Code    string
	Message string
	// Fields holds the reason for each rejected field of a KindInvalid error.
	Fields map[string]string
	// RetryAfter is the delay until a KindRateLimited request can succeed.
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// HasKind reports whether err is, or wraps, an Error of the given kind.
func HasKind(err error, kind Kind) bool {
	appErr, ok := errors.AsType[*Error](err)
	return ok && appErr.Kind == kind
}

// Invalid reports that the value of a request field breaks a rule.
func Invalid(field, reason string) error {
	return &Error{
		Kind:    KindInvalid,
		Code:    "validation_failed",
		Message: field + ": " + reason,
		Fields:  map[string]string{field: reason},
	}
}

// Unauthorized reports missing or rejected credentials.
func Unauthorized(code, message string) error {
	return &Error{Kind: KindUnauthorized, Code: code, Message: message}
}

// Forbidden reports that the user may see the resource but not perform the action.
func Forbidden(code, message string) error {
	return &Error{Kind: KindForbidden, Code: code, Message: message}
}

// NotFound reports a resource that does not exist or is hidden from the user.
func NotFound(resource string) error {
	return &Error{Kind: KindNotFound, Code: "not_found", Message: resource + " not found"}
}

// Conflict reports that the current state of a resource prevents the action.
func Conflict(code, message string) error {
	return &Error{Kind: KindConflict, Code: code, Message: message}
}

// Gone reports a resource that was removed permanently.
func Gone(code, message string) error {
	return &Error{Kind: KindGone, Code: code, Message: message}
}

// TooLarge reports input past a limit, which message must name.
func TooLarge(code, message string) error {
	return &Error{Kind: KindTooLarge, Code: code, Message: message}
}

// Unprocessable reports well-formed input that cannot be used.
func Unprocessable(code, message string) error {
	return &Error{Kind: KindUnprocessable, Code: code, Message: message}
}

// RateLimited reports an exceeded rate limit, which message must name.
func RateLimited(message string, retryAfter time.Duration) error {
	return &Error{Kind: KindRateLimited, Code: "rate_limited", Message: message, RetryAfter: retryAfter}
}

// Unavailable reports a feature that is not configured or a dependency that is down.
func Unavailable(code, message string) error {
	return &Error{Kind: KindUnavailable, Code: code, Message: message}
}
