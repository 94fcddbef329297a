// Package cluster runs the production binary and its services as processes on loopback, for fault tests and benchmarks.
package cluster

import (
	"math/rand/v2"
	"net"
	"os"
	"os/exec"
	"strconv"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"madang/server/internal/testutil"
)

// The ports lie below the ephemeral range of Linux and macOS.
const firstPort, portCount = 20_000, 12_000

var (
	// portOffset keeps test processes that run at the same time apart.
	portOffset    = rand.IntN(portCount)
	usedPortCount atomic.Int32
)

// Process is a program that listens on Address. It can be stopped and started again.
type Process struct {
	Address      string
	t            testing.TB
	buildCommand func(port string) *exec.Cmd
	command      *exec.Cmd
}

// StartProcess runs the command on a free port until the test ends.
func StartProcess(t testing.TB, buildCommand func(port string) *exec.Cmd) *Process {
	process := &Process{Address: findFreeAddress(t), t: t, buildCommand: buildCommand}
	t.Cleanup(process.Kill)
	process.Start()
	return process
}

// StartRedis starts a Redis that keeps nothing across a restart.
func StartRedis(t testing.TB) *Process {
	return StartProcess(t, func(port string) *exec.Cmd {
		return exec.Command("redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "", "--appendonly", "no")
	})
}

// Start runs the program and waits until it listens.
func (p *Process) Start() {
	_, port, err := net.SplitHostPort(p.Address)
	require.NoError(p.t, err)
	p.command = p.buildCommand(port)
	require.NoError(p.t, p.command.Start())
	testutil.WaitUntil(p.t, p.command.Path+" listens", p.IsListening)
}

// IsListening reports whether Address accepts connections.
func (p *Process) IsListening() bool {
	connection, err := net.Dial("tcp", p.Address)
	return err == nil && connection.Close() == nil
}

// SendSignal returns without waiting for the effect of signal.
func (p *Process) SendSignal(signal os.Signal) {
	require.NoError(p.t, p.command.Process.Signal(signal))
}

// WaitForExit requires the program to exit with status 0.
func (p *Process) WaitForExit() {
	require.NoError(p.t, p.command.Wait())
	p.command = nil
}

// Kill ends the program with SIGKILL.
func (p *Process) Kill() {
	if p.command != nil && p.command.Process != nil {
		_ = p.command.Process.Kill()
		_ = p.command.Wait() // It reports the signal.
		p.command = nil
	}
}

// findFreeAddress never returns a port twice, nor one that the kernel could give to a connection before the program listens.
func findFreeAddress(t testing.TB) string {
	for range portCount {
		port := firstPort + (portOffset+int(usedPortCount.Add(1)))%portCount
		if listener, err := net.Listen("tcp", "127.0.0.1:"+strconv.Itoa(port)); err == nil {
			require.NoError(t, listener.Close())
			return listener.Addr().String()
		}
	}
	require.FailNow(t, "no free port", "ports %d to %d are in use", firstPort, firstPort+portCount-1)
	return ""
}
