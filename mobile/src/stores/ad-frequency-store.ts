import * as v from 'valibot'
import type { StoreApi } from 'zustand/vanilla'
import { loadPersistedStore } from './persistence/persisted-store'
import type { RecordFormat, RecordStorage } from './persistence/record-storage'

const adFrequencySchema = v.object({ handoffsSinceInterstitial: v.number() })
type AdFrequency = v.InferOutput<typeof adFrequencySchema>

const FORMAT: RecordFormat<AdFrequency> = { version: 1, schema: adFrequencySchema }

export type AdFrequencyStore = StoreApi<AdFrequency>

export function loadAdFrequencyStore(records: RecordStorage): Promise<AdFrequencyStore> {
  return loadPersistedStore(records, 'ad-frequency', FORMAT, { handoffsSinceInterstitial: 0 })
}
