import { LANGUAGES, MESSENGERS, type Language } from '@sayso/core/command'
import * as v from 'valibot'
import type { StoreApi } from 'zustand/vanilla'
import { loadPersistedStore } from './persistence/persisted-store'
import type { RecordStorage } from './persistence/record-storage'

export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const
export type ThemePreference = (typeof THEME_PREFERENCES)[number]

const settingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  defaultMessenger: v.picklist(MESSENGERS),
  autoRun: v.boolean(),
  theme: v.picklist(THEME_PREFERENCES),
})
export type Settings = v.InferOutput<typeof settingsSchema>
export type SettingsStore = StoreApi<Settings>

export function loadSettingsStore(
  records: RecordStorage,
  deviceLanguage: Language
): Promise<SettingsStore> {
  return loadPersistedStore<Settings>(
    records,
    'settings',
    { version: 1, schema: settingsSchema },
    { language: deviceLanguage, defaultMessenger: 'messages', autoRun: false, theme: 'system' }
  )
}
