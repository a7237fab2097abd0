package identitytest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/app"
	"paceflock/server/internal/clock"
	"paceflock/server/internal/identity"
)

const (
	appleTeamID        = "TEAM123456"
	refreshTokenPrefix = "refresh-token-of-"
)

// AppleServer imitates Apple's token endpoints as Apple documents them.
type AppleServer struct {
	// IsUnavailable makes every request fail with status 503.
	IsUnavailable atomic.Bool
	// RevokedCodes receives the authorization code of each revoked token.
	RevokedCodes chan string

	tb     testing.TB
	key    *ecdsa.PrivateKey
	client *identity.AppleClient
}

// NewAppleServer starts a server on loopback, which stops when the test ends.
func NewAppleServer(tb testing.TB) *AppleServer {
	tb.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(tb, err)
	keyBytes, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(tb, err)

	s := &AppleServer{RevokedCodes: make(chan string, 10), tb: tb, key: key}
	server := httptest.NewServer(http.HandlerFunc(s.handleRequest))
	tb.Cleanup(server.Close)
	s.client, err = identity.NewAppleClient(server.URL, identity.AppleCredentials{
		ClientID:      appleClientID,
		TeamID:        appleTeamID,
		KeyID:         keyID,
		PrivateKeyPEM: string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyBytes})),
	}, clock.System{})
	require.NoError(tb, err)
	return s
}

// Install is an apitest.Option that sets the production client, with this server's address.
func (s *AppleServer) Install(options *app.Options) {
	options.AppleClient = s.client
}

func (s *AppleServer) handleRequest(writer http.ResponseWriter, request *http.Request) {
	switch {
	case s.IsUnavailable.Load():
		writer.WriteHeader(http.StatusServiceUnavailable)
	case request.PostFormValue("client_id") != appleClientID || !s.isValidSecret(request.PostFormValue("client_secret")):
		http.Error(writer, `{"error":"invalid_client"}`, http.StatusBadRequest)
	case request.URL.Path == "/auth/token" && request.PostFormValue("grant_type") == "authorization_code":
		tokens := map[string]string{"refresh_token": refreshTokenPrefix + request.PostFormValue("code")}
		assert.NoError(s.tb, json.NewEncoder(writer).Encode(tokens))
	case request.URL.Path == "/auth/revoke" && request.PostFormValue("token_type_hint") == "refresh_token":
		s.RevokedCodes <- strings.TrimPrefix(request.PostFormValue("token"), refreshTokenPrefix)
	default:
		http.Error(writer, `{"error":"invalid_request"}`, http.StatusBadRequest)
	}
}

func (s *AppleServer) isValidSecret(clientSecret string) bool {
	token, err := jwt.Parse(clientSecret, func(*jwt.Token) (any, error) { return s.key.Public(), nil },
		jwt.WithValidMethods([]string{"ES256"}), jwt.WithExpirationRequired(), jwt.WithIssuedAt(),
		jwt.WithIssuer(appleTeamID), jwt.WithSubject(appleClientID), jwt.WithAudience(identity.AppleURL))
	return err == nil && token.Header["kid"] == keyID
}
