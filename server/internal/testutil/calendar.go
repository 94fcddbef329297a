package testutil

import (
	"madang/server/internal/api"
	"madang/server/internal/platform/convert"
)

// ListCalendarLinks returns the date and link of each of the user's calendar entries in March 2027, such as "2027-03-20 /parcels".
func (c *Client) ListCalendarLinks() []string {
	entries := Decode[api.CalendarEntryList](c.Get("/calendar?month=2027-03&allKinds=true")).Items
	return convert.Slice(entries, func(entry api.CalendarEntry) string {
		return entry.Date.String() + " " + convert.ValueOrZero(entry.Link)
	})
}
