import { getLocalDate } from '@sayso/core/allowance'
import type { HistoryEntry } from '@/stores/history-store'

interface DayItem {
  type: 'day'
  key: string
  /** Any time on that day. */
  timestamp: number
}

interface EntryItem {
  type: 'entry'
  key: string
  entry: HistoryEntry
  isFirstOfDay: boolean
  isLastOfDay: boolean
}

export type HistoryItem = DayItem | EntryItem

/** Inserts a day item before the first entry of each local date. `entries` are sorted by time. */
export function buildHistoryItems(entries: HistoryEntry[]): HistoryItem[] {
  const dates = entries.map((entry) => getLocalDate(Date.parse(entry.createdAt)))
  return entries.flatMap((entry, index): HistoryItem[] => {
    const isFirstOfDay = dates[index] !== dates[index - 1]
    const isLastOfDay = dates[index] !== dates[index + 1]
    const entryItem: EntryItem = { type: 'entry', key: entry.id, entry, isFirstOfDay, isLastOfDay }
    if (!isFirstOfDay) return [entryItem]
    return [
      { type: 'day', key: `day-${dates[index]}`, timestamp: Date.parse(entry.createdAt) },
      entryItem,
    ]
  })
}
