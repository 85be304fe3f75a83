import { describe, expect, test, vi } from 'vitest'
import { createMemoryStorage } from '../support/memory-storage'
import { loadTestRuntime } from '../support/test-runtime'

const SETTINGS = { language: 'uk', defaultMessenger: 'viber', autoRun: true, theme: 'dark' }
const SETTINGS_JSON = JSON.stringify({ version: 1, data: SETTINGS })
const INSTALL_ID = '3f0c9a52-6d1e-4b7a-9c53-0e8f2a7d4b61'

describe.each([
  ['truncated', SETTINGS_JSON.slice(0, 30)],
  ['invalid', JSON.stringify({ version: 1, data: { ...SETTINGS, theme: 7 } })],
  ['newer', JSON.stringify({ version: 2, data: SETTINGS })],
])('a %s record', (_description, json) => {
  const loadRuntime = () =>
    loadTestRuntime({
      storage: createMemoryStorage({
        'sayso/settings': json,
        'sayso/install-id': JSON.stringify({ version: 1, data: INSTALL_ID }),
      }),
    })

  test('is quarantined unchanged', async () => {
    expect((await loadRuntime()).storage.items.get('sayso-quarantine/settings')).toBe(json)
  })

  test('is replaced by defaults', async () => {
    expect((await loadRuntime()).stores.settings.getState().theme).toBe('system')
  })

  test('does not affect other records', async () => {
    expect((await loadRuntime()).stores.installId).toBe(INSTALL_ID)
  })

  test('is reported to the user', async () => {
    expect((await loadRuntime()).stores.notice.getState().code).toBe('storageReadFailed')
  })
})

test('a record is not overwritten after a failed read', async () => {
  const storage = createMemoryStorage({ 'sayso/settings': SETTINGS_JSON })
  vi.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'))
  const { stores } = await loadTestRuntime({ storage })
  stores.settings.setState({ theme: 'light' })
  expect(storage.items.get('sayso/settings')).toBe(SETTINGS_JSON)
})

test('a write to full storage is reported to the user', async () => {
  const { stores, storage } = await loadTestRuntime()
  vi.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'))
  stores.settings.setState({ theme: 'light' })
  await expect.poll(() => stores.notice.getState().code).toBe('storageWriteFailed')
})

test('the install id is the same after a restart', async () => {
  const { stores, storage } = await loadTestRuntime()
  expect((await loadTestRuntime({ storage })).stores.installId).toBe(stores.installId)
})

test('the first launch uses the device language and the default settings', async () => {
  const { stores } = await loadTestRuntime({ getDeviceLanguage: () => 'uk' })
  expect(stores.settings.getState()).toEqual({
    language: 'uk',
    defaultMessenger: 'messages',
    autoRun: false,
    theme: 'system',
  })
})
