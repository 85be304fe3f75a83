import { ACTIONS, CHANNELS } from '@sayso/core/command'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { RecordFormat, RecordStorage } from './persistence/record-storage'

const MAX_ENTRY_COUNT = 200

/**
 * Android gives AsyncStorage 6 MB in all, which 200 transcripts of the maximum length could fill.
 * This length fits a command with the longest message. `messageText` is never truncated.
 */
const MAX_SPOKEN_TEXT_LENGTH = 2_500

const timestampSchema = v.pipe(v.string(), v.isoTimestamp())

const historyEntrySchema = v.object({
  id: v.string(),
  spokenText: v.string(),
  action: v.picklist(ACTIONS),
  isAudioOnly: v.boolean(),
  /** The words that named the recipient. */
  contactQuery: v.string(),
  /** Null when the target was spoken or typed. */
  contactId: v.nullable(v.string()),
  contactName: v.string(),
  /** A phone number or an e-mail address. */
  target: v.string(),
  channel: v.picklist(CHANNELS),
  messageText: v.nullable(v.string()),
  createdAt: timestampSchema,
  /** Set while the deletion can be undone. */
  deletedAt: v.nullable(timestampSchema),
})
export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>

const KEY_PREFIX = 'history/'
const FORMAT: RecordFormat<HistoryEntry> = { version: 1, schema: historyEntrySchema }

interface HistoryState {
  /** Newest first, including the entries whose deletion can still be undone. */
  entries: HistoryEntry[]
}

/** Each method updates the state synchronously, and resolves when the change has been written. */
export interface HistoryStore extends StoreApi<HistoryState> {
  addEntry(entry: HistoryEntry): Promise<void>
  /** Reverts `addEntry`: removes the entry, and restores any entry that it evicted. */
  removeEntry(id: string): Promise<void>
  setDeletedAt(id: string, deletedAt: string | null): Promise<void>
  purgeEntries(ids: string[]): Promise<void>
  /** Also removes the records that could not be loaded, since they contain the user's words. */
  clearEntries(): Promise<void>
}

/** Returns a new array on each call, so components wrap it in `useShallow`. */
export function selectVisibleEntries({ entries }: HistoryState): HistoryEntry[] {
  return entries.filter((entry) => entry.deletedAt === null)
}

/** Each entry is its own record, so an interrupted write or a corrupt value affects only that entry. */
export async function loadHistoryStore(records: RecordStorage): Promise<HistoryStore> {
  const storedEntries = await readEntries(records)
  const store = createStore<HistoryState>(() => ({ entries: storedEntries }))
  let lastAddition: { id: string; evictedEntries: HistoryEntry[] } | null = null

  function writeEntry(entry: HistoryEntry): Promise<void> {
    return records.writeRecord(KEY_PREFIX + entry.id, FORMAT, entry)
  }

  function insertEntry(entry: HistoryEntry): Promise<void> {
    store.setState(({ entries }) => ({ entries: [entry, ...entries].sort(compareNewestFirst) }))
    return writeEntry(entry)
  }

  async function purgeEntries(ids: string[]): Promise<void> {
    if (ids.length === 0) return
    store.setState(({ entries }) => ({ entries: entries.filter(({ id }) => !ids.includes(id)) }))
    await Promise.all(ids.map((id) => records.removeRecord(KEY_PREFIX + id)))
  }

  async function addEntry(entry: HistoryEntry): Promise<void> {
    const evictedEntries = selectVisibleEntries(store.getState()).slice(MAX_ENTRY_COUNT - 1)
    lastAddition = { id: entry.id, evictedEntries }
    await Promise.all([
      insertEntry({ ...entry, spokenText: truncateSpokenText(entry.spokenText) }),
      purgeEntries(evictedEntries.map(({ id }) => id)),
    ])
  }

  async function removeEntry(id: string): Promise<void> {
    const evictedEntries = lastAddition?.id === id ? lastAddition.evictedEntries : []
    lastAddition = null
    await Promise.all([purgeEntries([id]), ...evictedEntries.map(insertEntry)])
  }

  async function setDeletedAt(id: string, deletedAt: string | null): Promise<void> {
    const { entries } = store.getState()
    const currentEntry = entries.find((entry) => entry.id === id)
    if (!currentEntry) return
    const updatedEntry = { ...currentEntry, deletedAt }
    store.setState({ entries: entries.map((entry) => (entry.id === id ? updatedEntry : entry)) })
    await writeEntry(updatedEntry)
  }

  function clearEntries(): Promise<void> {
    lastAddition = null
    store.setState({ entries: [] })
    return records.removeRecords(KEY_PREFIX)
  }

  // The app may have been terminated before a deletion or an eviction was completed.
  const retainedEntries = selectVisibleEntries(store.getState()).slice(0, MAX_ENTRY_COUNT)
  const staleEntries = storedEntries.filter((entry) => !retainedEntries.includes(entry))
  await purgeEntries(staleEntries.map(({ id }) => id))

  return { ...store, addEntry, removeEntry, setDeletedAt, purgeEntries, clearEntries }
}

async function readEntries(records: RecordStorage): Promise<HistoryEntry[]> {
  const keys = await records.listKeys(KEY_PREFIX)
  const entries = await Promise.all(keys.map((key) => records.readRecord(key, FORMAT)))
  return entries.filter((entry) => entry !== null).sort(compareNewestFirst)
}

function compareNewestFirst(first: HistoryEntry, second: HistoryEntry): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt)
}

function truncateSpokenText(text: string): string {
  const codePoints = [...text]
  if (codePoints.length <= MAX_SPOKEN_TEXT_LENGTH) return text
  return `${codePoints.slice(0, MAX_SPOKEN_TEXT_LENGTH).join('')}…`
}
