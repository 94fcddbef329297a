// Package contacts keeps the telephone directory of a complex.
package contacts

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/backend"
	"madang/server/internal/contacts/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

const maxContactCount = 50

// Handler implements the /contacts operations.
type Handler struct{ backend.Services }

// GetContactDirectory returns the office's number, and for verified members the other contacts.
func (h Handler) GetContactDirectory(ctx context.Context, _ api.GetContactDirectoryRequestObject) (api.GetContactDirectoryResponseObject, error) {
	caller, queries := principal.FromContext(ctx), db.New(h.Pool)
	office, err := queries.GetOffice(ctx, caller.ComplexID)
	if err != nil {
		return nil, fmt.Errorf("query office of complex %s: %w", caller.ComplexID, err)
	}
	var rows []db.Contact
	if caller.Access != principal.Applicant {
		if rows, err = queries.ListContacts(ctx, caller.ComplexID); err != nil {
			return nil, fmt.Errorf("list contacts: %w", err)
		}
	}
	return api.GetContactDirectory200JSONResponse{
		OfficePhone: office.OfficePhone, OfficeOpensAt: office.OfficeOpensAt, OfficeClosesAt: office.OfficeClosesAt,
		Items: convert.Slice(rows, toContact),
	}, nil
}

// CreateContact appends a contact to the directory.
func (h Handler) CreateContact(ctx context.Context, request api.CreateContactRequestObject) (api.CreateContactResponseObject, error) {
	complexID, input := principal.FromContext(ctx).ComplexID, request.Body
	var contact db.Contact
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		if err := db.New(tx).LockComplex(ctx, complexID); err != nil {
			return fmt.Errorf("lock complex %s: %w", complexID, err)
		}
		contact, err = db.New(tx).CreateContact(ctx, db.CreateContactParams{
			ComplexID: complexID, Category: string(input.Category), Name: input.Name, Phone: input.Phone, Note: input.Note,
			Now: h.Clock.Now(), MaxCount: maxContactCount,
		})
		if postgres.IsNoRows(err) {
			return apperror.Conflict("too_many_contacts", "the complex already has %d contacts", maxContactCount)
		}
		if err != nil {
			return fmt.Errorf("create contact: %w", err)
		}
		return h.recordChange(ctx, tx, "contact_created", contact.Name)
	})
	return api.CreateContact201JSONResponse(toContact(contact)), err
}

// UpdateContact replaces the fields of a contact.
func (h Handler) UpdateContact(ctx context.Context, request api.UpdateContactRequestObject) (api.UpdateContactResponseObject, error) {
	input := request.Body
	var contact db.Contact
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		contact, err = db.New(tx).UpdateContact(ctx, db.UpdateContactParams{
			ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID,
			Category: string(input.Category), Name: input.Name, Phone: input.Phone, Note: input.Note,
		})
		if err != nil {
			return postgres.WrapLookupError(err, "contact", request.ID)
		}
		return h.recordChange(ctx, tx, "contact_updated", contact.Name)
	})
	return api.UpdateContact200JSONResponse(toContact(contact)), err
}

// DeleteContact removes a contact from the directory.
func (h Handler) DeleteContact(ctx context.Context, request api.DeleteContactRequestObject) (api.DeleteContactResponseObject, error) {
	return api.DeleteContact204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		name, err := db.New(tx).DeleteContact(ctx, db.DeleteContactParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID})
		if err != nil {
			return postgres.WrapLookupError(err, "contact", request.ID)
		}
		return h.recordChange(ctx, tx, "contact_deleted", name)
	})
}

func (h Handler) recordChange(ctx context.Context, tx pgx.Tx, action, name string) error {
	h.PublishAfterCommit(tx, principal.Audience{ComplexID: principal.FromContext(ctx).ComplexID}, "contacts")
	return audit.Record(ctx, tx, h.Clock.Now(), action, name)
}

func toContact(row db.Contact) api.Contact {
	return api.Contact{ID: row.ID, Category: api.ContactCategory(row.Category), Name: row.Name, Phone: row.Phone, Note: row.Note}
}
