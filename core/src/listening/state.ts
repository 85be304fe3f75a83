import type { RecognitionErrorCode } from './recognition-event.ts'
import { createTranscript, type Transcript } from './transcript.ts'

export type ErrorCause =
  | Exclude<RecognitionErrorCode, 'no-speech' | 'interrupted' | 'busy'>
  | 'nothing-heard'
  | 'not-a-command'

/** `pressed` lasts until a release or the hold threshold decides between the other two. */
export interface Gesture {
  mode: 'pressed' | 'tapped' | 'held'
  pressedAt: number
}

export type OrbState =
  | { status: 'idle'; showsHoldHint: boolean }
  | { status: 'restored' }
  | { status: 'typing' }
  | { status: 'requesting-permission'; gesture: Gesture }
  | { status: 'listening'; gesture: Gesture; hasMicrophoneOpened: boolean }
  | { status: 'awaiting-final'; finishedAt: number; wasShortHold: boolean }
  | { status: 'parsing' }
  | { status: 'error'; cause: ErrorCause }

/** One run of the system's recogniser. A dictation can span many. */
export interface Recognition {
  id: number
  /** `stopping` still accepts a final result. `closing` only waits for the `end` event. */
  status: 'starting' | 'open' | 'stopping' | 'closing'
  statusChangedAt: number
  requestedAt: number
  hasResult: boolean
  errorCode: RecognitionErrorCode | null
}

/** All times are milliseconds on the clock that is passed to `applyListeningEvent`. */
export interface ListeningState {
  orb: OrbState
  transcript: Transcript
  /** True when the transcript began as a restored draft, which must not auto-run. */
  isRestored: boolean
  recognition: Recognition | null
  lastRecognitionId: number
  lastParseId: number
  isAudioAcquired: boolean
  consecutiveFailureCount: number
  /** The earliest time at which the next recognition may start. */
  retryAt: number
  lastTapAt: number
  /** When the transcript last changed, or listening started. */
  lastWordAt: number
  isAutoFinishCheckPending: boolean
}

export const IDLE_ORB: OrbState = { status: 'idle', showsHoldHint: false }

export const INITIAL_LISTENING_STATE: ListeningState = {
  orb: IDLE_ORB,
  transcript: createTranscript(''),
  isRestored: false,
  recognition: null,
  lastRecognitionId: 0,
  lastParseId: 0,
  isAudioAcquired: false,
  consecutiveFailureCount: 0,
  retryAt: -Infinity,
  lastTapAt: -Infinity,
  lastWordAt: -Infinity,
  isAutoFinishCheckPending: false,
}
