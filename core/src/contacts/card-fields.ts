import type { ContactCard, Target } from './types.ts'

const SYSTEM_LABEL = /^(?:mobile|home|work|main|other)$/i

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
  const labelKey = SYSTEM_LABEL.test(labelText) ? labelText.toLowerCase() : labelText
  return { kind, value: value.trim(), label: labelKey || null }
}
