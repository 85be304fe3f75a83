import '@expo/metro-runtime'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { createApp } from '@/create-app'
import { systemAppLifecycle } from './device/app-lifecycle'
import { buildSettings } from './device/build-settings'
import { createSystemContacts } from './device/contacts/system-contacts'
import { playSystemHaptic } from './device/haptics'
import { createHttpParseClient } from './device/http-parse-client'
import { systemLaunchLinks } from './device/launch-links'
import { systemLinkOpener } from './device/link-opener'
import { systemRecognizer } from './device/speech/system-recognizer'
import { createSystemWidgets } from './device/widgets/system-widgets'

// No vendor has been chosen for `billing`, `ads` or `push`, so the release has none of them.
registerRootComponent(
  createApp({
    parseClient: createHttpParseClient(buildSettings.serverUrl),
    clock: { now: Date.now },
    appLifecycle: systemAppLifecycle,
    storage: AsyncStorage,
    recognizer: systemRecognizer,
    playHaptic: playSystemHaptic,
    contacts: createSystemContacts(),
    linkOpener: systemLinkOpener,
    launchLinks: systemLaunchLinks,
    widgets: createSystemWidgets(buildSettings),
  })
)
