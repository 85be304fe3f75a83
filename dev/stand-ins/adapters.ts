import { playSystemHaptic } from '@sayso/mobile/device/haptics'
import { createHttpParseClient } from '@sayso/mobile/device/http-parse-client'
import { createElement } from 'react'
import { Platform } from 'react-native'
import type { Adapters } from '@/ports/adapters'
import { FakeBanner } from './ad-views'
import { adControls, createFakeAds } from './ads'
import { controllableAppLifecycle } from './app-lifecycle'
import { billingControls, fakeBilling } from './billing'
import { fakeClock } from './clock'
import { fakeContacts } from './contacts'
import { controllableLaunchLinks } from './launch-links'
import { fakeLinkOpener } from './link-opener'
import { fakePush } from './push'
import { switchableRecognizer } from './recognizer'
import { getServerUrl } from './server-address'
import { faultInjectingStorage } from './storage'
import { fakeWidgets } from './widgets'

export function createDevAdapters(): Adapters {
  return {
    parseClient: createHttpParseClient(getServerUrl()),
    clock: fakeClock,
    appLifecycle: controllableAppLifecycle,
    storage: faultInjectingStorage,
    recognizer: switchableRecognizer,
    // A browser logs an error for a vibration that precedes the first tap, as after a launch link.
    playHaptic: Platform.OS === 'web' ? () => undefined : playSystemHaptic,
    contacts: fakeContacts,
    linkOpener: fakeLinkOpener,
    launchLinks: controllableLaunchLinks,
    widgets: fakeWidgets,
    billing: billingControls.getState().adapter === 'present' ? fakeBilling : undefined,
    ads:
      adControls.getState().adapter === 'present'
        ? createFakeAds(createElement(FakeBanner))
        : undefined,
    push: fakePush,
  }
}
