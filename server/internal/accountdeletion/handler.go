// Package accountdeletion deletes an account, and runs every feature's part of that through backend.Hooks.
package accountdeletion

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/accountdeletion/db"
	"madang/server/internal/api"
	"madang/server/internal/auth"
	"madang/server/internal/backend"
	"madang/server/internal/moveout"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
)

// Handler implements the account deletion operations.
type Handler struct {
	backend.Services
	Accounts auth.Handler
}

// DeleteAccount deletes the caller's account after checking the password.
func (h Handler) DeleteAccount(ctx context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	if err := auth.VerifyPassword(ctx, h.Services, request.Body.Password, "password"); err != nil {
		return nil, err
	}
	account := backend.DeletedAccount{UserID: principal.FromContext(ctx).UserID, DeleteContent: request.Body.DeleteContent}
	return api.DeleteAccount204Response{}, h.deleteAccount(ctx, account)
}

// deleteAccount relies on foreign keys to remove the memberships, login sessions and tokens.
func (h Handler) deleteAccount(ctx context.Context, account backend.DeletedAccount) error {
	return h.RunTransaction(ctx, func(tx pgx.Tx) error {
		h.RunAfterCommit(tx, func() { h.Live.Revalidate(account.UserID) })
		if _, err := db.New(tx).LockUser(ctx, account.UserID); err != nil {
			return postgres.WrapLookupError(err, "user", account.UserID)
		}
		if err := (moveout.Handler{Services: h.Services}).EndMembershipOfUser(ctx, tx, account.UserID); err != nil {
			return err
		}
		for _, runHook := range h.Hooks.AccountDeletion {
			if err := runHook(ctx, tx, account); err != nil {
				return fmt.Errorf("run AccountDeletion hook for user %s: %w", account.UserID, err)
			}
		}
		return db.New(tx).DeleteUser(ctx, account.UserID)
	})
}
