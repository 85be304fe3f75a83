import { countDaysBetween, getLocalDate } from '@sayso/core/allowance'
import type { TFunction } from 'i18next'
import type { HistoryEntry } from '@/stores/history-store'

/** More than two lines can show. Text layout processes the whole string, including what is hidden. */
const PREVIEW_LENGTH = 200

interface DateFormatOptions {
  t: TFunction
  locale: string
  /** The current local date, as YYYY-MM-DD. */
  today: string
  uses24HourClock: boolean
}

export interface DateFormats {
  formatDay(timestamp: number): string
  formatTime(timestamp: number): string
}

/** The result is reused for all rows, because constructing an `Intl.DateTimeFormat` is slow. */
export function createDateFormats({
  t,
  locale,
  today,
  uses24HourClock,
}: DateFormatOptions): DateFormats {
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : undefined,
  })
  const dayOptions = { day: 'numeric', month: 'long' } as const
  const currentYearFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, weekday: 'short' })
  const otherYearFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' })

  return {
    formatTime: (timestamp) => timeFormat.format(timestamp),
    formatDay(timestamp) {
      const date = getLocalDate(timestamp)
      if (date === today) return t('history.today')
      if (countDaysBetween(date, today) === 1) return t('history.yesterday')
      const isCurrentYear = date.slice(0, 4) === today.slice(0, 4)
      return (isCurrentYear ? currentYearFormat : otherYearFormat).format(timestamp)
    },
  }
}

/** For example "Message, WhatsApp". */
export function formatActionAndChannel(t: TFunction, entry: HistoryEntry): string {
  const faceTimeMode = entry.isAudioOnly ? 'audio' : 'video'
  const action = entry.action === 'facetime' ? faceTimeMode : entry.action
  return `${t(`history.actions.${action}`)}, ${t(`channels.${entry.channel}`)}`
}

export function formatSpokenText(t: TFunction, entry: HistoryEntry): string {
  return t('common.quoted', { text: entry.spokenText.slice(0, PREVIEW_LENGTH) })
}
