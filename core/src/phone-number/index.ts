import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js'

/**
 * Returns the E.164 form without an extension, or null when `number` is not valid. `region` is the
 * ISO 3166-1 alpha-2 code that applies when `number` has no country code.
 */
export function convertToE164(number: string, region: string): string | null {
  return parseValidNumber(number, region)?.number ?? null
}

/** Numbers with different extensions are not equal. */
export function arePhoneNumbersEqual(first: string, second: string, region: string): boolean {
  return getComparisonKey(first, region) === getComparisonKey(second, region)
}

/** Uses the national format inside `region`. A number that is not valid is returned as given. */
export function formatPhoneNumber(number: string, region: string): string {
  const parsed = parseValidNumber(number, region)
  if (!parsed) return number
  return parsed.country === region ? parsed.formatNational() : parsed.formatInternational()
}

function getComparisonKey(number: string, region: string): string {
  return parseValidNumber(number, region)?.getURI() ?? number.replace(/[\s().-]/g, '')
}

function parseValidNumber(number: string, region: string): PhoneNumber | null {
  const parsed = parsePhoneNumberFromString(number, isSupportedCountry(region) ? region : undefined)
  return parsed?.isValid() ? parsed : null
}
