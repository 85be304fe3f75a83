// Any constant will do, as long as every instance uses the same one.
const MIGRATION_LOCK_ID = 72_976

// Both statements run in one implicit transaction. The lock serializes instances that start
// together, because concurrent CREATE TABLE IF NOT EXISTS statements can fail on a catalog index.
export const MIGRATION_SQL = `
  SELECT pg_advisory_xact_lock(${MIGRATION_LOCK_ID});
  CREATE TABLE IF NOT EXISTS rate_records (
    install_id uuid NOT NULL,
    date date NOT NULL,
    count integer NOT NULL,
    PRIMARY KEY (date, install_id)
  )`
