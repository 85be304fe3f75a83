import type { RequestHandler } from 'express'
import type { Logger } from 'pino'

/** Logs one line per request, without the URL, headers, body or client address. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now()
    response.once('close', () => {
      const isCompleted = response.writableEnded
      const fields = {
        method: request.method,
        route: request.route?.path,
        status: isCompleted ? response.statusCode : undefined,
        errorCode: response.locals.errorCode,
        durationMs: Math.round(performance.now() - startTime),
      }
      logger.info(fields, isCompleted ? 'Request completed.' : 'Client disconnected.')
    })
    next()
  }
}
