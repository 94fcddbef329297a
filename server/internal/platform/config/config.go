// Package config reads and validates the settings that every deployment has.
package config

import (
	"errors"
	"fmt"
	"io/fs"
	"net"
	"net/mail"
	"strconv"

	"github.com/caarlos0/env/v11"
	"github.com/joho/godotenv"
	"golang.org/x/crypto/bcrypt"
)

const minSecretLength = 32

// Config holds the core settings. An adapter reads its own settings where it is constructed.
type Config struct {
	Host           string   `env:"HOST" envDefault:"127.0.0.1"`
	Port           int      `env:"PORT" envDefault:"8080"`
	DatabaseURL    string   `env:"DATABASE_URL,notEmpty"`
	PoolSize       int32    `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	TokenSecret    string   `env:"TOKEN_SECRET,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	SupportEmail   string   `env:"SUPPORT_EMAIL,notEmpty"`
	MetricsAddress string   `env:"METRICS_ADDRESS"`
	PasswordCost   int      `env:"PASSWORD_COST" envDefault:"11"`
}

// LoadEnvFile adds the variables of the file at path, if it exists, to the environment.
func LoadEnvFile(path string) error {
	if err := godotenv.Load(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("read %s: %w", path, err)
	}
	return nil
}

// Parse builds the configuration from environment variables.
func Parse(variables map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, fmt.Errorf("invalid configuration: %w", err)
	}
	if len(settings.TokenSecret) < minSecretLength {
		return Config{}, fmt.Errorf("TOKEN_SECRET has %d bytes, expected at least %d", len(settings.TokenSecret), minSecretLength)
	}
	if settings.PasswordCost < bcrypt.MinCost || settings.PasswordCost > bcrypt.MaxCost {
		return Config{}, fmt.Errorf("PASSWORD_COST is %d, expected %d to %d", settings.PasswordCost, bcrypt.MinCost, bcrypt.MaxCost)
	}
	if settings.PoolSize < 1 {
		return Config{}, fmt.Errorf("DATABASE_POOL_SIZE is %d, expected at least 1", settings.PoolSize)
	}
	if _, err := mail.ParseAddress(settings.SupportEmail); err != nil {
		return Config{}, fmt.Errorf("SUPPORT_EMAIL %q is not an email address", settings.SupportEmail)
	}
	return settings, nil
}

// Address returns the listen address.
func (c Config) Address() string {
	return net.JoinHostPort(c.Host, strconv.Itoa(c.Port))
}
