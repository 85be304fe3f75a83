import { getLocalDate } from '@sayso/core/allowance'
import type { HistoryEntry } from '../../mobile/src/stores/history-store'

/** Today's usage record. */
export function createUsage(commandsUsed: number, rewardedGranted = 0) {
  return { date: getLocalDate(Date.now()), commandsUsed, rewardedGranted }
}

/** Records for `app.launch`. Each of `overrides` changes a call to Mom, and the first is the newest. */
export function createHistoryRecords(overrides: Partial<HistoryEntry>[]) {
  const entries = overrides.map((override, index) => ({
    id: `entry-${index}`,
    spokenText: 'Call Mom',
    action: 'call',
    isAudioOnly: false,
    contactQuery: 'Mom',
    contactId: 'mom',
    contactName: 'Mom',
    target: '+1 415 555 0101',
    channel: 'phone',
    messageText: null,
    createdAt: new Date(Date.now() - index * 1_000).toISOString(),
    deletedAt: null,
    ...override,
  }))
  return Object.fromEntries(entries.map((entry) => [`history/${entry.id}`, entry]))
}
