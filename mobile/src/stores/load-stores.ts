import type { Adapters } from '@/ports/adapters'
import type { SystemServices } from '@/ports/system-services'
import { loadDraftStore, type DraftStore } from './draft-store'
import { loadInstallId } from './install-id'
import { createNoticeStore, type NoticeStore } from './notice-store'
import { createPermissionStore, type PermissionStore } from './permission-store'
import { createRecordStorage } from './persistence/record-storage'
import { loadSettingsStore, type SettingsStore } from './settings-store'

export interface Stores {
  installId: string
  settings: SettingsStore
  draft: DraftStore
  notice: NoticeStore
  permissions: PermissionStore
}

export async function loadStores(services: Adapters & SystemServices): Promise<Stores> {
  const notice = createNoticeStore()
  const records = createRecordStorage(services.storage, notice.getState().showNotice)
  const [installId, settings, draft] = await Promise.all([
    loadInstallId(records, services.createUuid),
    loadSettingsStore(records, services.getDeviceLanguage()),
    loadDraftStore(records),
  ])
  return {
    installId,
    settings,
    draft,
    notice,
    permissions: createPermissionStore(),
  }
}
