package parking

import (
	"slices"
	"time"

	"madang/server/internal/api"
	"madang/server/internal/parking/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/dates"
)

const (
	maxAdvanceMonths = 3
	maxRepeatMonths  = 3
)

// getLastDate validates the schedule of input and returns the last date on which the pass is valid.
func getLastDate(input api.VisitorPassInput) (time.Time, error) {
	visitDate := input.VisitDate.Time
	if (input.Nights == nil) == (input.Repeat == nil) {
		return time.Time{}, apperror.Invalid("nights", "invalid_request", "exactly one of nights and repeat is required")
	}
	if input.Nights != nil {
		return visitDate.AddDate(0, 0, *input.Nights), nil
	}
	until := input.Repeat.Until.Time
	if until.After(visitDate.AddDate(0, maxRepeatMonths, 0)) {
		return time.Time{}, apperror.Invalid("repeat.until", "repeat_too_long", "repeat.until is more than %d months after visitDate", maxRepeatMonths)
	}
	for date := until; !date.Before(visitDate); date = date.AddDate(0, 0, -1) {
		if slices.Contains(input.Repeat.Weekdays, int(date.Weekday())) {
			return date, nil
		}
	}
	return time.Time{}, apperror.Invalid("repeat.until", "repeat_without_days", "no date from visitDate to repeat.until is one of repeat.weekdays")
}

func checkVisitDate(visitDate, today time.Time) error {
	if visitDate.Before(today) || visitDate.After(today.AddDate(0, maxAdvanceMonths, 0)) {
		return apperror.Invalid("visitDate", "visit_date_out_of_range", "visitDate %s is not within %d months from %s",
			visitDate.Format(time.DateOnly), maxAdvanceMonths, today.Format(time.DateOnly))
	}
	return nil
}

// deriveVisit returns the state of the pass's latest visit. events are those of its plate in time order.
func deriveVisit(pass db.VisitorPass, events []db.ListPassEventsRow, location *time.Location) db.UpdateVisitParams {
	visit := db.UpdateVisitParams{ID: pass.ID}
	for _, event := range events {
		isEntry := event.Direction == string(api.GateDirectionEntry)
		visit.AwaitsExit = event.IsValid && isEntry
		if !event.IsValid {
			continue
		}
		dueAt := getDueTime(pass, event.OccurredAt, location)
		if isEntry {
			visit.EntryAt, visit.ExitAt = &event.OccurredAt, nil
		} else {
			visit.ExitAt = &event.OccurredAt
			// An entry on an earlier day of a repeating pass belongs to another visit.
			if visit.DueAt != nil && !visit.DueAt.Equal(dueAt) {
				visit.EntryAt = nil
			}
		}
		visit.DueAt = &dueAt
	}
	return visit
}

// getDueTime returns the end of the validity that contains instant. A repeating pass is valid for single days.
func getDueTime(pass db.VisitorPass, instant time.Time, location *time.Location) time.Time {
	endOfDay := getEndOfDay(dates.GetLocalDate(instant, location), location)
	if pass.RepeatUntil != nil && endOfDay.Before(pass.EndsAt) {
		return endOfDay
	}
	return pass.EndsAt
}

// getCancellationTime returns when a cancelled pass would end: now, or after a visit that has begun.
func getCancellationTime(pass db.VisitorPass, now time.Time) time.Time {
	if pass.DueAt != nil && pass.DueAt.After(now) {
		return *pass.DueAt
	}
	return now
}

func getEndOfDay(date time.Time, location *time.Location) time.Time {
	return dates.GetStartOfDay(date.AddDate(0, 0, 1), location)
}

// getDateBefore returns the date of the last instant before the exclusive bound endsAt.
func getDateBefore(endsAt time.Time, location *time.Location) time.Time {
	return dates.GetLocalDate(endsAt.Add(-time.Nanosecond), location)
}

func getFirstOfMonth(date time.Time) time.Time { return date.AddDate(0, 0, 1-date.Day()) }
