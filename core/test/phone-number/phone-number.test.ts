import { arePhoneNumbersEqual, convertToE164, formatPhoneNumber } from '@sayso/core/phone-number'
import fc from 'fast-check'
import { expect, test } from 'vitest'

test.each([
  ['(202) 555-0110', 'US', '+12025550110'],
  ['067 123 45 67', 'UA', '+380671234567'],
  ['+380 67 123 4567', 'ZZ', '+380671234567'],
  ['+1 202 555 0110 ext. 204', 'US', '+12025550110'],
  ['067 123 45 67', 'US', null],
  ['(202) 555-0110', 'ZZ', null],
  ['911', 'US', null],
])('the E.164 form of %s in region %s is %s', (number, region, expected) => {
  expect(convertToE164(number, region)).toBe(expected)
})

test.each([
  ['+12025550110', '(202) 555-0110'],
  ['+380671234567', '+380 67 123 4567'],
  ['+12025550110,,31', '+12025550110,,31'],
  ['*100#', '*100#'],
  ['555 01', '555 01'],
])('%s is displayed as %s in the US', (number, expected) => {
  expect(formatPhoneNumber(number, 'US')).toBe(expected)
})

test.each([
  ['+1 202 555 0110', '(202) 555-0110', true],
  ['+380 67 123 4567', '067 123 45 67', true],
  ['9-1-1', '911', true],
  ['+1 202 555 0110', '+1 312 555 0110', false],
  ['+1 202 555 0110', '+7 202 555 0110', false],
  ['+1 202 555 0110 ext. 1', '+1 202 555 0110 ext. 2', false],
  ['+1 202 555 0110', '+1 202 555 0110,,31', false],
])('equality of %s and %s in the US is %s', (first, second, expected) => {
  expect(arePhoneNumbersEqual(first, second, 'US')).toBe(expected)
})

test('formatting never changes which number is meant', () => {
  const number = fc.oneof(fc.stringMatching(/^(\+1 ?202|202|\+380 ?67|067)\d{7}$/), fc.string())
  fc.assert(
    fc.property(number, fc.constantFrom('US', 'UA', 'ZZ'), (number, region) => {
      expect(arePhoneNumbersEqual(formatPhoneNumber(number, region), number, region)).toBe(true)
    })
  )
})
