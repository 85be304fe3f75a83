import type { Adapters } from '@/ports/adapters'
import type { SystemServices } from '@/ports/system-services'
import { loadAdFrequencyStore, type AdFrequencyStore } from './ad-frequency-store'
import { createConfirmationStore, type ConfirmationStore } from './confirmation-store'
import { createContactIndexStore, type ContactIndexStore } from './contact-index-store'
import { loadDraftStore, type DraftStore } from './draft-store'
import { loadEntitlementStore, type EntitlementStore } from './entitlement-store'
import { loadHistoryStore, type HistoryStore } from './history-store'
import { loadInstallId } from './install-id'
import {
  createListeningStore,
  createVolumeStore,
  type ListeningStore,
  type VolumeStore,
} from './listening-store'
import { createNoticeStore, type NoticeStore } from './notice-store'
import { createPermissionStore, type PermissionStore } from './permission-store'
import { createRecordStorage } from './persistence/record-storage'
import { loadSettingsStore, type SettingsStore } from './settings-store'
import { createTimeStore, type TimeStore } from './time-store'
import { loadUsageStore, type UsageStore } from './usage-store'

export interface Stores {
  installId: string
  settings: SettingsStore
  draft: DraftStore
  history: HistoryStore
  usage: UsageStore
  entitlement: EntitlementStore
  adFrequency: AdFrequencyStore
  time: TimeStore
  listening: ListeningStore
  volume: VolumeStore
  notice: NoticeStore
  permissions: PermissionStore
  contactIndex: ContactIndexStore
  confirmation: ConfirmationStore
}

export async function loadStores(services: Adapters & SystemServices): Promise<Stores> {
  const notice = createNoticeStore()
  const records = createRecordStorage(services.storage, notice.getState().showNotice)
  const [installId, settings, draft, history, usage, entitlement, adFrequency] = await Promise.all([
    loadInstallId(records, services.createUuid),
    loadSettingsStore(records, services.getDeviceLanguage()),
    loadDraftStore(records),
    loadHistoryStore(records),
    loadUsageStore(records, services.clock.now()),
    loadEntitlementStore(records),
    loadAdFrequencyStore(records),
  ])
  return {
    installId,
    settings,
    draft,
    history,
    usage,
    entitlement,
    adFrequency,
    time: createTimeStore(services.clock, services.appLifecycle),
    listening: createListeningStore(),
    volume: createVolumeStore(),
    notice,
    permissions: createPermissionStore(),
    contactIndex: createContactIndexStore(),
    confirmation: createConfirmationStore(),
  }
}
