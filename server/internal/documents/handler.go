// Package documents publishes a complex's bylaws, minutes and accounts as PDF files.
package documents

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/backend"
	"madang/server/internal/documents/db"
	"madang/server/internal/media"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/convert"
	"madang/server/internal/platform/pagination"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// Handler implements the /documents operations.
type Handler struct{ backend.Services }

// ListComplexDocuments returns one page of documents, newest first.
func (h Handler) ListComplexDocuments(ctx context.Context, request api.ListComplexDocumentsRequestObject) (api.ListComplexDocumentsResponseObject, error) {
	params := request.Params
	page, err := pagination.Parse(params.Limit, params.Cursor, pagination.Descending)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(h.Pool).ListDocuments(ctx, db.ListDocumentsParams{
		ComplexID: principal.FromContext(ctx).ComplexID, Category: (*string)(params.Category), Pattern: postgres.BuildSearchPattern(params.Search),
		AfterTime: page.After.Time, AfterID: page.After.ID, FetchCount: page.FetchCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list documents: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.Document) pagination.Key { return pagination.Key{Time: row.PublishedAt, ID: row.ID} })
	return api.ListComplexDocuments200JSONResponse{Items: convert.Slice(rows, toDocument), NextCursor: nextCursor}, nil
}

// GetComplexDocument returns one document.
func (h Handler) GetComplexDocument(ctx context.Context, request api.GetComplexDocumentRequestObject) (api.GetComplexDocumentResponseObject, error) {
	document, err := db.New(h.Pool).GetDocument(ctx, db.GetDocumentParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID})
	if err != nil {
		return nil, postgres.WrapLookupError(err, "document", request.ID)
	}
	return api.GetComplexDocument200JSONResponse(toDocument(document)), nil
}

// CreateComplexDocument publishes an uploaded PDF to the verified members.
func (h Handler) CreateComplexDocument(ctx context.Context, request api.CreateComplexDocumentRequestObject) (api.CreateComplexDocumentResponseObject, error) {
	input := request.Body
	if err := validateFileURL(input.FileURL); err != nil {
		return nil, err
	}
	var document db.Document
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		document, err = db.New(tx).CreateDocument(ctx, db.CreateDocumentParams{
			ComplexID: principal.FromContext(ctx).ComplexID, Category: string(input.Category), Title: input.Title, FileURL: input.FileURL, Now: h.Clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("create document: %w", err)
		}
		return h.recordChange(ctx, tx, "document_created", document, []string{document.FileURL})
	})
	return api.CreateComplexDocument201JSONResponse(toDocument(document)), err
}

// UpdateComplexDocument replaces the title, category and file of a document.
func (h Handler) UpdateComplexDocument(ctx context.Context, request api.UpdateComplexDocumentRequestObject) (api.UpdateComplexDocumentResponseObject, error) {
	input := request.Body
	if err := validateFileURL(input.FileURL); err != nil {
		return nil, err
	}
	var document db.Document
	err := h.RunTransaction(ctx, func(tx pgx.Tx) (err error) {
		document, err = db.New(tx).UpdateDocument(ctx, db.UpdateDocumentParams{
			ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID, Category: string(input.Category), Title: input.Title, FileURL: input.FileURL,
		})
		if err != nil {
			return postgres.WrapLookupError(err, "document", request.ID)
		}
		return h.recordChange(ctx, tx, "document_updated", document, []string{document.FileURL})
	})
	return api.UpdateComplexDocument200JSONResponse(toDocument(document)), err
}

// DeleteComplexDocument deletes a document and releases its file.
func (h Handler) DeleteComplexDocument(ctx context.Context, request api.DeleteComplexDocumentRequestObject) (api.DeleteComplexDocumentResponseObject, error) {
	return api.DeleteComplexDocument204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		document, err := db.New(tx).DeleteDocument(ctx, db.DeleteDocumentParams{ComplexID: principal.FromContext(ctx).ComplexID, ID: request.ID})
		if err != nil {
			return postgres.WrapLookupError(err, "document", request.ID)
		}
		return h.recordChange(ctx, tx, "document_deleted", document, nil)
	})
}

func (h Handler) recordChange(ctx context.Context, tx pgx.Tx, action string, document db.Document, fileURLs []string) error {
	audience := principal.Audience{ComplexID: document.ComplexID}
	if err := media.Attach(ctx, tx, media.Owner{Kind: "document", ID: document.ID}, fileURLs, audience); err != nil {
		return err
	}
	h.PublishAfterCommit(tx, audience, "documents")
	return audit.Record(ctx, tx, h.Clock.Now(), action, document.Title)
}

func validateFileURL(fileURL string) error {
	if !strings.Contains(fileURL, ".pdf") {
		return apperror.Invalid("fileUrl", "pdf_required", "fileUrl %q is a photo, expected a PDF", fileURL)
	}
	return nil
}

func toDocument(row db.Document) api.ComplexDocument {
	return api.ComplexDocument{
		ID: row.ID, Category: api.ComplexDocumentCategory(row.Category), Title: row.Title, FileURL: row.FileURL, PublishedAt: row.PublishedAt,
	}
}
