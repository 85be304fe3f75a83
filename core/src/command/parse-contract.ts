import * as v from 'valibot'
import { MAX_TRANSCRIPT_LENGTH } from './limits.ts'
import { ACTIONS, CHANNELS, LANGUAGES } from './vocabulary.ts'

// The server sends these messages to the client, each after the name of its field.
export const parseRequestSchema = v.object(
  {
    installId: v.pipe(v.string('must be a string'), v.uuid('must be a UUID')),
    transcript: v.pipe(
      v.string('must be a string'),
      v.maxLength(MAX_TRANSCRIPT_LENGTH, `must be at most ${MAX_TRANSCRIPT_LENGTH} characters`)
    ),
    language: v.picklist(LANGUAGES, `must be one of: ${LANGUAGES.join(', ')}`),
  },
  (issue) => (issue.path ? 'is required' : 'must be a JSON object')
)
export type ParseRequest = v.InferOutput<typeof parseRequestSchema>

export const parseResponseSchema = v.object({
  action: v.picklist(ACTIONS),
  contactQuery: v.string(),
  channel: v.nullable(v.picklist(CHANNELS)),
  messageText: v.nullable(v.string()),
  confidence: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
})
export type ParseResponse = v.InferOutput<typeof parseResponseSchema>

export const parsedCommandSchema = v.object({
  ...parseResponseSchema.entries,
  source: v.picklist(['server', 'local']),
})
export type ParsedCommand = v.InferOutput<typeof parsedCommandSchema>
