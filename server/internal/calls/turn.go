package calls

import (
	"crypto/hmac"
	"crypto/sha1" //nolint:gosec // coturn's use-auth-secret scheme is HMAC-SHA1.
	"encoding/base64"
	"fmt"
	"time"

	"madang/server/internal/api"
)

// A relayed call must refresh its allocation, so the credential has to outlast the longest call.
const turnCredentialLifetime = 4 * time.Hour

// TURN is the operator's coturn server with use-auth-secret. Without URLs, the parties need a direct route.
type TURN struct {
	URLs   []string `env:"TURN_URLS"`
	Secret string   `env:"TURN_SECRET"`
}

// BuildICEServers returns the RTCIceServer list of subject, valid from now.
func (t TURN) BuildICEServers(subject string, now time.Time) []api.CallIceServer {
	if len(t.URLs) == 0 {
		return []api.CallIceServer{}
	}
	username := fmt.Sprintf("%d:%s", now.Add(turnCredentialLifetime).Unix(), subject)
	mac := hmac.New(sha1.New, []byte(t.Secret))
	mac.Write([]byte(username))
	return []api.CallIceServer{{Urls: t.URLs, Username: username, Credential: base64.StdEncoding.EncodeToString(mac.Sum(nil))}}
}
