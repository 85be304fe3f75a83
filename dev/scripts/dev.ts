import concurrently from 'concurrently'
import { APP_PORT } from './defaults'

console.log(`Starting Sayso. Open http://localhost:${APP_PORT} in a browser. Ctrl-C stops it.`)

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server', prefixColor: 'cyan' },
    { name: 'app', command: 'npm run --silent dev:app', prefixColor: 'magenta' },
  ],
  { prefix: 'name', padPrefix: true, killOthersOn: ['success', 'failure'] }
)

// The command that failed has already printed its error.
result.catch(() => {
  process.exitCode = 1
})
