import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js'

// In this module, `region` is the ISO 3166-1 alpha-2 code that applies to a number without a
// country code. An unknown code is treated as no region.

const SUFFIX_LENGTH = 6

/** Returns the E.164 form without an extension, or null when `number` is not valid. */
export function convertToE164(number: string, region: string): string | null {
  const parsed = parseNumber(number, region)
  return parsed?.isValid() ? parsed.number : null
}

/** Uses the national format inside `region`. Text that is not only a valid number is unchanged. */
export function formatPhoneNumber(number: string, region: string): string {
  // Formatting would drop pauses, tone digits and letters.
  if (/[\p{L},;*#]/u.test(number)) return number
  const parsed = parseNumber(number, region)
  if (!parsed?.isValid()) return number
  return parsed.country === region ? parsed.formatNational() : parsed.formatInternational()
}

/** Ignores punctuation and an omitted country code. Different extensions are not equal. */
export function arePhoneNumbersEqual(first: string, second: string, region: string): boolean {
  if (removePunctuation(first) === removePunctuation(second)) return true
  if (getNumberSuffix(first) !== getNumberSuffix(second)) return false
  return isFormOfNumber(first, second, region) || isFormOfNumber(second, first, region)
}

/** Returns the last digits of `number`, which equal numbers share. It does no parsing. */
export function getNumberSuffix(number: string): string {
  return number.replace(/\D/g, '').slice(-SUFFIX_LENGTH)
}

/** Returns the digits of a complete or partial number, without a country code or trunk zero. */
export function getNationalDigits(number: string): string {
  const digits = parsePhoneNumberFromString(number)?.nationalNumber ?? number.replace(/\D/g, '')
  return digits.replace(/^0(?=\d{4})/, '')
}

function isFormOfNumber(form: string, number: string, region: string): boolean {
  const parsed = parseNumber(number, region)
  if (!parsed) return false
  // A number that is not valid in `region` can be a national form from the other one's country.
  const parsedInRegion = parseNumber(form, region)
  const parsedForm = parsedInRegion?.isValid()
    ? parsedInRegion
    : parsePhoneNumberFromString(form, { defaultCallingCode: parsed.countryCallingCode })
  return parsedForm?.getURI() === parsed.getURI()
}

function parseNumber(number: string, region: string): PhoneNumber | undefined {
  return parsePhoneNumberFromString(number, isSupportedCountry(region) ? region : undefined)
}

function removePunctuation(number: string): string {
  return number.replace(/[^\p{L}\p{N}+*#,;]/gu, '')
}
