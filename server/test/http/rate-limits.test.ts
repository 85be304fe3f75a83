import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { fetchJson, postParse, startTestServer } from '../support/test-server.ts'

const installId = randomUUID()

describe('the install limit', () => {
  it('answers 429 with Retry-After past the limit', async () => {
    const server = await startTestServer({ INSTALL_LIMIT_PER_DAY: '1' })
    await postParse(server, { installId })

    const { status, headers, body } = await postParse(server, { installId })
    expect(status).toBe(429)
    expect(body.error.code).toBe('install_limit_exceeded')
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0)
  })

  it('does not count an invalid request', async () => {
    const server = await startTestServer({ INSTALL_LIMIT_PER_DAY: '1' })
    await postParse(server, { installId, language: 'fr' })
    expect((await postParse(server, { installId })).status).toBe(200)
  })
})

describe('the address limit', () => {
  it('answers 429 with Retry-After past the limit, whatever the installId', async () => {
    const server = await startTestServer({ ADDRESS_LIMIT_PER_MINUTE: '1' })
    await postParse(server)

    const { status, headers, body } = await postParse(server)
    expect(status).toBe(429)
    expect(body.error.code).toBe('address_limit_exceeded')
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0)
  })

  it('does not apply to /health', async () => {
    const server = await startTestServer({ ADDRESS_LIMIT_PER_MINUTE: '1' })
    await postParse(server)
    expect((await fetchJson(`${server.url}/health`)).status).toBe(200)
  })

  it('counts clients behind a trusted proxy separately', async () => {
    const statuses = await postThroughProxy('loopback', ['192.0.2.1', '192.0.2.2', '192.0.2.1'])
    expect(statuses).toEqual([200, 200, 429])
  })

  it('finds the client behind a chain of trusted proxies', async () => {
    const forwardedForValues = ['192.0.2.1, 10.0.0.1', '192.0.2.1, 10.0.0.2']
    expect(await postThroughProxy('loopback, 10.0.0.0/8', forwardedForValues)).toEqual([200, 429])
  })

  it('ignores addresses that the client itself put in X-Forwarded-For', async () => {
    const forwardedForValues = ['198.51.100.1, 192.0.2.1', '198.51.100.2, 192.0.2.1']
    expect(await postThroughProxy('loopback', forwardedForValues)).toEqual([200, 429])
  })

  it('ignores X-Forwarded-For from an untrusted peer', async () => {
    expect(await postThroughProxy('10.0.0.1', ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429])
  })

  it('counts one IPv6 subnet as one client', async () => {
    expect(await postThroughProxy('loopback', ['2001:db8::1', '2001:db8::2'])).toEqual([200, 429])
  })

  it('counts IPv4-mapped addresses separately', async () => {
    const forwardedForValues = ['::ffff:192.0.2.1', '::ffff:192.0.2.2']
    expect(await postThroughProxy('loopback', forwardedForValues)).toEqual([200, 200])
  })
})

/** Sends one request per X-Forwarded-For value to a server that allows one per address. */
async function postThroughProxy(trustedProxies, forwardedForValues) {
  const server = await startTestServer({
    ADDRESS_LIMIT_PER_MINUTE: '1',
    TRUSTED_PROXIES: trustedProxies,
  })
  const statuses = []
  for (const value of forwardedForValues) {
    const { status } = await postParse(server, {}, { headers: { 'X-Forwarded-For': value } })
    statuses.push(status)
  }
  return statuses
}
