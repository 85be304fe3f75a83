import cors from 'cors'
import express, { type Express } from 'express'
import type { Logger } from 'pino'
import type { Config } from '../config/index.ts'
import type { Rephraser } from '../interpretation/index.ts'
import type { RateRecordStore } from '../rate-records/index.ts'
import { createAddressLimit } from './address-limit.ts'
import { ApiError } from './api-error.ts'
import { createErrorHandler } from './error-handler.ts'
import { readJsonBody } from './json-body.ts'
import { createParseHandler } from './parse-handler.ts'
import { createRequestLog } from './request-log.ts'

interface AppDependencies {
  config: Config
  logger: Logger
  rateRecords: RateRecordStore
  rephraser: Rephraser
}

const PREFLIGHT_CACHE_SECONDS = 2 * 60 * 60

export function createApp({ config, logger, rateRecords, rephraser }: AppDependencies): Express {
  const app = express()
  app.disable('x-powered-by')
  app.disable('etag')
  app.set('trust proxy', config.trustedProxies)

  app.use(createRequestLog(logger))
  app.use(cors({ origin: config.allowedOrigins, maxAge: PREFLIGHT_CACHE_SECONDS }))

  app.get('/health', async (_request, response) => {
    await rateRecords.checkAvailability()
    response.json({ status: 'ok' })
  })
  app.post(
    '/parse',
    createAddressLimit(config.addressLimitPerMinute),
    readJsonBody,
    createParseHandler(rateRecords, rephraser)
  )

  app.use(() => {
    throw new ApiError('not_found', 'The endpoints are POST /parse and GET /health.')
  })
  app.use(createErrorHandler(logger))
  return app
}
