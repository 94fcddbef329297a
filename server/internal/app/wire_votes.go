package app

import (
	"madang/server/internal/backend"
	"madang/server/internal/votes"
)

type votesHandler = votes.Handler

type voteHandlers struct {
	votesHandler
}

func (h *handlers) wireVotes(services backend.Services, _ Adapters) {
	h.votesHandler = votes.NewHandler(services)
	services.Tasks.RegisterRowTask(h.BuildVoteScheduleTask())
	services.Hooks.CalendarSources = append(services.Hooks.CalendarSources, h.ListVoteDeadlines)
	services.Hooks.WorkQueues = append(services.Hooks.WorkQueues, h.CountVotesAwaitingCount)
	services.Hooks.HouseholdEnd = append(services.Hooks.HouseholdEnd, votes.TransferVoters)
	services.Hooks.Retention = append(services.Hooks.Retention, votes.DeleteExpired)
}
