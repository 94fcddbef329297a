// Package votes runs a complex's votes, with app and paper ballots on one frozen voter list.
package votes

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/live"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/votes/db"
)

const (
	liveTopic             = "votes"
	turnoutUpdateInterval = 5 * time.Second
)

// Handler implements the /votes and /vote-voters operations.
type Handler struct {
	backend.Services
	turnoutUpdates *live.Throttle
}

// NewHandler returns a handler that publishes changes of turnout at most every five seconds per complex.
func NewHandler(services backend.Services) Handler {
	return Handler{Services: services, turnoutUpdates: live.NewThrottle(services.Live, services.Clock, liveTopic, turnoutUpdateInterval)}
}

// ListVotes returns one page of the votes in a phase.
func (h Handler) ListVotes(ctx context.Context, request api.ListVotesRequestObject) (api.ListVotesResponseObject, error) {
	caller, params, now := principal.FromContext(ctx), request.Params, h.Clock.Now()
	if params.Phase == api.ListVotesParamsPhasePreparing && caller.Access != principal.Manager {
		return api.ListVotes200JSONResponse{Items: []api.VoteSummary{}}, nil
	}
	page, err := pagination.Parse(params.Limit, params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListVotes(ctx, db.ListVotesParams{
		ComplexID: caller.ComplexID, MembershipID: caller.MembershipID, Phase: string(params.Phase), Now: now,
		AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list %s votes: %w", params.Phase, err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListVotesRow) pagination.Key {
		return pagination.Key{Time: row.Vote.ClosesAt, ID: row.Vote.ID}
	})
	items := convert.Slice(rows, func(row db.ListVotesRow) api.VoteSummary {
		vote := row.Vote
		ineligibility := eligibility{vote.Scope, vote.Buildings, row.VoterID != nil, row.Relation}.findIneligibility(caller)
		return api.VoteSummary{
			ID: vote.ID, Title: vote.Title, Status: getStatus(vote.Status, vote.ClosesAt, now), Scope: api.VoteScope(vote.Scope),
			OpensAt: vote.OpensAt, ClosesAt: vote.ClosesAt, ClosedAt: vote.ClosedAt, EligibleCount: vote.EligibleCount, BallotCount: row.CurrentBallotCount,
			HasVoted: ineligibility == nil && row.Channel != nil, Ineligibility: ineligibility,
		}
	})
	return api.ListVotes200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetVote returns a vote with its turnout and the caller's own ballot.
func (h Handler) GetVote(ctx context.Context, request api.GetVoteRequestObject) (api.GetVoteResponseObject, error) {
	caller := principal.FromContext(ctx)
	stored, err := h.findVote(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	turnout, err := db.New(h.Pool).CountTurnout(ctx, stored.ID)
	if err != nil {
		return nil, fmt.Errorf("count turnout of vote %s: %w", stored.ID, err)
	}
	vote := toVote(stored, h.Clock.Now())
	vote.AppBallotCount, vote.PaperBallotCount = turnout.AppBallotCount, turnout.PaperBallotCount
	if caller.Access == principal.Resident {
		vote.Ballot, vote.Ineligibility, err = h.loadCallerBallot(ctx, stored)
	} else if stored.Status == "counting" && stored.CountedByName != nil {
		vote.PendingPaperCount = &api.VotePaperCountState{
			CountedBy: *stored.CountedByName, CountedByCaller: convert.ValueOrZero(stored.CountedBy) == caller.UserID,
		}
	}
	return api.GetVote200JSONResponse(vote), err
}

// GetVoteRecord returns the turnout by building of a closed vote, and who closed and counted it.
func (h Handler) GetVoteRecord(ctx context.Context, request api.GetVoteRecordRequestObject) (api.GetVoteRecordResponseObject, error) {
	vote, err := h.findVote(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if vote.Status != "closed" {
		return nil, apperror.Conflict("vote_not_closed", "vote %s has status %s and no record yet", vote.ID, vote.Status)
	}
	rows, err := db.New(h.Pool).CountTurnoutByBuilding(ctx, vote.ID)
	if err != nil {
		return nil, fmt.Errorf("count turnout of vote %s by building: %w", vote.ID, err)
	}
	return api.GetVoteRecord200JSONResponse{
		ReleasedAt: *vote.ReleasedAt, ClosedBy: vote.ClosedByName, CountedBy: vote.CountedByName, ConfirmedBy: vote.ConfirmedByName,
		Buildings: convert.Slice(rows, func(row db.CountTurnoutByBuildingRow) api.VoteBuildingTurnout {
			return api.VoteBuildingTurnout{
				Building: row.Building, EligibleCount: row.EligibleCount, AppBallotCount: row.AppBallotCount, PaperBallotCount: row.PaperBallotCount,
			}
		}),
	}, nil
}

// findVote hides a vote from residents until it opens.
func (h Handler) findVote(ctx context.Context, id uuid.UUID) (db.Vote, error) {
	caller := principal.FromContext(ctx)
	vote, err := db.New(h.Pool).GetVote(ctx, db.GetVoteParams{ComplexID: caller.ComplexID, ID: id})
	if err != nil {
		return vote, postgres.WrapLookupError(err, "vote", id)
	}
	if !hasOpened(vote) && caller.Access != principal.Manager {
		return vote, apperror.NotFound("vote", id)
	}
	return vote, nil
}

// loadCallerBallot returns no ballot to a member who is not eligible, such as a tenant in an owner vote.
func (h Handler) loadCallerBallot(ctx context.Context, vote db.Vote) (*api.VoteBallot, *api.VoteIneligibility, error) {
	caller := principal.FromContext(ctx)
	params := db.GetCallerVoterParams{VoteID: vote.ID, MembershipID: caller.MembershipID, VoterKey: caller.HouseholdID}
	if vote.Scope == "member" {
		params.VoterKey = caller.MembershipID
	}
	row, err := db.New(h.Pool).GetCallerVoter(ctx, params)
	if err != nil {
		return nil, nil, postgres.WrapLookupError(err, "membership", caller.MembershipID)
	}
	ineligibility := eligibility{vote.Scope, vote.Buildings, row.VoterID != nil, row.Relation}.findIneligibility(caller)
	if ineligibility != nil || row.Channel == nil {
		return nil, ineligibility, nil
	}
	return &api.VoteBallot{Channel: api.VoteChannel(*row.Channel), RecordedAt: *row.RecordedAt, OptionIndex: row.OptionIndex}, nil, nil
}

// toVote is the only path from the stored counts to a response.
func toVote(stored db.Vote, now time.Time) api.Vote {
	vote := api.Vote{
		ID: stored.ID, Title: stored.Title, Description: stored.Description, AttachmentUrls: stored.AttachmentUrls, Options: stored.Options,
		Status: getStatus(stored.Status, stored.ClosesAt, now), Scope: api.VoteScope(stored.Scope), Buildings: stored.Buildings,
		Threshold: (*api.VoteThreshold)(stored.Threshold), OpensAt: stored.OpensAt, ClosesAt: stored.ClosesAt, ClosedAt: stored.ClosedAt,
		EligibleCount: stored.EligibleCount,
	}
	if stored.Status == "closed" {
		vote.Result = new(buildResult(stored))
	}
	return vote
}
