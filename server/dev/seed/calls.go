package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/platform/secret"
)

// IntercomSecret belongs to the demo intercom that can call building 101.
const IntercomSecret = "device_madang-dev-intercom"

var demoCalls = []struct {
	kind, status string
	// staff is empty for an intercom call. A staff login is named after its role.
	resident, staff           string
	video                     bool
	ageHours, durationSeconds int
}{
	{"fromIntercom", "ended", "resident", "", true, 7, 21},
	{"fromOffice", "unanswered", "resident", "manager", false, 33, 0},
	{"toOffice", "ended", "resident", "manager", false, 32, 184},
	{"toOffice", "ended", "resident", "guard", false, 75, 47},
	{"toOffice", "unanswered", "neighbour2", "manager", false, 10, 0},
	{"fromOffice", "ended", "neighbour3", "manager", true, 56, 312},
	{"fromOffice", "ended", "neighbour1", "guard", false, 5, 38},
}

func (d *Demo) seedCalls(ctx context.Context) error {
	var doorID uuid.UUID
	err := d.Pool.QueryRow(ctx, `
		WITH credential AS (INSERT INTO device_credentials (complex_id, secret_hash) VALUES ($1, $2) RETURNING id)
		INSERT INTO intercom_credentials (door_id, complex_id, credential_id, issued_at)
		SELECT door.id, $1, credential.id, $3 FROM doors door, credential
		WHERE door.complex_id = $1 AND kind = 'intercom' AND coalesce(building, '101') = '101' ORDER BY building LIMIT 1
		RETURNING door_id`, d.ComplexID, secret.Hash(IntercomSecret), d.Now.AddDate(0, 0, -20)).Scan(&doorID)
	if err != nil {
		return err
	}
	for _, call := range demoCalls {
		callerID, calleeID := d.Accounts[call.staff].UserID, d.Accounts[call.resident].UserID
		if call.kind == "toOffice" {
			callerID, calleeID = calleeID, callerID
		}
		createdAt := d.Now.Add(-time.Duration(call.ageHours) * time.Hour)
		err := d.executeSQL(ctx, `
			WITH call AS (
				INSERT INTO calls (id, complex_id, kind, video, status, unit_id, staff_role, door_id, caller_user_id, caller_endpoint_id,
					caller_seen_at, callee_user_id, created_at, answered_at, ended_at)
				VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, nullif($6, ''), CASE WHEN $6 = '' THEN $7::uuid END,
					(SELECT id FROM users WHERE id = $8), gen_random_uuid(), $10, CASE WHEN $4 = 'ended' THEN $9::uuid END, $10,
					CASE WHEN $4 = 'ended' THEN $10::timestamptz END, $11)
				RETURNING id)
			INSERT INTO call_participants (complex_id, call_id, user_id, engaged, created_at)
			SELECT $1, call.id, users.id, false, $10 FROM call, users WHERE users.id IN ($8, $9)`,
			d.ComplexID, call.kind, call.video, call.status, d.Accounts[call.resident].UnitID, call.staff, doorID, callerID, calleeID,
			createdAt, createdAt.Add(time.Duration(call.durationSeconds)*time.Second))
		if err != nil {
			return err
		}
	}
	return nil
}
