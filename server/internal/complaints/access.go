package complaints

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/community"
	"madang/server/internal/complaints/db"
	"madang/server/internal/media"
	"madang/server/internal/platform/principal"
)

const mediaKind = "complaint"

// selectRequesters returns the household of a complaint, or its author when it has no household.
func selectRequesters(complaint db.Complaint) principal.Audience {
	if complaint.HouseholdID == nil {
		return community.SelectUser(complaint.ComplexID, complaint.AuthorID)
	}
	return principal.Audience{ComplexID: complaint.ComplexID, HouseholdIDs: []uuid.UUID{*complaint.HouseholdID}}
}

// selectHandlers returns the assignee of a complaint, or every manager while it has none.
func selectHandlers(complaint db.Complaint) principal.Audience {
	if complaint.AssigneeID == nil {
		return community.SelectManagers(complaint.ComplexID)
	}
	return community.SelectUser(complaint.ComplexID, complaint.AssigneeID)
}

func isReadable(complaint db.Complaint, caller principal.Principal) bool {
	return caller.Access == principal.Manager || selectRequesters(complaint).Includes(caller)
}

// attachPhotos gives the photos the same readers as the complaint.
func attachPhotos(ctx context.Context, tx pgx.Tx, complaint db.Complaint) error {
	owner := media.Owner{Kind: mediaKind, ID: complaint.ID}
	return media.Attach(ctx, tx, owner, complaint.PhotoUrls, selectRequesters(complaint), community.SelectManagers(complaint.ComplexID))
}
