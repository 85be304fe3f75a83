import type { Language } from '@sayso/core/command'
import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition'

export interface DeviceInfo {
  os: string
  /** The API level on Android, the major version on iOS. */
  osVersion: number
  region: string | null
}

const ANDROID_13_API_LEVEL = 33
const VOLUME_INTERVAL_MS = 50

/** Regions that have an English recognition locale of their own on both platforms. */
const ENGLISH_REGIONS = ['AU', 'CA', 'GB', 'IE', 'IN', 'NZ', 'ZA']

// Hints can be sent to the recogniser's vendor, so they must never include contact names.
const HINT_PHRASES = ['FaceTime', 'WhatsApp', 'Telegram', 'Viber', 'Signal', 'iMessage']

export function buildRecognitionOptions(
  language: Language,
  device: DeviceInfo
): ExpoSpeechRecognitionOptions {
  const supportsUnmasking = device.os === 'android' && device.osVersion >= ANDROID_13_API_LEVEL
  return {
    lang: getRecognitionLocale(language, device.region),
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: true,
    contextualStrings: HINT_PHRASES,
    volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    // Older Android versions fail to start when they are given this key.
    ...(supportsUnmasking && { androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false } }),
  }
}

function getRecognitionLocale(language: Language, region: string | null): string {
  if (language === 'uk') return 'uk-UA'
  return region !== null && ENGLISH_REGIONS.includes(region) ? `en-${region}` : 'en-US'
}
