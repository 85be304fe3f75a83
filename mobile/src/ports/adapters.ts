import type { AppLifecycle } from './app-lifecycle'
import type { Contacts } from './contacts'
import type { KeyValueStorage } from './key-value-storage'
import type { LinkOpener } from './link-opener'
import type { ParseClient } from './parse-client'
import type { Recognizer } from './recognizer'

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number
}

/** What an entry point passes to `createApp`. */
export interface Adapters {
  parseClient: ParseClient
  clock: Clock
  appLifecycle: AppLifecycle
  storage: KeyValueStorage
  recognizer: Recognizer
  contacts: Contacts
  linkOpener: LinkOpener
}
