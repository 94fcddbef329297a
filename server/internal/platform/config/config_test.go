package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"madang/server/internal/platform/config"
)

func TestParseNamesTheInvalidSetting(t *testing.T) {
	for _, assignment := range []string{"TOKEN_SECRET=", "TOKEN_SECRET=short", "PASSWORD_COST=32", "DATABASE_POOL_SIZE=0", "SUPPORT_EMAIL=support"} {
		variables := map[string]string{"DATABASE_URL": "postgres:///madang", "SUPPORT_EMAIL": "support@example.test", "TOKEN_SECRET": strings.Repeat("a", 32)}
		name, value, _ := strings.Cut(assignment, "=")
		variables[name] = value

		_, err := config.Parse(variables)

		assert.ErrorContains(t, err, name, assignment)
	}
}
