import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Snackbar } from '@/components/ui/snackbar'
import { useAnnouncement } from '@/lib/use-announcement'
import { useRuntime } from '@/lib/use-runtime'

export function UndoSnackbar(): ReactNode {
  const { t } = useTranslation()
  const { stores, historyFlow } = useRuntime()
  const canUndo = useStore(stores.history, ({ entries }) =>
    entries.some((entry) => entry.deletedAt !== null)
  )
  const message = t('history.deleted')
  useAnnouncement(canUndo ? message : null)

  if (!canUndo) return null
  // The z-index keeps Undo above a notice, which has the same position.
  return (
    <View className="absolute inset-x-4 bottom-3 z-10">
      <Snackbar
        message={message}
        action={{ label: t('history.undo'), onPress: historyFlow.undoDeletion }}
      />
    </View>
  )
}
