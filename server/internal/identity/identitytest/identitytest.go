// Package identitytest imitates the identity providers on loopback, and signs their ID tokens.
package identitytest

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"maps"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/app"
	"paceflock/server/internal/identity"
)

const (
	keyID         = "test-key"
	appleClientID = "apple-client"
)

// KeyServer replaces the key endpoint of every provider.
type KeyServer struct {
	*httptest.Server

	tb        testing.TB
	key       *rsa.PrivateKey
	providers []identity.Provider
}

// NewKeyServer starts a server with a new key, which stops when the test ends.
func NewKeyServer(tb testing.TB) *KeyServer {
	tb.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(tb, err)
	server := httptest.NewServer(&oidctest.Server{
		PublicKeys: []oidctest.PublicKey{{PublicKey: key.Public(), KeyID: keyID, Algorithm: oidc.RS256}},
	})
	tb.Cleanup(server.Close)

	providers := identity.ListProviders(appleClientID, "google-client")
	for index := range providers {
		providers[index].KeysURL = server.URL + "/keys"
	}
	return &KeyServer{Server: server, tb: tb, key: key, providers: providers}
}

// Install is an apitest.Option that sets the production verifier, with this server's keys.
func (s *KeyServer) Install(options *app.Options) {
	options.IdentityVerifier = identity.NewVerifier(s.providers, options.Clock, options.Logger)
}

// SignToken returns a valid token of the named provider for ana@example.com, unless overrides
// replace its claims.
func (s *KeyServer) SignToken(providerName string, overrides map[string]any) string {
	s.tb.Helper()
	claims := map[string]any{
		"sub":            "ana-subject",
		"email":          "ana@example.com",
		"email_verified": true,
		"exp":            time.Date(2100, time.January, 1, 0, 0, 0, 0, time.UTC).Unix(),
	}
	for _, provider := range s.providers {
		if provider.Name == providerName {
			claims["iss"], claims["aud"] = provider.Issuer, provider.ClientID
		}
	}
	maps.Copy(claims, overrides)
	payload, err := json.Marshal(claims)
	require.NoError(s.tb, err)
	return oidctest.SignIDToken(s.key, keyID, oidc.RS256, string(payload))
}
