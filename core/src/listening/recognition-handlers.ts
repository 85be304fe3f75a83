import { MAX_TRANSCRIPT_LENGTH } from '../command/index.ts'
import type { Transition } from './events.ts'
import {
  enterError,
  enterIdle,
  finishListening,
  startParsing,
  updateTranscript,
} from './orb-transitions.ts'
import type { RecognitionErrorCode, RecognitionEvent } from './recognition-event.ts'
import { updateRecognition } from './recognition-lifecycle.ts'
import type { ErrorCause, Recognition } from './state.ts'
import { applyFinal, applyPartial, commitPartial, getTranscriptText } from './transcript.ts'

/** The delay before each retry. One more failure than this list has entries is an error. */
const RETRY_DELAYS_MS = [250, 750]

/** A recognition that ends sooner than this with no result has failed, even if it reports no error. */
const MIN_RECOGNITION_DURATION_MS = 1_000

export function handleRecognitionEvent(
  transition: Transition,
  recognitionId: number,
  event: RecognitionEvent
): void {
  const { recognition } = transition.state
  // A recognition that starts after its timeout must not leave the microphone open.
  if (recognition === null && event.type === 'start')
    transition.effects.push({ type: 'abort-recognition' })
  if (recognition?.id !== recognitionId) return
  if (event.type === 'end') return handleEnd(transition, recognition)
  if (recognition.status === 'closing') return
  if (event.type === 'error') return handleError(transition, event.code)
  // A result also proves that the microphone is open.
  if (recognition.status === 'starting') handleStart(transition)
  if (event.type !== 'start') handleResult(transition, event.type, event.text)
}

function handleStart(transition: Transition): void {
  const { state, effects } = transition
  updateRecognition(transition, { status: 'open' })
  if (state.orb.status !== 'listening' || state.orb.hasMicrophoneOpened) return
  state.orb = { ...state.orb, hasMicrophoneOpened: true }
  effects.push({ type: 'play-haptic', kind: 'light' })
}

function handleResult(transition: Transition, type: 'partial' | 'final', text: string): void {
  const { state, effects, now } = transition
  const { status } = state.orb
  if (status !== 'listening' && status !== 'awaiting-final') return

  const previousText = getTranscriptText(state.transcript)
  updateTranscript(
    transition,
    type === 'final'
      ? applyFinal(state.transcript, text)
      : applyPartial(state.transcript, text, now - state.lastWordAt)
  )
  const currentText = getTranscriptText(state.transcript)
  if (currentText !== previousText) {
    state.lastWordAt = now
    state.isAutoFinishCheckPending = !state.isRestored
    updateRecognition(transition, { hasResult: true })
  }

  if (status === 'awaiting-final' && type === 'final') startParsing(transition)
  if (status === 'listening' && currentText.length >= MAX_TRANSCRIPT_LENGTH) {
    finishListening(transition)
    effects.push({ type: 'report-transcript-limit' })
  }
}

function handleError(transition: Transition, code: RecognitionErrorCode): void {
  // Android reports an error instead of a final result after a stop. The `end` event follows.
  if (transition.state.orb.status !== 'listening') return
  updateRecognition(transition, { status: 'closing', errorCode: code })

  switch (code) {
    case 'no-speech':
    case 'busy':
    case 'network':
    case 'failed':
      // Transient: `handleEnd` decides whether to retry.
      return
    case 'interrupted':
      return enterIdle(transition)
    case 'permission-denied':
      transition.effects.push({ type: 'refresh-permission' })
      return enterError(transition, code)
    default:
      return enterError(transition, code)
  }
}

export function handleEnd(transition: Transition, recognition: Recognition): void {
  const { state, now } = transition
  state.recognition = null
  if (state.orb.status === 'awaiting-final') return startParsing(transition)
  if (state.orb.status !== 'listening') return

  updateTranscript(transition, commitPartial(state.transcript))
  if (!hasFailed(recognition, now)) {
    state.consecutiveFailureCount = 0
    return
  }
  const retryDelayMs = RETRY_DELAYS_MS[state.consecutiveFailureCount]
  if (retryDelayMs === undefined) return enterError(transition, getErrorCause(recognition))
  state.consecutiveFailureCount += 1
  state.retryAt = now + retryDelayMs
}

function hasFailed(
  { status, hasResult, errorCode, requestedAt }: Recognition,
  now: number
): boolean {
  const wasClosedByApp = status === 'closing' && errorCode === null
  if (hasResult || wasClosedByApp) return false
  if (errorCode !== null && errorCode !== 'no-speech') return true
  return now - requestedAt < MIN_RECOGNITION_DURATION_MS
}

function getErrorCause({ errorCode }: Recognition): ErrorCause {
  if (errorCode === 'busy') return 'microphone-unavailable'
  return errorCode === 'network' ? 'network' : 'failed'
}
