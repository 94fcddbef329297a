package moveout

import (
	"time"

	"madang/server/internal/api"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/dates"
)

const maxScheduleDays = 366

func parseMoveOutDate(input *api.MoveOutInput, today time.Time) (time.Time, error) {
	if input.Date == nil {
		return today, nil
	}
	date := input.Date.Time
	if date.Before(today) || date.After(today.AddDate(0, 0, maxScheduleDays)) {
		return date, apperror.Invalid("date", "invalid_move_out_date", "date %s must be from today to %d days ahead", input.Date, maxScheduleDays)
	}
	return date, nil
}

// getEarlierDate treats nil as never.
func getEarlierDate(first, second *time.Time) *time.Time {
	if first == nil || second != nil && second.Before(*first) {
		return second
	}
	return first
}

// getEndTime returns the instant at which access ends for a move-out date, or nil without a date.
func (u lockedUnit) getEndTime(date *time.Time) *time.Time {
	if date == nil {
		return nil
	}
	return new(dates.GetStartOfDay(*date, u.location))
}

func (u lockedUnit) formatAuditSubject(date time.Time) string {
	return u.address + " · " + date.Format(time.DateOnly)
}
