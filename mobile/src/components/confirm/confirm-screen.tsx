import { router, useFocusEffect } from 'expo-router'
import { useCallback, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Screen } from '@/components/screen/screen'
import { useRuntime } from '@/lib/use-runtime'
import { CallForm } from './call-form'
import { ConfirmBody } from './confirm-body'
import { ConfirmFooter } from './confirm-footer'
import { getChooserTitle, getFormTitle } from './labels'
import { MessageForm } from './message-form'
import { RecipientStep } from './recipient-step'
import { useAndroidBack } from './use-android-back'
import { useCommandDetails, useConfirmationState } from './use-confirmation'

export function ConfirmScreen(): ReactNode {
  const { confirmationFlow, stores } = useRuntime()
  const sessionId = useConfirmationState((state) => state.sessionId)
  const hasCommand = useConfirmationState((state) => state.confirmation !== null)

  useFocusEffect(
    useCallback(() => {
      // A reload can restore this route without its command.
      if (stores.confirmation.getState().status === 'closed') router.dismissTo('/')
      return confirmationFlow.stopCountdown
    }, [confirmationFlow, stores])
  )

  /** Observes every touch without claiming it. */
  function handleTouchStart(): boolean {
    confirmationFlow.stopCountdown()
    return false
  }

  return (
    <View className="flex-1 bg-background" onStartShouldSetResponderCapture={handleTouchStart}>
      {hasCommand && <ConfirmContent key={sessionId} />}
    </View>
  )
}

function ConfirmContent(): ReactNode {
  const { t } = useTranslation()
  const { closeConfirmation, stopCountdown } = useRuntime().confirmationFlow
  const details = useCommandDetails()
  const [isChangingRecipient, setChangingRecipient] = useState(false)
  const recipient = isChangingRecipient ? null : details.recipient
  const Form = details.action === 'message' ? MessageForm : CallForm

  function showRecipientStep(): void {
    stopCountdown()
    setChangingRecipient(true)
  }

  const showForm = useCallback(() => setChangingRecipient(false), [])

  useAndroidBack(isChangingRecipient ? showForm : closeConfirmation)

  return (
    <Screen
      title={recipient ? getFormTitle(details, t) : getChooserTitle(details, t)}
      closeButton={{ label: t('common.cancel'), onPress: closeConfirmation }}>
      {recipient ? (
        <ConfirmBody footer={<ConfirmFooter onTypeTarget={showRecipientStep} />}>
          <Form recipient={recipient} onChangeRecipient={showRecipientStep} />
        </ConfirmBody>
      ) : (
        <RecipientStep onDone={showForm} />
      )}
    </Screen>
  )
}
