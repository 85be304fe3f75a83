import { normalizeTranscript } from '@sayso/core/grammar'
import type { Logger } from 'pino'
import type { ModelConfig } from '../config/index.ts'
import { isFaithfulRephrasing } from '../faithfulness/index.ts'
import type { Rephraser } from '../interpretation/index.ts'
import { isReportedSpeech, rephraseMessage, type RephraseInput } from '../rephrasing/index.ts'
import { requestRephrasing, type ModelResult } from './model-client.ts'
import type { ModelQuery } from './prompt.ts'

const WARM_UP_TIMEOUT_MS = 120_000
const WARM_UP_QUERY: ModelQuery = {
  language: 'en',
  verb: 'tell',
  recipient: 'Sam',
  text: 'to wait',
}

/** Asks the model about reported speech. On any failure the built-in rephraser's text stands. */
export function createModelRephraser(config: ModelConfig, logger: Logger): Rephraser {
  let inFlightCount = 0

  async function requestWithinLimit(query: ModelQuery, signal?: AbortSignal): Promise<ModelResult> {
    // Excess calls are not queued, because they would spend the app's timeout waiting.
    if (inFlightCount >= config.maxConcurrency) return { failure: 'concurrency_limit' }
    inFlightCount += 1
    const result = await requestRephrasing(config, query, signal)
    inFlightCount -= 1
    return result
  }

  return {
    async rephraseMessage(input, signal) {
      const builtInText = rephraseMessage(input)
      if (!isReportedSpeech(input)) return builtInText

      const result = await requestWithinLimit(buildModelQuery(input), signal)
      if ('message' in result) {
        const modelText = normalizeTranscript(result.message)
        if (isFaithfulRephrasing(input, { builtInText, modelText })) return modelText
      }

      const failure = 'failure' in result ? result.failure : 'unfaithful'
      logger.warn({ failure }, 'The built-in rephraser answered in place of the model.')
      return builtInText
    },
  }
}

/** Makes the endpoint load the model, which can take longer than a request's timeout. */
export async function warmUpModel(
  config: ModelConfig,
  logger: Logger,
  signal: AbortSignal
): Promise<void> {
  const warmUpConfig = { ...config, timeoutMs: WARM_UP_TIMEOUT_MS }
  const result = await requestRephrasing(warmUpConfig, WARM_UP_QUERY, signal)
  if ('failure' in result) logger.warn(result, 'The model did not answer the warm-up request.')
  else logger.info('The model is ready.')
}

function buildModelQuery({ body, contactQuery, language }: RephraseInput): ModelQuery {
  return { language, verb: body.verbClass, recipient: contactQuery, text: body.correctedText }
}
