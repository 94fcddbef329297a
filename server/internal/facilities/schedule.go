package facilities

import (
	"fmt"
	"slices"
	"time"

	"madang/server/internal/api"
	"madang/server/internal/facilities/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/dates"
)

const (
	cancellationLeadTime = 2 * time.Hour
	// The reminder leaves an hour in which to cancel.
	reminderLeadTime   = 3 * time.Hour
	attendanceLeadTime = 30 * time.Minute
	maxDaysAhead       = 366

	earliestReminderHour = 8
	eveningReminderHour  = 20
)

func getCancellationDeadline(startTime time.Time) time.Time {
	return startTime.Add(-cancellationLeadTime)
}

// getReminderTime moves a reminder that would arrive at night to the evening before. startTime is in the complex's zone.
func getReminderTime(startTime time.Time) time.Time {
	reminderTime := startTime.Add(-reminderLeadTime)
	if reminderTime.Hour() >= earliestReminderHour {
		return reminderTime
	}
	year, month, day := reminderTime.Date()
	return time.Date(year, month, day-1, eveningReminderHour, 0, 0, 0, startTime.Location())
}

// planSessions expands a weekly series into the sessions that start after now.
func planSessions(input api.SessionSeriesInput, now time.Time, location *time.Location) (db.CreateSessionsParams, error) {
	plan, today := db.CreateSessionsParams{Capacity: input.Capacity}, dates.GetLocalDate(now, location)
	if input.FirstDate.Before(today) {
		return plan, apperror.Invalid("firstDate", "session_date_out_of_range", "firstDate %s is in the past", input.FirstDate)
	}
	if input.LastDate.Before(input.FirstDate.Time) || input.LastDate.After(today.AddDate(0, 0, maxDaysAhead)) {
		return plan, apperror.Invalid("lastDate", "session_date_out_of_range",
			"lastDate %s must be between firstDate and %d days from today", input.LastDate, maxDaysAhead)
	}
	clockTime, err := time.Parse("15:04", input.StartTime)
	if err != nil {
		return plan, fmt.Errorf("parse startTime %q: %w", input.StartTime, err)
	}
	for date := input.FirstDate.Time; !date.After(input.LastDate.Time); date = date.AddDate(0, 0, 1) {
		startTime := time.Date(date.Year(), date.Month(), date.Day(), clockTime.Hour(), clockTime.Minute(), 0, 0, location)
		if !slices.Contains(input.Weekdays, int(date.Weekday())) || !startTime.After(now) {
			continue
		}
		plan.LocalDates = append(plan.LocalDates, date)
		plan.StartTimes = append(plan.StartTimes, startTime)
		plan.EndTimes = append(plan.EndTimes, startTime.Add(time.Duration(input.DurationMinutes)*time.Minute))
		plan.ReminderTimes = append(plan.ReminderTimes, getReminderTime(startTime))
	}
	if len(plan.StartTimes) == 0 {
		return plan, apperror.Invalid("weekdays", "no_sessions_in_range", "no future date from firstDate to lastDate falls on weekdays %v", input.Weekdays)
	}
	return plan, nil
}
