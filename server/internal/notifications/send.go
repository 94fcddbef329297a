// Package notifications delivers messages to members: an inbox row each, a live event and a push.
package notifications

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/backend"
	"madang/server/internal/notifications/db"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/dates"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

const (
	liveTopic    = "notifications"
	pushTaskName = "notification:push"
	// Advertising is not delivered from 21:00 to 08:00.
	quietStartHour = 21
	quietEndHour   = 8
)

// Category is the setting that controls a message.
type Category string

// The categories. Benefits reach only members who opted in, are labelled as advertising and wait for daytime.
const (
	Notices   Category = "notices"
	Events    Category = "events"
	Household Category = "household"
	Community Category = "community"
	Benefits  Category = "benefits"
)

// Text is a user-facing string in both languages.
type Text struct{ Korean, English string }

// NewVerbatimText returns text that is not translated, such as a title that a user wrote.
func NewVerbatimText(text string) Text { return Text{Korean: text, English: text} }

// Message is the content of a notification.
type Message struct {
	Category Category
	Title    Text
	Body     Text
	// Link is the app route of the subject. Its first segment selects the shortcut that shows the badge.
	Link     string
	AudioURL *string
	// DeduplicationKey makes Send idempotent within the complex, and identifies the message for WithdrawByKey.
	DeduplicationKey *string
	// ManualPush leaves the push to the sender, who calls Handler.PushNotification and sees its error.
	ManualPush bool
}

// SelectBenefitRecipients returns the audience of advertising. Send narrows it to those who opted in.
func SelectBenefitRecipients(complexID uuid.UUID) principal.Audience {
	return principal.Audience{ComplexID: complexID, Access: []principal.Access{principal.Incoming, principal.Resident}}
}

// Send writes the inbox rows of audience in tx. The live event and the push follow the commit.
// An empty filter in audience selects everyone, so skip the call when a computed recipient list is empty.
func Send(ctx context.Context, tx pgx.Tx, services backend.Services, audience principal.Audience, message Message) error {
	_, err := SendAndGetID(ctx, tx, services, audience, message)
	return err
}

// SendAndGetID is Send for a caller that needs the notification id. A duplicate returns the existing id.
func SendAndGetID(ctx context.Context, tx pgx.Tx, services backend.Services, audience principal.Audience, message Message) (uuid.UUID, error) {
	queries, now := db.New(tx), services.Clock.Now()
	params := buildNotification(audience, message, now)
	if message.Category == Benefits {
		if err := applyAdvertisingRules(ctx, queries, &params); err != nil {
			return uuid.Nil, err
		}
	}
	id, err := queries.CreateNotification(ctx, params)
	if postgres.IsNoRows(err) {
		return queries.GetNotificationID(ctx, db.GetNotificationIDParams{ComplexID: audience.ComplexID, DeduplicationKey: *message.DeduplicationKey})
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("create notification for %s: %w", message.Link, err)
	}
	err = queries.CreateInboxItems(ctx, db.CreateInboxItemsParams{
		NotificationID: id, DeliveredAt: params.DeliveredAt, Now: now, ComplexID: audience.ComplexID,
		Access:  convert.Slice(audience.GetAccess(), func(access principal.Access) string { return string(access) }),
		UserIds: toFilter(audience.UserIDs), HouseholdIds: toFilter(audience.HouseholdIDs), Buildings: toFilter(audience.Buildings),
		ExcludedUserID: audience.ExcludedUserID, RequiresOptIn: message.Category == Benefits,
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create inbox items for %s: %w", message.Link, err)
	}
	services.PublishAfterCommit(tx, audience, liveTopic)
	if !message.ManualPush {
		services.EnqueueAfterCommit(ctx, tx, pushTaskName, id)
	}
	return id, nil
}

func buildNotification(audience principal.Audience, message Message, now time.Time) db.CreateNotificationParams {
	params := db.CreateNotificationParams{
		ComplexID: audience.ComplexID, DeduplicationKey: message.DeduplicationKey, Category: string(message.Category),
		TitleKo: message.Title.Korean, TitleEn: message.Title.English, BodyKo: message.Body.Korean, BodyEn: message.Body.English,
		Link: message.Link, AudioURL: message.AudioURL, PushStatus: "pending", DeliveredAt: now,
	}
	if len(audience.UserIDs) == 0 && len(audience.HouseholdIDs) == 0 {
		params.Buildings = append([]string{}, audience.Buildings...)
	}
	if message.ManualPush {
		params.PushStatus = "manual"
	}
	return params
}

func applyAdvertisingRules(ctx context.Context, queries *db.Queries, params *db.CreateNotificationParams) error {
	location, err := loadComplexLocation(ctx, queries, params.ComplexID)
	if err != nil {
		return err
	}
	params.TitleKo, params.TitleEn = "(광고) "+params.TitleKo, "(광고) "+params.TitleEn
	params.DeliveredAt = getAdvertisingTime(params.DeliveredAt, location)
	return nil
}

func loadComplexLocation(ctx context.Context, queries *db.Queries, complexID uuid.UUID) (*time.Location, error) {
	timezone, err := queries.GetTimezone(ctx, complexID)
	if err != nil {
		return nil, fmt.Errorf("query time zone of complex %s: %w", complexID, err)
	}
	return dates.LoadLocation(timezone)
}

// getAdvertisingTime returns the first instant from now on that is outside the quiet hours.
func getAdvertisingTime(now time.Time, location *time.Location) time.Time {
	local := now.In(location)
	morning := time.Date(local.Year(), local.Month(), local.Day(), quietEndHour, 0, 0, 0, location)
	switch {
	case local.Hour() >= quietStartHour:
		return morning.AddDate(0, 0, 1)
	case local.Hour() < quietEndHour:
		return morning
	default:
		return now
	}
}

// toFilter returns nil, which is SQL NULL, for an empty list.
func toFilter[Value any](values []Value) []Value {
	if len(values) == 0 {
		return nil
	}
	return values
}
