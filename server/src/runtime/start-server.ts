import type { Logger } from 'pino'
import type { Config } from '../config/index.ts'
import { createApp, startHttpServer, type RunningServer } from '../http/index.ts'
import { builtInRephraser } from '../interpretation/index.ts'
import { createModelRephraser, warmUpModel } from '../language-model/index.ts'
import { createRateRecordStore, openDatabase } from '../rate-records/index.ts'

const PURGE_INTERVAL_MS = 60 * 60 * 1_000

/** Composes the server from `config` and listens. Succeeds while the database is down. */
export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const database = openDatabase(config, logger)
  const rateRecords = createRateRecordStore(database, config.installLimitPerDay)
  const rephraser = config.model ? createModelRephraser(config.model, logger) : builtInRephraser
  const app = createApp({ config, logger, rateRecords, rephraser })
  const httpServer = await startHttpServer(app, config)

  const warmUpController = new AbortController()
  if (config.model) void warmUpModel(config.model, logger, warmUpController.signal)

  async function purgeRecords(): Promise<void> {
    try {
      await rateRecords.purgeExpiredRecords(new Date())
    } catch {
      // The database module has logged the failure, and the next interval retries.
    }
  }
  // The first query also runs the migration, or reports that the database is unavailable.
  await purgeRecords()
  const purgeTimer = setInterval(purgeRecords, PURGE_INTERVAL_MS)

  return {
    url: httpServer.url,
    async close() {
      warmUpController.abort()
      clearInterval(purgeTimer)
      await httpServer.close()
      await database.close()
    },
  }
}
