import type { CommandDetails } from '@sayso/core/confirmation'
import type { Candidate, Target } from '@sayso/core/contacts'
import type { TFunction } from 'i18next'

export function getFormTitle({ action, isAudioOnly }: CommandDetails, t: TFunction): string {
  const isFaceTimeAudio = action === 'facetime' && isAudioOnly
  return t(`confirm.title.${isFaceTimeAudio ? 'facetimeAudio' : action}`)
}

export function getChooserTitle(details: CommandDetails, t: TFunction): string {
  const { action, candidates, contactQuery: name, recipient } = details
  if (recipient || candidates.length === 0) {
    return t(`confirm.title.${action === 'message' ? 'messageRecipient' : 'callRecipient'}`)
  }
  const hasRelation = candidates.some(({ relation }) => relation !== null)
  return t(`confirm.title.${hasRelation ? 'relationMatch' : 'severalMatches'}`, { name })
}

export function getTargetLabel({ kind, label }: Target, t: TFunction): string {
  const translations = t('confirm.targetLabels', { returnObjects: true })
  return translateLabel(kind === 'phone' && label ? label : kind, translations)
}

export function describeRelation(
  { label, ownerName }: NonNullable<Candidate['relation']>,
  t: TFunction
): string {
  const translations = t('confirm.relationLabels', { returnObjects: true })
  return t('confirm.chooser.relation', { label: translateLabel(label, translations), ownerName })
}

/** `label` can be the user's own text, so it is never used as an i18next key. */
function translateLabel(label: string, translations: Record<string, string>): string {
  return new Map(Object.entries(translations)).get(label.toLowerCase()) ?? label
}
