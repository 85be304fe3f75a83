import type { RequestHandler } from 'express'
import { rateLimit } from 'express-rate-limit'
import { ApiError } from './api-error.ts'

const WINDOW_SECONDS = 60

/** Counts in memory, so that client addresses are never stored. IPv6 clients count per /56. */
export function createAddressLimit(limitPerMinute: number): RequestHandler {
  const message = `This address exceeded ${limitPerMinute} requests per minute.`
  return rateLimit({
    windowMs: WINDOW_SECONDS * 1_000,
    limit: limitPerMinute,
    legacyHeaders: false,
    // The library's diagnostics print client addresses and bypass the logger.
    validate: false,
    handler(_request, response, next) {
      response.setHeader('Retry-After', WINDOW_SECONDS)
      next(new ApiError('address_limit_exceeded', message))
    },
  })
}
