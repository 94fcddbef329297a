package cluster

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"madang/server/internal/testutil"
)

// buildBinary links the production server once. The path is stable, so Go skips the work when nothing has changed.
var buildBinary = sync.OnceValues(func() (string, error) {
	moduleFile, err := exec.Command("go", "env", "GOMOD").Output()
	if err != nil {
		return "", err
	}
	path := filepath.Join(filepath.Dir(strings.TrimSpace(string(moduleFile))), "..", "output", "madang")
	command := exec.Command("go", "build", "-o", path, "madang/server/cmd/madang")
	command.Stderr = os.Stderr
	return path, command.Run()
})

// Cluster is a set of production replicas on the database of a test server, whose factories create the users.
type Cluster struct {
	*testutil.Server
	Redis       *Process
	t           testing.TB
	binaryPath  string
	environment []string
}

// Replica is one production process.
type Replica struct {
	*Process
	view           *testutil.Server
	metricsAddress string
}

// New starts Redis and moves the server's clock to the real time, which the replicas use. settings are NAME=value pairs.
func New(t testing.TB, server *testutil.Server, settings ...string) *Cluster {
	binaryPath, err := buildBinary()
	require.NoError(t, err)
	server.SetTime(time.Now())
	cluster := &Cluster{Server: server, Redis: StartRedis(t), t: t, binaryPath: binaryPath}
	config := server.Services.Config
	cluster.environment = append([]string{
		"PATH=" + os.Getenv("PATH"), "DATABASE_URL=" + config.DatabaseURL, "DATABASE_POOL_SIZE=6", "TOKEN_SECRET=" + config.TokenSecret,
		"REDIS_URL=redis://" + cluster.Redis.Address, "MEDIA_DIRECTORY=" + t.TempDir(), "PASSWORD_COST=4", "SHUTDOWN_DELAY=0s",
		"SMTP_HOST=127.0.0.1", "SMTP_PORT=1", "MAIL_FROM=madang@example.test", "SUPPORT_EMAIL=support@example.test",
	}, settings...)
	for _, variable := range os.Environ() {
		if strings.HasPrefix(variable, "PG") {
			cluster.environment = append(cluster.environment, variable)
		}
	}
	return cluster
}

// StartReplica starts `madang serve`.
func (c *Cluster) StartReplica() *Replica { return c.startReplica(c.binaryPath, "serve") }

// StartReplicaWithMemoryLimit starts a replica whose allocations Linux refuses past limitBytes, which crashes it.
// It has the GOMEMLIMIT that docs/operations.md advises.
func (c *Cluster) StartReplicaWithMemoryLimit(limitBytes int) *Replica {
	// Thread stacks count against the limit, so they are small, and their number does not depend on the host.
	script := fmt.Sprintf(`ulimit -d %d && ulimit -s 1024 && GOMAXPROCS=4 GOMEMLIMIT=%d exec "$0" serve`, limitBytes>>10, limitBytes/2)
	return c.startReplica("sh", "-c", script, c.binaryPath)
}

func (c *Cluster) startReplica(program string, arguments ...string) *Replica {
	metricsAddress := findFreeAddress(c.t)
	process := StartProcess(c.t, func(port string) *exec.Cmd {
		command := exec.Command(program, arguments...)
		command.Env = append([]string{"PORT=" + port, "METRICS_ADDRESS=" + metricsAddress}, c.environment...)
		command.Stderr = os.Stderr
		return command
	})
	replica := &Replica{Process: process, view: c.WithURL("http://" + process.Address), metricsAddress: metricsAddress}
	replica.view.NewAnonymousClient().Get("/readyz").RequireSuccess()
	return replica
}

// Connect returns client's user as a client of this replica.
func (r *Replica) Connect(client *testutil.Client) *testutil.Client { return client.ConnectTo(r.view) }

// TrySend returns the status of a JSON request, or 0 when the connection fails.
func (r *Replica) TrySend(client *testutil.Client, method, path string, body any) int {
	var content bytes.Buffer
	if body != nil {
		require.NoError(r.t, json.NewEncoder(&content).Encode(body))
	}
	request, err := http.NewRequestWithContext(r.t.Context(), method, r.view.URL+path, &content)
	require.NoError(r.t, err)
	request.Header = http.Header{"Authorization": {"Bearer " + client.GetToken()}, "Content-Type": {"application/json"}}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0
	}
	defer response.Body.Close()
	return response.StatusCode
}

// ReadMetric returns the value of a metric without labels.
func (r *Replica) ReadMetric(name string) float64 {
	response, err := http.Get("http://" + r.metricsAddress + "/metrics")
	require.NoError(r.t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(r.t, err)
	match := regexp.MustCompile(`(?m)^` + name + ` (.+)$`).FindSubmatch(content)
	require.NotNil(r.t, match, "metric %s is missing", name)
	value, err := strconv.ParseFloat(string(match[1]), 64)
	require.NoError(r.t, err)
	return value
}
