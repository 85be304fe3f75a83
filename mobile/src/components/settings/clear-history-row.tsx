import * as AlertDialog from '@rn-primitives/alert-dialog'
import { useFocusEffect } from 'expo-router'
import Trash from 'lucide-react-native/icons/trash'
import { useCallback, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, ScrollView, View } from 'react-native'
import { useStore } from 'zustand'
import { ActionRow } from '@/components/ui/action-row'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/lib/use-runtime'
import { selectVisibleEntries } from '@/stores/history-store'

export function ClearHistoryRow(): ReactNode {
  const { t } = useTranslation()
  const { stores, historyFlow } = useRuntime()
  const entryCount = useStore(stores.history, (state) => selectVisibleEntries(state).length)
  const [isDialogOpen, setDialogOpen] = useState(false)
  // A launch link can select Speak while the dialog is open.
  useFocusEffect(useCallback(() => () => setDialogOpen(false), []))

  return (
    <AlertDialog.Root open={isDialogOpen} onOpenChange={setDialogOpen}>
      <AlertDialog.Trigger asChild disabled={entryCount === 0}>
        <ActionRow icon={Trash} color="destructive" label={t('settings.clearHistory.label')} />
      </AlertDialog.Trigger>
      <AlertDialog.Portal>
        {/* A native modal keeps screen readers from moving to the content behind the dialog. */}
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={t('settings.clearHistory.title')}
          onRequestClose={() => setDialogOpen(false)}>
          <AlertDialog.Overlay className="absolute inset-0 items-center justify-center bg-[#0000008C] px-6 py-16">
            <AlertDialog.Content className="max-h-full w-full max-w-[340px] gap-4 rounded-lg border border-border bg-card p-5">
              <ScrollView contentContainerClassName="gap-1.5" alwaysBounceVertical={false}>
                <AlertDialog.Title asChild>
                  <Text variant="heading">{t('settings.clearHistory.title')}</Text>
                </AlertDialog.Title>
                <AlertDialog.Description asChild>
                  <Text color="muted-foreground">
                    {t('settings.clearHistory.body', { count: entryCount })}
                  </Text>
                </AlertDialog.Description>
              </ScrollView>
              <View className="flex-row flex-wrap gap-2">
                <AlertDialog.Cancel asChild>
                  <Button
                    variant="outline"
                    size="medium"
                    label={t('common.cancel')}
                    className="grow"
                  />
                </AlertDialog.Cancel>
                <AlertDialog.Action asChild onPress={historyFlow.clearHistory}>
                  <Button
                    size="medium"
                    label={t('settings.clearHistory.confirm')}
                    className="grow bg-destructive"
                  />
                </AlertDialog.Action>
              </View>
            </AlertDialog.Content>
          </AlertDialog.Overlay>
        </Modal>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  )
}
