import { parseRequestSchema, parseResponseSchema, type ParseRequest } from '@sayso/core/command'
import type { RequestHandler, Response } from 'express'
import * as v from 'valibot'
import { interpretCommand, type Rephraser } from '../interpretation/index.ts'
import type { RateRecordStore } from '../rate-records/index.ts'
import { formatIssues } from '../validation/index.ts'
import { ApiError } from './api-error.ts'

export function createParseHandler(
  rateRecords: RateRecordStore,
  rephraser: Rephraser
): RequestHandler {
  return async (request, response) => {
    const parseRequest = validateRequest(request.body)
    const disconnectSignal = createDisconnectSignal(response)

    const decision = await rateRecords.countRequest(parseRequest.installId, new Date())
    if (!decision.isAllowed) {
      response.setHeader('Retry-After', decision.retryAfterSeconds)
      throw new ApiError('install_limit_exceeded', 'This installId exceeded its daily limit.')
    }

    const command = await interpretCommand(parseRequest, rephraser, disconnectSignal)
    if (!command) {
      throw new ApiError('not_a_command', 'transcript is not a call or message command.')
    }
    response.json(v.parse(parseResponseSchema, command))
  }
}

function validateRequest(body: unknown): ParseRequest {
  const result = v.safeParse(parseRequestSchema, body)
  if (result.success) return result.output
  throw new ApiError('invalid_request', formatIssues(result.issues, 'The body'))
}

function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController()
  response.once('close', () => {
    if (!response.writableEnded) controller.abort()
  })
  return controller.signal
}
