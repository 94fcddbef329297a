// Package dates converts between instants and calendar dates.
// A date is a time.Time at midnight UTC, which is how pgx and the API models represent it.
package dates

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The host may have no time zone database.

	"github.com/oapi-codegen/runtime/types"
)

// MonthLayout is the layout of the contract's Month schema.
const MonthLayout = "2006-01"

var locations sync.Map

// LoadLocation is time.LoadLocation with a cache. It returns one pointer per zone, so that principals compare equal.
func LoadLocation(timezone string) (*time.Location, error) {
	if cached, ok := locations.Load(timezone); ok {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(timezone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", timezone, err)
	}
	cached, _ := locations.LoadOrStore(timezone, location)
	return cached.(*time.Location), nil
}

// GetLocalDate returns the date of instant in location.
func GetLocalDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetStartOfDay returns the instant at which date begins in location.
func GetStartOfDay(date time.Time, location *time.Location) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, location)
}

// ParseMonth returns the first day of a YYYY-MM month.
func ParseMonth(month string) (time.Time, error) {
	firstDay, err := time.Parse(MonthLayout, month)
	if err != nil {
		return time.Time{}, fmt.Errorf("parse month %q: %w", month, err)
	}
	return firstDay, nil
}

// ToAPI converts an optional database date.
func ToAPI(date *time.Time) *types.Date {
	if date == nil {
		return nil
	}
	return &types.Date{Time: *date}
}

// FromAPI converts an optional API date.
func FromAPI(date *types.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}
