import { once } from 'node:events'
import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'
import { expect, onTestFinished, vi } from 'vitest'
import { WAIT_OPTIONS } from './test-server.ts'

/** An OpenAI-compatible endpoint that holds each call open until the test answers it. */
export async function startFakeModel() {
  const calls = []
  let takenCount = 0

  const server = createServer(async (request, response) => {
    calls.push({
      request,
      response,
      closed: once(response, 'close'),
      body: await json(request),
      sendMessage: (message) => response.end(createCompletion(JSON.stringify({ message }))),
    })
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => server.close().closeAllConnections())

  return {
    environment: {
      MODEL_URL: `http://127.0.0.1:${server.address().port}/v1`,
      MODEL_NAME: 'test-model',
      MODEL_TIMEOUT_MS: '3000',
    },
    calls,
    async takeNextCall() {
      await vi.waitFor(() => expect(calls.length).toBeGreaterThan(takenCount), WAIT_OPTIONS)
      return calls[takenCount++]
    },
  }
}

export function createCompletion(content, finishReason = 'stop') {
  const message = { role: 'assistant', content }
  return JSON.stringify({ choices: [{ index: 0, finish_reason: finishReason, message }] })
}
