package testutil

import "sync"

// NewResidentBatch returns count verified owners, spread evenly over the households of the complex.
func (c *Complex) NewResidentBatch(count int) []*Client {
	server := c.server
	clients := QueryValue[[]*Client](server, `
		WITH current_households AS (
			SELECT id, unit_id, row_number() OVER (ORDER BY id) - 1 AS position, count(*) OVER () AS total
			FROM households WHERE complex_id = $1 AND status = 'current'),
		batch AS (
			SELECT gen_random_uuid() AS user_id, gen_random_uuid() AS session_id, gen_random_uuid() AS membership_id, id AS household_id, unit_id
			FROM generate_series(1, $2::int) n JOIN current_households ON position = n % total),
		new_users AS (
			INSERT INTO users (id, email, password_hash, nickname, terms_version, created_at)
			SELECT user_id, user_id || '@example.test', '', '이웃', 'test', $3 FROM batch),
		new_sessions AS (
			INSERT INTO login_sessions (id, user_id, device_name, created_at, refreshed_at) SELECT session_id, user_id, 'test', $3, $3 FROM batch),
		new_memberships AS (
			INSERT INTO memberships (id, complex_id, user_id, role, status, unit_id, household_id, relation, name, phone, created_at)
			SELECT membership_id, $1, user_id, 'resident', 'verified', unit_id, household_id, 'owner', '홍길동', '010-0000-0000', $3 FROM batch)
		SELECT json_agg(json_build_object('UserID', user_id, 'LoginSessionID', session_id, 'MembershipID', membership_id,
			'HouseholdID', household_id, 'UnitID', unit_id)) FROM batch`, c.ComplexID, count, server.Clock.Now())
	for _, client := range clients {
		client.server = server
	}
	return clients
}

// CountConcurrentStatuses calls send for each index below count at the same time, and counts the responses by status.
func CountConcurrentStatuses(count int, send func(index int) Response) map[int]int {
	statuses, start := make([]int, count), make(chan struct{})
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() {
			<-start
			statuses[index] = send(index).Status
		})
	}
	close(start)
	group.Wait()
	statusCounts := map[int]int{}
	for _, status := range statuses {
		statusCounts[status]++
	}
	return statusCounts
}
