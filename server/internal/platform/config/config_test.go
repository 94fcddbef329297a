package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/platform/config"
)

func TestParseNamesMissingSecret(t *testing.T) {
	_, err := config.Parse(map[string]string{"DATABASE_URL": "postgres:///madang", "SUPPORT_EMAIL": "support@example.test"})

	assert.ErrorContains(t, err, "TOKEN_SECRET")
}

func TestParseRejectsShortSecret(t *testing.T) {
	_, err := config.Parse(map[string]string{"DATABASE_URL": "postgres:///madang", "SUPPORT_EMAIL": "support@example.test", "TOKEN_SECRET": "short"})

	assert.EqualError(t, err, "TOKEN_SECRET has 5 bytes, expected at least 32")
}
