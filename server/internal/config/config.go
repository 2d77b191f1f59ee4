// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"

	"github.com/caarlos0/env/v11"

	"rundum/server/internal/mail"
)

const minTokenSecretBytes = 32

// Database holds the setting that every command needs.
type Database struct {
	URL string `env:"DATABASE_URL,required,notEmpty"`
}

// Server holds the settings of `rundum serve`.
type Server struct {
	Database       Database
	ListenAddress  string          `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	TokenSecret    string          `env:"TOKEN_SECRET,required,notEmpty"`
	TrustedProxies Networks        `env:"TRUSTED_PROXIES"`
	SMTP           mail.SMTPConfig `envPrefix:"SMTP_"`
}

// LoadDatabase reads the database setting from environment, a list of NAME=value entries.
func LoadDatabase(environment []string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: env.ToMap(environment)})
}

// LoadServer reads all settings from environment, a list of NAME=value entries.
// The error names every setting that is missing.
func LoadServer(environment []string) (Server, error) {
	settings, err := env.ParseAsWithOptions[Server](env.Options{Environment: env.ToMap(environment)})
	if byteCount := len(settings.TokenSecret); byteCount > 0 && byteCount < minTokenSecretBytes {
		err = errors.Join(err,
			fmt.Errorf("TOKEN_SECRET must have at least %d bytes, got %d", minTokenSecretBytes, byteCount))
	}
	return settings, err
}
