import * as v from 'valibot'
import type { RecordFormat, RecordStorage } from './persistence/record-storage'

const KEY = 'install-id'
const FORMAT: RecordFormat<string> = { version: 1, schema: v.pipe(v.string(), v.uuid()) }

export async function loadInstallId(
  records: RecordStorage,
  createUuid: () => string
): Promise<string> {
  const storedId = await records.readRecord(KEY, FORMAT)
  if (storedId !== null) return storedId
  const installId = createUuid()
  void records.writeRecord(KEY, FORMAT, installId)
  return installId
}
