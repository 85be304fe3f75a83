import * as v from 'valibot'
import type { ModelConfig } from '../config/index.ts'
import { buildChatMessages, type ModelQuery } from './prompt.ts'

/** `failure` is safe to log: it never quotes the query or the reply. */
export type ModelResult = { message: string } | { failure: string }

const JSON_OVERHEAD_TOKENS = 32

// One flat object: llama.cpp silently skips the schema keywords that it does not support.
const REPLY_JSON_SCHEMA = {
  type: 'object',
  properties: { message: { type: 'string' } },
  required: ['message'],
  additionalProperties: false,
}

const replySchema = v.pipe(v.string(), v.parseJson(), v.strictObject({ message: v.string() }))

const choiceSchema = v.object({
  // Any other value means that the output was truncated or filtered.
  finish_reason: v.literal('stop'),
  message: v.object({ content: replySchema }),
})

const completionSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ choices: v.tuple([choiceSchema]) })
)

/** Calls an OpenAI-compatible endpoint once, with no retry. Never rejects. */
export async function requestRephrasing(
  config: ModelConfig,
  query: ModelQuery,
  signal?: AbortSignal
): Promise<ModelResult> {
  const timeoutSignal = AbortSignal.timeout(config.timeoutMs)
  try {
    const response = await fetch(`${config.baseUrl.replace(/\/$/, '')}/chat/completions`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(config.apiKey && { Authorization: `Bearer ${config.apiKey}` }),
      },
      body: JSON.stringify(buildRequestBody(config, query)),
      // A redirect would send dictated text to an address that the operator did not configure.
      redirect: 'manual',
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    })
    const responseText = await response.text()
    if (!response.ok) return { failure: `http_${response.status}` }

    const completion = v.safeParse(completionSchema, responseText)
    if (!completion.success) return { failure: 'invalid_reply' }
    return completion.output.choices[0].message.content
  } catch {
    if (signal?.aborted) return { failure: 'cancelled' }
    return { failure: timeoutSignal.aborted ? 'timeout' : 'connection_failed' }
  }
}

function buildRequestBody(config: ModelConfig, query: ModelQuery): object {
  return {
    model: config.name,
    messages: buildChatMessages(query),
    temperature: 0,
    // A token is at least one byte, so a faithful reply always fits.
    max_tokens: Buffer.byteLength(query.text) + JSON_OVERHEAD_TOKENS,
    reasoning_effort: config.reasoningEffort,
    // llama.cpp and Ollama read the schema only in this nested form.
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'rephrased_message', strict: true, schema: REPLY_JSON_SCHEMA },
    },
  }
}
