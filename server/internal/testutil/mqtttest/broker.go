// Package mqtttest runs Mosquitto on loopback and simulates equipment, for integration tests and benchmarks.
package mqtttest

import (
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"madang/server/internal/app"
	"madang/server/internal/platform/config"
	"madang/server/internal/platform/mqtt"
	"madang/server/internal/testutil"
)

// Broker is a Mosquitto process that keeps its sessions and retained messages across a restart.
type Broker struct {
	t          testing.TB
	address    string
	configPath string
	process    *exec.Cmd
	clients    []*mqtt.Client
}

// StartBroker starts Mosquitto on a free port until the test ends.
func StartBroker(t testing.TB) *Broker {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	directory := t.TempDir()
	broker := &Broker{t: t, address: listener.Addr().String(), configPath: filepath.Join(directory, "mosquitto.conf")}
	// "user root" only keeps a process that runs as root from switching to an account without access to the directory.
	settings := fmt.Sprintf("listener %d 127.0.0.1\nallow_anonymous true\nset_tcp_nodelay true\nuser root\npersistence true\npersistence_location %s/\n",
		listener.Addr().(*net.TCPAddr).Port, directory)
	require.NoError(t, os.WriteFile(broker.configPath, []byte(settings), 0o600))
	t.Cleanup(broker.stopProcess)
	broker.Start()
	return broker
}

// Start starts the stopped broker and waits until every server has subscribed again.
func (b *Broker) Start() {
	program, err := exec.LookPath("mosquitto")
	if err != nil {
		program = "/usr/sbin/mosquitto" // Debian installs it outside the PATH of ordinary users.
	}
	b.process = exec.Command(program, "-c", b.configPath)
	require.NoError(b.t, b.process.Start())
	testutil.WaitUntil(b.t, "Mosquitto listens", func() bool {
		connection, err := net.Dial("tcp", b.address)
		return err == nil && connection.Close() == nil
	})
	for _, client := range b.clients {
		testutil.WaitUntil(b.t, "the server is subscribed", client.IsReady)
	}
}

// Stop stops the broker and waits until every server has noticed.
func (b *Broker) Stop() {
	b.stopProcess()
	for _, client := range b.clients {
		testutil.WaitUntil(b.t, "the server is disconnected", func() bool { return !client.IsReady() })
	}
}

// ConnectServer is the testutil.Option that gives a server the production adapters, with a connection of its own.
func (b *Broker) ConnectServer(_ *config.Config, adapters *app.Adapters) {
	client := mqtt.NewClient(adapters.Clock, adapters.Logger)
	entry, err := app.ConnectEntryAdapters(b.t.Context(), client, mqtt.Settings{URL: "mqtt://" + b.address})
	require.NoError(b.t, err)
	adapters.Entry, b.clients = entry, append(b.clients, client)
	testutil.WaitUntil(b.t, "the server is subscribed", client.IsReady)
}

func (b *Broker) stopProcess() {
	if b.process == nil || b.process.Process == nil {
		return
	}
	require.NoError(b.t, b.process.Process.Signal(os.Interrupt))
	require.NoError(b.t, b.process.Wait())
	b.process = nil
}
