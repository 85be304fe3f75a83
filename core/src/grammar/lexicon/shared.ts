import type { Features } from './types.ts'

export const CALL: Features = { action: 'call' }
export const AUDIO_CALL: Features = { action: 'call', isAudioOnly: true }
export const FACETIME: Features = { action: 'facetime' }
export const FACETIME_AUDIO: Features = { action: 'facetime', isAudioOnly: true }
export const MESSAGE: Features = { action: 'message' }
export const MAIL: Features = { action: 'message', messenger: 'mail' }
export const TELL: Features = { action: 'message', verbClass: 'tell' }
export const ASK: Features = { action: 'message', verbClass: 'ask' }
export const REMIND: Features = { action: 'message', verbClass: 'remind' }
export const QUOTATIVE: Features = { introducer: 'quotative' }
export const QUOTATION: Features = { introducer: 'quotation' }

/** Recognisers write these in Latin letters in every language. */
export const LATIN_MESSENGER_NAMES: [string, Features][] = [
  ["whatsapp|whatsap|watsapp|watsap|what'sapp|(what's|what|watts) app", { messenger: 'whatsapp' }],
  ['telegram', { messenger: 'telegram' }],
  ['viber|vyber', { messenger: 'viber' }],
  ['signal', { messenger: 'signal' }],
  ['sms|s m s|imessage', { messenger: 'messages' }],
  ['email|e mail|gmail|g mail|mail', { messenger: 'mail' }],
]
