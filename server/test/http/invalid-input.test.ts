import { gzipSync } from 'node:zlib'
import { MAX_REQUEST_BYTES, MAX_TRANSCRIPT_LENGTH } from '@sayso/core/command'
import fc from 'fast-check'
import { beforeEach, describe, expect, it } from 'vitest'
import {
  createParseRequest,
  postParse,
  postRawBody,
  startTestServer,
} from '../support/test-server.ts'

const VALID_BODY = JSON.stringify(createParseRequest({ transcript: 'Call Zoë' }))
const NESTED_ARRAY = '['.repeat(30_000) + ']'.repeat(30_000)

let server
beforeEach(async () => {
  server = await startTestServer()
})

describe('the body of POST /parse', () => {
  it.each([
    ['empty', '', 'installId is required.'],
    ['truncated', VALID_BODY.slice(0, -5), 'The body is not valid JSON.'],
    ['HTML', '<html></html>', 'The body is not valid JSON.'],
    ['a raw NUL', '\0', 'The body is not valid JSON.'],
    ['null', 'null', 'The body must be a JSON object.'],
    ['a string', '"Call Mom"', 'The body must be a JSON object.'],
    ['a deeply nested array', NESTED_ARRAY, 'installId is required.'],
    ['a deeply nested field', `{"transcript":${NESTED_ARRAY}}`, 'transcript must be a string.'],
  ])('gets a 400 when it is %s', async (_description, body, expectedMessage) => {
    const response = await postRawBody(server, body)
    expect(response.status).toBe(400)
    expect(response.body.error.message).toContain(expectedMessage)
  })

  it.each([
    ['form-encoded', 'language=en', { 'Content-Type': 'application/x-www-form-urlencoded' }],
    ['Latin-1', Buffer.from(VALID_BODY, 'latin1'), {}],
    ['declared as Latin-1', VALID_BODY, { 'Content-Type': 'application/json; charset=latin1' }],
    ['compressed', gzipSync(VALID_BODY), { 'Content-Encoding': 'gzip' }],
  ])('gets a 415 when it is %s', async (_description, body, headers) => {
    const response = await postRawBody(server, body, { headers })
    expect(response.status).toBe(415)
    expect(response.body.error.code).toBe('unsupported_media_type')
  })

  it('may start with a byte order mark', async () => {
    const response = await postRawBody(server, `\ufeff${VALID_BODY}`)
    expect(response.body.contactQuery).toBe('Zoë')
  })

  it('may be exactly as large as the limit', async () => {
    const response = await postRawBody(server, padBody(MAX_REQUEST_BYTES))
    expect(response.status).toBe(200)
  })

  it('gets a 413 one byte past the limit', async () => {
    const response = await postRawBody(server, padBody(MAX_REQUEST_BYTES + 1))
    expect(response.status).toBe(413)
    expect(response.body.error.message).toBe('The body must be at most 65536 bytes.')
  })

  it('gets a 413 past the limit without a Content-Length', async () => {
    const stream = new Blob([padBody(10 * MAX_REQUEST_BYTES)]).stream()
    const response = await postRawBody(server, stream, { duplex: 'half' })
    expect(response.status).toBe(413)
  })

  it('gets a 400 or 415 for arbitrary bytes or JSON', async () => {
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json()), async (body) => {
        expect((await postRawBody(server, body)).status).toBeOneOf([400, 415])
      })
    )
  })
})

describe('the fields of POST /parse', () => {
  it.each([
    [{ installId: undefined }, 'installId is required.'],
    [{ installId: 'abc\0' }, 'installId must be a UUID.'],
    [{ transcript: 7 }, 'transcript must be a string.'],
    [{ language: 'fr' }, 'language must be one of: en, uk.'],
  ])('names the fault in %j', async (fields, message) => {
    expect(await postParse(server, fields)).toMatchObject({
      status: 400,
      body: { error: { code: 'invalid_request', message } },
    })
  })

  it('returns the whole text of a transcript at the length limit', async () => {
    const prefix = 'Text Anna that '
    const text = 'Dinner'.padEnd(MAX_TRANSCRIPT_LENGTH - prefix.length - 1, ' is ready') + 'y'
    const response = await postParse(server, { transcript: prefix + text })
    expect(response.body.messageText).toBe(text)
  })

  it('rejects a transcript past the length limit', async () => {
    const response = await postParse(server, { transcript: 'a'.repeat(MAX_TRANSCRIPT_LENGTH + 1) })
    expect(response.status).toBe(400)
    expect(response.body.error.message).toBe('transcript must be at most 10000 characters.')
  })

  it.each([
    ['NUL', "Text Zoë\0 that I'm late\0"],
    ['lone surrogates', "Text \ud83dZoë that I'm late\udc00"],
    ['irregular spacing', "  Text\u00a0Zoë \t that\r\nI'm late "],
    ['a curly apostrophe', 'Text Zoë that I’m late'],
    ['decomposed letters', "Text Zoe\u0308 that I'm late"],
  ])('parses a transcript with %s like clean text', async (_description, transcript) => {
    const response = await postParse(server, { transcript })
    expect(response.body).toMatchObject({ contactQuery: 'Zoë', messageText: "I'm late" })
  })

  it('answers 200 or 422 for arbitrary UTF-16 code units', async () => {
    const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code))
    const prefix = fc.constantFrom('', 'Call ', 'Tell Anna that she ', 'Скажи Анні, щоб ')
    const fields = fc.record({
      transcript: fc.tuple(prefix, fc.string({ unit: codeUnit })).map((parts) => parts.join('')),
      language: fc.constantFrom('en', 'uk'),
    })
    await fc.assert(
      fc.asyncProperty(fields, async (requestFields) => {
        expect((await postParse(server, requestFields)).status).toBeOneOf([200, 422])
      })
    )
  })
})

function padBody(byteCount) {
  return VALID_BODY + ' '.repeat(byteCount - Buffer.byteLength(VALID_BODY))
}
