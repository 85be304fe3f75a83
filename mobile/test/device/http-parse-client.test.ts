import { PARSE_TIMEOUT_MS } from '@sayso/core/command'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { createHttpParseClient } from '../../device/http-parse-client'

const PARSE_REQUEST = {
  installId: '3f0e7c1a-8a52-4b7e-9d0c-5b1f6a2c4e88',
  transcript: 'Call Mom',
  language: 'en',
}
const PARSE_RESPONSE = {
  action: 'call',
  contactQuery: 'Mom',
  channel: 'phone',
  messageText: null,
  confidence: 0.9,
}
const VALID_BODY = JSON.stringify(PARSE_RESPONSE)

let server
let client
beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  vi.stubEnv('no_proxy', '127.0.0.1')
  client = createHttpParseClient(`http://127.0.0.1:${server.address().port}`)
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
})
afterEach(() => {
  vi.useRealTimers()
  vi.unstubAllEnvs()
  server.closeAllConnections()
  server.close()
})

/** Resolves when the server has received the request. */
async function startExchange(signal = new AbortController().signal) {
  const result = client.requestParse(PARSE_REQUEST, signal)
  const [request, response] = await once(server, 'request')
  return { request, response, result }
}

test('posts the request to /parse', async () => {
  const { request } = await startExchange()
  expect([request.method, request.url]).toEqual(['POST', '/parse'])
  expect(await json(request)).toEqual(PARSE_REQUEST)
})

test('returns a valid response that arrives just before the timeout', async () => {
  const { response, result } = await startExchange()
  vi.advanceTimersByTime(PARSE_TIMEOUT_MS - 1)
  response.end(VALID_BODY)
  expect(await result).toEqual(PARSE_RESPONSE)
})

test.each([400, 413, 422, 429, 500, 503])('returns null for status %i', async (status) => {
  const { response, result } = await startExchange()
  response.writeHead(status).end(VALID_BODY)
  expect(await result).toBeNull()
})

test.each([
  ['a Wi-Fi login page', '<html><body>Sign in to continue</body></html>'],
  ['an empty body', ''],
  ['truncated JSON', VALID_BODY.slice(0, 20)],
  ['JSON of another shape', '{"ok":true}'],
  ['an unknown action', JSON.stringify({ ...PARSE_RESPONSE, action: 'pay' })],
])('returns null for %s', async (_, body) => {
  const { response, result } = await startExchange()
  response.end(body)
  expect(await result).toBeNull()
})

test('returns null at the timeout, even if the response then completes', async () => {
  const { response, result } = await startExchange()
  response.write(' ')
  vi.advanceTimersByTime(PARSE_TIMEOUT_MS)
  response.end(VALID_BODY)
  expect(await result).toBeNull()
})

test('returns null when the connection is reset', async () => {
  const { response, result } = await startExchange()
  response.destroy()
  expect(await result).toBeNull()
})

test('returns null when the caller aborts', async () => {
  const controller = new AbortController()
  const { response, result } = await startExchange(controller.signal)
  controller.abort()
  response.end(VALID_BODY)
  expect(await result).toBeNull()
})
