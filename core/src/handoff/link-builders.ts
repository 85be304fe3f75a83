import { percentEncode } from './percent-encoding.ts'
import type { Handoff, HandoffRequest } from './types.ts'

// No builder uses a messenger's https link: a browser could open it and send the text to a server.

/** Android SMS apps decode the body twice and split it at "&", which damages these characters. */
const ANDROID_SMS_UNSAFE_CHARACTERS = /[&+%]/
/** Viber truncates the text of a `forward` link after this many characters. */
const VIBER_MAX_TEXT_LENGTH = 200

export function buildPhoneLink({ address }: HandoffRequest): Handoff {
  return { url: `tel:${address.value}`, hasRecipient: true, textTransport: null }
}

export function buildFaceTimeLink({ address, isAudioOnly }: HandoffRequest): Handoff {
  const scheme = isAudioOnly ? 'facetime-audio' : 'facetime'
  return { url: `${scheme}:${address.value}`, hasRecipient: true, textTransport: null }
}

export function buildMessagesLink({ address, platform, text }: HandoffRequest): Handoff {
  const separator = platform === 'ios' ? '&' : '?'
  const needsIntent = platform === 'android' && ANDROID_SMS_UNSAFE_CHARACTERS.test(text)
  return {
    url: `sms:${address.value}${separator}body=${percentEncode(text)}`,
    hasRecipient: true,
    textTransport: needsIntent ? 'sms-intent' : 'link',
  }
}

export function buildWhatsAppLink({ address: { e164 }, text }: HandoffRequest): Handoff {
  return {
    url: `whatsapp://send${buildQuery({ phone: e164?.slice(1), text })}`,
    hasRecipient: e164 !== null,
    textTransport: 'link',
  }
}

export function buildTelegramLink({ address: { e164 }, text }: HandoffRequest): Handoff {
  if (e164 === null) {
    const url = `tg://msg${buildQuery({ text })}`
    return { url, hasRecipient: false, textTransport: 'link-and-clipboard' }
  }
  const url = `tg://resolve${buildQuery({ phone: e164.slice(1), text })}`
  return { url, hasRecipient: true, textTransport: 'link' }
}

/** A Viber link carries either a text or a recipient. */
export function buildViberLink({ address: { e164 }, text }: HandoffRequest): Handoff {
  if (text !== '' && text.length <= VIBER_MAX_TEXT_LENGTH) {
    const url = `viber://forward${buildQuery({ text })}`
    return { url, hasRecipient: false, textTransport: 'link-and-clipboard' }
  }
  const url = e164 ? `viber://chat${buildQuery({ number: e164 })}` : 'viber://chats'
  return { url, hasRecipient: e164 !== null, textTransport: 'clipboard' }
}

/** Signal requires a literal "+", and rejects a link that continues after the number. */
export function buildSignalLink({ address: { e164 } }: HandoffRequest): Handoff {
  const url = e164 ? `sgnl://signal.me/#p/${e164}` : 'sgnl://signal.me/'
  return { url, hasRecipient: e164 !== null, textTransport: 'clipboard' }
}

/** RFC 6068 requires CRLF line breaks in the body. */
export function buildMailLink({ address, text }: HandoffRequest): Handoff {
  const url = `mailto:${address.value}${buildQuery({ body: text.replace(/\r\n?|\n/g, '\r\n') })}`
  return { url, hasRecipient: true, textTransport: 'link' }
}

/** Omits empty values. `URLSearchParams` is unsuitable, because it encodes a space as "+". */
function buildQuery(parameters: Record<string, string | undefined>): string {
  const pairs = Object.entries(parameters).flatMap(([name, value]) =>
    value ? [`${name}=${percentEncode(value)}`] : []
  )
  return pairs.length > 0 ? `?${pairs.join('&')}` : ''
}
