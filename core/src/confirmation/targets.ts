import type { NumberLabel } from '../command/index.ts'
import type { Target } from '../contacts/index.ts'
import { arePhoneNumbersEqual, formatPhoneNumber } from '../phone-number/index.ts'

/** Each pattern covers the system labels and the common custom labels of both languages. */
const LABEL_PATTERNS: Record<NumberLabel, RegExp> = {
  mobile: /mobile|cell|iphone|моб|стільник/iu,
  home: /home|landline|дім|дом/iu,
  work: /work|office|business|company|робо|офіс|служб/iu,
}
const FAX_OR_PAGER_LABEL = /fax|pager|факс|пейджер/iu

/** Creates an unlabelled target from a typed or stored value, which may be invalid. */
export function createTarget(value: string): Target {
  return { kind: value.includes('@') ? 'email' : 'phone', value: value.trim(), label: null }
}

export function formatTarget(target: Target, region: string): string {
  return target.kind === 'phone' ? formatPhoneNumber(target.value, region) : target.value
}

export function hasLabel(target: Target, label: NumberLabel | null): boolean {
  return label !== null && LABEL_PATTERNS[label].test(target.label ?? '') && !isFaxOrPager(target)
}

export function hasValue(target: Target, value: string, region: string): boolean {
  return target.kind === 'phone'
    ? arePhoneNumbersEqual(target.value, value, region)
    : target.value.toLowerCase() === value.toLowerCase()
}

export function isFaxOrPager(target: Target): boolean {
  return FAX_OR_PAGER_LABEL.test(target.label ?? '')
}
