// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/platform/apperror"
)

const defaultLimit = 20

// Key is the sort key of a row. A query uses the fields that it orders by.
type Key struct {
	Flag bool      `json:"f,omitzero"`
	Text string    `json:"s,omitzero"`
	Time time.Time `json:"t,omitzero"`
	ID   uuid.UUID `json:"i"`
}

// Start keys of the first page. They sort beyond every row, so one indexed row comparison serves all pages.
var (
	Descending = Key{Flag: true, Time: time.Date(9999, 1, 1, 0, 0, 0, 0, time.UTC), ID: uuid.Max}
	Ascending  = Key{}
)

// Page is a parsed page request.
type Page struct {
	// After is the exclusive bound of the page.
	After Key
	// FetchCount is the SQL LIMIT: one row more than the page, which shows whether another page follows.
	FetchCount int
}

// Parse reads the limit and cursor parameters. start is Descending or Ascending.
func Parse(limit *int, cursor *string, start Key) (Page, error) {
	page := Page{After: start, FetchCount: defaultLimit + 1}
	if limit != nil {
		page.FetchCount = *limit + 1
	}
	if cursor == nil {
		return page, nil
	}
	page.After = Key{}
	content, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(content, &page.After) != nil {
		return Page{}, apperror.Invalid("cursor", "invalid_cursor", "cursor is not a nextCursor value")
	}
	return page, nil
}

// Trim drops the extra row and returns the cursor of the next page, or nil on the last page.
func Trim[Row any](page Page, rows []Row, getKey func(Row) Key) ([]Row, *string) {
	if len(rows) < page.FetchCount {
		return rows, nil
	}
	rows = rows[:page.FetchCount-1]
	content, _ := json.Marshal(getKey(rows[len(rows)-1])) // Key has no field that can fail to encode.
	return rows, new(base64.RawURLEncoding.EncodeToString(content))
}
