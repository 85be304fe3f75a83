import type { ParseResponse } from '../command/index.ts'
import { haveSameWords } from '../contacts/index.ts'
import type { CommandParse } from '../grammar/index.ts'
import { isBodyStartMarked } from './body-start.ts'

/**
 * Adapts `response`, which the server derived from `serverParse`, to the name of `selectedParse`
 * by moving words between the name and the text. Returns null when that would lose or misstate a word.
 */
export function moveNameBoundary(
  response: ParseResponse,
  serverParse: CommandParse,
  selectedParse: CommandParse
): ParseResponse | null {
  if (selectedParse === serverParse) return response

  const { contactQuery, channel, body } = selectedParse
  const renamedResponse = { ...response, contactQuery, channel }
  if (!body) return { ...renamedResponse, messageText: null }

  const serverBody = serverParse.body?.exactText ?? ''
  if (serverBody === body.exactText) return renamedResponse
  // The server rephrases a question or a request only if its body starts at the right word.
  if (isBodyStartMarked(body) || body.verbClass === 'ask') return null

  const serverText = response.messageText ?? ''
  const messageText =
    serverBody.length > body.exactText.length
      ? removeLeadingWords(serverText, serverBody, body.exactText)
      : prependWords(serverText, serverBody, body.exactText)
  return messageText
    ? { ...renamedResponse, messageText: copyCapital(serverText, messageText) }
    : null
}

/** Removes from `serverText` the words that `serverBody` has before `body`. */
function removeLeadingWords(serverText: string, serverBody: string, body: string): string | null {
  const movedText = serverBody.slice(0, -body.length)
  const isRemovable =
    serverBody.endsWith(body) && serverText.toLowerCase().startsWith(movedText.toLowerCase())
  return isRemovable ? serverText.slice(movedText.length) : null
}

/**
 * Adds to `serverText` the words that `body` has before `serverBody`. A pronoun can refer to those
 * words ("Bill lost his keys"), so a text that the server rephrased without them is not reused.
 */
function prependWords(serverText: string, serverBody: string, body: string): string | null {
  return body.endsWith(serverBody) && haveSameWords(serverText, serverBody) ? body : null
}

/** Capitalizes `text` if `source` is capitalized. */
function copyCapital(source: string, text: string): string {
  if (!/^\p{Lu}/u.test(source)) return text
  // Words such as "iPhone" and addresses keep their spelling.
  return text.replace(/^\p{Ll}(?=[\p{Ll}']*[,.!?]?(?: |$))/u, (letter) => letter.toUpperCase())
}
