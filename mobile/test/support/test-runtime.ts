import { randomUUID } from 'node:crypto'
import { vi } from 'vitest'
import { loadRuntime } from '@/flow/runtime'
import { createMemoryStorage } from './memory-storage'

const CARDS = [
  { id: 'mom', name: 'Mom', phones: [{ label: 'mobile', number: '+1 415 555 0101' }] },
  { id: 'anna', name: 'Anna', phones: [{ label: 'mobile', number: '+1 415 555 0132' }] },
]

/** The real stores and flows on mocked services. The server is unreachable unless overridden. */
export function loadTestRuntime(overrides = {}) {
  return loadRuntime({
    clock: { now: () => Date.now() },
    appLifecycle: createMockLifecycle(),
    storage: createMemoryStorage(),
    parseClient: { requestParse: vi.fn(async () => null) },
    recognizer: createMockRecognizer(),
    contacts: createMockContacts(),
    linkOpener: {
      getPlatform: vi.fn(() => 'ios'),
      canOpenUrl: vi.fn(async () => true),
      openUrl: vi.fn(async () => {}),
      composeSms: vi.fn(async () => {}),
      copyText: vi.fn(async () => {}),
      openSystemSettings: vi.fn(async () => {}),
    },
    launchLinks: { consumeUrl: () => null, onUrlReceived: vi.fn() },
    widgets: { publishFeed: vi.fn(async () => {}) },
    navigator: { showSpeak: vi.fn(), showConfirm: vi.fn(), dismissModals: vi.fn() },
    playHaptic: vi.fn(),
    createUuid: randomUUID,
    getDeviceLanguage: () => 'en',
    getDeviceRegion: () => 'US',
    ...overrides,
  })
}

export function createMockContacts(cards = CARDS, permission = 'granted') {
  return {
    getPermission: vi.fn(async () => permission),
    requestPermission: vi.fn(async () => permission),
    readCards: vi.fn(async () => cards),
    presentAccessPicker: vi.fn(async () => {}),
    onChange: vi.fn(),
  }
}

export function createMockRecognizer(permission = 'granted') {
  const startRecognition = vi.fn()
  return {
    getPermission: vi.fn(async () => permission),
    requestPermission: vi.fn(async () => permission),
    startRecognition,
    stopRecognition: vi.fn(),
    abortRecognition: vi.fn(),
    releaseAudio: vi.fn(),
    emitEvent: (event) => startRecognition.mock.lastCall[0].onEvent(event),
  }
}

export function createMockLifecycle(initialStatus = 'active') {
  const listeners = []
  let status = initialStatus
  return {
    getStatus: () => status,
    onChange: (listener) => listeners.push(listener),
    setStatus(nextStatus) {
      status = nextStatus
      for (const listener of listeners) listener(status)
    },
  }
}
