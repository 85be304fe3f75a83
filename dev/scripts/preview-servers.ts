import { loadConfig } from '@sayso/server/config'
import { startServer } from '@sayso/server/runtime'
import express from 'express'
import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import pino from 'pino'
import { createTemporarySchema } from './temporary-schema'

const EXPORT_DIRECTORY = path.resolve(__dirname, '../dist')

export interface PreviewServers {
  appUrl: string
  serverUrl: string
  stopServers(): Promise<void>
}

/** Serves the exported web build, and runs the real server on a temporary schema. Ports are ephemeral. */
export async function startPreviewServers(): Promise<PreviewServers> {
  const appServer = express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(0, '127.0.0.1')
  await once(appServer, 'listening')
  const appUrl = `http://127.0.0.1:${(appServer.address() as AddressInfo).port}`

  const { databaseUrl, dropSchema } = await createTemporarySchema()
  const config = loadConfig({
    DATABASE_URL: databaseUrl,
    DATABASE_TIMEOUT_MS: '3000',
    PORT: '0',
    ALLOWED_ORIGINS: appUrl,
    ADDRESS_LIMIT_PER_MINUTE: '100000',
  })
  const server = await startServer(config, pino({ level: 'warn' }))

  return {
    appUrl,
    serverUrl: server.url,
    async stopServers() {
      appServer.close()
      await server.close()
      await dropSchema()
    },
  }
}
