import { MESSENGERS, type Action, type Language } from '../command/index.ts'
import { normalizeTranscript, tokenize } from './tokenizer.ts'
import type { CommandParse, MessageBody } from './types.ts'

type VerbMeaning = Exclude<Action, 'message'> | MessageBody['verbClass']

const VERBS: Record<Language, Map<string, VerbMeaning>> = {
  en: new Map([
    ['call', 'call'],
    ['facetime', 'facetime'],
    ['text', 'send'],
    ['message', 'send'],
    ['tell', 'tell'],
    ['ask', 'ask'],
    ['remind', 'remind'],
  ]),
  uk: new Map([
    ['подзвони', 'call'],
    ['зателефонуй', 'call'],
    ['фейстайм', 'facetime'],
    ['напиши', 'send'],
    ['скажи', 'tell'],
    ['передай', 'tell'],
    ['запитай', 'ask'],
    ['спитай', 'ask'],
    ['попроси', 'ask'],
    ['нагадай', 'remind'],
  ]),
}
const APP_PREPOSITIONS = ['on', 'у', 'в']
const COMPLEMENTIZERS = ['that', 'що']
const CLAUSE_MARKERS = [...COMPLEMENTIZERS, 'if', 'whether', 'not', 'to', 'чи', 'щоб']

/** Returns the best interpretation of `transcript`, or null when it is not a command. */
export function parseCommand(transcript: string, language: Language): CommandParse | null {
  return listCommandParses(transcript, language)[0] ?? null
}

/** Returns the best interpretation first, then those that end the name at another word. */
export function listCommandParses(transcript: string, language: Language): CommandParse[] {
  const text = normalizeTranscript(transcript)
  const [verb, ...words] = tokenize(text).filter((token) => token.kind !== 'punctuation')
  const meaning = VERBS[language].get(verb?.key ?? '')
  if (!meaning) return []
  const defaults = {
    numberLabel: null,
    isAudioOnly: false,
    callMessenger: null,
    spokenTarget: null,
    confidence: 0.9,
  }
  const joinWords = (end: number): string =>
    words
      .slice(0, end)
      .map((word) => word.text)
      .join(' ')
  if (meaning === 'call' || meaning === 'facetime') {
    const channel = meaning === 'call' ? 'phone' : 'facetime'
    return [
      { ...defaults, action: meaning, contactQuery: joinWords(words.length), channel, body: null },
    ]
  }
  const markerIndex = words
    .slice(0, 3)
    .findIndex(({ key }) => [...CLAUSE_MARKERS, ...APP_PREPOSITIONS].includes(key))
  const nameEnd = Math.max(markerIndex, 1)
  const hasAppPreposition = APP_PREPOSITIONS.includes(words[nameEnd]?.key ?? '')
  const channel =
    MESSENGERS.find((name) => hasAppPreposition && name === words[nameEnd + 1]?.key) ?? null
  const markerStart = channel ? nameEnd + 2 : nameEnd
  const hasComplementizer = COMPLEMENTIZERS.includes(words[markerStart]?.key ?? '')
  const exactText = text.slice(words[markerStart + Number(hasComplementizer)]?.start ?? text.length)
  const introducer = hasComplementizer ? 'complementizer' : 'none'
  const body: MessageBody | null = exactText
    ? { exactText, correctedText: exactText, verbClass: meaning, introducer }
    : null
  return [{ ...defaults, action: 'message', contactQuery: joinWords(nameEnd), channel, body }]
}
