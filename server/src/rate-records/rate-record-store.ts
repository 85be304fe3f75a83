import type { Database } from './database.ts'

type RateDecision = { isAllowed: true } | { isAllowed: false; retryAfterSeconds: number }

export interface RateRecordStore {
  /** Atomically counts one request for `installId` on the UTC date of `now`. */
  countRequest(installId: string, now: Date): Promise<RateDecision>
  purgeExpiredRecords(now: Date): Promise<void>
  /** Resolves when the table can be read. */
  checkAvailability(): Promise<void>
}

const DAY_MS = 24 * 60 * 60 * 1_000
const RETENTION_DAYS = 3
// Small enough for one DELETE to finish well within the statement timeout.
const PURGE_BATCH_SIZE = 1_000

export const COUNT_SQL = `
  INSERT INTO rate_records (install_id, date, count) VALUES ($1, $2, 1)
  ON CONFLICT (date, install_id) DO UPDATE SET count = rate_records.count + 1
  WHERE rate_records.count < $3`

const PURGE_SQL = `
  DELETE FROM rate_records
  WHERE ctid = ANY (ARRAY(SELECT ctid FROM rate_records WHERE date <= $1 LIMIT $2))`

export function createRateRecordStore(database: Database, limitPerDay: number): RateRecordStore {
  return {
    async countRequest(installId, now) {
      const date = formatUtcDate(now.getTime())
      const { rowCount } = await database.runQuery(COUNT_SQL, [installId, date, limitPerDay])
      if (rowCount === 1) return { isAllowed: true }

      const msUntilMidnight = DAY_MS - (now.getTime() % DAY_MS)
      return { isAllowed: false, retryAfterSeconds: Math.ceil(msUntilMidnight / 1_000) }
    },

    async purgeExpiredRecords(now) {
      const lastExpiredDate = formatUtcDate(now.getTime() - RETENTION_DAYS * DAY_MS)
      let result
      do {
        result = await database.runQuery(PURGE_SQL, [lastExpiredDate, PURGE_BATCH_SIZE])
      } while (result.rowCount === PURGE_BATCH_SIZE)
    },

    async checkAvailability() {
      await database.runQuery('SELECT FROM rate_records LIMIT 0')
    },
  }
}

function formatUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 'YYYY-MM-DD'.length)
}
