package api

import (
	"context"
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"

	"paceflock/server/internal/account"
	"paceflock/server/internal/model"
)

const (
	principalKey = "principal"
	// ipv6SubscriberBits is the length of the prefix that one IPv6 subscriber controls entirely.
	ipv6SubscriberBits = 64
)

func (s *server) authenticateRequest(c *gin.Context) error {
	scheme, accessToken, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		accessToken = ""
	}
	principal, err := s.Accounts.Authenticate(c.Request.Context(), accessToken)
	if err != nil {
		return err
	}
	c.Set(principalKey, principal)
	return nil
}

// unwrapContext takes the context argument of a handler and returns the request's context and the
// signed-in user, who is nil for a public operation. The argument is a pooled *gin.Context that is
// never canceled, so it must not reach domain code.
func unwrapContext(c context.Context) (context.Context, *model.User) {
	return c.(*gin.Context).Request.Context(), getPrincipal(c).User
}

func getPrincipal(c context.Context) account.Principal {
	principal, _ := c.Value(principalKey).(account.Principal)
	return principal
}

// getClientAddress returns the subject of a rate limit per address.
func getClientAddress(c context.Context) string {
	clientIP := c.(*gin.Context).ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return clientIP
}
