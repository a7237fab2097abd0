package identity

import (
	"context"
	"crypto/ecdsa"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"paceflock/server/internal/clock"
)

const (
	// AppleURL is the issuer of Apple's tokens and the address of its endpoints.
	AppleURL = "https://appleid.apple.com"

	clientSecretTTL  = 5 * time.Minute
	maxResponseBytes = 64 << 10
)

// AppleCredentials identifies the app to Apple's token endpoints.
type AppleCredentials struct {
	ClientID      string `env:"APPLE_CLIENT_ID"`
	TeamID        string `env:"APPLE_TEAM_ID"`
	KeyID         string `env:"APPLE_KEY_ID"`
	PrivateKeyPEM string `env:"APPLE_PRIVATE_KEY_FILE,file"`
}

// AppleClient obtains and revokes the refresh token that represents a user's authorization of the app.
type AppleClient struct {
	baseURL     string
	credentials AppleCredentials
	privateKey  *ecdsa.PrivateKey
	clock       clock.Clock
}

// NewAppleClient validates credentials and sends no request. baseURL is AppleURL in production.
func NewAppleClient(baseURL string, credentials AppleCredentials, clk clock.Clock) (*AppleClient, error) {
	if credentials.TeamID == "" || credentials.KeyID == "" || credentials.PrivateKeyPEM == "" {
		return nil, errors.New("APPLE_CLIENT_ID requires APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY_FILE")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(credentials.PrivateKeyPEM))
	if err != nil {
		return nil, fmt.Errorf("parse APPLE_PRIVATE_KEY_FILE: %w", err)
	}
	return &AppleClient{baseURL: baseURL, credentials: credentials, privateKey: privateKey, clock: clk}, nil
}

// ExchangeCode returns the refresh token of an authorization code, which is valid once and for 5 minutes.
func (c *AppleClient) ExchangeCode(ctx context.Context, authorizationCode string) (string, error) {
	body, err := c.postForm(ctx, "/auth/token", url.Values{"grant_type": {"authorization_code"}, "code": {authorizationCode}})
	if err != nil {
		return "", err
	}
	var tokens struct {
		RefreshToken string `json:"refresh_token"`
	}
	if json.Unmarshal(body, &tokens) != nil || tokens.RefreshToken == "" {
		return "", errors.New("the response of Apple's /auth/token has no refresh_token")
	}
	return tokens.RefreshToken, nil
}

// RevokeToken ends the authorization of refreshToken. It also succeeds for one that has already ended.
func (c *AppleClient) RevokeToken(ctx context.Context, refreshToken string) error {
	_, err := c.postForm(ctx, "/auth/revoke", url.Values{"token_type_hint": {"refresh_token"}, "token": {refreshToken}})
	return err
}

func (c *AppleClient) postForm(ctx context.Context, path string, form url.Values) ([]byte, error) {
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return nil, fmt.Errorf("sign Apple client secret: %w", err)
	}
	form.Set("client_id", c.credentials.ClientID)
	form.Set("client_secret", clientSecret)

	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.baseURL+path, strings.NewReader(form.Encode()))
	if err != nil {
		return nil, fmt.Errorf("build request to Apple's %s: %w", path, err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := newProviderClient().Do(request)
	if err != nil {
		return nil, fmt.Errorf("send request to Apple: %w", err)
	}
	defer response.Body.Close()

	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("status %d from Apple's %s: %.200s", response.StatusCode, path, body)
	}
	return body, err
}

func (c *AppleClient) signClientSecret() (string, error) {
	now := c.clock.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.credentials.TeamID,
		"sub": c.credentials.ClientID,
		"aud": AppleURL,
		"iat": now.Unix(),
		"exp": now.Add(clientSecretTTL).Unix(),
	})
	token.Header["kid"] = c.credentials.KeyID
	return token.SignedString(c.privateKey)
}
