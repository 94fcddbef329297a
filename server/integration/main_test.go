//go:build integration

// Package integration tests the production adapters and binary against real programs, each started on a free loopback port.
// The tests need Linux, for its memory limit, its loopback addresses and SSL_CERT_FILE.
package integration

import (
	"testing"

	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }
