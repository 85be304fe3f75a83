import closeWithGrace from 'close-with-grace'
import { destination, pino, type DestinationStream } from 'pino'
import { loadConfig, type Environment } from '../config/index.ts'
import { startServer } from './start-server.ts'

// Below the 10 seconds that container runtimes allow between SIGTERM and SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 8_000
// Batching saves a system call per request. pino flushes the buffer when the process exits.
const LOG_BUFFER_OPTIONS = { sync: false, minLength: 4_096, periodicFlush: 250 }

/**
 * Runs the server until the process receives a termination signal. Logs go to `logStream`, or to
 * standard output. A startup failure prints one line and sets the exit code to 1.
 */
export async function runServer(
  environment: Environment,
  logStream: DestinationStream = destination(LOG_BUFFER_OPTIONS)
): Promise<void> {
  try {
    const config = loadConfig(environment)
    const logger = pino({ level: config.logLevel }, logStream)
    const server = await startServer(config, logger)

    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err: error, signal }) => {
      if (error) logger.fatal(error, 'Uncaught error.')
      logger.info({ signal }, 'Shutting down.')
      await server.close()
    })
    logger.info({ url: server.url }, 'Listening.')
  } catch (error) {
    console.error(`The server cannot start: ${(error as Error).message}`)
    process.exitCode = 1
  }
}
