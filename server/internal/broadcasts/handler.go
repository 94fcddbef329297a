// Package broadcasts reads the office's text aloud and delivers the audio to residents.
package broadcasts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/broadcasts/db"
	"madang/server/internal/media"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/speech"
)

const liveTopic = "broadcasts"

// Handler implements the /broadcasts operations.
type Handler struct {
	backend.Services
	Synthesizer speech.Synthesizer
	Media       media.Handler
	// Push pushes a stored notification to the tokens that have not received it yet.
	Push func(ctx context.Context, notificationID uuid.UUID) error
}

// ListBroadcasts returns one page of the broadcasts that the caller may hear.
func (h Handler) ListBroadcasts(ctx context.Context, request api.ListBroadcastsRequestObject) (api.ListBroadcastsResponseObject, error) {
	caller := principal.FromContext(ctx)
	page, err := pagination.Parse(request.Params.Limit, request.Params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListBroadcasts(ctx, db.ListBroadcastsParams{
		ComplexID: caller.ComplexID, Access: string(caller.Access), Building: caller.Building,
		AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list broadcasts: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.Broadcast) pagination.Key { return pagination.Key{Time: row.SendAt, ID: row.ID} })
	return api.ListBroadcasts200JSONResponse{Items: convert.Slice(rows, toBroadcast), NextCursor: nextCursor}, nil
}

// GetBroadcast returns one broadcast.
func (h Handler) GetBroadcast(ctx context.Context, request api.GetBroadcastRequestObject) (api.GetBroadcastResponseObject, error) {
	caller := principal.FromContext(ctx)
	broadcast, err := db.New(h.Pool).GetBroadcast(ctx, db.GetBroadcastParams{ComplexID: caller.ComplexID, ID: request.ID})
	if err != nil {
		return nil, postgres.WrapLookupError(err, "broadcast", request.ID)
	}
	if !getReaders(broadcast).Includes(caller) {
		return nil, apperror.NotFound("broadcast", request.ID)
	}
	return api.GetBroadcast200JSONResponse(toBroadcast(broadcast)), nil
}

// getReaders selects the same members as the query ListBroadcasts.
func getReaders(broadcast db.Broadcast) principal.Audience {
	if broadcast.AudioURL == nil {
		return getManagers(broadcast)
	}
	access := []principal.Access{principal.Resident, principal.Guard, principal.Manager}
	return principal.Audience{ComplexID: broadcast.ComplexID, Access: access, Buildings: broadcast.Buildings}
}

func getManagers(broadcast db.Broadcast) principal.Audience {
	return principal.Audience{ComplexID: broadcast.ComplexID, Access: []principal.Access{principal.Manager}}
}

func getMediaOwner(id uuid.UUID) media.Owner { return media.Owner{Kind: "broadcast", ID: id} }

func buildLink(id uuid.UUID) string { return "/broadcasts/" + id.String() }

func toBroadcast(row db.Broadcast) api.Broadcast {
	return api.Broadcast{
		ID: row.ID, Text: row.Text, Buildings: row.Buildings, Status: api.BroadcastStatus(row.Status), SendAt: row.SendAt, AudioURL: row.AudioURL,
	}
}
