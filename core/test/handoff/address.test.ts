import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { parseAddress } from '../../src/handoff/index.ts'

const parseNumber = (value, region = 'US') =>
  parseAddress({ kind: 'phone', value, label: null }, region)
const parseEmail = (value) => parseAddress({ kind: 'email', value, label: null }, 'US')

describe('a phone number', () => {
  test.each([
    ['+1 (415) 555-0132', '+14155550132'],
    ['415.555.0132', '4155550132'],
    ['\u202A+1\u00A0415\u2011555\u20110132\u202C', '+14155550132'],
    ['+44 (0)20 7946 0018', '+442079460018'],
    ['112', '112'],
  ])('%s is dialled as %s', (number, expected) => {
    expect(parseNumber(number).value).toBe(expected)
  })

  test('without a country code is dialled as stored', () => {
    expect(parseNumber('050 000 0011', 'UA').value).toBe('0500000011')
  })

  test('without a country code gets the E.164 form of the device region', () => {
    expect(parseNumber('050 000 0011', 'UA').e164).toBe('+380500000011')
  })

  test.each(['US', 'ZZ'])('that is not valid in region %s has no E.164 form', (region) => {
    expect(parseNumber('050 000 0011', region).e164).toBeNull()
  })

  test.each(['*21*4155550132#', '#31#4155550132', '*100#', '1-800-FLOWERS', '415+555', '12', ''])(
    '"%s" is refused',
    (number) => {
      expect(parseNumber(number)).toBeNull()
    }
  )

  test.each([',,1234#', ';204', 'ext. 204', 'x204', 'дод. 204'])(
    'is cut before the suffix "%s", which is reported',
    (suffix) => {
      expect(parseNumber(`+1 415 555 0132 ${suffix}`)).toMatchObject({
        value: '+14155550132',
        omittedSuffix: suffix,
      })
    }
  )

  test('is refused or reduced to digits with an optional leading plus', () => {
    const unit = fc.constantFrom(...'01234567890123456789+*#,;() -&?%x')
    fc.assert(
      fc.property(fc.string({ unit }), (number) => {
        expect(parseNumber(number)?.value ?? 'refused').toMatch(/^(\+?\d+|refused)$/)
      })
    )
  })
})

describe('an e-mail address', () => {
  test('has its reserved characters encoded', () => {
    expect(parseEmail('a?cc=b&c%d+e@example.com').value).toBe('a%3Fcc%3Db%26c%25d%2Be@example.com')
  })

  test.each(['anna', 'anna@example', 'anna b@example.com', 'a@example.com,b@example.com'])(
    '"%s" is refused',
    (address) => {
      expect(parseEmail(address)).toBeNull()
    }
  )
})
