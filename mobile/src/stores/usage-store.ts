import { createUsageDay, usageDaySchema, type UsageDay } from '@sayso/core/allowance'
import type { StoreApi } from 'zustand/vanilla'
import { loadPersistedStore } from './persistence/persisted-store'
import type { RecordFormat, RecordStorage } from './persistence/record-storage'

const FORMAT: RecordFormat<UsageDay> = { version: 1, schema: usageDaySchema }

export type UsageStore = StoreApi<UsageDay>

export function loadUsageStore(records: RecordStorage, now: number): Promise<UsageStore> {
  return loadPersistedStore(records, 'usage', FORMAT, createUsageDay(now))
}
