import type { HapticKind } from '@sayso/core/listening'
import type { Ads } from './ads'
import type { AppLifecycle } from './app-lifecycle'
import type { Billing } from './billing'
import type { Contacts } from './contacts'
import type { KeyValueStorage } from './key-value-storage'
import type { LaunchLinks } from './launch-links'
import type { LinkOpener } from './link-opener'
import type { ParseClient } from './parse-client'
import type { Push } from './push'
import type { Recognizer } from './recognizer'
import type { Widgets } from './widgets'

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
  playHaptic(kind: HapticKind): void
  contacts: Contacts
  linkOpener: LinkOpener
  launchLinks: LaunchLinks
  widgets: Widgets
  /** Without it, Plans says that purchases are not available. */
  billing?: Billing
  /** Without it, the app neither shows nor mentions ads. */
  ads?: Ads
  push?: Push
}
