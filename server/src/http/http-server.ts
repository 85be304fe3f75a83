import { once } from 'node:events'
import { createServer, type RequestListener, type ServerResponse } from 'node:http'
import { isIPv6, type AddressInfo } from 'node:net'

export interface RunningServer {
  url: string
  /** Stops accepting connections and resolves when the requests in flight have been answered. */
  close(): Promise<void>
}

const REQUEST_TIMEOUT_MS = 10_000
// Longer than the usual 60-second idle timeout of a proxy, so it never reuses a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000

export async function startHttpServer(
  app: RequestListener,
  { host, port }: { host: string; port: number }
): Promise<RunningServer> {
  const openResponses = new Set<ServerResponse>()
  const options = { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }
  const server = createServer(options, (request, response) => {
    // During shutdown, a keep-alive client must not go on reusing its connection.
    if (!server.listening) response.setHeader('Connection', 'close')
    openResponses.add(response)
    response.once('close', () => openResponses.delete(response))
    app(request, response)
  })
  await once(server.listen(port, host), 'listening')

  const boundPort = (server.address() as AddressInfo).port
  const urlHost = isIPv6(host) ? `[${host}]` : host
  return {
    url: `http://${urlHost}:${boundPort}`,
    async close() {
      server.close()
      for (const response of openResponses) await once(response, 'close')
      // server.close() alone would wait for connections that have not sent a request yet.
      server.closeAllConnections()
    },
  }
}
