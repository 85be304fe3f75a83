import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import pg from 'pg'
import { onTestFinished } from 'vitest'

/** A TCP proxy that simulates PostgreSQL outages without touching the developer's database. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl)
  const upstreamAddress = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port }
  const sockets = new Set()
  let state = 'forwarding'

  function forwardData(source, destination) {
    sockets.add(source)
    source.on('data', (data) => {
      if (state === 'forwarding') destination.write(data)
    })
    source.on('error', () => destination.destroy())
    source.on('close', () => destination.destroy())
  }

  function refuseConnections() {
    state = 'refusing'
    for (const socket of sockets) socket.destroy()
    sockets.clear()
  }

  const server = createServer((clientSocket) => {
    if (state === 'refusing') return clientSocket.resetAndDestroy()
    const upstreamSocket = connect(upstreamAddress)
    forwardData(clientSocket, upstreamSocket)
    forwardData(upstreamSocket, clientSocket)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => {
    refuseConnections()
    server.close()
  })

  // These query parameters override the host and port in any form of PostgreSQL URL.
  const proxyUrl = new URL(databaseUrl)
  proxyUrl.searchParams.set('host', '127.0.0.1')
  proxyUrl.searchParams.set('port', server.address().port)

  return {
    databaseUrl: proxyUrl.href,
    refuseConnections,
    dropPackets() {
      state = 'dropping'
    },
    resumeForwarding() {
      state = 'forwarding'
    },
  }
}
