import { isUtf8 } from 'node:buffer'
import { MAX_REQUEST_BYTES } from '@sayso/core/command'
import express, { type RequestHandler } from 'express'
import { ApiError } from './api-error.ts'

const parseJson = express.json({
  limit: MAX_REQUEST_BYTES,
  inflate: false,
  // Scalars pass here, so that the request schema reports them as the wrong type.
  strict: false,
  // The decoder would silently replace invalid bytes, which changes the user's words.
  verify(_request, _response, bytes) {
    if (!isUtf8(bytes)) throw createMediaTypeError()
  },
})

/** Sets `request.body`. The parser's own errors quote the body, so each becomes an `ApiError`. */
export const readJsonBody: RequestHandler = (request, response, next) => {
  if (request.is('application/json') === false) throw createMediaTypeError()
  parseJson(request, response, (error?: { status?: number }) => {
    next(error && createBodyError(error.status))
  })
}

function createBodyError(status: number | undefined): ApiError {
  switch (status) {
    case 413:
      return new ApiError('body_too_large', `The body must be at most ${MAX_REQUEST_BYTES} bytes.`)
    case 415:
      return createMediaTypeError()
    default:
      return new ApiError('invalid_json', 'The body is not valid JSON.')
  }
}

function createMediaTypeError(): ApiError {
  return new ApiError(
    'unsupported_media_type',
    'The body must be uncompressed UTF-8 with Content-Type: application/json.'
  )
}
