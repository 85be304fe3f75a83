import { spawnSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest'
import { buildServerBundle, startServerProcess } from '../../../dev/scripts/server-process.ts'
import { startFakeModel } from '../support/fake-model.ts'
import {
  createTestSchema,
  postParse,
  startTestServer,
  TEST_ENVIRONMENT,
  WAIT_OPTIONS,
} from '../support/test-server.ts'

// The bundle runs outside the repository, where it cannot resolve node_modules.
let bundlePath
beforeAll(() => {
  const directory = mkdtempSync(path.join(tmpdir(), 'sayso-server-'))
  bundlePath = path.join(directory, 'server.cjs')
  copyFileSync(buildServerBundle(), bundlePath)
  return () => rmSync(directory, { recursive: true })
}, 60_000)

describe('two server processes on one database', () => {
  it('allow exactly the limit under concurrent requests for one install', async () => {
    const { databaseUrl } = await createTestSchema()
    const settings = { DATABASE_URL: databaseUrl, INSTALL_LIMIT_PER_DAY: '75' }
    const servers = await Promise.all([startBundle(settings), startBundle(settings)])

    const installId = randomUUID()
    const responses = await Promise.all(
      Array.from({ length: 200 }, (_, index) => postParse(servers[index % 2], { installId }))
    )

    const statuses = responses.map(({ status }) => status).sort()
    expect(statuses).toEqual([...Array(75).fill(200), ...Array(125).fill(429)])
  })
})

describe('SIGTERM', () => {
  it('lets the request in flight finish, then exits with 0', async () => {
    const { databaseUrl } = await createTestSchema()
    const model = await startFakeModel()
    const server = await startBundle({ DATABASE_URL: databaseUrl, ...model.environment })
    await model.takeNextCall()
    const response = postParse(server, { transcript: 'Tell Anna that I love her' })
    const call = await model.takeNextCall()

    const exitCode = server.stopProcess()
    await vi.waitFor(() => expect(postParse(server)).rejects.toThrow(), WAIT_OPTIONS)
    call.sendMessage('I love you')

    expect((await response).body.messageText).toBe('I love you')
    expect(await exitCode).toBe(0)
  })
})

describe('a failed start', () => {
  it('prints one line for a missing setting and exits with 1', () => {
    expect(runBundleToExit({})).toMatchObject({
      status: 1,
      stderr: 'The server cannot start: DATABASE_URL is required.\n',
    })
  })

  it('prints one line for a port in use and exits with 1', async () => {
    const { databaseUrl } = await createTestSchema()
    const { url } = await startTestServer({ DATABASE_URL: databaseUrl })
    expect(runBundleToExit({ DATABASE_URL: databaseUrl, PORT: new URL(url).port })).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^The server cannot start: listen EADDRINUSE.*\n$/),
    })
  })
})

async function startBundle(settings) {
  const server = await startServerProcess([bundlePath], { ...TEST_ENVIRONMENT, ...settings })
  onTestFinished(server.stopProcess)
  return server
}

function runBundleToExit(env) {
  return spawnSync(process.execPath, [bundlePath], { env, encoding: 'utf8', timeout: 25_000 })
}
