package api

import (
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

// logRequest logs the path template, never the URL: paths and query strings hold invite codes,
// image names and coordinates.
func (s *server) logRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("endpoint", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Float64("durationMs", float64(time.Since(startedAt).Microseconds())/1000),
	}
	if err := c.Errors.Last(); err != nil {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", err.Error()))
	}
	s.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

func handlePanic(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
