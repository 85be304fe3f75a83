import { isCommonNoun, isGivenName, splitWords } from '../contacts/index.ts'
import type { CommandParse, MessageBody } from '../grammar/index.ts'
import { isBodyStartMarked } from './body-start.ts'

/** `unknown` means that the transcript does not capitalize names. */
type LetterCase = 'capitalized' | 'lowerCase' | 'unknown'

/** Family names and notes on cards that can also be the first word of an English message. */
const ORDINARY_WORDS = new Set(
  `back best black block blue bond book brown call case chase check close cook cross do drew
  early fine fish free good grant gray green guess hand hang head hold hope hunt just key king land
  little lock long look love low mark may meet miss new no old pack park pass pay post power price
  rain read real rice rich ring rose rush short small snow so soon still storm sweet wait walk watch
  water white will wise wood young`.split(/\s+/)
)

/** A subject pronoun, an inverted question or a greeting needs no earlier word. */
const CLAUSE_STARTS = {
  en: /^(?:(?:i|we|he|she|they|hi|hey|hello|thanks|thank you|sorry|see you|it['’]s|you['’]re)\b|(?:are|can|could|did|do|have|is|will|would) (?:you|we|i|it|there)\b)/i,
  uk: /^(?:я|ми|ти|ви|привіт|вітаю|дякую|добрий|доброго)(?:[ ,.!?]|$)/i,
}
const DETERMINER = /^(?:the|a|an|my|our|your) /i
/** A verb that needs a subject: "is cancelled", "says hi". "Is the car ready" has its own. */
const PREDICATE =
  /^(?:(?:is|was|has|will)(?:n['’]t)? (?!(?:it|there|that|this|the|my|you|your) )|(?:says|said|wants|needs|called|starts|ends)\b)/i

/**
 * True when the last word of the name in `longer` can also be part of the message, as it is in
 * `shorter`: "text Chris park the car". Such a word stays in the message, where the user sees it.
 */
export function canBeMessageWord(shorter: CommandParse, longer: CommandParse): boolean {
  // An app that is named after the word closes the name.
  if (shorter.channel !== longer.channel) return false

  const words = splitWords(longer.contactQuery)
  const word = words.at(-1) ?? ''
  const letterCase = getLetterCase(longer.contactQuery)
  if (!longer.body) return letterCase === 'lowerCase' && ORDINARY_WORDS.has(word)
  if (longer.language === 'uk') return canBeUkrainianWord(words, letterCase, longer.body)

  // Three words that match one card are no coincidence: "Greg from conference".
  const isComplete = words.length > 2 || /['’]s$/i.test(shorter.contactQuery)
  return !isComplete && canBeEnglishWord(word, letterCase, longer.body)
}

function canBeEnglishWord(word: string, letterCase: LetterCase, body: MessageBody): boolean {
  const { exactText, introducer, verbClass } = body
  const isOrdinary = ORDINARY_WORDS.has(word)
  // Even "that" or "if" can continue such a word: "park that car", "call if you can".
  if (isOrdinary && letterCase === 'lowerCase' && verbClass === 'send') {
    return introducer === 'none' || introducer === 'complementizer'
  }
  if (isBodyStartMarked(body) || CLAUSE_STARTS.en.test(exactText)) return false
  if (PREDICATE.test(exactText) && (isCommonNoun(word) || isGivenName(word))) return true
  if (letterCase === 'capitalized' || verbClass === 'ask') return false
  if (isCommonNoun(word)) return !DETERMINER.test(exactText)
  return isOrdinary || letterCase === 'lowerCase'
}

/** A word of the name declines with the first name, unless it is a woman's family name. */
function canBeUkrainianWord(words: string[], letterCase: LetterCase, body: MessageBody): boolean {
  const isClauseStart = isBodyStartMarked(body) || CLAUSE_STARTS.uk.test(body.exactText)
  if (isClauseStart || body.verbClass === 'ask') return false

  const [firstName = ''] = words
  const word = words.at(-1) ?? ''
  if (isCommonNoun(word)) return true
  // No dative has these endings: "Ігорю вода закінчилась", "мамі Андрія не буде".
  if (/[аяи]$/.test(word)) return !/[аяи]$/.test(firstName)
  if (letterCase === 'capitalized' || /(?:нко|[ую]|ві|ці)$/.test(word)) return false

  const isMasculineDative = /(?:[ую]|[оеє]ві)$/.test(firstName)
  return isMasculineDative || letterCase === 'lowerCase'
}

/** Returns the letter case of the last word of `name`. */
function getLetterCase(name: string): LetterCase {
  if (/ \p{Lu}\S*\p{Ll}\S*$/u.test(name)) return 'capitalized'
  return /\p{Lu}.* \p{Ll}\S*$/u.test(name) ? 'lowerCase' : 'unknown'
}
