import { describeDatabaseError } from '@sayso/server/rate-records'
import pg from 'pg'
import { findChromium } from './chromium'
import { getDatabaseUrl } from './defaults'

const CONNECTION_TIMEOUT_MS = 3_000

checkPrerequisites().catch((error: Error) => {
  console.error(error.message)
  process.exit(1)
})

async function checkPrerequisites(): Promise<void> {
  findChromium()
  await checkDatabase()
}

async function checkDatabase(): Promise<void> {
  try {
    const client = new pg.Client({
      connectionString: getDatabaseUrl(),
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    })
    await client.connect()
    await client.end()
  } catch (error) {
    throw new Error(describeDatabaseError(error))
  }
}
