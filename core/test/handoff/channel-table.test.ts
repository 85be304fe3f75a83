import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { CHANNELS, MESSENGERS } from '../../src/command/index.ts'
import {
  buildHandoff,
  buildProbeUrl,
  HANDOFF_URL_SCHEMES,
  supportsPlatform,
} from '../../src/handoff/index.ts'

const PLATFORMS = ['ios', 'android']
const INTERNATIONAL_NUMBER = { value: '+14155550132', e164: '+14155550132', omittedSuffix: null }
const LOCAL_NUMBER = { value: '5550132', e164: null, omittedSuffix: null }
const EMAIL = { value: 'anna@example.com', e164: null, omittedSuffix: null }

function buildLink(channel, overrides = {}) {
  const address = channel === 'mail' ? EMAIL : INTERNATIONAL_NUMBER
  const request = { channel, platform: 'ios', address, text: 'Hi you', isAudioOnly: false }
  return buildHandoff({ ...request, ...overrides })
}

/** Splits at "?" and "&" alike, because an iOS `sms:` link has no "?". */
function decodeParameters(url) {
  const pairs = url.split(/[?&]/).slice(1)
  return pairs.map((pair) => pair.split('=').map(decodeURIComponent))
}

describe('links', () => {
  test.each([
    ['phone', {}, 'tel:+14155550132'],
    ['facetime', {}, 'facetime:+14155550132'],
    ['facetime', { isAudioOnly: true }, 'facetime-audio:+14155550132'],
    ['facetime', { address: EMAIL }, 'facetime:anna@example.com'],
    ['messages', {}, 'sms:+14155550132&body=Hi%20you'],
    ['messages', { platform: 'android' }, 'sms:+14155550132?body=Hi%20you'],
    ['whatsapp', {}, 'whatsapp://send?phone=14155550132&text=Hi%20you'],
    ['telegram', {}, 'tg://resolve?phone=14155550132&text=Hi%20you'],
    ['viber', {}, 'viber://forward?text=Hi%20you'],
    ['signal', {}, 'sgnl://signal.me/#p/+14155550132'],
    ['mail', {}, 'mailto:anna@example.com?body=Hi%20you'],
  ])('%s with %j opens %s', (channel, overrides, url) => {
    expect(buildLink(channel, overrides).url).toBe(url)
  })

  test.each([
    ['whatsapp', 'whatsapp://send?text=Hi%20you', 'link'],
    ['telegram', 'tg://msg?text=Hi%20you', 'link-and-clipboard'],
    ['viber', 'viber://forward?text=Hi%20you', 'link-and-clipboard'],
    ['signal', 'sgnl://signal.me/', 'clipboard'],
  ])('%s lets the user pick when the country is unknown', (channel, url, textTransport) => {
    const handoff = buildLink(channel, { address: LOCAL_NUMBER })
    expect(handoff).toEqual({ url, hasRecipient: false, textTransport })
  })

  test.each([
    ['whatsapp', 'whatsapp://send?phone=14155550132'],
    ['telegram', 'tg://resolve?phone=14155550132'],
    ['viber', 'viber://chat?number=%2B14155550132'],
    ['signal', 'sgnl://signal.me/#p/+14155550132'],
  ])('%s opens the chat when there is no text', (channel, url) => {
    const handoff = buildLink(channel, { text: '' })
    expect(handoff).toEqual({ url, hasRecipient: true, textTransport: null })
  })

  test('FaceTime is the only channel that Android lacks', () => {
    expect(CHANNELS.filter((channel) => !supportsPlatform(channel, 'android'))).toEqual([
      'facetime',
    ])
  })

  test('the declared schemes are exactly those that links and probes use', () => {
    const urls = CHANNELS.flatMap((channel) =>
      PLATFORMS.flatMap((platform) => [
        buildProbeUrl(channel, platform),
        buildLink(channel, { platform }).url,
        buildLink(channel, { platform, address: LOCAL_NUMBER, isAudioOnly: true }).url,
      ])
    )
    expect(new Set(urls.map((url) => url.split(':')[0]))).toEqual(new Set(HANDOFF_URL_SCHEMES))
  })
})

describe('text', () => {
  const reservedText = fc.constantFrom(...'&+%#?= \n', '&phone=1', '%26', 'ї', '👩‍👧')
  const unit = fc.oneof(reservedText, fc.string({ unit: 'grapheme', minLength: 1 }))
  const messageText = fc.string({ unit, minLength: 1, size: 'medium' })
  const messenger = fc.constantFrom(...MESSENGERS)
  const devicePlatform = fc.constantFrom(...PLATFORMS)

  test('decodes from the link unchanged, unless only the clipboard carries it', () => {
    fc.assert(
      fc.property(messenger, devicePlatform, messageText, (channel, platform, text) => {
        const { url, textTransport } = buildLink(channel, { platform, text })
        const parameters = Object.fromEntries(decodeParameters(url))
        const decodedText = (parameters.text ?? parameters.body)?.replaceAll('\r\n', '\n')
        expect(decodedText).toBe(textTransport === 'clipboard' ? undefined : text)
      })
    )
  })

  test('cannot add a parameter or a fragment', () => {
    const channels = fc.constantFrom('messages', 'whatsapp', 'telegram', 'mail')
    const listDelimiters = ({ url }) => url.match(/[?&=#]/g)
    fc.assert(
      fc.property(channels, devicePlatform, messageText, (channel, platform, text) => {
        const expected = listDelimiters(buildLink(channel, { platform }))
        expect(listDelimiters(buildLink(channel, { platform, text }))).toEqual(expected)
      })
    )
  })

  test.each(['we need salt & pepper', '2+2', '50% off'])('"%s" uses an Android intent', (text) => {
    expect(buildLink('messages', { platform: 'android', text }).textTransport).toBe('sms-intent')
  })

  test('that Android keeps intact uses the sms link', () => {
    expect(buildLink('messages', { platform: 'android' }).textTransport).toBe('link')
  })

  test.each([
    [200, 'link-and-clipboard'],
    [201, 'clipboard'],
  ])('of %i characters reaches Viber by %s', (length, textTransport) => {
    expect(buildLink('viber', { text: 'a'.repeat(length) }).textTransport).toBe(textTransport)
  })

  test('has CRLF line breaks in Mail', () => {
    expect(buildLink('mail', { text: 'a\nb\r\nc' }).url).toContain('body=a%0D%0Ab%0D%0Ac')
  })

  test('with a lone surrogate gets a replacement character', () => {
    expect(buildLink('messages', { text: 'a\uD83D' }).url).toContain('body=a%EF%BF%BD')
  })
})
