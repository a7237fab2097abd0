package config_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/config"
)

func newEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":    "postgres://database.test/paceflock",
		"REDIS_URL":       "redis://redis.test",
		"JWT_SECRET":      strings.Repeat("s", 32),
		"HTTP_ADDRESS":    ":8080",
		"MEDIA_DIRECTORY": "media",
	}
}

func TestDefaultsTrustNoProxyOrOrigin(t *testing.T) {
	cfg, err := config.Load(newEnvironment())

	require.NoError(t, err)
	assert.Empty(t, cfg.TrustedProxies)
	assert.Empty(t, cfg.AllowedOrigins)
}

func TestErrorNamesMissingVariable(t *testing.T) {
	for name := range newEnvironment() {
		environment := newEnvironment()
		delete(environment, name)

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestErrorNamesVariableBelowItsMinimum(t *testing.T) {
	for name, value := range map[string]string{"JWT_SECRET": strings.Repeat("s", 31), "DATABASE_MAX_CONNECTIONS": "0"} {
		environment := newEnvironment()
		environment[name] = value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestAppleKeyIsReadFromItsFile(t *testing.T) {
	keyPath := filepath.Join(t.TempDir(), "key.p8")
	require.NoError(t, os.WriteFile(keyPath, []byte("contents"), 0o600))
	environment := newEnvironment()
	environment["APPLE_PRIVATE_KEY_FILE"] = keyPath

	cfg, err := config.Load(environment)

	require.NoError(t, err)
	assert.Equal(t, "contents", cfg.Apple.PrivateKeyPEM)
}
