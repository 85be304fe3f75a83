import { applyBodyCorrections } from './body-corrections.ts'
import {
  hasCommandQuestionMark,
  removeEnclosingQuotes,
  removeFalseStops,
} from './body-punctuation.ts'
import type { Features } from './lexicon/types.ts'
import type { MessageBody } from './types.ts'
import { isPhrasedAsQuestion, joinWords, type Span, type Utterance } from './utterance.ts'

/**
 * Returns the body made of the words of `span`, or null when it is empty. `spokenSpan` adds the
 * adjacent words that may belong to the message.
 */
export function buildMessageBody(
  utterance: Utterance,
  features: Features,
  span: Span,
  spokenSpan = span
): MessageBody | null {
  const { verbClass = 'send', introducer = 'none' } = features
  // After "saying" or a colon, the speaker dictates the whole message.
  const isDictated = introducer === 'quotative' || introducer === 'quotation'
  const impliedText = isDictated ? undefined : features.impliedText
  const words = utterance.words.slice(span.start, span.end)
  if (words.length === 0) {
    const text = impliedText ?? findPunctuationBody(utterance)
    return text
      ? { exactText: text, correctedText: text, spokenText: text, verbClass, introducer }
      : null
  }

  const dropsQuestionMark = hasCommandQuestionMark(utterance, span, features)
  const formatText = (textSpan: Span, content = sliceText(utterance, textSpan)): string => {
    const text = removeEnclosingQuotes(
      getPrefix(utterance, textSpan.start) + content + getSuffix(utterance, textSpan.end)
    )
    const message = dropsQuestionMark ? text.replace(/ ?\?$/, '') : text
    return impliedText ? `${impliedText} ${message}` : message
  }
  const correctedWords = applyBodyCorrections({
    ...utterance,
    words: removeFalseStops({ ...utterance, words }),
  })
  return {
    exactText: formatText(span),
    correctedText: formatText(span, joinWords(correctedWords)),
    spokenText: formatText(spokenSpan),
    verbClass,
    introducer,
  }
}

/** Finds "???" in "Text Anna ???". A space separates it from the command's own punctuation. */
function findPunctuationBody(utterance: Utterance): string | undefined {
  const { text, words } = utterance
  const marks = /\s(.+)/s.exec(text.slice(words.at(-1)?.end))?.[1] ?? ''
  const endsCommand = marks === '?' && isPhrasedAsQuestion(utterance)
  return endsCommand || /^[.,:;]?$|^["'“”«»\s]+$|\p{L}/u.test(marks) ? undefined : marks
}

function sliceText({ text, words }: Utterance, { start, end }: Span): string {
  return text.slice(words[start]?.start, words[end - 1]?.end)
}

/** Returns the punctuation that belongs to `words[index]`: "-5", "#1", a quote or a list marker. */
function getPrefix({ words }: Utterance, index: number): string {
  const separator = words[index]?.separator ?? ''
  const spaceIndex = separator.lastIndexOf(separator.includes('\n') ? '\n' : ' ')
  return spaceIndex >= 0
    ? separator.slice(spaceIndex + 1).replace(/^[,:;]/, '')
    : separator.replace(/^[,.:;!?…—–]+/, '')
}

/** Returns the punctuation that closes the text before `words[end]`. */
function getSuffix({ text, words }: Utterance, end: number): string {
  return words[end]?.separator.replace(/[\s,;:—–-]/g, '') ?? text.slice(words[end - 1]?.end)
}
