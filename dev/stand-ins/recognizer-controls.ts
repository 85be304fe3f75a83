import type { RecognitionErrorCode } from '@sayso/core/listening'
import type { SpeechPermission } from '@/ports/recognizer'
import { simulateReturnToApp } from './app-lifecycle'
import { createControlStore } from './control-store'

interface RecognizerControls {
  source: 'scripted' | 'microphone'
  /** Empty selects the default phrase of the recognition language. */
  phrase: string
  wordIntervalMs: number
  /** `restarts` ends the recognition after every sentence, as a phone does after a silence. */
  behavior: 'speaks' | 'restarts' | 'silent' | RecognitionErrorCode
  permission: SpeechPermission
  /** The answer to the permission dialog while `permission` is `undetermined`. */
  dialogAnswer: 'granted' | 'microphone-denied'
}

export const recognizerControls = createControlStore<RecognizerControls>('recognizer', {
  source: 'scripted',
  phrase: '',
  wordIntervalMs: 280,
  behavior: 'speaks',
  permission: 'undetermined',
  dialogAnswer: 'granted',
})

// On a phone, an answered permission changes only in system settings.
recognizerControls.subscribe((state, previous) => {
  if (state.permission !== previous.permission && previous.permission !== 'undetermined')
    simulateReturnToApp()
})
