import {
  formatTarget,
  isSpokenLabelMissing,
  isTargetStale,
  type Recipient,
} from '@sayso/core/confirmation'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Callout } from '@/components/ui/callout'
import { useCommandDetails, useConfirmationContext } from './use-confirmation'

/** Explains why the selected target may not be the one that the user expects. */
export function TargetWarning({ recipient }: { recipient: Recipient }): ReactNode {
  const { t } = useTranslation()
  const details = useCommandDetails()
  const context = useConfirmationContext()
  const name = recipient.displayName

  if (!recipient.target) return null
  if (isTargetStale(details, context)) {
    const target = formatTarget(recipient.target, context.region)
    return (
      <Callout variant="error" message={t('confirm.recipient.staleTarget', { name, target })} />
    )
  }
  if (details.numberLabel && isSpokenLabelMissing(details, context)) {
    return (
      <Callout message={t(`confirm.recipient.labelMissing.${details.numberLabel}`, { name })} />
    )
  }
  return null
}
