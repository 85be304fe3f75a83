import { getLocales } from 'expo-localization'
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition'
import { Platform } from 'react-native'
import type { Recognizer } from '@/ports/recognizer'
import { createRecognizer } from './create-recognizer'

export const systemRecognizer: Recognizer = createRecognizer(ExpoSpeechRecognitionModule, {
  os: Platform.OS,
  osVersion: Number.parseInt(String(Platform.Version), 10),
  region: getLocales()[0].regionCode,
})
