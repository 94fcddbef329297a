package accountdeletion

import (
	"context"
	"errors"

	"madang/server/internal/api"
	"madang/server/internal/backend"
	"madang/server/internal/legal"
	"madang/server/internal/platform/apperror"
)

// GetAccountDeletionPage returns the web form for users who no longer have the app.
func (h Handler) GetAccountDeletionPage(_ context.Context, request api.GetAccountDeletionPageRequestObject) (api.GetAccountDeletionPageResponseObject, error) {
	body, err := legal.RenderPage(legal.Page{Name: "deletion", Language: request.Params.Language, SupportEmail: h.Config.SupportEmail})
	return api.GetAccountDeletionPage200TextHTMLResponse{Body: body}, err
}

// SubmitAccountDeletionForm deletes the account, or shows the form again with the reason for the refusal.
func (h Handler) SubmitAccountDeletionForm(ctx context.Context, request api.SubmitAccountDeletionFormRequestObject) (api.SubmitAccountDeletionFormResponseObject, error) {
	input := request.Body
	userID, err := h.Accounts.VerifyCredentials(ctx, input.Email, input.Password)
	if err == nil {
		err = h.deleteAccount(ctx, backend.DeletedAccount{UserID: userID, DeleteContent: input.DeleteContent})
	}
	page := legal.Page{Name: "deletion", Language: request.Params.Language, SupportEmail: h.Config.SupportEmail, Outcome: "deleted"}
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		page.Outcome, page.Email = refusal.Code, input.Email
		body, err := legal.RenderPage(page)
		return api.SubmitAccountDeletionForm422TextHTMLResponse{Body: body}, err
	}
	if err != nil {
		return nil, err
	}
	body, err := legal.RenderPage(page)
	return api.SubmitAccountDeletionForm200TextHTMLResponse{Body: body}, err
}
