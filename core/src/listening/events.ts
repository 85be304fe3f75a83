import type { RecognitionEvent } from './recognition-event.ts'
import type { ListeningState } from './state.ts'
import type { Transcript } from './transcript.ts'

export interface StartConditions {
  hasCommandsLeft: boolean
  hasPermission: boolean
}

export type ListeningEvent =
  | { type: 'press'; conditions: StartConditions }
  | { type: 'release' }
  | { type: 'press-cancelled' }
  | { type: 'launch-link'; conditions: StartConditions }
  /** The Cancel button. */
  | { type: 'cancel' }
  /** The app left the foreground, or Speak lost focus. */
  | { type: 'interrupt' }
  | { type: 'restore'; text: string }
  | { type: 'start-typing' }
  | { type: 'edit-text'; text: string }
  /** The Continue button. */
  | { type: 'submit' }
  | { type: 'permission-result'; isGranted: boolean }
  | { type: 'recognition'; recognitionId: number; event: RecognitionEvent }
  /** The answer to `check-auto-finish` when the transcript is a call that would auto-run. */
  | { type: 'auto-finish' }
  | { type: 'parse-result'; parseId: number; isCommand: boolean }
  /** Sent at the time that `getNextDeadline` returns. Harmless at any other time. */
  | { type: 'tick' }

export type HapticKind = 'light' | 'error'

export type ListeningEffect =
  | { type: 'request-permission' }
  | { type: 'refresh-permission' }
  | { type: 'start-recognition'; recognitionId: number }
  | { type: 'stop-recognition' }
  | { type: 'abort-recognition' }
  | { type: 'release-audio' }
  /** Later `save-draft` effects belong to a new draft. The stored one stays until the first of them. */
  | { type: 'begin-draft' }
  | { type: 'save-draft'; transcript: Transcript }
  | { type: 'flush-draft' }
  | { type: 'check-auto-finish'; text: string }
  | { type: 'start-parse'; parseId: number }
  | { type: 'abort-parse' }
  | { type: 'report-transcript-limit' }
  | { type: 'play-haptic'; kind: HapticKind }

/** The result of one event. While it is being built, `state` is a private shallow copy. */
export interface Transition {
  state: ListeningState
  effects: ListeningEffect[]
  now: number
}
