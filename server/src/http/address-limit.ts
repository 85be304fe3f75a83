import type { RequestHandler } from 'express'
import { MINUTE, rateLimit } from 'express-rate-limit'
import { ApiError } from './api-error.ts'

/** Counts in memory, so that client addresses are never stored. IPv6 clients count per /56. */
export function createAddressLimit(limitPerMinute: number): RequestHandler {
  const message = `This address exceeded ${limitPerMinute} requests per minute.`
  return rateLimit({
    windowMs: MINUTE,
    limit: limitPerMinute,
    // The library's diagnostics print client addresses and bypass the logger.
    validate: false,
    handler: (_request, _response, next) => next(new ApiError('address_limit_exceeded', message)),
  })
}
