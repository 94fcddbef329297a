package parcels

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"madang/server/internal/api"
	"madang/server/internal/audit"
	"madang/server/internal/backend"
	"madang/server/internal/notifications"
	"madang/server/internal/parcels/db"
	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/principal"
	"madang/server/internal/platform/unitname"
	"madang/server/internal/units"
)

const (
	liveTopic     = "parcels"
	retentionDays = 180
)

var arrivalTitles = map[api.ParcelKind]notifications.Text{
	api.ParcelKindBox:            {Korean: "택배가 도착했어요", English: "A parcel has arrived"},
	api.ParcelKindChilled:        {Korean: "냉장·냉동 택배가 도착했어요", English: "A chilled parcel has arrived"},
	api.ParcelKindRegisteredMail: {Korean: "등기 우편이 도착했어요", English: "Registered mail has arrived"},
}

// CreateParcel records a held parcel and notifies the unit's current household.
func (h Handler) CreateParcel(ctx context.Context, request api.CreateParcelRequestObject) (api.CreateParcelResponseObject, error) {
	complexID, input := principal.FromContext(ctx).ComplexID, request.Body
	return api.CreateParcel204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		unit, err := units.FindByAddress(ctx, tx, complexID, input.Building, input.Number)
		if err != nil {
			return err
		}
		createdCount, err := db.New(tx).CreateParcel(ctx, db.CreateParcelParams{
			ID: input.ID, ComplexID: complexID, HouseholdID: unit.HouseholdID, Kind: string(input.Kind),
			StorageLocation: input.StorageLocation, Memo: input.Memo, Now: h.Clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("create parcel %s: %w", input.ID, err)
		}
		if createdCount == 0 {
			return checkRepeatedRequest(ctx, tx, input.ID, unit.HouseholdID)
		}
		err = notifications.Send(ctx, tx, h.Services, selectHousehold(complexID, unit.HouseholdID), notifications.Message{
			Category: notifications.Household, Title: arrivalTitles[input.Kind], Link: "/parcels", DeduplicationKey: new(buildArrivalKey(input.ID)),
			Body: notifications.Text{Korean: input.StorageLocation + "에서 찾아가세요.", English: "Pick it up at " + input.StorageLocation + "."},
		})
		if err != nil {
			return err
		}
		return h.recordChange(ctx, tx, "parcel_received", db.LockParcelRow{HouseholdID: unit.HouseholdID, Building: unit.Building, Number: unit.Number})
	})
}

// RecordParcelPickup marks a parcel as picked up, for staff or a member of its household.
func (h Handler) RecordParcelPickup(ctx context.Context, request api.RecordParcelPickupRequestObject) (api.RecordParcelPickupResponseObject, error) {
	return api.RecordParcelPickup204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		parcel, err := lockParcel(ctx, tx, request.ID)
		if err != nil || parcel.Status == string(api.ParcelStatusPickedUp) {
			return err
		}
		if err := db.New(tx).RecordPickup(ctx, db.RecordPickupParams{ID: request.ID, Now: h.Clock.Now()}); err != nil {
			return fmt.Errorf("record pickup of parcel %s: %w", request.ID, err)
		}
		return h.recordChange(ctx, tx, "parcel_picked_up", parcel)
	})
}

// DeleteParcel removes a record that was entered by mistake, and withdraws its notification.
func (h Handler) DeleteParcel(ctx context.Context, request api.DeleteParcelRequestObject) (api.DeleteParcelResponseObject, error) {
	return api.DeleteParcel204Response{}, h.RunTransaction(ctx, func(tx pgx.Tx) error {
		parcel, err := lockParcel(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if err := db.New(tx).DeleteParcel(ctx, request.ID); err != nil {
			return fmt.Errorf("delete parcel %s: %w", request.ID, err)
		}
		household := selectHousehold(principal.FromContext(ctx).ComplexID, parcel.HouseholdID)
		if err := notifications.WithdrawByKey(ctx, tx, h.Services, household, buildArrivalKey(request.ID)); err != nil {
			return err
		}
		return h.recordChange(ctx, tx, "parcel_deleted", parcel)
	})
}

// TransferParcels follows a family to its new unit. After a move-out the parcels stay listed for staff only.
func TransferParcels(ctx context.Context, tx pgx.Tx, household backend.EndedHousehold) error {
	if household.SuccessorID == nil {
		return nil
	}
	return db.New(tx).TransferParcels(ctx, db.TransferParcelsParams{HouseholdID: household.HouseholdID, SuccessorID: *household.SuccessorID})
}

// DeleteOldParcels is the retention step. The period starts at the pickup, or for a held parcel at the move-out of its household.
func DeleteOldParcels(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return db.New(tx).DeleteOldParcels(ctx, now.AddDate(0, 0, -retentionDays))
}

// checkRepeatedRequest refuses an id that exists for another household, which would otherwise look recorded.
func checkRepeatedRequest(ctx context.Context, tx pgx.Tx, id, householdID uuid.UUID) error {
	parcel, err := lockParcel(ctx, tx, id)
	if err == nil && parcel.HouseholdID != householdID {
		return apperror.Conflict("parcel_already_recorded", "parcel %s is already recorded for unit %s-%s", id, parcel.Building, parcel.Number)
	}
	return err
}

func lockParcel(ctx context.Context, tx pgx.Tx, id uuid.UUID) (db.LockParcelRow, error) {
	caller := principal.FromContext(ctx)
	parcel, err := db.New(tx).LockParcel(ctx, db.LockParcelParams{ComplexID: caller.ComplexID, ID: id})
	if err != nil {
		return db.LockParcelRow{}, postgres.WrapLookupError(err, "parcel", id)
	}
	if !caller.IsStaff() && parcel.HouseholdID != caller.HouseholdID {
		return db.LockParcelRow{}, apperror.NotFound("parcel", id)
	}
	return parcel, nil
}

func (h Handler) recordChange(ctx context.Context, tx pgx.Tx, action string, parcel db.LockParcelRow) error {
	caller := principal.FromContext(ctx)
	h.PublishAfterCommit(tx, selectHousehold(caller.ComplexID, parcel.HouseholdID), liveTopic)
	h.PublishAfterCommit(tx, principal.Audience{ComplexID: caller.ComplexID, Access: []principal.Access{principal.Guard, principal.Manager}}, liveTopic)
	if !caller.IsStaff() {
		return nil
	}
	return audit.Record(ctx, tx, h.Clock.Now(), action, unitname.FormatAddress(parcel.Building, parcel.Number))
}

func selectHousehold(complexID, householdID uuid.UUID) principal.Audience {
	return principal.Audience{ComplexID: complexID, HouseholdIDs: []uuid.UUID{householdID}}
}

func buildArrivalKey(id uuid.UUID) string { return "parcel:" + id.String() }
