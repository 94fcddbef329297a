//go:build integration

// Package integration tests the production adapters against real programs, each started on a free loopback port.
package integration

import (
	"fmt"
	"net"
	"os/exec"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"madang/server/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunTests(m) }

func findFreePort(t *testing.T) int {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().(*net.TCPAddr).Port
}

// startProcess runs a program and waits until it listens on port. stop kills it, as does the end of the test.
func startProcess(t *testing.T, port int, name string, arguments ...string) (stop func()) {
	return startCommand(t, port, exec.Command(name, arguments...))
}

func startCommand(t *testing.T, port int, command *exec.Cmd) (stop func()) {
	require.NoError(t, command.Start())
	stop = sync.OnceFunc(func() {
		_ = command.Process.Kill()
		_ = command.Wait() // It reports the kill signal.
	})
	t.Cleanup(stop)
	testutil.WaitUntil(t, command.Path+" listens", func() bool {
		connection, err := net.Dial("tcp", fmt.Sprintf("127.0.0.1:%d", port))
		return err == nil && connection.Close() == nil
	})
	return stop
}
