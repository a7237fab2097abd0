// Package validate holds the rules for input that an OpenAPI schema cannot express.
package validate

import (
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"paceflock/server/internal/apperror"
)

// Text returns value without surrounding whitespace. It fails for field unless the result has
// minLength to maxLength characters.
func Text(field, value string, minLength, maxLength int) (string, error) {
	trimmed := strings.TrimSpace(value)
	if length := utf8.RuneCountInString(trimmed); length < minLength || length > maxLength {
		return "", apperror.Invalid(field, fmt.Sprintf("must have %d to %d characters", minLength, maxLength))
	}
	return trimmed, nil
}

// Line is Text for names and titles: it also rejects line breaks and other control characters.
func Line(field, value string, minLength, maxLength int) (string, error) {
	if strings.ContainsFunc(strings.TrimSpace(value), unicode.IsControl) {
		return "", apperror.Invalid(field, "must not contain line breaks or control characters")
	}
	return Text(field, value, minLength, maxLength)
}
