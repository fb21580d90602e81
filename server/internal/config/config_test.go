package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"readback/internal/config"
)

type variables = map[string]string

func validateWith(t *testing.T, overrides variables) error {
	complete := variables{
		"DATABASE_URL": "postgres://localhost/readback", "REDIS_URL": "redis://localhost", "MEDIA_STORAGE_URL": "file:///media",
		"JWT_SECRET": strings.Repeat("s", 32), "ENCRYPTION_KEYS": "k1:key", "SMTP_HOST": "localhost", "SMTP_FROM": "readback@example.org",
	}
	maps.Copy(complete, overrides)
	settings, err := config.Parse(complete)
	require.NoError(t, err)
	return settings.ValidateForServing()
}

func TestEveryCommandNeedsDatabaseURL(t *testing.T) {
	_, err := config.Parse(variables{})

	require.EqualError(t, err, "DATABASE_URL is not set")
}

func TestServingNamesInvalidVariable(t *testing.T) {
	for name, value := range (variables{
		"JWT_SECRET": strings.Repeat("s", 31), "ENCRYPTION_KEYS": "", "REDIS_URL": "", "SMTP_TLS_MODE": "ssl",
		"LISTEN_ADDRESS": "8080", "TLS_CERT_FILE": "certificate.pem", "SMTP_FROM": "Readback",
	}) {
		require.ErrorContains(t, validateWith(t, variables{name: value}), name)
	}
}

func TestPlainHTTPIsRefusedBeyondLoopback(t *testing.T) {
	for _, address := range []string{":8080", "0.0.0.0:8080", "[::]:8080", "readback.example.org:8080"} {
		require.ErrorContains(t, validateWith(t, variables{"LISTEN_ADDRESS": address}), "plain HTTP is refused")
	}
}

func TestServingAcceptsLoopbackTLSOrTrustedProxy(t *testing.T) {
	for _, overrides := range []variables{
		{"LISTEN_ADDRESS": "[::1]:8080"},
		{"LISTEN_ADDRESS": "localhost:8080"},
		{"LISTEN_ADDRESS": ":8443", "TLS_CERT_FILE": "certificate.pem", "TLS_KEY_FILE": "key.pem"},
		{"LISTEN_ADDRESS": ":8080", "TRUSTED_PROXIES": "10.0.0.0/8"},
	} {
		require.NoError(t, validateWith(t, overrides))
	}
}
