package complexes

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/complexes/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/principal"
)

// GetComplexSettings returns the office's contact details. An applicant does not get the bank account.
func (h Handler) GetComplexSettings(ctx context.Context, _ api.GetComplexSettingsRequestObject) (api.GetComplexSettingsResponseObject, error) {
	caller := principal.FromContext(ctx)
	row, err := db.New(h.Pool).GetSettings(ctx, caller.ComplexID)
	settings := api.GetComplexSettings200JSONResponse{
		OfficePhone: row.OfficePhone, OfficeOpensAt: row.OfficeOpensAt, OfficeClosesAt: row.OfficeClosesAt, OfficeWeekdays: row.OfficeWeekdays,
	}
	if caller.Access != principal.Applicant {
		settings.BankName, settings.BankAccountNumber, settings.BankAccountHolder = row.BankName, row.BankAccountNumber, row.BankAccountHolder
	}
	return settings, err
}

// UpdateComplexSettings replaces the settings. A changed bank account gets an audit entry of its own.
func (h Handler) UpdateComplexSettings(ctx context.Context, request api.UpdateComplexSettingsRequestObject) (api.UpdateComplexSettingsResponseObject, error) {
	input, now := request.Body, h.Clock.Now()
	params := db.UpdateSettingsParams{
		ID: principal.FromContext(ctx).ComplexID, OfficePhone: input.OfficePhone, OfficeOpensAt: input.OfficeOpensAt, OfficeClosesAt: input.OfficeClosesAt,
		OfficeWeekdays: slices.Sorted(slices.Values(input.OfficeWeekdays)), BankName: strings.TrimSpace(input.BankName),
		BankAccountNumber: input.BankAccountNumber, BankAccountHolder: strings.TrimSpace(input.BankAccountHolder),
	}
	if err := checkSettings(params); err != nil {
		return nil, err
	}
	return api.UpdateComplexSettings204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		queries := db.New(tx)
		previous, err := queries.GetSettings(ctx, params.ID)
		if err != nil {
			return fmt.Errorf("query settings of complex %s: %w", params.ID, err)
		}
		if err := queries.UpdateSettings(ctx, params); err != nil {
			return fmt.Errorf("update settings of complex %s: %w", params.ID, err)
		}
		h.PublishAfterCommit(tx, principal.Audience{ComplexID: params.ID}, "complexSettings")
		if previous.BankName != params.BankName || previous.BankAccountNumber != params.BankAccountNumber || previous.BankAccountHolder != params.BankAccountHolder {
			h.PublishAfterCommit(tx, principal.Audience{ComplexID: params.ID}, "fees")
			if err := audit.Record(ctx, tx, now, "bank_account_changed", params.BankName+" "+params.BankAccountNumber); err != nil {
				return err
			}
		}
		return audit.Record(ctx, tx, now, "complex_settings_updated", params.OfficePhone+" "+params.OfficeOpensAt+"–"+params.OfficeClosesAt)
	})
}

func checkSettings(params db.UpdateSettingsParams) error {
	if params.OfficeClosesAt <= params.OfficeOpensAt {
		return apperror.Invalid("officeClosesAt", "invalid_office_hours", "officeClosesAt %s must follow officeOpensAt %s", params.OfficeClosesAt, params.OfficeOpensAt)
	}
	accountValues := []string{params.BankName, params.BankAccountNumber, params.BankAccountHolder}
	if emptyIndex := slices.Index(accountValues, ""); emptyIndex >= 0 && strings.Join(accountValues, "") != "" {
		field := []string{"bankName", "bankAccountNumber", "bankAccountHolder"}[emptyIndex]
		return apperror.Invalid(field, "incomplete_bank_account", "%s is required when another bank account field is set", field)
	}
	return nil
}
