package units

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"madang/server/internal/platform/apperror"
	"madang/server/internal/platform/postgres"
	"madang/server/internal/platform/unitname"
)

// SearchByAddress resolves search text such as "101-1203". It returns uuid.Nil when the text names no active unit.
func SearchByAddress(ctx context.Context, querier postgres.Querier, complexID uuid.UUID, text string) (uuid.UUID, error) {
	building, number, err := unitname.ParseAddress(text)
	if err != nil {
		return uuid.Nil, nil
	}
	unit, err := FindByAddress(ctx, querier, complexID, building, number)
	var refusal *apperror.Error
	if errors.As(err, &refusal) {
		return uuid.Nil, nil
	}
	return unit.ID, err
}
