import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest'
import { loadConfig } from '../../src/config/index.ts'
import { createRateRecordStore, openDatabase } from '../../src/rate-records/index.ts'
import {
  createTestLogger,
  createTestSchema,
  startTestServer,
  TEST_ENVIRONMENT,
} from '../support/test-server.ts'

const NOW = new Date('2020-03-10T23:59:00Z')
const installId = randomUUID()

let schema
beforeEach(async () => {
  schema = await createTestSchema()
})

describe('countRequest', () => {
  it('denies a request past the limit until UTC midnight', async () => {
    const store = openStore()
    await store.countRequest(installId, NOW)
    expect(await store.countRequest(installId, NOW)).toEqual({
      isAllowed: false,
      retryAfterSeconds: 60,
    })
  })

  it('starts a new count at UTC midnight', async () => {
    const store = openStore()
    await store.countRequest(installId, NOW)
    const decision = await store.countRequest(installId, new Date('2020-03-11T00:00:00Z'))
    expect(decision.isAllowed).toBe(true)
  })

  it('counts each install separately', async () => {
    const store = openStore()
    await store.countRequest(installId, NOW)
    expect((await store.countRequest(randomUUID(), NOW)).isAllowed).toBe(true)
  })

  it('ignores the letter case of installId', async () => {
    const store = openStore()
    await store.countRequest(installId, NOW)
    expect((await store.countRequest(installId.toUpperCase(), NOW)).isAllowed).toBe(false)
  })

  it('stores only the install id, date and count', async () => {
    await openStore().countRequest(installId, NOW)
    expect(await readRecords()).toEqual([{ install_id: installId, date: '2020-03-10', count: 1 }])
  })
})

describe('purgeExpiredRecords', () => {
  it('keeps today and the two days before it', async () => {
    const store = openStore()
    for (const date of ['2020-03-07', '2020-03-08', '2020-03-10']) {
      await store.countRequest(installId, new Date(date))
    }
    await store.purgeExpiredRecords(NOW)
    expect((await readRecords()).map(({ date }) => date)).toEqual(['2020-03-08', '2020-03-10'])
  })

  it('deletes more records than fit in one batch', async () => {
    const store = openStore()
    await store.checkAvailability()
    await schema.runQuery(`
      INSERT INTO rate_records
      SELECT md5(n::text)::uuid, '2020-01-01', 1 FROM generate_series(1, 2500) AS n`)
    await store.purgeExpiredRecords(NOW)
    expect(await readRecords()).toEqual([])
  })

  it('runs when the server starts', async () => {
    await openStore().countRequest(installId, NOW)
    await startTestServer({ DATABASE_URL: schema.databaseUrl })
    expect(await readRecords()).toEqual([])
  })
})

describe('the migration', () => {
  it('succeeds when several instances run it concurrently', async () => {
    const stores = Array.from({ length: 6 }, openStore)
    await Promise.all(stores.map((store) => store.countRequest(randomUUID(), NOW)))
    expect(await readRecords()).toHaveLength(6)
  })

  it('runs again when the table has been dropped', async () => {
    const store = openStore()
    await store.countRequest(installId, NOW)
    await schema.runQuery('DROP TABLE rate_records')
    expect((await store.countRequest(installId, NOW)).isAllowed).toBe(true)
  })
})

/** Opens a store that allows one request per install per day. */
function openStore() {
  const config = loadConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: schema.databaseUrl })
  const database = openDatabase(config, createTestLogger().logger)
  onTestFinished(database.close)
  return createRateRecordStore(database, 1)
}

async function readRecords() {
  const sql = 'SELECT to_json(rate_records) AS record FROM rate_records ORDER BY date'
  const { rows } = await schema.runQuery(sql)
  return rows.map(({ record }) => record)
}
