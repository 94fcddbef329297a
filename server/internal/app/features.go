package app

import (
	"madang/server/internal/auth"
	"madang/server/internal/backend"
	"madang/server/internal/health"
	"madang/server/internal/home"
	"madang/server/internal/platform/ratelimit"
)

// Aliases give the embedded handlers distinct field names.
type (
	authHandler   = auth.Handler
	healthHandler = health.Handler
	homeHandler   = home.Handler
)

// handlers implements the whole contract. Each wire_*.go file builds one group and registers its tasks and hooks.
type handlers struct {
	authHandler
	healthHandler
	homeHandler
	notificationHandlers
	announcementHandlers
	officeHandlers
	feeHandlers
	entryHandlers
	parkingHandlers
	bookingHandlers
	voteHandlers
	communityHandlers
	callHandlers
	neighbourhoodHandlers
}

func wireFeatures(services backend.Services, adapters Adapters) (*handlers, error) {
	accounts, err := auth.NewHandler(services, adapters.Mailer)
	if err != nil {
		return nil, err
	}
	services.Hooks.Retention = append(services.Hooks.Retention, auth.DeleteExpired, ratelimit.DeleteExpired)

	features := &handlers{authHandler: accounts, healthHandler: health.Handler{Services: services}}
	features.wireNotifications(services, adapters)
	features.wireAnnouncements(services, adapters)
	features.wireOffice(services, adapters)
	features.wireFees(services, adapters)
	features.wireEntry(services, adapters)
	features.wireParking(services, adapters)
	features.wireBookings(services, adapters)
	features.wireVotes(services, adapters)
	features.wireCommunity(services, adapters)
	features.wireCalls(services, adapters)
	features.wireNeighbourhood(services, adapters)
	features.homeHandler = home.Handler{
		Services: services, Notices: features.noticesHandler, Doors: features.doorsHandler, Notifications: features.notificationsHandler,
		Fees: features.feesHandler,
	}
	return features, nil
}
