package app

import (
	"madang/server/internal/backend"
	"madang/server/internal/chargers"
	"madang/server/internal/contacts"
	"madang/server/internal/deals"
	"madang/server/internal/documents"
	"madang/server/internal/fireinspections"
	"madang/server/internal/parcels"
	"madang/server/internal/places"
)

// ChargerAdapters holds the charger feed, which is nil when the operator has configured none.
type ChargerAdapters struct {
	Feed chargers.ChargerFeed
}

type (
	chargersHandler        = chargers.Handler
	contactsHandler        = contacts.Handler
	dealsHandler           = deals.Handler
	documentsHandler       = documents.Handler
	fireInspectionsHandler = fireinspections.Handler
	parcelsHandler         = parcels.Handler
	placesHandler          = places.Handler
)

type neighbourhoodHandlers struct {
	chargersHandler
	contactsHandler
	dealsHandler
	documentsHandler
	fireInspectionsHandler
	parcelsHandler
	placesHandler
}

func (h *handlers) wireNeighbourhood(services backend.Services, adapters Adapters) {
	h.chargersHandler = chargers.Handler{Services: services, Feed: adapters.Chargers.Feed}
	h.contactsHandler = contacts.Handler{Services: services}
	h.dealsHandler = deals.Handler{Services: services}
	h.documentsHandler = documents.Handler{Services: services}
	h.fireInspectionsHandler = fireinspections.Handler{Services: services}
	h.parcelsHandler = parcels.Handler{Services: services}
	h.placesHandler = places.Handler{Services: services}
	if adapters.Chargers.Feed != nil {
		services.Tasks.RegisterRowTask(h.NewChargerPollTask())
	}
	hooks := services.Hooks
	hooks.CalendarSources = append(hooks.CalendarSources, h.ListFireInspectionDueDates)
	hooks.WorkQueues = append(hooks.WorkQueues, h.CountHeldParcels)
	hooks.HouseholdEnd = append(hooks.HouseholdEnd, parcels.TransferParcels)
	hooks.Retention = append(hooks.Retention,
		chargers.DeleteUnusedDistricts, deals.DeleteOldDeals, fireinspections.DeleteOldInspections, parcels.DeleteOldParcels,
		places.DeleteOldCoupons, places.DeleteOldImports)
}
