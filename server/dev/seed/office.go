package seed

import "context"

const officeSettingsSQL = `
	UPDATE complexes SET office_phone = '02-0000-7700', bank_name = '한빛은행', bank_account_number = '000-123456-78-901',
		bank_account_holder = '푸른숲아파트 입주자대표회의'
	WHERE id = $1`

// The first row is the spouse of resident. The others joined with invitation letters, and no one can sign in as them.
const invitedMembersSQL = `
	WITH people (login, nickname, name, building, number, relation, confirmed, hour_count) AS (VALUES
		('spouse', '솔이아빠', '이도현', '101', '1203', 'family', true, 900),
		('invited1', '봄날산책', '송지민', '111', '2503', 'owner', false, 30),
		('invited2', '밤식빵', '권나래', '111', '2504', 'tenant', false, 7)
	), accounts AS (
		INSERT INTO users (email, password_hash, nickname, terms_version, created_at)
		SELECT login || '@example.test', '', nickname, 'demo', $2 FROM people
		RETURNING id, nickname
	)
	INSERT INTO memberships (complex_id, user_id, role, status, unit_id, household_id, declared_relation, relation, name, phone, created_at)
	SELECT $1, accounts.id, 'resident', 'verified', unit.id, household.id, people.relation, CASE WHEN confirmed THEN people.relation END,
		people.name, '010-0000-' || (4000 + hour_count), $2::timestamptz - hour_count * interval '1 hour'
	FROM people
	JOIN accounts USING (nickname)
	JOIN units unit ON unit.complex_id = $1 AND unit.building = people.building AND unit.number = people.number
	JOIN households household ON household.unit_id = unit.id AND household.status = 'current'`

const moveInDatesSQL = `
	UPDATE households SET move_in_date = $2::date - 900 - unit.floor * 31
	FROM units unit
	WHERE unit.id = households.unit_id AND households.complex_id = $1
		AND EXISTS (SELECT FROM memberships WHERE household_id = households.id)`

const declaredRelationsSQL = `
	UPDATE memberships SET declared_relation = CASE name WHEN '정하은' THEN 'owner' WHEN '오민재' THEN 'tenant' ELSE 'family' END
	WHERE complex_id = $1 AND status = 'pending'`

const auditEntriesSQL = `
	INSERT INTO audit_entries (complex_id, actor_id, actor_name, action, subject, created_at)
	SELECT $1, $2, '이정훈', action, subject, $3::timestamptz - hour_count * interval '1 hour'
	FROM (VALUES
		('member_approved', '배수아 · 112동 1401호', 5), ('member_approved', '조성민 · 110동 905호', 11),
		('households_invited', '111동 (125)', 80), ('guard_invited', '', 200),
		('bank_account_changed', '한빛은행 000-123456-78-901', 950), ('units_imported', '세대현황.xlsx', 960)
	) entries (action, subject, hour_count)`

const accountRecordsSQL = `
	WITH device AS (
		INSERT INTO login_sessions (user_id, device_name, created_at, refreshed_at)
		VALUES ($1, 'Galaxy Tab S9', $2::timestamptz - interval '40 days', $2::timestamptz - interval '2 days')
	)
	INSERT INTO support_tickets (id, user_id, text, created_at)
	VALUES (gen_random_uuid(), $1, '휴대폰을 바꾼 뒤로 공지 알림이 오지 않아요. 어디에서 다시 켤 수 있나요?', $2::timestamptz - interval '9 days')`

func (d *Demo) seedOffice(ctx context.Context) error {
	steps := []struct {
		statement string
		arguments []any
	}{
		{officeSettingsSQL, []any{d.ComplexID}},
		{invitedMembersSQL, []any{d.ComplexID, d.Now}},
		{moveInDatesSQL, []any{d.ComplexID, d.Today}},
		{declaredRelationsSQL, []any{d.ComplexID}},
		{auditEntriesSQL, []any{d.ComplexID, d.Accounts["manager"].UserID, d.Now}},
		{accountRecordsSQL, []any{d.Accounts["resident"].UserID, d.Now}},
	}
	for _, step := range steps {
		if err := d.executeSQL(ctx, step.statement, step.arguments...); err != nil {
			return err
		}
	}
	return nil
}
