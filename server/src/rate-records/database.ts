import pg from 'pg'
import type { Logger } from 'pino'
import type { Config } from '../config/index.ts'
import { MIGRATION_SQL } from './migration.ts'

export interface Database {
  /** Rejects with `DatabaseUnavailableError` on any failure. */
  runQuery(sql: string, values?: unknown[]): Promise<pg.QueryResult>
  close(): Promise<void>
}

export class DatabaseUnavailableError extends Error {}

const UNDEFINED_TABLE_CODE = '42P01'

/** Connects and migrates on demand, so the server can start before PostgreSQL does. */
export function openDatabase(config: Config, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    application_name: 'sayso',
    connectionTimeoutMillis: config.databaseTimeoutMs,
    statement_timeout: config.databaseTimeoutMs,
    query_timeout: config.databaseTimeoutMs,
  })
  // Without a listener, an idle connection that breaks would terminate the process.
  pool.on('error', (error) => logger.info(`Idle database connection closed: ${error.message}`))

  // An outage is logged when it starts and when it ends, not for each request.
  let isAvailable = true

  return {
    async runQuery(sql, values) {
      try {
        const result = await queryWithMigration(pool, sql, values)
        if (!isAvailable) logger.info('The database is available again.')
        isAvailable = true
        return result
      } catch (error) {
        const message = describeDatabaseError(error)
        if (isAvailable) logger.error(`${message} Until then the app uses Basic parsing.`)
        isAvailable = false
        throw new DatabaseUnavailableError(message, { cause: error })
      }
    },
    close: () => pool.end(),
  }
}

export function describeDatabaseError(error: unknown): string {
  // When a host name has several addresses, Node's AggregateError has a code but no message.
  const { message, code } = error as NodeJS.ErrnoException
  return `The database is unavailable (${message || code}). Start PostgreSQL or set DATABASE_URL.`
}

async function queryWithMigration(
  pool: pg.Pool,
  sql: string,
  values?: unknown[]
): Promise<pg.QueryResult> {
  try {
    return await pool.query(sql, values)
  } catch (error) {
    const isTableMissing = error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_CODE
    if (!isTableMissing) throw error
    await pool.query(MIGRATION_SQL)
    return pool.query(sql, values)
  }
}
