import { parseRecipientInput, selectManualTarget } from '@sayso/core/confirmation'
import { getPrimaryTargetKind } from '@sayso/core/handoff'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { CHANNEL_ICONS } from '@/components/channel/channel-icons'
import { Button } from '@/components/ui/button'
import { Section } from '@/components/ui/section'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/lib/use-announcement'
import { useRuntime } from '@/lib/use-runtime'
import { ConfirmBody } from './confirm-body'
import { ContactsAccessCallout } from './contacts-access-callout'
import { RecipientInput } from './recipient-input'
import { useCommandDetails, useConfirmationContext } from './use-confirmation'

/** Takes a typed number or address when the address book is unavailable. */
export function ManualTargetForm({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useTranslation()
  const { acceptConfirmation, editConfirmation } = useRuntime().confirmationFlow
  const details = useCommandDetails()
  const context = useConfirmationContext()
  const [wasSubmitted, setSubmitted] = useState(false)
  const kind = getPrimaryTargetKind(details.channel)
  const label = t(`confirm.recipient.targetKind.${kind}`)
  const target = parseRecipientInput(details, context)
  const isPhoneCall = details.channel === 'phone'
  const error = wasSubmitted && !target ? t(`confirm.chooser.invalidInput.${kind}`) : null
  useAnnouncement(error)

  function submitTarget(): void {
    setSubmitted(true)
    if (!target) return
    editConfirmation((current) => selectManualTarget(current, target, context))
    onDone()
    // A phone call has nothing else to review.
    if (isPhoneCall) void acceptConfirmation()
  }

  return (
    <ConfirmBody
      footer={
        <Button
          label={t(isPhoneCall ? 'confirm.accept.phone' : 'confirm.chooser.continue')}
          icon={isPhoneCall ? CHANNEL_ICONS.phone : undefined}
          disabled={details.recipientInput.trim() === ''}
          onPress={submitTarget}
        />
      }>
      <Section title={label}>
        <RecipientInput
          label={label}
          placeholder={t(`confirm.typeTarget.${kind}`)}
          inputMode={kind === 'phone' ? 'tel' : 'email'}
          onSubmitEditing={submitTarget}
        />
        {error && (
          <Text variant="caption" color="destructive">
            {error}
          </Text>
        )}
      </Section>
      <ContactsAccessCallout />
      {details.recipient && (
        <Button variant="ghost" label={t('confirm.chooser.back')} onPress={onDone} />
      )}
    </ConfirmBody>
  )
}
