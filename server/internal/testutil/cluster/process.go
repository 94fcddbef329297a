// Package cluster runs the production binary and Redis as processes on loopback, for fault tests and benchmarks.
package cluster

import (
	"net"
	"os/exec"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"madang/server/internal/testutil"
)

// Process is a program that listens on Address. It can be killed and started again.
type Process struct {
	Address      string
	t            testing.TB
	buildCommand func(port string) *exec.Cmd
	command      *exec.Cmd
}

// StartRedis starts a Redis that keeps nothing across a restart.
func StartRedis(t testing.TB) *Process {
	return startProcess(t, func(port string) *exec.Cmd {
		return exec.Command("redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "", "--appendonly", "no")
	})
}

// Start runs the program and waits until it listens.
func (p *Process) Start() {
	_, port, err := net.SplitHostPort(p.Address)
	require.NoError(p.t, err)
	p.command = p.buildCommand(port)
	require.NoError(p.t, p.command.Start())
	testutil.WaitUntil(p.t, p.command.Path+" listens", func() bool {
		connection, err := net.Dial("tcp", p.Address)
		return err == nil && connection.Close() == nil
	})
}

// Kill ends the program with SIGKILL.
func (p *Process) Kill() {
	if p.command != nil && p.command.Process != nil {
		_ = p.command.Process.Kill()
		_ = p.command.Wait() // It reports the signal.
		p.command = nil
	}
}

func startProcess(t testing.TB, buildCommand func(port string) *exec.Cmd) *Process {
	process := &Process{Address: findFreeAddress(t), t: t, buildCommand: buildCommand}
	t.Cleanup(process.Kill)
	process.Start()
	return process
}

func findFreeAddress(t testing.TB) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return "127.0.0.1:" + strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}
