package retention_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/retention"
	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func TestRetentionContinuesAfterFailedHook(t *testing.T) {
	t.Parallel()
	server, failure, hasRun := testutil.NewServer(t), errors.New("hook failure"), false
	server.Services.Hooks.Retention = append(server.Services.Hooks.Retention,
		func(context.Context, pgx.Tx, time.Time) error { return failure },
		func(context.Context, pgx.Tx, time.Time) error { hasRun = true; return nil },
	)

	err := server.Services.Tasks.RunPeriodicTask(t.Context(), retention.TaskName)

	require.ErrorIs(t, err, failure)
	assert.True(t, hasRun)
}
