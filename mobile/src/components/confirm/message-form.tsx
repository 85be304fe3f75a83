import type { Messenger } from '@sayso/core/command'
import { selectChannel } from '@sayso/core/confirmation'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { MessengerSelector } from '@/components/channel/messenger-selector'
import { Button } from '@/components/ui/button'
import { Section } from '@/components/ui/section'
import { useRuntime } from '@/lib/use-runtime'
import { ChangeRecipientButton } from './change-recipient-button'
import type { FormProps } from './form-props'
import { MessageEditor } from './message-editor'
import { PersonSummary } from './person-summary'
import { TargetPicker } from './target-picker'
import { TargetWarning } from './target-warning'
import { useCommandDetails } from './use-confirmation'

export function MessageForm({ recipient, onChangeRecipient }: FormProps): ReactNode {
  const { t } = useTranslation()
  const { editConfirmation } = useRuntime().confirmationFlow
  const { channel, usesChatPicker } = useCommandDetails()

  function changeMessenger(messenger: Messenger): void {
    editConfirmation((current, context) => selectChannel(current, messenger, context))
  }

  function toggleChatPicker(): void {
    editConfirmation((current) => ({ ...current, usesChatPicker: !usesChatPicker }))
  }

  return (
    <>
      <Section title={t('confirm.recipient.heading')}>
        <TargetWarning recipient={recipient} />
        <TargetPicker
          header={<RecipientRow recipient={recipient} onChangeRecipient={onChangeRecipient} />}
        />
      </Section>
      <Section title={t('confirm.message.heading')}>
        <MessageEditor />
      </Section>
      <Section title={t('confirm.message.sendWith')}>
        <MessengerSelector
          label={t('confirm.message.sendWith')}
          value={channel as Messenger}
          onChange={changeMessenger}
        />
        {channel === 'telegram' && (
          <Button
            variant="link"
            size="small"
            label={t(`confirm.message.${usesChatPicker ? 'useNumber' : 'useChatPicker'}`)}
            onPress={toggleChatPicker}
          />
        )}
      </Section>
    </>
  )
}

function RecipientRow({ recipient, onChangeRecipient }: FormProps): ReactNode {
  const { t } = useTranslation()
  const manualTarget = recipient.contactId === null ? recipient.target : null
  const caption = manualTarget
    ? t(`confirm.recipient.targetKind.${manualTarget.kind}`)
    : t('confirm.recipient.fromContacts')
  return (
    <PersonSummary name={recipient.displayName} isContact={!manualTarget} captions={[caption]}>
      <ChangeRecipientButton onPress={onChangeRecipient} />
    </PersonSummary>
  )
}
