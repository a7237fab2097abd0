package api

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"paceflock/server/internal/api/oapi"
)

const (
	defaultTimeout = 30 * time.Second
	// errorWriteTimeout is the extra time to send the error of a request that timed out.
	errorWriteTimeout = 5 * time.Second
)

// operation holds what the OpenAPI document requires of the requests to one endpoint.
type operation struct {
	route       *routers.Route
	timeout     time.Duration
	isPublic    bool
	isMultipart bool
}

// loadOperations indexes the operations by method and Gin path, such as "GET /sessions/:id".
func loadOperations() (map[string]operation, error) {
	document, err := oapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			operations[method+" "+ginPathReplacer.Replace(path)] = newOperation(route)
		}
	}
	// enforceOperation checks the token itself, because the validator would read the body first.
	document.Security = nil
	return operations, nil
}

func newOperation(route *routers.Route) operation {
	definition := route.Operation
	op := operation{
		route:       route,
		timeout:     defaultTimeout,
		isPublic:    definition.Security != nil && len(*definition.Security) == 0,
		isMultipart: hasMultipartBody(definition),
	}
	if timeoutS, ok := definition.Extensions["x-timeout-seconds"].(float64); ok {
		op.timeout = time.Duration(timeoutS) * time.Second
	}
	return op
}

func hasMultipartBody(definition *openapi3.Operation) bool {
	return definition.RequestBody != nil && definition.RequestBody.Value.Content["multipart/form-data"] != nil
}

// enforceOperation applies the timeout, authentication and validation of the request's operation.
func (s *server) enforceOperation(operations map[string]operation) gin.HandlerFunc {
	return func(c *gin.Context) {
		op := operations[c.Request.Method+" "+c.FullPath()]
		cancel := setTimeout(c, op.timeout)
		defer cancel()

		if !op.isPublic {
			if err := s.authenticateRequest(c); err != nil {
				writeError(c, err)
				return
			}
		}
		if err := validateRequest(c, op); err != nil {
			writeError(c, err)
			return
		}
		c.Next()
	}
}

func setTimeout(c *gin.Context, timeout time.Duration) context.CancelFunc {
	deadline := time.Now().Add(timeout)
	// These fail only on a closed connection, which the next read or write reports.
	controller := http.NewResponseController(c.Writer)
	_ = controller.SetReadDeadline(deadline)
	_ = controller.SetWriteDeadline(deadline.Add(errorWriteTimeout))

	ctx, cancel := context.WithDeadline(c.Request.Context(), deadline)
	c.Request = c.Request.WithContext(ctx)
	return cancel
}
