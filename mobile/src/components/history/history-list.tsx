import { getLocalDate } from '@sayso/core/allowance'
import { FlashList } from '@shopify/flash-list'
import { useCalendars } from 'expo-localization'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/lib/use-runtime'
import type { HistoryEntry } from '@/stores/history-store'
import { createDateFormats, type DateFormats } from './history-formats'
import { buildHistoryItems, type HistoryItem } from './history-items'
import { HistoryRow } from './history-row'

interface HistoryListProps {
  entries: HistoryEntry[]
  isEditing: boolean
}

export function HistoryList({ entries, isEditing }: HistoryListProps): ReactNode {
  const { formatDay, formatTime } = useDateFormats()
  const items = useMemo(() => buildHistoryItems(entries), [entries])

  function renderItem({ item, index }: { item: HistoryItem; index: number }): ReactElement {
    if (item.type === 'day') {
      return (
        <Text
          role="heading"
          aria-level={2}
          variant="label"
          color="muted-foreground"
          className={index === 0 ? 'px-4 pb-2' : 'px-4 pb-2 pt-5'}>
          {formatDay(item.timestamp)}
        </Text>
      )
    }
    return (
      <HistoryRow
        entry={item.entry}
        time={formatTime(Date.parse(item.entry.createdAt))}
        isFirstOfDay={item.isFirstOfDay}
        isLastOfDay={item.isLastOfDay}
        isEditing={isEditing}
      />
    )
  }

  return (
    <FlashList
      testID="history-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // By default, an entry added at the top would be placed above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={GestureHint}
    />
  )
}

/** Its padding lets the last row scroll clear of the Undo snackbar. */
function GestureHint(): ReactNode {
  const { t } = useTranslation()
  return (
    <Text variant="caption" color="muted-foreground" className="px-8 pb-12 pt-5 text-center">
      {t('history.gestureHint')}
    </Text>
  )
}

function useDateFormats(): DateFormats {
  const { t, i18n } = useTranslation()
  const locale = i18n.language
  const today = useStore(useRuntime().stores.time, ({ now }) => getLocalDate(now))
  const uses24HourClock = useCalendars()[0].uses24hourClock === true
  return useMemo(
    () => createDateFormats({ t, locale, today, uses24HourClock }),
    [t, locale, today, uses24HourClock]
  )
}
