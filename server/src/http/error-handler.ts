import type { ErrorRequestHandler } from 'express'
import type { Logger } from 'pino'
import { DatabaseUnavailableError } from '../rate-records/index.ts'
import { ApiError } from './api-error.ts'

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const { status, code, message } = convertToApiError(error)
    if (code === 'internal_error') logger.error(redactError(error), 'Unexpected error.')
    response.locals.errorCode = code
    response.status(status).json({ error: { code, message } })
  }
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError('database_unavailable', 'The database is unavailable.')
  }
  return new ApiError('internal_error', 'The server failed to process the request.')
}

/** Omits the message and custom properties of `error`, which may quote the transcript. */
function redactError(error: unknown): { errorName: string; stackFrames?: string } {
  if (!(error instanceof Error)) return { errorName: typeof error }
  const messageLineCount = error.message.split('\n').length
  const stackFrames = error.stack?.split('\n').slice(messageLineCount).join('\n')
  return { errorName: error.name, stackFrames }
}
