import type { Features } from './lexicon/types.ts'
import type { Match } from './phrase-table.ts'
import type { Utterance } from './utterance.ts'

/** Matches a channel that suits the action in `features`: "on Telegram", "by text", "with video". */
export function matchChannel(
  { words, lexicon }: Utterance,
  start: number,
  features: Features
): Match<Features> | null {
  const preposition = lexicon.appPrepositions.match(words, start)
  const channel =
    (preposition && lexicon.apps.match(words, preposition.end)) ??
    lexicon.channelPhrases.match(words, start)
  return channel && isCompatible(features, channel.value) ? channel : null
}

/** Matches an object that suits the action in `features`: "a quick call", "a WhatsApp message". */
export function matchObject(
  { words, lexicon }: Utterance,
  start: number,
  features: Features
): Match<Features> | null {
  const nounStart = lexicon.objectPrefixes.skip(words, start)
  const app = lexicon.apps.match(words, nounStart)
  const candidates = [lexicon.objects.match(words, nounStart)]
  if (app?.value.messenger) {
    const noun = lexicon.objects.match(words, app.end)
    candidates.unshift(noun && { value: { ...noun.value, ...app.value }, end: noun.end })
    // "What's up" is an app only after an article.
    const isGreeting = nounStart === start && lexicon.questionWords.has(words, start)
    if (!isGreeting) candidates.push({ value: { action: 'message', ...app.value }, end: app.end })
  }
  return candidates.find((object) => object && isCompatible(features, object.value)) ?? null
}

/** A call can become a video call, but neither can become a message, nor the reverse. */
function isCompatible(current: Features, added: Features): boolean {
  if (!current.action || !added.action) return true
  return (current.action === 'message') === (added.action === 'message')
}
