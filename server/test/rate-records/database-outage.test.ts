import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it, vi } from 'vitest'
import { startDatabaseProxy } from '../support/database-proxy.ts'
import {
  createTestSchema,
  fetchJson,
  postParse,
  startTestServer,
  WAIT_OPTIONS,
} from '../support/test-server.ts'

const UNAVAILABLE = { status: 503, body: { error: { code: 'database_unavailable' } } }

let schema
let proxy
beforeEach(async () => {
  schema = await createTestSchema()
  proxy = await startDatabaseProxy(schema.databaseUrl)
})

describe('a server started while the database is down', () => {
  let server
  beforeEach(async () => {
    proxy.refuseConnections()
    server = await startTestServer({ DATABASE_URL: proxy.databaseUrl })
  })

  it('answers /parse with 503', async () => {
    expect(await postParse(server)).toMatchObject(UNAVAILABLE)
  })

  it('answers /health with 503', async () => {
    expect(await fetchJson(`${server.url}/health`)).toMatchObject(UNAVAILABLE)
  })

  it('logs one line that names DATABASE_URL', async () => {
    await postParse(server)
    await postParse(server)
    expect(server.logEntries.filter(({ msg }) => msg.includes('DATABASE_URL'))).toHaveLength(1)
  })

  it('migrates and answers the first request after the database comes up', async () => {
    proxy.resumeForwarding()
    expect((await postParse(server)).status).toBe(200)
  })
})

describe('a database that stops responding', () => {
  let server
  beforeEach(async () => {
    server = await startTestServer({ DATABASE_URL: proxy.databaseUrl, DATABASE_TIMEOUT_MS: '450' })
    proxy.dropPackets()
  })

  it('times out open, new and queued connections with 503', async () => {
    const responses = await Promise.all(Array.from({ length: 30 }, () => postParse(server)))
    expect(responses).toMatchObject(Array(30).fill(UNAVAILABLE))
  })

  it('is used again when it responds', async () => {
    await postParse(server)
    proxy.resumeForwarding()
    await expect.poll(() => postParse(server), WAIT_OPTIONS).toMatchObject({ status: 200 })
  })
})

describe('a database that restarts under load', () => {
  it('causes no status other than 200 and 503', async () => {
    const statuses = await restartDatabaseUnderLoad()
    expect(new Set(statuses)).toEqual(new Set([200, 503]))
  })

  it('has counted every request that was allowed', async () => {
    const allowedCount = (await restartDatabaseUnderLoad()).filter(
      (status) => status === 200
    ).length
    const { rows } = await schema.runQuery('SELECT sum(count)::integer AS total FROM rate_records')
    expect(rows[0].total).toBeGreaterThanOrEqual(allowedCount)
  })
})

/** Restarts the database three times under 20 concurrent clients and returns their statuses. */
async function restartDatabaseUnderLoad() {
  const server = await startTestServer({
    DATABASE_URL: proxy.databaseUrl,
    INSTALL_LIMIT_PER_DAY: '1000000',
  })
  const installId = randomUUID()
  const statuses = []
  let isRunning = true

  async function sendRequests() {
    while (isRunning) statuses.push((await postParse(server, { installId })).status)
  }

  function waitForSteadyStatus(status) {
    return vi.waitFor(
      () => expect(statuses.slice(-20)).toEqual(Array(20).fill(status)),
      WAIT_OPTIONS
    )
  }

  const clients = Array.from({ length: 20 }, sendRequests)
  await waitForSteadyStatus(200)
  for (let restartCount = 0; restartCount < 3; restartCount += 1) {
    proxy.refuseConnections()
    await waitForSteadyStatus(503)
    proxy.resumeForwarding()
    await waitForSteadyStatus(200)
  }
  isRunning = false
  await Promise.all(clients)
  return statuses
}
