// Package testutil runs the real server over HTTP against a database of its own for each test.
package testutil

import (
	"context"
	"log"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"madang/server/dev/database"
	"madang/server/internal/platform/postgres"
)

var templateURL string

// RunTests is the body of TestMain. It migrates the template database that NewServer clones.
func RunTests(m *testing.M) {
	ctx := context.Background()
	if err := createTemplate(ctx); err != nil {
		log.Fatal(err)
	}
	exitCode := m.Run()
	if err := database.Drop(ctx, templateURL); err != nil {
		log.Fatal(err)
	}
	os.Exit(exitCode)
}

// NewDatabase returns the URL of a migrated, empty database that is dropped after the test.
func NewDatabase(t testing.TB) string {
	t.Helper()
	require.NotEmpty(t, templateURL, "TestMain must call testutil.RunTests")
	databaseURL, err := database.Clone(t.Context(), templateURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

func createTemplate(ctx context.Context) error {
	serverURL, err := database.LoadURL()
	if err != nil {
		return err
	}
	if templateURL, err = database.CreateTemporary(ctx, serverURL); err != nil {
		return err
	}
	pool, err := postgres.Open(ctx, templateURL, 2)
	if err != nil {
		return err
	}
	defer pool.Close()
	return postgres.Migrate(ctx, pool)
}
