import * as v from 'valibot'
import type { KeyValueStorage } from '@/ports/key-value-storage'

const KEY_PREFIX = 'sayso/'
const QUARANTINE_PREFIX = 'sayso-quarantine/'

/** A record is stored as JSON of the form `{ version, data }`. */
export interface RecordFormat<Data> {
  version: number
  schema: v.GenericSchema<unknown, Data>
}

export type StorageFailure = 'storageReadFailed' | 'storageWriteFailed'

/** Versioned, validated records. No method rejects: failures go to `onFailure`. */
export interface RecordStorage {
  /** Resolves to null when the record is absent, unreadable or invalid. */
  readRecord<Data>(key: string, format: RecordFormat<Data>): Promise<Data | null>
  writeRecord<Data>(key: string, format: RecordFormat<Data>, data: Data): Promise<void>
  removeRecord(key: string): Promise<void>
  /** Removes every record under `prefix`, including quarantined and unreadable ones. */
  removeRecords(prefix: string): Promise<void>
  listKeys(prefix: string): Promise<string[]>
}

export function createRecordStorage(
  storage: KeyValueStorage,
  onFailure: (failure: StorageFailure) => void
): RecordStorage {
  // The stored value of these keys may be intact, so it must not be replaced by a default.
  const unreadKeys = new Set<string>()

  async function quarantineRecord(key: string, json: string): Promise<void> {
    await storage.setItem(QUARANTINE_PREFIX + key, json)
    await storage.removeItem(KEY_PREFIX + key)
  }

  async function modifyRecord(key: string, operation: () => Promise<void>): Promise<void> {
    if (unreadKeys.has(key)) return onFailure('storageWriteFailed')
    await operation().catch(() => onFailure('storageWriteFailed'))
  }

  return {
    async readRecord(key, format) {
      try {
        const json = await storage.getItem(KEY_PREFIX + key)
        if (json === null) return null
        const envelopeSchema = v.object({ version: v.literal(format.version), data: format.schema })
        const result = v.safeParse(v.pipe(v.string(), v.parseJson(), envelopeSchema), json)
        if (result.success) return result.output.data
        await quarantineRecord(key, json)
      } catch {
        unreadKeys.add(key)
      }
      onFailure('storageReadFailed')
      return null
    },

    writeRecord: (key, { version }, data) =>
      modifyRecord(key, () => storage.setItem(KEY_PREFIX + key, JSON.stringify({ version, data }))),

    removeRecord: (key) => modifyRecord(key, () => storage.removeItem(KEY_PREFIX + key)),

    async removeRecords(prefix) {
      const prefixes = [KEY_PREFIX + prefix, QUARANTINE_PREFIX + prefix]
      try {
        const keys = await storage.getAllKeys()
        const matchingKeys = keys.filter((key) => prefixes.some((start) => key.startsWith(start)))
        await Promise.all(matchingKeys.map((key) => storage.removeItem(key)))
      } catch {
        onFailure('storageWriteFailed')
      }
    },

    async listKeys(prefix) {
      try {
        const keys = await storage.getAllKeys()
        return keys
          .filter((key) => key.startsWith(KEY_PREFIX + prefix))
          .map((key) => key.slice(KEY_PREFIX.length))
      } catch {
        onFailure('storageReadFailed')
        return []
      }
    },
  }
}
