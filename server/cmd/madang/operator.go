package main

import (
	"context"
	"errors"
	"fmt"
	"math"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/spf13/cobra"

	"madang/server/internal/complexes"
	"madang/server/internal/memberships"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/units"
)

const (
	invitationLine         = "Manager invitation code (one use, valid for 7 days): %s\n"
	sqlStateUndefinedTable = "42P01"
)

func newCreateComplexCommand() *cobra.Command {
	var definition complexes.Definition
	var grid units.Grid
	command := &cobra.Command{
		Use:   "create-complex",
		Short: "Create a complex, its units and the invitation of its first manager",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return printAfterCommit(command, func(ctx context.Context, tx pgx.Tx) (string, error) {
				return createComplex(ctx, tx, definition, grid)
			})
		},
	}
	flags := command.Flags()
	flags.StringVar(&definition.Name, "name", "", "name that residents search for")
	flags.StringVar(&definition.Address, "address", "", "street address")
	flags.Float64Var(&definition.Latitude, "latitude", 0, "latitude in degrees")
	flags.Float64Var(&definition.Longitude, "longitude", 0, "longitude in degrees")
	flags.StringVar(&definition.Timezone, "timezone", "Asia/Seoul", "IANA time zone")
	flags.StringSliceVar(&grid.Buildings, "buildings", nil, "comma-separated building names; omit to import the units in the app")
	flags.IntVar(&grid.FloorCount, "floors", 0, "floors per building")
	flags.IntVar(&grid.LineCount, "lines", 0, "units per floor")
	command.MarkFlagsOneRequired("name")
	command.MarkFlagsRequiredTogether("name", "address", "latitude", "longitude")
	command.MarkFlagsRequiredTogether("buildings", "floors", "lines")
	return command
}

func newAddManagerCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "add-manager COMPLEX_ID",
		Short: "Print an invitation code for another manager",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			complexID, err := uuid.Parse(arguments[0])
			if err != nil {
				return fmt.Errorf("COMPLEX_ID %q is not a UUID", arguments[0])
			}
			return printAfterCommit(command, func(ctx context.Context, tx pgx.Tx) (string, error) {
				code, err := memberships.InviteStaff(ctx, tx, time.Now(), complexID, "manager")
				if postgres.IsViolation(err, "invitations_complex_id_fkey") {
					return "", fmt.Errorf("no complex has the id %s", complexID)
				}
				return fmt.Sprintf(invitationLine, code), err
			})
		},
	}
}

func createComplex(ctx context.Context, tx pgx.Tx, definition complexes.Definition, grid units.Grid) (string, error) {
	if err := validateDefinition(definition); err != nil {
		return "", err
	}
	complexID, err := complexes.Create(ctx, tx, time.Now(), definition)
	if postgres.IsViolation(err, "complexes_name_address_key") {
		return "", fmt.Errorf("complex %q at %q exists already", definition.Name, definition.Address)
	}
	if err != nil {
		return "", err
	}
	unitCount := 0
	if len(grid.Buildings) > 0 {
		if unitCount, err = units.Generate(ctx, tx, complexID, grid); err != nil {
			return "", err
		}
	}
	code, err := memberships.InviteStaff(ctx, tx, time.Now(), complexID, "manager")
	return fmt.Sprintf("Complex id: %s\nUnits: %d\n"+invitationLine, complexID, unitCount, code), err
}

func validateDefinition(definition complexes.Definition) error {
	if strings.TrimSpace(definition.Name) == "" || strings.TrimSpace(definition.Address) == "" {
		return errors.New("--name and --address must not be empty")
	}
	if math.Abs(definition.Latitude) > 90 || math.Abs(definition.Longitude) > 180 {
		return fmt.Errorf("--latitude %v must be from -90 to 90, and --longitude %v from -180 to 180", definition.Latitude, definition.Longitude)
	}
	return nil
}

func printAfterCommit(command *cobra.Command, body func(ctx context.Context, tx pgx.Tx) (string, error)) error {
	ctx := command.Context()
	return useDatabase(ctx, func(pool *pgxpool.Pool) error {
		var output string
		err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) (err error) {
			output, err = body(ctx, tx)
			return err
		})
		if serverError, ok := errors.AsType[*pgconn.PgError](err); ok && serverError.Code == sqlStateUndefinedTable {
			return fmt.Errorf("the database is not migrated; run `madang migrate`: %w", err)
		}
		if err != nil {
			return err
		}
		_, err = fmt.Fprint(command.OutOrStdout(), output)
		return err
	})
}
