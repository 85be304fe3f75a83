import type { Target } from '../contacts/index.ts'
import { convertToE164 } from '../phone-number/index.ts'
import { percentEncode } from './percent-encoding.ts'
import type { Address } from './types.ts'

/** Tones after a pause (",") or wait (";") character, or a written extension. */
const NUMBER_SUFFIX = /[,;].*$|(?:extension|ext|x|доб|дод|вн)\.?\s*\d+$/iu
/** Includes the invisible direction marks that phones put around copied numbers. */
const NUMBER_FORMATTING = /[\s()./\p{Pd}\p{Cf}]/gu
const DIAL_STRING = /^\+?\d{3,17}$/
const EMAIL_ADDRESS = /^[^\s@,;]+@[^\s@,;.]+(?:\.[^\s@,;.]+)+$/

/** Returns null when `target` cannot be handed off. `region` applies to a national number. */
export function parseAddress(target: Target, region: string): Address | null {
  const value = target.value.trim()
  return target.kind === 'phone' ? parsePhoneAddress(value, region) : parseEmailAddress(value)
}

function parsePhoneAddress(number: string, region: string): Address | null {
  const dialString = number.replace(NUMBER_SUFFIX, '').replace(NUMBER_FORMATTING, '')
  // "*" and "#" form service codes, and deleting them would produce another person's number.
  if (!DIAL_STRING.test(dialString)) return null
  const e164 = convertToE164(dialString, region)
  return {
    // The carrier completes a national number from the SIM's country, which can differ from `region`.
    value: e164 && dialString.startsWith('+') ? e164 : dialString,
    e164,
    omittedSuffix: NUMBER_SUFFIX.exec(number)?.[0] ?? null,
  }
}

function parseEmailAddress(address: string): Address | null {
  if (!EMAIL_ADDRESS.test(address)) return null
  return { value: address.split('@').map(percentEncode).join('@'), e164: null, omittedSuffix: null }
}
