package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec copies uuid.UUID values in binary. By default pgx formats and parses each one as text,
// which took a tenth of the CPU time of a list request.
type uuidCodec struct{ pgtype.UUIDCodec }

type uuidPlan struct{}

func registerUUIDCodec(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	return nil
}

func (c uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if _, ok := value.(uuid.UUID); ok && format == pgtype.BinaryFormatCode {
		return uuidPlan{}
	}
	return c.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

func (c uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, ok := target.(*uuid.UUID); ok && format == pgtype.BinaryFormatCode {
		return uuidPlan{}
	}
	return c.UUIDCodec.PlanScan(typeMap, oid, format, target)
}

func (uuidPlan) Encode(value any, buffer []byte) ([]byte, error) {
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}

// Scan leaves target unchanged for NULL, as uuid.UUID's own Scan method does.
func (uuidPlan) Scan(source []byte, target any) error {
	if source != nil && copy(target.(*uuid.UUID)[:], source) != len(uuid.Nil) {
		return fmt.Errorf("uuid has %d bytes, expected %d", len(source), len(uuid.Nil))
	}
	return nil
}
