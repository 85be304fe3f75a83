import { LANGUAGES } from '@sayso/core/command'
import { confirmationSchema } from '@sayso/core/confirmation'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { RecordFormat, RecordStorage } from './persistence/record-storage'

const DRAFT_LIFETIME_MS = 24 * 60 * 60 * 1000

const draftSchema = v.object({
  id: v.string(),
  transcript: v.string(),
  segments: v.array(v.string()),
  /** The language that was dictated, which the settings may no longer have. */
  language: v.picklist(LANGUAGES),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
  /** A draft is counted as a command when it becomes `confirming`. */
  state: v.picklist(['recording', 'parsed', 'confirming']),
  /** Set once the transcript has been parsed. Includes the edits made on Confirm. */
  confirmation: v.optional(confirmationSchema),
})
export type Draft = v.InferOutput<typeof draftSchema>

const KEY = 'draft'
const FORMAT: RecordFormat<Draft> = { version: 1, schema: draftSchema }

export type DraftStore = StoreApi<{ draft: Draft | null }>

/** Every change is written immediately. Callers throttle frequent changes. */
export async function loadDraftStore(records: RecordStorage): Promise<DraftStore> {
  const storedDraft = await records.readRecord(KEY, FORMAT)
  const store: DraftStore = createStore(() => ({ draft: storedDraft }))
  store.subscribe(({ draft }) => {
    void (draft ? records.writeRecord(KEY, FORMAT, draft) : records.removeRecord(KEY))
  })
  return store
}

export function deleteExpiredDraft(store: DraftStore, now: number): void {
  const { draft } = store.getState()
  if (draft && now - Date.parse(draft.updatedAt) >= DRAFT_LIFETIME_MS)
    store.setState({ draft: null })
}
