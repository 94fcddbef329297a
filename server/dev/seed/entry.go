package seed

import "context"

func (d *Demo) seedEntry(ctx context.Context) error {
	for _, runStep := range []func(context.Context) error{d.seedDoors, d.seedAccessLog, d.seedHomeDevices} {
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	return nil
}

// seedDoors gives every building an entrance, an elevator and an intercom, on a grid around the complex's position.
func (d *Demo) seedDoors(ctx context.Context) error {
	return d.executeSQL(ctx, `
		INSERT INTO doors (complex_id, kind, name, building, online, beacon_id, latitude, longitude)
		SELECT complex_id, kind, building || '동 ' || label, building, (building, kind) <> ('109', 'elevator'),
			CASE WHEN kind = 'entrance' THEN md5(building) END,
			latitude + (building::int % 100 / 4 - 1) * 0.0006, longitude + (building::int % 4 - 1) * 0.0008
		FROM (SELECT DISTINCT complex_id, building FROM units) buildings
		JOIN complexes ON complexes.id = complex_id,
			(VALUES ('entrance', '공동현관'), ('elevator', '엘리베이터'), ('intercom', '로비폰')) AS door (kind, label)
		UNION ALL
		SELECT $1, 'entrance', name, NULL, true, md5(name), NULL, NULL FROM unnest(ARRAY['커뮤니티센터', '후문 보행자 출입구']) name`,
		d.ComplexID)
}

func (d *Demo) seedAccessLog(ctx context.Context) error {
	return d.executeSQL(ctx, `
		INSERT INTO access_logs (complex_id, door_id, user_id, membership_id, unit_id, method, result, created_at)
		SELECT member.complex_id, door.id, member.user_id, member.id, member.unit_id,
			CASE WHEN (n + member_index) % 3 = 0 THEN 'manual' ELSE 'auto' END, CASE WHEN (n + member_index) % 11 = 5 THEN 'failed' ELSE 'opened' END,
			($2::date - 1 - n / 2 + time '19:10' - n % 2 * interval '7 hours' - (member_index * 37 + n * 11) % 180 * interval '1 minute')
				AT TIME ZONE 'Asia/Seoul'
		FROM (SELECT *, row_number() OVER (ORDER BY created_at) AS member_index FROM memberships WHERE complex_id = $1 AND status = 'verified') member
		CROSS JOIN generate_series(0, 11) n
		LEFT JOIN units unit ON unit.id = member.unit_id
		JOIN doors door ON door.complex_id = $1 AND door.name = CASE
			WHEN n % 4 = 2 THEN '커뮤니티센터'
			WHEN n % 5 = 3 OR unit.id IS NULL THEN '후문 보행자 출입구'
			ELSE unit.building || '동 공동현관' END`, d.ComplexID, d.Today)
}

func (d *Demo) seedHomeDevices(ctx context.Context) error {
	return d.executeSQL(ctx, `
		INSERT INTO home_devices (complex_id, unit_id, room, name, type, online, is_on, setpoint)
		SELECT complex_id, id, device.*
		FROM units, (VALUES
			('거실', '조명', 'light', true, true, NULL), ('거실', '에어컨', 'aircon', true, false, 26),
			('거실', '난방', 'heating', true, true, 23), ('안방', '조명', 'light', true, false, NULL),
			('안방', '난방', 'heating', true, true, 22), ('주방', '조명', 'light', true, false, NULL),
			('주방', '콘센트', 'plug', true, true, NULL), ('작은방', '콘센트', 'plug', false, false, NULL)
		) AS device (room, name, type, online, is_on, setpoint)
		WHERE complex_id = $1 AND building IN ('101', '102')`, d.ComplexID)
}
