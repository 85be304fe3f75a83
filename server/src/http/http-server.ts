import { once } from 'node:events'
import { createServer, type RequestListener, type Server } from 'node:http'
import { isIPv6, type AddressInfo } from 'node:net'

export interface RunningServer {
  url: string
  /** Stops accepting connections and resolves when the requests in flight have been answered. */
  close(): Promise<void>
}

const REQUEST_TIMEOUT_MS = 10_000
// Longer than the usual 60-second idle timeout of a proxy, so it never reuses a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000
const DRAIN_INTERVAL_MS = 50

export async function startHttpServer(
  app: RequestListener,
  { host, port }: { host: string; port: number }
): Promise<RunningServer> {
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app
  )
  await once(server.listen(port, host), 'listening')

  const boundPort = (server.address() as AddressInfo).port
  const urlHost = isIPv6(host) ? `[${host}]` : host
  return { url: `http://${urlHost}:${boundPort}`, close: () => drainConnections(server) }
}

// server.close() ends only the connections that are idle when it is called. A busy keep-alive
// connection would go on serving requests.
async function drainConnections(server: Server): Promise<void> {
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close')
  })
  const timer = setInterval(() => server.closeIdleConnections(), DRAIN_INTERVAL_MS)
  await once(server.close(), 'close')
  clearInterval(timer)
}
