//go:build integration

package integration

import (
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"madang/server/internal/api"
	"madang/server/internal/testutil"
	"madang/server/internal/testutil/cluster"
)

// startProxy runs the Caddyfile of docs/operations.md in front of both replicas, on loopback and without TLS.
func startProxy(t *testing.T) (replicaPair, *testutil.Server) {
	pair := startReplicaPair(t, "TRUSTED_PROXIES=127.0.0.1", "SHUTDOWN_DELAY=5s")
	page, err := os.ReadFile("../../docs/operations.md")
	require.NoError(t, err)
	example := regexp.MustCompile("(?s)```caddyfile\n(.*?)```").FindSubmatch(page)
	require.NotNil(t, example, "docs/operations.md has no caddyfile block")
	directory := t.TempDir()
	proxy := cluster.StartProcess(t, func(port string) *exec.Cmd {
		replacer := strings.NewReplacer("api.example.com", "http://:"+port, "127.0.0.1:8080", pair.first.Address, "127.0.0.1:8081", pair.second.Address)
		caddyfile := "{\nadmin off\nauto_https off\ndefault_bind 127.0.0.1\n}\n" + replacer.Replace(string(example[1]))
		require.NoError(t, os.WriteFile(filepath.Join(directory, "Caddyfile"), []byte(caddyfile), 0o600))
		command := exec.Command("caddy", "run")
		command.Dir, command.Env = directory, []string{"HOME=" + directory}
		return command
	})
	return pair, pair.WithURL("http://" + proxy.Address)
}

func TestProxyPassesLiveEvents(t *testing.T) {
	t.Parallel()
	pair, proxy := startProxy(t)
	socket := pair.resident.ConnectTo(proxy).OpenSocket()

	pair.manager.ConnectTo(proxy).Post("/notices", api.NoticeInput{Title: "단수", Body: "내용"}).RequireSuccess()

	assert.Equal(t, "notices", socket.WaitForEvent("notices").Topic)
}

func TestProxyPassesTheLargestUpload(t *testing.T) {
	t.Parallel()
	pair, proxy := startProxy(t)
	resident := pair.resident.ConnectTo(proxy)
	content := slices.Concat([]byte("%PDF-1.4\n%%EOF"), make([]byte, 10<<20))[:10<<20]

	uploaded := testutil.Decode[api.UploadedMedia](resident.Upload("/media", "file.pdf", content, nil))

	assert.True(t, slices.Equal(content, resident.Get(uploaded.URL).Body), "the download equals the upload")
}

func TestProxyFailsNoWriteWhileAReplicaShutsDown(t *testing.T) {
	t.Parallel()
	pair, proxy := startProxy(t)
	postNotice := func() {
		pair.manager.ConnectTo(proxy).Post("/notices", api.NoticeInput{Title: "단수", Body: "내용"}).RequireSuccess()
	}

	pair.first.SendSignal(syscall.SIGTERM)

	testutil.WaitUntil(t, "the replica has stopped listening", func() bool {
		postNotice()
		return !pair.first.IsListening()
	})
	for range 10 {
		postNotice()
	}
}

func TestLoginLimitBehindProxyCountsEachClientAddress(t *testing.T) {
	t.Parallel()
	pair, proxy := startProxy(t)

	for index, clientAddress := range []string{"127.0.0.2", "127.0.0.2", "127.0.0.3"} {
		body := strings.NewReader(`{"email":"nobody@example.test","password":"incorrect"}`)
		request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, proxy.URL+"/auth/login", body)
		require.NoError(t, err)
		request.Header = http.Header{"Content-Type": {"application/json"}, "X-Forwarded-For": {fmt.Sprintf("192.0.2.%d", index)}}
		dialer := net.Dialer{LocalAddr: &net.TCPAddr{IP: net.ParseIP(clientAddress)}}
		response, err := (&http.Transport{DialContext: dialer.DialContext, DisableKeepAlives: true}).RoundTrip(request)
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
	}

	assert.Equal(t, 2, pair.countRows(`rate_limits WHERE key LIKE 'auth_address:%'`))
}
