import { runServer } from '@sayso/server/runtime'
import createPrettyStream from 'pino-pretty'
import { APP_PORT, getDatabaseUrl } from './defaults'

const environment = {
  ALLOWED_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
  ...process.env,
  DATABASE_URL: getDatabaseUrl(),
}
const logStream = createPrettyStream({ ignore: 'pid,hostname', singleLine: true, sync: true })

void runServer(environment, logStream)
