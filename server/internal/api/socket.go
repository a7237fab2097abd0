package api

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"paceflock/server/internal/realtime"
)

// openSocket serves GET /ws, which the OpenAPI document describes only in prose.
func (s *server) openSocket(c *gin.Context) {
	// The upgrade bypasses Gin's writer, so the request log would otherwise show 200.
	c.Status(http.StatusSwitchingProtocols)
	s.Hub.AcceptSocket(c.Writer, c.Request, s.authenticateSocket)
}

func (s *server) authenticateSocket(ctx context.Context, accessToken string) (realtime.Identity, error) {
	principal, err := s.Accounts.Authenticate(ctx, accessToken)
	if err != nil {
		return realtime.Identity{}, err
	}
	return realtime.Identity{UserID: principal.User.ID, FamilyID: principal.FamilyID, ExpiresAt: principal.ExpiresAt}, nil
}
