import { describe, expect, it } from 'vitest'
import { fetchJson, postParse, startTestServer } from '../support/test-server.ts'

const ALLOWED_ORIGIN = 'https://app.example.com'

describe('POST /parse', () => {
  it('replies with the five fields of the contract', async () => {
    const server = await startTestServer()
    const { body } = await postParse(server, { transcript: 'Tell Anna that I love her' })
    expect(body).toEqual({
      action: 'message',
      contactQuery: 'Anna',
      channel: null,
      messageText: 'I love you',
      confidence: expect.any(Number),
    })
  })

  it('parses in the requested language', async () => {
    const server = await startTestServer()
    const { body } = await postParse(server, { transcript: 'Подзвони мамі', language: 'uk' })
    expect(body).toMatchObject({ action: 'call', contactQuery: 'мамі', channel: 'phone' })
  })

  it.each(['What a nice day', '', '   '])(
    'answers 422 for the transcript %j',
    async (transcript) => {
      const response = await postParse(await startTestServer(), { transcript })
      expect(response).toMatchObject({ status: 422, body: { error: { code: 'not_a_command' } } })
    }
  )
})

describe('GET /health', () => {
  it('answers 200 when the database is available', async () => {
    const { url } = await startTestServer()
    expect(await fetchJson(`${url}/health`)).toMatchObject({ status: 200, body: { status: 'ok' } })
  })
})

describe('other routes', () => {
  it.each(['/', '/parse', '/%E0%A4%A'])('answers GET %s with a JSON 404', async (path) => {
    const { url } = await startTestServer()
    const response = await fetchJson(url + path)
    expect(response).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } })
  })
})

describe('CORS', () => {
  it.each([
    [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
    ['https://other.example.com', null],
  ])('answers a preflight from %s with the allowed origin %s', async (origin, expected) => {
    const { url } = await startTestServer({ ALLOWED_ORIGINS: ALLOWED_ORIGIN })
    const { headers } = await fetch(`${url}/parse`, {
      method: 'OPTIONS',
      headers: { Origin: origin, 'Access-Control-Request-Method': 'POST' },
    })
    expect(headers.get('Access-Control-Allow-Origin')).toBe(expected)
  })

  it('lets an allowed origin read an error', async () => {
    const server = await startTestServer({ ALLOWED_ORIGINS: ALLOWED_ORIGIN })
    const options = { headers: { Origin: ALLOWED_ORIGIN } }
    const { headers } = await postParse(server, { language: 'fr' }, options)
    expect(headers.get('Access-Control-Allow-Origin')).toBe(ALLOWED_ORIGIN)
  })
})
