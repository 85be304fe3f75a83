import { createStore, type StoreApi } from 'zustand/vanilla'
import type { StorageFailure } from './persistence/record-storage'

const NOTICE_DURATION_MS = 5_000

/** Each code is a key of the `notices` translations. */
export type NoticeCode =
  | StorageFailure
  | 'transcriptLimitReached'
  | 'adUnavailable'
  | 'adClosedEarly'
  | 'historyCleared'
  | 'repeatNotFound'
  | 'purchasesRestored'
  | 'nothingToRestore'
  | 'restoreFailed'
  | 'rewardGranted'

interface NoticeState {
  code: NoticeCode | null
  showNotice(code: NoticeCode): void
}
export type NoticeStore = StoreApi<NoticeState>

/** A transient message, shown on whichever screen is focused. */
export function createNoticeStore(): NoticeStore {
  let dismissTimer: ReturnType<typeof setTimeout> | undefined
  return createStore<NoticeState>((set) => ({
    code: null,
    showNotice(code) {
      clearTimeout(dismissTimer)
      dismissTimer = setTimeout(() => set({ code: null }), NOTICE_DURATION_MS)
      set({ code })
    },
  }))
}
