import type { ContactCard, Target } from './types.ts'

/** System labels, and the words that users and synced accounts write in place of them. */
const LABEL_KEYS: [pattern: RegExp, key: string][] = [
  [/^(?:mobile|cell|мобільний|мобильный)$/i, 'mobile'],
  [/^(?:home|домашній|дім|домашний)$/i, 'home'],
  [/^(?:work|office|робочий|робота|рабочий)$/i, 'work'],
  [/^main$/i, 'main'],
  [/^other$/i, 'other'],
]

/** Returns the name that the system shows for `card`, or an empty string for a nameless card. */
export function getCardName(card: ContactCard): string {
  const structuredName = [card.givenName, card.middleName, card.familyName].join(' ')
  const names = [card.name, structuredName, ...(card.nicknames ?? []), card.company]
  const name = names.find((name) => name?.trim()) ?? ''
  return name.trim().replace(/\s+/g, ' ')
}

export function listCardTargets(card: ContactCard): Target[] {
  return [
    ...(card.phones ?? []).map(({ number, label }) => createTarget('phone', number, label)),
    ...(card.emails ?? []).map(({ address, label }) => createTarget('email', address, label)),
  ].filter((target) => target.value !== '')
}

/** Removes the `_$!<…>!$_` wrapper that iOS puts around system labels. */
export function unwrapLabel(label: string): string {
  return /^_\$!<(.*)>!\$_$/.exec(label)?.[1]?.toLowerCase() ?? label.trim()
}

function createTarget(kind: Target['kind'], value: string, label: string | undefined): Target {
  const labelText = unwrapLabel(label ?? '')
  const labelKey = LABEL_KEYS.find(([pattern]) => pattern.test(labelText))?.[1]
  return { kind, value: value.trim(), label: labelKey ?? (labelText || null) }
}
