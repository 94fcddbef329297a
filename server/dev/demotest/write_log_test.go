package demotest

import (
	"testing"

	"madang/server/internal/testutil"
)

// committedWrite is one inserted, updated or deleted row. ComplexID is empty for a table without that column.
type committedWrite struct{ Table, ComplexID string }

// newServerWithWriteLog adds triggers that record every committed write, except to the rate limit counters.
func newServerWithWriteLog(t *testing.T) Server {
	server := NewServer(t)
	server.ExecuteSQL(`
		CREATE UNLOGGED TABLE write_log ("table" text, "complexID" text);
		CREATE FUNCTION log_write() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
			INSERT INTO write_log VALUES (TG_TABLE_NAME, to_jsonb(CASE TG_OP WHEN 'INSERT' THEN NEW ELSE OLD END) ->> 'complex_id');
			RETURN NULL;
		END $$;
		DO $$ DECLARE name text; BEGIN
			FOR name IN SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('rate_limits', 'write_log') LOOP
				EXECUTE format('CREATE TRIGGER log_write AFTER INSERT OR UPDATE OR DELETE ON %I FOR EACH ROW EXECUTE FUNCTION log_write()', name);
			END LOOP;
		END $$`)
	return server
}

// takeWrites returns the writes since its last call. It also clears the rate limits, so that the next request reaches its handler.
func (s Server) takeWrites() []committedWrite {
	return testutil.QueryValue[[]committedWrite](s.Server, `
		WITH writes AS (DELETE FROM write_log RETURNING *), counters AS (DELETE FROM rate_limits)
		SELECT coalesce(json_agg(writes), '[]') FROM writes`)
}
