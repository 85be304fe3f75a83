import { randomUUID } from 'node:crypto'
import pg from 'pg'
import { getDatabaseUrl } from './defaults'

interface TemporarySchema {
  /** Connects to the development database with the schema as its search path. */
  databaseUrl: string
  dropSchema(): Promise<void>
}

/** Isolates a test or benchmark run from the developer's own tables. */
export async function createTemporarySchema(): Promise<TemporarySchema> {
  const schemaName = `sayso_test_${randomUUID().replaceAll('-', '')}`
  await executeStatement(`CREATE SCHEMA ${schemaName}`)
  const url = new URL(getDatabaseUrl())
  url.searchParams.set('options', `-c search_path=${schemaName}`)
  return {
    databaseUrl: url.href,
    dropSchema: () => executeStatement(`DROP SCHEMA ${schemaName} CASCADE`),
  }
}

async function executeStatement(statement: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl())
  await client.connect()
  await client.query(statement).finally(() => client.end())
}
