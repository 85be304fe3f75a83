import { createHttpParseClient } from '@sayso/mobile/device/http-parse-client'
import type { Adapters } from '@/ports/adapters'
import { controllableAppLifecycle } from './app-lifecycle'
import { fakeClock } from './clock'
import { fakeContacts } from './contacts'
import { fakeLinkOpener } from './link-opener'
import { switchableRecognizer } from './recognizer'
import { getServerUrl } from './server-address'
import { faultInjectingStorage } from './storage'

export function createDevAdapters(): Adapters {
  return {
    parseClient: createHttpParseClient(getServerUrl()),
    clock: fakeClock,
    appLifecycle: controllableAppLifecycle,
    storage: faultInjectingStorage,
    recognizer: switchableRecognizer,
    contacts: fakeContacts,
    linkOpener: fakeLinkOpener,
  }
}
