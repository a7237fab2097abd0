// Package identity verifies the OpenID Connect ID tokens of Sign in with Apple and Google Sign-In,
// and revokes authorizations at Apple.
package identity

import (
	"context"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/clock"
)

const providerTimeout = 10 * time.Second

func newProviderClient() *http.Client {
	return &http.Client{Timeout: providerTimeout}
}

// Claims is what a verified token says about its user.
type Claims struct {
	// Subject is the provider's permanent ID of the user.
	Subject         string
	Email           string
	IsEmailVerified bool
}

// Provider describes an issuer of ID tokens.
type Provider struct {
	Name    string
	Issuer  string
	KeysURL string
	// ClientID is the required audience. A provider without one is unavailable.
	ClientID string
}

// ListProviders returns Apple and Google with the given audiences.
func ListProviders(appleClientID, googleClientID string) []Provider {
	return []Provider{
		{Name: "apple", Issuer: AppleURL, KeysURL: AppleURL + "/auth/keys", ClientID: appleClientID},
		{Name: "google", Issuer: "https://accounts.google.com", KeysURL: "https://www.googleapis.com/oauth2/v3/certs", ClientID: googleClientID},
	}
}

// Verifier checks a token's signature, issuer, audience and expiry.
type Verifier struct {
	verifiersByName map[string]*oidc.IDTokenVerifier
	logger          *slog.Logger
}

// NewVerifier sends no request. A provider's keys are fetched when a token first needs them.
func NewVerifier(providers []Provider, clk clock.Clock, logger *slog.Logger) *Verifier {
	ctx := oidc.ClientContext(context.Background(), newProviderClient())
	v := &Verifier{verifiersByName: map[string]*oidc.IDTokenVerifier{}, logger: logger}
	for _, provider := range providers {
		if provider.ClientID != "" {
			v.verifiersByName[provider.Name] = oidc.NewVerifier(provider.Issuer,
				oidc.NewRemoteKeySet(ctx, provider.KeysURL), &oidc.Config{ClientID: provider.ClientID, Now: clk.Now})
		}
	}
	return v
}

// VerifyToken implements account.IdentityVerifier.
func (v *Verifier) VerifyToken(ctx context.Context, provider, identityToken string) (Claims, error) {
	verifier, ok := v.verifiersByName[provider]
	if !ok {
		return Claims{}, apperror.Unavailable("platform_sign_in_unavailable", "this server has no client ID for provider "+provider)
	}
	token, err := verifier.Verify(ctx, identityToken)
	// go-oidc has no error type that separates an unreachable provider from a bad token.
	if err != nil && strings.HasPrefix(err.Error(), "failed to verify signature: fetching keys") {
		v.logger.ErrorContext(ctx, "signing keys not fetched", "provider", provider, "error", err)
		return Claims{}, apperror.Unavailable("platform_sign_in_unavailable", "cannot fetch the signing keys of provider "+provider)
	}

	var payload struct {
		Email string `json:"email"`
		// Apple sends either a boolean or the string "true".
		EmailVerified any `json:"email_verified"`
	}
	if err != nil || token.Subject == "" || token.Claims(&payload) != nil {
		return Claims{}, apperror.Unauthorized("invalid_identity_token", "identityToken is malformed, expired or not issued for this app")
	}
	return Claims{
		Subject:         token.Subject,
		Email:           payload.Email,
		IsEmailVerified: payload.EmailVerified == true || payload.EmailVerified == "true",
	}, nil
}
