package seed

import "context"

func (d *Demo) seedEntry(ctx context.Context) error {
	return d.executeSQL(ctx, `
		INSERT INTO doors (complex_id, kind, name, building)
		SELECT DISTINCT complex_id, kind, building || '동 ' || label, building
		FROM units, (VALUES ('entrance', '공동현관'), ('elevator', '엘리베이터')) AS door (kind, label)
		UNION ALL
		SELECT $1, 'entrance', name, NULL FROM unnest(ARRAY['커뮤니티센터', '후문 보행자 출입구']) name`, d.ComplexID)
}
