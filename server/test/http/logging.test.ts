import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { loadConfig } from '../../src/config/index.ts'
import { createApp, startHttpServer } from '../../src/http/index.ts'
import {
  createTestLogger,
  fetchJson,
  postParse,
  postRawBody,
  startTestServer,
  TEST_ENVIRONMENT,
  WAIT_OPTIONS,
} from '../support/test-server.ts'

const transcript = 'Tell Xanthippe that the zucchini is ready'
const SPOKEN_WORDS = /xanthippe|zucchini/i

describe('the request log', () => {
  it('has only the method, route, status and duration', async () => {
    const server = await startTestServer()
    await postParse(server, { transcript })

    expect(await waitForLogEntries(server)).toEqual([
      {
        level: 30,
        time: expect.any(Number),
        msg: 'Request completed.',
        method: 'POST',
        route: '/parse',
        status: 200,
        durationMs: expect.any(Number),
      },
    ])
  })

  it.each([
    ['malformed JSON', (server) => postRawBody(server, transcript)],
    ['an invalid field', (server) => postParse(server, { language: transcript })],
    ['a non-command', (server) => postParse(server, { transcript: 'zucchini' })],
    ['a URL', (server) => fetchJson(`${server.url}/zucchini?transcript=zucchini`)],
  ])('omits spoken text in %s', async (_description, sendRequest) => {
    const server = await startTestServer()
    await sendRequest(server)
    expect(JSON.stringify(await waitForLogEntries(server))).not.toMatch(SPOKEN_WORDS)
  })
})

describe('an unexpected error', () => {
  it('gets a JSON 500', async () => {
    const response = await postParse(await startFailingServer(), { transcript })
    expect(response).toMatchObject({ status: 500, body: { error: { code: 'internal_error' } } })
  })

  it('is logged with its stack frames but not its message', async () => {
    const server = await startFailingServer()
    await postParse(server, { transcript })

    expect(server.logEntries[0]).toMatchObject({
      errorName: 'RangeError',
      stackFrames: expect.stringContaining('interpretCommand'),
    })
    expect(JSON.stringify(server.logEntries)).not.toMatch(SPOKEN_WORDS)
  })
})

async function waitForLogEntries({ logEntries }) {
  await vi.waitFor(() => expect(logEntries).not.toEqual([]), WAIT_OPTIONS)
  return logEntries
}

async function startFailingServer() {
  const config = loadConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: 'postgres://unused' })
  const { logger, logEntries } = createTestLogger()
  const rateRecords = { countRequest: async () => ({ isAllowed: true }) }
  const rephraser = {
    rephraseMessage({ body }) {
      throw new RangeError(`Cannot rephrase:\n${body.exactText}`)
    },
  }
  const app = createApp({ config, logger, rateRecords, rephraser })
  const server = await startHttpServer(app, config)
  onTestFinished(server.close)
  return { url: server.url, logEntries }
}
