import { once } from 'node:events'
import { connect } from 'node:net'
import { describe, expect, it } from 'vitest'
import { startHttpServer } from '../../src/http/index.ts'

describe('closing the HTTP server', () => {
  it('ends a connection that never sent a request', async () => {
    const address = { host: '127.0.0.1', port: 0 }
    const server = await startHttpServer((_request, response) => response.end(), address)
    const socket = connect(Number(new URL(server.url).port), address.host).resume()
    // Connections are accepted in order, so this response shows that the socket has been accepted.
    await fetch(server.url)

    await Promise.all([once(socket, 'close'), server.close()])
    expect(socket.readableEnded).toBe(true)
  })
})
