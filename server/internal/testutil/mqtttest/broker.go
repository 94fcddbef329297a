// Package mqtttest runs Mosquitto on loopback and simulates equipment, for integration tests and benchmarks.
package mqtttest

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"madang/server/internal/app"
	"madang/server/internal/platform/config"
	"madang/server/internal/platform/mqtt"
	"madang/server/internal/testutil"
	"madang/server/internal/testutil/cluster"
)

// "user root" only keeps a process that runs as root from switching to an account without access to the directory.
const configFormat = "listener %s 127.0.0.1\nallow_anonymous true\nset_tcp_nodelay true\nuser root\npersistence true\npersistence_location %s/\n"

// Broker is a Mosquitto process that keeps its sessions and retained messages across a restart.
type Broker struct {
	t       testing.TB
	process *cluster.Process
	clients []*mqtt.Client
}

// StartBroker starts Mosquitto on a free port until the test ends.
func StartBroker(t testing.TB) *Broker {
	program, err := exec.LookPath("mosquitto")
	if err != nil {
		program = "/usr/sbin/mosquitto" // Debian installs it outside the PATH of ordinary users.
	}
	directory := t.TempDir()
	configPath := filepath.Join(directory, "mosquitto.conf")
	return &Broker{t: t, process: cluster.StartProcess(t, func(port string) *exec.Cmd {
		require.NoError(t, os.WriteFile(configPath, fmt.Appendf(nil, configFormat, port, directory), 0o600))
		return exec.Command(program, "-c", configPath)
	})}
}

// GetURL returns the MQTT_URL of the broker.
func (b *Broker) GetURL() string { return "mqtt://" + b.process.Address }

// Start starts the stopped broker and waits until every server has subscribed again.
func (b *Broker) Start() {
	b.process.Start()
	for _, client := range b.clients {
		testutil.WaitUntil(b.t, "the server is subscribed", client.IsReady)
	}
}

// Stop stops the broker and waits until every server has noticed.
func (b *Broker) Stop() {
	b.process.SendSignal(os.Interrupt)
	b.process.WaitForExit()
	for _, client := range b.clients {
		testutil.WaitUntil(b.t, "the server is disconnected", func() bool { return !client.IsReady() })
	}
}

// ConnectServer is the testutil.Option that gives a server the production adapters, with a connection of its own.
func (b *Broker) ConnectServer(_ *config.Config, adapters *app.Adapters) {
	client := mqtt.NewClient(adapters.Clock, adapters.Logger)
	entry, err := app.ConnectEntryAdapters(b.t.Context(), client, mqtt.Settings{URL: b.GetURL()})
	require.NoError(b.t, err)
	adapters.Entry, b.clients = entry, append(b.clients, client)
	testutil.WaitUntil(b.t, "the server is subscribed", client.IsReady)
}
