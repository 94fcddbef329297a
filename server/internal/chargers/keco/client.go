// Package keco reads the national charger feed of the Korea Environment Corporation.
package keco

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"regexp"
	"strconv"
	"time"

	"madang/server/internal/chargers"
)

const (
	requestTimeout   = 90 * time.Second
	maxResponseBytes = 32 << 20
	maxPageCount     = 50
	successCode      = "00"
	quotaCode        = "22"
)

// gatewayCodePattern matches the gateway's error envelope in both its JSON and its XML form.
var gatewayCodePattern = regexp.MustCompile(`returnReasonCode\W+(\d+)`)

// Settings are the operator's environment variables.
type Settings struct {
	URL        string `env:"CHARGER_FEED_URL"`
	ServiceKey string `env:"CHARGER_FEED_KEY"`
	PageSize   int    `env:"CHARGER_FEED_PAGE_SIZE" envDefault:"9999"`
}

// Client implements chargers.ChargerFeed.
type Client struct {
	settings   Settings
	baseURL    *url.URL
	httpClient *http.Client
}

type page struct {
	ResultCode string `json:"resultCode"`
	TotalCount int    `json:"totalCount"`
	Items      struct {
		Rows []row `json:"item"`
	} `json:"items"`
}

// NewClient validates settings. It sends no request.
func NewClient(settings Settings) (*Client, error) {
	baseURL, err := url.Parse(settings.URL)
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "https" && baseURL.Scheme != "http") {
		return nil, errors.New("CHARGER_FEED_URL is not an http:// or https:// URL")
	}
	if settings.ServiceKey == "" {
		return nil, errors.New("CHARGER_FEED_KEY is required with CHARGER_FEED_URL")
	}
	if settings.PageSize < 10 || settings.PageSize > 9999 {
		return nil, fmt.Errorf("CHARGER_FEED_PAGE_SIZE is %d, expected 10 to 9999", settings.PageSize)
	}
	// A redirect would send the key to another host in the Referer header.
	refuseRedirect := func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	return &Client{settings: settings, baseURL: baseURL, httpClient: &http.Client{Timeout: requestTimeout, CheckRedirect: refuseRedirect}}, nil
}

// FetchChargers omits deleted chargers and those without an identifier or coordinates.
func (c *Client) FetchChargers(ctx context.Context, districtCode string) ([]chargers.Charger, error) {
	rows, err := c.fetchRows(ctx, "getChargerInfo", url.Values{"zscode": {districtCode}})
	var fetched []chargers.Charger
	for _, row := range rows {
		if charger, isUsable := toCharger(row); isUsable {
			fetched = append(fetched, charger)
		}
	}
	return fetched, err
}

// FetchStatusChanges requests the longest period that the feed allows.
func (c *Client) FetchStatusChanges(ctx context.Context, districtCode string) ([]chargers.StatusChange, error) {
	rows, err := c.fetchRows(ctx, "getChargerStatus", url.Values{"zscode": {districtCode}, "period": {"10"}})
	var changes []chargers.StatusChange
	for _, row := range rows {
		changes = append(changes, chargers.StatusChange{StationID: row.StationID, ChargerID: row.ChargerID, Status: parseStatus(row.Status)})
	}
	return changes, err
}

// fetchRows trusts the totalCount of the latest page, since the count changes between pages.
func (c *Client) fetchRows(ctx context.Context, operation string, query url.Values) ([]row, error) {
	query.Set("serviceKey", c.settings.ServiceKey)
	query.Set("dataType", "JSON")
	query.Set("numOfRows", strconv.Itoa(c.settings.PageSize))
	var rows []row
	for pageNumber := 1; pageNumber <= maxPageCount; pageNumber++ {
		query.Set("pageNo", strconv.Itoa(pageNumber))
		current, err := c.fetchPage(ctx, operation, query)
		if err != nil {
			return nil, fmt.Errorf("%s page %d: %w", operation, pageNumber, err)
		}
		rows = append(rows, current.Items.Rows...)
		if len(rows) >= current.TotalCount {
			return rows, nil
		}
		if len(current.Items.Rows) == 0 {
			return nil, fmt.Errorf("%s page %d is empty after %d of %d rows", operation, pageNumber, len(rows), current.TotalCount)
		}
	}
	return nil, fmt.Errorf("%s has more than %d pages of %d rows", operation, maxPageCount, c.settings.PageSize)
}

func (c *Client) fetchPage(ctx context.Context, operation string, query url.Values) (page, error) {
	address := c.baseURL.JoinPath(operation)
	address.RawQuery = query.Encode()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, address.String(), nil)
	if err != nil {
		return page{}, removeURL(err)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return page{}, removeURL(err)
	}
	defer response.Body.Close()
	body, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxResponseBytes))
	if err != nil {
		return page{}, fmt.Errorf("read response: %w", err)
	}
	return parsePage(response.StatusCode, body)
}

func parsePage(status int, body []byte) (page, error) {
	var parsed page
	decodeErr := json.Unmarshal(body, &parsed)
	if status == http.StatusOK && decodeErr == nil && parsed.ResultCode == successCode {
		return parsed, nil
	}
	code := parsed.ResultCode
	if match := gatewayCodePattern.FindSubmatch(body); match != nil {
		code = string(match[1])
	}
	if code == quotaCode {
		return page{}, chargers.ErrQuotaExceeded
	}
	return page{}, errors.Join(fmt.Errorf("the feed answered HTTP %d with result code %q", status, code), decodeErr)
}

// removeURL unwraps a url.Error, whose message contains the service key.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
