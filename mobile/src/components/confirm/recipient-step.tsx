import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { Text } from '@/components/ui/text'
import { useTheme } from '@/lib/theme/use-theme'
import { ConfirmBody } from './confirm-body'
import { ContactChooser } from './contact-chooser'
import { ManualTargetForm } from './manual-target-form'
import { useConfirmationContext, useConfirmationState } from './use-confirmation'

/** Asks who the command is for. `onDone` is called when the user has answered or gone back. */
export function RecipientStep({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { index } = useConfirmationContext()
  const isAwaitingContacts = useConfirmationState((state) => state.isAwaitingContacts)

  if (index) return <ContactChooser onDone={onDone} />
  if (!isAwaitingContacts) return <ManualTargetForm onDone={onDone} />
  return (
    <ConfirmBody>
      <View className="grow items-center justify-center gap-3">
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <Text color="muted-foreground">{t('confirm.access.loading')}</Text>
      </View>
    </ConfirmBody>
  )
}
