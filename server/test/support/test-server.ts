import { randomUUID } from 'node:crypto'
import pg from 'pg'
import { pino } from 'pino'
import { onTestFinished } from 'vitest'
import { createTemporarySchema } from '../../../dev/scripts/temporary-schema.ts'
import { loadConfig } from '../../src/config/index.ts'
import { startServer } from '../../src/runtime/index.ts'

/** Generous limits, so that a slow machine or a burst of requests fails no unrelated test. */
export const TEST_ENVIRONMENT = {
  PORT: '0',
  DATABASE_TIMEOUT_MS: '20000',
  ADDRESS_LIMIT_PER_MINUTE: '1000000',
}

export const WAIT_OPTIONS = { timeout: 15_000 }

export async function createTestSchema() {
  const { databaseUrl, dropSchema } = await createTemporarySchema()
  const pool = new pg.Pool({ connectionString: databaseUrl })
  onTestFinished(() => pool.end().then(dropSchema))
  return { databaseUrl, runQuery: (sql) => pool.query(sql) }
}

export function createTestLogger() {
  const logEntries = []
  const logger = pino({ base: null }, { write: (line) => logEntries.push(JSON.parse(line)) })
  return { logger, logEntries }
}

/** Starts a server that stops with the test. It gets a new schema unless DATABASE_URL is given. */
export async function startTestServer(environment = {}) {
  const DATABASE_URL = environment.DATABASE_URL ?? (await createTestSchema()).databaseUrl
  const config = loadConfig({ ...TEST_ENVIRONMENT, ...environment, DATABASE_URL })
  const { logger, logEntries } = createTestLogger()
  const server = await startServer(config, logger)
  onTestFinished(server.close)
  return { url: server.url, logEntries }
}

export function createParseRequest(fields = {}) {
  return { installId: randomUUID(), transcript: 'Call Mom', language: 'en', ...fields }
}

export function postParse(server, fields = {}, options = {}) {
  return postRawBody(server, JSON.stringify(createParseRequest(fields)), options)
}

export function postRawBody(server, body, { headers, ...options } = {}) {
  return fetchJson(`${server.url}/parse`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
    ...options,
  })
}

export async function fetchJson(url, options) {
  const response = await fetch(url, options)
  return { status: response.status, headers: response.headers, body: await response.json() }
}
