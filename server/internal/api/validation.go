package api

import (
	"cmp"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/media"
)

const (
	maxJSONBytes = 1 << 20
	// The margin holds the multipart boundaries and part headers.
	maxMultipartBytes = media.MaxFileBytes + 64<<10

	// Responses hold the weeks around a date, whose years must have four digits too.
	minDateYear = 1900
	maxDateYear = 2999

	invalidTextReason = "must be UTF-8 text without NUL characters"
)

func validateRequest(c *gin.Context, op operation) error {
	maxBodyBytes := int64(maxJSONBytes)
	if op.isMultipart {
		maxBodyBytes = maxMultipartBytes
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)

	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      op.route,
		Options: &openapi3filter.Options{
			// The handler streams a multipart body.
			ExcludeRequestBody: op.isMultipart,
			// The generated code then binds the validated value instead of parsing the body again.
			KeepValidatedValue: true,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{
				openapi3.WithStringFormatValidator("date", openapi3.NewCallbackValidator(validateDate)),
			},
		},
	})
	if err != nil {
		return convertValidationError(err)
	}
	return validateText(c.Request)
}

// convertValidationError never uses the text of err, which quotes the rejected value and so may
// hold a password or a coordinate.
func convertValidationError(err error) error {
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.TooLarge("request_too_large", fmt.Sprintf("the request body exceeds %d MB", sizeErr.Limit>>20))
	}

	field, reason := "body", "must be valid JSON sent as application/json"
	if requestErr, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestErr.Parameter != nil {
		field, reason = requestErr.Parameter.Name, "is missing or malformed"
	}
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field, reason = cmp.Or(strings.Join(schemaErr.JSONPointer(), "."), field), schemaErr.Reason
	}
	return apperror.Invalid(field, reason)
}

func validateDate(text string) error {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil || date.Year() < minDateYear || date.Year() > maxDateYear {
		return fmt.Errorf("must be YYYY-MM-DD in the years %d to %d", minDateYear, maxDateYear)
	}
	return nil
}

// validateText rejects strings that PostgreSQL cannot store or compare, wherever they appear.
func validateText(request *http.Request) error {
	if isInvalidText(request.URL.Path) {
		return apperror.Invalid("url", invalidTextReason)
	}
	for name, values := range request.URL.Query() {
		if slices.ContainsFunc(values, isInvalidText) {
			return apperror.Invalid(name, invalidTextReason)
		}
	}
	if body, ok := request.Body.(interface{ ValidatedValue() any }); ok {
		if path, isFound := findInvalidText(body.ValidatedValue()); isFound {
			return apperror.Invalid(cmp.Or(strings.Join(path, "."), "body"), invalidTextReason)
		}
	}
	return nil
}

// findInvalidText returns the property names that lead to an invalid string in decoded JSON.
func findInvalidText(value any) ([]string, bool) {
	switch value := value.(type) {
	case string:
		return nil, isInvalidText(value)
	case []any:
		for _, item := range value {
			if path, isFound := findInvalidText(item); isFound {
				return path, true
			}
		}
	case map[string]any:
		for name, property := range value {
			if path, isFound := findInvalidText(property); isFound {
				return append([]string{name}, path...), true
			}
		}
	}
	return nil, false
}

func isInvalidText(text string) bool {
	return !utf8.ValidString(text) || strings.ContainsRune(text, 0)
}
