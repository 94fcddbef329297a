package panel

import (
	"bytes"
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"net/url"

	"github.com/google/uuid"

	"madang/server/dev/seed"
	"madang/server/internal/api"
)

// addCallControls rings a household from the demo intercom, without media. The preview's /intercom.html has the camera.
func (p *Panel) addCallControls() {
	p.Actions["intercom-call"] = Action{
		Fields: map[string]string{"building": "101", "number": "1203"},
		Run: func(ctx context.Context, values url.Values) error {
			body, err := json.Marshal(api.CallInput{ID: uuid.New(), Video: true, Building: new(values.Get("building")), Number: new(values.Get("number"))})
			if err != nil {
				return err
			}
			request := httptest.NewRequestWithContext(ctx, http.MethodPost, "/calls", bytes.NewReader(body))
			request.Header = http.Header{"Content-Type": {"application/json"}, "Authorization": {"Bearer " + seed.IntercomSecret}}
			return p.demo.SendRequest(request, nil)
		},
	}
}
