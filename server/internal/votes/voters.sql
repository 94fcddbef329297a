-- name: FreezeUnitVoters :execrows
INSERT INTO vote_voters (complex_id, vote_id, voter_key, building, number, sort_key)
SELECT unit.complex_id, vote.id, household.id, unit.building, unit.number, get_sort_key(unit.building) || ' ' || get_sort_key(unit.number)
FROM votes vote
JOIN units unit ON unit.complex_id = vote.complex_id AND unit.active AND (vote.buildings = '{}' OR unit.building = ANY(vote.buildings))
JOIN households household ON household.unit_id = unit.id AND household.status = 'current'
WHERE vote.id = @vote_id;

-- name: FreezeMemberVoters :execrows
INSERT INTO vote_voters (complex_id, vote_id, voter_key, building, number, sort_key)
SELECT unit.complex_id, vote.id, member.id, unit.building, unit.number, get_sort_key(unit.building) || ' ' || get_sort_key(unit.number)
FROM votes vote
JOIN memberships member ON member.complex_id = vote.complex_id AND member.status = 'verified'
JOIN units unit ON unit.id = member.unit_id AND (vote.buildings = '{}' OR unit.building = ANY(vote.buildings))
WHERE vote.id = @vote_id AND get_access(member.role, member.status, member.starts_at, member.ends_at, @now) = 'resident';

-- name: GetCallerVoter :one
SELECT voter.id AS voter_id, voter.channel, voter.recorded_at, voter.option_index, membership.relation
FROM memberships membership
LEFT JOIN vote_voters voter ON voter.vote_id = @vote_id AND voter.voter_key = @voter_key
WHERE membership.id = @membership_id;

-- name: LockVoteForBallot :one
-- The shared lock lasts until the ballot commits. Closing needs the exclusive lock, so it tallies after that ballot,
-- or this query waits for it and reads the new status.
SELECT vote.title, vote.status, vote.scope, vote.buildings, vote.closes_at, cardinality(vote.options)::int AS option_count,
    voter.id AS voter_id, membership.relation
FROM votes vote
JOIN memberships membership ON membership.id = @membership_id
LEFT JOIN vote_voters voter
    ON voter.vote_id = vote.id AND voter.voter_key = CASE vote.scope WHEN 'member' THEN membership.id ELSE membership.household_id END
WHERE vote.complex_id = @complex_id AND vote.id = @id AND vote.status NOT IN ('draft', 'scheduled')
FOR SHARE OF vote;

-- name: CastBallot :one
-- Matches no row for a paper voter or an unchanged choice. Returns the other members who share the ballot.
UPDATE vote_voters SET channel = 'app', option_index = @option_index::int, recorded_at = @now::timestamptz
WHERE vote_voters.id = @id AND channel IS DISTINCT FROM 'paper' AND option_index IS DISTINCT FROM @option_index::int
RETURNING ARRAY(
    SELECT member.user_id FROM memberships member
    WHERE member.household_id = vote_voters.voter_key AND member.status = 'verified' AND member.user_id <> @user_id::uuid
        AND (member.relation = 'owner' OR NOT @owners_only::boolean))::uuid[] AS other_user_ids;

-- name: GetBallot :one
SELECT channel, recorded_at, option_index FROM vote_voters WHERE id = @id;

-- name: LockVoteForPaperBallot :one
SELECT vote.id AS vote_id, vote.title, vote.status, vote.closes_at, voter.building, voter.number
FROM vote_voters voter JOIN votes vote ON vote.id = voter.vote_id
WHERE voter.complex_id = @complex_id AND voter.id = @id
FOR SHARE OF vote;

-- name: RecordPaperBallot :execrows
UPDATE vote_voters SET channel = 'paper', recorded_at = @now::timestamptz WHERE id = @id AND channel IS NULL;

-- name: UndoPaperBallot :execrows
UPDATE vote_voters SET channel = NULL, recorded_at = NULL WHERE id = @id AND channel = 'paper';

-- name: ListVoterUsers :many
-- The members who can use the entry voter_id, or any entry without a ballot for NULL.
SELECT member.user_id
FROM votes vote
JOIN memberships member ON member.complex_id = vote.complex_id AND member.status = 'verified'
JOIN vote_voters voter
    ON voter.vote_id = vote.id AND voter.voter_key = CASE vote.scope WHEN 'member' THEN member.id ELSE member.household_id END
WHERE vote.id = @vote_id AND (vote.scope <> 'owner' OR member.relation = 'owner')
    AND (voter.id = sqlc.narg(voter_id)::uuid OR sqlc.narg(voter_id)::uuid IS NULL AND voter.channel IS NULL);

-- name: ListVoters :many
SELECT voter.id, voter.building, voter.number, voter.sort_key, voter.channel, voter.recorded_at, member.name
FROM vote_voters voter
LEFT JOIN memberships member ON member.id = voter.voter_key
WHERE voter.vote_id = @vote_id AND (voter.sort_key, voter.id) > (@after_key::text, @after_id::uuid)
    AND (sqlc.narg(participation)::text IS NULL OR coalesce(voter.channel, 'none') = sqlc.narg(participation)::text)
    AND (sqlc.narg(pattern)::text IS NULL OR voter.building || '-' || voter.number ILIKE sqlc.narg(pattern)::text
        OR member.name ILIKE sqlc.narg(pattern)::text)
ORDER BY voter.sort_key, voter.id
LIMIT @fetch_count::int;

-- name: CountTurnout :one
SELECT count(*) FILTER (WHERE channel = 'app')::int AS app_ballot_count, count(*) FILTER (WHERE channel = 'paper')::int AS paper_ballot_count
FROM vote_voters WHERE vote_id = @vote_id;

-- name: CountTurnoutByBuilding :many
SELECT building, count(*)::int AS eligible_count,
    count(*) FILTER (WHERE channel = 'app')::int AS app_ballot_count, count(*) FILTER (WHERE channel = 'paper')::int AS paper_ballot_count
FROM vote_voters WHERE vote_id = @vote_id
GROUP BY building ORDER BY min(sort_key);

-- name: CountChoices :many
SELECT option_index::int AS option_index, count(*)::int AS ballot_count
FROM vote_voters WHERE vote_id = @vote_id AND option_index IS NOT NULL GROUP BY option_index;

-- name: EraseChoices :exec
UPDATE vote_voters SET option_index = NULL WHERE vote_id = @vote_id AND option_index IS NOT NULL;

-- name: TransferVoters :exec
UPDATE vote_voters SET voter_key = @successor_id
WHERE vote_voters.voter_key = @household_id
    AND NOT EXISTS (SELECT FROM vote_voters other WHERE other.voter_key = @successor_id AND other.vote_id = vote_voters.vote_id);
