import { useFocusEffect } from 'expo-router'
import HistoryIcon from 'lucide-react-native/icons/history'
import Mic from 'lucide-react-native/icons/mic'
import { useCallback, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { Screen } from '@/components/screen/screen'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { useRuntime } from '@/lib/use-runtime'
import { selectVisibleEntries } from '@/stores/history-store'
import { HistoryList } from './history-list'
import { UndoSnackbar } from './undo-snackbar'

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation()
  const { stores, navigator } = useRuntime()
  const entries = useStore(stores.history, useShallow(selectVisibleEntries))
  // The list is keyed by this value, so a change of time zone regroups and reformats it.
  const utcOffset = useStore(stores.time, ({ now }) => new Date(now).getTimezoneOffset())
  const [isEditing, setEditing] = useState(false)
  useFocusEffect(useCallback(() => () => setEditing(false), []))
  const hasEntries = entries.length > 0

  return (
    <Screen
      title={t('common.tabs.history')}
      accessory={
        hasEntries && (
          <Button
            variant="link"
            size="medium"
            label={t(isEditing ? 'history.done' : 'history.edit')}
            onPress={() => setEditing(!isEditing)}
            className="justify-end"
          />
        )
      }>
      {hasEntries ? (
        <HistoryList key={utcOffset} entries={entries} isEditing={isEditing} />
      ) : (
        <EmptyState
          icon={HistoryIcon}
          title={t('history.empty.title')}
          body={t('history.empty.body')}>
          <Button
            variant="outline"
            icon={Mic}
            label={t('history.empty.action')}
            onPress={navigator.showSpeak}
          />
        </EmptyState>
      )}
      <UndoSnackbar />
    </Screen>
  )
}
