// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/mail"
	"net/netip"
	"slices"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Config holds every setting. Only DatabaseURL is needed by every command.
type Config struct {
	DatabaseURL     string     `env:"DATABASE_URL"`
	RedisURL        string     `env:"REDIS_URL"`
	ListenAddress   string     `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress  string     `env:"METRICS_ADDRESS"`
	TLSCertFile     string     `env:"TLS_CERT_FILE"`
	TLSKeyFile      string     `env:"TLS_KEY_FILE"`
	TrustedProxies  []string   `env:"TRUSTED_PROXIES"`
	JWTSecret       string     `env:"JWT_SECRET"`
	EncryptionKeys  string     `env:"ENCRYPTION_KEYS"`
	MediaStorageURL string     `env:"MEDIA_STORAGE_URL"`
	LogLevel        slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	SMTP            SMTP       `envPrefix:"SMTP_"`
	Limits          Limits     `envPrefix:"LIMIT_"`
}

// SMTP holds the settings of the outgoing mail server.
type SMTP struct {
	Host     string `env:"HOST"`
	Port     int    `env:"PORT" envDefault:"587"`
	From     string `env:"FROM"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	TLSMode  string `env:"TLS_MODE" envDefault:"starttls"`
}

// Limits holds the limits that each instance applies. A rate allows a burst of ten seconds' worth.
type Limits struct {
	// RequestsPerSecond applies to each user and each integration.
	RequestsPerSecond int `env:"REQUESTS_PER_SECOND" envDefault:"500"`
	// AnonymousRequestsPerSecond applies to the sign-in requests and the refused credentials of each IP address.
	AnonymousRequestsPerSecond int `env:"ANONYMOUS_REQUESTS_PER_SECOND" envDefault:"50"`
	SocketsPerUser             int `env:"SOCKETS_PER_USER" envDefault:"10"`
	JSONBodyBytes              int `env:"JSON_BODY_BYTES" envDefault:"1048576"`
}

// Load reads the process environment.
func Load() (Config, error) {
	return Parse(nil)
}

// Parse reads the given variables, or the process environment when variables is nil.
func Parse(variables map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	if config.DatabaseURL == "" {
		return Config{}, errors.New("DATABASE_URL is not set")
	}
	return config, nil
}

// ValidateForServing reports every setting that is missing or invalid for running the server.
func (c Config) ValidateForServing() error {
	var failures []error
	for _, required := range []struct{ name, value string }{
		{"REDIS_URL", c.RedisURL},
		{"ENCRYPTION_KEYS", c.EncryptionKeys},
		{"MEDIA_STORAGE_URL", c.MediaStorageURL},
		{"SMTP_HOST", c.SMTP.Host},
		{"SMTP_FROM", c.SMTP.From},
	} {
		if required.value == "" {
			failures = append(failures, fmt.Errorf("%s is not set", required.name))
		}
	}
	if len(c.JWTSecret) < minJWTSecretBytes {
		failures = append(failures, fmt.Errorf("JWT_SECRET must have at least %d bytes; got %d", minJWTSecretBytes, len(c.JWTSecret)))
	}
	if _, err := mail.ParseAddress(c.SMTP.From); err != nil && c.SMTP.From != "" {
		failures = append(failures, fmt.Errorf("SMTP_FROM must be an e-mail address; got %q", c.SMTP.From))
	}
	if !slices.Contains([]string{"starttls", "tls", "none"}, c.SMTP.TLSMode) {
		failures = append(failures, fmt.Errorf("SMTP_TLS_MODE must be one of starttls, tls, none; got %q", c.SMTP.TLSMode))
	}
	if min(c.Limits.RequestsPerSecond, c.Limits.AnonymousRequestsPerSecond, c.Limits.SocketsPerUser, c.Limits.JSONBodyBytes) < 1 {
		failures = append(failures, fmt.Errorf("every LIMIT_ variable must be at least 1; got %+v", c.Limits))
	}
	return errors.Join(append(failures, c.validateTransport())...)
}

func (c Config) validateTransport() error {
	host, _, err := net.SplitHostPort(c.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS must be host:port; got %q", c.ListenAddress)
	}
	if (c.TLSCertFile == "") != (c.TLSKeyFile == "") {
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	}
	if c.TLSCertFile == "" && len(c.TrustedProxies) == 0 && !isLoopback(host) {
		return fmt.Errorf("plain HTTP is refused on LISTEN_ADDRESS %q: set TLS_CERT_FILE and TLS_KEY_FILE, "+
			"name the TLS proxy in TRUSTED_PROXIES, or listen on loopback", c.ListenAddress)
	}
	return nil
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}
