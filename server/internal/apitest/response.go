package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
)

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	tb      testing.TB
	request *http.Request
}

func (r *Response) String() string {
	return fmt.Sprintf("%s %s: %d %.1000s", r.request.Method, r.request.URL.RequestURI(), r.Status, r.Body)
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[T any](r *Response) T {
	r.tb.Helper()
	require.Less(r.tb, r.Status, http.StatusMultipleChoices, r)
	return decodeJSON[T](r.tb, r.Body)
}

// RequireStatus fails the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) {
	r.tb.Helper()
	require.Equal(r.tb, expected, r.Status, r)
}

// RequireError fails the test unless the response is the expected error, which it returns.
func (r *Response) RequireError(expectedStatus int, expectedCode string) oapi.Error {
	r.tb.Helper()
	r.RequireStatus(expectedStatus)
	body := decodeJSON[oapi.Error](r.tb, r.Body)
	require.Equal(r.tb, expectedCode, body.Code, r)
	return body
}

// RequireInvalid fails the test unless the response is a validation error for field.
func (r *Response) RequireInvalid(field string) {
	r.tb.Helper()
	body := r.RequireError(http.StatusBadRequest, "validation_failed")
	require.NotNil(r.tb, body.Fields, r)
	require.Contains(r.tb, *body.Fields, field, r)
}

func decodeJSON[T any](tb testing.TB, data []byte) T {
	tb.Helper()
	var value T
	require.NoError(tb, json.Unmarshal(data, &value), "decode %.1000s", data)
	return value
}

// loadRouter parses the OpenAPI document once for all tests of a package.
var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := oapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func validateResponse(r *Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(r.request)
	if err != nil {
		// The document describes neither unknown endpoints nor CORS preflight requests.
		if r.Status == http.StatusNotFound || r.request.Method == http.MethodOptions {
			return nil
		}
		return err
	}
	return openapi3filter.ValidateResponse(r.request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: r.request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.HasPrefix(r.Header.Get("Content-Type"), "application/json"),
		},
	})
}
