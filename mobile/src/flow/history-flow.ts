import type { FlowContext } from './flow-context'

const UNDO_TIMEOUT_MS = 5_000

export interface HistoryFlow {
  /** Hides the entry immediately, and purges it after 5 seconds unless the deletion is undone. */
  deleteEntry(id: string): void
  /** Restores the most recently deleted entry. */
  undoDeletion(): void
  clearHistory(): Promise<void>
}

interface PendingDeletion {
  id: string
  purgeAt: number
  timer: ReturnType<typeof setTimeout>
}

export function createHistoryFlow({ clock, stores }: FlowContext): HistoryFlow {
  const { history } = stores
  /** Oldest first. */
  let pendingDeletions: PendingDeletion[] = []

  function deleteEntry(id: string): void {
    if (pendingDeletions.some((deletion) => deletion.id === id)) return
    const now = clock.now()
    const timer = setTimeout(() => purgeEntry(id), UNDO_TIMEOUT_MS)
    pendingDeletions.push({ id, purgeAt: now + UNDO_TIMEOUT_MS, timer })
    void history.setDeletedAt(id, new Date(now).toISOString())
  }

  function purgeEntry(id: string): void {
    pendingDeletions = pendingDeletions.filter((deletion) => deletion.id !== id)
    void history.purgeEntries([id])
  }

  function undoDeletion(): void {
    const deletion = pendingDeletions.pop()
    if (!deletion) return
    clearTimeout(deletion.timer)
    void history.setDeletedAt(deletion.id, null)
  }

  function clearHistory(): Promise<void> {
    // Shown first, so that the notice of a storage failure replaces it.
    stores.notice.getState().showNotice('historyCleared')
    return history.clearEntries()
  }

  // Timers do not run while the app is suspended, so deadlines are also checked on return.
  stores.time.subscribe(({ now }) => {
    for (const { id, purgeAt } of pendingDeletions) {
      if (now >= purgeAt) purgeEntry(id)
    }
  })

  return { deleteEntry, undoDeletion, clearHistory }
}
