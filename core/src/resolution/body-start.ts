import type { MessageBody } from '../grammar/index.ts'

const CLAUSE_MARKER = /^(?:if|whether|(?:not )?to|чи|щоб|хай|нехай) /i

/** True when a word such as "that", "saying", "if" or "щоб" separates `body` from the name. */
export function isBodyStartMarked(body: MessageBody): boolean {
  return body.introducer !== 'none' || CLAUSE_MARKER.test(body.exactText)
}
