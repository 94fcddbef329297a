package retention_test

import (
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/testutil"
)

func TestEveryTableWithPersonalReferenceIsDocumented(t *testing.T) {
	t.Parallel()
	page, err := os.ReadFile("../../../docs/retention.md")
	require.NoError(t, err)
	tables := testutil.QueryValue[[]string](testutil.NewServer(t), `
		SELECT array_agg(DISTINCT conrelid::regclass::text) FROM pg_constraint
		WHERE contype = 'f' AND confrelid::regclass::text IN ('users', 'login_sessions', 'memberships', 'households')`)
	require.NotEmpty(t, tables)

	undocumented := slices.DeleteFunc(tables, func(table string) bool { return strings.Contains(string(page), "`"+table+"`") })

	assert.Empty(t, undocumented, "state in docs/retention.md what move-out, account deletion and retention do to these tables")
}

func TestNoForeignKeyBlocksAccountDeletion(t *testing.T) {
	t.Parallel()

	constraints := testutil.QueryValue[[]string](testutil.NewServer(t), `
		SELECT array_agg(conname::text) FROM pg_constraint
		WHERE contype = 'f' AND confrelid::regclass::text IN ('users', 'login_sessions', 'memberships') AND confdeltype NOT IN ('c', 'n')`)

	assert.Empty(t, constraints, "these foreign keys need ON DELETE CASCADE or ON DELETE SET NULL")
}
