// Package fakeidentity accepts the unsigned tokens of the app's identity fake (dev/fakes/identity.js).
package fakeidentity

import (
	"context"
	"strings"

	"paceflock/server/internal/account"
	"paceflock/server/internal/identity"
)

const tokenPrefix = "dev-identity:"

// Verifier implements account.IdentityVerifier.
type Verifier struct {
	// Next verifies the real tokens that a debug build sends from a phone.
	Next account.IdentityVerifier
}

// VerifyToken reads "dev-identity:<email>" as the identity with that verified email.
func (v Verifier) VerifyToken(ctx context.Context, provider, identityToken string) (identity.Claims, error) {
	email, isFake := strings.CutPrefix(identityToken, tokenPrefix)
	if !isFake {
		return v.Next.VerifyToken(ctx, provider, identityToken)
	}
	return identity.Claims{Subject: email, Email: email, IsEmailVerified: true}, nil
}
