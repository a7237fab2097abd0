// Package api serves the HTTP API. Its middleware authenticates and validates each request against
// the OpenAPI document, so a handler only calls a domain service and converts the result. Each
// resource has one handler file.
package api

import (
	"database/sql"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apperror"
	"paceflock/server/internal/config"
	"paceflock/server/internal/ratelimit"
	"paceflock/server/internal/realtime"
)

// Dependencies holds everything that handlers and middleware use.
type Dependencies struct {
	Services
	Config  config.Config
	Logger  *slog.Logger
	Pool    *sql.DB
	Redis   *redis.Client
	Limiter *ratelimit.Limiter
	Hub     *realtime.Hub
}

// server implements oapi.StrictServerInterface.
type server struct {
	Dependencies
}

// NewHandler returns the handler of every endpoint.
func NewHandler(dependencies Dependencies) (http.Handler, error) {
	s := &server{Dependencies: dependencies}
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}

	gin.SetMode(gin.ReleaseMode)
	engine := gin.New()
	// By default Gin trusts any X-Forwarded-For header, which would defeat limits per address.
	if err := engine.SetTrustedProxies(s.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(s.logRequest, gin.CustomRecoveryWithWriter(nil, handlePanic), setDefaultHeaders)
	if len(s.Config.AllowedOrigins) > 0 {
		engine.Use(allowOrigins(s.Config.AllowedOrigins))
	}
	engine.NoRoute(func(c *gin.Context) { writeError(c, apperror.NotFound("endpoint")) })
	engine.GET("/ws", s.openSocket)

	handler := oapi.NewStrictHandlerWithOptions(s, nil, oapi.StrictGinServerOptions{
		RequestErrorHandlerFunc: func(c *gin.Context, _ error) {
			writeError(c, apperror.Invalid("body", "has the wrong content type or a malformed value"))
		},
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	oapi.RegisterHandlersWithOptions(engine.Group("", s.enforceOperation(operations)), handler, oapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) {
			writeError(c, apperror.Invalid("url", "has a malformed parameter"))
		},
	})
	return engine, nil
}

func allowOrigins(origins []string) gin.HandlerFunc {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowOrigins = origins
	corsConfig.AddAllowHeaders("Authorization")
	corsConfig.AddExposeHeaders("Retry-After", "Content-Disposition")
	return cors.New(corsConfig)
}
