package identity_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"paceflock/server/internal/clock"
	"paceflock/server/internal/identity"
)

func TestErrorNamesMissingOrInvalidAppleVariable(t *testing.T) {
	for name, credentials := range map[string]identity.AppleCredentials{
		"APPLE_TEAM_ID":                {ClientID: "client"},
		"parse APPLE_PRIVATE_KEY_FILE": {ClientID: "client", TeamID: "team", KeyID: "key", PrivateKeyPEM: "not PEM"},
	} {
		_, err := identity.NewAppleClient("http://127.0.0.1", credentials, clock.System{})

		assert.ErrorContains(t, err, name)
	}
}
