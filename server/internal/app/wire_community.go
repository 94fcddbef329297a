package app

import (
	"madang/server/internal/backend"
	"madang/server/internal/board"
	"madang/server/internal/complaints"
	"madang/server/internal/market"
	"madang/server/internal/moderation"
)

type (
	boardHandler      = board.Handler
	marketHandler     = market.Handler
	moderationHandler = moderation.Handler
	complaintsHandler = complaints.Handler
)

type communityHandlers struct {
	boardHandler
	marketHandler
	moderationHandler
	complaintsHandler
}

func (h *handlers) wireCommunity(services backend.Services, _ Adapters) {
	h.boardHandler = board.Handler{Services: services}
	h.marketHandler = market.Handler{Services: services}
	h.moderationHandler = moderation.Handler{Services: services, Market: h.marketHandler}
	h.complaintsHandler = complaints.Handler{Services: services}

	hooks := services.Hooks
	hooks.CalendarSources = append(hooks.CalendarSources, h.ListRepairVisits)
	hooks.WorkQueues = append(hooks.WorkQueues, h.CountOpenComplaints, h.CountOpenReportCases)
	hooks.MembershipEnd = append(hooks.MembershipEnd, h.WithdrawListingsOfMember, complaints.UnassignMember)
	hooks.HouseholdEnd = append(hooks.HouseholdEnd, complaints.TransferToSuccessor)
	hooks.AccountDeletion = append(hooks.AccountDeletion, board.DeleteAccountContent, market.DeleteAccountContent)
	hooks.Retention = append(hooks.Retention,
		board.DeleteRemovedPosts, market.DeleteWithdrawnListings, moderation.DeleteResolvedCases, complaints.DeleteClosedComplaints)
}
